import { NO_CHOICES } from "@/domain/import/choices";
import { guessColumns } from "@/domain/import/guess-columns";
import { sheetOf } from "@/domain/import/list-rows";
import { previewImport } from "@/domain/import/preview";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { readCsv } from "@/functions/import/read-csv";

/** A CSV's rows under its guessed header. */
export const readSheet = (file) => sheetOf(readCsv(Buffer.from(file)).rows);

/** What importing this text or these bytes would do, with the guessed columns. */
export function previewOf(file, company = {}, choices = {}) {
  const sheet = readSheet(file);
  return previewImport(
    sheet,
    guessColumns(sheet),
    { ...EMPTY_MIRROR, ...company },
    { ...NO_CHOICES, ...choices },
  );
}

/** One field of each tool that the file would add. */
export const importedValues = (field, file) => previewOf(file).tools.map((tool) => tool[field]);

/** A list of this many tools, each with its own serial. */
export const aToolList = (count) =>
  ["Name,Serial", ...Array.from({ length: count }, (_, n) => `Drill,S-${n + 1}`)].join("\n");
