import { millisecondsInDay } from "date-fns/constants";

import { isAdmin } from "@/domain/company/permissions";
import { describeDueBack } from "@/domain/due/due-words";
import { holderName, toHolder } from "@/domain/holders/holder";
import { formatDayInSentence, formatMoment } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { awaitsReceipt, missingReportOf } from "@/domain/tools/problems";
import { type HandedTool, wasHandedOver } from "@/domain/tools/receipt";
import { holderOf, nameOrCountOf, needsHolder, type Tool } from "@/domain/tools/tool";

import {
  byCompanyClock,
  groupsOf,
  type RowBase,
  type RowRules,
  type Several,
  sideBySide,
  type ToDoContext,
} from "./row-kind";

/** How long a receiver has to answer before the office is told. */
const TIME_TO_CONFIRM_MS = 2 * millisecondsInDay;

interface Load {
  id: string;
  tools: Several<HandedTool>;
}

/** A load that the member is asked to confirm. */
export type ReceiptRow = RowBase<"receipt"> & Load;

/** For the office: a load that its receiver has left unconfirmed. */
export type UnconfirmedRow = RowBase<"unconfirmed"> & Load;

/** A missing tool is left out, because confirming its load would mark it as found. */
function isToConfirm(tool: Tool, { company }: ToDoContext): boolean {
  return awaitsReceipt(tool, company) && !missingReportOf(tool);
}

function loadIdOf({ lastTransfer, holderId }: HandedTool): string {
  return `${lastTransfer.batchId ?? lastTransfer.id}/${holderId}`;
}

/** Oldest first. */
function loadsOf(tools: readonly Tool[]): Load[] {
  return groupsOf(tools.filter(wasHandedOver), loadIdOf)
    .sort(([a], [b]) => a.lastTransfer.orderedAt - b.lastTransfer.orderedAt)
    .map((load) => ({ id: loadIdOf(load[0]), tools: load }));
}

export const receiptRules: RowRules<ReceiptRow> = {
  concerns: (tool, context) => tool.holderId === context.me.id && isToConfirm(tool, context),
  rowsOf: (tools) =>
    loadsOf(tools)
      .reverse()
      .map((load) => ({ ...load, kind: "receipt", section: "handedToYou", count: 1 })),
  describe({ tools }, context) {
    const { byMemberId, orderedAt, loan } = tools[0].lastTransfer;
    const name = holderName(toHolder("member", byMemberId), context);
    return {
      title: t("{{tools}} from {{name}}", { tools: nameOrCountOf(tools), name }),
      detail: sideBySide(
        byCompanyClock(formatMoment, orderedAt, context),
        loan && describeDueBack(loan.backBy, context.today),
      ),
    };
  },
};

export const unconfirmedRules: RowRules<UnconfirmedRow> = {
  concerns: (tool, context) =>
    isAdmin(context.me) &&
    isToConfirm(tool, context) &&
    tool.holderId !== context.me.id &&
    !needsHolder(tool, context) &&
    wasHandedOver(tool) &&
    context.now - tool.lastTransfer.orderedAt >= TIME_TO_CONFIRM_MS,
  rowsOf: (tools) =>
    loadsOf(tools).map((load) => ({
      ...load,
      kind: "unconfirmed",
      section: "notReceived",
      count: 1,
    })),
  describe: ({ tools }, context) => ({
    title: t("{{tools}} to {{name}}", {
      tools: nameOrCountOf(tools),
      name: holderName(holderOf(tools[0]), context),
    }),
    detail: t("The hand-over was {{day}}", {
      day: byCompanyClock(formatDayInSentence, tools[0].lastTransfer.orderedAt, context),
    }),
  }),
};
