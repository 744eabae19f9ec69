import { inEveryLanguage } from "@/domain/language/locale";
import { fold } from "@/domain/tool-search";

import { EXPORT_FIELDS, type ExportField, exportHeadingOf } from "./columns";

let fieldsByHeading: Map<string, ExportField> | undefined;

/** The field that our export puts under this heading, in any language. */
export function exportedFieldOf(heading: string): ExportField | undefined {
  fieldsByHeading ??= new Map(
    EXPORT_FIELDS.flatMap((field) =>
      inEveryLanguage(() => exportHeadingOf(field)).map((words) => [fold(words), field] as const),
    ),
  );
  return fieldsByHeading.get(fold(heading));
}

/** Our own export holds exactly what a company had, so nothing in it is second-guessed. */
export function isOwnExport(headings: readonly string[]): boolean {
  return headings.some((heading) => exportedFieldOf(heading) === "status");
}
