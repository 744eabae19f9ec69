import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { HoldersHero } from "@/components/holders/holders-hero";
import { NoMatches } from "@/components/holders/no-matches";
import { NoProjects } from "@/components/projects/no-projects";
import { ProjectRow } from "@/components/projects/project-row";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Banner } from "@/components/ui/banner";
import { SearchBox } from "@/components/ui/fields/search-box";
import { FloatingButton } from "@/components/ui/floating-button";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { isAdmin } from "@/domain/company/permissions";
import { countHeldBy } from "@/domain/holders/holdings";
import type { Project } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { mentions } from "@/domain/tool-search/mentions";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";

export function ProjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const { projects } = useDirectory();
  const holdings = useHoldings("project");
  const [search, setSearch] = useState("");
  const [tab, setTab] = useState<Project["status"]>("active");

  const byName = [...projects.values()].sort((a, b) => a.name.localeCompare(b.name));
  const active = byName.filter(({ status }) => status === "active");
  const toolCount = countHeldBy(active, holdings);
  const archived = byName.filter(({ status }) => status === "archived");
  const listed = tab === "archived" && archived.length > 0 ? archived : active;
  const strandedCount = countHeldBy(archived, holdings);

  function addProject(): void {
    setTab("active");
    setSearch("");
    navigation.navigate("ProjectForm");
  }

  return (
    <Screen
      hero
      body="list"
      width="grid"
      floating={
        <FloatingButton
          label={t("New project")}
          icon="add"
          variant="primary"
          onPress={addProject}
        />
      }
    >
      <ScreenList
        data={listed.filter(({ name, address }) => mentions(`${name} ${address ?? ""}`, search))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectRow project={item} tools={holdings.get(item.id) ?? []} />}
        ListHeaderComponent={
          <>
            <HoldersHero
              title={t("Projects")}
              counts={[
                { label: t("Active", { context: "projects" }), value: active.length },
                { label: t("Archived", { context: "projects" }), value: archived.length },
                {
                  label: toolCount === 1 ? t("Tool on site") : t("Tools on site"),
                  value: toolCount,
                },
              ]}
            />
            <SyncBanner />
            {isAdmin(me) && strandedCount > 0 && (
              <Banner
                tone="amber"
                icon="inventory-2"
                title={t("{{count}} tools need a holder", {
                  count: strandedCount,
                  defaultValue_one: "{{count}} tool needs a holder",
                })}
                text={t("Left at an archived project.")}
                onPress={() => setTab("archived")}
              />
            )}
            {projects.size > 1 && (
              <SearchBox
                label={t("Search projects")}
                placeholder={t("Name or address")}
                value={search}
                onChangeText={setSearch}
              />
            )}
            {archived.length > 0 && (
              <SegmentedTabs
                options={[
                  { value: "active", label: t("Active", { context: "projects" }) },
                  { value: "archived", label: t("Archived", { context: "projects" }) },
                ]}
                value={tab}
                onChange={setTab}
              />
            )}
          </>
        }
        ListEmptyComponent={
          listed.length > 0 ? (
            <NoMatches onClear={() => setSearch("")} />
          ) : (
            <NoProjects hasArchived={archived.length > 0} />
          )
        }
      />
    </Screen>
  );
}
