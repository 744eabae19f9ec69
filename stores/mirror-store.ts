import { createStore, type StoreApi } from "zustand/vanilla";

import { EMPTY_MIRROR, type Mirror, withTools } from "@/domain/mirror/mirror";
import type { Tool } from "@/domain/tools/tool";
import type { ToolCursor } from "@/services/tools.service";

export interface MirrorState extends Mirror {
  /** The mirror holds every change to a tool up to here. */
  cursor: ToolCursor | null;
}

export type MirrorStore = StoreApi<MirrorState>;

export function createMirrorStore(): MirrorStore {
  return createStore<MirrorState>(() => ({ ...EMPTY_MIRROR, cursor: null }));
}

export function takeInTools(mirror: MirrorStore, tools: readonly Tool[]): void {
  mirror.setState((state) => withTools(state, tools));
}
