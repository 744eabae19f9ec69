import { z } from "zod";

import { holderTypeSchema } from "@/domain/holders/holder";
import { instant } from "@/domain/instant";

/*
 * A record is something a member did to a tool. It grows in three stages: the phone captures it,
 * it arrives at the server, and the server gives it a verdict.
 */

const captured = z.object({
  id: z.string(),
  companyId: z.string(),
  toolId: z.string(),
  byMemberId: z.string(),
  /** By the phone's clock, which may be wrong. */
  capturedAt: instant,
  /** The last event on this tool that its author knew of. The record comes after that. */
  followsAt: instant.nullable(),
});

const arrival = {
  /** By the phone's clock. Against `createdAt` it shows how wrong that clock is. */
  sentAt: instant,
  /** When it arrived, by the server's clock. */
  createdAt: instant,
};

export const recordStateSchema = z.enum(["applied", "pending", "refused", "declined"]);
export type RecordState = z.infer<typeof recordStateSchema>;

const verdict = {
  ...arrival,
  state: recordStateSchema,
  /** Why it was refused or declined. */
  reason: z.string().nullable(),
  /** With a refusal, for the app to act on. The wording of `reason` may change. */
  refusalCode: z.string().optional(),
  /** The admin who confirmed or declined it. */
  decidedBy: z.string().nullable(),
  /** When it really happened. */
  orderedAt: instant,
  /** The revision of the tool that holds this record's effect. */
  toolRevision: z.number(),
};

export const serviceTypeSchema = z.enum(["repair", "calibration", "inspection", "other"]);
export type ServiceType = z.infer<typeof serviceTypeSchema>;

export const stockChangeTypeSchema = z.enum(["used", "restocked", "recounted"]);
export type StockChangeType = z.infer<typeof stockChangeTypeSchema>;

const transfer = captured.extend({
  kind: z.literal("transfer"),
  fromType: holderTypeSchema,
  fromId: z.string().nullable(),
  toType: holderTypeSchema,
  toId: z.string().nullable(),
  photoKeys: z.array(z.string()),
  comment: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

const serviceEntry = captured.extend({
  kind: z.literal("service"),
  /** A calendar day, as 2027-01-31, so that it is the same day in every time zone. */
  date: z.string(),
  type: serviceTypeSchema,
  costCents: z.number().nullable(),
  text: z.string(),
  photoKey: z.string().nullable(),
  setsInService: z.boolean(),
});

const note = captured.extend({ kind: z.literal("note"), text: z.string() });

const stockChange = captured.extend({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  /** What to add to the amount: negative when used. For a recount, the gap that its author saw. */
  change: z.number(),
  /** What a recount found. No other type has it. */
  counted: z.number().optional(),
});

export const capturedRecordSchema = z.discriminatedUnion("kind", [
  transfer,
  serviceEntry,
  note,
  stockChange,
]);
export type CapturedRecord = z.infer<typeof capturedRecordSchema>;

export const arrivedRecordSchema = z.discriminatedUnion("kind", [
  transfer.extend(arrival),
  serviceEntry.extend(arrival),
  note.extend(arrival),
  stockChange.extend(arrival),
]);
export type ArrivedRecord = z.infer<typeof arrivedRecordSchema>;

export const transferSchema = transfer.extend(verdict);

export const toolRecordSchema = z.discriminatedUnion("kind", [
  transferSchema,
  serviceEntry.extend(verdict),
  note.extend(verdict),
  stockChange.extend(verdict),
]);
export type ToolRecord = z.infer<typeof toolRecordSchema>;

/** A record with a place in time: the server's, or a phone's best guess while it is queued. */
export type OrderedRecord = CapturedRecord & { orderedAt: number };

export type RecordKind = ToolRecord["kind"];
export type OfKind<Records, Kind extends RecordKind> = Extract<Records, { kind: Kind }>;

export type Transfer = OfKind<ToolRecord, "transfer">;
export type StockChange = OfKind<ToolRecord, "stock">;

export const RECORD_KINDS = [
  "transfer",
  "service",
  "note",
  "stock",
] as const satisfies RecordKind[];

export const RECORD_COLLECTIONS = {
  transfer: "transfers",
  service: "serviceEntries",
  note: "notes",
  stock: "stockChanges",
} as const satisfies Record<RecordKind, string>;

export function photoKeysOf(record: CapturedRecord): string[] {
  if (record.kind === "transfer") return record.photoKeys;
  return record.kind === "service" && record.photoKey ? [record.photoKey] : [];
}
