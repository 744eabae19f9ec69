import { comparableHandOvers, timelineOf, lateArrivalOf } from "@/domain/records/transfer-timeline";
import { at, aTransfer } from "@/tests/support/builders";

const move = (time, fromId, toId, fields = {}) =>
  aTransfer({ capturedAt: at(time), fromType: "project", fromId, toId, ...fields });
const link = (newestFirst, queuedAreRequests = false) =>
  timelineOf(newestFirst, { queuedAreRequests });

const first = move("08:00", "yard", "clinic");

test("a hand-over follows the one before it", () => {
  const [latest] = link([move("09:00", "clinic", "mill"), first]);

  expect(latest).toMatchObject({ previous: first, crossed: null });
});

test.each(["pending", "declined"])(
  "a %s request is passed over, since it moved nothing",
  (state) => {
    const [latest] = link([
      move("10:00", "clinic", "mill"),
      move("09:00", "clinic", "school", { state }),
      first,
    ]);

    expect(latest).toMatchObject({ previous: first, crossed: null });
  },
);

test("two that crossed each name the other", () => {
  const unaware = move("10:00", "yard", "mill");

  expect(link([unaware, first]).map(({ crossed }) => crossed)).toEqual([
    { other: first, otherWas: "earlier" },
    { other: unaware, otherWas: "later" },
  ]);
});

describe("in a history that may have gaps", () => {
  const linkAfterFirst = (transfer) => timelineOf([transfer, first], { mayHaveGaps: true })[0];

  const afterGap = move("10:00", "school", "mill", { followsAt: at("09:00") });

  test("a hand-over that followed a missing one has not crossed", () => {
    expect(linkAfterFirst(afterGap).crossed).toBeNull();
  });

  test("a hand-over that followed a missing one is compared with nothing", () => {
    const circumstances = { hasOwnPhotos: true, hasOlder: false };

    expect(comparableHandOvers([linkAfterFirst(afterGap)], circumstances)).toEqual([]);
  });

  test("a hand-over after a repair still follows the hand-over before it", () => {
    const afterRepair = move("10:00", "clinic", "mill", { followsAt: at("09:00") });

    expect(linkAfterFirst(afterRepair).previous).toBe(first);
  });
});

test("two queued requests from the same holder have not crossed", () => {
  const queued = [
    move("10:00", "yard", "mill", { state: "queued" }),
    move("09:00", "yard", "clinic", { state: "queued" }),
  ];

  expect(link(queued, true).map(({ crossed }) => crossed)).toEqual([null, null]);
});

test.each([
  ["is compared with the tool's own photos", { hasOwnPhotos: true, hasOlder: false }, 1],
  ["is not compared when the tool has no photos", { hasOwnPhotos: false, hasOlder: false }, 0],
  [
    "is not compared while the one before it isn't loaded",
    { hasOwnPhotos: true, hasOlder: true },
    0,
  ],
])("the oldest hand-over shown %s", (_what, circumstances, count) => {
  expect(comparableHandOvers(link([first]), circumstances)).toHaveLength(count);
});

test("a transfer that arrived hours after it was made synced late", () => {
  expect(lateArrivalOf({ ...first, createdAt: at("15:00") })).toBe(at("15:00"));
});

test("a phone's wrong clock does not make a transfer late", () => {
  expect(lateArrivalOf({ ...first, capturedAt: at("01:00") })).toBeNull();
});
