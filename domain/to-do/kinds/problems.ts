import { isAdmin } from "@/domain/company/permissions";
import { type Directory, holderName, toHolder, whereabouts } from "@/domain/holders/holder";
import { formatDayInSentence } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { SectionName } from "@/domain/to-do/sections";
import type { Report } from "@/domain/tools/condition";
import { brokenReportOf, disputeOf, missingReportOf } from "@/domain/tools/problems";
import { holderOf, isWith, type Tool } from "@/domain/tools/tool";

import {
  byCompanyClock,
  type RowBase,
  type RowRules,
  sideBySide,
  type ToDoContext,
  toolTitleOf,
} from "./row-kind";

export interface ProblemRow<Kind extends string> extends RowBase<Kind> {
  tool: Tool;
  report: Report;
}

/** The office answers for every tool, and the crew for their own. */
export function answersFor(tool: Tool, { me }: ToDoContext): boolean {
  return isAdmin(me) || isWith(tool, toHolder("member", me.id));
}

/** One row a tool, latest report first. The crew see all their problems under one heading. */
function problemRows<Kind extends string>(
  kind: Kind,
  officeSection: SectionName,
  reportOn: (tool: Tool) => Report | null,
): RowRules<ProblemRow<Kind>>["rowsOf"] {
  return (tools, { me }) => {
    const section = isAdmin(me) ? officeSection : "yourProblems";
    return tools
      .flatMap((tool) => {
        const report = reportOn(tool);
        return report ? [{ kind, id: tool.id, section, count: 1, tool, report }] : [];
      })
      .sort((a, b) => b.report.at - a.report.at);
  };
}

export function whereUnlessOwn(tool: Tool, context: ToDoContext): string | null {
  const { id } = context.me;
  return tool.holderId === id ? null : whereabouts(holderOf(tool), context, id);
}

export const missingRules: RowRules<ProblemRow<"missing">> = {
  // A dispute already says that the tool is not with its holder, and has the row that can settle it.
  concerns: (tool, context) =>
    answersFor(tool, context) && missingReportOf(tool) !== null && !disputeOf(tool),
  rowsOf: problemRows("missing", "missingOrDisputed", missingReportOf),
  describe: ({ tool, report }, context) => ({
    title: toolTitleOf(tool),
    detail: sideBySide(
      t("Reported missing {{day}}", {
        day: byCompanyClock(formatDayInSentence, report.at, context),
      }),
      whereUnlessOwn(tool, context),
    ),
  }),
};

function whyBroken({ tool, report }: ProblemRow<"broken">, context: ToDoContext): string {
  const day = byCompanyClock(formatDayInSentence, report.at, context);
  if (report === tool.condition.failed) return t("Failed its test {{day}}", { day });
  if (report.text) return t("Broken: “{{comment}}”", { comment: report.text });
  return t("Reported broken {{day}}", { day });
}

export const brokenRules: RowRules<ProblemRow<"broken">> = {
  concerns: (tool, context) => brokenReportOf(tool) !== null && answersFor(tool, context),
  rowsOf: problemRows("broken", "broken", brokenReportOf),
  describe: (row, context) => ({
    title: toolTitleOf(row.tool),
    detail: sideBySide(whyBroken(row, context), whereUnlessOwn(row.tool, context)),
  }),
};

/** "Tom Kowalski says they never got it". */
export function describeDispute(
  { byMemberId }: Report,
  context: Directory & Pick<ToDoContext, "me">,
): string {
  if (byMemberId === context.me.id) return t("You said you never got it");
  const name = holderName(toHolder("member", byMemberId), context);
  return t("{{name}} says they never got it", { name });
}

export const disputedRules: RowRules<ProblemRow<"disputed">> = {
  concerns: (tool, context) =>
    disputeOf(tool) !== null &&
    (answersFor(tool, context) || tool.lastTransfer?.byMemberId === context.me.id),
  rowsOf: problemRows("disputed", "missingOrDisputed", disputeOf),
  describe: ({ tool, report }, context) => ({
    title: toolTitleOf(tool),
    detail: describeDispute(report, context),
  }),
};
