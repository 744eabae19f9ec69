import { type DocumentData, FieldValue } from "firebase-admin/firestore";

import { activitySchema } from "@/domain/activity/activity";
import { holderTagsOf } from "@/domain/activity/holder-tags";
import type { CompanyData } from "@/functions/collections";

import { activityRow, type NewActivity } from "./activity";
import { hashOf } from "./hash";
import type { Writer } from "./writer";

/*
 * The transfers, checks or inspections of one Save share a row of the feed. So do the lines of one
 * count and the tools of one change to many. Such a row has no tool of its own, and lists its tools in `load`.
 */

type SharedRow = Extract<NewActivity, { load: unknown }>;

/** Some of a shared row's tools. */
export interface Share {
  /** What all who share the row have in common, beside its kind and its author. */
  key: (string | null)[];
  row: SharedRow;
}

/** One tool's row as a share in a larger one, or null if it stands alone. */
export function shareOf(row: NewActivity, toolId: string, batchId: string | null): Share | null {
  const { photoKeys, text, happenedAt } = row;
  if (row.kind === "count" && row.finding) {
    const load = [{ toolId, happenedAt, finding: row.finding }];
    return { key: [row.countId], row: { ...row, toolId: null, finding: null, load } };
  }
  if (batchId === null) return null;

  if (row.kind === "field_set") {
    const whole = { toolId: null, before: null, load: [{ toolId, before: row.before }] };
    return { key: [batchId, row.field, row.after], row: { ...row, ...whole } };
  }
  if (row.kind === "retired") {
    const how = JSON.stringify([row.reason, row.loss]);
    return { key: [batchId, how], row: { ...row, toolId: null, load: [{ toolId }] } };
  }
  if (row.kind === "restored") {
    const whole = { toolId: null, ended: null, load: [{ toolId, ended: row.ended }] };
    return { key: [batchId], row: { ...row, ...whole } };
  }
  if (row.kind === "service") {
    // A cost needs a row that a correction can take over, so that it is in the feed once.
    if (row.costCents !== null || row.correctedId) return null;
    const load = [{ toolId, outcome: row.outcome, photoKeys, text }];
    const whole = { toolId: null, outcome: null, photoKeys: [], text: null, load };
    return { key: [batchId, row.type, row.date], row: { ...row, ...whole } };
  }

  // A tool's close-up comes first among its photos, so the last one shows the whole load.
  const whole = { toolId: null, photoKeys: photoKeys.slice(-1) };
  if (row.kind === "check") {
    const { result, where, transferId } = row;
    const load = [{ toolId, result, where, transferId, photoKeys, text }];
    return { key: [batchId], row: { ...row, ...whole, load } };
  }
  if (!("decidedBy" in row)) return null;
  const load = [{ toolId, from: row.from, quantity: row.quantity, photoKeys }];
  return { key: [batchId, row.to.id, row.decidedBy, text], row: { ...row, ...whole, load } };
}

function storedLinesOf(row: SharedRow & { id: string; companyId: string }): object[] {
  const stored = activitySchema.encode(row);
  return ("load" in stored && stored.load) || [];
}

/** A row's tools can be judged or answered at different times, so each write adds to its list. */
export function logShares(writer: Writer, data: CompanyData, shares: readonly Share[]): void {
  const rowsById = new Map<string, [SharedRow, ...SharedRow[]]>();
  for (const { key, row } of shares) {
    const id = hashOf(JSON.stringify([row.kind, row.byMemberId, ...key]));
    const earlier = rowsById.get(id);
    rowsById.set(id, earlier ? [...earlier, row] : [row]);
  }

  for (const [id, rows] of rowsById) {
    const document = activityRow(data, rows[0].kind, id).withConverter(null);
    const ids = { id: document.id, companyId: data.company.id };
    const parts = rows.map((row) => ({ ...row, ...ids }));
    const lines = parts.flatMap(storedLinesOf);
    const fields: DocumentData = activitySchema.encode({ ...rows[0], ...ids });
    // With no lines to add, those that are stored must be left alone.
    delete fields.load;
    const lists = {
      ...(lines.length > 0 && { load: FieldValue.arrayUnion(...lines) }),
      holderTags: FieldValue.arrayUnion(...new Set(parts.flatMap(holderTagsOf))),
    };
    writer.set(document, { ...fields, ...lists }, { merge: true });
  }
}
