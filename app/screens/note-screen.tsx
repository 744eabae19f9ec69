import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/routes";
import { NoteForm } from "@/components/notes/note-form";
import { MissingTool } from "@/components/tool-detail/missing-tool";
import { useTool } from "@/hooks/use-company-view";

export function NoteScreen({ route, navigation }: ScreenProps<"Note">): ReactElement {
  const { toolId } = route.params;
  const tool = useTool(toolId);
  if (!tool) return <MissingTool toolId={toolId} />;
  return (
    <NoteForm tool={tool} onSaved={() => navigation.popTo("ToolDetail", { toolId, tab: "note" })} />
  );
}
