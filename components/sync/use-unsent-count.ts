import { useQueue } from "@/hooks/use-outbox";
import { countQueued } from "@/stores/queue-store";

/** Queue items that the office does not yet have in full, photos included. */
export function useUnsentCount(): number {
  return useQueue(countQueued);
}
