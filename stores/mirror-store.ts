import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { EMPTY_MIRROR, type Mirror, type MirroredName, withTools } from "@/domain/mirror/mirror";
import type { Tool } from "@/domain/tools/tool";

/** How far the mirror has got with one collection. */
export const bookmarkSchema = z.object({
  /** While the whole collection is being loaded: the last id so far, or "" before the first page. */
  loadedUpToId: z.string().nullable(),
  /** The newest write that the mirror has taken in. Listening starts here. */
  newest: z.object({ id: z.string(), updatedAt: z.number() }).nullable(),
  /** The mirror is known to have every write from before this time. */
  checkedUpTo: z.number(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

const NOT_LOADED: Bookmark = { loadedUpToId: "", newest: null, checkedUpTo: 0 };

export const NOTHING_LOADED: Record<MirroredName, Bookmark> = {
  members: NOT_LOADED,
  people: NOT_LOADED,
  projects: NOT_LOADED,
  categories: NOT_LOADED,
  requests: NOT_LOADED,
  tools: NOT_LOADED,
};

export interface MirrorState extends Mirror {
  bookmarks: Record<MirroredName, Bookmark>;
}

export type MirrorStore = StoreApi<MirrorState>;

export function createMirrorStore(): MirrorStore {
  return createStore<MirrorState>(() => ({ ...EMPTY_MIRROR, bookmarks: NOTHING_LOADED }));
}

/** For the tools in an operation's reply, which may come before or after the listener's copy. */
export function takeInTools(mirror: MirrorStore, tools: readonly Tool[]): void {
  mirror.setState((state) =>
    withTools(
      state,
      tools.filter(({ id, revision }) => revision > (state.toolsById.get(id)?.revision ?? 0)),
    ),
  );
}
