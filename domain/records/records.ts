import { z } from "zod";

import { countActivitySchema } from "@/domain/counts/count-row";
import { type Directory, type Holder, survivorOf } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { amountMovedBy, holderChangedBy } from "@/domain/stock/amount-changes";
import type { ToolCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";

import {
  capturedCheckSchema,
  checkActivitySchema,
  checkEntrySchema,
  checkRules,
} from "./kinds/check";
import { capturedNoteSchema, noteActivitySchema, noteEntrySchema, noteRules } from "./kinds/note";
import {
  type Decision,
  type JudgingFacts,
  type Ordered,
  type RecordRules,
  type RefusalCode,
  type Stamp,
  verdictSchema,
} from "./kinds/record-kind";
import {
  capturedReturnSchema,
  returnActivitySchema,
  returnEntrySchema,
  returnRules,
} from "./kinds/return-update";
import {
  capturedServiceSchema,
  serviceActivitySchema,
  serviceEntrySchema,
  serviceRules,
} from "./kinds/service-entry";
import {
  capturedStockChangeSchema,
  stockActivitySchema,
  stockEntrySchema,
  stockRules,
} from "./kinds/stock-change";
import {
  capturedTaggingSchema,
  taggingActivitySchema,
  taggingEntrySchema,
  taggingRules,
} from "./kinds/tagging";
import {
  capturedTransferSchema,
  transferActivitySchema,
  transferEntrySchema,
  transferRules,
} from "./kinds/transfer";

/** What a form gives. */
export const recordEntrySchema = z.discriminatedUnion("kind", [
  transferEntrySchema,
  serviceEntrySchema,
  noteEntrySchema,
  stockEntrySchema,
  checkEntrySchema,
  returnEntrySchema,
  taggingEntrySchema,
]);
export type RecordEntry = z.infer<typeof recordEntrySchema>;

/** What a phone keeps in its queue. */
export const capturedRecordSchema = z.discriminatedUnion("kind", [
  capturedTransferSchema,
  capturedServiceSchema,
  capturedNoteSchema,
  capturedStockChangeSchema,
  capturedCheckSchema,
  capturedReturnSchema,
  capturedTaggingSchema,
]);
export type CapturedRecord = z.infer<typeof capturedRecordSchema>;

/** What a record's row in the feed has beyond the fields of every row. */
export const recordActivitySchema = z.discriminatedUnion("kind", [
  transferActivitySchema,
  serviceActivitySchema,
  noteActivitySchema,
  stockActivitySchema,
  checkActivitySchema,
  countActivitySchema,
  returnActivitySchema,
  taggingActivitySchema,
]);

export type RecordKind = CapturedRecord["kind"];
export type OfKind<Records, Kind extends RecordKind> = Extract<Records, { kind: Kind }>;

type RulesFor<Kind extends RecordEntry["kind"]> = RecordRules<
  OfKind<RecordEntry, Kind>,
  OfKind<CapturedRecord, Kind>,
  z.infer<typeof recordActivitySchema>
>;

/** Every kind of record. The compiler holds this table and the three lists above to each other. */
const RECORD_RULES: { [Kind in RecordKind]: RulesFor<Kind> } = {
  transfer: transferRules,
  service: serviceRules,
  note: noteRules,
  stock: stockRules,
  check: checkRules,
  returnUpdate: returnRules,
  tagging: taggingRules,
};

export const RECORD_KINDS = capturedRecordSchema.options.map(({ shape }) => shape.kind.value);

export function rulesOf(kind: RecordKind): RulesFor<RecordKind> {
  return RECORD_RULES[kind];
}

/** What a phone adds as it sends a record. */
const sendingSchema = z.object({
  /** What to add to `capturedAt` to get the true time, as the phone measured it. */
  clockErrorMs: z.number().default(0),
  /** Of a batch's records that are stored together, only one has this. Its trigger judges them all. */
  leadsBatch: z.boolean().default(true),
});
export const sentRecordSchema = capturedRecordSchema.and(sendingSchema);
export type SentRecord = z.infer<typeof sentRecordSchema>;

/** A stored record, with or without a verdict. */
export const arrivedRecordSchema = sentRecordSchema.and(verdictSchema.pick({ createdAt: true }));
export type ArrivedRecord = z.infer<typeof arrivedRecordSchema>;

/** A record with its verdict. */
export const toolRecordSchema = capturedRecordSchema.and(verdictSchema);
export type ToolRecord = z.infer<typeof toolRecordSchema>;

export type OrderedRecord = Ordered<CapturedRecord>;

export function captureRecord(
  entry: RecordEntry,
  stamp: Stamp,
  tool: Tool,
  timeZone: string | null = null,
): CapturedRecord {
  return rulesOf(entry.kind).capture(entry, stamp, tool, timeZone);
}

export function photoKeysOf(record: CapturedRecord): string[] {
  return rulesOf(record.kind).photoKeysOf(record);
}

/** The code that the record gives its tool. It is refused if another tool has that code. */
export function codeGivenBy(record: CapturedRecord): ToolCode | null {
  if (record.kind !== "tagging" || record.tagCode === null) return null;
  return { field: "tagCode", code: record.tagCode };
}

export function withHolders<Given extends CapturedRecord>(
  record: Given,
  change: (holder: Holder) => Holder,
): Given {
  return { ...record, ...rulesOf(record.kind).withHolders(record, change) };
}

/** The record, with any holder that turned out to be the same as another replaced by that other. */
export function withSurvivors<Given extends CapturedRecord>(
  record: Given,
  directory: Directory,
): Given {
  if (directory.sameAs.size === 0) return record;
  return withHolders(record, (holder) => survivorOf(holder, directory));
}

/** The server decides by this, and a phone uses it to show its queue. */
export function judgeRecord(
  record: CapturedRecord,
  facts: JudgingFacts,
  log: readonly OrderedRecord[] | null = null,
): Decision {
  return rulesOf(record.kind).judge(record, facts, log);
}

export function applyRecord(
  tool: Tool,
  record: OrderedRecord,
  log: readonly OrderedRecord[] = [],
): Tool {
  return rulesOf(record.kind).apply(tool, record, log);
}

/** The kinds that make up a record's log. Transfers move amounts too, so a recount needs them. */
export function logKindsOf(kind: RecordKind): RecordKind[] {
  return kind === "stock" ? ["stock", "transfer"] : [kind];
}

/**
 * A record of the first release names no amount or holder. The server stores what it took them to
 * be, given the tool just `before`, so that a late recount can be placed against the record.
 */
export function withAmountStated<Given extends OrderedRecord>(record: Given, before: Tool): Given {
  if (!before.stock) return record;
  if (record.kind === "transfer") return { ...record, amount: amountMovedBy(record, before) };
  if (record.kind === "stock") return { ...record, holder: holderChangedBy(record, before) };
  return record;
}

const REFUSAL_MESSAGES = new Map<string | undefined, () => string>(
  Object.entries({
    "tool-retired": () => t("The office has retired this tool."),
    "not-counted": () => t("This item is no longer counted."),
    "unknown-tool": () => t("That tool is not in this company's inventory."),
    "undone-tool": () =>
      t(
        "The office undid this tool's import, and the plan has no room to bring it back. Try again once it has.",
      ),
    "unreadable-tool": () =>
      t("This tool's details are damaged on the server. Ask support to mend them."),
    "unknown-holder": () => t("That crew member or project is not in this company. Pick another."),
    "unknown-entry": () => t("The entry that this corrects is not in the service log."),
    "not-own-entry": () => t("Only an admin or whoever logged an entry can correct it."),
    "not-own-loan": () => t("Only an admin or whoever lent a tool can extend the loan."),
    "not-own-tool": () => t("Only an admin or whoever added a tool can change its rental."),
    "not-rented": () => t("This tool is no longer marked as rented."),
    "not-holder": () =>
      t("Only an admin or whoever has a tool can say that it went back to its vendor."),
    "tag-taken": () => t("This sticker is already on another tool. Use a new one."),
    "has-tag": () =>
      t(
        "This tool already has another tag. Only an admin or whoever added it can replace that, in Edit.",
      ),
    "has-photos": () =>
      t(
        "This tool already has photos. Only an admin or whoever added it can change them, in Edit.",
      ),
    "not-a-member": () => t("You are not in this company."),
  } satisfies Record<RefusalCode, () => string>),
);

export function refusalMessageOf(refusalCode: string | undefined): string {
  return REFUSAL_MESSAGES.get(refusalCode)?.() ?? t("The server refused this.");
}
