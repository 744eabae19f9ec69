import type { NamedHolder, NewHolderKind } from "@/domain/import/imported-tool";
import type { Mirror } from "@/domain/mirror/mirror";
import { fold } from "@/domain/tool-search";

import holderWords from "./holder-words.json";

/** The columns that name holders, with the kind that each stands for. Of two places on a row, the first counts. */
export const HOLDER_COLUMNS = [
  { field: "crewMember", kind: "person" },
  { field: "vehicle", kind: "vehicle" },
  { field: "project", kind: "job" },
  { field: "holder", kind: null },
  { field: "yard", kind: "yard" },
] as const;

const NAME_WITH_INITIAL = /^\p{Lu}\. ?\p{Lu}\p{Ll}+$|^\p{Lu}\p{Ll}+ \p{Lu}\.$/u;
const JOB_NUMBER = /^\d{3,}\b/;

/** What a new name seems to be, by its words and by the kind of column that it is in. */
export function guessKind(name: string, columnKind: NewHolderKind | null): NewHolderKind {
  // Brackets hold a remark, as in "Beto (Acme Truck Repair)".
  const words = fold(name.replace(/\(.*\)/, "")).split(" ");
  const has = (list: keyof typeof holderWords): boolean =>
    holderWords[list].split(" ").some((word) => words.includes(word));
  const isPersonal = (has("givenName") || NAME_WITH_INITIAL.test(name)) && !/\d/.test(name);

  if (columnKind === "vehicle" || (columnKind === "person" && isPersonal)) return columnKind;
  if (has("vehicle") && !has("job")) return "vehicle";
  if (JOB_NUMBER.test(name) && columnKind !== "yard") return "job";
  if (has("yard")) return "yard";
  if (has("job") && columnKind !== "yard") return "job";
  return columnKind ?? (isPersonal ? "person" : "job");
}

/** It leaves "3/4", "A&B" and what is in brackets whole. */
const BETWEEN_NAMES = /(?:(?:\sw)?\s?[/;]\s?|\s(?:[&+]|and|y|et)\s)(?=\p{L})(?![^(]*\))/iu;

/** The names in "Mike/Joe" or "Ana and Luis". "Smith & Sons" and "Shop/Shelf 2" are one name each. */
export function namesIn(
  cell: string,
  columnKind: NewHolderKind | null,
  isPerson: (name: string) => boolean,
): string[] {
  const names = cell.split(BETWEEN_NAMES);
  if (names.length === 1) return names;
  const areSeveral =
    columnKind === "person"
      ? /[/;]/.test(cell) || names.some(isPerson)
      : columnKind === null && names.every(isPerson);
  return areSeveral ? names : [cell];
}

/** "Reyes, Ana" and "ana reyes" are one name, and so are "Truck #4" and "truck 4". */
export function nameKeyOf(name: string): string {
  if (name.includes("@")) return name.toLowerCase();
  return fold(name.replace(/^([^,]+),([^,]+)$/, "$2 $1")).trim();
}

export type KnownHolders = Pick<Mirror, "members" | "people" | "projects">;
export type FindHolder = (
  name: string,
  columnKind: NewHolderKind | null,
) => NamedHolder | undefined;

/** Finds the one holder of the company that has a name. An archived project counts if no other does. */
export function holderFinder({ members, people, projects }: KnownHolders): FindHolder {
  const byKey = new Map<string, { holder: NamedHolder; name: string; isGone: boolean }[]>();
  function add(name: string, holder: NamedHolder, isGone = false): void {
    const key = nameKeyOf(name);
    byKey.set(key, [...(byKey.get(key) ?? []), { holder, name, isGone }]);
  }
  for (const { id, name, email, active } of members.values()) {
    if (active) for (const each of new Set([name, email])) add(each, { type: "member", id });
  }
  for (const { id, name, active, sameAs, sameAsType, isDeleted } of people.values()) {
    if (isDeleted) continue;
    if (sameAs) add(name, { type: sameAsType ?? "person", id: sameAs }, true);
    else if (active) add(name, { type: "person", id });
  }
  for (const { id, name, status, sameAs, isDeleted } of projects.values()) {
    if (isDeleted) continue;
    add(name, { type: "project", id: sameAs ?? id }, status === "archived" || Boolean(sameAs));
  }

  return (name, columnKind) => {
    const ranked = (byKey.get(nameKeyOf(name)) ?? [])
      .map((known) => {
        const fitsColumn =
          columnKind !== null && (known.holder.type === "project") === (columnKind !== "person");
        return {
          ...known,
          rank: (fitsColumn ? 4 : 0) + (known.isGone ? 0 : 2) + (known.name === name ? 1 : 0),
        };
      })
      .sort((a, b) => b.rank - a.rank);
    const [best, second] = ranked;
    const isShared = best?.rank === second?.rank && !best?.isGone;
    return isShared ? undefined : best?.holder;
  };
}
