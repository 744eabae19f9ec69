import { holderName, toHolder } from "@/domain/holders/holder";
import { formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { destinationOf } from "@/domain/records/kinds/transfer";
import {
  describeRoute,
  type TimelineEntry,
  type TransferEntry,
  wasRequested,
} from "@/domain/records/transfer-timeline";
import { useDirectory, useMe } from "@/hooks/use-company-view";

import { useByline } from "./use-byline";

interface TransferWords {
  /** "Mill Street → You". */
  route: string;
  /** "At Harbor Clinic", if it went to a person who was working there. */
  workplace: string | null;
  when: string;
  who: string;
}

function actionOf(transfer: TransferEntry): "corrected" | "requested" | "logged" {
  if (transfer.isCorrection) return "corrected";
  return wasRequested(transfer) ? "requested" : "logged";
}

export function useTransferWords(
  now: number,
): (handOver: Pick<TimelineEntry, "transfer" | "from">) => TransferWords {
  const directory = useDirectory();
  const me = useMe();
  const bylineOf = useByline();
  return ({ transfer, from }) => ({
    route: describeRoute(
      { from, to: destinationOf(transfer), isCorrection: transfer.isCorrection },
      directory,
      me.id,
    ),
    workplace:
      transfer.atId &&
      t("At {{name}}", { name: holderName(toHolder("project", transfer.atId), directory) }),
    when: formatMoment(transfer.orderedAt, now),
    who: bylineOf(actionOf(transfer), transfer.byMemberId),
  });
}
