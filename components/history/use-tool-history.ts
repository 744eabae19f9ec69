import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { type EntryOf, historyOf, lacksTransfer } from "@/domain/records/history";
import { type RecordKind, type ToolRecord, withSurvivors } from "@/domain/records/records";
import { useCompanyView, useDirectory, useIsSynced } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";
import { useWorkspace } from "@/hooks/use-workspace";
import type { History } from "@/sync/mirror/histories";

const PAGE_SIZE = 50;

/** How much of a history this phone has. It is "unknown" until the server has answered once. */
export type HistoryExtent = "unknown" | "whole" | "hasOlder" | "loadingOlder";

export interface ToolHistory {
  entriesOf: <Kind extends RecordKind>(kind: Kind) => EntryOf<Kind>[];
  extentOf: (kind: RecordKind) => HistoryExtent;
  showOlder: () => void;
  /** The tool has moved, or a request has been answered, since this device last heard its history. */
  isBehind: boolean;
}

interface Paging {
  size: number;
  /** What was on screen when more was asked for. The server's answer replaces each kind in it. */
  askedFrom?: History;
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
  const [{ size, askedFrom }, setPaging] = useState<Paging>({ size: PAGE_SIZE });

  useEffect(() => histories.watch(toolId, size), [histories, toolId, size]);

  function extentOf(kind: RecordKind): HistoryExtent {
    const stored = history?.[kind];
    if (!stored) return isSynced ? "unknown" : "whole";
    if (stored.length >= size) return "hasOlder";
    const isAwaited = stored === askedFrom?.[kind] && stored.length >= size - PAGE_SIZE;
    return isAwaited ? "loadingOlder" : "whole";
  }

  function isAnswered({ id, state }: ToolRecord): boolean {
    return state === "pending" && !requests.some((request) => request.id === id);
  }

  function isBehind(): boolean {
    const kept = history?.transfer;
    if (!kept) return false;
    return kept.some(isAnswered) || (!!lastTransferId && lacksTransfer(kept, lastTransferId));
  }

  function entriesOf<Kind extends RecordKind>(kind: Kind): EntryOf<Kind>[] {
    // With a signal, a request's answer takes its place in a moment.
    const kept = (history?.[kind] ?? []).filter((record) => !(isOffline && isAnswered(record)));
    return historyOf(
      { toolId, kind },
      [...requests, ...kept.map((record) => withSurvivors(record, directory))],
      queued,
    );
  }

  return {
    entriesOf,
    isBehind: isBehind(),
    extentOf,
    showOlder: () => setPaging({ size: size + PAGE_SIZE, askedFrom: history }),
  };
}

interface FoundEntry {
  entry: EntryOf<"service"> | undefined;
  isLoading: boolean;
}

/** One service entry, as it was when first found. Its history is followed only until then. */
export function useServiceEntry(toolId: string, entryId: string | undefined): FoundEntry {
  const { histories } = useWorkspace();
  const stored = useStore(histories.store, (byTool) => byTool[toolId]?.service);
  const queued = useCompanyView((view) => view.queuedEntries);
  const isOffline = useConnection() === "offline";
  const [entry, setEntry] = useState<EntryOf<"service">>();

  const log = historyOf({ toolId, kind: "service" }, stored ?? [], queued);
  const found = log.find(({ id }) => id === entryId);
  if (found && !entry) setEntry(found);

  const isWanted = entryId !== undefined && !entry;
  useEffect(
    () => (isWanted ? histories.watch(toolId, PAGE_SIZE) : undefined),
    [histories, toolId, isWanted],
  );
  return { entry, isLoading: !stored && !isOffline };
}
