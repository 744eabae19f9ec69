import { millisecondsInDay } from "date-fns/constants";
import type { z } from "zod";

import type { Activity } from "@/domain/activity/activity";
import type { DayRange } from "@/domain/activity/filter";
import { splitByTool } from "@/domain/activity/loads";
import { startIn } from "@/domain/company/time-zone";
import { daysUntil, plusDays } from "@/domain/due/interval";
import { survivingId } from "@/domain/named";
import { transferSchema } from "@/domain/records/kinds/transfer";
import { oldestFirst } from "@/domain/records/ordering";
import type { Tool } from "@/domain/tools/tool";

import { groupedBy, type ReportFacts } from "./table";
import { repairsWithin, type WorkDone } from "./work-done";

/** The little of a transfer that says where a tool was. A year of them has to fit in memory. */
export const moveSchema = transferSchema.pick({
  id: true,
  toolId: true,
  state: true,
  orderedAt: true,
  capturedAt: true,
  fromId: true,
  fromAtId: true,
  toId: true,
  atId: true,
});
export type ToolMove = z.infer<typeof moveSchema>;

export interface UseHistory {
  tools: readonly Tool[];
  /** Every transfer since the first day began, and each tool's last one before that if it has moved since. */
  moves: readonly ToolMove[];
  /** The feed's rows about retiring and restoring. A restored tool keeps no other trace of it. */
  retirements: readonly Activity[];
  work: readonly WorkDone[];
}

/** What one tool did on one job. A null job stands for everywhere else, and has only repairs. */
export interface JobUse {
  tool: Tool;
  jobId: string | null;
  dayCount: number;
  repairs: WorkDone[];
}

interface Situation {
  jobId: string | null;
  isRetired: boolean;
}

/** From this moment until the tool's next step. */
type Step = Situation & { at: number };
type Change = Partial<Situation> & { at: number };

function earliestFirst(a: { at: number }, b: { at: number }): number {
  return a.at - b.at;
}

/** The job that the holder is, or that a person has the tool at. */
function jobOf(holderId: string | null, atId: string | null, facts: ReportFacts): string | null {
  const place = facts.projects.get(survivingId(atId ?? holderId ?? "", facts));
  return place?.kind === "job" ? place.id : null;
}

/** A job uses no tool after it is archived, also not one that is still on record there. */
function closingTimeOf(jobId: string, { projects }: ReportFacts): number {
  return projects.get(jobId)?.archivedAt ?? Infinity;
}

interface Retirement {
  at: number;
  loss?: { day: string } | null;
}

/** A lost tool's use ends with the day of the loss, however much later the office retired it. */
function endOfUse({ at, loss }: Retirement, { company }: ReportFacts): number {
  return loss ? Math.min(at, startIn(company.timeZone, plusDays(loss.day, 1))) : at;
}

function retirementChangesOf(tool: Tool, rows: readonly Activity[], facts: ReportFacts): Change[] {
  const restores = rows.filter((row) => row.kind === "restored").sort(earliestFirst);
  const retirements: Retirement[] = [
    ...rows.filter((row) => row.kind === "retired"),
    ...restores.flatMap(({ ended }) => ended ?? []),
    ...(tool.retirement ? [tool.retirement] : []),
  ].sort(earliestFirst);

  return retirements.flatMap((retirement, position) => {
    const leaving = { at: endOfUse(retirement, facts), isRetired: true };
    const restore = restores.find(({ at }) => at >= retirement.at);
    if (!restore) return [leaving];
    // To mend a loss's day or add its case number, the office restores the tool and retires it again.
    const next = retirements[position + 1];
    const isReplaced = next && endOfUse(next, facts) <= restore.at;
    return isReplaced ? [] : [leaving, { at: restore.at, isRetired: false }];
  });
}

function stepsOf(
  tool: Tool,
  moves: readonly ToolMove[],
  retirements: readonly Activity[],
  facts: ReportFacts,
): Step[] {
  const applied = moves.filter(({ state }) => state === "applied").sort(oldestFirst);
  const changes: Change[] = [
    ...applied.map(({ orderedAt, toId, atId }) => ({
      at: orderedAt,
      jobId: jobOf(toId, atId, facts),
    })),
    ...retirementChangesOf(tool, retirements, facts),
  ];

  const [first] = applied;
  const jobId = first
    ? jobOf(first.fromId, first.fromAtId, facts)
    : jobOf(tool.holderId, tool.atId, facts);
  let step: Step = { at: tool.createdAt, jobId, isRetired: false };
  const steps = [step];
  for (const change of changes.sort(earliestFirst)) {
    step = { ...step, ...change, at: Math.max(change.at, tool.createdAt) };
    steps.push(step);
  }
  return steps;
}

/** The days of a report on the company's clock. */
interface Calendar {
  start: number;
  /** The end of the last day, or now if that is sooner. */
  end: number;
  /** Which day a moment is in, counted from 0. */
  dayNumberAt(time: number): number;
}

function calendarOf({ from, to }: DayRange, { company, now, today }: ReportFacts): Calendar {
  const dayCount = Math.max(daysUntil(to < today ? to : today, from) + 1, 0);
  const midnightOf = (day: number): number => startIn(company.timeZone, plusDays(from, day));
  // Looking up a time zone is slow, so it is done once a day and not once a transfer.
  const midnights = Array.from({ length: dayCount }, (_, day) => midnightOf(day));
  const start = midnightOf(0);
  return {
    start,
    end: Math.min(midnightOf(dayCount), now),
    dayNumberAt(time) {
      const nearest = Math.round((time - start) / millisecondsInDay);
      return time >= (midnights[nearest] ?? Infinity) ? nearest : nearest - 1;
    },
  };
}

/** A day counts once for each job where the tool spent any part of it. */
function dayCountsOf(
  steps: readonly Step[],
  calendar: Calendar,
  facts: ReportFacts,
): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  const firstUncounted = new Map<string, number>();
  steps.forEach(({ at, jobId, isRetired }, position) => {
    if (jobId === null || isRetired) return;
    const start = Math.max(at, calendar.start);
    const nextStepAt = steps[position + 1]?.at ?? Infinity;
    const end = Math.min(nextStepAt, calendar.end, closingTimeOf(jobId, facts));
    if (start >= end) return;
    const firstDay = Math.max(calendar.dayNumberAt(start), firstUncounted.get(jobId) ?? 0);
    const dayAfter = calendar.dayNumberAt(end - 1) + 1;
    counts.set(jobId, (counts.get(jobId) ?? 0) + dayAfter - firstDay);
    firstUncounted.set(jobId, dayAfter);
  });
  return counts;
}

function jobChargedFor(
  repair: WorkDone,
  steps: readonly Step[],
  facts: ReportFacts,
): string | null {
  const { timeZone } = facts.company;
  // A back-dated entry of the first release took effect on the day that it was typed.
  const dayStart = startIn(timeZone, repair.date);
  const dayEnd = startIn(timeZone, plusDays(repair.date, 1));
  const time = Math.min(Math.max(repair.effectiveAt, dayStart), dayEnd - 1);
  const jobId = steps.findLast(({ at }) => at <= time)?.jobId;
  return jobId && time < closingTimeOf(jobId, facts) ? jobId : null;
}

export function jobUseOf(history: UseHistory, days: DayRange, facts: ReportFacts): JobUse[] {
  const calendar = calendarOf(days, facts);
  const moves = groupedBy(history.moves, ({ toolId }) => toolId);
  const retirements = groupedBy(history.retirements.flatMap(splitByTool), ({ toolId }) => toolId);
  const repairs = groupedBy(repairsWithin(history.work, days), ({ toolId }) => toolId);

  return history.tools.flatMap((tool) => {
    // A counted item is in many places at once, so no one job has it.
    const steps = tool.stock
      ? []
      : stepsOf(tool, moves.get(tool.id) ?? [], retirements.get(tool.id) ?? [], facts);
    const dayCounts = dayCountsOf(steps, calendar, facts);
    const charged = groupedBy(repairs.get(tool.id) ?? [], (each) =>
      jobChargedFor(each, steps, facts),
    );
    return Array.from(new Set([...dayCounts.keys(), ...charged.keys()]), (jobId) => ({
      tool,
      jobId,
      dayCount: dayCounts.get(jobId) ?? 0,
      repairs: charged.get(jobId) ?? [],
    }));
  });
}
