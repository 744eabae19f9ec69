import { useStore } from "zustand";

import type { Connection } from "@/stores/connection-store";

import { useWorkspace } from "./use-workspace";

/** A link that starts to hang still looks live to listeners, so a send that fails counts too. */
export function useConnection(): Connection {
  return useStore(useWorkspace().link, ({ connection, sendFault }) =>
    sendFault?.code === "offline" || sendFault?.code === "slow" ? "offline" : connection,
  );
}
