import { watchCompany } from "@/services/company.service";
import { reconnectNow } from "@/services/connection.service";
import { stopAll } from "@/services/listen";
import type { LinkState } from "@/stores/connection-store";

import { keepConnected } from "./connection";
import { startDrain } from "./drain/drain";
import { logUnexpected } from "./log";
import { createIntake } from "./mirror/intake";
import { keepThumbnails } from "./mirror/thumbnail-keeper";
import { startToolFeed } from "./mirror/tool-feed";
import type { Worker } from "./worker";
import type { Workspace } from "./workspace";

/** Everything in a workspace that uses the network. Waking it says that signal may be back. */
export function startLiveSync(workspace: Workspace): Worker {
  const { link, services, owner } = workspace;
  const intake = createIntake(workspace);
  // Listeners are answered in turn, and who holds what is the news that matters most.
  const toolFeed = startToolFeed(workspace, intake);
  const stopWatchingCompany = watchCompany(services.firebase, owner.companyId, intake.add);
  const connection = keepConnected(workspace);
  const workers = [connection, startDrain(workspace), toolFeed];

  function wake(): void {
    workers.forEach((worker) => worker.wake());
  }

  /** The listeners and the queue use separate connections, so each tells the other what it finds. */
  function passOnNews(now: LinkState, before: LinkState): void {
    if (now.connection === "online" && before.connection !== "online") wake();
    if (now.sendFault === null && before.sendFault !== null) connection.wake();
    if (now.sendFault?.code === "slow" && before.sendFault?.code !== "slow") {
      reconnectNow(services.firebase).catch(logUnexpected);
    }
  }

  return {
    wake,
    stop: stopAll([
      stopWatchingCompany,
      link.subscribe(passOnNews),
      keepThumbnails(workspace),
      intake.stop,
      ...workers.map((worker) => worker.stop),
    ]),
  };
}
