import { useState } from "react";
import { useStore } from "zustand";

import type { QueueItem, UnreadableItem } from "@/domain/queue/queue-item";
import type { QueueState } from "@/stores/queue-store";
import { type FieldWork } from "@/sync/field-work";

import { useWorkspace } from "./use-workspace";

/** Saves work on the device, from where it goes out by itself. */
export function useFieldWork(): FieldWork {
  return useWorkspace().fieldWork;
}

/** Picks a part of the unsent work. `pick` must not build a new object. */
export function useQueue<Part>(pick: (queue: QueueState) => Part): Part {
  return useStore(useWorkspace().outbox.store, pick);
}

/** The refused item that a form was opened to correct, as it stood then. */
export function useRefusedItem(itemId: string | undefined): QueueItem | undefined {
  const { queue } = useWorkspace().outbox;
  const [item] = useState(() =>
    queue.items.find(({ id, progress }) => id === itemId && progress.stage === "refused"),
  );
  return item;
}

/** The unreadable item that a form was opened to redo, as it stood then. */
export function useUnreadableItem(itemId: string | undefined): UnreadableItem | undefined {
  const { store } = useWorkspace().outbox;
  const [item] = useState(() => store.getState().unreadable.find(({ id }) => id === itemId));
  return item;
}

interface QueueActions {
  retry: (item: QueueItem) => Promise<void>;
  discard: (item: QueueItem) => Promise<void>;
  discardUnreadable: (item: UnreadableItem) => Promise<void>;
  sendNow: () => void;
}

export function useQueueActions(): QueueActions {
  const workspace = useWorkspace();
  return {
    retry: (item) => workspace.outbox.retry([item.id]),
    discard: (item) => workspace.outbox.discard(item),
    discardUnreadable: (item) => workspace.outbox.discardUnreadable(item),
    sendNow: () => void workspace.sendAll(),
  };
}
