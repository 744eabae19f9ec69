import { formatMoment } from "@/domain/language/dates";
import { destinationOf } from "@/domain/records/kinds/transfer";
import {
  describeRoute,
  type TimelineEntry,
  wasRequested,
} from "@/domain/records/transfer-timeline";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { useMemberName } from "@/hooks/use-member-name";

interface TransferWords {
  /** "Mill Street → You". */
  route: string;
  when: string;
  who: string;
}

export function useTransferWords(now: number): (handOver: TimelineEntry) => TransferWords {
  const directory = useDirectory();
  const me = useMe();
  const memberName = useMemberName();
  return ({ transfer, from }) => {
    const author = memberName(transfer.byMemberId);
    return {
      route: describeRoute({ from, to: destinationOf(transfer) }, directory, me.id),
      when: formatMoment(transfer.orderedAt, now),
      who: wasRequested(transfer) ? `Requested by ${author}` : `Logged by ${author}`,
    };
  };
}
