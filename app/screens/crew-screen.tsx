import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { CrewNotices } from "@/components/crew/crew-notices";
import { MemberRow } from "@/components/crew/member-row";
import { HoldersHero } from "@/components/holders/holders-hero";
import { NoMatches } from "@/components/holders/no-matches";
import { AddPersonSheet } from "@/components/people/add-person-sheet";
import { SyncBanner } from "@/components/sync/sync-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchBox } from "@/components/ui/fields/search-box";
import { FloatingButton } from "@/components/ui/floating-button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { activeOf, inCrewOrder } from "@/domain/company/crew";
import { isAdmin } from "@/domain/company/permissions";
import { countHeldBy } from "@/domain/holders/holdings";
import { t } from "@/domain/language/words";
import { mentions } from "@/domain/tool-search/mentions";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";
import { useNamesakeDetails } from "@/hooks/use-namesake-details";

export function CrewScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const { members, people } = useDirectory();
  const holdings = new Map([...useHoldings("member"), ...useHoldings("person")]);
  const namesakeDetails = useNamesakeDetails();
  const [isAdding, setAdding] = useState(false);
  const [search, setSearch] = useState("");

  const crew = inCrewOrder(activeOf([...members.values(), ...people.values()]), me.id);
  const adminCount = activeOf(members.values()).filter(isAdmin).length;
  const isAlone = crew.length === 1;
  const toolCount = countHeldBy(crew, holdings);

  return (
    <Screen
      hero
      body="list"
      width="grid"
      floating={
        isAdmin(me) && (
          <FloatingButton
            label={t("Invite")}
            icon="person-add"
            variant="primary"
            onPress={() => navigation.navigate("Invite")}
          />
        )
      }
    >
      <ScreenList
        data={crew.filter(({ name }) => mentions(name, search))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            tools={holdings.get(item.id) ?? []}
            namesakeDetail={namesakeDetails.get(item.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <HoldersHero
              title={t("Crew")}
              action={
                <IconButton
                  icon="add"
                  label={t("Add person")}
                  variant="onHero"
                  onPress={() => setAdding(true)}
                />
              }
              counts={[
                { label: isAlone ? t("Person") : t("People"), value: crew.length },
                { label: adminCount === 1 ? t("Admin") : t("Admins"), value: adminCount },
                { label: toolCount === 1 ? t("Tool held") : t("Tools held"), value: toolCount },
              ]}
            />
            <SyncBanner />
            {isAdmin(me) && <CrewNotices />}
            {!isAlone && (
              <SearchBox
                label={t("Search crew")}
                placeholder={t("Search by name")}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </>
        }
        ListEmptyComponent={<NoMatches onClear={() => setSearch("")} />}
        ListFooterComponent={
          isAlone ? (
            <EmptyState
              illustration="crew"
              title={t("Just you so far")}
              text={t(
                "Invite your crew, so they can find tools and hand them over from their own phones.",
              )}
            />
          ) : null
        }
      />
      <AddPersonSheet
        visible={isAdding}
        name={search}
        onAdded={(memberId) => navigation.navigate("Member", { memberId })}
        onClose={() => setAdding(false)}
      />
    </Screen>
  );
}
