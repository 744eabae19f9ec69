import type { CollectionReference, Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import pLimit from "p-limit";

import type { DayRange } from "@/domain/activity/filter";
import { AppError } from "@/domain/app-error";
import { dayIn, startIn } from "@/domain/company/time-zone";
import { lastSeenAt } from "@/domain/counts/last-seen";
import { type Holder, toHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { byId } from "@/domain/mirror/mirror";
import { isListed, sameAsAmong } from "@/domain/named";
import { capturedCheckSchema, whereOf } from "@/domain/records/kinds/check";
import { type Verdict, verdictSchema } from "@/domain/records/kinds/record-kind";
import { type CapturedService, capturedServiceSchema } from "@/domain/records/kinds/service-entry";
import { destinationOf, transferSchema } from "@/domain/records/kinds/transfer";
import { originalIdOf } from "@/domain/records/service-versions";
import { moveSchema, type ToolMove, type UseHistory } from "@/domain/reports/job-use";
import type { LostTool } from "@/domain/reports/loss-report";
import type { ReportRequest } from "@/domain/reports/request";
import type { ServiceHistory } from "@/domain/reports/service-costs";
import type { ReportFacts } from "@/domain/reports/table";
import { datedWithin, type WorkDone, workDoneIn } from "@/domain/reports/work-done";
import { NO_COST } from "@/domain/tools/cost";
import type { Tool } from "@/domain/tools/tool";
import { type CompanyData, readableIn, typed, unlessUnreadable } from "@/functions/collections";
import { recordsOf } from "@/functions/records/records";

const PAGE_SIZE = 2000;
const QUERIES_AT_ONCE = 50;

const serviceRecordSchema = capturedServiceSchema.extend(verdictSchema.shape);

/** In pages, because Firestore's copy of a document takes many times the memory of its value. */
async function readPaged<Value>(query: Query<Value>): Promise<Value[]> {
  const values: Value[] = [];
  let last: QueryDocumentSnapshot<Value> | undefined;
  do {
    const page = await (last ? query.startAfter(last) : query).limit(PAGE_SIZE).get();
    values.push(...readableIn(page));
    last = page.docs[PAGE_SIZE - 1];
  } while (last);
  return values;
}

/** An id that has no document is left out. */
async function readByIds<Value>(
  collection: CollectionReference<Value>,
  ids: readonly string[],
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  const documents = [...new Set(ids)].map((id) => collection.doc(id));
  for (let start = 0; start < documents.length; start += PAGE_SIZE) {
    const page = await collection.firestore.runTransaction(
      (reader) => reader.getAll(...documents.slice(start, start + PAGE_SIZE)),
      { readOnly: true },
    );
    for (const stored of page) {
      const value = unlessUnreadable(stored.ref, () => stored.data());
      if (value) values.set(stored.id, value);
    }
  }
  return values;
}

export async function readReportFacts(data: CompanyData, now: number): Promise<ReportFacts> {
  const [stored, members, people, projects, categories] = await Promise.all([
    data.company.get(),
    readPaged(data.members),
    readPaged(data.people),
    readPaged(data.projects),
    readPaged(data.categories),
  ]);
  const company = stored.data();
  if (!company) throw new AppError("not-a-member", t("This company has been deleted."));
  return {
    company,
    now,
    today: dayIn(company.timeZone, now),
    members: byId(members),
    people: byId(people.filter(isListed)),
    projects: byId(projects.filter(isListed)),
    categories: byId(categories.filter(isListed)),
    sameAs: sameAsAmong([...people, ...projects, ...categories]),
  };
}

/** A tool whose import was undone is still stored, but is in no report. */
async function readTools(query: Query<Tool>): Promise<Tool[]> {
  return (await readPaged(query)).filter(({ undone }) => !undone);
}

export async function readToolsByIds(
  data: CompanyData,
  ids: readonly string[],
): Promise<ReadonlyMap<string, Tool>> {
  const stored = await readByIds(data.tools, ids);
  return byId([...stored.values()].filter(({ undone }) => !undone));
}

export function readToolsInUse(data: CompanyData): Promise<Tool[]> {
  return readTools(data.tools.where("retirement", "==", null));
}

type ServiceQuery = Query<CapturedService & Verdict>;

/** A correction can move an entry into the query or out of it, so every corrected entry is read too. */
export async function readWork(
  data: CompanyData,
  narrow: (all: ServiceQuery) => ServiceQuery,
): Promise<WorkDone[]> {
  const all = typed(recordsOf(data, "service"), serviceRecordSchema);
  const [found, corrections] = await Promise.all([
    readPaged(narrow(all)),
    readPaged(all.orderBy("corrects.id")),
  ]);
  const originals = await readByIds(all, corrections.map(originalIdOf));
  return workDoneIn([...byId([...found, ...corrections, ...originals.values()]).values()]);
}

export async function readWorkWithin(data: CompanyData, days: DayRange): Promise<WorkDone[]> {
  const work = await readWork(data, (all) =>
    all.where("date", ">=", days.from).where("date", "<=", days.to),
  );
  return datedWithin(work, days);
}

async function readMoves(
  data: CompanyData,
  tools: readonly Tool[],
  start: number,
): Promise<ToolMove[]> {
  const applied = typed(recordsOf(data, "transfer"), moveSchema)
    .where("state", "==", "applied")
    .orderBy("orderedAt", "desc");
  const since = await readPaged(applied.where("orderedAt", ">=", new Date(start)));

  // A transfer's "from" is only what its phone believed, so the transfer before it is looked up.
  const movedIds = new Set(since.map(({ toolId }) => toolId));
  const older = tools.filter(({ id, createdAt }) => movedIds.has(id) && createdAt < start);
  const lastBefore = applied.where("orderedAt", "<", new Date(start)).limit(1);
  const before = await pLimit(QUERIES_AT_ONCE).map(older, async ({ id }) =>
    readableIn(await lastBefore.where("toolId", "==", id).get()),
  );
  return [...since, ...before.flat()];
}

export async function readUseHistory(
  data: CompanyData,
  days: DayRange,
  { company }: ReportFacts,
): Promise<UseHistory> {
  const [tools, retirements, work] = await Promise.all([
    readTools(data.tools),
    readPaged(data.activity.where("kind", "in", ["retired", "restored"])),
    readWorkWithin(data, days),
  ]);
  const moves = await readMoves(data, tools, startIn(company.timeZone, days.from));
  return { tools, moves, retirements, work };
}

export async function readServiceHistory(
  data: CompanyData,
  days: DayRange,
): Promise<ServiceHistory> {
  const work = await readWorkWithin(data, days);
  const ids = work.map(({ toolId }) => toolId);
  const [tools, costs] = await Promise.all([
    readToolsByIds(data, ids),
    readByIds(data.toolCosts, ids),
  ]);
  return { work, tools: [...tools.values()], costs };
}

/** Not always its holder: a count can find it elsewhere, and the office can correct the holder unseen. */
async function readSeenWith(data: CompanyData, tool: Tool): Promise<Holder | null> {
  const at = lastSeenAt(tool);
  if (at === null) return null;
  const madeThen = <Value>(records: Query<Value>): Promise<Value[]> =>
    readPaged(records.where("toolId", "==", tool.id).where("orderedAt", "==", new Date(at)));

  const [transfer] = await madeThen(typed(recordsOf(data, "transfer"), transferSchema));
  if (transfer) return transfer.atId ? toHolder("project", transfer.atId) : destinationOf(transfer);
  const [check] = await madeThen(typed(recordsOf(data, "check"), capturedCheckSchema));
  return check ? whereOf(check) : null;
}

type LossRequest = Extract<ReportRequest, { kind: "loss" }>;

async function readToolsFor(
  data: CompanyData,
  { toolIds, caseNumber }: LossRequest,
): Promise<Tool[]> {
  if (toolIds) {
    const tools = await readToolsByIds(data, toolIds);
    if (toolIds.every((id) => tools.has(id))) return [...tools.values()];
    throw new AppError(
      "not-found",
      t(
        "Some of these tools haven't synced yet, or were removed. Check Pending sync, then pick again.",
      ),
    );
  }
  if (caseNumber)
    return readTools(data.tools.where("retirement.loss.caseNumber", "==", caseNumber));
  return readTools(data.tools.where("retirement.reason", "in", ["lost", "stolen"]));
}

export async function readLostTools(data: CompanyData, request: LossRequest): Promise<LostTool[]> {
  const tools = await readToolsFor(data, request);
  const costs = await readByIds(
    data.toolCosts,
    tools.map(({ id }) => id),
  );
  return pLimit(QUERIES_AT_ONCE).map(tools, async (tool) => ({
    tool,
    cost: costs.get(tool.id) ?? NO_COST,
    seenWith: await readSeenWith(data, tool),
  }));
}
