import { MIRRORED_NAMES, type MirroredName } from "@/domain/mirror/mirror";
import type { CompanyServer } from "@/services/firebase";
import { type Stop, stopAll } from "@/services/listen";
import { watchCompany } from "@/services/mirror.service";
import { NOTHING_LOADED } from "@/stores/mirror-store";

import { CollectionFollower, type FollowerEvents } from "./collection-follower";
import type { Intake } from "./intake";

export interface Mirroring {
  /** Tries again now whatever is waiting after a failure. */
  wake: () => void;
  stop: Stop;
}

/** Keeps the mirror current. If the server goes back in time, everything is loaded again. */
export function startMirroring(
  server: CompanyServer,
  intake: Intake,
  events: FollowerEvents,
): Mirroring {
  let followers = startFollowers();
  const stopWatchingCompany = watchCompany(server, (company) =>
    intake.add((state) => ({ ...state, company })),
  );

  function startFollowers(): CollectionFollower<MirroredName>[] {
    return MIRRORED_NAMES.map((name) => {
      const follower = new CollectionFollower({ ...server, name }, intake, {
        ...events,
        onServerWentBack: loadAgain,
      });
      follower.wake();
      return follower;
    });
  }

  function stopFollowers(): void {
    followers.forEach((follower) => follower.stop());
  }

  function loadAgain(): void {
    stopFollowers();
    intake.add((state) => ({ ...state, bookmarks: NOTHING_LOADED }));
    followers = startFollowers();
    events.onServerWentBack();
  }

  return {
    wake: () => followers.forEach((follower) => follower.wake()),
    stop: stopAll([stopFollowers, stopWatchingCompany, intake.stop]),
  };
}
