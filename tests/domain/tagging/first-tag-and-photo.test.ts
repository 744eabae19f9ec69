import { applyRecord, judgeRecord, recordEntrySchema } from "@/domain/records/records";
import { stepAfterScan } from "@/domain/scanning/tagging-step";
import { filterTools, NO_FILTER } from "@/domain/tool-search";
import { photosBefore } from "@/domain/tools/tool-photos";
import { aCompany, aMember, aPhotoKey, at, aTagging, aTool } from "@/tests/support/builders";

const imported = aTool({ createdBy: "olga" });
const aTag = (tagCode) => aTagging({ tagCode });
const aPhoto = (name) => aTagging({ tagCode: null, photoKey: aPhotoKey(name) });

function outcomeOf(record, tool, author = aMember()) {
  const decision = judgeRecord(record, { tool, author, company: aCompany() });
  return decision.refusalCode ?? decision.state;
}

describe("a tag", () => {
  test("can be given by any member to a tool with none", () => {
    expect(outcomeOf(aTag("QR-1"), imported)).toBe("applied");
  });

  test.each(["field", "admin"])("replaces no other, whether its author is %s", (role) => {
    expect(outcomeOf(aTag("QR-2"), aTool({ tagCode: "QR-1" }), aMember({ role }))).toBe("has-tag");
  });

  test("that two phones give to the same tool is refused to neither", () => {
    expect(outcomeOf(aTag("qr-1"), aTool({ tagCode: "QR-1" }))).toBe("applied");
  });

  test("can't share a record with a photo", () => {
    expect(recordEntrySchema.safeParse(aTagging({ photoKey: aPhotoKey() })).success).toBe(false);
  });
});

describe("a first photo", () => {
  const photographed = applyRecord(imported, aPhoto("first"));

  test("is accepted after another phone's", () => {
    expect(outcomeOf(aPhoto("second"), photographed)).toBe("applied");
  });

  test("is accepted after another phone's, though its author has worked on the tool since that was taken", () => {
    const afterOwnWork = { ...aPhoto("second"), followsAt: at("23:00") };

    expect(outcomeOf(afterOwnWork, photographed)).toBe("applied");
  });

  test("goes behind the one that arrived before it", () => {
    const { photoKeys } = applyRecord(photographed, aPhoto("second"));

    expect(photoKeys).toEqual([aPhotoKey("first"), aPhotoKey("second")]);
  });

  test("is refused for a tool that was added with one", () => {
    expect(outcomeOf(aPhoto("new"), aTool({ photoKeys: [aPhotoKey()] }))).toBe("has-photos");
  });

  test("is refused once the tool has five", () => {
    const full = ["a", "b", "c", "d", "e"].reduce(
      (tool, name) => applyRecord(tool, aPhoto(name)),
      imported,
    );

    expect(outcomeOf(aPhoto("f"), full)).toBe("has-photos");
  });

  test("is no evidence for a hand-over made before it", () => {
    expect(photosBefore(photographed, at("07:00"))).toEqual([]);
  });
});

describe("a scanned sticker", () => {
  const sticker = { text: "QR-1", source: "barcode", symbology: "qr" };
  const facts = { matches: [], isComplete: true, webUrl: "https://toolhand.example" };

  test.each([
    ["no tool", [], "pick"],
    ["a tool with no photo", [imported], "shoot"],
    ["a tool with a photo", [aTool({ photoKeys: [aPhotoKey()] })], "scan"],
    ["two tools", [imported, aTool({ id: "saw" })], "scan"],
  ])("that belongs to %s leads to the right step", (_whose, matches, step) => {
    expect(stepAfterScan(sticker, { ...facts, matches }).name).toBe(step);
  });

  test("that was printed for another company's tool is offered to none", () => {
    const label = { ...sticker, text: "https://toolhand.example/tools/theirs" };

    expect(stepAfterScan(label, facts).message).toBe("No tool has this code");
  });

  test("is not taken for new while tools are still loading", () => {
    expect(stepAfterScan(sticker, { ...facts, isComplete: false }).message).toBe(
      "Still loading your tools",
    );
  });
});

test("No tag leaves out a tool that has a printed label", () => {
  expect(filterTools([aTool({ hasLabel: true })], { ...NO_FILTER, noTag: true }, {})).toEqual([]);
});

test.each([
  ["noTag", ["photographed"]],
  ["noPhoto", ["tagged"]],
])("Inventory can be filtered by %s", (part, ids) => {
  const tools = [
    aTool({ id: "tagged", tagCode: "QR-1" }),
    aTool({ id: "photographed", photoKeys: [aPhotoKey()] }),
  ];

  expect(filterTools(tools, { ...NO_FILTER, [part]: true }, {}).map(({ id }) => id)).toEqual(ids);
});
