import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import type { Owner } from "@/domain/photos/photo-keys";
import { type QueueItem, type RecordItem, toolIdOf } from "@/domain/queue/queue-item";
import { isInMirror, withSyncedProjects } from "@/domain/queue/queue-rules";
import { previewNewTools } from "@/domain/queue/queued-tools";
import type { HistoryEntry } from "@/domain/records/history";
import { afterKnownEvents } from "@/domain/records/ordering";
import { lastEventAt } from "@/domain/records/record-entry";
import { applyRecord, judgeRecord } from "@/domain/records/verdict";
import type { Tool } from "@/domain/tools/tool";
import { withChanges } from "@/domain/tools/tool-list";

import { byId, type Mirror } from "./mirror";

export type SyncState = "pendingSync" | "awaitingApproval" | "refused";

const LEAST_PRESSING_FIRST: SyncState[] = ["awaitingApproval", "pendingSync", "refused"];

/** What screens show: the mirror with the queue laid over it. */
export interface CompanyView extends Omit<Mirror, "company" | "toolsById"> {
  /** Its count of tools includes the queued ones. */
  company: Company;
  me: Member;
  toolById: (id: string) => Tool | undefined;
  /** By tool id, for the few tools that have one. */
  syncStates: ReadonlyMap<string, SyncState>;
  queuedEntries: readonly HistoryEntry[];
}

function syncStateOf({ progress }: QueueItem): SyncState | null {
  if (progress.stage === "refused") return "refused";
  if (progress.stage !== "accepted") return "pendingSync";
  return progress.state === "pending" ? "awaitingApproval" : null;
}

function syncStatesOf(mirror: Mirror, items: readonly QueueItem[]): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  for (const request of mirror.requests) states.set(request.toolId, "awaitingApproval");
  for (const state of LEAST_PRESSING_FIRST) {
    for (const item of items) if (syncStateOf(item) === state) states.set(toolIdOf(item), state);
  }
  return states;
}

/** The server's word on the record where there is one, and else this phone's best guess. */
function entryOf(
  { record, progress }: RecordItem,
  mirror: Mirror,
  ownLast: number | null,
): HistoryEntry {
  const entry = { ...withSyncedProjects(record, mirror), reason: null, decidedBy: null };
  if (progress.stage === "accepted") {
    return { ...entry, state: progress.state, orderedAt: progress.orderedAt };
  }
  const guess = afterKnownEvents(afterKnownEvents(record.capturedAt, record.followsAt), ownLast);
  return { ...entry, state: "queued", orderedAt: guess };
}

function toolAfter(entry: HistoryEntry, tool: Tool, author: Member, company: Company): Tool {
  if (entry.state === "applied") return applyRecord(tool, entry);
  if (entry.state !== "queued") return tool;

  // Only the server can tell whether this phone's clock is right. Until it has, the record counts
  // as the latest, so that the holder never goes to someone else and then comes back.
  const orderedAt = afterKnownEvents(entry.orderedAt, lastEventAt(tool));
  const verdict = judgeRecord({ ...entry, orderedAt }, { tool, author, company });
  return verdict.state === "applied" ? verdict.tool : tool;
}

/** The company's own count can take in a new tool before the mirror does, so the mirror is counted. */
function withToolsCounted(company: Company, mirror: Mirror, newTools: readonly Tool[]): Company {
  const known = mirror.isComplete
    ? mirror.tools.filter((tool) => tool.status !== "retired").length
    : company.activeToolCount;
  return { ...company, activeToolCount: known + newTools.length };
}

/** A tool that looks the same stays the same object, so that its tile is not drawn again. */
function reuseUnchanged(overlaid: Map<string, Tool>, previous: CompanyView): void {
  for (const [id, tool] of overlaid) {
    const shown = previous.toolById(id);
    if (shown && JSON.stringify(shown) === JSON.stringify(tool)) overlaid.set(id, shown);
  }
}

function lookUpIn(
  overlaid: Mirror["toolsById"],
  mirrored: Mirror["toolsById"],
): CompanyView["toolById"] {
  return (id) => overlaid.get(id) ?? mirrored.get(id);
}

/** Null until the mirror knows the company and the viewer. */
export function viewOf(
  mirror: Mirror,
  items: readonly QueueItem[],
  owner: Owner,
  previous: CompanyView | null = null,
): CompanyView | null {
  const { company, toolsById, members, requests, isComplete } = mirror;
  const me = members.get(owner.userId);
  if (!company || !me) return null;

  const standing = items.filter(({ progress }) => progress.stage !== "refused");
  const added = standing.filter((item) => item.type === "newTool");
  const unmirrored = added.filter((item) => !isInMirror(item, mirror));
  const { tools: previews, projects, categories } = previewNewTools(unmirrored, mirror, owner);
  const newTools = previews.filter(({ id }) => !toolsById.has(id));

  const overlaid = byId(newTools);
  const ownLastTimes = new Map<string, number>();
  const queuedEntries: HistoryEntry[] = [];
  const toolById = lookUpIn(overlaid, toolsById);
  for (const item of standing.filter((item) => item.type === "record")) {
    const tool = toolById(item.record.toolId);
    if (!tool) continue;
    const entry = entryOf(item, mirror, ownLastTimes.get(tool.id) ?? null);
    queuedEntries.push(entry);
    ownLastTimes.set(tool.id, entry.orderedAt);
    const after = isInMirror(item, mirror) ? tool : toolAfter(entry, tool, me, company);
    if (after !== tool) overlaid.set(tool.id, after);
  }
  if (previous) reuseUnchanged(overlaid, previous);

  const changes = [...overlaid].map(([id, after]) => ({ before: toolsById.get(id), after }));
  return {
    company: added.length > 0 ? withToolsCounted(company, mirror, newTools) : company,
    me,
    members,
    projects,
    categories,
    requests,
    isComplete,
    tools: withChanges(mirror.tools, changes),
    toolById,
    syncStates: syncStatesOf(mirror, items),
    queuedEntries,
  };
}
