import { useEffect, useState } from "react";
import { useStore } from "zustand";

import {
  type EntryOf,
  type HistoryEntry,
  historyOf,
  type HistoryTab,
  interleave,
  lacksTransfer,
} from "@/domain/records/history";
import { type RecordKind, type ToolRecord, withSurvivors } from "@/domain/records/records";
import { useCompanyView, useDirectory, useIsSynced } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";
import { useWorkspace } from "@/hooks/use-workspace";
import type { LoadedRecords } from "@/sync/mirror/history-pages";

/** How much of a history this phone has. It is "unknown" until the server has answered once. */
export type HistoryExtent = "unknown" | LoadedRecords["extent"];

const PARTLY_LOADED: HistoryExtent[] = ["loadingOlder", "hasOlder"];

interface TabHistory {
  entries: HistoryEntry[];
  extent: HistoryExtent;
  showOlder: () => void;
}

export interface ToolHistory {
  tabOf: (tab: HistoryTab) => TabHistory;
  entriesOf: <Kind extends RecordKind>(kind: Kind) => EntryOf<Kind>[];
  extentOf: (kind: RecordKind) => HistoryExtent;
  /** Whether the entries are this device's own copy, which the server is not keeping current. */
  mayBeOutdated: (kind: RecordKind) => boolean;
  loadedAtOf: (kind: RecordKind) => number | null;
  /** The tool has moved, or a request has been answered, since this device last heard its history. */
  isBehind: boolean;
}

/** A tool's kept history, followed live, with this phone's queue laid over it. */
export function useToolHistory(toolId: string): ToolHistory {
  const { histories, mirror } = useWorkspace();
  const history = useStore(histories.store, (byTool) => byTool[toolId]);
  const queued = useCompanyView((view) => view.queuedEntries);
  const requests = useCompanyView((view) => view.requests);
  const directory = useDirectory();
  const isSynced = useIsSynced("tools", toolId);
  const lastTransferId = useStore(
    mirror,
    ({ toolsById }) => toolsById.get(toolId)?.lastTransfer?.id,
  );
  const isOffline = useConnection() === "offline";

  useEffect(() => histories.watch(toolId), [histories, toolId]);

  function extentOf(kind: RecordKind): HistoryExtent {
    return history?.[kind]?.extent ?? (isSynced ? "unknown" : "whole");
  }

  function mayBeOutdated(kind: RecordKind): boolean {
    const kept = history?.[kind];
    return isSynced && kept !== undefined && (isOffline || !kept.isFollowed);
  }

  function isAnswered({ id, state }: ToolRecord): boolean {
    return state === "pending" && !requests.some((request) => request.id === id);
  }

  function isBehind(): boolean {
    const kept = history?.transfer?.records;
    if (!kept) return false;
    return kept.some(isAnswered) || (!!lastTransferId && lacksTransfer(kept, lastTransferId));
  }

  function entriesOf<Kind extends RecordKind>(kind: Kind): EntryOf<Kind>[] {
    // With a signal, a request's answer takes its place in a moment.
    const kept = (history?.[kind]?.records ?? []).filter(
      (record) => !(isOffline && isAnswered(record)),
    );
    return historyOf(
      { toolId, kind },
      [...requests, ...kept.map((record) => withSurvivors(record, directory))],
      queued,
    );
  }

  function tabOf(tab: HistoryTab): TabHistory {
    const kinds: RecordKind[] = tab === "transfer" ? ["transfer", "check"] : [tab];
    const hasOlder = (kind: RecordKind): boolean => PARTLY_LOADED.includes(extentOf(kind));
    const entries = interleave(
      kinds.map((kind) => ({ entries: entriesOf(kind), hasOlder: hasOlder(kind) })),
    );
    // A tab is known to be empty only once the server has answered for each of its kinds.
    const unfinished: HistoryExtent[] =
      entries.length === 0 ? ["unknown", ...PARTLY_LOADED] : PARTLY_LOADED;
    return {
      entries,
      extent: unfinished.find((extent) => kinds.map(extentOf).includes(extent)) ?? extentOf(tab),
      showOlder: () => kinds.forEach((kind) => histories.showOlder(toolId, kind)),
    };
  }

  return {
    tabOf,
    entriesOf,
    isBehind: isBehind(),
    extentOf,
    mayBeOutdated,
    loadedAtOf: (kind) => history?.[kind]?.loadedAt ?? null,
  };
}

interface FoundEntry {
  entry: EntryOf<"service"> | undefined;
  isLoading: boolean;
}

/** One service entry, as it was when first found. Its history is followed only until then. */
export function useServiceEntry(toolId: string, entryId: string | undefined): FoundEntry {
  const { histories } = useWorkspace();
  const stored = useStore(histories.store, (byTool) => byTool[toolId]?.service?.records);
  const queued = useCompanyView((view) => view.queuedEntries);
  const isOffline = useConnection() === "offline";
  const [entry, setEntry] = useState<EntryOf<"service">>();

  const log = historyOf({ toolId, kind: "service" }, stored ?? [], queued);
  const found = log.find(({ id }) => id === entryId);
  if (found && !entry) setEntry(found);

  const isWanted = entryId !== undefined && !entry;
  useEffect(() => (isWanted ? histories.watch(toolId) : undefined), [histories, toolId, isWanted]);
  return { entry, isLoading: !stored && !isOffline };
}
