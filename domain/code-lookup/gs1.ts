import { hasCheckDigit, toGtin } from "./gtin";

/* A GS1 label is a list of fields, each named by a number: its application identifier, or AI. */

export type Gs1Fields = ReadonlyMap<string, string>;
export type Gs1Field = [ai: string, value: string];

/** Ends a field of variable length. */
export const GROUP_SEPARATOR = "\x1d";

export const PRODUCT = "01";
export const SERIAL = "21";
export const ASSET_NUMBERS = ["8003", "8004"];
const CONTAINER = "00";

/** An AI's first two digits give its length, and its value's length where that is fixed. */
const LAYOUTS: { starts: RegExp; ai: number; value?: number }[] = [
  { starts: /^00/, ai: 2, value: 18 },
  { starts: /^0[1-3]/, ai: 2, value: 14 },
  { starts: /^1[1-9]/, ai: 2, value: 6 },
  { starts: /^20/, ai: 2, value: 2 },
  { starts: /^3[1-6]\d\d/, ai: 4, value: 6 },
  { starts: /^41\d/, ai: 3, value: 13 },
  { starts: /^(10|21|22|30|37|9\d)/, ai: 2 },
  { starts: /^(2[3-5]|40|42|71)\d/, ai: 3 },
  { starts: /^(39|43|70|72|8[0-2])\d\d/, ai: 4 },
];

const BRACKETED_AI = /[([](\d{2,4})[)\]]/;
const DIGITS = /^\d+$/;

/** Any number of fixed-length fields, then at most one that takes the rest. */
function splitRun(run: string): Gs1Field[] | null {
  const fields: Gs1Field[] = [];
  let rest = run;
  while (rest !== "") {
    const layout = LAYOUTS.find(({ starts }) => starts.test(rest));
    if (!layout) return null;

    const end = layout.value ? layout.ai + layout.value : rest.length;
    const value = rest.slice(layout.ai, end);
    if (layout.value && !(value.length === layout.value && DIGITS.test(value))) return null;
    fields.push([rest.slice(0, layout.ai), value]);
    rest = rest.slice(end);
  }
  return fields;
}

/** ["01", "a", "21", "b"] as two fields. */
export function inPairs(parts: string[]): Gs1Field[] {
  return parts.flatMap((ai, at): Gs1Field[] => (at % 2 === 0 ? [[ai, parts[at + 1] ?? ""]] : []));
}

/** Null if a field is empty or has two values, or if the product's check digit is wrong. */
export function checkFields(list: Gs1Field[]): Gs1Fields | null {
  const fields = new Map(list);
  if (list.some(([ai, value]) => value === "" || value !== fields.get(ai))) return null;

  const product = fields.get(PRODUCT);
  if (product === undefined) return fields.size > 0 ? fields : null;
  const gtin = toGtin(product.replaceAll(" ", ""));
  return gtin ? fields.set(PRODUCT, gtin) : null;
}

/** As printed under the bars: (01)00712345000125(21)AB77. */
export function parseBracketed(text: string): Gs1Fields | null {
  const [before, ...parts] = text.split(BRACKETED_AI);
  if (before !== "") return null;
  return checkFields(inPairs(parts.map((part) => part.replace(GROUP_SEPARATOR, "").trim())));
}

function namesSomething(fields: Gs1Fields): boolean {
  const container = fields.get(CONTAINER);
  if (container) return hasCheckDigit(container);
  return [PRODUCT, ...ASSET_NUMBERS].some((ai) => fields.has(ai));
}

/**
 * As held in the bars: 010071234500012521AB77. Unless the scanner marked it as GS1, it must name a
 * product or an asset, or the plain number 2112345 would read as serial 12345.
 */
export function parseElements(text: string, isMarked: boolean): Gs1Fields | null {
  const runs = text.split(GROUP_SEPARATOR).map(splitRun);
  if (!runs.every((run) => run !== null)) return null;

  const fields = checkFields(runs.flat());
  return fields && (isMarked || runs.length > 1 || namesSomething(fields)) ? fields : null;
}

export function toBracketed(fields: Iterable<Gs1Field>): string {
  return Array.from(fields, ([ai, value]) => `(${ai})${value}`).join("");
}

/** The same for every print of one item's label: a lot or date beside a serial adds nothing. */
export function identityOf(fields: Gs1Fields): string {
  const all = [...fields].sort();
  if (fields.has(PRODUCT) && fields.has(SERIAL)) {
    return toBracketed(all.filter(([ai]) => ai === PRODUCT || ai === SERIAL));
  }
  const assetNumbers = all.filter(([ai]) => ASSET_NUMBERS.includes(ai));
  return toBracketed(assetNumbers.length > 0 ? assetNumbers : all);
}
