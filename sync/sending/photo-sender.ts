import { problemOf } from "@/domain/app-error";
import { hasReachedServer, photosOf, thumbnailsOf } from "@/domain/queue/queue-item";
import { type FailureCounts } from "@/sync/failure-counts";
import { type Outbox } from "@/sync/outbox/outbox";
import type { Step } from "@/sync/worker";

/** Uploads that start together are signed in one call. */
const THUMBNAILS_AT_ONCE = 4;

/** Uploads the photos of items that have reached the server: thumbnails first, then full photos. */
export class PhotoSender {
  /** Photos that can never be uploaded, because their file is gone or damaged. */
  readonly lostKeys = new Set<string>();

  constructor(
    private readonly outbox: Outbox,
    private readonly failures: FailureCounts,
  ) {}

  async step({ areItemsWaiting }: { areItemsWaiting: boolean }): ReturnType<Step> {
    const keys = this.nextKeys(areItemsWaiting);
    if (keys.length === 0) return "idle";

    const uploads = keys.map((key) => this.upload(key));
    await Promise.allSettled(uploads);
    await Promise.all(uploads);
    return "more";
  }

  /** Every item gets one picture to the office before any gets its second. */
  private nextKeys(areItemsWaiting: boolean): string[] {
    const { queue, photos } = this.outbox;
    const delivered = queue.items.filter(hasReachedServer);
    const accepted = delivered.filter(({ progress }) => progress.stage === "accepted");
    const rounds = [
      {
        keys: delivered.flatMap((item) => thumbnailsOf(item).slice(0, 1)),
        atOnce: THUMBNAILS_AT_ONCE,
      },
      { keys: delivered.flatMap(thumbnailsOf), atOnce: THUMBNAILS_AT_ONCE },
      { keys: areItemsWaiting ? [] : accepted.flatMap(photosOf), atOnce: 1 },
    ];

    const due = rounds
      .flatMap(({ keys }) => keys)
      .filter((key) => !photos.isUploaded(key) && !this.lostKeys.has(key));
    const leastFailed = new Set(this.failures.leastFailed(due, (key) => key));
    for (const { keys, atOnce } of rounds) {
      const next = [...new Set(keys)].filter((key) => leastFailed.has(key));
      if (next.length > 0) return next.slice(0, atOnce);
    }
    return [];
  }

  private async upload(key: string): Promise<void> {
    try {
      await this.outbox.photos.upload(key);
    } catch (error) {
      this.failures.add(key);
      if (problemOf(error).code !== "bad-photo") throw error;
      this.lostKeys.add(key);
    }
  }
}
