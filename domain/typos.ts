/** One wrong, extra or missing character, or two swapped. `known` may go on past what was typed. */
export function startsWithinOneTypo(known: string, typed: string): boolean {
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

export function isOneTypoFrom(known: string, typed: string): boolean {
  if (Math.abs(known.length - typed.length) > 1) return false;
  // The closing space makes the two end together.
  return startsWithinOneTypo(`${known} `, `${typed} `);
}

/** One typo leaves at least one of these whole, which rules out most candidates cheaply. */
export function halvesOf(typed: string): { head: string; tail: string } {
  const middle = Math.floor(typed.length / 2);
  return { head: typed.slice(0, middle), tail: typed.slice(middle + 1) };
}
