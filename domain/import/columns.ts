import { z } from "zod";

import type { ScheduledType } from "@/domain/due/schedule";
import { t } from "@/domain/language/words";
import { MAX_IMPORT_COLUMNS } from "@/domain/limits";

/** What a column of a sheet can mean. */
const importFieldSchema = z.enum([
  "name",
  "category",
  "description",
  "brand",
  "model",
  "serialNumber",
  "internalNumber",
  "tagCode",
  // People and places of any kind, mixed. The next four hold one kind each.
  "holder",
  "crewMember",
  "project",
  "yard",
  "vehicle",
  "stockAmount",
  "stockUnit",
  "reorderLevel",
  "status",
  "problem",
  "lostOn",
  "caseNumber",
  "cost",
  "purchasedOn",
  "supplier",
  "rentedFrom",
  "returnBy",
  "inspectionInterval",
  "lastInspection",
  "nextInspection",
  "calibrationInterval",
  "lastCalibration",
  "nextCalibration",
  "maintenanceInterval",
  "lastMaintenance",
  "nextMaintenance",
  "id",
  // Added to the description, after its heading. Any number of columns can be.
  "extra",
]);
export type ImportField = z.infer<typeof importFieldSchema>;
export const IMPORT_FIELDS = importFieldSchema.options;

const exportFieldSchema = importFieldSchema.exclude(["holder", "extra"]);
export type ExportField = z.infer<typeof exportFieldSchema>;

/** An export writes days as 2027-01-31, a cost as 1250.5, and an interval as `describeInterval` does. */
export const EXPORT_FIELDS = exportFieldSchema.options;

export const SERVICE_FIELDS = {
  inspection: { interval: "inspectionInterval", last: "lastInspection", next: "nextInspection" },
  calibration: {
    interval: "calibrationInterval",
    last: "lastCalibration",
    next: "nextCalibration",
  },
  maintenance: {
    interval: "maintenanceInterval",
    last: "lastMaintenance",
    next: "nextMaintenance",
  },
} as const satisfies Record<ScheduledType, Record<string, ImportField>>;

export const DAY_FIELDS: readonly ImportField[] = [
  "lostOn",
  "purchasedOn",
  "returnBy",
  ...Object.values(SERVICE_FIELDS).flatMap(({ last, next }) => [last, next]),
];

export const NUMBER_FIELDS: readonly ImportField[] = ["stockAmount", "reorderLevel", "cost"];

export const FIELD_LABELS: Record<ImportField, () => string> = {
  name: () => t("Name"),
  category: () => t("Category"),
  description: () => t("Description"),
  brand: () => t("Brand"),
  model: () => t("Model"),
  serialNumber: () => t("Serial number"),
  internalNumber: () => t("Internal number"),
  tagCode: () => t("Tag code"),
  holder: () => t("Person or place"),
  crewMember: () => t("Crew member"),
  project: () => t("Project"),
  yard: () => t("Yard"),
  vehicle: () => t("Vehicle"),
  stockAmount: () => t("Quantity"),
  stockUnit: () => t("Unit"),
  reorderLevel: () => t("Reorder level"),
  status: () => t("Status"),
  problem: () => t("Problem"),
  lostOn: () => t("Date of loss"),
  caseNumber: () => t("Case number"),
  cost: () => t("Cost"),
  purchasedOn: () => t("Purchase date"),
  supplier: () => t("Supplier"),
  rentedFrom: () => t("Rented from"),
  returnBy: () => t("Rental ends"),
  inspectionInterval: () => t("Inspection interval"),
  lastInspection: () => t("Last inspection"),
  nextInspection: () => t("Next inspection"),
  calibrationInterval: () => t("Calibration interval"),
  lastCalibration: () => t("Last calibration"),
  nextCalibration: () => t("Next calibration"),
  maintenanceInterval: () => t("Maintenance interval"),
  lastMaintenance: () => t("Last maintenance"),
  nextMaintenance: () => t("Next maintenance"),
  id: () => t("Toolhand ID"),
  extra: () => t("Keep in the description"),
};

/** The status column's heading is how an import knows that a file is our own export. */
export function exportHeadingOf(field: ExportField): string {
  return field === "status" ? t("Toolhand status") : FIELD_LABELS[field]();
}

/** The field that each column of a sheet fills, or null for one that is left out. */
export const columnsSchema = z.array(importFieldSchema.nullable()).max(MAX_IMPORT_COLUMNS);
export type Columns = z.infer<typeof columnsSchema>;

/** A field comes from one column, so giving it to another takes it from the first. */
export function withColumn(columns: Columns, column: number, field: ImportField | null): Columns {
  return columns.map((current, position) => {
    if (position === column) return field;
    return current === field && field !== "extra" ? null : current;
  });
}
