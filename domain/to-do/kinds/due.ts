import { isAdmin } from "@/domain/company/permissions";
import {
  type Due,
  type DueFacts,
  type DueKind,
  dueOn,
  isSoon,
  vendorReturnOf,
} from "@/domain/due/due";
import { describeDueBack, dueDayInSentence, NEVER_PASSED_LABELS } from "@/domain/due/due-words";
import { isScheduledType, SCHEDULED_TYPES, type ScheduledType } from "@/domain/due/schedule";
import { holderName, survivorOf, toHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { compareText } from "@/domain/records/ordering";
import type { SectionName } from "@/domain/to-do/sections";
import { disputeOf, missingReportOf } from "@/domain/tools/problems";
import { loanOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";

import { answersFor, whereUnlessOwn } from "./problems";
import {
  groupsOf,
  type RowBase,
  type RowRules,
  type Several,
  sideBySide,
  type ToDoContext,
  toolTitleOf,
} from "./row-kind";

/** The crew get a row for each tool. The office gets one for each type of service in a section. */
export interface ServiceDueRow extends RowBase<"serviceDue"> {
  type: ScheduledType;
  /** The earliest of the tools' days. Null for tools that have never passed. */
  day: string | null;
  tools: Several<Tool>;
}

/** The tools of one load that are due back on the same day. */
export interface LoanDueRow extends RowBase<"loanDue"> {
  day: string;
  tools: Several<Tool>;
}

export interface RentalDueRow extends RowBase<"rentalDue"> {
  day: string;
  tool: Tool;
}

/** For the office: a member says that a rented tool has gone back. */
export interface VendorReturnRow extends RowBase<"vendorReturn"> {
  tool: Tool;
  byMemberId: string;
}

interface DueTool {
  tool: Tool;
  day: string | null;
  section: SectionName;
}

/** A receiver who says that they never got the tool is not chased for its dates. */
function answersForDates(tool: Tool, context: ToDoContext): boolean {
  return answersFor(tool, context) && (isAdmin(context.me) || !disputeOf(tool));
}

// A change to one tool builds every row again, so the dates of the other tools are kept.
const knownDates = new WeakMap<Tool, DueFacts & { dueSoon: Due[] }>();

function dueSoonOn(tool: Tool, { categories, today }: DueFacts): Due[] {
  const known = knownDates.get(tool);
  if (known?.categories === categories && known.today === today) return known.dueSoon;
  const dueSoon = dueOn(tool, categories).filter(({ day }) => day === null || isSoon(day, today));
  knownDates.set(tool, { categories, today, dueSoon });
  return dueSoon;
}

/** The crew see what is late and what is due today under one heading. */
function sectionFor(day: string | null, { me, today }: ToDoContext): SectionName {
  if (day === null || day === today) return "due";
  if (day > today) return "comingUp";
  return isAdmin(me) ? "overdue" : "due";
}

/** Earliest first, and last those that have no day. */
function dueToolsOf(tools: readonly Tool[], kind: DueKind, context: ToDoContext): DueTool[] {
  return tools
    .flatMap((tool) => {
      const due = dueSoonOn(tool, context).find((one) => one.kind === kind);
      return due ? { tool, day: due.day, section: sectionFor(due.day, context) } : [];
    })
    .sort((a, b) => Number(!a.day) - Number(!b.day) || compareText(a.day ?? "", b.day ?? ""));
}

function toolsIn([first, ...others]: Several<DueTool>): Several<Tool> {
  return [first.tool, ...others.map(({ tool }) => tool)];
}

const SERVICE_COUNTS: Record<ScheduledType, (count: number) => string> = {
  inspection: (count) =>
    t("{{count}} inspections", { count, defaultValue_one: "{{count}} inspection" }),
  calibration: (count) =>
    t("{{count}} calibrations", { count, defaultValue_one: "{{count}} calibration" }),
  maintenance: (count) =>
    t("Maintenance on {{count}} tools", {
      count,
      defaultValue_one: "Maintenance on {{count}} tool",
    }),
};

const SERVICE_DUE: Record<ScheduledType, (day: string) => string> = {
  inspection: (day) => t("Inspection due {{day}}", { day }),
  calibration: (day) => t("Calibration due {{day}}", { day }),
  maintenance: (day) => t("Maintenance due {{day}}", { day }),
};

function serviceRowsOf(
  tools: readonly Tool[],
  type: ScheduledType,
  context: ToDoContext,
): ServiceDueRow[] {
  function idOf({ tool, day, section }: DueTool): string {
    if (!isAdmin(context.me)) return `${type}/${tool.id}`;
    return `${type}/${day ? section : "never"}`;
  }
  return groupsOf(dueToolsOf(tools, type, context), idOf).map((group) => {
    const [{ day, section }] = group;
    const count = day ? group.length : 1;
    return {
      kind: "serviceDue",
      id: idOf(group[0]),
      section,
      count,
      type,
      day,
      tools: toolsIn(group),
    };
  });
}

export const serviceDueRules: RowRules<ServiceDueRow> = {
  // A missing tool can't be inspected, and has a row of its own.
  concerns: (tool, context) =>
    answersForDates(tool, context) &&
    dueSoonOn(tool, context).some(({ kind }) => isScheduledType(kind)) &&
    !missingReportOf(tool),
  rowsOf: (tools, facts) => SCHEDULED_TYPES.flatMap((type) => serviceRowsOf(tools, type, facts)),
  describe({ type, day, tools }, context) {
    const [first, second] = tools;
    const when = day && dueDayInSentence(day, context.today);
    const never = NEVER_PASSED_LABELS[type]();
    if (second) {
      const detail = when ? t("The first one due {{day}}", { day: when }) : never;
      return { title: SERVICE_COUNTS[type](tools.length), detail };
    }
    return {
      title: first.name,
      detail: sideBySide(
        toolNumberOf(first),
        when ? SERVICE_DUE[type](when) : never,
        whereUnlessOwn(first, context),
      ),
    };
  },
};

function loanIdOf({ tool, day }: DueTool): string {
  const { lastTransfer, holderId } = tool;
  return [lastTransfer?.batchId ?? lastTransfer?.id, loanOf(tool)?.lentBy, holderId, day].join("/");
}

/** A load that was gathered from several holders has no one origin. */
function describeLoanOrigin(tools: readonly Tool[], context: ToDoContext): string | null {
  const [from, ...others] = tools
    .flatMap((tool) => loanOf(tool) ?? [])
    .map((loan) => survivorOf(loan.from, context));
  if (!from?.id || from.id === context.me.id) return null;
  if (others.some(({ id }) => id !== from.id)) return null;
  return t("From {{name}}", { name: holderName(from, context) });
}

export const loanDueRules: RowRules<LoanDueRow> = {
  concerns(tool, context) {
    const loan = loanOf(tool);
    return loan !== null && (answersForDates(tool, context) || loan.lentBy === context.me.id);
  },
  rowsOf: (tools, facts) =>
    groupsOf(dueToolsOf(tools, "loan", facts), loanIdOf).flatMap((load): LoanDueRow[] => {
      const [{ day, section }] = load;
      const id = loanIdOf(load[0]);
      return day ? [{ kind: "loanDue", id, section, count: 1, day, tools: toolsIn(load) }] : [];
    }),
  describe: ({ day, tools }, context) => ({
    title:
      tools.length === 1
        ? toolTitleOf(tools[0])
        : t("{{count}} tools on loan", {
            count: tools.length,
            defaultValue_one: "{{count}} tool on loan",
          }),
    detail: sideBySide(
      describeDueBack(day, context.today),
      whereUnlessOwn(tools[0], context) ?? describeLoanOrigin(tools, context),
    ),
  }),
};

export const rentalDueRules: RowRules<RentalDueRow> = {
  concerns: (tool, context) => Boolean(tool.rental) && answersForDates(tool, context),
  rowsOf: (tools, facts) =>
    dueToolsOf(tools, "rental", facts).flatMap(({ tool, day, section }): RentalDueRow[] =>
      day ? [{ kind: "rentalDue", id: tool.id, section, count: 1, day, tool }] : [],
    ),
  describe: ({ day, tool }, context) => ({
    title: toolTitleOf(tool),
    detail: sideBySide(
      t("Rental due at {{vendor}} {{day}}", {
        vendor: tool.rental?.vendor ?? "",
        day: dueDayInSentence(day, context.today),
      }),
      whereUnlessOwn(tool, context),
    ),
  }),
};

export const vendorReturnRules: RowRules<VendorReturnRow> = {
  concerns: (tool, { me }) => isAdmin(me) && vendorReturnOf(tool) !== null,
  rowsOf: (tools) =>
    tools.flatMap((tool): VendorReturnRow[] => {
      const byMemberId = vendorReturnOf(tool)?.byMemberId;
      if (!byMemberId) return [];
      return [
        { kind: "vendorReturn", id: tool.id, section: "toAnswer", count: 1, tool, byMemberId },
      ];
    }),
  describe: ({ tool, byMemberId }, context) => ({
    title: toolTitleOf(tool),
    detail: t("{{by}} says it went back to its vendor", {
      by: holderName(toHolder("member", byMemberId), context),
    }),
  }),
};
