import { reachServer, reconnectNow, watchConnection } from "@/services/connection.service";
import { stopAll } from "@/services/listen";
import type { Connection } from "@/stores/connection-store";

import { logUnexpected } from "./log";
import { createWorker, type Worker } from "./worker";
import type { Workspace } from "./workspace";

/** A break shorter than this, such as a change of connection, is not worth telling the user. */
const BLIP_MS = 1500;

/** Tracks whether listeners hear the server, and brings them back as soon as there is signal. */
export function keepConnected({ link, services, owner }: Workspace): Worker {
  const { firebase } = services;
  let isCutOff = false;
  let blip: ReturnType<typeof setTimeout> | undefined;

  // The radio says nothing when one useless bar becomes three, so the server is asked.
  const probe = createWorker(async () => {
    if (isCutOff) await reachServer(firebase, owner.companyId);
    if (isCutOff) await reconnectNow(firebase);
    return "idle";
  });

  function report(connection: Connection): void {
    if (link.getState().connection !== connection) link.setState({ connection });
    probe.wake();
  }

  const stopWatching = watchConnection(firebase, owner.companyId, (isLive) => {
    isCutOff = !isLive;
    clearTimeout(blip);
    if (isLive) report("online");
    else blip = setTimeout(() => report("offline"), BLIP_MS);
  });

  return {
    wake: () => {
      if (isCutOff) reconnectNow(firebase).catch(logUnexpected);
    },
    stop: stopAll([stopWatching, probe.stop, () => clearTimeout(blip)]),
  };
}
