import type { CollectionReference, DocumentReference } from "firebase-admin/firestore";

import {
  type RecordKind,
  rulesOf,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records/records";
import type { Tool } from "@/domain/tools/tool";
import type { CompanyData } from "@/functions/collections";
import { doneBy, logActivity, type NewActivity } from "@/functions/shared/activity";
import { logShares, type Share, shareOf } from "@/functions/shared/shared-rows";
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

/** Each record gets a row in the feed, or a share in one. */
function logRecords(writer: Writer, data: CompanyData, all: readonly Judged[], at: number): void {
  const shares: Share[] = [];
  for (const judged of all) {
    const { id, batchId, toolId } = judged.record;
    const row = rowFor(judged, at);
    const share = row && shareOf(row, toolId, batchId);
    if (share) {
      shares.push(share);
    } else if (row) {
      // A correction takes over its entry's row, so that the cost is in the feed once.
      const correctedId = row.kind === "service" ? row.correctedId : null;
      logActivity(writer, data, correctedId ?? id, row);
    }
  }
  logShares(writer, data, shares);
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
