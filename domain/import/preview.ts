import { problemOf } from "@/domain/app-error";
import type { Member } from "@/domain/company/member";
import type { Mirror } from "@/domain/mirror/mirror";
import { fold } from "@/domain/tool-search";

import type { Columns } from "./columns";
import { isPlainQuantity } from "./headings";
import { holdersNamedBy, type ImportedTool } from "./imported-tool";
import { readRow, type RowContext } from "./read-row";
import { rowErrorOf, withoutRepeatedCodes } from "./repeated-codes";
import { columnName, firstValueIn, type RowError, type Sheet } from "./sheet";
import { joinSplitItems } from "./split-items";
import { splitNumberIn } from "./status-cell";

/** What importing a sheet would do. */
export interface ImportPreview {
  tools: ImportedTool[];
  errors: RowError[];
  newCategories: string[];
  newProjects: string[];
  /** People who are not in the company, or whose name two members share. */
  unknownCrew: string[];
  columnsLeftOut: string[];
}

export type KnownCompany = Pick<Mirror, "tools" | "members" | "projects" | "categories">;

/** "Reyes, Ana" and "ana reyes" are the same person. */
function personKey(text: string): string {
  return text.includes("@")
    ? text.toLowerCase()
    : fold(text).split(" ").filter(Boolean).sort().join(" ");
}

function memberIdsByKey(members: Iterable<Member>): Map<string, string | null> {
  const ids = new Map<string, string | null>();
  for (const { id, name, email } of [...members].filter(({ active }) => active)) {
    for (const key of new Set([name, email].map(personKey))) ids.set(key, ids.has(key) ? null : id);
  }
  return ids;
}

/** Each name once, in its first spelling, leaving out those that are known. */
export function newNames(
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

export function projectsNamedBy(tools: readonly ImportedTool[]): string[] {
  return tools
    .flatMap(holdersNamedBy)
    .flatMap((holder) => (holder.type === "new" ? holder.name : []));
}

export function previewImport(
  sheet: Sheet,
  columns: Columns,
  company: KnownCompany,
): ImportPreview {
  const memberIds = memberIdsByKey(company.members.values());
  const strangers: string[] = [];
  const context: RowContext = {
    columns,
    isMixedQuantity:
      isPlainQuantity(sheet.headings[columns.indexOf("stockAmount")]) &&
      (columns.includes("stockUnit") || columns.includes("reorderLevel")),
    memberIdFor(person) {
      const id = memberIds.get(personKey(person)) ?? null;
      if (id === null) strangers.push(person);
      return id;
    },
  };

  const valid: ImportedTool[] = [];
  const invalid: RowError[] = [];
  for (const row of sheet.rows) {
    try {
      valid.push(readRow(row, context));
    } catch (error) {
      invalid.push({ row: row.row, message: problemOf(error).message });
    }
  }

  const statusCells = new Map(
    sheet.rows.map(({ row, cells }) => [row, cells[columns.indexOf("status")]]),
  );
  const joined = joinSplitItems(valid, (row) => splitNumberIn(statusCells.get(row) ?? ""));
  const { tools, repeats } = withoutRepeatedCodes(joined, []);
  const activeProjects = [...company.projects.values()].filter(({ status }) => status === "active");
  return {
    tools,
    errors: [...invalid, ...repeats.map(rowErrorOf)].sort((a, b) => a.row - b.row),
    newCategories: newNames(
      tools.map(({ category }) => category),
      [...company.categories.values()],
    ),
    newProjects: newNames(projectsNamedBy(tools), activeProjects),
    unknownCrew: newNames(strangers),
    columnsLeftOut: columns.flatMap((field, column) =>
      field === null && firstValueIn(sheet, column) ? [columnName(sheet, column)] : [],
    ),
  };
}
