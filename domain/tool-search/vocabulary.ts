const SHORTEST_MISSPELLED_WORD = 3;
/** Any shorter, and nearly every word starts within one typo of what was typed. */
const SHORTEST_MISSPELLED_START = 5;
const DIGIT = /\d/;

/** The words of a company's tools. It holds no numbers: 4471 is not a misspelling of 4472. */
export interface Vocabulary {
  learn(foldedText: string): void;
  /** Known words that `typed` may be a slip for. None if it is part of a known word as it is. */
  correctionsOf(typed: string): string[];
}

/** One wrong, extra or missing letter, or two swapped. `known` may go on past what was typed. */
function startsWithinOneTypo(known: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === known[at]) at++;

  const isSwap = typed[at] === known[at + 1] && typed[at + 1] === known[at];
  return (
    known.startsWith(typed.slice(at + 1), at + 1) ||
    known.startsWith(typed.slice(at + 1), at) ||
    known.startsWith(typed.slice(at), at + 1) ||
    (isSwap && known.startsWith(typed.slice(at + 2), at + 2))
  );
}

/** The closing space makes the two words end together. */
function isOneTypoFrom(known: string, typed: string): boolean {
  return startsWithinOneTypo(`${known} `, `${typed} `);
}

export function createVocabulary(): Vocabulary {
  const seen = new Set<string>();
  const words: string[] = [];
  let allWords = "";

  return {
    learn(foldedText) {
      for (const word of foldedText.split(" ")) {
        if (seen.has(word) || DIGIT.test(word)) continue;
        seen.add(word);
        words.push(word);
        allWords += ` ${word}`;
      }
    },

    correctionsOf(typed) {
      if (typed.length < SHORTEST_MISSPELLED_WORD || DIGIT.test(typed)) return [];
      if (allWords.includes(typed)) return [];

      // One typo leaves one half of a word whole, which rules out most words cheaply.
      const middle = Math.floor(typed.length / 2);
      const head = typed.slice(0, middle);
      const tail = typed.slice(middle + 1);
      const isNear = typed.length < SHORTEST_MISSPELLED_START ? isOneTypoFrom : startsWithinOneTypo;
      return words
        .filter((word) => word.startsWith(head) || word.includes(tail))
        .filter((word) => isNear(word, typed));
    },
  };
}
