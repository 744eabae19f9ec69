import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { t } from "@/domain/language/words";

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      illustration="noResults"
      title={t("No matches")}
      text={t("Check the spelling, or try fewer letters.")}
      compact
    >
      <Button label={t("Show all")} variant="tinted" size="medium" onPress={onClear} />
    </EmptyState>
  );
}
