import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { useServiceEntry } from "@/components/history/use-tool-history";
import { MissingEntry } from "@/components/service/missing-entry";
import { ServiceForm } from "@/components/service/service-form";
import { MissingTool } from "@/components/tool-detail/missing-tool";
import { refusedServiceOf } from "@/domain/records/service-log";
import { useTool } from "@/hooks/use-company-view";
import { useRefusedItem } from "@/hooks/use-outbox";

export function ServiceEntryScreen({
  route,
  navigation,
}: ScreenProps<"ServiceEntry">): ReactElement {
  const { toolId, entryId, correctItemId } = route.params;
  const refused = refusedServiceOf(useRefusedItem(correctItemId));
  const { entry, isLoading } = useServiceEntry(toolId, entryId);
  const tool = useTool(toolId);
  if (!tool) return <MissingTool toolId={toolId} />;
  if (entryId && !entry) return <MissingEntry isLoading={isLoading} />;

  function leave(): void {
    if (refused) navigation.goBack();
    else navigation.popTo("ToolDetail", { toolId, tab: "service" });
  }

  return <ServiceForm tool={tool} logged={entry} refused={refused} onSaved={leave} />;
}
