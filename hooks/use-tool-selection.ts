import { type Dispatch, useEffect, useReducer } from "react";

import { type QueueItem, toolIdOf } from "@/domain/queue-item";
import { changeSelection, type Selection, type SelectionChange } from "@/domain/tool-selection";

import { useBackButton } from "./use-back-button";
import { useWorkspace } from "./use-workspace";

export interface ToolSelection {
  picked: Selection;
  change: Dispatch<SelectionChange>;
}

function newlyTransferredIds(items: readonly QueueItem[], before: readonly QueueItem[]): string[] {
  const known = new Set(before.map(({ id }) => id));
  return items
    .filter(
      (item) => !known.has(item.id) && item.type === "record" && item.record.kind === "transfer",
    )
    .map(toolIdOf);
}

export function useToolSelection(): ToolSelection {
  const { outbox } = useWorkspace();
  const [picked, change] = useReducer(changeSelection, null);
  useBackButton(picked ? () => change({ type: "stop" }) : null);

  // Picks stay until their transfer is saved, so backing out of Transfer to add one loses none.
  useEffect(() => {
    if (!picked) return;
    return outbox.store.subscribe(({ items }, before) => {
      const isHandedOver = newlyTransferredIds(items, before.items).some((id) => picked.has(id));
      if (isHandedOver) change({ type: "stop" });
    });
  }, [outbox, picked]);

  return { picked, change };
}
