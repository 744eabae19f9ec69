import { isAdmin } from "@/domain/company/permissions";
import { type CountAsk, countOwedSince } from "@/domain/counts/count-ask";
import { type CountedHolder, countingOf, countTitleOf } from "@/domain/counts/saved-count";
import { HOLDER_KINDS, holderName, holdersOfKind, isGone, toHolder } from "@/domain/holders/holder";
import { formatDayInSentence } from "@/domain/language/dates";
import { t } from "@/domain/language/words";

import { byCompanyClock, type RowBase, type RowRules, type ToDoContext } from "./row-kind";

/** A count that the member was asked for. */
export interface AskedCountRow extends RowBase<"askedCount"> {
  holder: CountedHolder;
  ask: CountAsk;
  owedSince: number;
}

/** A count that was asked of someone who has since left the crew falls to the office. */
function fallsToMe({ memberId }: CountAsk, context: ToDoContext): boolean {
  const { me } = context;
  return memberId === me.id || (isAdmin(me) && isGone(toHolder("member", memberId), context));
}

function rowFor(holder: CountedHolder, context: ToDoContext): AskedCountRow | null {
  const counting = countingOf(holder, context);
  const ask = counting.countAsk;
  if (!ask || !fallsToMe(ask, context) || isGone(holder, context)) return null;
  const owedSince = countOwedSince(counting, context.now, context.company.timeZone);
  if (owedSince === null) return null;

  return { kind: "askedCount", id: holder.id, section: "due", count: 1, holder, ask, owedSince };
}

function describeAsk({ ask, owedSince }: AskedCountRow, context: ToDoContext): string {
  const nameOf = (memberId: string): string => holderName(toHolder("member", memberId), context);
  if (ask.memberId !== context.me.id) {
    return t("It was asked of {{name}}, who is no longer on the crew.", {
      name: nameOf(ask.memberId),
    });
  }
  return t("Asked by {{name}} · Due since {{day}}", {
    name: nameOf(ask.askedBy),
    day: byCompanyClock(formatDayInSentence, owedSince, context),
  });
}

export const askedCountRules: RowRules<AskedCountRow> = {
  concerns: () => false,
  rowsOf: (_tools, facts) =>
    HOLDER_KINDS.flatMap((type) =>
      [...holdersOfKind(type, facts).keys()].flatMap((id) => rowFor({ type, id }, facts) ?? []),
    ),
  describe: (row, context) => ({
    title: countTitleOf(row.holder, context, context.me.id),
    detail: describeAsk(row, context),
  }),
};
