import { halvesOf, isOneTypoFrom } from "@/domain/typos";

import { isLink, type Label } from "./label";
import { EDGE, type Line, type ShapeList } from "./shape-list";

/* A code's shape is what a tired eye takes in: no punctuation, and look-alike characters as one. */

const LOOK_ALIKES: Record<string, string> = {
  o: "0",
  q: "0",
  i: "1",
  l: "1",
  z: "2",
  s: "5",
  g: "6",
  b: "8",
};
const LOOK_ALIKE = new RegExp(`[${Object.keys(LOOK_ALIKES).join("")}]`, "g");
const PUNCTUATION = /^https?:|[\s\x00-/:-@[-`{-~\u2010-\u2015]+/g;
const PADDING_ZEROS = /(?<!\d)0+(?=\d)/g;
const WORD = /[\w-]*\d[\w-]*/g;

const SHORTEST_PIECE = 3;
const SHORTEST_INNER_CODE = 4;
/** Any shorter, and a code is one slip from dozens of others. */
const SHORTEST_MISTYPED_CODE = 5;
const MAX_WORDS = 6;

function shapeOf(code: string): string {
  return code.replace(PUNCTUATION, "").replace(LOOK_ALIKE, (letter) => LOOK_ALIKES[letter] ?? "");
}

/** With and without padding, so that T-42 and T-0042 share one. */
function shapesOf(code: string | null | undefined): string[] {
  if (!code) return [];
  const unpadded = code.replace(PADDING_ZEROS, "");
  return (unpadded === code ? [code] : [code, unpadded]).map(shapeOf).filter(Boolean);
}

/** The parts of a longer text that hold a digit: 17 in a link, DW-4471 in "S/N DW-4471". */
function wordsOf(body: string): string[] {
  return (body.match(WORD) ?? []).filter((word) => word !== body).slice(-MAX_WORDS);
}

/** The shapes that a stored code is found by. A link's last number is often printed beside it. */
export function storedShapesOf({ body, serial }: Label): string[] {
  const inner = serial ?? (isLink(body) ? wordsOf(body).pop() : null);
  return shapesOf(body).concat(shapesOf(inner));
}

type Guess = <Item>(list: ShapeList<Item>, shape: string) => Line<Item>[];

const sameShape: Guess = (list, shape) => list.containing(EDGE + shape + EDGE);

/** Half a serial. People mostly read out its end, and the less is missing the likelier it is. */
const partOfCode: Guess = (list, part) => {
  if (part.length < SHORTEST_PIECE) return [];
  return list
    .containing(part)
    .sort(
      (a, b) =>
        Number(b.shape.endsWith(part)) - Number(a.shape.endsWith(part)) ||
        a.shape.length - b.shape.length,
    );
};

/** A stored code with more before or after it, such as a maker's prefix or a check character. */
const codeWithExtras: Guess = (list, given) => {
  if (given.length <= SHORTEST_INNER_CODE) return [];
  return [
    ...list.containing(given.slice(-SHORTEST_INNER_CODE) + EDGE),
    ...list.containing(EDGE + given.slice(0, SHORTEST_INNER_CODE)),
  ].filter(({ shape }) => given.includes(shape));
};

const oneSlip: Guess = (list, given) => {
  if (given.length < SHORTEST_MISTYPED_CODE) return [];
  const { head, tail } = halvesOf(given);
  return [...list.containing(tail + EDGE), ...list.containing(EDGE + head)].filter(({ shape }) =>
    isOneTypoFrom(shape, given),
  );
};

/** Items with a code like this one, likeliest first. Lazy, since few are ever wanted. */
export function* guessesFor<Item>(list: ShapeList<Item>, label: Label): Generator<Line<Item>> {
  const { body, serial, product, unguarded } = label;
  const parts = (serial ?? product) ? [serial, product] : [unguarded, ...wordsOf(body)];
  for (const shape of new Set([body, ...parts].flatMap(shapesOf))) yield* sameShape(list, shape);

  // Nobody types a link or a GS1 label, so one that differs a little is simply another tool's.
  if (isLink(body) || serial) return;
  for (const guess of [partOfCode, codeWithExtras, oneSlip]) yield* guess(list, shapeOf(body));
}
