import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { MissingHolder } from "@/components/holders/missing-holder";
import { ProjectForm } from "@/components/projects/project-form";
import { useDirectory } from "@/hooks/use-company-view";

export function ProjectFormScreen({ route }: ScreenProps<"ProjectForm">): ReactElement {
  const { projects } = useDirectory();
  const projectId = route.params?.projectId;
  if (!projectId) return <ProjectForm project={null} />;

  const project = projects.get(projectId);
  return project ? (
    <ProjectForm key={project.id} project={project} />
  ) : (
    <MissingHolder kind="project" />
  );
}
