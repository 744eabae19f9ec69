import { refusalFrom } from "@/domain/queue/refusal";
import { isRetryable, type Problem, problemOf } from "@/domain/app-error";
import { byId } from "@/domain/mirror/mirror";
import type { AdditionItem, Progress, QueueItem, RecordItem } from "@/domain/queue/queue-item";
import type { Verdict } from "@/domain/records/kinds/record-kind";
import type { SentRecord, ToolRecord } from "@/domain/records/records";
import { callOperation } from "@/services/api.service";
import type { CompanyServer } from "@/services/firebase";
import { storeRecords } from "@/services/records.service";

// The exchanges with the server that take items forward. Each rejects if it should be tried again.

/** Whether trying again can't help. A removed member's work is kept, in case they are invited back. */
function isFinal(problem: Problem): boolean {
  return !isRetryable(problem) && problem.code !== "not-a-member";
}

async function add({ firebase, companyId }: CompanyServer, item: AdditionItem): Promise<Progress> {
  const { capturedAt, clock } = item;
  const accepted = {
    stage: "accepted",
    state: "applied",
    orderedAt: capturedAt,
    toolRevision: 0,
  } as const;
  switch (item.type) {
    case "newPerson":
      await callOperation(firebase, companyId, "addPerson", item.person);
      return accepted;
    case "newProject":
      await callOperation(firebase, companyId, "addProject", item.project);
      return accepted;
    case "newCategory":
      await callOperation(firebase, companyId, "addCategory", item.category);
      return accepted;
    case "count": {
      const input = { count: item.count, capturedAt, clockErrorMs: clock.errorMs ?? 0 };
      const { countedAt } = await callOperation(firebase, companyId, "saveCount", input);
      return { ...accepted, orderedAt: countedAt };
    }
    case "newTool": {
      const input = { tool: item.tool, capturedAt, clockErrorMs: clock.errorMs ?? 0 };
      const { tool } = await callOperation(firebase, companyId, "addTool", input);
      return { ...accepted, orderedAt: tool.createdAt, toolRevision: tool.revision };
    }
  }
}

/** Sends anything but a record. The reply is its verdict, and a repeat adds nothing. */
export async function sendAddition(server: CompanyServer, item: AdditionItem): Promise<QueueItem> {
  try {
    return { ...item, progress: await add(server, item) };
  } catch (error) {
    const problem = problemOf(error);
    if (!isFinal(problem)) throw error;
    return { ...item, progress: { stage: "refused", problem: refusalFrom(problem) } };
  }
}

/** False if the server denied the write: a record is invalid, or is stored from an earlier try. */
export async function tryToStore(
  { firebase }: CompanyServer,
  records: SentRecord[],
): Promise<boolean> {
  try {
    await storeRecords(firebase, records);
    return true;
  } catch (error) {
    if (problemOf(error).code !== "not-allowed") throw error;
    return false;
  }
}

function withVerdict(item: RecordItem, verdict: Verdict, newId: () => string): RecordItem {
  const { state, refusalCode, orderedAt, toolRevision } = verdict;
  if (state !== "refused") {
    return { ...item, progress: { stage: "accepted", state, orderedAt, toolRevision } };
  }
  const code = refusalCode === "tool-retired" ? "tool-retired" : "conflict";
  return {
    ...item,
    // The server keeps a refused record under its id, so the next try needs another. Nothing else
    // may change the id: an earlier try could still land, and the work would then be there twice.
    record: { ...item.record, id: newId() },
    progress: {
      stage: "refused",
      problem: { code, reason: refusalCode },
      toolRevision,
    },
  };
}

interface Verdicts {
  /** The items whose records the server has, each now accepted or refused. */
  judged: RecordItem[];
  /** Those records, as the server has them. */
  records: ToolRecord[];
  notStored: RecordItem[];
}

export async function fetchVerdicts(
  { firebase, companyId }: CompanyServer,
  items: readonly RecordItem[],
  newId: () => string,
): Promise<Verdicts> {
  const input = { records: items.map(({ record: { kind, id } }) => ({ kind, id })) };
  const verdicts = byId((await callOperation(firebase, companyId, "judgeRecords", input)).verdicts);

  const result: Verdicts = { judged: [], records: [], notStored: [] };
  for (const item of items) {
    const verdict = verdicts.get(item.record.id);
    if (verdict) {
      result.judged.push(withVerdict(item, verdict, newId));
      result.records.push({ ...item.record, ...verdict });
    } else {
      result.notStored.push(item);
    }
  }
  return result;
}
