const NUMBER_WORD = String.raw`(?:\s*(?:number|num|no|nr|n[°º])(?![a-z])\.?)?`;
const SERIAL_WORDS = String.raw`seriennummer|serien-?|serial|s[eé]rie|ser\.?|s\s?[/.]\s?no?\.?|sn`;
const OTHER_WORDS = String.raw`mod[eè]l[eo]?|mod|m/n|type?|cat(?:alog)?|part|p/n|item|art|sku|lot|batch|date(?: code)?|mfg|mfd|year|pat(?:ent)?`;

/** A heading stands apart from its value: SN4471 and SN-4471 are serials that start with SN. */
function heading(words: string): RegExp {
  return new RegExp(String.raw`(?<![\w-])(?:${words})\.?${NUMBER_WORD}(?:[\s:#.]+|$)`, "i");
}
const SERIAL_HEADING = heading(SERIAL_WORDS);
const OTHER_HEADING = heading(OTHER_WORDS);
const OTHER_FIELD = new RegExp(String.raw`${OTHER_HEADING.source}\S*\d\S*`, "gi");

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
const LETTER_GROUP = /^[A-Z]{1,2}$/;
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

/** The number that a text starts with, which may be printed in groups: G73AD 1712 03456. */
function leadingNumberOf(text: string): string {
  const words = wordsOf(text);
  const end = words.findIndex((word) => !couldBeSerial(word) && !LETTER_GROUP.test(word));
  const number = (end === -1 ? words : words.slice(0, end)).join(" ");
  return digitsIn(number) > 0 ? number : "";
}

/** One word right after the heading is the serial, even if it looks like a rating or a year. */
function serialAfterHeading(text: string): string {
  const [word = "", ...more] = text.match(WORD) ?? [];
  return more.length === 0 && digitsIn(word) > 0 ? word : leadingNumberOf(text);
}

function isOnly(pattern: RegExp, line = ""): boolean {
  return line !== "" && line.replace(pattern, "") === "";
}

/** Under a stack of headings, there is no telling which of them a value belongs to. */
function isUnder(pattern: RegExp, lines: string[], at: number): boolean {
  const isStacked = isOnly(SERIAL_HEADING, lines[at - 2]) || isOnly(OTHER_HEADING, lines[at - 2]);
  return isOnly(pattern, lines[at - 1]) && !isStacked;
}

function headedSerialsOf(line: string, at: number, lines: string[]): string[] {
  const [, ...afterHeadings] = line.split(SERIAL_HEADING);
  const under = isUnder(SERIAL_HEADING, lines, at) ? leadingNumberOf(line) : "";
  return [under, ...afterHeadings.map(serialAfterHeading)].filter(Boolean);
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
  const lines = blocks.flatMap((block) => block.split("\n")).flatMap((line) => line.trim() || []);
  const headed = lines.flatMap(headedSerialsOf);
  const others = lines.flatMap(otherNumbersOf).sort((a, b) => digitsIn(b) - digitsIn(a));
  return [...new Set([...headed, ...others])]
    .slice(0, MAX_SERIALS)
    .map((text) => ({ text, isHeaded: headed.includes(text) }));
}
