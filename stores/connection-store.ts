import { createStore, type StoreApi } from "zustand/vanilla";

import type { Problem } from "@/domain/app-error";

export type Connection = "connecting" | "online" | "offline";

export interface LinkState {
  connection: Connection;
  /** Why the last attempt to send a record failed. It will be tried again. */
  sendFault: Problem | null;
  /** The same, for full photos. */
  uploadFault: Problem | null;
}

export type LinkStore = StoreApi<LinkState>;

export function createLinkStore(): LinkStore {
  return createStore<LinkState>(() => ({
    connection: "connecting",
    sendFault: null,
    uploadFault: null,
  }));
}
