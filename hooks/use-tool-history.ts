import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { type EntryOf, historyOf } from "@/domain/history";
import type { RecordKind } from "@/domain/records";
import type { History } from "@/sync/mirror/histories";

import { useCompanyView } from "./use-company-view";
import { useIsSyncedTool } from "./use-is-synced-tool";
import { useWorkspace } from "./use-workspace";

const PAGE_SIZE = 50;

/** How much of a history this phone has. It is "unknown" until the server has answered once. */
export type HistoryExtent = "unknown" | "whole" | "hasOlder" | "loadingOlder";

export interface ToolHistory {
  entriesOf: <Kind extends RecordKind>(kind: Kind) => EntryOf<Kind>[];
  extentOf: (kind: RecordKind) => HistoryExtent;
  showOlder: () => void;
}

interface Paging {
  size: number;
  /** What was on screen when more was asked for. The server's answer replaces each kind in it. */
  askedFrom?: History;
}

/** A tool's kept history, followed live, with this phone's queue laid over it. */
export function useToolHistory(toolId: string): ToolHistory {
  const { histories } = useWorkspace();
  const history = useStore(histories.store, (byTool) => byTool[toolId]);
  const queued = useCompanyView((view) => view.queuedEntries);
  const requests = useCompanyView((view) => view.requests);
  const isSynced = useIsSyncedTool(toolId);
  const [{ size, askedFrom }, setPaging] = useState<Paging>({ size: PAGE_SIZE });

  useEffect(() => histories.watch(toolId, size), [histories, toolId, size]);

  function extentOf(kind: RecordKind): HistoryExtent {
    const stored = history?.[kind];
    if (!stored) return isSynced ? "unknown" : "whole";
    if (stored.length >= size) return "hasOlder";
    const isAwaited = stored === askedFrom?.[kind] && stored.length >= size - PAGE_SIZE;
    return isAwaited ? "loadingOlder" : "whole";
  }

  return {
    entriesOf: (kind) =>
      historyOf({ toolId, kind }, [...requests, ...(history?.[kind] ?? [])], queued),
    extentOf,
    showOlder: () => setPaging({ size: size + PAGE_SIZE, askedFrom: history }),
  };
}
