import type { RecordState } from "./kinds/record-kind";
import { oldestFirst } from "./ordering";
import {
  type OfKind,
  type OrderedRecord,
  RECORD_KINDS,
  type RecordKind,
  type ToolRecord,
} from "./records";

/** A record as history shows it. "queued" is one that the server has given no verdict yet. */
export type HistoryEntry = OrderedRecord & {
  state: RecordState | "queued";
  reason: string | null;
  decidedBy: string | null;
};

/** The tabs of a tool's page. Checks are listed among the transfers. */
export type HistoryTab = Exclude<RecordKind, "check" | "returnUpdate" | "tagging">;

/** A tool's page shows a return update or a tagging only by its effect. The office's feed lists each. */
export const HISTORY_KINDS = RECORD_KINDS.filter(
  (kind) => kind !== "returnUpdate" && kind !== "tagging",
);

export type EntryOf<Kind extends RecordKind> = OfKind<HistoryEntry, Kind>;

/** One tool's entries of one kind, newest first. The server's copy of a record wins. */
export function historyOf<Kind extends RecordKind>(
  { toolId, kind }: { toolId: string; kind: Kind },
  stored: readonly ToolRecord[],
  queued: readonly HistoryEntry[],
): EntryOf<Kind>[] {
  const wanted = [...queued, ...stored].filter(
    (entry): entry is EntryOf<Kind> => entry.toolId === toolId && entry.kind === kind,
  );
  const onceEach = new Map(wanted.map((entry) => [entry.id, entry]));
  return [...onceEach.values()]
    .filter((entry) => entry.state !== "refused")
    .sort((a, b) => oldestFirst(b, a));
}

/**
 * Several kinds as one list, newest first. Each kind is loaded in pages of its own, so the list
 * stops where one of them has older entries to come, which would otherwise seem not to exist.
 */
export function interleave(
  kinds: readonly { entries: readonly HistoryEntry[]; hasOlder: boolean }[],
): HistoryEntry[] {
  const wholeSince = Math.max(
    ...kinds.map(({ entries, hasOlder }) => (hasOlder ? (entries.at(-1)?.orderedAt ?? 0) : 0)),
  );
  return kinds
    .flatMap(({ entries }) => entries)
    .filter(({ orderedAt }) => orderedAt >= wholeSince)
    .sort((a, b) => oldestFirst(b, a));
}

/** A kept history hears of other people's transfers only while its tool is open. */
export function lacksTransfer(kept: readonly ToolRecord[], transferId: string): boolean {
  return !kept.some(({ id, state }) => id === transferId && state === "applied");
}
