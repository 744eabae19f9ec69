import { SCHEDULED_TYPES } from "@/domain/due/schedule";
import { fold } from "@/domain/tool-search";

import { type ImportField, SERVICE_FIELDS } from "./columns";
import headingWords from "./heading-words.json";

/** What a word of a heading is about, in English, Spanish or French. */
type Topic = keyof typeof headingWords;

/** How strongly a heading points to each field. */
type Weights = Partial<Record<ImportField, number>>;
const SURE_WEIGHT = 4;

type Rule = [topics: Topic[], weights: Weights];

/** The first rule whose topics are all in a heading decides, so "Tool cost" is a cost and not a tool. */
const RULES: Rule[] = [
  [["other"], {}],
  [["holder"], { crewMember: 3, holder: 2 }],
  [["by"], {}],
  [["moved", "date"], {}],
  ...SCHEDULED_TYPES.flatMap((type): Rule[] => [
    [[type, "interval"], { [SERVICE_FIELDS[type].interval]: 4 }],
    [[type, "next"], { [SERVICE_FIELDS[type].next]: 4 }],
    [[type, "last"], { [SERVICE_FIELDS[type].last]: 4 }],
    [[type, "date"], { [SERVICE_FIELDS[type].last]: 3 }],
    [[type, "cost"], {}],
  ]),
  [["rental", "next"], { returnBy: 4 }],
  [["rental", "end"], { returnBy: 4 }],
  [["rental", "supplier"], { rentedFrom: 4 }],
  [["rental", "from"], { rentedFrom: 4 }],
  [["rental"], {}],
  [["reorder"], { reorderLevel: 4 }],
  [["quantity"], { stockAmount: 4 }],
  [["total"], {}],
  [["cost", "number"], {}],
  [["cost", "account"], {}],
  [["cost"], { cost: 4 }],
  [["value"], { cost: 2 }],
  [["purchase", "from"], { supplier: 4 }],
  [["purchase", "place"], { supplier: 3 }],
  [["purchase", "sum"], { cost: 4 }],
  [["purchase"], { purchasedOn: 4 }],
  [["date"], {}],
  [["serial"], { serialNumber: 4 }],
  [["model", "name"], { model: 3, name: 0.9 }],
  [["model"], { model: 4, name: 0.8 }],
  [["part", "number"], { model: 2 }],
  [["tag"], { tagCode: 4, internalNumber: 0.5 }],
  [["brand"], { brand: 4 }],
  [["supplier"], { supplier: 4 }],
  [["category"], { category: 4 }],
  [["group"], { category: 3 }],
  [["type"], { category: 2.5, name: 0.9 }],
  [["status"], { status: 4 }],
  [["notes"], { description: 2, extra: 1 }],
  [["condition"], { status: 3 }],
  [["vehicle"], { vehicle: 3 }],
  [["job"], { project: 3, holder: 1 }],
  [["yard"], { yard: 3 }],
  [["place"], { holder: 3 }],
  [["person"], { crewMember: 3 }],
  [["name"], { name: 4 }],
  [["description"], { description: 4, name: 2 }],
  [["stock", "moved"], { stockAmount: 4 }],
  [["stock", "number"], { internalNumber: 3 }],
  [["stock", "unit"], { stockUnit: 3 }],
  [["stock"], { stockAmount: 4, name: 0.8 }],
  [["thing", "number"], { internalNumber: 4 }],
  [["unit", "number"], { internalNumber: 3 }],
  [["number"], { internalNumber: 2 }],
  [["unit"], { stockUnit: 3, stockAmount: 1 }],
  [["amount"], { stockAmount: 2, cost: 1 }],
  [["thing"], { name: 3, internalNumber: 0.6 }],
];

/** Any column of text may hold the names, whatever its heading. */
const UNKNOWN: Weights = { name: 0.7 };
const LONGEST_HEADING = 80;

const topicsByWord = new Map<string, string[]>();
for (const [topic, words] of Object.entries(headingWords)) {
  for (const word of words.split(" "))
    topicsByWord.set(word, [...(topicsByWord.get(word) ?? []), topic]);
}

/** Also reads a plural, and two words that are run together, as in "serialno". */
function topicsOfWord(word: string): string[] {
  const forms = [word, word.replace(/s$/, ""), word.replace(/es$/, "")];
  const known = forms.map((form) => topicsByWord.get(form)).find(Boolean);
  if (known) return known;
  for (let cut = 3; cut < word.length - 1; cut += 1) {
    const first = topicsByWord.get(word.slice(0, cut));
    const second = topicsByWord.get(word.slice(cut));
    if (first && second) return [...first, ...second];
  }
  return [];
}

function wordsOf(heading: string): string[] {
  const spaced = heading
    .replace(/(?!^)\(.*\)/, " ")
    .replace(/#|№|\bn\.?[°º]/gi, " number ")
    .replace(/\b([sp])[/.]n\b/gi, "$1n")
    .replace(/\b(on)[ _-]?(hand)/gi, "onhand")
    .replace(/\p{L}+/gu, (word) =>
      topicsByWord.has(fold(word)) ? word : word.replace(/([a-z])([A-Z])/g, "$1 $2"),
    )
    .replace(/['’]/g, " ");
  return fold(spaced).split(" ").filter(Boolean);
}

export interface Heading {
  weights: Weights;
  /** False if no rule speaks of it. */
  isKnown: boolean;
  /** From 1, when the deciding words are its only ones, down towards 0. */
  clarity: number;
  isAbout: (topic: Topic) => boolean;
}

export function readHeading(text: string): Heading {
  const words = text.length > LONGEST_HEADING ? [] : wordsOf(text).map(topicsOfWord);
  const topics = new Set(words.flat());
  const isAbout = (topic: Topic): boolean => topics.has(topic);
  const rule = RULES.find(([needed]) => needed.every(isAbout));
  const expected: string[] = [
    ...(rule?.[0] ?? []),
    "thing",
    "number",
    "name",
    "date",
    "purchase",
    "job",
    "filler",
  ];
  const strays = words.filter((word) => !word.some((topic) => expected.includes(topic)));
  return {
    weights: rule?.[1] ?? UNKNOWN,
    isKnown: rule !== undefined,
    clarity: 1 / (1 + strays.length / 3),
    isAbout,
  };
}

export function isLastNameHeading(text: string): boolean {
  const { isAbout } = readHeading(text);
  return isAbout("surname") || (isAbout("last") && isAbout("name"));
}

/** From 0 to 1. "Serial" is surely a heading, while "Yard" and "Power tools" may well be values. */
export function headingLikeness(text: string): number {
  const { weights, isKnown, clarity } = readHeading(text);
  return isKnown ? (Math.max(1, ...Object.values(weights)) / SURE_WEIGHT) * clarity : 0;
}
