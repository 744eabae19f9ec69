import { useDeferredValue } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import type { ToDoContext } from "@/domain/to-do/kinds/row-kind";
import { cachedToolSorter, toDoOf, type ToDoSection, type ToolSorter } from "@/domain/to-do/to-do";
import type { Workspace } from "@/sync/workspace";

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

const sorters = new WeakMap<Workspace, { madeFrom: object; sortTools: ToolSorter }>();

/** The sidebar and the tabs both show To do. They share a sorter, so each tool is tested once. */
function sharedSorter(workspace: Workspace, context: ToDoContext): ToolSorter {
  // Each caller keeps a time of its own, and the two would keep replacing each other's sorter.
  const now = Date.now();
  const { company, now: _callersTime, ...rest } = context;
  const madeFrom = { ...rest, ...company, period: Math.floor(now / RETEST_TOOLS_EVERY_MS) };
  const known = sorters.get(workspace);
  if (known && shallow(known.madeFrom, madeFrom)) return known.sortTools;

  const sortTools = cachedToolSorter({ ...context, now });
  sorters.set(workspace, { madeFrom, sortTools });
  return sortTools;
}

/** The viewer's To do, from what this device holds. Null at first, so that the app opens without waiting for it. */
export function useToDo(): ToDoSection[] | null {
  const hasOpened = useDeferredValue(true, false);
  const context = useToDoContext(RETEST_TOOLS_EVERY_MS);
  const tools = useCompanyView((view) => view.tools);
  const requests = useCompanyView((view) => view.mirror.requests);
  const items = useQueue((queue) => queue.items);
  const unreadable = useQueue((queue) => queue.unreadable);
  const workspace = useWorkspace();
  const dismissed = useStore(workspace.preferences.dismissed);

  if (!hasOpened) return null;
  const queueItems = [...items, ...unreadable];
  return toDoOf(
    { ...context, tools, requests: [...requests.values()], queueItems, dismissed },
    sharedSorter(workspace, context),
  );
}

/** Takes what has been read off the viewer's To do, on this device. */
export function useDismiss(): (ids: readonly string[]) => Promise<void> {
  const { preferences } = useWorkspace();
  return (ids) => preferences.dismiss(ids);
}
