import { inEveryLanguage } from "@/domain/language/locale";
import { fold } from "@/domain/tool-search";

import {
  type Columns,
  EXPORT_FIELDS,
  exportHeadingOf,
  IMPORT_FIELDS,
  type ImportField,
  withColumn,
} from "./columns";
import spellings from "./heading-spellings.json";
import { firstValueIn, type Sheet } from "./sheet";

/** What people and other trackers call each field, surest first. "#" and "No." read as "number". */
const SPELLINGS: Partial<Record<ImportField, string[]>> = {
  ...spellings,
  stockAmount: [...spellings.stockAmount, ...spellings.plainQuantity],
};

function keyOf(heading: string): string {
  return fold(heading.replace(/\(.{0,40}\)/g, " ").replace(/#|№|\bn[°º]/gi, " number "))
    .replace(/(\b|serial|asset|model)(no|nr|num|nbr)\b/g, "$1number")
    .replace(/[\s_]/g, "");
}

export interface Meaning {
  field: ImportField;
  /** 0 for the surest spelling. */
  doubt: number;
}

/** The headings of an export in every language, and then the spellings, by their keys. */
function buildMeanings(): Map<string, Meaning> {
  const exported = EXPORT_FIELDS.flatMap((field) =>
    inEveryLanguage(() => exportHeadingOf(field)).map(
      (heading) => [keyOf(heading), { field, doubt: 0 }] as const,
    ),
  );
  const spelled = IMPORT_FIELDS.flatMap((field) =>
    (SPELLINGS[field] ?? []).map((heading, doubt) => [keyOf(heading), { field, doubt }] as const),
  );
  return new Map<string, Meaning>([...exported, ...spelled]);
}

let meanings: Map<string, Meaning> | undefined;

export function meaningOf(heading: string): Meaning | undefined {
  meanings ??= buildMeanings();
  return meanings.get(keyOf(heading));
}

/** A list of tools often counts them, and that does not make them consumables. */
export function isPlainQuantity(heading: string | undefined): boolean {
  return heading !== undefined && spellings.plainQuantity.map(keyOf).includes(keyOf(heading));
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
