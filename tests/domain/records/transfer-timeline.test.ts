import { type Holder, NOBODY } from "@/domain/holders/holder";
import {
  comparableHandOvers,
  describeRoute,
  timelineOf,
  lateArrivalOf,
} from "@/domain/records/transfer-timeline";
import { aPhotoKey, aProject, at, aTool, aTransfer } from "@/tests/support/builders";
import { aDirectory } from "@/tests/support/queue-builders";

const move = (time, fromId, toId, fields = {}) =>
  aTransfer({ capturedAt: at(time), fromType: "project", fromId, toId, ...fields });
const link = (newestFirst, queuedAreRequests = false) =>
  timelineOf(newestFirst, { queuedAreRequests });

const photographed = aTool({ photoKeys: [aPhotoKey()] });
const first = move("08:00", "yard", "clinic");

test("a hand-over follows the one before it", () => {
  const [latest] = link([move("09:00", "clinic", "mill"), first]);

  expect(latest).toMatchObject({ previous: { transfer: first }, crossed: null });
});

test.each(["pending", "declined"])(
  "a %s request is passed over, since it moved nothing",
  (state) => {
    const [latest] = link([
      move("10:00", "clinic", "mill"),
      move("09:00", "clinic", "school", { state }),
      first,
    ]);

    expect(latest).toMatchObject({ previous: { transfer: first }, crossed: null });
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
    const circumstances = { tool: photographed, hasOlder: false };

    expect(comparableHandOvers([linkAfterFirst(afterGap)], circumstances)).toEqual([]);
  });

  test("a hand-over after a repair still follows the hand-over before it", () => {
    const afterRepair = move("10:00", "clinic", "mill", { followsAt: at("09:00") });

    expect(linkAfterFirst(afterRepair).previous?.transfer).toBe(first);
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
  ["is compared with the tool's own photos", { tool: photographed, hasOlder: false }, 1],
  ["is not compared when the tool has no photos", { tool: aTool(), hasOlder: false }, 0],
  [
    "is not compared while the one before it isn't loaded",
    { tool: photographed, hasOlder: true },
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

describe("one person's second request", () => {
  const confirmed = { state: "applied", decidedBy: "olga" };
  const second = move("10:00", "yard", "mill", confirmed);
  const after = (fields: object) => link([second, move("09:00", "yard", "clinic", fields)])[0];

  test("starts where their first ends, and has not crossed it", () => {
    expect(after(confirmed)).toMatchObject({ from: { id: "clinic" }, crossed: null });
  });

  test.each(["declined", "withdrawn"])(
    "starts where the tool was if their first was %s",
    (state) => {
      expect(after({ state, decidedBy: "olga" })).toMatchObject({ from: { id: "yard" } });
    },
  );

  test("still crosses a request that someone else made", () => {
    expect(after({ ...confirmed, byMemberId: "ben" })).toMatchObject({
      crossed: { otherWas: "earlier" },
    });
  });
});

test.each<[string, Holder]>([
  ["To Harbor Clinic", { type: "project", id: "clinic" }],
  ["To you", { type: "member", id: "ana" }],
  ["Returned", NOBODY],
])("a transfer to the holder on record reads “%s”", (words, holder) => {
  const directory = aDirectory({ projects: [aProject()] });

  expect(describeRoute({ from: holder, to: holder }, directory, "ana")).toBe(words);
});
