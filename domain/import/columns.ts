import { z } from "zod";

import { t } from "@/domain/language/words";
import { MAX_IMPORT_COLUMNS } from "@/domain/limits";

export const importFieldSchema = z.enum([
  "name",
  "category",
  "description",
  "brand",
  "model",
  "serialNumber",
  "internalNumber",
  "tagCode",
  "crewMember",
  "project",
  "stockAmount",
  "stockUnit",
  "reorderLevel",
  "status",
]);
export type ImportField = z.infer<typeof importFieldSchema>;
export const IMPORT_FIELDS = importFieldSchema.options;

/** These are also the headings of an export. */
export const FIELD_LABELS: Record<ImportField, () => string> = {
  name: () => t("Name"),
  category: () => t("Category"),
  description: () => t("Description"),
  brand: () => t("Brand"),
  model: () => t("Model"),
  serialNumber: () => t("Serial number"),
  internalNumber: () => t("Internal number"),
  tagCode: () => t("Tag code"),
  crewMember: () => t("Crew member"),
  project: () => t("Project"),
  stockAmount: () => t("Stock"),
  stockUnit: () => t("Unit"),
  reorderLevel: () => t("Reorder level"),
  // Not plain "Status": in other trackers "In service" means working, and in our first exports, in repair.
  status: () => t("Toolhand status"),
};

/** The field that each column of a sheet fills, or null for one that is left out. */
export const columnsSchema = z.array(importFieldSchema.nullable()).max(MAX_IMPORT_COLUMNS);
export type Columns = z.infer<typeof columnsSchema>;

/** A field comes from one column, so giving it to another takes it from the first. */
export function withColumn(columns: Columns, column: number, field: ImportField | null): Columns {
  return columns.map((current, position) => {
    if (position === column) return field;
    return current === field ? null : current;
  });
}
