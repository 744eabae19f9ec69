import { guessColumns } from "@/domain/import/headings";
import { previewImport } from "@/domain/import/preview";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { readSheet } from "@/functions/import/read-sheet";

/** What importing this text or these bytes would do, with the guessed columns. */
export function previewOf(file, company = {}) {
  const sheet = readSheet(Buffer.from(file));
  return previewImport(sheet, guessColumns(sheet), { ...EMPTY_MIRROR, ...company });
}

/** One field of each tool that the file would add. */
export const importedValues = (field, file) => previewOf(file).tools.map((tool) => tool[field]);

/** A list of this many tools, each with its own serial. */
export const aToolList = (count) =>
  ["Name,Serial", ...Array.from({ length: count }, (_, n) => `Drill,S-${n + 1}`)].join("\n");
