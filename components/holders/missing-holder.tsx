import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import type { HolderKind } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";

export function MissingHolder({ kind }: { kind: HolderKind }): ReactElement {
  return (
    <Screen title={kind === "member" ? t("Crew member") : t("Project")}>
      <EmptyState
        illustration="noResults"
        title={kind === "member" ? t("No such crew member") : t("No such project")}
        text={t("The link may be mistyped, or for another company.")}
      />
    </Screen>
  );
}
