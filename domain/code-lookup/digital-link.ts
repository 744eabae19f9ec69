import { ASSET_NUMBERS, checkFields, type Gs1Field, type Gs1Fields, inPairs, PRODUCT } from "./gs1";

const LINK_PARTS = /^https?:\/\/[^/?#]+\/([^?#]*)(.*)$/i;

/** The first edition of the standard allowed these in place of the numbers. */
const SHORT_NAMES = new Map([
  ["gtin", "01"],
  ["lot", "10"],
  ["ser", "21"],
  ["cpv", "22"],
  ["grai", "8003"],
  ["giai", "8004"],
]);

/** An asset number starts with its company's prefix, unlike the 17 in /8004/17. */
const COMPANY_PREFIX = /^\d{6}/;

function toAi(name: string): string {
  return SHORT_NAMES.get(name.toLowerCase()) ?? name;
}

/** One that is not GS1's is kept whole, since it may be all that tells two tags apart. */
function toField(parameter: string): Gs1Field {
  const [, ai, value] = /^(\d{2,4})=(.+)$/.exec(parameter) ?? [];
  return ai && value ? [ai, value] : [`?${parameter}`, parameter];
}

function percentDecoded(fields: Gs1Field[]): Gs1Field[] | null {
  try {
    return fields.map(([name, value]) => [toAi(name), decodeURIComponent(value)]);
  } catch {
    return null;
  }
}

/** A GS1 label written as a link: https://id.example/01/00712345000125/21/AB77. */
export function parseDigitalLink(text: string): Gs1Fields | null {
  const [, path = "", afterPath = ""] = LINK_PARTS.exec(text) ?? [];
  const segments = path.split("/").filter(Boolean);
  const start = segments.findIndex(
    (segment, at) =>
      [PRODUCT, ...ASSET_NUMBERS].includes(toAi(segment)) &&
      COMPANY_PREFIX.test(segments[at + 1] ?? ""),
  );
  if (start === -1) return null;

  const parameters = afterPath.split(/[?&#]/).filter(Boolean).map(toField);
  const fields = percentDecoded([...inPairs(segments.slice(start)), ...parameters]);
  return fields && checkFields(fields);
}
