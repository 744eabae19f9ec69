const NUMBER_WORD = String.raw`(?:\s*(?:number|num|nbr|no|nr|n[°º]|code)(?![a-z])\.?)?`;
const SERIAL_WORDS = String.raw`seriennummer|serien-?|serial|s[eé]rie|ser\.?|s\s?[/.]\s?no?\.?|sn|n/s|matricola|fabr(?:ik)?\.?[- ]?nr`;
/** What heavy equipment and trailers call their serial number. */
const MACHINE_WORDS =
  /(?:product|vehicle|machine) (?:identification|ident|i\.?d)|[pv]\.?i\.?n|ni[pv]|identification(?: du produit)?|(?:ident|machine|chassis|frame)[-. ]+(?:number|no|nr)/
    .source;
const OTHER_WORDS = String.raw`mod[eè]l[eo]?|mod|m/n|type?|cat(?:alog)?|part|p/n|item|art|sku|lot|batch|date|mfg|mfd|year|pat(?:ent)?`;

/** A heading stands apart from its value: SN4471 and SN-4471 are serials that start with SN. */
function heading(words: string): RegExp {
  return new RegExp(String.raw`(?<![\w-])(?:${words})\.?${NUMBER_WORD}(?:[\s:#.)*>=]+|$)`, "i");
}
const SERIAL_HEADING = heading(`${SERIAL_WORDS}|${MACHINE_WORDS}`);
const OTHER_HEADING = heading(OTHER_WORDS);
const OTHER_FIELD = new RegExp(String.raw`${OTHER_HEADING.source}\S*\d\S*`, "gi");
const WRAPPED_HEADING =
  /(product|vehicle|identification|serial)\s*\n\s*(?=identification|number|no\b)/gi;
/** Before a serial's heading, this makes it the serial of one part of the machine. */
const COMPONENT = /\b(?:engine|eng|motor|moteur|transmission|trans|axle|alternator|battery)\b/i;

const AMOUNT = String.raw`\d{1,5}(?:[.,]\d{1,3})?`;
const SMALL_AMOUNT = String.raw`\d{1,3}(?:[.,]\d{1,2})?`;
const UNITS = String.raw`v ?[ad]c|volts?|amps?|m?ah|k?wh?|watts?|k?va|hz|hp|[rbis]pm|/min|min-?1|psi|bar|cfm|nm|mm|cm|kg|lbs?|db|cc`;

/** "18V", "50/60 Hz", "0-2000 RPM". A lone A or V follows a small number, unlike in 44712A. */
const RATING = new RegExp(
  String.raw`(?<![\w-])(?:[ad]c ?)?(?:${AMOUNT}[-/~])*(?:${AMOUNT} ?(?:${UNITS})|${SMALL_AMOUNT} ?[av])(?![\w-])`,
  "gi",
);
const YEAR = String.raw`(?:19|20)\d\d`;
const DATE = new RegExp(
  String.raw`^(?:${YEAR}(?:[-/.]\d\d?){0,2}|(?:\d\d?[-/.]){1,2}${YEAR}|(?:\d\d?[/.]){1,2}\d\d)$`,
);

const WORD = /[a-z\d]+(?:[-/.][a-z\d]+)*/gi;
/** CE and UL are marks of approval, which often stand beside the serial. */
const LETTER_GROUP = /^(?!CE|UL)[A-Z]{1,2}$/;
/** More letters than a later group may have, where they would be the plate's next word. */
const LETTER_PREFIX = /^[A-Z]{1,6}$/;
const SHORTEST_UNHEADED_SERIAL = 4;
const MAX_SERIALS = 6;

export interface PlateSerial {
  text: string;
  /** True when the plate itself calls it the serial number. */
  isHeaded: boolean;
}

function wordsOf(text: string): string[] {
  return text.replace(OTHER_FIELD, " field ").replace(RATING, " rating ").match(WORD) ?? [];
}

function couldBeSerial(word: string): boolean {
  return /\d/.test(word) && !DATE.test(word);
}

/** The number that a text starts with, which may be printed in groups: EKRT 1712 03456. */
function leadingNumberOf(text: string): string {
  const words = wordsOf(text);
  const end = words.findIndex(
    (word, at) => !couldBeSerial(word) && !(at === 0 ? LETTER_PREFIX : LETTER_GROUP).test(word),
  );
  const number = (end === -1 ? words : words.slice(0, end)).join(" ");
  return digitsIn(number) > 0 ? number : "";
}

/** One word right after the heading is the serial, even if it looks like a rating or a year. */
function serialAfterHeading(text: string): string {
  const [word = "", ...more] = text.match(WORD) ?? [];
  return more.length === 0 && digitsIn(word) > 0 ? word : leadingNumberOf(text);
}

/** Which heading a line is, if it holds one kind and no value: "Engine serial no.", "Model". */
function headingOf(line = ""): RegExp | null {
  const [only, ...more] = [SERIAL_HEADING, OTHER_HEADING].filter((kind) => kind.test(line));
  if (!only || more.length > 0 || digitsIn(line) > 0) return null;
  return line.split(only).pop() === "" ? only : null;
}

/** Under a stack of headings, there is no telling which of them a value belongs to. */
function isUnder(kind: RegExp, lines: string[], at: number): boolean {
  return headingOf(lines[at - 1]) === kind && headingOf(lines[at - 2]) === null;
}

/** A wide gap between a serial's letters and its digits can make the reader see two lines. */
function withWrappedDigits(line: string, next = ""): string {
  const [, ...afterHeadings] = line.split(SERIAL_HEADING);
  return LETTER_PREFIX.test(afterHeadings.pop() ?? "") ? `${line} ${next}` : line;
}

interface HeadedSerial {
  text: string;
  beforeHeading: string | undefined;
}

function headedSerialsOf(line: string, at: number, lines: string[]): HeadedSerial[] {
  const parts = withWrappedDigits(line, lines[at + 1]).split(SERIAL_HEADING);
  const beside = parts
    .slice(1)
    .map((part, before) => ({ text: serialAfterHeading(part), beforeHeading: parts[before] }));
  if (!isUnder(SERIAL_HEADING, lines, at)) return beside;

  const beforeHeading = lines[at - 1]?.split(SERIAL_HEADING)[0];
  return [{ text: leadingNumberOf(parts[0] ?? ""), beforeHeading }, ...beside];
}

function isOfComponent({ beforeHeading = "" }: HeadedSerial): boolean {
  return COMPONENT.test(beforeHeading);
}

function otherNumbersOf(line: string, at: number, lines: string[]): string[] {
  return wordsOf(line)
    .slice(isUnder(OTHER_HEADING, lines, at) ? 1 : 0)
    .filter((word) => word.length >= SHORTEST_UNHEADED_SERIAL && couldBeSerial(word));
}

function digitsIn(text: string): number {
  return text.replace(/\D/g, "").length;
}

/** What may be the serial number, likeliest first. Ratings, dates and models are left out. */
export function likelySerials(blocks: readonly string[]): PlateSerial[] {
  const lines = blocks
    .join("\n")
    .replace(WRAPPED_HEADING, "$1 ")
    .split("\n")
    .flatMap((line) => line.trim() || []);
  const headed = lines
    .flatMap(headedSerialsOf)
    .sort((a, b) => Number(isOfComponent(a)) - Number(isOfComponent(b)))
    .flatMap(({ text }) => text || []);
  const others = lines.flatMap(otherNumbersOf).sort((a, b) => digitsIn(b) - digitsIn(a));
  return [...new Set([...headed, ...others])]
    .slice(0, MAX_SERIALS)
    .map((text) => ({ text, isHeaded: headed.includes(text) }));
}
