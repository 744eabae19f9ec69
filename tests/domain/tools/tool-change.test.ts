import { applyTransfer } from "@/domain/records/kinds/transfer";
import { leftOutReasonOf } from "@/domain/tools/tool-change";
import { aStock, aTool, aTransfer } from "@/tests/support/builders";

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
