import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { MissingHolder } from "@/components/holders/missing-holder";
import { HolderTools } from "@/components/inventory/holder-tools";
import { ProjectCard } from "@/components/projects/project-card";
import { SyncBanner } from "@/components/sync/sync-banner";
import { PROJECT_KIND_LABELS } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { survivingId } from "@/domain/named";
import { useDirectory } from "@/hooks/use-company-view";
import { usePageTitle } from "@/hooks/use-page-title";

export function ProjectScreen({ route }: ScreenProps<"Project">): ReactElement {
  const directory = useDirectory();
  const project = directory.projects.get(survivingId(route.params.projectId, directory));
  usePageTitle(project?.name);
  if (!project) return <MissingHolder kind="project" />;

  return (
    <HolderTools
      title={PROJECT_KIND_LABELS[project.kind]()}
      holder={{ type: "project", id: project.id }}
      header={
        <>
          <SyncBanner />
          <ProjectCard project={project} />
        </>
      }
      emptyText={
        project.status === "active"
          ? t("Tools show up here as they are sent to this project.")
          : t("Nothing was left behind.")
      }
    />
  );
}
