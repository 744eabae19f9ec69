import { t } from "@/domain/language/words";
import type { Mirror } from "@/domain/mirror/mirror";
import { fold } from "@/domain/tool-search";

import { type CellWarning, RowCells } from "./cells/row-cells";
import { type Choices, NO_CHOICES } from "./choices";
import type { Columns } from "./columns";
import { joinCountedItems } from "./counted-items";
import { readHeading } from "./headings";
import { type ImportedTool, importedToolSchema } from "./imported-tool";
import { readRow, standInName } from "./read-row";
import { withCodesOnce, withoutRepeatedCodes } from "./repeated-codes";
import { columnName, FAULT_MESSAGES, firstValueIn, type RowError, type Sheet } from "./sheet";
import { type DayQuestion, type NewName, SheetReading, type StatusWord } from "./sheet-reading";
import { splitNumberIn } from "./status-cell";
import { strayRows } from "./stray-rows";

/** What a sheet holds, as the admin's choices have it read. */
export interface ImportPreview {
  tools: ImportedTool[];
  errors: RowError[];
  warnings: CellWarning[];
  /** Rows that the admin unticked, or that look like no tool and that they have not ticked. */
  unticked: RowError[];
  /** For each later row of a counted item, the item's first row. */
  firstRows: ReadonlyMap<number, number>;
  /** How many of the errors each one-tap mend would cure. */
  mendable: { names: number; codes: number };
  newCategories: string[];
  newNames: NewName[];
  statusWords: StatusWord[];
  dayQuestions: DayQuestion[];
  columnsLeftOut: string[];
}

type KnownCompany = Pick<Mirror, "members" | "people" | "projects" | "categories">;

/** Each name once, in its first spelling, leaving out those that are known. */
function newNames(
  names: readonly (string | null)[],
  known: readonly { nameLower: string }[] = [],
): string[] {
  const seen = new Set(known.map(({ nameLower }) => nameLower));
  const fresh: string[] = [];
  for (const name of names) {
    if (name === null || seen.has(name.toLowerCase())) continue;
    seen.add(name.toLowerCase());
    fresh.push(name);
  }
  return fresh;
}

interface ReadRows extends Pick<ImportPreview, "tools" | "errors" | "warnings" | "unticked"> {
  nameableCount: number;
}

function readRows(reading: SheetReading): ReadRows {
  const { sheet, columns, choices, isOwnExport } = reading;
  const ticks = new Map(choices.ticks);
  const strays = strayRows(isOwnExport ? [] : sheet.rows, columns.indexOf("name"));
  const read: ReadRows = { tools: [], errors: [], warnings: [], unticked: [], nameableCount: 0 };

  for (const sheetRow of sheet.rows) {
    const { row, fault } = sheetRow;
    const cells = new RowCells(sheetRow, reading);
    const name = cells.name("name") ?? (choices.namesByModel ? standInName(cells) : null);

    if (fault && !(fault === "runsOn" && isOwnExport)) {
      read.errors.push({ row, message: FAULT_MESSAGES[fault]() });
    } else if (!(ticks.get(row) ?? !strays.has(row))) {
      read.unticked.push({ row, message: strays.get(row) ?? t("You unticked this row.") });
    } else if (name === null) {
      read.errors.push({ row, message: t("The name is missing.") });
      if (standInName(cells)) read.nameableCount += 1;
    } else {
      read.tools.push(importedToolSchema.parse(readRow(cells, name)));
      read.warnings.push(...cells.warnings.values());
    }
  }
  return read;
}

/** An unticked row, or one with a blank quantity, must not take away the amount that it stands for. */
function withGapsMarked(tools: readonly ImportedTool[], reading: SheetReading): ImportedTool[] {
  const rowsWithAmounts = new Set(tools.filter(({ stock }) => stock).map(({ row }) => row));
  if (rowsWithAmounts.size === 0) return [...tools];
  const nameColumn = reading.columns.indexOf("name");
  const namesLeftOut = new Set(
    reading.sheet.rows
      .filter(({ row }) => !rowsWithAmounts.has(row))
      .map(({ cells }) => fold(cells[nameColumn] ?? "")),
  );
  return tools.map((tool) =>
    tool.stock && namesLeftOut.has(fold(tool.name)) ? { ...tool, hasRowsLeftOut: true } : tool,
  );
}

export function previewImport(
  sheet: Sheet,
  columns: Columns,
  company: KnownCompany,
  choices: Choices = NO_CHOICES,
): ImportPreview {
  const reading = new SheetReading(sheet, columns, choices, company);
  const read = readRows(reading);

  const statusCells = new Map(
    sheet.rows.map(({ row, cells }) => [row, cells[columns.indexOf("status")]]),
  );
  const isStock = readHeading(reading.headingOf("stockAmount")).isAbout("stock");
  const counted = joinCountedItems(
    withGapsMarked(read.tools, reading),
    (row) => splitNumberIn(statusCells.get(row) ?? ""),
    isStock,
  );
  const joined = choices.dropsRepeatedCodes ? withCodesOnce(counted.tools) : counted.tools;
  const { tools, repeats } = withoutRepeatedCodes(joined);
  return {
    tools,
    errors: [...read.errors, ...repeats].sort((a, b) => a.row - b.row),
    warnings: [...read.warnings, ...counted.warnings].sort((a, b) => a.row - b.row),
    unticked: read.unticked,
    firstRows: counted.firstRows,
    mendable: { names: read.nameableCount, codes: repeats.length },
    newCategories: newNames(
      tools.map(({ category }) => category),
      [...company.categories.values()].filter(({ isDeleted }) => !isDeleted),
    ),
    newNames: [...reading.newNames.values()],
    statusWords: [...reading.statusWords.values()],
    dayQuestions: reading.dayQuestions,
    columnsLeftOut: columns.flatMap((field, column) =>
      field === null && column !== reading.lastNameColumn && firstValueIn(sheet, column)
        ? [columnName(sheet, column)]
        : [],
    ),
  };
}
