import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { AppError } from "@/domain/app-error";
import { requireImportableSize } from "@/domain/import/file-size";
import { guessColumns } from "@/domain/import/headings";
import { type ImportPreview, previewImport } from "@/domain/import/preview";
import { t } from "@/domain/language/words";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";

import { readSheet } from "./read-sheet";

function previewOf(given: string | undefined): ImportPreview {
  if (!given) throw new AppError("invalid", t("Usage: npm run -s import:preview -- FILE"));
  // npm runs scripts from the project's root, and says here where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? ".", given);
  if (!existsSync(file) || !statSync(file).isFile()) {
    throw new AppError("not-found", t("There is no file at {{given}}.", { given }));
  }
  requireImportableSize(statSync(file).size);

  const sheet = readSheet(readFileSync(file));
  const columns = guessColumns(sheet);
  if (!columns.includes("name"))
    throw new AppError("invalid", t("No column holds the tools' names. Give one the header Name."));
  return previewImport(sheet, columns, EMPTY_MIRROR);
}

/** What the Import screen says above its list. It goes to stderr, so that stdout is only JSON. */
function remark(label: string, names: readonly string[]): void {
  if (names.length > 0) console.error(`${label}: ${names.join(", ")}`);
}

function print(preview: ImportPreview): void {
  const tools = preview.tools.map(({ row: _row, ...tool }) => ({
    ...tool,
    project: tool.holder?.type === "new" ? tool.holder.name : null,
    holderType: tool.holder ? "project" : "none",
  }));
  console.log(JSON.stringify({ tools, errors: preview.errors }, null, 2));
  remark(t("Columns left out"), preview.columnsLeftOut);
  remark(t("Not in the company"), preview.unknownCrew);
}

try {
  print(previewOf(process.argv[2]));
} catch (error) {
  if (!(error instanceof AppError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
