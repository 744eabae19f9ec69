import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { MissingTool } from "@/components/tool-detail/missing-tool";
import { ToolDetail } from "@/components/tool-detail/tool-detail";
import { useTool } from "@/hooks/use-company-view";
import { usePageTitle } from "@/hooks/use-page-title";

export function ToolDetailScreen({ route, navigation }: ScreenProps<"ToolDetail">): ReactElement {
  const { toolId, tab } = route.params;
  const tool = useTool(toolId);
  usePageTitle(tool?.name);
  if (!tool) return <MissingTool toolId={toolId} />;
  return (
    <ToolDetail
      key={toolId}
      tool={tool}
      askedTab={tab}
      onTabChange={(next) => navigation.setParams({ tab: next })}
    />
  );
}
