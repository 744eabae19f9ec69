import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { ServiceForm } from "@/components/service/service-form";
import { MissingTool } from "@/components/tool-detail/missing-tool";
import { refusedServiceOf } from "@/domain/records/service-log";
import { useTool } from "@/hooks/use-company-view";
import { useRefusedItem } from "@/hooks/use-outbox";

export function ServiceEntryScreen({
  route,
  navigation,
}: ScreenProps<"ServiceEntry">): ReactElement {
  const { toolId, correctItemId } = route.params;
  const refused = refusedServiceOf(useRefusedItem(correctItemId));
  const tool = useTool(toolId);
  if (!tool) return <MissingTool toolId={toolId} />;

  function leave(): void {
    if (refused) navigation.goBack();
    else navigation.popTo("ToolDetail", { toolId, tab: "service" });
  }

  return <ServiceForm tool={tool} refused={refused} onSaved={leave} />;
}
