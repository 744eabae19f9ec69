import { z } from "zod";

import { changedFields, idField, nameField } from "@/domain/fields";
import { holderSchema, NOBODY } from "@/domain/holders/holder";
import { formatForTyping } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { stockAmountField, stockDetailsSchema } from "@/domain/stock/stock";
import { typedAmountField } from "@/domain/typed-amount";

import { CODE_FIELDS, type ToolCode } from "./codes";
import { type NewTool, newToolSchema, type ToolDetails, toolDetailsSchema } from "./new-tool";
import type { Tool } from "./tool";

const categoryChoiceSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("none") }),
  z.object({ type: z.literal("existing"), id: idField }),
  z.object({ type: z.literal("new"), name: nameField }),
]);
export type CategoryChoice = z.infer<typeof categoryChoiceSchema>;

const startingHolderSchema = z.union([
  holderSchema,
  z.object({ type: z.literal("newProject"), name: nameField }),
]);
export type StartingHolder = z.infer<typeof startingHolderSchema>;

/** What the form gives: a tool whose category and project may be new ones, known only by name. */
export const toolEntrySchema = newToolSchema
  .omit({ categoryId: true })
  .extend({ category: categoryChoiceSchema, holder: startingHolderSchema });
export type ToolEntry = z.infer<typeof toolEntrySchema>;

/** Typed amounts stay in the form while the switch is off, and are then ignored. */
const stockFieldsSchema = z
  .discriminatedUnion("isCounted", [
    z.object({
      isCounted: z.literal(false),
      amount: z.string(),
      unit: z.string(),
      reorderLevel: z.string(),
      comesBack: stockDetailsSchema.shape.comesBack,
    }),
    z.object({
      isCounted: z.literal(true),
      amount: typedAmountField.pipe(stockAmountField),
      unit: z
        .string()
        .trim()
        .min(1, { error: () => t("Enter a unit.") })
        .pipe(stockDetailsSchema.shape.unit),
      reorderLevel: typedAmountField.transform((level) => level ?? 0).pipe(stockAmountField),
      comesBack: stockDetailsSchema.shape.comesBack,
    }),
  ])
  .transform((fields) => (fields.isCounted ? stockDetailsSchema.parse(fields) : null));

export const toolFormSchema = toolEntrySchema.omit({ id: true }).extend({
  stock: stockFieldsSchema,
  /** Where the code is that the form was opened with. */
  scannedField: z.enum(CODE_FIELDS).nullable(),
  /** The tool as it was when an edit began. */
  original: z.custom<ToolDetails | null>(),
});
export type ToolFormValues = z.input<typeof toolFormSchema>;
export type ParsedToolForm = z.output<typeof toolFormSchema>;

/** An imported tool has no photo, and its name can be put right without one. */
export const photolessToolFormSchema = toolFormSchema.extend({
  photoKeys: toolDetailsSchema.shape.photoKeys,
});

export const BLANK_TOOL_FORM: ToolFormValues = {
  photoKeys: [],
  name: "",
  category: { type: "none" },
  holder: NOBODY,
  serialNumber: "",
  internalNumber: "",
  tagCode: "",
  brand: "",
  model: "",
  description: "",
  stock: { isCounted: false, amount: "", unit: "", reorderLevel: "", comesBack: false },
  scannedField: null,
  original: null,
};

function formOf({ stock, categoryId, ...details }: ToolDetails): ToolFormValues {
  return {
    ...BLANK_TOOL_FORM,
    ...details,
    category: categoryId ? { type: "existing", id: categoryId } : { type: "none" },
    serialNumber: details.serialNumber ?? "",
    internalNumber: details.internalNumber ?? "",
    tagCode: details.tagCode ?? "",
    brand: details.brand ?? "",
    model: details.model ?? "",
    stock: stock
      ? {
          isCounted: true,
          amount: formatForTyping(stock.amount),
          unit: stock.unit,
          reorderLevel: formatForTyping(stock.reorderLevel),
          comesBack: stock.comesBack,
        }
      : BLANK_TOOL_FORM.stock,
  };
}

export function formForScan({ field, code }: ToolCode): ToolFormValues {
  return { ...BLANK_TOOL_FORM, [field]: code, scannedField: field };
}

/** For the next of several like tools. Photos, codes and the amount belong to one tool alone. */
export function formForAnother(saved: ToolEntry): ToolFormValues {
  const { name, brand, model, stock } = formOf({ ...saved, categoryId: null });
  const { category, holder } = saved;
  return {
    ...BLANK_TOOL_FORM,
    name,
    category,
    holder,
    brand,
    model,
    stock: { ...stock, amount: "" },
  };
}

export function formForCorrection({ id, holder, ...details }: NewTool): ToolFormValues {
  return { ...formOf(details), holder };
}

export function formForEdit(tool: Tool): ToolFormValues {
  const original: ToolDetails = {
    photoKeys: tool.photoKeys,
    name: tool.name,
    categoryId: tool.categoryId,
    serialNumber: tool.serialNumber,
    internalNumber: tool.internalNumber,
    tagCode: tool.tagCode,
    brand: tool.brand,
    model: tool.model,
    description: tool.description,
    // An edit leaves a counted amount alone, so the form neither shows nor checks it.
    stock: tool.stock && {
      amount: 0,
      unit: tool.stock.unit,
      reorderLevel: tool.stock.reorderLevel,
      comesBack: tool.stock.comesBack,
    },
  };
  return { ...formOf(original), original };
}

export function changedDetails(before: ToolDetails, after: ToolDetails): Partial<ToolDetails> {
  return changedFields(toolDetailsSchema, before, after);
}
