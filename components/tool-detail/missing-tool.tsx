import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useRefusalText } from "@/components/sync/use-refusal-text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { ProgressBar } from "@/components/ui/progress-bar";
import { t } from "@/domain/language/words";
import { useCompanyView } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";
import { useQueue } from "@/hooks/use-outbox";
import { useToolTotal } from "@/hooks/use-tool-total";

/** Takes the place of a screen about a tool that this phone doesn't have, and says why. */
export function MissingTool({ toolId }: { toolId: string }): ReactElement {
  return (
    <Screen title={t("Tool")}>
      <Reason toolId={toolId} />
    </Screen>
  );
}

function Reason({ toolId }: { toolId: string }): ReactElement {
  const navigation = useNavigation();
  const connection = useConnection();
  const isComplete = useCompanyView((view) => view.isComplete);
  const queued = useQueue(({ items }) =>
    items.filter((item) => item.type === "newTool").find(({ id }) => id === toolId),
  );
  const refusalText = useRefusalText(queued);

  if (queued?.progress.stage === "refused") {
    return (
      <EmptyState
        illustration="error"
        title={t("{{toolName}} wasn't added", { toolName: queued.toolName })}
        text={refusalText}
      >
        <Button label={t("Sort it out")} onPress={() => navigation.navigate("PendingSync")} />
      </EmptyState>
    );
  }
  if (connection === "offline") {
    return (
      <EmptyState
        illustration="offline"
        title={t("This tool isn't on this device")}
        text={t("If it's one of your company's, it will show here once you have a signal.")}
      />
    );
  }
  if (!isComplete || connection === "connecting") return <LoadingTools />;
  return (
    <EmptyState
      illustration="noResults"
      title={t("No such tool")}
      text={t("It may have been removed or be another company's, or the link may be mistyped.")}
    >
      <Button
        label={t("Go to Inventory")}
        onPress={() => navigation.navigate("Tabs", { screen: "Inventory" }, { pop: true })}
      />
    </EmptyState>
  );
}

export function LoadingTools(): ReactElement {
  return (
    <EmptyState
      illustration="tools"
      title={t("Loading your tools")}
      text={t("This one will open as soon as it arrives.")}
    >
      <LoadProgress />
    </EmptyState>
  );
}

function LoadProgress(): ReactElement {
  const total = useToolTotal();
  const loadedCount = useCompanyView((view) => view.tools.length);
  return (
    <ProgressBar
      value={total === null ? 0 : loadedCount}
      max={Math.max(total ?? 0, loadedCount + 1)}
      label={t("Tools loaded")}
    />
  );
}
