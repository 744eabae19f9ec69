import { byId } from "@/domain/mirror/mirror";
import { nextSort, sortAddressOf, sortAt, sortTools } from "@/domain/tools/tool-sort";
import { aMember, aProject, aStock, aTool, at } from "@/tests/support/builders";

const names = {
  members: byId([aMember({ id: "a", name: "Zoe Park" })]),
  projects: byId([aProject({ id: "z", name: "Dock Road" })]),
  categories: new Map(),
  syncStates: new Map(),
  me: aMember({ id: "me" }),
};

/** Sorts tools that differ in one field, and gives that field of each. */
function sorted(column, direction, field, values) {
  const tools = values.map((value) => aTool({ [field]: value }));
  return sortTools(tools, { column, direction }, names).map((tool) => tool[field]);
}

test("numbers sort by size, not by their first digit", () => {
  const numbers = sorted("number", "ascending", "internalNumber", ["10", "9", "0011"]);

  expect(numbers).toEqual(["9", "10", "0011"]);
});

test("names sort without regard to case or accents", () => {
  const order = sorted("name", "ascending", "name", ["Float", "Échelle", "drill"]);

  expect(order).toEqual(["drill", "Échelle", "Float"]);
});

test.each(["ascending", "descending"])("a blank comes last when %s", (direction) => {
  expect(sorted("number", direction, "internalNumber", [null, "1"])).toEqual(["1", null]);
});

test("holders sort by name, whether crew or project", () => {
  const withZoe = aTool({ holderType: "member", holderId: "a" });
  const atDockRoad = aTool({ holderType: "project", holderId: "z" });

  const tools = sortTools([withZoe, atDockRoad], nextSort(null, "holder"), names);

  expect(tools).toEqual([atDockRoad, withZoe]);
});

test("the first press on Moved puts the latest hand-over on top", () => {
  const [early, late] = ["08:00", "15:00"].map((time) =>
    aTool({ lastTransfer: { orderedAt: at(time) } }),
  );

  expect(sortTools([early, late], nextSort(null, "moved"), names)).toEqual([late, early]);
});

test("a second press on a column turns it round", () => {
  expect(nextSort(nextSort(null, "name"), "name").direction).toBe("descending");
});

test("status sorts by the label that is shown", () => {
  const lowStock = aTool({ stock: aStock({ amount: 1 }) });
  const inService = aTool({ inServiceSince: at("08:00") });

  const tools = sortTools([lowStock, inService], nextSort(null, "status"), names);

  expect(tools).toEqual([inService, lowStock]);
});

test("a sort is read back from its address", () => {
  const sort = nextSort(null, "moved");

  expect(sortAt(sortAddressOf(sort))).toEqual(sort);
});

test("an address with an unknown column gives no sort", () => {
  expect(sortAt(Object.fromEntries(new URLSearchParams("sort=price")))).toBeNull();
});
