import { useStore } from "zustand";

import { useWorkspace } from "./use-workspace";

/** False for a tool that was added on this phone and has not reached the server. */
export function useIsSyncedTool(toolId: string): boolean {
  return useStore(useWorkspace().mirror, (mirror) => mirror.toolsById.has(toolId));
}
