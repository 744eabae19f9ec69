import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";

export function MissingEntry({ isLoading }: { isLoading: boolean }): ReactElement {
  return (
    <Screen title="Correct service entry" leading="close">
      {isLoading ? (
        <EmptyState
          illustration="service"
          title="Loading the entry"
          text="It will open in a moment."
        />
      ) : (
        <EmptyState
          illustration="noResults"
          title="This entry isn't on this device"
          text="Find it in the tool's service log, and correct it from there."
        />
      )}
    </Screen>
  );
}
