import { destinationOf, originOf } from "@/domain/custody";
import { formatMoment } from "@/domain/dates";
import type { TransferEntry } from "@/domain/transfer-timeline";

import { useHolderName } from "./use-company-view";
import { useMemberName } from "./use-member-name";

interface TransferWords {
  /** "Mill Street → You". */
  route: string;
  when: string;
  who: string;
}

export function useTransferWords(now: number): (transfer: TransferEntry) => TransferWords {
  const nameOf = useHolderName();
  const memberName = useMemberName();
  return (transfer) => {
    const wasRequest = transfer.state === "pending" || transfer.decidedBy !== null;
    const to = transfer.toType === "none" ? "Returned" : nameOf(destinationOf(transfer));
    return {
      route: `${nameOf(originOf(transfer))} → ${to}`,
      when: formatMoment(transfer.orderedAt, now),
      who: `${wasRequest ? "Requested" : "Logged"} by ${memberName(transfer.byMemberId)}`,
    };
  };
}
