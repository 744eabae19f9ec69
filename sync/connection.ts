import { reachServer, reconnectNow, watchConnection } from "@/services/connection.service";
import { stopAll } from "@/services/listen";

import { createWorker, logUnexpected, type Worker } from "./worker";
import type { Workspace } from "./workspace";

/** Tracks whether listeners hear the server, and brings them back as soon as there is signal. */
export function keepConnected({ link, services, owner }: Workspace): Worker {
  const { firebase } = services;
  const isOffline = (): boolean => link.getState().connection === "offline";

  // The radio says nothing when one useless bar becomes three, so the server is asked.
  const probe = createWorker(async () => {
    if (isOffline()) await reachServer(firebase, owner.companyId);
    if (isOffline()) await reconnectNow(firebase);
    return "idle";
  });

  const stopWatching = watchConnection(firebase, owner.companyId, (isLive) => {
    const connection = isLive ? "online" : "offline";
    if (link.getState().connection !== connection) link.setState({ connection });
    probe.wake();
  });

  return {
    wake: () => {
      if (isOffline()) reconnectNow(firebase).catch(logUnexpected);
    },
    stop: stopAll([stopWatching, probe.stop]),
  };
}
