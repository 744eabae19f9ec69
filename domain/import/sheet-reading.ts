import { tidyName } from "@/domain/fields";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { fold } from "@/domain/tool-search";

import { type DayOrder, dayOrderOf, readsTwoWays } from "./cells/day-cell";
import {
  type FindHolder,
  guessKind,
  holderFinder,
  type KnownHolders,
  nameKeyOf,
  namesIn,
} from "./cells/holder-cell";
import { type DecimalMark, decimalMarkOf } from "./cells/number-cell";
import { guessStatus, statusFrom, type StatusMeaning } from "./cells/status-meaning";
import { shortened } from "./cells/text-cell";
import type { Choices } from "./choices";
import { type Columns, DAY_FIELDS, type ImportField, NUMBER_FIELDS } from "./columns";
import { isLastNameHeading } from "./headings";
import type { ImportedStatus, NamedHolder, NewHolderKind } from "./imported-tool";
import { isOwnExport } from "./own-export";
import type { Sheet } from "./sheet";
import { readStatusCell } from "./status-cell";

/** A name that the company doesn't have, and what it is taken for. */
export interface NewName {
  key: string;
  name: string;
  holder: NamedHolder | null;
}

export interface StatusWord {
  key: string;
  text: string;
  rowCount: number;
  meaning: StatusMeaning;
}

/** A column whose dates don't show whether the day or the month comes first. */
export interface DayQuestion {
  column: number;
  example: string;
  answer: DayOrder | null;
}

/** What is decided once for a whole sheet, by the admin or by a guess. It notes the names and statuses that rows ask about. */
export class SheetReading {
  readonly isOwnExport: boolean;
  /** The unused column just after the crew member's, if it holds last names, or else -1. */
  readonly lastNameColumn: number;
  readonly dayQuestions: DayQuestion[] = [];
  readonly newNames = new Map<string, NewName>();
  readonly statusWords = new Map<string, StatusWord>();

  private readonly findHolder: FindHolder;
  private readonly chosenHolders: Map<string, NamedHolder | null>;
  private readonly chosenStatuses: Map<string, StatusMeaning>;
  private readonly dayOrders = new Map<ImportField, DayOrder | null>();
  private readonly decimalMarks = new Map<ImportField, DecimalMark | null>();

  constructor(
    readonly sheet: Sheet,
    readonly columns: Columns,
    readonly choices: Choices,
    company: KnownHolders,
  ) {
    this.isOwnExport = isOwnExport(sheet.headings);
    const afterCrew = columns.indexOf("crewMember") + 1;
    const hasLastNames =
      afterCrew > 0 &&
      columns[afterCrew] === null &&
      isLastNameHeading(sheet.headings[afterCrew] ?? "");
    this.lastNameColumn = hasLastNames ? afterCrew : -1;
    this.findHolder = holderFinder(company);
    this.chosenHolders = new Map(choices.holders);
    this.chosenStatuses = new Map(choices.statuses);
    this.decideDayOrders();
  }

  headingOf(field: ImportField): string {
    return this.sheet.headings[this.columns.indexOf(field)] ?? "";
  }

  dayOrderOf(field: ImportField): DayOrder | null {
    return this.dayOrders.get(field) ?? null;
  }

  /** A column that doesn't tell follows the sheet's other numbers. */
  decimalMarkOf(field: ImportField): DecimalMark | null {
    if (!this.decimalMarks.has(field)) {
      const sheetMark = decimalMarkOf(NUMBER_FIELDS.flatMap((each) => this.valuesOf(each)));
      this.decimalMarks.set(field, decimalMarkOf(this.valuesOf(field)) ?? sheetMark);
    }
    return this.decimalMarks.get(field) ?? (this.isOwnExport ? "." : null);
  }

  /** A cell can name several holders, unless the company has one of that whole name. */
  holderNamesIn(text: string, columnKind: NewHolderKind | null): string[] {
    if (text === "") return [];
    if (this.isOwnExport || this.findHolder(text, columnKind)) return [text];
    return namesIn(text, columnKind, (name) => {
      const known = this.findHolder(name, columnKind);
      return known ? known.type !== "project" : guessKind(name, null) === "person";
    });
  }

  holderNamed(text: string, columnKind: NewHolderKind | null): NamedHolder | null {
    const name = shortened(tidyName(text), MAX_NAME_LENGTH);
    if (name === "") return null;
    const known = this.findHolder(name, columnKind);
    if (known) return known;

    const exportedKind = this.isOwnExport ? columnKind : null;
    const key = exportedKind ? `${exportedKind}/${name.toLowerCase()}` : nameKeyOf(name);
    const noted = this.newNames.get(key);
    if (noted) return noted.holder;

    const guess: NamedHolder = {
      type: "new",
      kind: exportedKind ?? guessKind(name, columnKind),
      name,
    };
    const chosen = this.chosenHolders.get(key);
    const holder = chosen === undefined ? guess : chosen;
    this.newNames.set(key, { key, name, holder });
    return holder;
  }

  statusNamed(text: string): ImportedStatus {
    if (this.isOwnExport) return readStatusCell(text);
    const key = fold(text).trim();
    const word = this.statusWords.get(key) ?? {
      key,
      text,
      rowCount: 0,
      meaning: this.chosenStatuses.get(key) ?? guessStatus(text),
    };
    this.statusWords.set(key, { ...word, rowCount: word.rowCount + 1 });
    return statusFrom(word.meaning);
  }

  /** A column that doesn't tell follows the sheet's other dates. If they don't either, the admin is asked. */
  private decideDayOrders(): void {
    const chosen = new Map(this.choices.dayOrders);
    const sheetOrder = dayOrderOf(DAY_FIELDS.flatMap((field) => this.valuesOf(field)));
    for (const field of DAY_FIELDS) {
      const column = this.columns.indexOf(field);
      const values = this.valuesOf(field);
      const told = sheetOrder ?? dayOrderOf(values);
      const answer = chosen.get(column) ?? null;
      const example = told ? undefined : values.find(readsTwoWays);
      if (example) this.dayQuestions.push({ column, example, answer });
      this.dayOrders.set(field, told ?? answer);
    }
  }

  private valuesOf(field: ImportField): string[] {
    const column = this.columns.indexOf(field);
    if (column < 0) return [];
    return [...new Set(this.sheet.rows.map(({ cells }) => cells[column] ?? ""))];
  }
}
