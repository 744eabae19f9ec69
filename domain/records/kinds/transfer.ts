import { z } from "zod";

import { needsApproval } from "@/domain/company/permissions";
import { dueDayField, type Loan } from "@/domain/due/return-dates";
import { idField, optionalTextField, textField } from "@/domain/fields";
import {
  type Holder,
  holderSchema,
  holderTypeSchema,
  isPerson,
  isSameHolder,
  toHolder,
} from "@/domain/holders/holder";
import { updatedAtField } from "@/domain/instant";
import { t } from "@/domain/language/words";
import { MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import { coordinatesSchema } from "@/domain/records/location";
import { oldestFirst, type PlaceInTime } from "@/domain/records/ordering";
import { moveAmount } from "@/domain/stock/amount-changes";
import { positiveAmountField, type Quantity, quantitySchema } from "@/domain/stock/stock";
import { laterOf } from "@/domain/tools/condition";
import {
  holderOf,
  lastCloseUpOf,
  lastHandOverOf,
  type PastHandOver,
  type Tool,
  withCondition,
  withLastCloseUp,
  withStatus,
} from "@/domain/tools/tool";

import {
  APPLIED,
  entryBase,
  type Ordered,
  recordBase,
  type RecordRules,
  type RecordState,
  refusal,
  type Stamp,
  verdictSchema,
} from "./record-kind";

export const conditionPhotosField = z
  .array(photoKeyField)
  .min(1, { error: () => t("Take at least one photo of the tool's condition.") })
  .max(MAX_TRANSFER_PHOTOS, {
    error: () => t("A transfer takes at most {{limit}} photos.", { limit: MAX_TRANSFER_PHOTOS }),
  });

export const correctionReasonField = textField.min(1, { error: () => t("Say why.") });

const portionSchema = z.object({ from: holderSchema, amount: positiveAmountField });
export type Portion = z.infer<typeof portionSchema>;

const moveEntry = entryBase.extend({
  kind: z.literal("transfer"),
  to: holderSchema,
  /** Of a counted item: how many, and from where. Without it, the holder with the most gives all. */
  portion: portionSchema.optional(),
  /** The project where the person who gets it is working. */
  atId: idField.nullish(),
  ...coordinatesSchema.shape,
});

export const transferEntrySchema = z.discriminatedUnion("isCorrection", [
  moveEntry.extend({
    isCorrection: z.undefined().optional(),
    backBy: dueDayField.nullish(),
    photoKeys: conditionPhotosField,
    comment: optionalTextField,
  }),
  moveEntry.extend({
    isCorrection: z.literal(true),
    backBy: z.null().optional(),
    photoKeys: z.tuple([]),
    comment: correctionReasonField,
  }),
]);

export const capturedTransferSchema = recordBase.extend({
  kind: z.literal("transfer"),
  fromType: holderTypeSchema,
  fromId: z.string().nullable(),
  /** The project where the person who had it was working. */
  fromAtId: z.string().nullable().default(null),
  toType: holderTypeSchema,
  toId: z.string().nullable(),
  atId: z.string().nullable().default(null),
  /** How many of a counted item. Null for a single tool, and in a record of the first release. */
  amount: z.number().nullable().default(null),
  /** The office is mending the record, and nothing changed hands. It has a reason and no photo. */
  isCorrection: z.boolean().default(false),
  /** The name of the file, for a correction that an import made. Only the server writes it. */
  importedFrom: z.string().optional(),
  /** The member who gets the tool is asked to confirm it. */
  asksReceipt: z.boolean().default(false),
  /** The day by which the tool should be back, which makes the transfer a loan. */
  backBy: z.string().nullable().default(null),
  photoKeys: z.array(z.string()),
  /** Set when its photos show a whole load, and none shows this tool alone. */
  groupPhotoOnly: z.literal(true).optional(),
  comment: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type CapturedTransfer = z.infer<typeof capturedTransferSchema>;

export const transferSchema = capturedTransferSchema.extend(verdictSchema.shape);
export type Transfer = z.infer<typeof transferSchema>;

/** The server's copy of a transfer that needed approval. Phones mirror these, but no other transfers. */
export const requestSchema = transferSchema.extend({ updatedAt: updatedAtField });
export type TransferRequest = z.infer<typeof requestSchema>;

/** Null for a single tool. */
const movedQuantityField = quantitySchema.nullable().default(null);

export const transferActivitySchema = z.object({
  kind: z.enum(["transfer", "correction", "request", "declined", "withdrawn", "refused"]),
  from: holderSchema,
  to: holderSchema,
  /** The projects where the people who gave and got it were working. */
  atIds: z.array(z.string()).default([]),
  decidedBy: z.string().nullable(),
  quantity: movedQuantityField,
  /** The tools of a Save that had several. The row's own `toolId` is then null. */
  load: z
    .array(
      z.object({
        toolId: z.string(),
        from: holderSchema,
        quantity: movedQuantityField,
        photoKeys: z.array(z.string()),
      }),
    )
    .default([]),
});
type TransferActivity = z.infer<typeof transferActivitySchema>;

const ACTIVITY_KINDS: Record<RecordState, TransferActivity["kind"]> = {
  applied: "transfer",
  pending: "request",
  declined: "declined",
  withdrawn: "withdrawn",
  refused: "refused",
};

export function originOf(transfer: CapturedTransfer): Holder {
  return toHolder(transfer.fromType, transfer.fromId);
}

export function destinationOf(transfer: CapturedTransfer): Holder {
  return toHolder(transfer.toType, transfer.toId);
}

/** How much of a counted item the transfer moves, if it says. */
export function quantityOf({ amount }: CapturedTransfer, tool: Tool | undefined): Quantity | null {
  return amount === null ? null : { amount, unit: tool?.stock?.unit ?? "" };
}

function routeFields(
  from: Holder,
  to: Holder,
): Pick<CapturedTransfer, "fromType" | "fromId" | "toType" | "toId"> {
  return { fromType: from.type, fromId: from.id, toType: to.type, toId: to.id };
}

/** Whether the tool got its present holder after this event, by a transfer or when it was added. */
export function hasMovedSince(tool: Tool, event: PlaceInTime): boolean {
  const { lastTransfer } = tool;
  if (lastTransfer && !lastTransfer.isImported) return oldestFirst(event, lastTransfer) < 0;
  return tool.holderType !== "none" && event.orderedAt < tool.createdAt;
}

function loanFieldOf(transfer: Ordered<CapturedTransfer>): { loan?: Loan } {
  const { id: transferId, byMemberId: lentBy, backBy, orderedAt: setAt } = transfer;
  if (!backBy) return {};
  const [from, to] = [originOf(transfer), destinationOf(transfer)];
  return { loan: { transferId, lentBy, from, to, backBy, setAt } };
}

function moved(tool: Tool, transfer: Ordered<CapturedTransfer>): Tool {
  const { id, orderedAt, capturedAt, photoKeys, byMemberId, batchId, asksReceipt } = transfer;
  const { lat, lng } = transfer;
  return withStatus({
    ...tool,
    // A counted item's holder follows from its amounts.
    ...(!tool.stock && {
      holderType: transfer.toType,
      holderId: transfer.toId,
      atId: transfer.atId,
    }),
    lastTransfer: {
      id,
      orderedAt,
      capturedAt,
      photoKey: photoKeys[0] ?? null,
      byMemberId,
      batchId,
      asksReceipt,
      ...loanFieldOf(transfer),
      ...(lat !== null && lng !== null && { location: { lat, lng } }),
      ...(transfer.isCorrection && { correction: { lastHandOver: lastHandOverOf(tool) } }),
    },
  });
}

/** A hand-over that arrives after a later correction may still be the tool's last one. */
function withLateHandOver(tool: Tool, transfer: Ordered<CapturedTransfer>): Tool {
  const { lastTransfer } = tool;
  if (!lastTransfer?.correction) return tool;
  const { orderedAt: at, photoKeys } = transfer;
  const handOver = { at, photoKey: photoKeys[0] ?? null, ...loanFieldOf(transfer) };
  const lastHandOver = laterOf(lastTransfer.correction.lastHandOver, handOver);
  if (lastHandOver !== handOver) return tool;
  return { ...tool, lastTransfer: { ...lastTransfer, correction: { lastHandOver } } };
}

/** Null for a transfer with no photo of its tool alone. */
export function closeUpIn(transfer: Ordered<CapturedTransfer>): PastHandOver | null {
  const [photoKey] = transfer.photoKeys;
  return photoKey && !transfer.groupPhotoOnly ? { at: transfer.orderedAt, photoKey } : null;
}

function withCloseUp(tool: Tool, before: Tool, transfer: Ordered<CapturedTransfer>): Tool {
  const [known, taken] = [lastCloseUpOf(before), closeUpIn(transfer)];
  const lastCloseUp = taken ? laterOf(known, taken) : known;
  return tool === before && lastCloseUp === known ? tool : withLastCloseUp(tool, lastCloseUp);
}

/** A repair ends with the next hand-over. A correction is none, so it leaves the tool in repair. */
function withoutEndedRepair(tool: Tool): Tool {
  const handedOverAt = lastHandOverOf(tool)?.at ?? 0;
  const hasEnded = tool.inServiceSince !== null && handedOverAt > tool.inServiceSince;
  return hasEnded ? withStatus({ ...tool, inServiceSince: null }) : tool;
}

/** The holder is the destination of the latest transfer, in whatever order transfers arrive. */
export function applyTransfer(before: Tool, transfer: Ordered<CapturedTransfer>): Tool {
  const counted = moveAmount(before, transfer);
  const tool = hasMovedSince(before, transfer) ? counted : moved(counted, transfer);
  const { orderedAt: at, byMemberId, lat, lng, isCorrection } = transfer;
  if (isCorrection) return withCondition(tool, {});
  const seen = laterOf(tool.condition.seen, { at, byMemberId, lat, lng });
  const handedOver = withCloseUp(withLateHandOver(tool, transfer), before, transfer);
  return withCondition(withoutEndedRepair(handedOver), { seen });
}

function captureTransfer(
  { to, portion, atId, isCorrection, ...entry }: z.infer<typeof transferEntrySchema>,
  stamp: Stamp,
  tool: Tool,
): CapturedTransfer {
  const goesToAnotherMember = to.type === "member" && to.id !== stamp.byMemberId;
  return {
    ...entry,
    ...stamp,
    ...routeFields(portion?.from ?? holderOf(tool), to),
    amount: portion?.amount ?? null,
    fromAtId: (isPerson(holderOf(tool)) && tool.atId) || null,
    atId: (isPerson(to) && !tool.stock && atId) || null,
    backBy: (to.type !== "none" && !tool.stock && entry.backBy) || null,
    isCorrection: !!isCorrection,
    asksReceipt: goesToAnotherMember && !isCorrection && !tool.stock,
  };
}

/** Two hand-overs crossed when the later does not start where the earlier ended. Corrections and amounts cross nothing. */
export function crossedTransferIds(applied: readonly Ordered<CapturedTransfer>[]): Set<string> {
  const inOrder = [...applied].sort(oldestFirst);
  const crossed = new Set<string>();
  inOrder.forEach((transfer, position) => {
    const before = inOrder[position - 1];
    if (!before || before.isCorrection || transfer.isCorrection) return;
    if (before.amount !== null || transfer.amount !== null) return;
    if (!isSameHolder(destinationOf(before), originOf(transfer))) {
      crossed.add(before.id).add(transfer.id);
    }
  });
  return crossed;
}

export const transferRules: RecordRules<
  z.infer<typeof transferEntrySchema>,
  CapturedTransfer,
  TransferActivity
> = {
  collection: "transfers",
  label: () => t("Transfer", { context: "noun" }),
  capture: captureTransfer,
  photoKeysOf: (transfer) => transfer.photoKeys,
  textOf: (transfer) => transfer.comment,
  destinationOf,
  holdersNamedBy: (transfer) => [
    destinationOf(transfer),
    toHolder("project", transfer.atId),
    ...(transfer.amount === null ? [] : [originOf(transfer)]),
  ],
  withHolders: (transfer, change) => ({
    ...transfer,
    ...routeFields(change(originOf(transfer)), change(destinationOf(transfer))),
    fromAtId: change(toHolder("project", transfer.fromAtId)).id,
    atId: change(toHolder("project", transfer.atId)).id,
  }),
  judge(_transfer, { tool, author, company }) {
    if (tool.status === "retired") return refusal("tool-retired");
    return needsApproval(author, company) ? { state: "pending" } : APPLIED;
  },
  needsLogSince: () => null,
  apply: applyTransfer,
  activityOf(transfer, tool) {
    // Of all refusals, only this one tells the office something: a retired tool is still in use.
    if (
      transfer.state === "refused" &&
      (transfer.refusalCode !== "tool-retired" || transfer.isCorrection)
    )
      return null;
    return {
      kind: transfer.isCorrection ? "correction" : ACTIVITY_KINDS[transfer.state],
      from: originOf(transfer),
      to: destinationOf(transfer),
      atIds: [transfer.fromAtId, transfer.atId].filter((id) => id !== null),
      decidedBy: transfer.decidedBy,
      quantity: quantityOf(transfer, tool),
      load: [],
    };
  },
};
