import { problemOf } from "@/domain/app-error";
import { photosOf } from "@/domain/queue/queue-item";
import { Setbacks } from "@/sync/setbacks";
import type { Step } from "@/sync/worker";
import type { Workspace } from "@/sync/workspace";

import { isFinal } from "./deliver";

/** Uploads the full photos of accepted items, one at a time. */
export class PhotoLane {
  /** Photos whose file is gone or damaged. Their thumbnails stand in for them. */
  readonly lost = new Set<string>();
  private readonly setbacks: Setbacks;

  constructor(private readonly workspace: Workspace) {
    this.setbacks = new Setbacks(workspace.link);
  }

  async step(): ReturnType<Step> {
    const { queue, photos } = this.workspace.outbox;
    const due = queue.items
      .filter(({ progress }) => progress.stage === "accepted")
      .flatMap(photosOf)
      .filter((key) => !photos.isUploaded(key) && !this.lost.has(key));
    const [next] = this.setbacks.leastFailedFirst(due, (key) => key);
    if (!next) return "idle";

    try {
      await photos.upload(next);
    } catch (error) {
      this.setbacks.note(next);
      if (!isFinal(problemOf(error), this.workspace)) throw error;
      this.lost.add(next);
    }
    return "more";
  }
}
