import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { HolderHistory } from "@/components/holders/holder-history";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { findHolder, holderName } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { useDirectory } from "@/hooks/use-company-view";

export function HolderHistoryScreen({ route }: ScreenProps<"HolderHistory">): ReactElement {
  const directory = useDirectory();
  const holder = findHolder(route.params.holderId, directory);
  if (!holder || holder.type === "none") {
    return (
      <Screen title={t("History")}>
        <EmptyState
          illustration="noResults"
          title={t("No such person or place")}
          text={t("The link may be mistyped, or for another company.")}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t("History")} subtitle={holderName(holder, directory)} body="list">
      <HolderHistory key={holder.id} holderId={holder.id} />
    </Screen>
  );
}
