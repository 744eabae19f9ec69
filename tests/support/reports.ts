import { dayIn } from "@/domain/company/time-zone";
import { byId } from "@/domain/mirror/mirror";

import { aCategory, aCompany, aMember, aProject } from "./builders";

/** A winter time on the company's clock: inChicago("01-04 09:30"). */
export const inChicago = (time) => Date.parse(`2027-${time.replace(" ", "T")}-06:00`);

/** "clinica" is a second spelling of the clinic, which was merged into it. */
export function someReportFacts({ now = inChicago("12-31 12:00"), ...fields } = {}) {
  const company = aCompany({ timeZone: "America/Chicago" });
  return {
    company,
    now,
    today: dayIn(company.timeZone, now),
    members: byId([aMember(), aMember({ id: "olga", name: "Olga Marsh", role: "admin" })]),
    people: byId([]),
    projects: byId([
      aProject(),
      aProject({ id: "mill", name: "Mill Street" }),
      aProject({ id: "yard", name: "Main Yard", kind: "yard" }),
    ]),
    categories: byId([aCategory()]),
    sameAs: new Map([
      ["clinica", "clinic"],
      ["taladros", "drills"],
    ]),
    ...fields,
  };
}

/** Each row's cells under these headings. */
export function cellsUnder({ columns, rows }, ...headings) {
  const positions = headings.map((wanted) =>
    columns.findIndex(({ heading }) => heading === wanted),
  );
  return rows.map(({ cells }) => positions.map((position) => cells[position]));
}

export const figuresOf = ({ figures }) =>
  Object.fromEntries(figures.map(({ label, value }) => [label, value]));
