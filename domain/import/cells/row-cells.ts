import type { z } from "zod";

import type { Interval } from "@/domain/due/interval";
import { tidyName } from "@/domain/fields";
import { FIELD_LABELS, type ImportField } from "@/domain/import/columns";
import type { RowError, SheetRow } from "@/domain/import/sheet";
import type { SheetReading } from "@/domain/import/sheet-reading";
import { t } from "@/domain/language/words";
import { MAX_CODE_LENGTH, MAX_NAME_LENGTH } from "@/domain/limits";
import type { CodeField } from "@/domain/tools/codes";

import { readDay, readsTwoWays } from "./day-cell";
import { isPriceOfOne, quantityWordsIn, readInterval, readNumber } from "./number-cell";
import { isCodeFiller, isDitto, isFiller, shortened } from "./text-cell";

const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const SPREADSHEET_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#{3,})$/;
const RULED_LINE = /^[-=_*`]*$/;
const LONGEST_QUOTE = 40;
/** What a tool never takes from the row above it. */
const OWN_FIELDS: readonly ImportField[] = [
  "id",
  "serialNumber",
  "internalNumber",
  "tagCode",
  "description",
];

/** About a cell that was left out or cut short. Its tool is still imported. */
export interface CellWarning extends RowError {
  field: ImportField;
}

export function cellWarning(row: number, field: ImportField, problem: string): CellWarning {
  return { row, field, message: `${FIELD_LABELS[field]()}: ${problem}` };
}

/** Reads one row's cells as values. A cell that can't be read counts as blank, and leaves a warning. */
export class RowCells {
  readonly warnings = new Map<ImportField, CellWarning>();

  constructor(
    readonly row: SheetRow,
    readonly reading: SheetReading,
  ) {}

  /** Our export gives every row a status. A row with none was added by hand. */
  get isExported(): boolean {
    const { isOwnExport, columns } = this.reading;
    return isOwnExport && Boolean(this.row.cells[columns.indexOf("status")]);
  }

  warn(field: ImportField, problem: string): null {
    this.warnings.set(field, cellWarning(this.row.row, field, problem));
    return null;
  }

  text(field: ImportField): string {
    const text = this.cell(field);
    if (text === "" || this.isExported) return text;
    if (SPREADSHEET_ERROR.test(text)) return this.leaveOut(field, text) ?? "";
    if (field === "description") return text;
    const isBlank = field === "name" ? RULED_LINE.test(text) : isFiller(text);
    return isBlank
      ? ""
      : text
          .split("\n")
          .map((line) => line.trim())
          .join(" ");
  }

  cut(field: ImportField, text: string, limit: number): string {
    if (text.length > limit) this.warn(field, t("It is too long, and was cut short."));
    return shortened(text, limit);
  }

  name(field: ImportField): string | null {
    return this.cut(field, tidyName(this.text(field)), MAX_NAME_LENGTH) || null;
  }

  code(field: CodeField): string | null {
    const code = this.text(field);
    if (code.length > MAX_CODE_LENGTH) return this.leaveOut(field, code);
    if (ROUNDED_NUMBER.test(code)) {
      return this.warn(
        field,
        t(
          "The spreadsheet rounded it to {{code}}, so it is left out. Format the column as text and type it again.",
          { code },
        ),
      );
    }
    return !this.isExported && isCodeFiller(code) ? null : code || null;
  }

  /** It keeps its number whatever else the cell says, since "14 (1 broken)" is still 14. */
  quantity(field: ImportField, schema: z.ZodType<number>): number | null {
    return this.read(field, (text) => {
      const { remark } = quantityWordsIn(text);
      if (remark) this.leaveOut(field, remark);
      return schema.safeParse(this.numberIn(field, text)).data;
    });
  }

  /** The schema takes the number that the cell holds, and gives the value to keep. */
  price(field: ImportField, unit: string, schema: z.ZodType<number | null>): number | null {
    return this.read(field, (text) =>
      isPriceOfOne(text, unit) ? schema.safeParse(this.numberIn(field, text)).data : null,
    );
  }

  day(field: ImportField, schema: z.ZodType<string>): string | null {
    const order = this.reading.dayOrderOf(field);
    if (!order && readsTwoWays(this.text(field))) {
      return this.warn(
        field,
        t("Say whether the day or the month comes first in {{text}}.", { text: this.text(field) }),
      );
    }
    return this.read(field, (text) => {
      const day = order
        ? readDay(text, order)
        : (readDay(text, "monthFirst") ?? readDay(text, "dayFirst"));
      return schema.safeParse(day).data;
    });
  }

  interval(field: ImportField): Interval | null {
    return this.read(field, (text) => readInterval(text, this.reading.headingOf(field)));
  }

  private cell(field: ImportField): string {
    const column = this.reading.columns.indexOf(field);
    const cell = column < 0 ? "" : (this.row.cells[column] ?? "");
    if (!isDitto(cell) || OWN_FIELDS.includes(field) || this.isExported) return cell;
    const above = this.reading.sheet.rows.findLast(
      ({ row, cells }) => row < this.row.row && !isDitto(cells[column] ?? ""),
    );
    return above?.cells[column] ?? "";
  }

  private numberIn(field: ImportField, text: string): number | null {
    return readNumber(text, this.reading.decimalMarkOf(field));
  }

  private read<Value>(
    field: ImportField,
    parse: (text: string) => Value | null | undefined,
  ): Value | null {
    const text = this.text(field);
    return text === "" ? null : (parse(text) ?? this.leaveOut(field, text));
  }

  private leaveOut(field: ImportField, text: string): null {
    return this.warn(
      field,
      t("“{{text}}” can't be read, and is left out.", { text: shortened(text, LONGEST_QUOTE) }),
    );
  }
}
