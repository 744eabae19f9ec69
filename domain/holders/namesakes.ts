import type { Member } from "@/domain/company/member";
import { t } from "@/domain/language/words";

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
