import fc from "fast-check";

import { withChanges } from "@/domain/tools/tool-list";
import { aTool } from "@/tests/support/builders";

const added = (list, tools) =>
  withChanges(
    list,
    tools.map((after) => ({ before: undefined, after })),
  );
const named = (name, at) => aTool({ id: `tool-${at}`, name, nameLower: name.toLowerCase() });

test("numbers in names are sorted by their value", () => {
  const sorted = added([], ["Drill 10", "Drill 2", "Drill", "drill 1"].map(named));

  expect(sorted.map(({ name }) => name)).toEqual(["Drill", "drill 1", "Drill 2", "Drill 10"]);
});

test("namesakes are sorted by their internal number", () => {
  const tools = ["T-10", "T-9", "T-11"].map((id) => aTool({ id, internalNumber: id }));

  expect(added([], tools).map(({ id }) => id)).toEqual(["T-9", "T-10", "T-11"]);
});

test("tools added one by one end in the same order as tools loaded at once", () => {
  const names = fc.array(fc.string({ unit: fc.constantFrom(..."ab 019"), maxLength: 4 }));

  fc.assert(
    fc.property(names, (list) => {
      const tools = list.map(named);

      expect(tools.reduce((sorted, tool) => added(sorted, [tool]), [])).toEqual(added([], tools));
    }),
  );
});
