import { createStore, type StoreApi } from "zustand/vanilla";

import type { Problem } from "@/domain/app-error";

export type ConnectionStatus = "connecting" | "online" | "offline";

export interface ConnectionState {
  /** Whether listeners are hearing from the server. */
  status: ConnectionStatus;
  /** Why the last attempt to send a record failed. It will be tried again. */
  sendFault: Problem | null;
  /** The same, for photos. */
  uploadFault: Problem | null;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    status: "connecting",
    sendFault: null,
    uploadFault: null,
  }));
}
