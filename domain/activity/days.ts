import { isSameDay } from "date-fns/isSameDay";

import { dayOf, formatDate, formatMomentInSentence, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { isSyncedLate } from "@/domain/records/late-sync";

import type { Activity } from "./activity";
import type { FeedQuery } from "./filter";
import { isLoad, splitByTool } from "./loads";

export interface FeedEntry {
  row: Activity;
  /** One of the tools that are listed under an opened load. */
  isPartOfLoad: boolean;
  /** The time that the row is listed under. */
  listedAt: number;
  startsDay: boolean;
  endsDay: boolean;
}

type Line = Pick<FeedEntry, "row" | "isPartOfLoad">;

function isAsExpected(row: Activity): boolean {
  if (row.kind === "service") return row.outcome !== "failed";
  return "finding" in row && row.finding?.type === "seen";
}

function differencesFirst(a: Activity, b: Activity): number {
  return Number(isAsExpected(a)) - Number(isAsExpected(b));
}

/** A load of which only one tool has arrived or been answered shows as that tool's own row. */
function linesOf(row: Activity, isOpen: boolean): Line[] {
  if (!isLoad(row)) return splitByTool(row).map((only) => ({ row: only, isPartOfLoad: false }));
  const parts = isOpen ? splitByTool(row).sort(differencesFirst) : [];
  return [
    { row, isPartOfLoad: false },
    ...parts.map((part) => ({ row: part, isPartOfLoad: true })),
  ];
}

export function groupedByDay(
  rows: readonly Activity[],
  clock: FeedQuery["clock"],
  openLoadIds: readonly string[] = [],
): FeedEntry[] {
  const lines = rows.flatMap((row) => linesOf(row, openLoadIds.includes(row.id)));
  return lines.map((line, position) => {
    const listedAt = line.row[clock];
    const isOtherDay = (other: Line | undefined): boolean =>
      !other || !isSameDay(other.row[clock], listedAt);
    return {
      ...line,
      listedAt,
      startsDay: isOtherDay(lines[position - 1]),
      endsDay: isOtherDay(lines[position + 1]),
    };
  });
}

/** The date of a service entry that arrived on another day. Such an entry has no time of day. */
export function earlierDateOf(row: Activity): string | null {
  return row.kind === "service" && row.date !== null && row.date < dayOf(row.at) ? row.date : null;
}

/** The row was written when a request was answered, so its `at` is not when a phone sent it. */
export function isAnswer(row: Activity): boolean {
  return "decidedBy" in row && row.decidedBy !== null;
}

export interface TimingNote {
  text: string;
  isWarning: boolean;
}

/** Says when the work was really done, if that was well before its row was written. */
export function timingNoteOf(row: Activity, now: number): TimingNote | null {
  const date = earlierDateOf(row);
  if (date)
    return { text: t("Dated {{date}}", { date: formatDate(startOf(date)) }), isWarning: false };
  const isCorrection = row.kind === "service" && row.correctedId !== null;
  if (isCorrection || !isSyncedLate(row.happenedAt, row.at)) return null;

  const moment = formatMomentInSentence(row.happenedAt, now);
  if (isAnswer(row)) return { text: t("Requested {{moment}}", { moment }), isWarning: false };
  return { text: t("Synced late · Happened {{moment}}", { moment }), isWarning: true };
}
