import type { ReactElement, ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { t } from "@/domain/language/words";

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
          title={t("{{count}} items not sent yet", {
            count: unsentCount,
            defaultValue_one: "{{count}} item not sent yet",
          })}
          text={t("Unsent work and its photos are deleted with your account.")}
          onPress={onSeeUnsent}
        />
      )}
      <Section label={t("What happens")}>
        <RowGroup>
          <ListRow
            icon="no-accounts"
            tone="red"
            title={t("Your details are erased")}
            subtitle={t("Your sign-in, name, email address and support chat.")}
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
      title={t("Company history stays")}
      subtitle={t("Transfers, photos and notes that you logged show as by “{{member}}”.", {
        member: t("Former member"),
      })}
    />
  );
}
