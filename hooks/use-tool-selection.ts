import { type Dispatch, useEffect, useReducer } from "react";

import type { QueueItem } from "@/domain/queue-item";
import { changeSelection, type Selection, type SelectionChange } from "@/domain/tool-selection";

import { useBackButton } from "./use-back-button";
import { useWorkspace } from "./use-workspace";

export interface ToolSelection {
  picked: Selection;
  change: Dispatch<SelectionChange>;
}

function hasNewTransfer(items: readonly QueueItem[], before: readonly QueueItem[]): boolean {
  const known = new Set(before.map(({ id }) => id));
  return items.some(
    (item) => !known.has(item.id) && item.type === "record" && item.record.kind === "transfer",
  );
}

export function useToolSelection(): ToolSelection {
  const { outbox } = useWorkspace();
  const [picked, change] = useReducer(changeSelection, null);
  const isPicking = picked !== null;
  useBackButton(isPicking ? () => change({ type: "stop" }) : null);

  // Picks stay until their transfer is saved, so backing out of Transfer to add one loses none.
  useEffect(() => {
    if (!isPicking) return;
    return outbox.store.subscribe(({ items }, before) => {
      if (hasNewTransfer(items, before.items)) change({ type: "stop" });
    });
  }, [outbox, isPicking]);

  return { picked, change };
}
