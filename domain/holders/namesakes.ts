import type { Member } from "@/domain/company/member";
import { t } from "@/domain/language/words";
import { fold } from "@/domain/tool-search/fold";

import type { Person } from "./person";

type Someone = Member | Person;

function detailOf(someone: Someone): string {
  if ("email" in someone) return someone.email;
  return [someone.firm, someone.phone].filter(Boolean).join(" · ");
}

function groupsOf(crew: Iterable<Someone>, keyOf: (someone: Someone) => string): Someone[][] {
  const groups = new Map<string, Someone[]>();
  for (const someone of crew) {
    const key = keyOf(someone);
    groups.set(key, [...(groups.get(key) ?? []), someone]);
  }
  return [...groups.values()];
}

/**
 * By id, what tells apart those who share a name: a member's address, or a person's firm and phone
 * number. Those who are alike in that too get a number, which is the same on every device.
 */
export function namesakeDetails(crew: Iterable<Someone>): Map<string, string> {
  const details = new Map<string, string>();
  const namesakes = groupsOf(crew, ({ name }) => name.toLowerCase()).filter(
    (group) => group.length > 1,
  );
  for (const alike of namesakes.flatMap((group) => groupsOf(group, detailOf))) {
    const ids = alike.map(({ id }) => id).sort();
    for (const someone of alike) {
      const number = ids.length > 1 && t("No. {{number}}", { number: ids.indexOf(someone.id) + 1 });
      details.set(someone.id, [detailOf(someone), number].filter(Boolean).join(" · "));
    }
  }
  return details;
}

/** Finds the people with no login whom an invite's name may mean, whatever its case and accents. */
export function peopleFinder(people: Iterable<Person>): (name: string) => Person[] {
  const keyOf = (name: string): string => fold(name).trim();
  const byName = new Map<string, Person[]>();
  for (const person of people) {
    const key = keyOf(person.name);
    if (person.active && key) byName.set(key, [...(byName.get(key) ?? []), person]);
  }
  return (name) => byName.get(keyOf(name)) ?? [];
}

/**
 * The id of the person whom an invite is for, or null for a new one. `chosenId` is the admin's answer,
 * if any. Until there is one, a name that only one person has is taken to mean them.
 */
export function invitedAmong(
  namesakes: readonly Person[],
  chosenId: string | null | undefined,
): string | null {
  if (chosenId === null || namesakes.some(({ id }) => id === chosenId)) return chosenId ?? null;
  const [first, second] = namesakes;
  return first && !second ? first.id : null;
}
