import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Section } from "@/components/ui/layout/section";
import { RowGroup } from "@/components/ui/row-group";
import { SkeletonRows } from "@/components/ui/skeleton";
import { t } from "@/domain/language/words";
import { useConnection } from "@/hooks/use-connection";
import { useNow } from "@/hooks/use-now";

import { InviteRow } from "./invite-row";
import type { Invites } from "./use-invites";

interface WaitingInvitesProps extends Invites {
  /** An invite was resent or revoked. */
  onChanged: () => void;
}

export function WaitingInvites({ waiting, ...row }: WaitingInvitesProps): ReactElement | null {
  const isOffline = useConnection() === "offline";
  const now = useNow();

  if (!waiting) return isOffline ? null : <SkeletonRows count={2} label={t("Loading invites")} />;
  if (waiting.length === 0) {
    return (
      <EmptyState
        illustration="crew"
        title={t("No invites waiting")}
        text={t("An invite stays here until the person joins.")}
        compact
      />
    );
  }
  return (
    <Section label={t("Waiting to join · {{total}}", { total: waiting.length })}>
      <RowGroup>
        {waiting.map((invite) => (
          <InviteRow key={invite.code} invite={invite} now={now} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
