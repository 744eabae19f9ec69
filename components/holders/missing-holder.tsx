import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";

export function MissingHolder({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        illustration="noResults"
        title={`No such ${title.toLowerCase()}`}
        text="The link may be mistyped, or for another company."
      />
    </Screen>
  );
}
