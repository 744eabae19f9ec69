import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { inQueueOrder } from "@/domain/queue/queue-item";
import {
  dependentsOf,
  isRefusalOutdated,
  readyToSend,
  recordsToSend,
  settledItems,
} from "@/domain/queue/queue-rules";
import { aCompany, aPhotoKey, aRetiredTool, at, aTool, aTransfer } from "@/tests/support/builders";
import {
  accepted,
  aMirror,
  refused,
  sent,
  waiting,
  waitingCategory,
  waitingProject,
  waitingTool,
} from "@/tests/support/queue-builders";

const first = waiting(aTransfer({ capturedAt: at("09:00") }));
const second = waiting(aTransfer({ capturedAt: at("10:00") }));
const ofTheSaw = waiting(aTransfer({ toolId: "saw", capturedAt: at("11:00") }));
const pier = waitingProject({ id: "pier", name: "Pier 9" });
const toThePier = waiting(aTransfer({ toId: "pier" }));
const pumps = waitingCategory({ id: "pumps" });

describe("what is ready to send", () => {
  test.each([
    ["work on different tools, oldest first", [first, ofTheSaw], [first, ofTheSaw]],
    ["only the first of two items for one tool", [first, second], [first]],
    ["not an item whose forerunner has no verdict", [sent(first), second], []],
    ["an item whose forerunner was accepted", [accepted(first), second], [second]],
    ["an item whose forerunner was refused", [refused(first), second], [second]],
    ["not work on a new tool that was refused", [refused(waitingTool()), ofTheSaw], []],
    ["a new project, but not yet a transfer to it", [pier, toThePier], [pier]],
    ["a transfer to a new project that was accepted", [accepted(pier), toThePier], [toThePier]],
    [
      "a new category, but not yet a tool in it",
      [pumps, waitingTool({ categoryId: "pumps" })],
      [pumps],
    ],
    ["not a corrected transfer to a project that was added after it", [toThePier, pier], [pier]],
  ])("is %s", (_case, items, ready) => {
    expect(readyToSend(items)).toEqual(ready);
  });
});

describe("a record goes out", () => {
  test("after the server's time for the phone's own earlier work", () => {
    const items = [accepted(first, { orderedAt: at("12:00") }), second];

    expect(recordsToSend([second], items)[0].followsAt).toBe(at("12:00"));
  });

  test("with the error that its clock had", () => {
    const slow = { ...first, clock: { ...first.clock, errorMs: 90_000 } };

    expect(recordsToSend([slow], [slow])[0].clockErrorMs).toBe(90_000);
  });

  test("with one leader for its batch", () => {
    const load = ["drill", "saw"].map((toolId) =>
      waiting(aTransfer({ id: toolId, toolId, batchId: "load" })),
    );

    expect(recordsToSend(load, load).filter(({ leadsBatch }) => leadsBatch)).toHaveLength(1);
  });
});

describe("a refusal is outdated", () => {
  const refusedFor = (item, problem, toolRevision) => ({
    ...item,
    progress: { stage: "refused", problem, toolRevision },
  });
  const asRetired = refusedFor(first, { code: "tool-retired" }, 2);
  const pastLimit = refusedFor(waitingTool(), { code: "tool-limit" });
  const asTwin = refusedFor(waitingTool({ serialNumber: "A1" }), {
    code: "code-taken",
    toolId: "drill",
  });

  test.each([
    ["once its tool is restored", asRetired, { tools: [aTool({ revision: 3 })] }, true],
    ["not while its tool is retired", asRetired, { tools: [aRetiredTool({ revision: 3 })] }, false],
    ["not while the mirror has yet to hear of the retirement", asRetired, {}, false],
    ["once the plan has no limit", pastLimit, { company: aCompany({ toolLimit: null }) }, true],
    ["not while the plan is full", pastLimit, { company: aCompany({ toolLimit: 1 }) }, false],
    ["once the other tool has given up the code", asTwin, {}, true],
    [
      "not while the other tool has the code",
      asTwin,
      { tools: [aTool({ serialNumber: "a1" })] },
      false,
    ],
  ])("%s", (_when, item, mirror, isOutdated) => {
    expect(isRefusalOutdated(item, aMirror(mirror))).toBe(isOutdated);
  });
});

describe("an accepted item", () => {
  const settles = (
    items,
    mirror = aMirror(),
    uploaded = [aPhotoKey(), thumbnailKeyOf(aPhotoKey())],
  ) => settledItems(items, new Set(uploaded), mirror).includes(items[0]);

  test("settles once the mirror shows it and its photos are up", () => {
    expect(settles([accepted(first)])).toBe(true);
  });

  test("stays until its photos are up", () => {
    expect(settles([accepted(first)], aMirror(), [])).toBe(false);
  });

  test("stays until the mirror has the revision that it made", () => {
    expect(settles([accepted(first, { toolRevision: 2 })])).toBe(false);
  });

  test("stays while later work on its tool needs its time", () => {
    expect(settles([accepted(first), second])).toBe(false);
  });

  test("stays, if a request, until the mirror lists it", () => {
    expect(settles([accepted(first, { state: "pending" })])).toBe(false);
  });

  test("stays, if a new project, until the mirror has it", () => {
    expect(settles([accepted(pier)])).toBe(false);
  });
});

test("a queue is in the order of its Saves, whatever the clock said", () => {
  const later = { ...first, sequence: second.sequence + 1 };

  expect([later, second].sort(inQueueOrder)).toEqual([second, later]);
});

test("only a new tool's own work depends on it", () => {
  expect(dependentsOf(waitingTool(), [first, ofTheSaw])).toEqual([ofTheSaw]);
});
