import { pause } from "./worker";
import type { Workspace } from "./workspace";

const SHORTEST_REST_MS = 50;
const REST_MS_AN_ITEM = 1;

/**
 * Lets more news gather after a change to the mirror or the queue. Each change lays the whole queue
 * over the mirror again, so the longer the queue, the fewer and larger the changes must be.
 */
export function rest({ outbox }: Workspace): Promise<void> {
  return pause(Math.max(SHORTEST_REST_MS, outbox.queue.items.length * REST_MS_AN_ITEM));
}
