import type { RecordState } from "./kinds/record-kind";
import { oldestFirst } from "./ordering";
import type { OfKind, OrderedRecord, RecordKind, ToolRecord } from "./records";

/** A record as history shows it. "queued" is one that the server has given no verdict yet. */
export type HistoryEntry = OrderedRecord & {
  state: RecordState | "queued";
  reason: string | null;
  decidedBy: string | null;
};

/** The tabs of a tool's page. Checks have none of their own. */
export type HistoryTab = Exclude<RecordKind, "check">;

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

/** A kept history hears of other people's transfers only while its tool is open. */
export function lacksTransfer(kept: readonly ToolRecord[], transferId: string): boolean {
  return !kept.some(({ id, state }) => id === transferId && state === "applied");
}
