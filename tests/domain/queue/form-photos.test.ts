import { fitWithin } from "@/domain/photos/photo-size";
import { formRouteSchema, isSameForm, isSpent, withNewPhotos } from "@/domain/queue/form-draft";
import { aMember, at, aTool } from "@/tests/support/builders";

test.each([
  ["a wide photo is scaled by its width", [4032, 3024], [1600, 1200]],
  ["a tall photo is scaled by its height", [3024, 4032], [1200, 1600]],
  ["a small photo is not enlarged", [640, 480], [640, 480]],
  ["a sliver keeps at least one pixel", [8000, 1], [1600, 1]],
])("%s", (_, [width, height], fitted) => {
  expect(Object.values(fitWithin({ width, height }, 1600))).toEqual(fitted);
});

test("a retaken photo keeps its place", () => {
  expect(withNewPhotos(["a", "b", "c"], ["new"], "b")).toEqual(["a", "new", "c"]);
});

test("a cancelled retake keeps the old photo", () => {
  expect(withNewPhotos(["a"], [], "a")).toEqual(["a"]);
});

describe("a draft", () => {
  const aDraft = (name, params) => ({ photoKeys: ["new"], form: { route: { name, params } } });
  const edit = aDraft("EditTool", { toolId: "drill" });
  const correction = aDraft("AddTool", { correctItemId: "item" });
  const viewWith = (fields = {}) => ({ me: aMember(), toolById: () => aTool(fields) });
  const anItem = (stage) => ({ id: "item", progress: { stage } });

  test("of a decline is kept while its request waits", () => {
    const decline = aDraft("DeclineSheet", { transferId: "asked" });

    expect(isSpent(decline, [], { requests: [{ id: "asked", state: "pending" }] })).toBe(false);
  });

  test("of a decline is spent once its request is answered", () => {
    const decline = aDraft("DeclineSheet", { transferId: "asked" });

    expect(isSpent(decline, [], { requests: [] })).toBe(true);
  });

  test("of one tool's transfer is not taken for another's", () => {
    const formFor = (id) => formRouteSchema.parse({ name: "Transfer", params: { toolIds: [id] } });

    expect(isSameForm(formFor("drill"), formFor("saw"))).toBe(false);
  });

  test("of an edit is spent once the tool has its photo", () => {
    expect(isSpent(edit, [], viewWith({ photoKeys: ["new"] }))).toBe(true);
  });

  test("of an edit that never reached the server is kept", () => {
    expect(isSpent(edit, [], viewWith({ photoKeys: ["old"] }))).toBe(false);
  });

  test("of an edit is spent once its author may no longer edit the tool", () => {
    expect(isSpent(edit, [], viewWith({ createdBy: "olga" }))).toBe(true);
  });

  test("of a transfer is spent once its tool is retired", () => {
    const transfer = aDraft("Transfer", { toolIds: ["drill"] });
    const retirement = { reason: "sold", at: at("09:00") };

    expect(isSpent(transfer, [], viewWith({ retirement }))).toBe(true);
  });

  test("of a new tool remembers which field its scanned code was in", () => {
    const params = { code: "DW-4471", codeField: "serialNumber" };

    expect(formRouteSchema.parse({ name: "AddTool", params }).params).toEqual(params);
  });

  test("of a correction is spent once its item is back in line", () => {
    expect(isSpent(correction, [anItem("waiting")], viewWith())).toBe(true);
  });

  test("of a correction is kept while its item is still refused", () => {
    expect(isSpent(correction, [anItem("refused")], viewWith())).toBe(false);
  });
});
