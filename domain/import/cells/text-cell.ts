import { fold } from "@/domain/tool-search";

const LONGEST_FILLER = 30;
const FILLER =
  /^(n ?[ad]|s ?[nod]|s m|nil|null|none|unknown|unk|unassigned|tb[acd]|x{2,}|(no|not|sin|sans) (serial|tag|number|brand|model|known|available|applicable|assigned|aplica|tiene|serie|numero|marca|modelo|asignar|datos?|objet)( number)?|ningun[oa]|desconocid[oa]|aucune?|inconnue?|neant)?$/;
const CODE_FILLER =
  /^(x|0+|no|missing|various|varios|illegible|ilegible|unreadable|worn off|pending|pendiente)$/i;

/** An empty cell, or what people write where there is nothing to write: "N/A", "-", "xxx". */
export function isFiller(text: string): boolean {
  return text.length <= LONGEST_FILLER && FILLER.test(fold(text).trim());
}

/** Means nothing as a code, though it could as an amount or a status. */
export function isCodeFiller(text: string): boolean {
  return CODE_FILLER.test(text);
}

/** Stands for the cell above it. */
export function isDitto(text: string): boolean {
  return /^(["“”〃]|ditto|[ií]dem|same( as above)?)\.?$/i.test(text);
}

/** Some keyboards type 1,250 as the full-width １，２５０. */
export function inNormalWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize("NFKC"));
}

/** The start of a text, to the end of a word if it can be. */
export function shortened(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const lastSpace = text.lastIndexOf(" ", limit);
  return text
    .slice(0, lastSpace > limit / 2 ? lastSpace : limit)
    .replace(/[\s,;\uD800-\uDBFF]$/, "");
}
