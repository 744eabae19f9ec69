import { withoutPadding } from "@/domain/tools/codes";

import { detailsIn, holderIn, nameIn, placeIn, type ToolText, whole } from "./tool-text";
import type { Vocabulary } from "./vocabulary";

/* What each word of a query asks of a tool. All words and names here are folded. */

export const SHORT_NUMBER = /^\d\d?$/;
/** One or two characters are inside nearly every tool's text, and 1/2 is not the end of 11/2. */
const ONLY_STARTS_WORDS = /^([a-z\d]{1,2}|\d+[./]\d+)$/;
/** What tells namesakes apart: the 3 of Drill 3, the B of Building B, the 4A of Lot 4A. */
const NUMBERING = /^([a-z]|[a-z]?\d+[a-z]?)$/;
const DIGIT = /\d/;

/** The names in a company, whether or not a tool refers to them. Each is wrapped by `whole`. */
export interface Names {
  people: string[];
  /** The people and the places. */
  holders: string[];
  /** The same in the same order, with Lot 04 as "lot 4". */
  unpaddedHolders: string[];
  categories: string[];
}

export interface SearchIndex {
  tools: ToolText[];
  names: Names;
  vocabulary: Vocabulary;
}

type Test = (tool: ToolText) => boolean;

function isWordOf(names: string[], words: string): boolean {
  const wanted = whole(words);
  return names.some((name) => name.includes(wanted));
}

/** "Lot 5" names a place if there is a Lot 4, and "Building C" does if there is a Building A. */
function isNumberedLikeHolder([word = "", numbering = ""]: string[], holders: string[]): boolean {
  if (NUMBERING.test(word) || !NUMBERING.test(numbering)) return false;
  return holders.some((name) => {
    const next = name.split(whole(word))[1]?.split(" ")[0] ?? "";
    return NUMBERING.test(next) && DIGIT.test(next) === DIGIT.test(numbering);
  });
}

/** The most words, from the first on, that read as a holder's name. One word alone never does. */
function leadingHolderName(words: string[], { holders, unpaddedHolders }: Names): string[] {
  for (let count = words.length; count > 0; count--) {
    const phrase = words.slice(0, count).join(" ");
    if (phrase.includes(" ") && isWordOf(unpaddedHolders, withoutPadding(phrase)))
      return words.slice(0, count);
  }
  return isNumberedLikeHolder(words, holders) ? words.slice(0, 2) : [];
}

/** Lot 4 is not Lot 4 North. It is Lot 04, unless there is a Lot 4 too. */
function holdersMeantBy(phrase: string, { holders, unpaddedHolders }: Names): string[] {
  if (holders.includes(whole(phrase))) return [whole(phrase)];
  const unpadded = whole(withoutPadding(phrase));
  const namesakes = holders.filter((_, at) => unpaddedHolders[at] === unpadded);
  if (namesakes.length > 0) return namesakes;
  return holders.filter((_, at) => unpaddedHolders[at]?.includes(unpadded));
}

/** The holder's tools, and tools that are called so themselves. */
function holderTest(phrase: string, names: Names): Test {
  const wanted = whole(phrase);
  const meant = holdersMeantBy(phrase, names);
  const words = phrase.split(" ");
  const plainWord = words.find((word) => !DIGIT.test(word)) ?? "";
  return (tool) =>
    tool.text.includes(plainWord) &&
    (meant.includes(holderIn(tool)) ||
      meant.includes(placeIn(tool)) ||
      detailsIn(tool).includes(wanted) ||
      words.every((word) => nameIn(tool).includes(whole(word))));
}

/** A tool has the word if its text includes one of these. */
function spellingsOf(word: string, { names, vocabulary }: SearchIndex): string[] {
  if (SHORT_NUMBER.test(word)) return [whole(word)];
  // Tim is not looked for inside Multimeter.
  if (isWordOf(names.people, word)) return [` ${word}`];

  const joined = word.replaceAll(" ", "");
  return [
    ONLY_STARTS_WORDS.test(joined) ? ` ${joined}` : joined,
    ...(joined === word ? [] : [` ${word}`]),
    ...vocabulary.otherFormsOf(word).map((form) => `${form} `),
  ];
}

/** Runs for every tool at each keystroke, so the usual one or two spellings are spared a loop. */
function includesAny(spellings: string[]): Test {
  const [first = "", second = ""] = spellings;
  if (spellings.length === 1) return ({ text }) => text.includes(first);
  if (spellings.length === 2) return ({ text }) => text.includes(first) || text.includes(second);
  return ({ text }) => spellings.some((spelling) => text.includes(spelling));
}

function wordTest(word: string, index: SearchIndex): Test {
  const spellings = spellingsOf(word, index);
  const hasWord = includesAny(spellings);
  if (!isWordOf(index.names.holders, word)) return hasWord;

  // Where there is a Dan, "dan" does not mean Dana, or "danger" in a description.
  const wanted = whole(word);
  return (tool) =>
    hasWord(tool) &&
    (tool.text.includes(wanted) ||
      spellings.some((spelling) => (nameIn(tool) + detailsIn(tool)).includes(spelling)));
}

/** Where a tool is called Drill 3, "drill 3" does not mean a drill with a 3 anywhere else. */
function numberingTest(previous: string, word: string, tools: ToolText[]): Test | null {
  if (previous === "" || !NUMBERING.test(word)) return null;

  const pair = whole(`${previous} ${word}`);
  const wanted = whole(word);
  if (!tools.some((tool) => nameIn(tool).includes(pair))) return null;
  return (tool) => nameIn(tool).includes(wanted);
}

/** True for "Bob" or "Lot 4", which are not misread codes even when they find nothing. */
export function namesHolder(words: string[], names: Names): boolean {
  return isWordOf(names.holders, words.join(" ")) || leadingHolderName(words, names).length > 0;
}

/** The tools that have every word, in the order of the index. */
export function toolsWith(words: string[], index: SearchIndex): ToolText[] {
  const { names } = index;
  let found = index.tools;
  let at = 0;
  while (at < words.length && found.length > 0) {
    const holderName = leadingHolderName(words.slice(at), names);
    if (holderName.length > 0) {
      found = found.filter(holderTest(holderName.join(" "), names));
      at += holderName.length;
    } else {
      const [previous, word] = [words[at - 1] ?? "", words[at] ?? ""];
      found = found.filter(numberingTest(previous, word, found) ?? wordTest(word, index));
      at++;
    }
  }
  return found;
}
