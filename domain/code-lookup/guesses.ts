import { normalizeCode, withoutPadding } from "@/domain/tools/codes";
import { halvesOf, isOneTypoFrom } from "@/domain/typos";

import { gtinsOf } from "./gtin";
import { hasIsoHeader } from "./iso-15434";
import type { Label } from "./label";
import { codesInLink, isLink } from "./link";
import { EDGE, type Line, type ShapeList } from "./shape-list";

/* A code's shape is the code without punctuation, and with look-alikes such as O and 0 made one. */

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
const DIGIT = /\d/;
const WORD = /[\w-]*\d[\w-]*/g;

const SHORTEST_PIECE = 3;
const SHORTEST_INNER_CODE = 4;
/** Any shorter, and a code is one slip from dozens of others. */
const SHORTEST_MISTYPED_CODE = 5;
const MAX_WORDS = 6;

/** EKRT 1048821 and EKRT-1048821, but not a look-alike such as EKRT 1O48821. */
export function differOnlyInPunctuation(a: string, b: string): boolean {
  return normalizeCode(a).replace(PUNCTUATION, "") === normalizeCode(b).replace(PUNCTUATION, "");
}

function shapeOf(code: string): string {
  return code.replace(PUNCTUATION, "").replace(LOOK_ALIKE, (letter) => LOOK_ALIKES[letter] ?? "");
}

/** With and without padding, so that T-42 and T-0042 share one. */
function shapesOf(code: string | null | undefined): string[] {
  if (!code) return [];
  const unpadded = withoutPadding(code);
  return (unpadded === code ? [code] : [code, unpadded]).map(shapeOf).filter(Boolean);
}

/** The parts of a longer text that hold a digit: DW-4471 in "S/N DW-4471". */
function wordsOf(body: string): string[] {
  return (body.match(WORD) ?? []).filter((word) => word !== body).slice(-MAX_WORDS);
}

function partsOfLink(link: string): string[] {
  return codesInLink(link).slice(0, MAX_WORDS).map(normalizeCode);
}

/**
 * A label printer makes a retail barcode of a tag's number by padding it with zeros and adding a
 * check digit. These are the numbers that it may have been given, longest first.
 */
function numbersPrintedAs(barcode: string): string[] {
  if (gtinsOf(barcode).length === 0) return [];
  const padded = barcode.slice(0, -1);
  const zeros = padded.length - withoutPadding(padded).length;
  return Array.from({ length: zeros + 1 }, (_, dropped) => padded.slice(dropped));
}

/** The shapes that a stored code is found by. The number inside one is often printed beside it. */
export function storedShapesOf({ body, serial }: Label): string[] {
  const inner = isLink(body)
    ? partsOfLink(body).find((part) => DIGIT.test(part))
    : numbersPrintedAs(body).pop();
  return shapesOf(body).concat(shapesOf(serial ?? inner));
}

/** The codes that a label may hold among other things, likeliest first. */
function innerCodesOf({ body, serial, product, unguarded }: Label): (string | null)[] {
  if (serial ?? product) return [serial, product];
  if (!isLink(body)) return [unguarded, ...wordsOf(body)];

  const parts = partsOfLink(body);
  return [...parts, ...parts.flatMap(wordsOf)];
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

/** A keyboard-style scanner drops an ISO label's separators, so any S in it may start the serial. */
function afterSerialTags<Item>(list: ShapeList<Item>, body: string): Line<Item>[] {
  return Array.from(body.matchAll(/s/g), ({ index }) => shapeOf(body.slice(index + 1)))
    .filter((rest) => rest.length >= SHORTEST_INNER_CODE)
    .flatMap((rest) =>
      list
        .containing(EDGE + rest.slice(0, SHORTEST_INNER_CODE))
        .filter(({ shape }) => rest.startsWith(shape)),
    );
}

/** Items with a code like this one, likeliest first. Lazy, since few are ever wanted. */
export function* guessesFor<Item>(list: ShapeList<Item>, label: Label): Generator<Line<Item>> {
  const { body, serial } = label;
  const shapes = [body, ...innerCodesOf(label)].flatMap(shapesOf);
  for (const shape of new Set([...numbersPrintedAs(body), ...shapes]))
    yield* sameShape(list, shape);

  // Nobody types a link or a GS1 label, so one that differs a little is simply another tool's.
  if (isLink(body) || serial) return;
  if (hasIsoHeader(body)) yield* afterSerialTags(list, body);
  for (const guess of [partOfCode, codeWithExtras, oneSlip]) yield* guess(list, shapeOf(body));
}
