import { createStore, type StoreApi } from "zustand/vanilla";

import type { QueueItem, UnreadableItem } from "@/domain/queue/queue-item";

/** An item shows here only after it has been written to disk. */
export interface QueueState {
  /** Oldest first. */
  items: readonly QueueItem[];
  unreadable: readonly UnreadableItem[];
  /** The keys of this phone's photos and thumbnails that have reached the bucket. */
  uploaded: ReadonlySet<string>;
}

export type QueueStore = StoreApi<QueueState>;

export function createQueueStore(): QueueStore {
  return createStore<QueueState>(() => ({ items: [], unreadable: [], uploaded: new Set() }));
}

export function countQueued({ items, unreadable }: QueueState): number {
  return items.length + unreadable.length;
}
