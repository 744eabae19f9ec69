import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { MissingTool } from "@/components/tool-detail/missing-tool";
import { EditToolForm } from "@/components/tool-form/edit-tool-form";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/layout/screen";
import { mayChange } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useMe, useTool } from "@/hooks/use-company-view";

export function EditToolScreen({ route }: ScreenProps<"EditTool">): ReactElement {
  const { toolId } = route.params;
  const me = useMe();
  const tool = useTool(toolId);

  if (!tool) return <MissingTool toolId={toolId} />;
  if (mayChange(me, tool)) return <EditToolForm key={toolId} tool={tool} />;
  return (
    <Screen title={t("Edit tool")} leading="close">
      <EmptyState
        illustration="crew"
        title={t("Ask an admin")}
        text={t("Only an admin or whoever added this tool can edit it.")}
      />
    </Screen>
  );
}
