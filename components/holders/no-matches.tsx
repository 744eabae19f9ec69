import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      illustration="noResults"
      title="No matches"
      text="Check the spelling, or try fewer letters."
      compact
    >
      <Button label="Show all" variant="tinted" size="medium" onPress={onClear} />
    </EmptyState>
  );
}
