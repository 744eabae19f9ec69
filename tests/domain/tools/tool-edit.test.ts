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

test("an edit that leaves out the stock keeps it", () => {
  expect(applyEdit(aTool({ stock: aStock() }), { name: "Screws" }).stock).toEqual(aStock());
});

test("the last amount of what stops being a consumable is on record", () => {
  const changes = changesOf(aTool({ stock: aStock({ amount: 7 }) }), { stock: null });

  expect(changes).toContainEqual({ label: "Amount", before: "7", after: null });
});

test.each([
  ["description", "Description"],
  ["brand", "Brand"],
  ["model", "Model"],
  ["serialNumber", "Serial number"],
  ["internalNumber", "Internal number"],
  ["tagCode", "Tag code"],
])("a new %s is reported as %s", (field, label) => {
  expect(changesOf(aTool(), { [field]: "New" })).toEqual([{ label, before: null, after: "New" }]);
});

test.each([
  [["a"], "1 photo"],
  [["a", "c"], "2 photos, 1 new"],
  [["b", "a"], "2 photos, in a new order"],
])("photos a and b changed to %j are reported as %j", (photoKeys, after) => {
  expect(changesOf(aTool({ photoKeys: ["a", "b"] }), { photoKeys })).toEqual([
    { label: "Photos", before: "2 photos", after },
  ]);
});
