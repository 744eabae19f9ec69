import type { Stop } from "@/services/listen";
import type { MirrorState, MirrorStore } from "@/stores/mirror-store";
import { createWorker, pause } from "@/sync/worker";

type MirrorChange = (state: MirrorState) => MirrorState;

export interface Intake {
  /** Makes the change soon, together with others that come at about the same time. */
  add: (change: MirrorChange) => void;
  /** The mirror, with every change so far made. */
  current: () => MirrorState;
  stop: Stop;
}

/** Gathers what the listeners hear, so that screens are drawn once for all that comes together. */
export function createIntake(
  mirror: MirrorStore,
  pauseToGatherChanges: () => Promise<void>,
): Intake {
  const changes: MirrorChange[] = [];

  function current(): MirrorState {
    const due = changes.splice(0);
    mirror.setState((start) => due.reduce((state, change) => change(state), start));
    return mirror.getState();
  }

  const worker = createWorker(async () => {
    // Firestore reports one commit to each of its listeners in turn.
    await pause(0);
    if (changes.length === 0) return "idle";
    current();
    await pauseToGatherChanges();
    return "idle";
  });

  return {
    add(change) {
      changes.push(change);
      worker.wake();
    },
    current,
    stop: worker.stop,
  };
}
