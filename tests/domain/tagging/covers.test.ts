import { groupPhotosIn, withGroupPhotoMarked } from "@/domain/records/group-photos";
import { applyRecord } from "@/domain/records/records";
import { borrowedPhotoOf } from "@/domain/tools/borrowed-photo";
import { coverKeyOf } from "@/domain/tools/tool";
import { at, aTool, aTransfer } from "@/tests/support/builders";

const coverAfter = (...records) =>
  coverKeyOf(records.reduce((tool, record) => applyRecord(tool, record), aTool()));

describe("after a load", () => {
  const saved = [
    aTransfer({ toolId: "drill", capturedAt: at("10:00"), photoKeys: ["truck.jpg"] }),
    aTransfer({ toolId: "saw", capturedAt: at("10:00"), photoKeys: ["saw.jpg", "truck.jpg"] }),
  ];
  const [inGroup, withOwnPhoto] = saved.map((each) =>
    withGroupPhotoMarked(each, groupPhotosIn(saved)),
  );
  const earlier = aTransfer({ capturedAt: at("08:00"), photoKeys: ["drill.jpg"] });

  test("the group photo is no cover", () => {
    expect(coverAfter(inGroup)).toBeNull();
  });

  test("a photo of the single tool is its cover", () => {
    expect(coverAfter(withOwnPhoto)).toBe("saw.jpg");
  });

  test("an earlier condition photo is still the cover", () => {
    expect(coverAfter(earlier, inGroup)).toBe("drill.jpg");
  });

  test("an earlier condition photo that arrives late becomes the cover", () => {
    expect(coverAfter(inGroup, earlier)).toBe("drill.jpg");
  });
});

describe("a tool with no photo", () => {
  const make = { brand: "DeWalt", model: "DCD999" };
  const bare = aTool(make);
  const borrowedFrom = (other) => borrowedPhotoOf(bare, [bare, other]);

  test("borrows from its brand and model, in any case", () => {
    expect(borrowedFrom(aTool({ ...make, brand: "DEWALT", photoKeys: ["a.jpg"] }))).toBe("a.jpg");
  });

  test("borrows nothing from another model", () => {
    expect(borrowedFrom(aTool({ ...make, model: "DCF850", photoKeys: ["a.jpg"] }))).toBeNull();
  });

  test("borrows no condition photo", () => {
    expect(borrowedFrom(applyRecord(aTool(make), aTransfer()))).toBeNull();
  });

  test("borrows nothing by its brand alone", () => {
    const tools = [
      aTool({ brand: "DeWalt", model: null }),
      aTool({ brand: "DeWalt", model: null, photoKeys: ["a.jpg"] }),
    ];

    expect(borrowedPhotoOf(tools[0], tools)).toBeNull();
  });

  test("does not go through the list again for each tile", () => {
    const tools = [bare, aTool({ ...make, photoKeys: ["a.jpg"] })];
    const passes = jest.spyOn(tools, Symbol.iterator);

    for (let tile = 0; tile < 20; tile++) borrowedPhotoOf(bare, tools);

    expect(passes).toHaveBeenCalledTimes(1);
  });
});
