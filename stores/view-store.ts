import { createStore, type StoreApi } from "zustand/vanilla";

import { type CompanyView, viewOf } from "@/domain/mirror/company-view";
import type { Owner } from "@/domain/photos/photo-keys";

import type { MirrorStore } from "./mirror-store";
import type { QueueStore } from "./queue-store";

export type ViewStore = StoreApi<CompanyView | null>;

/** Follows the mirror and the queue, so the overlay is worked out once for all screens. */
export function createViewStore(mirror: MirrorStore, queue: QueueStore, owner: Owner): ViewStore {
  const next = (previous: CompanyView | null): CompanyView | null =>
    viewOf(mirror.getState(), queue.getState().items, owner, previous);
  const view = createStore(() => next(null));

  mirror.subscribe(() => view.setState(next, true));
  queue.subscribe((state, before) => {
    if (state.items !== before.items) view.setState(next, true);
  });
  return view;
}

/** Company screens open only once there is a view, and a view never goes back to null. */
export function loaded(view: CompanyView | null): CompanyView {
  if (!view) throw new Error("The company has not loaded yet.");
  return view;
}
