import {
  BLANK_TOOL_FORM,
  changedDetails,
  formForAnother,
  formForCorrection,
  formForEdit,
  toolFormSchema,
} from "@/domain/tools/tool-form";
import { aPhotoKey, aStock, aTool } from "@/tests/support/builders";

const aForm = (fields = {}) => ({
  ...BLANK_TOOL_FORM,
  name: "Deck screws",
  photoKeys: [aPhotoKey()],
  ...fields,
});
const counted = (fields = {}) => ({
  stock: { isCounted: true, amount: "12", unit: "boxes", reorderLevel: "3", ...fields },
});
const aNewTool = (fields = {}) => ({ ...toolFormSchema.parse(aForm(fields)), id: "screws" });
const wrongFieldsOf = (form) =>
  toolFormSchema.safeParse(form).error?.issues.map(({ path }) => path.join("."));

function changesFrom(toolFields, typed = {}) {
  const form = formForEdit(aTool({ photoKeys: [aPhotoKey()], ...toolFields }));
  const { original, ...edited } = toolFormSchema.parse({ ...form, ...typed });
  return changedDetails(original, { ...edited, categoryId: edited.category.id ?? null });
}

describe("a new tool", () => {
  test("needs only a photo and a name", () => {
    expect(wrongFieldsOf(BLANK_TOOL_FORM)).toEqual(["name", "photoKeys"]);
  });

  test("stores a blank code as no code", () => {
    expect(aNewTool({ tagCode: "  " }).tagCode).toBeNull();
  });

  test.each([
    ["category", { type: "new", name: " " }],
    ["holder", { type: "newProject", name: " " }],
  ])("with an unnamed new %s has its error on that name", (field, choice) => {
    expect(wrongFieldsOf(aForm({ [field]: choice }))).toEqual([`${field}.name`]);
  });

  test("that follows another keeps what like tools share, but no photo, code or amount", () => {
    const kept = {
      name: "Sump pump",
      brand: "Wayne",
      model: "CDU800",
      category: { type: "new", name: "Pumps" },
      holder: { type: "member", id: "ana" },
    };

    const next = formForAnother(aNewTool({ ...kept, serialNumber: "P-1", ...counted() }));

    expect(next).toEqual({
      ...BLANK_TOOL_FORM,
      ...kept,
      ...counted({ amount: "", comesBack: false }),
    });
  });

  test("that was refused comes out of its correction form as it went in", () => {
    const refused = aNewTool({ holder: { type: "member", id: "ana" }, tagCode: "7", ...counted() });

    expect(aNewTool(formForCorrection(refused))).toEqual(refused);
  });
});

describe("a consumable", () => {
  test("has its typed amounts read as numbers", () => {
    const { stock } = aNewTool(counted({ amount: "12,5" }));

    expect(stock).toEqual({ amount: 12.5, unit: "boxes", reorderLevel: 3, comesBack: false });
  });

  test("with no reorder level is low only when it runs out", () => {
    expect(aNewTool(counted({ reorderLevel: "" })).stock.reorderLevel).toBe(0);
  });

  test.each([
    ["amount", ""],
    ["amount", "-1"],
    ["amount", "a few"],
    ["unit", " "],
    ["reorderLevel", "-1"],
  ])("is refused when its %s is '%s'", (field, typed) => {
    expect(wrongFieldsOf(aForm(counted({ [field]: typed })))).toEqual([`stock.${field}`]);
  });

  test("that is switched off again is saved as a plain tool, whatever was typed", () => {
    expect(aNewTool(counted({ isCounted: false, amount: "a few" })).stock).toBeNull();
  });
});

describe("an edit", () => {
  test("that touched nothing has no changes", () => {
    expect(changesFrom({ categoryId: "drills", brand: "DeWalt", stock: aStock() })).toEqual({});
  });

  test("holds only the field that was changed", () => {
    expect(changesFrom({ brand: "DeWalt" }, { name: "Drill" })).toStrictEqual({ name: "Drill" });
  });

  test("clears a code that was emptied", () => {
    expect(changesFrom({ tagCode: "QR-1" }, { tagCode: "" })).toEqual({ tagCode: null });
  });

  test("is not held up by a consumable that needs a recount", () => {
    const changes = changesFrom({ stock: aStock({ amount: -4 }) }, { name: "Screws" });

    expect(changes).toEqual({ name: "Screws" });
  });
});
