import { formatMoment } from "@/domain/language/dates";
import { destinationOf } from "@/domain/records/kinds/transfer";
import {
  describeRoute,
  type TimelineEntry,
  wasRequested,
} from "@/domain/records/transfer-timeline";
import { useDirectory, useMe } from "@/hooks/use-company-view";

import { useByline } from "./use-byline";

interface TransferWords {
  /** "Mill Street → You". */
  route: string;
  when: string;
  who: string;
}

export function useTransferWords(now: number): (handOver: TimelineEntry) => TransferWords {
  const directory = useDirectory();
  const me = useMe();
  const bylineOf = useByline();
  return ({ transfer, from }) => ({
    route: describeRoute({ from, to: destinationOf(transfer) }, directory, me.id),
    when: formatMoment(transfer.orderedAt, now),
    who: bylineOf(wasRequested(transfer) ? "requested" : "logged", transfer.byMemberId),
  });
}
