import type { Company } from "./company";
import type { HistoryEntry } from "./history";
import type { Member } from "./member";
import { byId, type Mirror } from "./mirror";
import { afterKnownEvents } from "./ordering";
import type { Owner } from "./photo-keys";
import { type QueueItem, type RecordItem, toolIdOf } from "./queue-item";
import { previewNewTools } from "./queued-tools";
import type { Tool } from "./tool";
import { withChanges } from "./tool-list";
import { applyRecord, judgeRecord } from "./verdict";

export type SyncState = "pendingSync" | "awaitingApproval" | "refused";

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

function syncStatesOf(mirror: Mirror, items: readonly QueueItem[]): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  for (const request of mirror.requests) states.set(request.toolId, "awaitingApproval");
  for (const item of items) {
    const { stage } = item.progress;
    if (stage === "accepted" || states.get(toolIdOf(item)) === "refused") continue;
    states.set(toolIdOf(item), stage === "refused" ? "refused" : "pendingSync");
  }
  return states;
}

/** The server's word on the record where there is one, and else this phone's best guess. */
function entryOf(
  { record, progress }: RecordItem,
  tool: Tool,
  ownLast: number | null,
): HistoryEntry {
  const entry = { ...record, reason: null, decidedBy: null };
  if (progress.stage === "accepted") {
    return { ...entry, state: progress.state, orderedAt: progress.orderedAt };
  }
  // The changed tool can reach the mirror a moment before the verdict reaches the queue.
  if (tool.lastTransfer?.id === record.id) {
    return { ...entry, state: "applied", orderedAt: tool.lastTransfer.orderedAt };
  }
  const guess = afterKnownEvents(afterKnownEvents(record.capturedAt, record.followsAt), ownLast);
  return { ...entry, state: "queued", orderedAt: guess };
}

function toolAfter(entry: HistoryEntry, tool: Tool, author: Member, company: Company): Tool {
  if (entry.state === "applied") return applyRecord(tool, entry);
  if (entry.state !== "queued") return tool;
  const verdict = judgeRecord(entry, { tool, author, company });
  return verdict.state === "applied" ? verdict.tool : tool;
}

function isInMirror({ progress }: RecordItem, tool: Tool): boolean {
  return progress.stage === "accepted" && tool.revision >= progress.toolRevision;
}

/** Null until the mirror knows the company and the viewer. */
export function viewOf(
  mirror: Mirror,
  items: readonly QueueItem[],
  owner: Owner,
): CompanyView | null {
  const { company, toolsById, ...rest } = mirror;
  const me = mirror.members.get(owner.userId);
  if (!company || !me) return null;

  const standing = items.filter(({ progress }) => progress.stage !== "refused");
  const newToolItems = standing
    .filter((item) => item.type === "newTool")
    .filter(({ tool }) => !toolsById.has(tool.id));
  const { tools: newTools, ...groups } = previewNewTools(newToolItems, mirror, owner);

  const overlaid = byId(newTools);
  const toolById = (id: string): Tool | undefined => overlaid.get(id) ?? toolsById.get(id);
  const ownLastTimes = new Map<string, number>();
  const queuedEntries: HistoryEntry[] = [];
  for (const item of standing.filter((item) => item.type === "record")) {
    const tool = toolById(item.record.toolId);
    if (!tool) continue;
    const entry = entryOf(item, tool, ownLastTimes.get(tool.id) ?? null);
    queuedEntries.push(entry);
    ownLastTimes.set(tool.id, entry.orderedAt);
    const after = isInMirror(item, tool) ? tool : toolAfter(entry, tool, me, company);
    if (after !== tool) overlaid.set(tool.id, after);
  }

  const changes = [...overlaid].map(([id, after]) => ({ before: toolsById.get(id), after }));
  return {
    ...rest,
    ...groups,
    company:
      newTools.length > 0
        ? { ...company, activeToolCount: company.activeToolCount + newTools.length }
        : company,
    me,
    tools: withChanges(mirror.tools, changes),
    toolById,
    syncStates: syncStatesOf(mirror, items),
    queuedEntries,
  };
}
