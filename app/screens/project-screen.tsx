import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { MissingHolder } from "@/components/holders/missing-holder";
import { HolderTools } from "@/components/inventory/holder-tools";
import { ProjectCard } from "@/components/projects/project-card";
import { SyncBanner } from "@/components/sync/sync-banner";
import { survivingId } from "@/domain/named";
import { useDirectory } from "@/hooks/use-company-view";
import { usePageTitle } from "@/hooks/use-page-title";

export function ProjectScreen({ route }: ScreenProps<"Project">): ReactElement {
  const directory = useDirectory();
  const project = directory.projects.get(survivingId(route.params.projectId, directory));
  usePageTitle(project?.name);
  if (!project) return <MissingHolder title="Project" />;

  return (
    <HolderTools
      title="Project"
      holder={{ type: "project", id: project.id }}
      header={
        <>
          <SyncBanner />
          <ProjectCard project={project} />
        </>
      }
      emptyText={
        project.status === "active"
          ? "Tools show up here as they are sent to this project."
          : "Nothing was left behind."
      }
    />
  );
}
