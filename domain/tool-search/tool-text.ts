import { CODE_FIELDS, withoutPadding } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";

import { fold } from "./fold";

const NUMBERED_FIELDS = ["model", ...CODE_FIELDS] as const;

/** The last digit of 18V or 6ft. A lone A to D is not taken for a unit, because of Lot 4A. */
const DIGIT_BEFORE_UNIT = /\d(?=[a-z]{2}|[e-z])/g;
const BEFORE_NUMBER = /(?: no |(?<=[a-z]))(?=\d)/g;

/**
 * All that a tool is found by, as one string, which is the fastest thing to search. It holds the
 * holder, the name, the details and the description, and has a space on both sides of every word.
 */
export interface ToolText {
  tool: Tool;
  /** The names that `text` was made with. They can change while the tool does not. */
  holder: string | undefined;
  /** Where the person who holds it is working. It follows the holder in `text`. */
  place: string | undefined;
  category: string | undefined;
  text: string;
  placeAt: number;
  nameAt: number;
  detailsAt: number;
  descriptionAt: number;
}

/** Folded, and with units set apart, so that 18V and 18 V read the same. */
export function foldWords(text: string): string {
  return fold(text).replace(DIGIT_BEFORE_UNIT, "$& ").trim();
}

/** What a text must include to have these as whole words. */
export function whole(words: string): string {
  return ` ${words} `;
}

/** "t 0042", "t0042" and "t 42", since people leave out a code's punctuation and padding. */
function spellingsOfCode(code: string | null): string[] {
  if (!code) return [];
  const apart = fold(code);
  return [...new Set([apart, apart.replaceAll(" ", ""), withoutPadding(apart)])];
}

/** As written, and with its numbers bare: Pump 01 as "pump 1", Saw No. 3 as "saw 3", M18 as "m 18". */
function spellingsOfName(name: string): string[] {
  const written = foldWords(name);
  const bare = withoutPadding(written).replace(BEFORE_NUMBER, " ");
  return bare === written ? [written] : [written, bare];
}

export function toolTextOf(
  { tool, holder, place, category }: Pick<ToolText, "tool" | "holder" | "place" | "category">,
  learn: (words: string) => void,
): ToolText {
  const holderPart = whole(foldWords(holder ?? ""));
  const placePart = place ? whole(foldWords(place)) : "";
  const name = spellingsOfName(tool.name).map(whole).join("");
  const kind = whole(foldWords([tool.brand, category].join(" ")));
  const codes = whole(NUMBERED_FIELDS.flatMap((field) => spellingsOfCode(tool[field])).join("  "));
  const description = whole(foldWords(tool.description));
  learn(holderPart + placePart + name + kind + description + fold(tool.model ?? ""));

  const text = [holderPart, placePart, name, kind, codes, description].join("");
  const nameAt = holderPart.length + placePart.length;
  return {
    tool,
    holder,
    place,
    category,
    text,
    placeAt: holderPart.length,
    nameAt,
    detailsAt: nameAt + name.length,
    descriptionAt: text.length - description.length,
  };
}

export function holderIn({ text, placeAt }: ToolText): string {
  return text.slice(0, placeAt);
}

export function placeIn({ text, placeAt, nameAt }: ToolText): string {
  return text.slice(placeAt, nameAt);
}

export function nameIn({ text, nameAt, detailsAt }: ToolText): string {
  return text.slice(nameAt, detailsAt);
}

/** The brand, category, model and codes. */
export function detailsIn({ text, detailsAt, descriptionAt }: ToolText): string {
  return text.slice(detailsAt, descriptionAt);
}
