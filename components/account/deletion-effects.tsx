import type { ReactElement, ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { FORMER_MEMBER } from "@/domain/account/account-deletion";
import { formatCount } from "@/domain/language/numbers";

interface DeletionEffectsProps {
  unsentCount: number;
  onSeeUnsent: () => void;
  /** Rows on what becomes of the company and its history. */
  children: ReactNode;
}

export function DeletionEffects({
  unsentCount,
  onSeeUnsent,
  children,
}: DeletionEffectsProps): ReactElement {
  return (
    <>
      {unsentCount > 0 && (
        <Banner
          tone="red"
          icon="cloud-upload"
          title={`${formatCount(unsentCount, "item")} not sent yet`}
          text="Unsent work and its photos are deleted with your account."
          onPress={onSeeUnsent}
        />
      )}
      <Section label="What happens">
        <RowGroup>
          <ListRow
            icon="no-accounts"
            tone="red"
            title="Your details are erased"
            subtitle="Your sign-in, name, email address and support chat."
          />
          {children}
        </RowGroup>
      </Section>
    </>
  );
}

export function HistoryStaysRow(): ReactElement {
  return (
    <ListRow
      icon="history"
      tone="grey"
      title="Company history stays"
      subtitle={`Transfers, photos and notes that you logged show as by “${FORMER_MEMBER}”.`}
    />
  );
}
