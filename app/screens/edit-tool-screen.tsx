import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { EditToolForm } from "@/components/tool-form/edit-tool-form";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { mayChange } from "@/domain/permissions";
import { useCompanyView, useMe, useTool } from "@/hooks/use-company-view";

export function EditToolScreen({ route }: ScreenProps<"EditTool">): ReactElement {
  const me = useMe();
  const tool = useTool(route.params.toolId);
  const isComplete = useCompanyView((view) => view.isComplete);
  if (tool && mayChange(me, tool)) return <EditToolForm key={tool.id} tool={tool} />;

  return (
    <Screen title="Edit tool" leading="close">
      {tool && (
        <EmptyState
          illustration="crew"
          title="Ask an admin"
          text="Only an admin or whoever added this tool can edit it."
        />
      )}
      {!tool && !isComplete && <SkeletonRows label="Loading the tool" />}
      {!tool && isComplete && (
        <EmptyState
          illustration="noResults"
          title="Tool not found"
          text="It isn't in your company's inventory."
        />
      )}
    </Screen>
  );
}
