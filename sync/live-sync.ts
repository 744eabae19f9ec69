import { reconnectNow, watchCompany, watchConnection } from "@/services/company.service";
import { stopAll } from "@/services/listen";

import { startDrain } from "./drain/drain";
import { keepThumbnails } from "./mirror/thumbnail-keeper";
import { startToolFeed } from "./mirror/tool-feed";
import { logUnexpected, type Worker } from "./worker";
import type { Workspace } from "./workspace";

/** Everything in a workspace that uses the network. Waking it says that signal may be back. */
export function startLiveSync(workspace: Workspace): Worker {
  const { mirror, link } = workspace;
  const { firebase } = workspace.services;
  const { companyId } = workspace.owner;
  const workers = [startDrain(workspace), startToolFeed(firebase, companyId, mirror)];

  function wake(): void {
    if (link.getState().connection === "offline") reconnectNow(firebase).catch(logUnexpected);
    workers.forEach((worker) => worker.wake());
  }

  const stop = stopAll([
    watchCompany(firebase, companyId, (part) => mirror.setState(part)),
    watchConnection(firebase, companyId, (isLive) => {
      const connection = isLive ? "online" : "offline";
      if (link.getState().connection !== connection) link.setState({ connection });
    }),
    // Whichever of the listeners and the queue gets through first tells the other.
    link.subscribe((now, before) => {
      const isHearingAgain = now.connection === "online" && before.connection !== "online";
      const isSendingAgain = now.sendFault === null && before.sendFault !== null;
      if (isHearingAgain || isSendingAgain) wake();
    }),
    keepThumbnails(workspace),
    ...workers.map((worker) => worker.stop),
  ]);
  return { wake, stop };
}
