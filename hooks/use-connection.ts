import { useStore } from "zustand";

import type { Problem } from "@/domain/app-error";
import type { ConnectionStatus } from "@/stores/connection-store";

import { useWorkspace } from "./use-workspace";

/** Listeners are slow to notice that signal has gone, so a send that finds none counts too. */
export function useConnection(): ConnectionStatus {
  return useStore(useWorkspace().connection.store, ({ status, sendFault }) =>
    sendFault?.code === "offline" ? "offline" : status,
  );
}

/** Why the last attempt to send a record or a photo failed. Null once an attempt has succeeded. */
export function useSendingFault(): Problem | null {
  return useStore(useWorkspace().connection.store, (state) => state.sendFault ?? state.uploadFault);
}
