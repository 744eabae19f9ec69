import { fold } from "./fold";

/** For a short list, such as the crew: every searched word is somewhere in the text. */
export function mentions(text: string, search: string): boolean {
  const folded = fold(text);
  return fold(search)
    .split(" ")
    .every((word) => folded.includes(word));
}
