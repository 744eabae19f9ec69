import { fold } from "@/domain/tool-search";

import { type Columns, IMPORT_FIELDS, type ImportField, withColumn } from "./columns";
import { firstValueIn, type Sheet } from "./sheet";

const QUANTITY = "quantity, qty, quantity on hand, qty on hand, on hand, count, amount, cantidad";

/** What people and other trackers call each field, surest first. "#" and "No." read as "number". */
const SPELLINGS: Record<ImportField, string> = {
  name: `name, tool name, item name, asset name, equipment name, product name, entry name, title,
    nombre, tool, item, equipment, asset, product, tools, items, tool/equipment, herramienta`,
  category: `category, category name, tool category, item category, asset category, categories,
    tool type, equipment type, item type, asset type, asset group, type, group, class, categoria`,
  description: `description, item description, tool description, asset description,
    equipment description, product description, desc, descripcion, details, notes, note, comments,
    comment, remarks`,
  brand: "brand, brand name, make, manufacturer, manufacturer name, mfr, mfg, maker, marca",
  model: "model, model number, model name, modelo",
  serialNumber:
    "serial number, serial, s/n, ser number, serial numbers, numero de serie, serie, vin",
  internalNumber: `internal number, internal id, asset number, tool number, equipment number,
    inventory number, item number, unit number, id number, asset id, tool id, equipment id, item id,
    internal, id`,
  tagCode: `tag code, barcode, qr code, asset tag, tag number, tag id, barcode number, scan code,
    asset tag number, barcode/qr, qr/barcode, barcode/qr code, qr, tag`,
  crewMember: `crew member, assigned to, checked out to, issued to, assignee, employee, employee name,
    responsible employee, custodian, holder, held by, crew, responsible, assigned, user`,
  project: `project, project name, job site, job name, job site name, site name, job, site,
    current location, location, proyecto, ubicacion`,
  stockAmount: `stock, stock amount, in stock, stock level, stock on hand, ${QUANTITY}`,
  stockUnit: "unit, stock unit, unit of measure, uom, units",
  reorderLevel: `reorder level, reorder point, reorder at, reorder, min level, minimum level,
    min stock, minimum stock, min qty, min quantity, minimum quantity, minimum, min`,
  status: "toolhand status",
};

function keyOf(heading: string): string {
  return fold(heading.replace(/\(.{0,40}\)/g, " ").replace(/#|№|\bn[°º]/gi, " number "))
    .replace(/(\b|serial|asset|model)(no|nr|num|nbr)\b/g, "$1number")
    .replace(/[\s_]/g, "");
}

function keysIn(spellings: string): string[] {
  return spellings.split(",").map(keyOf);
}

export interface Meaning {
  field: ImportField;
  /** 0 for the surest spelling. */
  doubt: number;
}

const MEANINGS = new Map<string, Meaning>(
  IMPORT_FIELDS.flatMap((field) =>
    keysIn(SPELLINGS[field]).map((key, doubt) => [key, { field, doubt }] as const),
  ),
);

export function meaningOf(heading: string): Meaning | undefined {
  return MEANINGS.get(keyOf(heading));
}

/** A list of tools often counts them, and that does not make them consumables. */
export function isPlainQuantity(heading: string | undefined): boolean {
  return heading !== undefined && keysIn(QUANTITY).includes(keyOf(heading));
}

/** Of the columns that could fill a field, the surest of those that hold anything. */
function columnFor(field: ImportField, sheet: Sheet): number {
  const candidates = sheet.headings
    .map((heading, column) => ({ column, meaning: meaningOf(heading) }))
    .flatMap(({ column, meaning }) => (meaning?.field === field ? [{ column, ...meaning }] : []))
    .sort((a, b) => a.doubt - b.doubt);
  const best = candidates.find(({ column }) => firstValueIn(sheet, column)) ?? candidates[0];
  return best?.column ?? -1;
}

export function guessColumns(sheet: Sheet): Columns {
  let columns: Columns = sheet.headings.map(() => null);
  for (const field of IMPORT_FIELDS) columns = withColumn(columns, columnFor(field, sheet), field);
  const headingOf = (field: ImportField): string | undefined =>
    sheet.headings[columns.indexOf(field)];
  const leaveOut = (...fields: ImportField[]): Columns =>
    columns.map((field) => (field && fields.includes(field) ? null : field));

  if (!columns.includes("name") && /desc/i.test(headingOf("description") ?? "")) {
    columns = withColumn(columns, columns.indexOf("description"), "name");
  }
  const saysMoreOfStock = columns.includes("stockUnit") || columns.includes("reorderLevel");
  if (isPlainQuantity(headingOf("stockAmount")) && !saysMoreOfStock) return leaveOut("stockAmount");
  return columns.includes("stockAmount") ? columns : leaveOut("stockUnit", "reorderLevel");
}
