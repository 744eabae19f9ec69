import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import type { CodeField } from "@/domain/tools/codes";
import { NO_COST } from "@/domain/tools/cost";
import { typedAmountField } from "@/domain/typed-amount";

import { type Columns, FIELD_LABELS, type ImportField, importFieldSchema } from "./columns";
import { type ImportedTool, importedToolSchema } from "./imported-tool";
import { FAULT_MESSAGES, type SheetRow } from "./sheet";
import { readStatusCell, saysComesBack } from "./status-cell";

/** What people write where there is nothing to write. */
const NOTHING = /^(#?n[/\\.]?a\.?|nil|null|none|unknown|unassigned|tbd|no serial|[-–—_?.]+)$/i;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const SPREADSHEET_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#{3,})$/;
const RULED_LINE = /^[-=_*`]*$/;
const TOTALS_LINE = /^(grand |sub ?)?totals?:?$/i;
const COUNTING_UNIT = /^(ea\.?|each|units?|pcs?\.?|pieces?|items?)?$/i;

const ROUNDED_MESSAGES: Record<CodeField, (code: string) => string> = {
  serialNumber: (code) =>
    t(
      "The spreadsheet rounded this serial number to {{code}}. Format the column as text and type it again.",
      { code },
    ),
  internalNumber: (code) =>
    t(
      "The spreadsheet rounded this internal number to {{code}}. Format the column as text and type it again.",
      { code },
    ),
  tagCode: (code) =>
    t(
      "The spreadsheet rounded this tag code to {{code}}. Format the column as text and type it again.",
      { code },
    ),
};

export interface RowContext {
  columns: Columns;
  /** The stock column counts ordinary tools too, so a row must show that it is a consumable. */
  isMixedQuantity: boolean;
  memberIdFor: (nameOrEmail: string) => string | null;
}

type TextOf = (field: ImportField) => string;

function refuse(message: string): never {
  throw new AppError("invalid", message);
}

/** A row of our own export holds exactly what the company had, so nothing in it is second-guessed. */
function isOwnExport({ cells }: SheetRow, columns: Columns): boolean {
  return Boolean(cells[columns.indexOf("status")]);
}

function textIn(row: SheetRow, columns: Columns, field: ImportField): string {
  const text = row.cells[columns.indexOf(field)] ?? "";
  if (field === "description" || isOwnExport(row, columns)) return text;

  if (SPREADSHEET_ERROR.test(text))
    refuse(
      t("{{field}} holds the spreadsheet error {{text}}.", { field: FIELD_LABELS[field](), text }),
    );
  if (field === "name" && TOTALS_LINE.test(text))
    refuse(t("This looks like a line of totals, not a tool."));
  if ((field === "name" ? RULED_LINE : NOTHING).test(text)) return "";
  return text
    .split("\n")
    .map((line) => line.trim())
    .join(" ");
}

function codeIn(textOf: TextOf, field: CodeField): string {
  const code = textOf(field);
  if (!ROUNDED_NUMBER.test(code)) return code;
  return refuse(ROUNDED_MESSAGES[field](code));
}

function amountIn(textOf: TextOf, field: "stockAmount" | "reorderLevel"): number | null {
  const { data, error } = typedAmountField.safeParse(textOf(field));
  return error ? refuse(`${FIELD_LABELS[field]()}: ${error.issues[0]?.message}`) : data;
}

function stockIn(
  textOf: TextOf,
  { isMixedQuantity }: RowContext,
  holder: ImportedTool["holder"],
): ImportedTool["stock"] {
  const unit = textOf("stockUnit");
  const reorderLevel = amountIn(textOf, "reorderLevel") ?? 0;
  if (isMixedQuantity && reorderLevel === 0 && COUNTING_UNIT.test(unit)) return null;

  const amount = amountIn(textOf, "stockAmount");
  if (amount === null) return null;
  return {
    amounts: [{ holder, amount }],
    unit: unit || t("pcs"),
    reorderLevel,
    comesBack: saysComesBack(textOf("status")),
  };
}

/** The tool that a row describes. It refuses with what is wrong with the row. */
export function readRow(row: SheetRow, context: RowContext): ImportedTool {
  const isFalseAlarm = row.fault === "runsOn" && isOwnExport(row, context.columns);
  if (row.fault && !isFalseAlarm) refuse(FAULT_MESSAGES[row.fault]());
  const textOf: TextOf = (field) => textIn(row, context.columns, field);
  const name = textOf("name");
  if (name === "") refuse(t("The name is missing."));

  const memberId = textOf("crewMember") ? context.memberIdFor(textOf("crewMember")) : null;
  const place = textOf("project")
    ? ({ type: "new", kind: "job", name: textOf("project") } as const)
    : null;
  const holder = memberId ? ({ type: "member", id: memberId } as const) : place;
  const { data, error } = importedToolSchema.safeParse({
    row: row.row,
    name,
    category: textOf("category"),
    description: textOf("description"),
    brand: textOf("brand"),
    model: textOf("model"),
    serialNumber: codeIn(textOf, "serialNumber"),
    internalNumber: codeIn(textOf, "internalNumber"),
    tagCode: codeIn(textOf, "tagCode"),
    id: null,
    holder,
    at: null,
    stock: stockIn(textOf, context, holder),
    status: textOf("status") ? readStatusCell(textOf("status")) : null,
    problem: null,
    lostOn: null,
    caseNumber: null,
    rental: null,
    cost: NO_COST,
    intervals: {},
    lastDates: {},
    nextDates: {},
  } satisfies ImportedTool);
  if (!error) return data;

  const [issue] = error.issues;
  const field = importFieldSchema.catch("stockAmount").parse(issue?.path.at(-1));
  return refuse(`${FIELD_LABELS[field]()}: ${issue?.message}`);
}
