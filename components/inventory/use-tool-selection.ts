import { type Dispatch, useReducer } from "react";

import { useOnToolsHandled } from "@/components/tool/use-on-tools-handled";
import {
  changeSelection,
  type Selection,
  type SelectionChange,
} from "@/domain/tools/tool-selection";
import { useBackButton } from "@/hooks/use-back-button";

export interface ToolSelection {
  picked: Selection;
  change: Dispatch<SelectionChange>;
}

export function useToolSelection(): ToolSelection {
  const [picked, change] = useReducer(changeSelection, null);
  const stop = (): void => change({ type: "stop" });
  useBackButton(picked ? stop : null);

  // Picks stay until their transfer is saved, so backing out of Transfer to add one loses none.
  useOnToolsHandled((toolIds) => {
    if (toolIds.some((id) => picked?.has(id))) stop();
  });

  return { picked, change };
}
