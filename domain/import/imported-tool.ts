import { z } from "zod";

import { dueDayField } from "@/domain/due/return-dates";
import { intervalsSchema, scheduledTypeSchema } from "@/domain/due/schedule";
import { idField, nameField, optionalNameField, optionalTextField } from "@/domain/fields";
import { HOLDER_KINDS } from "@/domain/holders/holder";
import { projectKindSchema } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_ROWS, MAX_STOCK_AMOUNT } from "@/domain/limits";
import { stockAmountField } from "@/domain/stock/stock";
import { toolCostSchema } from "@/domain/tools/cost";
import { toolFactsSchema } from "@/domain/tools/new-tool";
import { retireReasonSchema } from "@/domain/tools/tool";

/** Below zero is allowed here, since an export can hold an amount that needs a recount. */
export const importedAmountField = z
  .number()
  .refine((amount) => Math.abs(amount) <= MAX_STOCK_AMOUNT, {
    error: () => t("An amount can be at most {{limit}}.", { limit: MAX_STOCK_AMOUNT }),
  });

export const pastDayField = toolCostSchema.shape.purchasedOn.unwrap();

export const newHolderKindSchema = z.enum(["person", ...projectKindSchema.options]);
export type NewHolderKind = z.infer<typeof newHolderKindSchema>;

/** A holder that the company has, or one that the import adds. */
export const namedHolderSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(HOLDER_KINDS), id: idField }),
  z.object({ type: z.literal("new"), kind: newHolderKindSchema, name: nameField }),
]);
export type NamedHolder = z.infer<typeof namedHolderSchema>;

const importedStockSchema = z.object({
  /** One for each holder. The first is that of the tool's own `holder`. */
  amounts: z
    .array(z.object({ holder: namedHolderSchema.nullable(), amount: importedAmountField }))
    .min(1)
    .max(MAX_IMPORT_ROWS),
  unit: optionalNameField,
  reorderLevel: stockAmountField.nullable(),
  /** Only our own export says, or a column headed as stock, which is used up. */
  comesBack: z.boolean().nullable(),
});
export type ImportedStock = z.infer<typeof importedStockSchema>;

const importedStatusSchema = z.object({
  isInService: z.boolean(),
  isBroken: z.boolean(),
  isMissing: z.boolean(),
  retiredAs: retireReasonSchema.nullable(),
});
export type ImportedStatus = z.infer<typeof importedStatusSchema>;

/**
 * A valid row. The preview checks rows by this, and the server checks them by it again. A blank cell
 * is null, "" in the description, or no entry in a record.
 */
export const importedToolSchema = toolFactsSchema.extend({
  /** For a counted item of several rows, the first. */
  row: z.int().min(1),
  /** The tool's id in the company that exported it. */
  id: idField.nullable(),
  category: optionalNameField,
  holder: namedHolderSchema.nullable(),
  /** The place where the person who holds it has it. */
  at: namedHolderSchema.nullable(),
  stock: importedStockSchema.nullable(),
  /** Its quantity is 1. That makes no counted item, but can be what is left of one. */
  isOnePiece: z.literal(true).optional(),
  /** Another row of this name gives no amount, so its amounts may not be all that there are. */
  hasRowsLeftOut: z.literal(true).optional(),
  status: importedStatusSchema.nullable(),
  /** The comment on a tool that is broken or missing. */
  problem: optionalTextField,
  lostOn: pastDayField.nullable(),
  caseNumber: optionalNameField,
  rental: z.object({ vendor: nameField, returnBy: dueDayField }).nullable(),
  cost: toolCostSchema,
  intervals: intervalsSchema,
  lastDates: z.partialRecord(scheduledTypeSchema, pastDayField),
  nextDates: z.partialRecord(scheduledTypeSchema, dueDayField),
});
export type ImportedTool = z.infer<typeof importedToolSchema>;

export function holdersNamedBy({ holder, at, stock }: ImportedTool): NamedHolder[] {
  const others = stock?.amounts.slice(1).map((each) => each.holder) ?? [];
  return [holder, at, ...others].filter((each) => each !== null);
}

/** True of "each" and "pcs", and of no unit. False of "boxes" and "kg". */
export function countsPieces(unit: string | null): boolean {
  return /^(ea|each|nos?|u|uds?|unit[eé]?s?|unidad(es)?|p[cz]a?s?|pi[eè]ces?|piezas?|items?)?\.?$/i.test(
    unit ?? "",
  );
}

/** For a new item. Unless the sheet says, what is reordered or is not counted in pieces is used up. */
export function comesBack(stock: ImportedStock): boolean {
  return stock.comesBack ?? (!stock.reorderLevel && countsPieces(stock.unit));
}

/** How many places under the tool limit these take. */
export function placesNeededFor(tools: readonly ImportedTool[]): number {
  return tools.filter(({ status }) => !status?.retiredAs).length;
}
