import type { ReactElement } from "react";

import { PROJECT_ICONS } from "@/components/holders/holder-looks";
import { IconTile } from "@/components/ui/icon-tile";
import type { Project } from "@/domain/holders/project";

export function ProjectTile({ project, size }: { project: Project; size?: number }): ReactElement {
  const tone = project.status === "active" ? "blue" : "grey";
  return <IconTile icon={PROJECT_ICONS[project.kind]} tone={tone} size={size} />;
}
