import { nextCaptureTime } from "@/domain/queue/queue-item";
import { dependentsOf, readyToSend, recordToSend, settledItems } from "@/domain/queue/queue-rules";
import { unsyncedIdOf } from "@/domain/queue/unsynced";
import { aPhotoKey, aProject, at, aTool, aTransfer } from "@/tests/support/builders";
import {
  accepted,
  aMirror,
  refused,
  sent,
  waiting,
  waitingTool,
} from "@/tests/support/queue-builders";

const first = waiting(aTransfer({ capturedAt: at("09:00") }));
const second = waiting(aTransfer({ capturedAt: at("10:00") }));
const ofTheSaw = waiting(aTransfer({ toolId: "saw", capturedAt: at("11:00") }));
const sawAtThePier = waitingTool({ holder: { type: "newProject", name: "Pier 9" } });
const toThePier = waiting(aTransfer({ toId: unsyncedIdOf("Pier 9") }));
const pier = aProject({ id: "pier", name: "Pier 9" });

describe("what is ready to send", () => {
  test.each([
    ["work on different tools, oldest first", [first, ofTheSaw], [first, ofTheSaw]],
    ["only the first of two items for one tool", [first, second], [first]],
    ["not an item whose forerunner has no verdict", [sent(first), second], []],
    ["an item whose forerunner was accepted", [accepted(first), second], [second]],
    ["an item whose forerunner was refused", [refused(first), second], [second]],
    ["not work on a new tool that was refused", [refused(waitingTool()), ofTheSaw], []],
    ["not a transfer to a project that has no id yet", [accepted(sawAtThePier), toThePier], []],
  ])("is %s", (_case, items, ready) => {
    expect(readyToSend(items, aMirror())).toEqual(ready);
  });
});

describe("a record goes out", () => {
  test("after the server's time for the phone's own earlier work", () => {
    const items = [accepted(first, { orderedAt: at("12:00") }), second];

    expect(recordToSend(second, items, aMirror()).followsAt).toBe(at("12:00"));
  });

  test("with the server's id for a project that was made offline", () => {
    expect(recordToSend(toThePier, [], aMirror({ projects: [pier] })).toId).toBe("pier");
  });

  test("never to an archived project of the same name", () => {
    const archived = aProject({ id: "old-pier", name: "Pier 9", status: "archived" });

    expect(recordToSend(toThePier, [], aMirror({ projects: [archived, pier] })).toId).toBe("pier");
  });
});

describe("when a project made offline is renamed before the phone hears of it", () => {
  const items = [accepted(sawAtThePier, { projectId: "pier" }), toThePier];
  const mirror = aMirror({
    tools: [aTool({ id: "saw", holderType: "project", holderId: "pier" })],
    projects: [aProject({ id: "pier", name: "Pier Nine" })],
  });

  test("a transfer to it is no longer held up", () => {
    expect(readyToSend(items, mirror)).toEqual([toThePier]);
  });

  test("the transfer goes to that project", () => {
    expect(recordToSend(toThePier, items, mirror).toId).toBe("pier");
  });

  test("the new tool, which knows the project's id, stays until the transfer has gone", () => {
    expect(settledItems(items, new Set([aPhotoKey()]), mirror)).toEqual([]);
  });
});

describe("an accepted item", () => {
  const settles = (items, mirror = aMirror(), uploaded = [aPhotoKey()]) =>
    settledItems(items, new Set(uploaded), mirror).includes(items[0]);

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

  test("stays, if a new tool, until the mirror has its new project", () => {
    const tools = [aTool({ id: "saw", holderType: "project", holderId: "pier" })];

    expect(settles([accepted(sawAtThePier)], aMirror({ tools }))).toBe(false);
  });
});

test("capture time never runs backwards in a queue", () => {
  expect(nextCaptureTime([first, second], at("08:00"))).toBe(at("10:00") + 1);
});

test("only a new tool's own work depends on it", () => {
  expect(dependentsOf(waitingTool(), [first, ofTheSaw])).toEqual([ofTheSaw]);
});
