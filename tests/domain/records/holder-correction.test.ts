import { holderCorrectionSchema } from "@/domain/records/holder-correction";
import { applyRecord } from "@/domain/records/records";
import { comparableHandOvers, timelineOf } from "@/domain/records/transfer-timeline";
import { coverKeyOf } from "@/domain/tools/tool";
import { aPhotoKey, aServiceEntry, at, aTool, aTransfer } from "@/tests/support/builders";

const handOver = (time, toId) =>
  aTransfer({ capturedAt: at(time), toId, photoKeys: [aPhotoKey(toId)] });
const before = handOver("08:00", "clinic");
const correction = aTransfer({
  capturedAt: at("10:00"),
  toId: "truck",
  isCorrection: true,
  photoKeys: [],
  comment: "It is on the truck.",
});
const after = handOver("11:00", "mill");
const repair = (time) =>
  aServiceEntry({ capturedAt: at(time), type: "repair", setsInService: true });

const toolAfter = (...records) =>
  records.reduce((tool, record) => applyRecord(tool, record), aTool({ photoKeys: [] }));
const timeline = timelineOf([after, correction, before], { queuedAreRequests: false });

function ordersOf(records) {
  if (records.length === 0) return [[]];
  return records.flatMap((first) =>
    ordersOf(records.filter((other) => other !== first)).map((rest) => [first, ...rest]),
  );
}

test("a correction needs a reason", () => {
  const { error } = holderCorrectionSchema.safeParse({
    to: { type: "none", id: null },
    reason: " ",
  });

  expect(error.issues).toMatchObject([{ path: ["reason"], message: "Say why." }]);
});

test("an earlier hand-over that arrives late does not undo a correction", () => {
  expect(toolAfter(correction, before).holderId).toBe("truck");
});

test("a correction that arrives late does not undo a later hand-over", () => {
  expect(toolAfter(after, correction).holderId).toBe("mill");
});

test("corrections leave the last condition photo as the cover", () => {
  const second = { ...correction, id: "second", orderedAt: at("10:30") };

  expect(coverKeyOf(toolAfter(before, correction, second))).toBe(aPhotoKey("clinic"));
});

test("a correction leaves a tool in repair", () => {
  expect(toolAfter(repair("09:00"), correction).status).toBe("in_service");
});

test.each(["07:30", "09:00"])(
  "a correction, hand-overs and a repair at %s give the same tool in any order",
  (time) => {
    const records = [handOver("07:00", "yard"), before, repair(time), correction];

    for (const order of ordersOf(records))
      expect(toolAfter(...order)).toEqual(toolAfter(...records));
  },
);

test("a correction crosses neither of its neighbours", () => {
  expect(timeline.map(({ crossed }) => crossed)).toEqual([null, null, null]);
});

test("photo comparison passes over a correction", () => {
  expect(comparableHandOvers(timeline, { tool: aTool(), hasOlder: true })).toMatchObject([
    { transfer: after, previous: { transfer: before } },
  ]);
});
