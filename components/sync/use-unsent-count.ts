import { useStore } from "zustand";

import { useWorkspace } from "@/hooks/use-workspace";

/** Queue items that the office does not yet have in full, photos included. */
export function useUnsentCount(): number {
  return useStore(useWorkspace().outbox.store, ({ items }) => items.length);
}
