import { countOwedSince } from "@/domain/counts/count-ask";
import { type CountedHolder, countingOf, countTitleOf } from "@/domain/counts/saved-count";
import { HOLDER_KINDS, holderName, holdersOfKind, isGone } from "@/domain/holders/holder";
import { formatDayInSentence } from "@/domain/language/dates";
import { t } from "@/domain/language/words";

import { byCompanyClock, type RowBase, type RowRules, type ToDoContext } from "./row-kind";

/** A count that the member was asked for. */
export interface AskedCountRow extends RowBase<"askedCount"> {
  holder: CountedHolder;
  askedBy: string;
  owedSince: number;
}

function rowFor(holder: CountedHolder, context: ToDoContext): AskedCountRow | null {
  const counting = countingOf(holder, context);
  if (counting.countAsk?.memberId !== context.me.id || isGone(holder, context)) return null;
  const owedSince = countOwedSince(counting, context.now, context.company.timeZone);
  if (owedSince === null) return null;

  const { askedBy } = counting.countAsk;
  return {
    kind: "askedCount",
    id: holder.id,
    section: "due",
    count: 1,
    holder,
    askedBy,
    owedSince,
  };
}

export const askedCountRules: RowRules<AskedCountRow> = {
  concerns: () => false,
  rowsOf: (_tools, facts) =>
    HOLDER_KINDS.flatMap((type) =>
      [...holdersOfKind(type, facts).keys()].flatMap((id) => rowFor({ type, id }, facts) ?? []),
    ),
  describe: ({ holder, askedBy, owedSince }, context) => ({
    title: countTitleOf(holder, context, context.me.id),
    detail: t("Asked by {{name}} · Due since {{day}}", {
      name: holderName({ type: "member", id: askedBy }, context),
      day: byCompanyClock(formatDayInSentence, owedSince, context),
    }),
  }),
};
