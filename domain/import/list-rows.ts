import {
  filledCells,
  guessHeaderRow,
  hasDigits,
  HEADER_SEARCH_DEPTH,
  headingCountOf,
  repeats,
} from "./header-row";
import type { Columns } from "./columns";
import { guessColumns } from "./guess-columns";
import { headingLikeness, readHeading } from "./headings";
import { isOwnExport } from "./own-export";
import type { Sheet, SheetRow } from "./sheet";

const MOST_TITLE_ROWS = 3;

export function widthOf({ cells }: Pick<SheetRow, "cells">): number {
  return cells.findLastIndex(Boolean) + 1;
}

function fieldsOf({ cells }: SheetRow): Columns {
  return guessColumns({ headings: cells, rows: [] });
}

/** As in "Counted by:", on a form around the list. */
function isLabelled({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell.endsWith(":"));
}

/** Little but headings, one of them for names. */
function isHeadings(row: SheetRow): boolean {
  if (hasDigits(row) || isLabelled(row)) return false;
  const cells = filledCells(row);
  const known = cells.filter(
    (cell) => headingLikeness(cell) >= 0.5 && readHeading(cell).clarity === 1,
  );
  return (
    known.length > Math.max(cells.length * 0.7, 1) &&
    known.some((cell) => headingLikeness(cell) === 1) &&
    fieldsOf(row).includes("name")
  );
}

/** What is too much for a title, as when a sort has moved the header down. */
function toolsAbove(header: SheetRow, above: readonly SheetRow[]): SheetRow[] {
  const nameColumn = fieldsOf(header).indexOf("name");
  const named = above.filter((row) => row.cells[nameColumn] && !isLabelled(row));
  // A word and a number, as in "count, 3", is a fact about the list.
  const detailed = named.filter(
    (row) => filledCells(row).filter((cell) => !/^\d{1,4}$/.test(cell)).length > 1,
  );
  // A title with a comma in it is two cells, but then an empty row sets it apart.
  const isSetApart = above.at(-1)?.row !== header.row - 1;
  const isTitle = named.length <= MOST_TITLE_ROWS && detailed.length <= (isSetApart ? 1 : 0);
  return isTitle ? [] : named.map((row) => ({ ...row, fault: "aboveHeader" }));
}

/** The headings of a header that goes on in the next row, or null if that row is no part of it. */
function joinedHeadings(header: SheetRow, [next, ...rest]: readonly SheetRow[]): string[] | null {
  if (!next || next.row !== header.row + 1 || hasDigits(next)) return null;
  const more = filledCells(next);
  const headingWords = more
    .map(readHeading)
    .filter(
      ({ clarity, isKnown, isAbout }, at) =>
        headingLikeness(more[at] ?? "") === 1 ||
        (isKnown
          ? clarity === 1 && (isAbout("number") || isAbout("date"))
          : isAbout("last") || isAbout("next")),
    );
  if (headingWords.length < Math.max(more.length / 2, 2)) return null;

  const wrapped = [...header.cells, ...more];
  if (rest.some((row) => widthOf(row) === wrapped.length)) return wrapped;
  return Array.from({ length: Math.max(header.cells.length, next.cells.length) }, (_, column) => {
    const lower = next.cells[column];
    // A heading over several columns stands only in the first of them.
    const upper = lower
      ? header.cells.slice(0, column + 1).findLast(Boolean)
      : header.cells[column];
    return [upper, lower].filter(Boolean).join(" ");
  });
}

/** Read under this header, a second list's values would land in the wrong fields. */
function withOtherHeadersMarked(header: SheetRow, below: readonly SheetRow[]): SheetRow[] {
  const fields = fieldsOf(header);
  let isSecondList = false;
  return below.flatMap((row): SheetRow | [] => {
    if (repeats(header, row) && !isHeadings(row)) {
      isSecondList = false;
      return [];
    }
    if (!isHeadings(row)) return isSecondList ? { ...row, fault: "secondList" } : row;
    isSecondList = fieldsOf(row).some((field, column) => field && field !== fields[column]);
    return repeats(header, row) && !isSecondList ? [] : { ...row, fault: "headingsAgain" };
  });
}

/** It has hardly a known heading, and is not a row of words above rows with numbers either. */
function looksLikeATool(header: SheetRow, below: readonly SheetRow[]): boolean {
  const top = below.slice(0, HEADER_SEARCH_DEPTH);
  const hasHeadings = headingCountOf(header, top) >= Math.min(filledCells(header).length / 3, 1);
  return !hasHeadings && (hasDigits(header) || !top.some(hasDigits));
}

function readList(header: SheetRow, above: SheetRow[], below: SheetRow[]): Sheet {
  if (isOwnExport(header.cells))
    return { headings: header.cells, rows: below.filter((row) => !repeats(header, row)) };

  const joined = joinedHeadings(header, below);
  const headings = joined ?? header.cells;
  const secondLine = below.slice(0, joined ? 1 : 0);
  const standIn = looksLikeATool(header, below) ? [header] : [];
  return {
    headings,
    rows: [
      ...toolsAbove(header, above),
      ...standIn.map((row) => ({ ...row, fault: "noHeader" as const })),
      ...secondLine.map((row) => ({ ...row, fault: "splitHeader" as const })),
      ...withOtherHeadersMarked({ ...header, cells: headings }, below.slice(secondLine.length)),
    ],
  };
}

/** A table's rows under a header, with a fault on any that may be a tool but can't be read as one. */
export function sheetOf(all: readonly SheetRow[], headerRow = guessHeaderRow(all).row): Sheet {
  const position = all.findIndex(({ row }) => row === headerRow);
  const header = all[position];
  if (!header) return { headings: [], rows: [] };

  const { headings, rows } = readList(header, all.slice(0, position), all.slice(position + 1));
  const fits = (row: SheetRow): boolean => widthOf(row) <= headings.length;
  const width = Math.max(...[{ cells: headings }, ...rows.filter(fits)].map(widthOf));
  return {
    headings: headings.slice(0, width),
    rows: rows.map((row) => ({
      row: row.row,
      cells: row.cells.slice(0, widthOf(row)),
      fault: row.fault ?? (fits(row) ? null : "tooManyCells"),
    })),
  };
}
