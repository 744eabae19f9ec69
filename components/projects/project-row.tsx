import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { HolderRow } from "@/components/holders/holder-row";
import type { Project } from "@/domain/project";
import type { Tool } from "@/domain/tool";
import { isUnsynced } from "@/domain/unsynced";

import { ProjectTile } from "./project-tile";

interface ProjectRowProps {
  project: Project;
  tools: readonly Tool[];
}

export function ProjectRow({ project, tools }: ProjectRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HolderRow
      name={project.name}
      remark={isUnsynced(project.id) ? "Pending sync" : project.address}
      leading={<ProjectTile project={project} />}
      tools={tools}
      onPress={() => navigation.navigate("Project", { projectId: project.id })}
    />
  );
}
