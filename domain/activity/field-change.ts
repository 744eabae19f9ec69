import { z } from "zod";

import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { CODE_FIELDS, CODE_LABELS } from "@/domain/tools/codes";

const value = z.union([z.string(), z.number()]).nullable();

const valueChangeSchema = z.object({
  field: z.enum([
    "name",
    "category",
    "description",
    "brand",
    "model",
    ...CODE_FIELDS,
    "amount",
    "unit",
    "reorderLevel",
    "comesBack",
  ]),
  before: value,
  after: value,
});
export type ValueChange = z.infer<typeof valueChangeSchema>;

export const VALUE_FIELDS = valueChangeSchema.shape.field.options;

/** Counts of photos. If none came or went, their order changed. */
const photosChangeSchema = z.object({
  field: z.literal("photos"),
  before: z.number(),
  after: z.number(),
  added: z.number(),
});
type PhotosChange = z.infer<typeof photosChangeSchema>;

export type FieldChange = ValueChange | PhotosChange;

/** The first release stored a change as it was shown, in English. */
const englishChangeSchema = z.object({
  label: z.string(),
  before: z.string().nullable(),
  after: z.string().nullable(),
});

export const storedChangeSchema = z.union([
  valueChangeSchema,
  photosChangeSchema,
  englishChangeSchema,
]);
type StoredChange = z.infer<typeof storedChangeSchema>;

const FIELD_BY_ENGLISH_LABEL: Record<string, FieldChange["field"]> = {
  Name: "name",
  Category: "category",
  Description: "description",
  Brand: "brand",
  Model: "model",
  "Serial number": "serialNumber",
  "Internal number": "internalNumber",
  "Tag code": "tagCode",
  Amount: "amount",
  Unit: "unit",
  "Reorder level": "reorderLevel",
  Photos: "photos",
};

/** "1,250.5" gives 1250.5, and "2 photos, 1 new" gives 2 and 1. */
function numbersIn(english: string | null): number[] {
  return (
    english
      ?.replaceAll(",", "")
      .match(/-?[\d.]+/g)
      ?.map(Number) ?? []
  );
}

/** Turns a change that was stored in English into codes and values, if its label is a known one. */
export function withFieldCode(change: StoredChange): StoredChange {
  if ("field" in change) return change;

  const field = FIELD_BY_ENGLISH_LABEL[change.label];
  const [before = null] = numbersIn(change.before);
  const [after = null, added = 0] = numbersIn(change.after);
  switch (field) {
    case undefined:
      return change;
    case "photos":
      return { field, before: before ?? 0, after: after ?? 0, added };
    case "amount":
    case "reorderLevel":
      return { field, before, after };
    default:
      return { field, before: change.before, after: change.after };
  }
}

const FIELD_LABELS: Record<ValueChange["field"], () => string> = {
  name: () => t("Name"),
  category: () => t("Category"),
  description: () => t("Description"),
  brand: () => t("Brand"),
  model: () => t("Model"),
  ...CODE_LABELS,
  amount: () => t("Amount"),
  unit: () => t("Unit"),
  reorderLevel: () => t("Reorder level"),
  comesBack: () => t("Comes back"),
};

function describeValue(given: ValueChange["before"]): string {
  return typeof given === "number" ? formatNumber(given) : given || t("none", { context: "value" });
}

function describePhotos({ before, after, added }: PhotosChange): string {
  if (added > 0) {
    return t("Photos: {{before}} → {{after}}, {{count}} new", {
      before,
      after,
      count: added,
      defaultValue_one: "Photos: {{before}} → {{after}}, {{count}} new",
    });
  }
  return before === after
    ? t("Photos: in a new order")
    : t("Photos: {{before}} → {{after}}", { before, after });
}

/** "Tag code: none → QR-1". */
export function describeChange(stored: StoredChange): string {
  const change = withFieldCode(stored);
  if ("field" in change && change.field === "photos") return describePhotos(change);
  if ("field" in change && change.field === "comesBack")
    return change.after ? FIELD_LABELS.comesBack() : t("No longer comes back");

  const label = "field" in change ? FIELD_LABELS[change.field]() : change.label;
  return `${label}: ${describeValue(change.before)} → ${describeValue(change.after)}`;
}
