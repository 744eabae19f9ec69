export interface Random {
  /** From 0 up to, but not including, 1. */
  next(): number;
  /** A whole number, both ends included. */
  between(least: number, most: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: ArrayLike<Item>): Item;
  /** Favours the first items, as real lists do: many drills, one theodolite. */
  pickCommon<Item>(items: ArrayLike<Item>): Item;
  /** Puts a digit for each # and a capital for each @. */
  fill(pattern: string): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park-Miller generator: the same seed always gives the same numbers. */
export function seededRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  const pick = <Item>(items: ArrayLike<Item>) => items[Math.floor(next() * items.length)];
  // A small seed's first number is always near zero.
  next();

  return {
    next,
    pick,
    between: (least, most) => least + Math.floor(next() * (most - least + 1)),
    chance: (probability) => next() < probability,
    pickCommon: (items) => items[Math.floor(next() ** 2 * items.length)],
    fill: (pattern) =>
      pattern.replace(/[#@]/g, (mark) =>
        pick(mark === "#" ? "0123456789" : "ABCDEFGHIJKLMNOPQRSTUVWXYZ"),
      ),
  };
}
