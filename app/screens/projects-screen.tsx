import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { HoldersHero } from "@/components/holders/holders-hero";
import { NoMatches } from "@/components/holders/no-matches";
import { NoProjects } from "@/components/projects/no-projects";
import { ProjectRow } from "@/components/projects/project-row";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SearchBox } from "@/components/ui/fields/search-box";
import { FloatingButton } from "@/components/ui/floating-button";
import { Screen } from "@/components/ui/layout/screen";
import { ScreenList } from "@/components/ui/layout/screen-list";
import { SectionLabel } from "@/components/ui/layout/section-label";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { countHeldBy } from "@/domain/holders/holdings";
import { groupedByKind, type Project, type ProjectKind } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { mentions } from "@/domain/tool-search/mentions";
import { useDirectory } from "@/hooks/use-company-view";
import { useHoldings } from "@/hooks/use-holdings";

const HEADINGS: Record<ProjectKind, () => string> = {
  job: () => t("Jobs"),
  yard: () => t("Yards"),
  vehicle: () => t("Vehicles"),
};

export function ProjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const { projects } = useDirectory();
  const holdings = useHoldings("project");
  const [search, setSearch] = useState("");
  const [tab, setTab] = useState<Project["status"]>("active");

  const byName = [...projects.values()].sort((a, b) => a.name.localeCompare(b.name));
  const active = byName.filter(({ status }) => status === "active");
  const jobs = active.filter(({ kind }) => kind === "job");
  const toolCount = countHeldBy(jobs, holdings);
  const archived = byName.filter(({ status }) => status === "archived");
  const listed = tab === "archived" && archived.length > 0 ? archived : active;

  const found = listed.filter(({ name, address }) => mentions(`${name} ${address ?? ""}`, search));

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
        data={groupedByKind(found)}
        keyExtractor={(row) => (typeof row === "string" ? `heading/${row}` : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <SectionLabel>{HEADINGS[item]()}</SectionLabel>
          ) : (
            <ProjectRow project={item} tools={holdings.get(item.id) ?? []} />
          )
        }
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
