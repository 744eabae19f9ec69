import { applyRecord, judgeRecord } from "@/domain/records/records";
import { NOTHING_KNOWN } from "@/domain/tools/condition";
import {
  aCheck,
  aCompany,
  aMember,
  aNote,
  aRetiredTool,
  aServiceEntry,
  aStock,
  aStockChange,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";

const judge = (record, given = {}) =>
  judgeRecord(record, { tool: aTool(), author: aMember(), company: aCompany(), ...given });

test("a field employee's transfer is applied when field transfers are on", () => {
  const transfer = aTransfer({ toId: "yard" });

  expect(judge(transfer).state).toBe("applied");
  expect(applyRecord(aTool(), transfer).holderId).toBe("yard");
});

describe("with field transfers off", () => {
  const company = aCompany({ fieldTransfersEnabled: false });

  test("a field employee's transfer waits for approval", () => {
    expect(judge(aTransfer(), { company })).toEqual({ state: "pending" });
  });

  test("an admin's transfer is applied", () => {
    expect(judge(aTransfer(), { company, author: aMember({ role: "admin" }) }).state).toBe(
      "applied",
    );
  });

  test("a field employee can still log service", () => {
    expect(judge(aServiceEntry(), { company }).state).toBe("applied");
  });
});

describe("a retired tool", () => {
  const tool = aRetiredTool({ stock: aStock() });

  test.each([aTransfer(), aServiceEntry(), aStockChange(), aCheck()])(
    "refuses a $kind record",
    (record) => {
      expect(judge(record, { tool })).toEqual({
        state: "refused",
        refusalCode: "tool-retired",
      });
    },
  );

  test("refuses a request at once", () => {
    const company = aCompany({ fieldTransfersEnabled: false });

    expect(judge(aTransfer(), { tool, company }).state).toBe("refused");
  });

  test("still takes a note", () => {
    expect(judge(aNote(), { tool }).state).toBe("applied");
  });
});

test("a stock change is refused for a tool that is not a consumable", () => {
  expect(judge(aStockChange()).state).toBe("refused");
});

test.each([
  ["a note", aNote()],
  ["a stock change that is already counted", aStockChange({ id: "counted" })],
])("%s gives back the very same tool, so nothing is written or redrawn", (_what, record) => {
  const tool = aTool({ stock: aStock({ recentChangeIds: ["counted"] }) });

  expect(applyRecord(tool, record)).toBe(tool);
});

test("an inspection changes nothing but when the tool was last seen and last passed", () => {
  const tool = applyRecord(aTool(), aServiceEntry({ capturedAt: at("09:00") }));

  expect(tool).toEqual(
    aTool({
      condition: { ...NOTHING_KNOWN, seen: expect.objectContaining({ at: at("09:00") }) },
      passes: [expect.objectContaining({ type: "inspection", day: "2027-01-04" })],
    }),
  );
});
