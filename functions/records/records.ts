import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
} from "firebase-admin/firestore";

import { activitySchema } from "@/domain/activity/activity";
import {
  type RecordKind,
  rulesOf,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records/records";
import type { Tool } from "@/domain/tools/tool";
import type { CompanyData } from "@/functions/collections";
import { activityRow, doneBy, logActivity, type NewActivity } from "@/functions/shared/activity";
import { hashOf } from "@/functions/shared/hash";
import type { Writer } from "@/functions/shared/writer";

export function recordsOf(data: CompanyData, kind: RecordKind): CollectionReference {
  return data.company.collection(rulesOf(kind).collection);
}

export function recordOf(
  data: CompanyData,
  { kind, id }: Pick<ToolRecord, "kind" | "id">,
): DocumentReference {
  return recordsOf(data, kind).doc(id);
}

/** A record with its verdict, and its tool just after. A refused record may have no tool. */
export interface Judged {
  record: ToolRecord;
  tool: Tool | undefined;
  /** The earlier records that it was judged against, if its kind needed any. */
  log?: readonly ToolRecord[];
}

type LoadRow = Extract<NewActivity, { load: unknown }>;

function rowFor({ record, tool, log = [] }: Judged, at: number): NewActivity | null {
  const rules = rulesOf(record.kind);
  const details = tool && rules.activityOf(record, tool, log);
  if (!details) return null;

  const wasCalledOff = record.state === "declined" || record.state === "withdrawn";
  return {
    ...doneBy(record.byMemberId, record.toolId, at),
    happenedAt: wasCalledOff ? at : record.orderedAt,
    photoKeys: rules.photoKeysOf(record),
    text: record.reason ?? rules.textOf(record),
    ...details,
  };
}

/** Parts of a load can be judged or answered at different times, so each part adds its tools. */
function addToLoadRow(writer: Writer, data: CompanyData, loadId: string, row: LoadRow): void {
  const document = activityRow(data, row.kind, loadId).withConverter(null);
  const fields = activitySchema.encode({ ...row, id: document.id, companyId: data.company.id });
  writer.set(document, { ...fields, load: FieldValue.arrayUnion(...row.load) }, { merge: true });
}

/** Each record gets a row in the feed, but the transfers of one Save share theirs. */
function logRecords(writer: Writer, data: CompanyData, all: readonly Judged[], at: number): void {
  const loads = new Map<string, LoadRow>();
  for (const judged of all) {
    const { id, batchId, toolId } = judged.record;
    const row = rowFor(judged, at);
    if (row && batchId !== null && "load" in row) {
      const { kind, byMemberId, from, to, decidedBy, text, photoKeys } = row;
      const loadId = hashOf(JSON.stringify([kind, byMemberId, batchId, to.id, decidedBy, text]));
      // A tool's close-up comes first among its photos, so the last one shows the whole load.
      const shared = loads.get(loadId) ?? { ...row, toolId: null, photoKeys: photoKeys.slice(-1) };
      loads.set(loadId, { ...shared, load: [...shared.load, { toolId, from, photoKeys }] });
    } else if (row) {
      // A correction takes over its entry's row, so that the cost is in the feed once.
      const correctedId = row.kind === "service" ? row.correctedId : null;
      logActivity(writer, data, correctedId ?? id, row);
    }
  }
  for (const [loadId, row] of loads) addToLoadRow(writer, data, loadId, row);
}

/** The only way to write verdicts, so that the requests and the feed always match the records. */
export function saveVerdicts(
  writer: Writer,
  data: CompanyData,
  all: readonly Judged[],
  at: number,
): void {
  for (const { record } of all) {
    writer.set(recordOf(data, record), toolRecordSchema.encode(record));
    if (record.kind === "transfer" && (record.state === "pending" || record.decidedBy !== null)) {
      writer.set(data.requests.doc(record.id), { ...record, updatedAt: at });
    }
  }
  logRecords(writer, data, all, at);
}
