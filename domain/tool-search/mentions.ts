import { fold } from "./fold";

const SHORT_WORD = /^[a-z\d]{1,2}$/;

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
    .sort((a, b) => b.length - a.length);
  return (foldedText) => {
    let unused = ` ${foldedText}`;
    for (const word of longestFirst) {
      const wanted = SHORT_WORD.test(word) ? ` ${word}` : word;
      if (!unused.includes(wanted)) return false;
      unused = unused.replace(wanted, "|");
    }
    return true;
  };
}
