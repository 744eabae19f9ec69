import { useDeferredValue, useMemo } from "react";
import { useStore } from "zustand";

import type { ToDoContext } from "@/domain/to-do/kinds/row-kind";
import { cachedToolSorter, toDoOf, type ToDoSection } from "@/domain/to-do/to-do";

import { useCompany, useCompanyView, useDirectory, useMe, useToday } from "./use-company-view";
import { useNow } from "./use-now";
import { useQueue } from "./use-outbox";
import { useWorkspace } from "./use-workspace";

/** Each new time has every tool tested again, and no row depends on the exact minute. */
const RETEST_TOOLS_EVERY_MS = 15 * 60_000;

export function useToDoContext(refreshEveryMs?: number): ToDoContext {
  const directory = useDirectory();
  const me = useMe();
  // Not all of the company, which changes with its number of tools and would have each one tested again.
  const { name, timeZone, receiptsEnabled, receiptsSince } = useCompany();
  const categories = useCompanyView((view) => view.categories);
  const now = useNow(refreshEveryMs);
  const today = useToday();
  const company = { name, timeZone, receiptsEnabled, receiptsSince };
  return { ...directory, me, company, categories, now, today };
}

/** The viewer's To do, from what this device holds. Null at first, so that the app opens without waiting for it. */
export function useToDo(): ToDoSection[] | null {
  const hasOpened = useDeferredValue(true, false);
  const context = useToDoContext(RETEST_TOOLS_EVERY_MS);
  const tools = useCompanyView((view) => view.tools);
  const requests = useCompanyView((view) => view.mirror.requests);
  const items = useQueue((queue) => queue.items);
  const unreadable = useQueue((queue) => queue.unreadable);
  const dismissed = useStore(useWorkspace().preferences.dismissed);
  const sortTools = useMemo(() => cachedToolSorter(context), [context]);

  if (!hasOpened) return null;
  const queueItems = [...items, ...unreadable];
  return toDoOf(
    { ...context, tools, requests: [...requests.values()], queueItems, dismissed },
    sortTools,
  );
}

/** Takes what has been read off the viewer's To do, on this device. */
export function useDismiss(): (ids: readonly string[]) => Promise<void> {
  const { preferences } = useWorkspace();
  return (ids) => preferences.dismiss(ids);
}
