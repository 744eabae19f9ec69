import { halvesOf, isOneTypoFrom, startsWithinOneTypo } from "@/domain/typos";

const SHORTEST_WORD = 3;
/** Any shorter, and nearly every word starts within one typo of what was typed. */
const SHORTEST_MISSPELLED_START = 5;
const DIGIT = /\d/;
const NUMBER = /^\d+$/;

/** How English and Spanish words end in the singular and in the plural. */
const ENDINGS = [
  ["", "s"],
  ["", "es"],
  ["y", "ies"],
  ["f", "ves"],
  ["fe", "ves"],
  ["z", "ces"],
] as const;

/** The words of a company's tools. It holds no numbers: 4471 is not a misspelling of 4472. */
export interface Vocabulary {
  learn: (foldedText: string) => void;
  /** The known singulars of a plural, and the known plurals that don't start with their singular. */
  otherFormsOf(word: string): string[];
  /** What `typed` is most likely a slip for. Nothing if it is known as it stands. */
  correctionOf(typed: string): string | undefined;
}

function possibleFormsOf(word: string): string[] {
  const swap = (from: string, to: string): string[] =>
    from !== "" && word.endsWith(from) ? [word.slice(0, -from.length) + to] : [];
  return ENDINGS.flatMap(([one, many]) => [...swap(many, one), ...swap(one, many)]).filter(
    (form) => form.length >= SHORTEST_WORD,
  );
}

export function createVocabulary(): Vocabulary {
  const uses = new Map<string, number>();
  const words: string[] = [];
  let allWords = "";

  const usesOf = (word: string): number => uses.get(word) ?? 0;
  const otherFormsOf = (word: string): string[] =>
    possibleFormsOf(word).filter((form) => allWords.includes(`${form} `));

  /** A whole word comes before the start of a longer one, and a common word before a rare one. */
  function nearestTo(typed: string): string | undefined {
    if (DIGIT.test(typed)) return undefined;

    const { head, tail } = halvesOf(typed);
    const near = words
      .filter((word) => word.startsWith(head) || word.includes(tail))
      .filter((word) => startsWithinOneTypo(word, typed))
      .sort((a, b) => usesOf(b) - usesOf(a));
    const wholeWord = near.find((word) => isOneTypoFrom(word, typed));
    return typed.length < SHORTEST_MISSPELLED_START ? wholeWord : (wholeWord ?? near[0]);
  }

  /** "table saw" for tablesaw, and "lot 4" for lot4. */
  function withMissingSpace(typed: string): string | undefined {
    for (let at = SHORTEST_WORD; at < typed.length; at++) {
      const [first, second] = [typed.slice(0, at), typed.slice(at)];
      if (uses.has(first) && (uses.has(second) || NUMBER.test(second))) return `${first} ${second}`;
    }
    return undefined;
  }

  return {
    learn(foldedText) {
      for (const word of foldedText.split(" ")) {
        if (word.length < SHORTEST_WORD) continue;
        if (!uses.has(word)) {
          if (DIGIT.test(word)) continue;
          words.push(word);
          allWords += `${word} `;
        }
        uses.set(word, usesOf(word) + 1);
      }
    },

    otherFormsOf,

    correctionOf(typed) {
      const isKnown = allWords.includes(typed) || otherFormsOf(typed).length > 0;
      if (isKnown || typed.length < SHORTEST_WORD) return undefined;
      return (
        nearestTo(typed) ??
        withMissingSpace(typed) ??
        possibleFormsOf(typed).map(nearestTo).find(Boolean)
      );
    },
  };
}
