import { mergeEdit } from "@/domain/tools/merge-edit";
import { aStock, aTool } from "@/tests/support/builders";

describe("two edits of a tool with the photos a, b and c", () => {
  const merge = (mine: string, theirs: string) =>
    mergeEdit(
      aTool({ photoKeys: [...theirs] }),
      { photoKeys: [..."abc"], stock: null },
      { photoKeys: [...mine] },
    ).photoKeys.join("");

  test.each([
    ["keep both added photos", "abcM", "abcT", "abcMT"],
    ["drop both removed photos", "ab", "ac", "a"],
    ["keep the other's choice of cover", "abcM", "cab", "cabM"],
    ["keep my choice of cover", "bac", "abcT", "bacT"],
    ["keep a retaken photo in its place", "aMc", "abcT", "aMcT"],
    ["change nothing when they are the same edit sent twice", "Mbc", "Mbc", "Mbc"],
  ])("%s", (_what, mine, theirs, merged) => {
    expect(merge(mine, theirs)).toBe(merged);
  });

  test("can't pass the limit on photos together", () => {
    expect(() => merge("abcMN", "abcT")).toThrow("Someone else has just added photos");
  });
});

describe("two edits of a tool's stock", () => {
  const boxes = { amount: 10, unit: "boxes", reorderLevel: 2 };
  const merge = ({ seen = boxes, mine, theirs }) =>
    mergeEdit(
      aTool({ stock: theirs && aStock(theirs) }),
      { photoKeys: [], stock: seen },
      { stock: mine },
    ).stock;

  test("keep one's unit and the other's reorder level", () => {
    const merged = merge({
      mine: { ...boxes, unit: "tubs" },
      theirs: { ...boxes, reorderLevel: 5 },
    });

    expect(merged).toMatchObject({ unit: "tubs", reorderLevel: 5 });
  });

  test("don't bring back stock that the other has stopped counting", () => {
    expect(() => merge({ mine: { ...boxes, unit: "tubs" }, theirs: null })).toThrow(
      "stopped counting",
    );
  });

  test("don't give one's first count the other's unit", () => {
    const mine = { ...boxes, amount: 900, unit: "screws" };

    expect(() => merge({ seen: null, mine, theirs: boxes })).toThrow("counted at 10 boxes");
  });
});
