import { z } from "zod";

import { dueDayField } from "@/domain/due/return-dates";
import { SCHEDULED_TYPES, type ScheduledType } from "@/domain/due/schedule";
import { idField, tidyName } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "@/domain/limits";
import { stockAmountField } from "@/domain/stock/stock";
import { toolCostSchema } from "@/domain/tools/cost";

import { HOLDER_COLUMNS } from "./cells/holder-cell";
import { quantityWordsIn } from "./cells/number-cell";
import type { RowCells } from "./cells/row-cells";
import { isFiller } from "./cells/text-cell";
import { SERVICE_FIELDS } from "./columns";
import {
  countsPieces,
  importedAmountField,
  type ImportedStatus,
  type ImportedTool,
  type NamedHolder,
  pastDayField,
} from "./imported-tool";
import { saysComesBack } from "./status-cell";

const centsField = z
  .number()
  .transform((amount): number | null => Math.round(amount * 100))
  .pipe(toolCostSchema.shape.costCents);

/** For a row with no name: the best that its other cells offer. */
export function standInName(cells: RowCells): string | null {
  const fields = [
    "model",
    "description",
    "category",
    "brand",
    "internalNumber",
    "tagCode",
    "serialNumber",
  ] as const;
  const field = fields.find((each) => cells.text(each));
  return field ? cells.name(field) : null;
}

/** Also holds a name that was too long, and the columns that the admin keeps. */
function descriptionIn(cells: RowCells): string {
  const { columns, sheet } = cells.reading;
  const extras = cells.row.cells.flatMap((cell, column) =>
    columns[column] === "extra" && !isFiller(cell)
      ? [sheet.headings[column], cell].filter(Boolean).join(": ")
      : [],
  );
  const name = tidyName(cells.text("name"));
  const lines = [name.length > MAX_NAME_LENGTH && name, cells.text("description"), ...extras];
  return cells.cut("description", lines.filter(Boolean).join("\n"), MAX_TEXT_LENGTH);
}

/** Some trackers list several categories in one cell. */
function categoryIn(cells: RowCells): string | null {
  const text = cells.text("category");
  const [first = ""] = text.split(/[,;|]/, 1);
  if (text.length <= MAX_NAME_LENGTH || first.length > MAX_NAME_LENGTH)
    return cells.name("category");
  cells.warn("category", t("Only the first is kept."));
  return first;
}

function isPerson(holder: NamedHolder): boolean {
  return holder.type === "new" ? holder.kind === "person" : holder.type !== "project";
}

/** With the last name, where that has a column of its own. */
function crewMemberIn(cells: RowCells): string {
  const name = cells.text("crewMember");
  const lastName = cells.row.cells[cells.reading.lastNameColumn] ?? "";
  return name && !isFiller(lastName) ? `${name} ${lastName}` : name;
}

function holdersIn(cells: RowCells): Pick<ImportedTool, "holder" | "at"> {
  const found: { person?: NamedHolder; place?: NamedHolder } = {};
  for (const { field, kind } of HOLDER_COLUMNS) {
    const text = field === "crewMember" ? crewMemberIn(cells) : cells.text(field);
    // Under "Truck #", 4 is Truck 4.
    const [word = ""] = /\p{L}+/u.exec(cells.reading.headingOf(field)) ?? [];
    const isBareNumber = kind === "vehicle" && /^\d+$/.test(text) && !cells.isExported;
    const leftOut = [];
    for (const name of cells.reading.holderNamesIn(isBareNumber ? `${word} ${text}` : text, kind)) {
      const holder = cells.reading.holderNamed(name, kind);
      if (!holder) continue;
      const role = isPerson(holder) ? "person" : "place";
      found[role] ??= holder;
      if (JSON.stringify(found[role]) !== JSON.stringify(holder)) leftOut.push(name);
    }
    if (leftOut.length > 0) {
      const name = leftOut.join(" / ");
      cells.warn(
        field,
        t("A tool has one person and one place, so {{name}} is left out.", { name }),
      );
    }
  }
  const { person, place = null } = found;
  return person ? { holder: person, at: place } : { holder: place, at: null };
}

function stockIn(cells: RowCells, holder: NamedHolder | null): ImportedTool["stock"] {
  const amount = cells.quantity("stockAmount", importedAmountField);
  const unit = cells.name("stockUnit");
  const reorderLevel = cells.quantity("reorderLevel", stockAmountField);
  if (amount === null) {
    if (!countsPieces(unit)) cells.warn("stockUnit", needsQuantity());
    if (reorderLevel) cells.warn("reorderLevel", needsQuantity());
    return null;
  }
  return {
    amounts: [{ holder, amount }],
    unit: unit ?? quantityWordsIn(cells.text("stockAmount")).unit,
    reorderLevel,
    comesBack: cells.isExported ? saysComesBack(cells.text("status")) : null,
  };
}

function needsQuantity(): string {
  return t("The row has no quantity, so it is left out.");
}

function troubleIn(
  cells: RowCells,
  status: ImportedStatus | null,
): Pick<ImportedTool, "problem" | "lostOn" | "caseNumber"> {
  const problem = cells.cut("problem", cells.text("problem"), MAX_TEXT_LENGTH);
  const lostOn = cells.day("lostOn", pastDayField);
  const caseNumber = cells.name("caseNumber");
  if (problem && !status?.isBroken && !status?.isMissing) {
    cells.warn("problem", t("The tool is not broken or missing, so it is left out."));
  }
  if ((lostOn || caseNumber) && !(lostOn && status?.retiredAs)) {
    cells.warn(
      lostOn ? "lostOn" : "caseNumber",
      t("A loss needs both a date and a status such as Stolen, so it is left out."),
    );
  }
  return { problem, lostOn, caseNumber };
}

function rentalIn(cells: RowCells): ImportedTool["rental"] {
  const returnBy = cells.day("returnBy", dueDayField);
  const vendor = cells.name("rentedFrom") ?? (returnBy && cells.name("supplier"));
  if (vendor && returnBy) return { vendor, returnBy };
  if (!vendor && !returnBy) return null;
  return cells.warn(
    vendor ? "rentedFrom" : "returnBy",
    t("A rental needs both a vendor and an end date, so it is left out."),
  );
}

function byServiceType<Value>(
  read: (fields: (typeof SERVICE_FIELDS)[ScheduledType]) => Value | null,
): Partial<Record<ScheduledType, Value>> {
  const values: Partial<Record<ScheduledType, Value>> = {};
  for (const type of SCHEDULED_TYPES) {
    const value = read(SERVICE_FIELDS[type]);
    if (value !== null) values[type] = value;
  }
  return values;
}

/** The tool that a row describes. Any quantity gives it a stock, until `joinCountedItems` has seen every row. */
export function readRow(cells: RowCells, name: string): ImportedTool {
  const { holder, at } = holdersIn(cells);
  const stock = stockIn(cells, holder);
  const status = cells.text("status") ? cells.reading.statusNamed(cells.text("status")) : null;
  return {
    row: cells.row.row,
    id: cells.text("id") ? (idField.safeParse(cells.text("id")).data ?? null) : null,
    name,
    category: categoryIn(cells),
    description: descriptionIn(cells),
    brand: cells.name("brand"),
    model: cells.name("model"),
    serialNumber: cells.code("serialNumber"),
    internalNumber: cells.code("internalNumber"),
    tagCode: cells.code("tagCode"),
    holder,
    at,
    stock,
    status,
    ...troubleIn(cells, status),
    rental: rentalIn(cells),
    cost: {
      costCents: cells.price("cost", stock?.unit ?? "", centsField),
      purchasedOn: cells.day("purchasedOn", pastDayField),
      supplier: cells.name("supplier"),
    },
    intervals: byServiceType(({ interval }) => cells.interval(interval)),
    lastDates: byServiceType(({ last }) => cells.day(last, pastDayField)),
    nextDates: byServiceType(({ next }) => cells.day(next, dueDayField)),
  };
}
