import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { t } from "@/domain/language/words";

export function MissingEntry({ isLoading }: { isLoading: boolean }): ReactElement {
  return (
    <Screen title={t("Correct service entry")} leading="close">
      {isLoading ? (
        <EmptyState
          illustration="service"
          title={t("Loading the entry")}
          text={t("It will open in a moment.")}
        />
      ) : (
        <EmptyState
          illustration="noResults"
          title={t("This entry isn't on this device")}
          text={t("Find it in the tool's service log, and correct it from there.")}
        />
      )}
    </Screen>
  );
}
