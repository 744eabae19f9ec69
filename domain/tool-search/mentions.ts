import { withoutPadding } from "@/domain/tools/codes";

import { fold } from "./fold";

const SHORT_WORD = /^[a-z\d]{1,2}$/;
const STARTS_WITH_DIGIT = /^\d/;

/** The 4 of "Lot 4" is also found in "Lot 04". */
function patternOf(word: string): string | RegExp {
  if (!SHORT_WORD.test(word)) return word;
  return STARTS_WITH_DIGIT.test(word) ? new RegExp(` 0*${withoutPadding(word)}`) : ` ${word}`;
}

/**
 * For a short list, such as the crew: every searched word is in the text, and a short one starts a
 * word. No part of the text counts twice, so the B of "Building B" is not found in "Building A".
 */
export function mentions(text: string, search: string): boolean {
  return mentionTest(search)(fold(text));
}

/** As `mentions`, for a long list whose texts are folded already. */
export function mentionTest(search: string): (foldedText: string) => boolean {
  const longestFirst = fold(search)
    .split(" ")
    .sort((a, b) => b.length - a.length)
    .map(patternOf);
  return (foldedText) => {
    let unused = ` ${foldedText}`;
    for (const wanted of longestFirst) {
      const rest = unused.replace(wanted, "|");
      if (rest === unused) return false;
      unused = rest;
    }
    return true;
  };
}
