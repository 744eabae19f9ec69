import { describeChange } from "@/domain/activity/field-change";
import { applyEdit, describeEdit } from "@/domain/tools/tool-edit";
import { aStock, aTool } from "@/tests/support/builders";

const changesOf = (tool, edit) =>
  describeEdit(tool, applyEdit(tool, edit), { before: null, after: null });

test("a renamed tool sorts under its new name", () => {
  expect(applyEdit(aTool(), { name: "Big Saw" }).nameLower).toBe("big saw");
});

test("a tool that becomes a consumable starts at the amount given", () => {
  const stock = { amount: 12, unit: "boxes", reorderLevel: 2 };

  expect(applyEdit(aTool(), { stock }).stock).toMatchObject(stock);
});

test("a tool that becomes a consumable is no longer at its holder's workplace", () => {
  expect(applyEdit(aTool({ atId: "clinic" }), { stock: aStock() }).atId).toBeNull();
});

test("an edit that leaves out the stock keeps it", () => {
  expect(applyEdit(aTool({ stock: aStock() }), { name: "Screws" }).stock).toEqual(aStock());
});

test("the last amount of what stops being a consumable is on record", () => {
  const changes = changesOf(aTool({ stock: aStock({ amount: 7 }) }), { stock: null });

  expect(changes).toContainEqual({ field: "amount", before: 7, after: null });
});

test.each(["description", "brand", "model", "serialNumber", "internalNumber", "tagCode"])(
  "a new %s is stored under its code",
  (field) => {
    expect(changesOf(aTool(), { [field]: "New" })).toEqual([{ field, before: null, after: "New" }]);
  },
);

test.each([
  [["a"], "Photos: 2 → 1"],
  [["a", "c"], "Photos: 2 → 2, 1 new"],
  [["b", "a"], "Photos: in a new order"],
])("photos a and b changed to %j are reported as %j", (photoKeys, words) => {
  const changes = changesOf(aTool({ photoKeys: ["a", "b"] }), { photoKeys });

  expect(changes.map(describeChange)).toEqual([words]);
});
