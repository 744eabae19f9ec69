import { z } from "zod";

// What projects and categories share: a company has one of each name.

/**
 * Set on a project, person or category that turned out to be another, as when two phones each add "Pier 9"
 * with no signal. It stays stored, so that work which names it still finds the one that survives.
 */
export const sameAsField = z.string().nullable().default(null);

interface Named {
  nameLower: string;
  sameAs: string | null;
  isDeleted?: boolean;
}

export function isListed({ sameAs, isDeleted }: Omit<Named, "nameLower">): boolean {
  return !sameAs && !isDeleted;
}

export function findNamed<Thing extends Named>(
  things: Iterable<Thing>,
  name: string,
): Thing | undefined {
  const nameLower = name.toLowerCase();
  return [...things].find((thing) => thing.nameLower === nameLower && isListed(thing));
}

/** For each one that turned out to be another: that other's id. */
export function sameAsAmong(
  things: readonly { id: string; sameAs: string | null }[],
): Map<string, string> {
  return new Map(things.flatMap(({ id, sameAs }) => (sameAs ? [[id, sameAs]] : [])));
}

/** The id that stands for this one now, which is mostly the id itself. */
export function survivingId(id: string, known: { sameAs: ReadonlyMap<string, string> }): string {
  const other = known.sameAs.get(id);
  return other ? survivingId(other, known) : id;
}
