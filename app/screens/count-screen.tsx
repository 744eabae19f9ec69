import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { CountSteps } from "@/components/counts/count-steps";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { tooManyToCount } from "@/domain/counts/count-items";
import { expectedAt } from "@/domain/counts/open-count";
import { findHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_COUNT } from "@/domain/limits";
import { useCompanyView, useDirectory } from "@/hooks/use-company-view";

export function CountScreen({ route }: ScreenProps<"Count">): ReactElement {
  const directory = useDirectory();
  const tools = useCompanyView((view) => view.tools);
  const isComplete = useCompanyView((view) => view.isComplete);
  const holder = findHolder(route.params.holderId, directory);

  if (!isComplete) {
    return (
      <NoCount
        title={t("Still loading your tools")}
        text={t("The count starts once every tool is on this device.")}
      />
    );
  }
  if (!holder || holder.type === "none") {
    return (
      <NoCount
        title={t("Nothing to count")}
        text={t("The link may be mistyped, or for another company.")}
      />
    );
  }
  if (expectedAt(holder, tools).length > MAX_TOOLS_A_COUNT) {
    return <NoCount title={t("Too many tools to count")} text={tooManyToCount()} />;
  }
  return <CountSteps key={holder.id} holder={holder} />;
}

function NoCount(words: { title: string; text: string }): ReactElement {
  return (
    <Screen title={t("Count", { context: "noun" })} leading="close">
      <EmptyState illustration="noResults" {...words} />
    </Screen>
  );
}
