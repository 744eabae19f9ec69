import { type CodeField, codesOf, type ToolCodes } from "@/domain/tools/codes";

import { type Label, readLabel } from "./label";

interface StoredLabel extends Label {
  field: CodeField;
}

type Rule = (scanned: Label, stored: StoredLabel[]) => boolean;

const isExact: Rule = (scanned, stored) => stored.some(({ exact }) => exact === scanned.exact);

/** A100B and C100D both match 100, but not each other. */
const isSameLabel: Rule = (scanned, stored) =>
  stored.some(
    ({ body, spellings, unguarded }) =>
      spellings.some((spelling) => scanned.spellings.includes(spelling)) ||
      unguarded === scanned.body ||
      body === scanned.unguarded,
  );

/** Makers number each product apart, so one serial on two products is two tools. */
function isOtherProduct({ product }: Label, stored: Label[]): boolean {
  const products = stored.flatMap((label) => (label.serial && label.product) ?? []);
  return product !== null && products.length > 0 && !products.includes(product);
}

/** One side is a label with several fields, and the other is the serial number inside it. */
const isSameSerial: Rule = (scanned, stored) =>
  !isOtherProduct(scanned, stored) &&
  stored.some(
    ({ field, body, serial }) =>
      serial === (scanned.serial ?? scanned.body) ||
      (field === "serialNumber" && body === scanned.serial),
  );

const SUREST_FIRST = [isExact, isSameLabel, isSameSerial];

/** Two labels that any rule matches share one of these, so an index needs no others. */
export function keysOf({ spellings, unguarded, serial }: Label): string[] {
  const inner = serial ?? unguarded;
  return inner ? [...spellings, inner] : spellings;
}

/** The tools that match by the surest rule that any of them meets. */
export function bestMatches<Item extends ToolCodes>(scanned: Label, tools: Item[]): Item[] {
  const candidates = tools.map((tool) => ({
    tool,
    stored: codesOf(tool).map(({ field, code }) => ({ field, ...readLabel(code) })),
  }));
  for (const rule of SUREST_FIRST) {
    const matching = candidates.filter(({ stored }) => rule(scanned, stored));
    if (matching.length > 0) return matching.map(({ tool }) => tool);
  }
  return [];
}
