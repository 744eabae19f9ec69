import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { t } from "@/domain/language/words";

export function NoProjects({ hasArchived }: { hasArchived: boolean }): ReactElement {
  return (
    <EmptyState
      illustration="projects"
      title={hasArchived ? t("No active projects") : t("No projects yet")}
      text={t("Add a job site, a yard or a truck, and hand tools over to it.")}
    />
  );
}
