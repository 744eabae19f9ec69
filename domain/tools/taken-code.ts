import { t } from "@/domain/language/words";

import { CODE_LABELS, type ToolCode } from "./codes";
import type { Tool } from "./tool";

const LONGEST_QUOTED_CODE = 60;

/** What has a code already: one of the company's tools, or an earlier row of an import. */
export type CodeOwner = { name: string; isRetired: boolean } | { row: number };

export function asCodeOwner({ name, status }: Tool): CodeOwner {
  return { name, isRetired: status === "retired" };
}

export function alreadyOn({ field, code }: ToolCode, owner: CodeOwner): string {
  const quoted =
    code.length > LONGEST_QUOTED_CODE ? `${code.slice(0, LONGEST_QUOTED_CODE)}…` : code;
  const label = CODE_LABELS[field]();
  if ("row" in owner) {
    return t("{{label}} {{code}} is already on row {{row}}.", {
      label,
      code: quoted,
      row: owner.row,
    });
  }
  const { name, isRetired } = owner;
  // A retired tool keeps its codes, and is not in the grid, so the user must be told where to look.
  return isRetired
    ? t("{{label}} {{code}} is already on {{name}} (retired).", { label, code: quoted, name })
    : t("{{label}} {{code}} is already on {{name}}.", { label, code: quoted, name });
}
