import { isAdmin } from "@/domain/company/permissions";
import { holderName, toHolder } from "@/domain/holders/holder";
import { formatSince } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { ANSWERED_REQUEST_AGE_MS } from "@/domain/limits";
import { byId } from "@/domain/mirror/mirror";
import { destinationOf, type TransferRequest } from "@/domain/records/kinds/transfer";
import { oldestFirst } from "@/domain/records/ordering";
import { type Tool, toolCountText } from "@/domain/tools/tool";

import {
  byCompanyClock,
  groupsOf,
  type RowBase,
  type RowRules,
  type Several,
  sideBySide,
  type ToDoFacts,
} from "./row-kind";

/** For the office: all the requests that are open. */
export interface OpenRequestsRow extends RowBase<"openRequests"> {
  oldestAt: number;
}

export const openRequestsRules: RowRules<OpenRequestsRow> = {
  concerns: () => false,
  rowsOf(_tools, { me, requests }) {
    const open = requests.filter(({ state }) => state === "pending").sort(oldestFirst);
    if (!isAdmin(me) || !open[0]) return [];
    const oldestAt = open[0].orderedAt;
    return [{ kind: "openRequests", id: "all", section: "toAnswer", count: open.length, oldestAt }];
  },
  describe: ({ count, oldestAt }, context) => ({
    title: t("{{count}} transfer requests", {
      count,
      defaultValue_one: "{{count}} transfer request",
    }),
    detail: t("Waiting since {{day}}", { day: byCompanyClock(formatSince, oldestAt, context) }),
  }),
};

/** The member's requests of one Save that got the same answer. */
export interface AnswerRow extends RowBase<"answer"> {
  requests: Several<TransferRequest>;
  /** Set if there is only one. */
  tool: Tool | undefined;
}

function isUnreadAnswer(request: TransferRequest, { me, now, dismissed }: ToDoFacts): boolean {
  const { id, state, byMemberId, decidedBy, updatedAt } = request;
  const wasAnswered = (state === "applied" || state === "declined") && decidedBy !== me.id;
  const isRecent = now - updatedAt < ANSWERED_REQUEST_AGE_MS;
  return byMemberId === me.id && wasAnswered && isRecent && !dismissed.has(id);
}

function answerIdOf({ id, batchId, state, decidedBy, reason }: TransferRequest): string {
  return [batchId ?? id, state, decidedBy, reason].join("/");
}

export const answerRules: RowRules<AnswerRow> = {
  concerns: () => false,
  rowsOf(_tools, facts) {
    const answered = facts.requests
      .filter((request) => isUnreadAnswer(request, facts))
      .sort((a, b) => b.updatedAt - a.updatedAt);
    if (answered.length === 0) return [];

    const toolIds = new Set(answered.map(({ toolId }) => toolId));
    const tools = byId(facts.tools.filter(({ id }) => toolIds.has(id)));
    return groupsOf(answered, answerIdOf).map((requests) => ({
      kind: "answer",
      id: answerIdOf(requests[0]),
      section: "yourRequests",
      count: 1,
      requests,
      tool: requests.length === 1 ? tools.get(requests[0].toolId) : undefined,
    }));
  },
  describe({ requests, tool }, context) {
    const [request] = requests;
    const name = holderName(toHolder("member", request.decidedBy), context);
    const to = destinationOf(request);
    const destination =
      to.type === "none"
        ? t("Return", { context: "noun" })
        : holderName(to, context, context.me.id);
    return {
      title: `${tool?.name ?? toolCountText(requests.length)} → ${destination}`,
      detail:
        request.state === "applied"
          ? t("{{name}} confirmed your request", { name })
          : sideBySide(t("{{name}} declined your request", { name }), request.reason),
    };
  },
};
