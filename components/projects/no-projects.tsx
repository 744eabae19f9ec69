import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";

export function NoProjects({ hasArchived }: { hasArchived: boolean }): ReactElement {
  return (
    <EmptyState
      illustration="projects"
      title={hasArchived ? "No active projects" : "No projects yet"}
      text="Add a job site, a yard or a truck, and hand tools over to it."
    />
  );
}
