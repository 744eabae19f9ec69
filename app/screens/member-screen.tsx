import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { MemberCard } from "@/components/crew/member-card";
import { MissingHolder } from "@/components/holders/missing-holder";
import { HolderTools } from "@/components/inventory/holder-tools";
import { SyncBanner } from "@/components/sync/sync-banner";
import { nameOfMember } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import { useCompanyView } from "@/hooks/use-company-view";
import { usePageTitle } from "@/hooks/use-page-title";

export function MemberScreen({ route }: ScreenProps<"Member">): ReactElement {
  const member = useCompanyView((view) => view.members.get(route.params.memberId));
  usePageTitle(member && nameOfMember(member));
  if (!member) return <MissingHolder kind="member" />;

  return (
    <HolderTools
      title={t("Crew member")}
      holder={{ type: "member", id: member.id }}
      header={
        <>
          <SyncBanner />
          <MemberCard member={member} />
        </>
      }
      emptyText={
        member.active
          ? t("Tools show up here as they are handed over.")
          : t("Nothing is left to collect.")
      }
    />
  );
}
