import { formatMoment } from "@/domain/language/dates";
import { destinationOf, originOf } from "@/domain/records/kinds/transfer";
import type { TransferEntry } from "@/domain/records/transfer-timeline";
import { useHolderName } from "@/hooks/use-company-view";
import { useMemberName } from "@/hooks/use-member-name";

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
