import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { InviteForm } from "@/components/invites/invite-form";
import { SentInviteCard } from "@/components/invites/sent-invite-card";
import { useInvites } from "@/components/invites/use-invites";
import { WaitingInvites } from "@/components/invites/waiting-invites";
import { NeedsSignal } from "@/components/sync/needs-signal";
import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";
import type { OutputOf } from "@/domain/operations";
import { useDirectory } from "@/hooks/use-company-view";

export function InviteScreen({ route, navigation }: ScreenProps<"Invite">): ReactElement {
  const invites = useInvites();
  const { members, people } = useDirectory();
  const returning = members.get(route.params?.removedMemberId ?? "");
  const person = people.get(route.params?.personId ?? "");
  const [sent, setSent] = useState<OutputOf<"sendInvite"> | null>(null);

  function showSent(invite: OutputOf<"sendInvite">): void {
    setSent(invite);
    // The next address that is typed is someone else's.
    if (person) navigation.setParams({ personId: undefined });
  }

  return (
    <Screen title={t("Invite crew")}>
      <NeedsSignal text={t("Invites need a connection.")} />
      {invites.areSeatsFull && (
        <Banner
          tone="amber"
          icon="event-seat"
          title={t("Every seat is taken")}
          text={t("Invites stay good, but nobody can join until you add a seat in Plan.")}
          onPress={() => navigation.navigate("Plan")}
        />
      )}
      {!invites.areSeatsFull && invites.seatsMissing > 0 && (
        <Banner
          tone="amber"
          icon="event-seat"
          title={t("More invites than free seats")}
          text={t("Add {{count}} seats in Plan so that everyone can join.", {
            count: invites.seatsMissing,
            defaultValue_one: "Add {{count}} seat in Plan so that everyone can join.",
          })}
          onPress={() => navigation.navigate("Plan")}
        />
      )}
      <InviteForm email={returning?.email ?? ""} person={person} onSent={showSent} />
      {sent && <SentInviteCard key={sent.code} {...sent} />}
      <WaitingInvites {...invites} onChanged={() => setSent(null)} />
    </Screen>
  );
}
