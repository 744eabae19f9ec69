import type { Company, CountedCompany } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { dayIn } from "@/domain/company/time-zone";
import { withLastCount } from "@/domain/counts/saved-count";
import { type Directory, survivorOf } from "@/domain/holders/holder";
import { findActiveProject } from "@/domain/holders/project";
import { findNamed, isListed, sameAsAmong, survivingId } from "@/domain/named";
import type { Owner } from "@/domain/photos/photo-keys";
import {
  type NewToolItem,
  type QueueItem,
  type RecordItem,
  toolIdOf,
} from "@/domain/queue/queue-item";
import { isInMirror } from "@/domain/queue/queue-rules";
import type { HistoryEntry } from "@/domain/records/history";
import type { Transfer } from "@/domain/records/kinds/transfer";
import { afterKnownEvents, oldestFirst } from "@/domain/records/ordering";
import { applyRecord, judgeRecord, withSurvivors } from "@/domain/records/records";
import type { Category } from "@/domain/tools/category";
import { buildTool } from "@/domain/tools/new-tool";
import { countActive, lastEventAt, type Tool } from "@/domain/tools/tool";
import { type ToolChange, withChanges } from "@/domain/tools/tool-list";

import { byId, type Mirror } from "./mirror";

export type SyncState = "pendingSync" | "awaitingApproval" | "refused";

const LEAST_PRESSING_FIRST: (SyncState | undefined)[] = [
  undefined,
  "awaitingApproval",
  "pendingSync",
  "refused",
];

/** A tool that has queued work. */
interface QueuedTool {
  /** As it will be once that work has arrived. */
  tool: Tool;
  lastWorkAt: number | null;
}

/** What screens show: the mirror with the queue laid over it. */
export interface CompanyView extends Directory {
  /** Its count of tools includes the queued ones. */
  company: CountedCompany;
  /** The calendar day in the company's time zone. */
  today: string;
  me: Member;
  categories: ReadonlyMap<string, Category>;
  /** Transfers that await approval, oldest first. */
  requests: readonly Transfer[];
  /** Sorted by name, retired tools included. */
  tools: readonly Tool[];
  toolById: (id: string) => Tool | undefined;
  /** False until the first load has brought everything. */
  isComplete: boolean;
  /** By the id of a tool, project or category, for the few that have one. */
  syncStates: ReadonlyMap<string, SyncState>;
  queuedEntries: readonly HistoryEntry[];
  queuedTools: ReadonlyMap<string, QueuedTool>;
  /** What the server has said, without the queue. */
  mirror: Mirror;
}

function syncStateOf({ progress }: QueueItem): SyncState | undefined {
  if (progress.stage === "refused") return "refused";
  if (progress.stage !== "accepted") return "pendingSync";
  return progress.state === "pending" ? "awaitingApproval" : undefined;
}

function syncStatesWith(view: CompanyView, items: readonly QueueItem[]): Map<string, SyncState> {
  const states = new Map(view.syncStates);
  for (const item of items) {
    const id = toolIdOf(item) ?? item.id;
    const state = isInMirror(item, view.mirror) ? undefined : syncStateOf(item);
    const isMorePressing =
      LEAST_PRESSING_FIRST.indexOf(state) > LEAST_PRESSING_FIRST.indexOf(states.get(id));
    if (state && isMorePressing) states.set(id, state);
  }
  return states;
}

/** Like the server, this takes a queued project or category for one that already has its name. */
function withAddition(view: CompanyView, item: QueueItem): CompanyView {
  const { mirror, people, projects, categories, sameAs } = view;
  if (item.type === "count" && !isInMirror(item, mirror)) {
    const { id, holder, followsAt } = item.count;
    const lastCount = {
      id,
      at: afterKnownEvents(bestTimeOf(item), followsAt),
      byMemberId: view.me.id,
    };
    return { ...view, ...withLastCount(view, survivingId(holder.id, view), lastCount) };
  }
  if (item.type === "newPerson" && !mirror.people.has(item.id)) {
    return { ...view, people: new Map(people).set(item.id, item.person) };
  }
  if (item.type === "newProject" && !mirror.projects.has(item.id)) {
    const namesake = findActiveProject(projects.values(), item.project.name);
    if (namesake) return { ...view, sameAs: new Map(sameAs).set(item.id, namesake.id) };
    return { ...view, projects: new Map(projects).set(item.id, item.project) };
  }
  if (item.type === "newCategory" && !mirror.categories.has(item.id)) {
    const namesake = findNamed(categories.values(), item.category.name);
    if (namesake) return { ...view, sameAs: new Map(sameAs).set(item.id, namesake.id) };
    return { ...view, categories: new Map(categories).set(item.id, item.category) };
  }
  return view;
}

function bestTimeOf({ capturedAt, clock }: QueueItem): number {
  return capturedAt + (clock.errorMs ?? 0);
}

/** A queued tool as the server will make it. */
function previewOf(item: NewToolItem, view: CompanyView): Tool {
  const { id, photoKeys, categoryId, holder } = item.tool;
  return buildTool(item.tool, {
    id,
    owner: { companyId: view.me.companyId, userId: view.me.id },
    photoKeys,
    categoryId: categoryId && survivingId(categoryId, view),
    holder: survivorOf(holder, view),
    at: bestTimeOf(item),
  });
}

/** The server's verdict on the record where there is one, and else this phone's best guess. */
function entryOf(item: RecordItem, view: CompanyView, lastWorkAt: number | null): HistoryEntry {
  const { record, progress } = item;
  const request = view.mirror.requests.get(record.id);
  if (request) return withSurvivors(request, view);

  const entry = { ...withSurvivors(record, view), reason: null, decidedBy: null };
  if (progress.stage === "accepted") {
    return { ...entry, state: progress.state, orderedAt: progress.orderedAt };
  }
  const guess = afterKnownEvents(afterKnownEvents(bestTimeOf(item), record.followsAt), lastWorkAt);
  return { ...entry, state: "queued", orderedAt: guess };
}

/** A count's recount may be older than changes that the tool already shows, so only its gap is added. */
function asShown(entry: HistoryEntry): HistoryEntry {
  return entry.kind === "stock" && entry.countId ? { ...entry, counted: undefined } : entry;
}

function toolAfter(entry: HistoryEntry, tool: Tool, { me, company }: CompanyView): Tool {
  if (entry.state === "applied") return applyRecord(tool, entry);
  if (entry.state !== "queued") return tool;
  if (judgeRecord(entry, { tool, author: me, company }).state !== "applied") return tool;

  // Until the server has placed the record in time it counts as the latest, so that the holder
  // never goes to someone else and then comes back.
  const orderedAt = afterKnownEvents(entry.orderedAt, lastEventAt(tool));
  return applyRecord(tool, { ...entry, orderedAt });
}

/** The tools that these items are about, each with the items' effect, and the items' history entries. */
function workThrough(
  view: CompanyView,
  items: readonly QueueItem[],
): { worked: Map<string, QueuedTool>; entries: HistoryEntry[] } {
  const worked = new Map<string, QueuedTool>();
  const entries: HistoryEntry[] = [];
  for (const item of items) {
    if (item.type === "newTool" && !view.toolById(item.id)) {
      worked.set(item.id, { tool: previewOf(item, view), lastWorkAt: null });
    }
    if (item.type !== "record") continue;

    const { toolId } = item.record;
    const earlier = worked.get(toolId) ?? view.queuedTools.get(toolId);
    const before = earlier?.tool ?? view.toolById(toolId);
    if (!before) continue;
    const entry = entryOf(item, view, earlier?.lastWorkAt ?? null);
    const tool = isInMirror(item, view.mirror) ? before : toolAfter(asShown(entry), before, view);
    worked.set(toolId, { tool, lastWorkAt: entry.orderedAt });
    entries.push(entry);
  }
  return { worked, entries };
}

/** Gives back `shown` if nothing has changed, so that what shows the company is not drawn again. */
function withToolsCounted(
  company: Company,
  tools: readonly Tool[],
  shown?: CountedCompany,
): CountedCompany {
  const counted = { ...company, activeToolCount: countActive(tools) };
  return shown && JSON.stringify(shown) === JSON.stringify(counted) ? shown : counted;
}

function lookUpIn(queued: CompanyView["queuedTools"], mirror: Mirror): CompanyView["toolById"] {
  return (id) => queued.get(id)?.tool ?? mirror.toolsById.get(id);
}

/**
 * Lays more items over a view, so a Save costs the same however long the queue is. A tool that looks
 * the same as in `shown` stays the same object, so that its tile is not drawn again.
 */
export function withItems(
  start: CompanyView,
  items: readonly QueueItem[],
  shown: CompanyView = start,
): CompanyView {
  if (items.length === 0) return start;
  const standing = items.filter(({ progress }) => progress.stage !== "refused");
  const view = standing.reduce(withAddition, start);
  const { worked, entries } = workThrough(view, standing);

  const queuedTools = new Map(view.queuedTools);
  const changes: ToolChange[] = [];
  for (const [id, { tool, lastWorkAt }] of worked) {
    const [before, onScreen] = [view.toolById(id), shown.toolById(id)];
    const looksSame = onScreen === tool || JSON.stringify(onScreen) === JSON.stringify(tool);
    const after = onScreen && looksSame ? onScreen : tool;
    queuedTools.set(id, { tool: after, lastWorkAt });
    if (after !== before) changes.push({ before, after });
  }

  const tools = withChanges(view.tools, changes);
  const addsTools = standing.some(({ type }) => type === "newTool");
  return {
    ...view,
    company: addsTools ? withToolsCounted(view.company, tools) : view.company,
    tools,
    toolById: lookUpIn(queuedTools, view.mirror),
    syncStates: syncStatesWith(view, items),
    queuedEntries: view.queuedEntries.concat(entries),
    queuedTools,
  };
}

/** Null until the mirror knows the company and the viewer. */
export function viewOf(
  mirror: Mirror,
  items: readonly QueueItem[],
  owner: Owner,
  shown: CompanyView | null = null,
  now: number = Date.now(),
): CompanyView | null {
  const { company, members, tools, isComplete } = mirror;
  const me = members.get(owner.userId);
  if (!company || !me) return null;

  const people = [...mirror.people.values()];
  const projects = [...mirror.projects.values()];
  const categories = [...mirror.categories.values()];
  const sameAs = sameAsAmong([...people, ...projects, ...categories]);
  const directory = {
    members,
    people: byId(people.filter(isListed)),
    projects: byId(projects.filter(isListed)),
    sameAs,
  };
  const requests = [...mirror.requests.values()]
    .filter(({ state }) => state === "pending")
    .map((request) => withSurvivors(request, directory))
    .sort(oldestFirst);

  const unqueued: CompanyView = {
    ...directory,
    company: withToolsCounted(company, tools, shown?.company),
    today: dayIn(company.timeZone, now),
    me,
    categories: byId(categories.filter(isListed)),
    requests,
    tools,
    toolById: lookUpIn(new Map(), mirror),
    isComplete,
    syncStates: new Map(requests.map(({ toolId }) => [toolId, "awaitingApproval"])),
    queuedEntries: [],
    queuedTools: new Map(),
    mirror,
  };
  return withItems(unqueued, items, shown ?? unqueued);
}
