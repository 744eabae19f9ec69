import { withTools } from "@/domain/mirror/mirror";
import type { Tool } from "@/domain/tools/tool";
import type { Stop } from "@/services/listen";
import type { MirrorState } from "@/stores/mirror-store";
import { rest } from "@/sync/pace";
import { createWorker, pause } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

export interface Intake {
  add: (parts: Partial<MirrorState>, changedTools?: readonly Tool[]) => void;
  stop: Stop;
}

/** Gathers what the listeners hear, and makes one change to the mirror of all that comes together. */
export function createIntake(workspace: Workspace): Intake {
  let gathered: { parts: Partial<MirrorState>; tools: Tool[] } | null = null;

  const worker = createWorker(async () => {
    // Firestore reports one commit to each of its listeners in turn.
    await pause(0);
    if (!gathered) return "idle";
    const { parts, tools } = gathered;
    gathered = null;
    workspace.mirror.setState((state) => ({ ...withTools(state, tools), ...parts }));
    await rest(workspace);
    return "idle";
  });

  return {
    add(parts, changedTools = []) {
      gathered = {
        parts: { ...gathered?.parts, ...parts },
        tools: (gathered?.tools ?? []).concat(changedTools),
      };
      worker.wake();
    },
    stop: worker.stop,
  };
}
