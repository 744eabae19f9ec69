import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { MemberCard } from "@/components/crew/member-card";
import { MissingHolder } from "@/components/holders/missing-holder";
import { HolderTools } from "@/components/inventory/holder-tools";
import { PersonCard } from "@/components/people/person-card";
import { SyncBanner } from "@/components/sync/sync-banner";
import { nameOfMember } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import { useCompanyView } from "@/hooks/use-company-view";
import { usePageTitle } from "@/hooks/use-page-title";

export function MemberScreen({ route }: ScreenProps<"Member">): ReactElement {
  const id = useCompanyView((view) => survivingId(route.params.memberId, view));
  const member = useCompanyView((view) => view.members.get(id));
  const person = useCompanyView((view) => view.people.get(id));
  const shown = member ?? person;
  usePageTitle(member ? nameOfMember(member) : person?.name);
  if (!shown) return <MissingHolder kind="member" />;

  return (
    <HolderTools
      title={t("Crew member")}
      holder={{ type: member ? "member" : "person", id: shown.id }}
      header={
        <>
          <SyncBanner />
          {member && <MemberCard member={member} />}
          {person && <PersonCard person={person} />}
        </>
      }
      emptyText={
        shown.active
          ? t("Tools show up here as they are handed over.")
          : t("Nothing is left to collect.")
      }
    />
  );
}
