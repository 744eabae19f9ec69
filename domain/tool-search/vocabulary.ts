import { halvesOf, isOneTypoFrom, startsWithinOneTypo } from "@/domain/typos";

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

      const { head, tail } = halvesOf(typed);
      const isNear = typed.length < SHORTEST_MISSPELLED_START ? isOneTypoFrom : startsWithinOneTypo;
      return words
        .filter((word) => word.startsWith(head) || word.includes(tail))
        .filter((word) => isNear(word, typed));
    },
  };
}
