const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['\u2019]/g;
const FRACTIONS = /[¼-¾⅐-⅞]/g;
const MARKS = /[™®©°′″]/g;

/** A point or slash between digits stays, so that 1/2 and 1.2 are not found by 12. */
const SEPARATORS = /(?:[\s\x00-\-:-@[-`{-~\u2010-\u201f]|[./](?!\d)|(?<!\d)[./])+/g;

/** Characters that Unicode does not take apart into plain ones. */
const PLAIN_CHARACTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  "×": "x",
  "\u2044": "/",
};
const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_CHARACTERS).join("")}]`, "g");

function inPlainCharacters(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(MARKS, " ")
    .replace(FRACTIONS, " $&")
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(SPECIAL_CHARACTERS, (character) => PLAIN_CHARACTERS[character] ?? character);
}

/** Text as search compares it: lower case, no accents, 4 1/2 for 4½, and spaces for punctuation. */
export function fold(text: string): string {
  return inPlainCharacters(text).replace(APOSTROPHES, "").replace(SEPARATORS, " ");
}
