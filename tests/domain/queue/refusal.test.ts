import { inEveryLanguage } from "@/domain/language/locale";
import { refusalTextOf } from "@/domain/queue/pending-work";
import {
  describeRefusal,
  PHOTO_DAMAGED,
  PHOTO_MISSING,
  RECORD_REJECTED,
  refusalFrom,
  refusalSchema,
} from "@/domain/queue/refusal";
import { aTool } from "@/tests/support/builders";

const wordsFor = (stored) => inEveryLanguage(() => describeRefusal(refusalSchema.parse(stored)));

test.each([
  [{ code: "conflict", reason: "unknown-tool" }, /inventory/, /inventario/],
  [refusalFrom({ code: "code-taken", message: "Taken." }), /codes/, /códigos/],
  [refusalFrom({ code: "tool-limit", message: "Full." }), /no room/, /no tenía cupo/],
  [PHOTO_MISSING, /no longer/, /ya no está/],
  [PHOTO_DAMAGED, /damaged/, /dañada/],
  [RECORD_REJECTED, /server/, /servidor/],
])("%j is worded in the reader's language", (stored, english, spanish) => {
  expect(wordsFor(stored)).toEqual([
    expect.stringMatching(english),
    expect.stringMatching(spanish),
  ]);
});

test("a refusal that the first release stored in English still shows", () => {
  expect(wordsFor({ code: "conflict", message: "Pick another." })[1]).toBe("Pick another.");
});

test("a verdict that only a newer server knows still shows as a refusal", () => {
  expect(wordsFor({ code: "conflict", reason: "yard-closed" })[0]).toBe("The server refused this.");
});

test("a taken code is named, with the tool that has it", () => {
  const saw = aTool({ name: "Track saw", serialNumber: "DW-9000" });
  const problem = { code: "code-taken", toolId: saw.id };
  const item = {
    type: "newTool",
    tool: aTool({ serialNumber: "DW-9000" }),
    progress: { stage: "refused", problem },
  };

  expect(refusalTextOf(item, { toolById: () => saw })).toMatch(/DW-9000 is already on Track saw/);
});
