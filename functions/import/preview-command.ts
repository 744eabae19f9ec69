import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { AppError } from "@/domain/app-error";
import { requireImportableSize } from "@/domain/import/file-size";
import { guessColumns } from "@/domain/import/headings";
import { type ImportPreview, NO_NAME_COLUMN, previewImport } from "@/domain/import/preview";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";

import { readSheet } from "./read-sheet";

function previewOf(given: string | undefined): ImportPreview {
  if (!given) throw new AppError("invalid", "Usage: npm run -s import:preview -- FILE");
  // npm runs scripts from the project's root, and says here where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? ".", given);
  if (!existsSync(file) || !statSync(file).isFile()) {
    throw new AppError("not-found", `There is no file at ${given}.`);
  }
  requireImportableSize(statSync(file).size);

  const sheet = readSheet(readFileSync(file));
  const columns = guessColumns(sheet);
  if (!columns.includes("name"))
    throw new AppError("invalid", `${NO_NAME_COLUMN} Give one the header Name.`);
  return previewImport(sheet, columns, EMPTY_MIRROR);
}

/** What the Import screen says above its list. It goes to stderr, so that stdout is only JSON. */
function remark(label: string, names: readonly string[]): void {
  if (names.length > 0) console.error(`${label}: ${names.join(", ")}`);
}

try {
  const preview = previewOf(process.argv[2]);
  const tools = preview.tools.map(({ row: _row, memberId: _memberId, ...tool }) => ({
    ...tool,
    holderType: tool.project ? "project" : "none",
  }));
  console.log(JSON.stringify({ tools, errors: preview.errors }, null, 2));
  remark("Columns left out", preview.columnsLeftOut);
  remark("Not in the company", preview.unknownCrew);
} catch (error) {
  if (!(error instanceof AppError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
