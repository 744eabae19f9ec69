import { z } from "zod";

import { idField, optionalTextField, textField } from "@/domain/fields";
import { holderSchema } from "@/domain/holders/holder";
import { MAX_COST_CENTS, MAX_STOCK_AMOUNT, MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import { type Owner, photoKeyField } from "@/domain/photos/photo-keys";
import { lastStockEventAt, stockAmountField } from "@/domain/stock/stock";
import type { Tool } from "@/domain/tools/tool";
import { formatNumber } from "@/domain/wording";

import {
  type CapturedRecord,
  type ServiceType,
  serviceTypeSchema,
  stockChangeTypeSchema,
} from "./records";

export const SERVICE_TYPE_LABELS: Record<ServiceType, string> = {
  repair: "Repair",
  calibration: "Calibration",
  inspection: "Inspection",
  other: "Other",
};

const entry = z.object({ id: idField, toolId: idField });

export const transferEntrySchema = entry.extend({
  kind: z.literal("transfer"),
  to: holderSchema,
  photoKeys: z
    .array(photoKeyField)
    .min(1, "Take at least one photo of the tool's condition.")
    .max(MAX_TRANSFER_PHOTOS, `A transfer takes at most ${MAX_TRANSFER_PHOTOS} photos.`),
  comment: optionalTextField,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
});

export const serviceEntrySchema = entry.extend({
  kind: z.literal("service"),
  date: z.iso.date("Pick the day of the work."),
  type: serviceTypeSchema,
  costCents: z
    .int()
    .min(0, "A cost can't be negative.")
    .max(MAX_COST_CENTS, `A cost can be at most ${formatNumber(MAX_COST_CENTS / 100)}.`)
    .nullable(),
  text: textField.min(1, "Say what was done."),
  photoKey: photoKeyField.nullable(),
  setsInService: z.boolean(),
});

export const noteEntrySchema = entry.extend({
  kind: z.literal("note"),
  text: textField.min(1, "Write the note first."),
});

export const stockEntrySchema = entry.extend({
  kind: z.literal("stock"),
  type: stockChangeTypeSchema,
  change: z
    .number()
    .refine(
      (change) => Math.abs(change) <= MAX_STOCK_AMOUNT,
      `An amount can change by at most ${formatNumber(MAX_STOCK_AMOUNT)}.`,
    ),
  counted: stockAmountField.optional(),
});

/** What a form gives. The phone adds who, when and from where to make it a record. */
export const recordEntrySchema = z.discriminatedUnion("kind", [
  transferEntrySchema,
  serviceEntrySchema,
  noteEntrySchema,
  stockEntrySchema,
]);
export type RecordEntry = z.infer<typeof recordEntrySchema>;

export function lastEventAt(tool: Tool): number | null {
  const times = [tool.inServiceSince, tool.lastTransfer?.orderedAt, lastStockEventAt(tool.stock)];
  const known = times.filter((time) => typeof time === "number");
  return known.length > 0 ? Math.max(...known) : null;
}

interface Circumstances {
  owner: Owner;
  /** The tool as its author sees it. */
  tool: Tool;
  capturedAt: number;
  followsAt: number | null;
}

export function captureRecord(
  given: RecordEntry,
  { owner, tool, capturedAt, followsAt }: Circumstances,
): CapturedRecord {
  const stamp = { companyId: owner.companyId, byMemberId: owner.userId, capturedAt, followsAt };
  if (given.kind !== "transfer") return { ...given, ...stamp };

  const { to, ...rest } = given;
  const ends = { fromType: tool.holderType, fromId: tool.holderId, toType: to.type, toId: to.id };
  return { ...rest, ...ends, ...stamp };
}
