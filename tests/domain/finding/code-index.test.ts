import fc from "fast-check";

import { indexCodes, lookUpCode, updateIndex } from "@/domain/code-lookup";
import { aTool } from "@/tests/support/builders";

const drill = aTool({ id: "drill", serialNumber: "DW-4471" });
const saw = aTool({ id: "saw", tagCode: "QR-0012" });
const NOTHING = { matches: [], suggestions: [] };

function indexThrough(first, ...later) {
  const index = indexCodes(first);
  for (const tools of later) updateIndex(index, tools);
  return index;
}

test("an added tool is found", () => {
  expect(lookUpCode(indexThrough([drill], [saw, drill]), "QR-0012").matches).toEqual([saw]);
});

test("a tool that moved is returned as it is now", () => {
  const moved = { ...drill, holderId: "clinic" };

  expect(lookUpCode(indexThrough([drill], [moved]), "DW-4471").matches).toEqual([moved]);
});

test("a code that was edited away finds nothing", () => {
  const index = indexThrough([drill], [{ ...drill, serialNumber: "MK-90" }]);

  expect(lookUpCode(index, "DW-4471")).toEqual(NOTHING);
});

test("a tool that left the list is not found", () => {
  expect(lookUpCode(indexThrough([drill, saw], [saw]), "DW-4471")).toEqual(NOTHING);
});

test("after any changes, an index matches what a new one would", () => {
  const codes = ["1", "2", "3"];
  const versions = ["a", "b", "c", "d"].flatMap((id) =>
    codes.map((tagCode) => aTool({ id, tagCode })),
  );
  const list = fc.uniqueArray(fc.constantFrom(...versions), { selector: (tool) => tool.id });

  fc.assert(
    fc.property(fc.array(list), list, fc.constantFrom(...codes), (earlier, last, code) => {
      const updated = lookUpCode(indexThrough([], ...earlier, last), code);

      expect(new Set(updated.matches)).toEqual(new Set(lookUpCode(indexCodes(last), code).matches));
    }),
  );
});
