import { z } from "zod";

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
export const FIELD_LABELS: Record<ImportField, string> = {
  name: "Name",
  category: "Category",
  description: "Description",
  brand: "Brand",
  model: "Model",
  serialNumber: "Serial number",
  internalNumber: "Internal number",
  tagCode: "Tag code",
  crewMember: "Crew member",
  project: "Project",
  stockAmount: "Stock",
  stockUnit: "Unit",
  reorderLevel: "Reorder level",
  // Not plain "Status": in other trackers "In service" means working, and here it means in repair.
  status: "Toolhand status",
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
