import { describeRow, toDoOf } from "@/domain/to-do/to-do";

import { aCompany, aMember, at } from "./builders";
import { aDirectory } from "./queue-builders";

export const ana = aMember();
export const ben = aMember({ id: "ben", name: "Ben Okafor" });
export const olga = aMember({ id: "olga", name: "Olga Marsh", role: "admin" });

/** At noon, in a company of Ana, Ben and the admin Olga. */
export const toDoFactsFor = (me, facts = {}) => ({
  ...aDirectory({ members: [ana, ben, olga] }),
  me,
  company: aCompany(),
  categories: new Map(),
  now: at("12:00"),
  today: "2027-01-04",
  tools: [],
  requests: [],
  queueItems: [],
  dismissed: new Set(),
  ...facts,
});

/** The member's rows, each with its words. */
export function rowsFor(me, given = {}) {
  const facts = toDoFactsFor(me, given);
  return toDoOf(facts).flatMap(({ rows }) =>
    rows.map((row) => ({ ...row, ...describeRow(row, facts) })),
  );
}
