import { refusalTextOf } from "@/domain/queue/pending-work";
import type { QueueItem } from "@/domain/queue/queue-item";
import { useCompanyView } from "@/hooks/use-company-view";

/** Why the item was refused, if it was. */
export function useRefusalText(item: QueueItem | null | undefined): string | undefined {
  return useCompanyView((view) => (item ? refusalTextOf(item, view) : undefined));
}
