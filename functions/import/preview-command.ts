import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { AppError } from "@/domain/app-error";
import { requireImportableSize } from "@/domain/import/file-size";
import { guessColumns } from "@/domain/import/guess-columns";
import { comesBack, type ImportedTool, type NamedHolder } from "@/domain/import/imported-tool";
import { sheetOf } from "@/domain/import/list-rows";
import { guessTable } from "@/domain/import/pick-table";
import { type ImportPreview, previewImport } from "@/domain/import/preview";
import { statusFrom } from "@/domain/import/cells/status-meaning";
import { t } from "@/domain/language/words";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { sumOf } from "@/domain/stock/stock";

import { readTables } from "./read-tables";

/** What the Import screen says beside its list. It goes to stderr, so that stdout is only JSON. */
function remark(label: string, names: readonly string[]): void {
  if (names.length > 0) console.error(`${label}: ${names.join(", ")}`);
}

async function previewOf(given: string | undefined): Promise<ImportPreview> {
  if (!given) throw new AppError("invalid", t("Usage: npm run -s import:preview -- FILE"));
  // npm runs scripts from the project's root, and says here where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? ".", given);
  if (!existsSync(file) || !statSync(file).isFile()) {
    throw new AppError("not-found", t("There is no file at {{given}}.", { given }));
  }
  requireImportableSize(statSync(file).size);

  const tables = await readTables(readFileSync(file));
  const table = tables[guessTable(tables)];
  remark(
    t("Sheets left out"),
    tables.filter((each) => each !== table).map(({ name }) => name),
  );
  const sheet = sheetOf(table?.rows ?? []);
  return previewImport(sheet, guessColumns(sheet), EMPTY_MIRROR);
}

function placeNameOf(holder: NamedHolder | null): string | null {
  return holder?.type === "new" && holder.kind !== "person" ? holder.name : null;
}

function printed({ stock, status, ...imported }: ImportedTool): object {
  const { row: _row, isOnePiece: _isOnePiece, hasRowsLeftOut: _hasRowsLeftOut, ...tool } = imported;
  const place = placeNameOf(tool.holder);
  const personOrNobody = tool.holder ? "person" : "none";
  return {
    ...tool,
    ...(status ?? statusFrom("fine")),
    project: place ?? placeNameOf(tool.at),
    holderType: place ? "project" : personOrNobody,
    stock: stock && {
      amount: sumOf(stock.amounts.map(({ amount }) => amount)),
      unit: stock.unit ?? t("pcs"),
      reorderLevel: stock.reorderLevel ?? 0,
      comesBack: comesBack(stock),
      amounts: stock.amounts,
    },
  };
}

function print({
  tools,
  errors,
  unticked,
  warnings,
  newNames,
  statusWords,
  columnsLeftOut,
}: ImportPreview): void {
  const result = {
    tools: tools.map(printed),
    errors: [...errors, ...unticked].sort((a, b) => a.row - b.row),
    warnings,
    newHolders: newNames.map(({ holder }) => holder),
    statuses: statusWords.map(({ key: _key, ...word }) => word),
  };
  console.log(JSON.stringify(result, null, 2));
  remark(t("Columns left out"), columnsLeftOut);
}

previewOf(process.argv[2]).then(print, (error: unknown) => {
  if (!(error instanceof AppError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
});
