import { planImport } from "@/domain/import/merge/plan";
import { reviewRowsOf, rowsPastLimit } from "@/domain/import/review-rows";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { previewOf, readSheet } from "@/tests/support/import";

function rowsOf(file) {
  const preview = previewOf(file);
  const plan = planImport(preview.tools, { ...EMPTY_MIRROR, costs: new Map() }, "2027-01-08");
  return reviewRowsOf(readSheet(file), preview, plan);
}

test("a trial takes every row of a counted item, for one place", () => {
  const rows = rowsOf("Name,Qty,Location\nCord,4,Yard\nDrill,1,Yard\nCord,2,Truck 1");

  expect(rowsPastLimit(rows, 1)).toEqual([3]);
});

test("a retired tool takes no place in a trial", () => {
  expect(rowsPastLimit(rowsOf("Name,Status\nSaw,Stolen\nDrill,OK"), 1)).toEqual([]);
});
