import { applyTransfer } from "@/domain/records/kinds/transfer";
import { applyRecord } from "@/domain/records/records";
import { dayReportedMissing, leftOutReasonOf } from "@/domain/tools/tool-change";
import { aCheck, aStock, at, aTool, aTransfer } from "@/tests/support/builders";

const inOnePlace = aTool({ stock: aStock() });
const inTwoPlaces = applyTransfer(inOnePlace, aTransfer({ amount: 4 }));

test("a theft leaves out a counted item that is in several places", () => {
  expect(leftOutReasonOf(inTwoPlaces, { type: "retire", reason: "stolen" })).toBe(
    "in_several_places",
  );
});

test("a counted item that is all in one place can be stolen", () => {
  expect(leftOutReasonOf(inOnePlace, { type: "retire", reason: "stolen" })).toBeNull();
});

test("a counted item can be worn out everywhere", () => {
  expect(leftOutReasonOf(inTwoPlaces, { type: "retire", reason: "worn_out" })).toBeNull();
});

describe("the likely day of a loss", () => {
  const search = { result: "not_here", whereType: "none", whereId: null, capturedAt: at("09:00") };
  const missing = applyRecord(aTool(), aCheck(search));

  test("is the day on which the tool was reported missing", () => {
    expect(dayReportedMissing([missing], "UTC")).toBe("2027-01-04");
  });

  test("is unknown if one of the tools was never reported missing", () => {
    expect(dayReportedMissing([missing, aTool()], "UTC")).toBeNull();
  });
});
