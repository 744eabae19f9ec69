import type { DocumentData, DocumentReference } from "firebase-admin/firestore";

import { companySchema } from "@/domain/company/company";
import { memberSchema } from "@/domain/company/member";
import { type Holder, NOBODY } from "@/domain/holders/holder";
import { MAX_RECORDS_A_CALL } from "@/domain/limits";
import { type Decision, refusal, verdictSchema } from "@/domain/records/kinds/record-kind";
import { trueTimeOf } from "@/domain/records/ordering";
import {
  applyRecord,
  type ArrivedRecord,
  arrivedRecordSchema,
  type CapturedRecord,
  codeGivenBy,
  judgeRecord,
  logKindsOf,
  type OrderedRecord,
  type RecordKind,
  rulesOf,
  type ToolRecord,
  toolRecordSchema,
  withAmountStated,
  withHolders,
} from "@/domain/records/records";
import { claimOf, codesOnlyOn } from "@/domain/tools/codes";
import { type Tool, toolSchema } from "@/domain/tools/tool";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import {
  companyData,
  type CompanyData,
  readableIn,
  typed,
  unlessUnreadable,
} from "@/functions/collections";
import { finishMergesOf } from "@/functions/company/merge-holders";
import { dropOvertakenMoves } from "@/functions/import/overtaken-moves";
import { activityRow } from "@/functions/shared/activity";
import { bringBackHolders, bringBackTool } from "@/functions/shared/bring-back";
import { claimCodes, claimDocument } from "@/functions/shared/code-claims";
import { holderDocument, survivorFor } from "@/functions/shared/holders";
import { type Reader, runOptimistically } from "@/functions/shared/optimistic";
import { saveTool } from "@/functions/shared/tools";
import type { Writer } from "@/functions/shared/writer";

import { type Judged, recordOf, recordsOf, saveVerdicts } from "./records";

/*
 * A stored record is judged by its trigger, or by its phone's call for the verdict, whichever comes
 * first. The other then finds the verdict and changes nothing.
 */

export interface RecordAddress {
  companyId: string;
  kind: RecordKind;
  id: string;
}

function destinationDocument(data: CompanyData, record: CapturedRecord): DocumentReference | null {
  return holderDocument(data, rulesOf(record.kind).destinationOf(record) ?? NOBODY);
}

/** The record, with any holder that has turned out to be the same as another replaced by that other. */
function withSurvivingHolders(
  data: CompanyData,
  read: Reader,
  record: ArrivedRecord,
  tool: Tool | undefined,
): ArrivedRecord {
  return withHolders(record, (holder) => {
    const document = holderDocument(data, holder);
    return document ? survivorFor(tool, read(document), holder) : holder;
  });
}

/** An amount must not be taken from, or counted at, a holder that the company does not have. */
function namesUnknownHolder(data: CompanyData, read: Reader, record: CapturedRecord): boolean {
  return rulesOf(record.kind)
    .holdersNamedBy(record)
    .flatMap((holder) => holderDocument(data, holder) ?? [])
    .some((document) => !read(document));
}

/** The claim to the code that the record gives its tool, if it gives one. */
function claimNeededBy(data: CompanyData, record: CapturedRecord): DocumentReference | null {
  const code = codeGivenBy(record);
  return code && claimDocument(data, claimOf(code));
}

function givesTakenCode(data: CompanyData, read: Reader, record: CapturedRecord): boolean {
  const document = claimNeededBy(data, record);
  const claim = document && read(document);
  return !!claim && claim.toolId !== record.toolId;
}

function decide(
  data: CompanyData,
  read: Reader,
  record: ArrivedRecord,
  tool: Tool | undefined,
  log: readonly ToolRecord[],
): Decision {
  const author = memberSchema.optional().parse(read(data.members.doc(record.byMemberId)));
  const company = companySchema.optional().parse(read(data.company));
  const destination = destinationDocument(data, record);

  if (!author || !company) return refusal("not-a-member");
  if (!tool)
    return refusal(read(data.tools.doc(record.toolId)) ? "unreadable-tool" : "unknown-tool");
  if (tool.undone) return refusal("undone-tool");
  if (destination && !read(destination)) return refusal("unknown-holder");
  if (tool.stock && namesUnknownHolder(data, read, record)) return refusal("unknown-holder");
  if (givesTakenCode(data, read, record)) return refusal("tag-taken");
  return judgeRecord(record, { tool, author, company }, log);
}

async function readLog(data: CompanyData, record: OrderedRecord): Promise<ToolRecord[]> {
  const since = rulesOf(record.kind).needsLogSince(record);
  if (since === null) return [];
  const logs = await Promise.all(
    logKindsOf(record.kind).map((kind) =>
      typed(recordsOf(data, kind), toolRecordSchema)
        .where("toolId", "==", record.toolId)
        .where("orderedAt", ">=", new Date(since))
        .orderBy("orderedAt", "desc")
        .get(),
    ),
  );
  return logs.flatMap((found) => readableIn(found)).filter(({ state }) => state === "applied");
}

/** Gives one record its verdict, and writes its tool if that changes. */
async function judgeOne(
  data: CompanyData,
  read: Reader,
  writer: Writer,
  arrived: ArrivedRecord,
): Promise<Judged> {
  const toolDocument = data.tools.doc(arrived.toolId);
  let tool = unlessUnreadable(toolDocument, () => toolSchema.optional().parse(read(toolDocument)));
  let record = {
    ...withSurvivingHolders(data, read, arrived, tool),
    orderedAt: trueTimeOf(arrived),
  };
  const log = await readLog(data, record);
  const decision = decide(data, read, arrived, tool, log);

  if (tool && decision.state === "applied") {
    const after = applyRecord(tool, record, log);
    record = withAmountStated(record, tool);
    claimCodes(writer, data, after, codesOnlyOn(after, tool));
    await dropOvertakenMoves(writer, data, tool, after);
    if (after !== tool) tool = saveTool(writer, data, after);
  }
  const verdict = { ...decision, reason: null, decidedBy: null, toolRevision: tool?.revision ?? 0 };
  return { record: { ...record, ...verdict }, tool, log };
}

/** The tools and holders that these records name, and that the undo of an import has removed. */
function undoneAmong(
  data: CompanyData,
  read: Reader,
  records: readonly ArrivedRecord[],
): { toolIds: string[]; holders: Holder[] } {
  const waiting = records.filter((record) => !read(recordOf(data, record))?.state);
  return {
    toolIds: waiting.map(({ toolId }) => toolId).filter((id) => read(data.tools.doc(id))?.undone),
    holders: waiting
      .flatMap((record) => rulesOf(record.kind).holdersNamedBy(record))
      .filter((holder) => {
        const document = holderDocument(data, holder);
        return document && read(document)?.isDeleted;
      }),
  };
}

/** Judges records on different tools with one read and one commit. Gives each that is still stored. */
function judgeTogether(
  backend: Backend,
  data: CompanyData,
  records: readonly ArrivedRecord[],
  { bringsBackUndone } = { bringsBackUndone: true },
): Promise<ToolRecord[]> {
  const needed = records.flatMap((record) => [
    recordOf(data, record),
    data.tools.doc(record.toolId),
    data.members.doc(record.byMemberId),
    claimNeededBy(data, record) ?? [],
    rulesOf(record.kind)
      .holdersNamedBy(record)
      .flatMap((holder) => holderDocument(data, holder) ?? []),
  ]);

  return runOptimistically(backend.db, [data.company, ...needed.flat()], async (read, writer) => {
    const { toolIds, holders } = undoneAmong(data, read, records);
    if (bringsBackUndone && toolIds.length + holders.length > 0) {
      await bringBackHolders(backend.db, data, holders);
      for (const id of toolIds) await bringBackTool(backend.db, data, id);
      return judgeTogether(backend, data, records, { bringsBackUndone: false });
    }

    const judgedEarlier: ToolRecord[] = [];
    const judgedNow: Judged[] = [];
    for (const record of records) {
      // Triggers come late, and more than once. The record may have been judged, deleted or replaced.
      const stored = read(recordOf(data, record));
      if (stored?.state) judgedEarlier.push(toolRecordSchema.parse(stored));
      else if (stored?.createdAt.toMillis() === record.createdAt) {
        judgedNow.push(await judgeOne(data, read, writer, record));
      }
    }
    saveVerdicts(writer, data, judgedNow, backend.now());
    return [...judgedEarlier, ...judgedNow.map(({ record }) => record)];
  });
}

/** Records that can be judged together, because no two are about one tool or give one code. */
function independentOf(records: readonly ArrivedRecord[]): ArrivedRecord[] {
  const onePerTool = new Map(records.map((record) => [record.toolId, record]));
  const onePerCode = new Map<string, ArrivedRecord>();
  for (const record of onePerTool.values()) {
    const code = codeGivenBy(record);
    onePerCode.set(code ? claimOf(code) : record.toolId, record);
  }
  return [...onePerCode.values()];
}

/** The verdicts on stored records, after judging those that have none. */
async function verdictsOn(
  backend: Backend,
  data: CompanyData,
  stored: readonly DocumentData[],
): Promise<ToolRecord[]> {
  const verdicts = stored.filter(({ state }) => state).map((each) => toolRecordSchema.parse(each));
  let left = stored.filter(({ state }) => !state).map((each) => arrivedRecordSchema.parse(each));
  while (left.length > 0) {
    const together = independentOf(left);
    verdicts.push(...(await judgeTogether(backend, data, together)));
    left = left.filter((record) => !together.includes(record));
  }
  return verdicts;
}

export const judgeRecords: Handler<"judgeRecords"> = async (backend, { companyId }, input) => {
  const data = companyData(backend.db, companyId);
  const found = await backend.db.getAll(...input.records.map((record) => recordOf(data, record)));
  const records = await verdictsOn(
    backend,
    data,
    found.flatMap((each) => each.data() ?? []),
  );
  return { verdicts: records.map((record) => ({ id: record.id, ...verdictSchema.parse(record) })) };
};

/** Only a trigger looks for a merge afterwards: it is run again if it fails, and no phone waits for it. */
async function judgeAndFollowMerges(
  backend: Backend,
  data: CompanyData,
  stored: readonly DocumentData[],
): Promise<void> {
  const moves = (await verdictsOn(backend, data, stored)).filter(
    ({ kind, state }) => state === "applied" && (kind === "transfer" || kind === "stock"),
  );
  const holders = moves.flatMap((record) => rulesOf(record.kind).holdersNamedBy(record));
  await finishMergesOf(backend, data.company.id, holders);
}

/** What a trigger does when a record is created or deleted. Its own copy, `created`, saves a read. */
export async function processRecord(
  backend: Backend,
  address: RecordAddress,
  created?: DocumentData,
): Promise<void> {
  const data = companyData(backend.db, address.companyId);
  const stored = created ?? (await recordOf(data, address).get()).data();
  if (!stored) {
    await activityRow(data, address.kind, address.id).delete();
  } else if (!stored.batchId) {
    await judgeAndFollowMerges(backend, data, [stored]);
  } else if (stored.leadsBatch) {
    const storedTogether = await recordsOf(data, address.kind)
      .where("batchId", "==", stored.batchId)
      .where("createdAt", "==", stored.createdAt)
      .limit(MAX_RECORDS_A_CALL)
      .get();
    await judgeAndFollowMerges(
      backend,
      data,
      storedTogether.docs.map((each) => each.data()),
    );
  }
}
