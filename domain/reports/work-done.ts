import type { DayRange } from "@/domain/activity/filter";
import type { Verdict } from "@/domain/records/kinds/record-kind";
import { type CapturedService, effectiveTimeOf } from "@/domain/records/kinds/service-entry";
import { versionsByEntry } from "@/domain/records/service-versions";

import { knownTotalOf } from "./table";

/** A service entry as its latest correction has it. */
export interface WorkDone extends Pick<
  CapturedService,
  "toolId" | "date" | "type" | "costCents" | "outcome"
> {
  /** Who logged the work, and not who corrected the entry. */
  byMemberId: string;
  effectiveAt: number;
}

/** The log must hold every correction of its entries, since one can change an entry's date or type. */
export function workDoneIn(log: readonly (CapturedService & Verdict)[]): WorkDone[] {
  const applied = log.filter(({ state }) => state === "applied");
  return [...versionsByEntry(applied).values()].flatMap((versions) => {
    const [first, latest] = [versions[0], versions.at(-1)];
    if (!first || !latest) return [];
    const { toolId, date, type, costCents, outcome } = latest;
    const effectiveAt = effectiveTimeOf(latest, versions);
    return { toolId, date, type, costCents, outcome, byMemberId: first.byMemberId, effectiveAt };
  });
}

export function datedWithin(work: readonly WorkDone[], { from, to }: DayRange): WorkDone[] {
  return work.filter(({ date }) => date >= from && date <= to);
}

export function repairsWithin(work: readonly WorkDone[], days: DayRange): WorkDone[] {
  return datedWithin(work, days).filter(({ type }) => type === "repair");
}

export function costOfWork(work: readonly WorkDone[]): number | null {
  return knownTotalOf(work.map(({ costCents }) => costCents));
}
