const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['\u2019]/g;

/** A point or slash between digits stays, so that 1/2 and 1.2 are not found by 12. */
const SEPARATORS = /[\s!-\-:-@[-`{-~\u2010-\u201f]+|[./](?!\d)|(?<!\d)[./]/g;

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

function withoutAccents(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text;
  return text
    .normalize("NFD")
    .replace(ACCENTS, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Text as search compares it: lower case, no accents, and spaces for punctuation. */
export function fold(text: string): string {
  return withoutAccents(text.toLowerCase()).replace(APOSTROPHES, "").replace(SEPARATORS, " ");
}
