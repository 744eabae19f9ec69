import fc from "fast-check";

import { SCHEDULED_TYPES } from "@/domain/due/schedule";
import { holderKey, isPerson, NOBODY } from "@/domain/holders/holder";
import { inventoryCsv } from "@/domain/import/exports";
import { byId } from "@/domain/mirror/mirror";
import { addAt } from "@/domain/stock/amount-changes";
import { NOTHING_KNOWN, reportOf } from "@/domain/tools/condition";
import { aCategory, aMember, aPerson, aProject, aStock, at, aTool } from "@/tests/support/builders";
import { afterImport, anInventory, planOf } from "@/tests/support/importing";

const members = byId([aMember()]);
const names = {
  members,
  people: byId([aPerson({ id: "luis", name: "Luis Ortega" })]),
  projects: byId([
    aProject(),
    aProject({ id: "shed", name: "North", kind: "yard" }),
    aProject({ id: "van", name: "Big Blue", kind: "vehicle" }),
  ]),
  categories: byId([
    aCategory(),
    aCategory({
      id: "ladders",
      name: "Ladders",
      intervals: { inspection: { count: 3, unit: "months" } },
    }),
  ]),
};

const words = fc.constantFrom(
  "Drill",
  "Total",
  "N/A",
  '14" saw, wet; láser',
  "=SUM(A1)",
  "007",
  "<b>",
  "3-14",
);
const daysIn = (year) => fc.constantFrom(`${year}-01-02`, `${year}-03-04`, `${year}-12-31`);
const byServiceType = (value) => fc.dictionary(fc.constantFrom(...SCHEDULED_TYPES), value);
const holder = fc.constantFrom(
  NOBODY,
  { type: "member", id: "ana" },
  { type: "person", id: "luis" },
  ...[...names.projects.keys()].map((id) => ({ type: "project", id })),
);
const report = fc
  .option(words)
  .map((text) => reportOf({ id: "check", byMemberId: "ana" }, at("08:00"), text));
const heldBy = ({ type, id }) => ({ holderType: type, holderId: id });

const singleTool = fc
  .record({
    holder,
    atId: fc.option(fc.constantFrom(...names.projects.keys())),
    inServiceSince: fc.constantFrom(null, at("08:00")),
    broken: fc.option(report, { freq: 2 }),
    missing: fc.option(report, { freq: 2 }),
    rental: fc.option(fc.record({ vendor: words, returnBy: daysIn(2027) })),
    intervals: byServiceType(
      fc.record({
        count: fc.integer({ min: 1, max: 24 }),
        unit: fc.constantFrom("days", "weeks", "months"),
      }),
    ),
    fixedDates: byServiceType(daysIn(2028).map((day) => ({ day, enteredOn: "2027-01-02" }))),
    lastDays: byServiceType(daysIn(2026)),
  })
  .map(({ holder, atId, broken, missing, lastDays, ...fields }) =>
    aTool({
      ...fields,
      ...heldBy(holder),
      atId: isPerson(holder) ? atId : null,
      condition: {
        ...NOTHING_KNOWN,
        reportedBroken: broken,
        ...(missing && { notFound: { [holderKey(holder)]: missing } }),
      },
      passes: Object.entries(lastDays).map(([type, day]) => ({ type, day, entryId: type })),
    }),
  );

const countedItem = fc
  .record({
    unit: fc.constantFrom("pcs", "boxes", "kg"),
    reorderLevel: fc.nat(5),
    comesBack: fc.boolean(),
    amounts: fc.array(fc.tuple(holder, fc.constantFrom(-3, 0, 1, 2.5, 1.125, 1400)), {
      minLength: 1,
      maxLength: 3,
    }),
  })
  .map(({ amounts, ...details }) =>
    amounts.reduce(
      (item, [where, amount]) => addAt(item, where, amount, at("08:00")),
      aTool({ ...heldBy(amounts[0][0]), stock: aStock({ ...details, amount: 0 }) }),
    ),
  );

const retirement = fc.oneof(
  fc.record({ reason: fc.constantFrom("worn_out", "sold", "returned") }),
  fc.record({
    reason: fc.constantFrom("lost", "stolen"),
    loss: fc.record({ day: daysIn(2026), caseNumber: fc.option(words) }),
  }),
);

const details = fc.record({
  name: words,
  description: fc.oneof(words, fc.constantFrom("", "In the case:\ncharger, handle")),
  brand: fc.option(words),
  model: fc.option(words),
  categoryId: fc.option(fc.constantFrom(...names.categories.keys())),
  retirement: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, retirement),
});

const cost = fc.record({
  costCents: fc.option(fc.nat(5_000_000)),
  purchasedOn: fc.option(daysIn(2021)),
  supplier: fc.option(words),
});

const inventory = fc
  .array(fc.tuple(fc.oneof(singleTool, countedItem), details, cost, fc.boolean()), {
    minLength: 1,
    maxLength: 6,
  })
  .map((all) =>
    anInventory({
      ...names,
      costs: new Map(all.map(([, , toolCost], n) => [`tool-${n}`, toolCost])),
      tools: all.map(([tool, fields, , hasCodes], n) =>
        aTool({
          ...tool,
          ...fields,
          id: `tool-${n}`,
          nameLower: fields.name.toLowerCase(),
          ...(hasCodes && {
            serialNumber: `00${n}`,
            internalNumber: `${n + 1}`,
            tagCode: `${n}E5`,
          }),
        }),
      ),
    }),
  );

const exportOf = (company) => inventoryCsv(company.tools, company, company.costs);

test("export, import into another company, and export again give the same list", () => {
  fc.assert(
    fc.property(inventory, (company) => {
      const other = afterImport(exportOf(company));

      expect(exportOf(other)).toBe(exportOf(company));
    }),
  );
});

test("a company's own export changes nothing in it", () => {
  fc.assert(
    fc.property(inventory, (company) => {
      const { rows } = planOf(exportOf(company), company);

      expect(rows).toMatchObject(company.tools.map(() => ({ mark: "same", changes: [] })));
    }),
  );
});
