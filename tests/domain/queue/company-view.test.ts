import { viewOf } from "@/domain/mirror/company-view";
import { EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { withUnsyncedByName } from "@/domain/queue/queued-tools";
import { unsyncedIdOf } from "@/domain/queue/unsynced";
import { applyTransfer } from "@/domain/records/custody";
import { historyOf } from "@/domain/records/history";
import {
  aCompany,
  aNote,
  aProject,
  aStock,
  aStockChange,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import {
  accepted,
  aMirror,
  ANA,
  aNewTool,
  refused,
  sent,
  waiting,
  waitingTool,
} from "@/tests/support/queue-builders";

const toClinic = waiting(aTransfer({ toId: "clinic", capturedAt: at("09:00") }));
const viewWith = (items, mirror = {}) => viewOf(aMirror(mirror), items, ANA);
const drillIn = (items, mirror = {}) => viewWith(items, mirror).toolById("drill");

test("there is no view until the company and the viewer are known", () => {
  expect(viewOf(EMPTY_MIRROR, [], ANA)).toBeNull();
});

describe("a queued transfer", () => {
  const atTheYard = applyTransfer(aTool(), aTransfer({ toId: "yard", capturedAt: at("10:00") }));

  test("moves the tool at once", () => {
    expect(drillIn([toClinic]).holderId).toBe("clinic");
  });

  test("does not if it needs approval", () => {
    const company = aCompany({ fieldTransfersEnabled: false });

    expect(drillIn([toClinic], { company }).holderId).toBeNull();
  });

  test("does not once refused", () => {
    expect(drillIn([refused(toClinic)]).holderId).toBeNull();
  });

  test("still does between its verdict and the mirror's news of it", () => {
    expect(drillIn([accepted(toClinic, { toolRevision: 2 })]).holderId).toBe("clinic");
  });

  test("counts as the latest until its verdict, since the clock may be behind", () => {
    expect(drillIn([sent(toClinic)], { tools: [atTheYard] }).holderId).toBe("clinic");
  });

  test("gives way once the server has placed it earlier", () => {
    expect(drillIn([accepted(toClinic)], { tools: [atTheYard] }).holderId).toBe("yard");
  });

  test("leaves its tool the same object when other work is queued", () => {
    const mirror = aMirror();
    const before = viewOf(mirror, [toClinic], ANA);

    const after = viewOf(mirror, [toClinic, waitingTool()], ANA, before);

    expect(after.toolById("drill")).toBe(before.toolById("drill"));
  });
});

test.each([
  ["waiting", [toClinic], "pendingSync"],
  ["sent", [sent(toClinic)], "pendingSync"],
  ["applied", [accepted(toClinic)], undefined],
  [
    "a request that the mirror has yet to list",
    [accepted(toClinic, { state: "pending" })],
    "awaitingApproval",
  ],
  ["refused, with more work behind it", [refused(toClinic), waiting(aNote())], "refused"],
])("the badge of a tool whose transfer is %s", (_case, items, badge) => {
  expect(viewWith(items).syncStates.get("drill")).toBe(badge);
});

test("a stock change that the mirror already counts is not counted again", () => {
  const change = aStockChange({ change: -3 });
  const tools = [aTool({ stock: aStock({ amount: 7, recentChangeIds: [change.id] }) })];

  expect(drillIn([waiting(change)], { tools }).stock.amount).toBe(7);
});

describe("a queued tool", () => {
  const atThePier = waitingTool({ holder: { type: "newProject", name: "Pier 9" } });

  test("takes its place by name", () => {
    const { tools } = viewWith([waitingTool({ name: "Auger" })]);

    expect(tools.map(({ name }) => name)).toEqual(["Auger", "Hammer drill"]);
  });

  test("is listed once when the mirror has it too", () => {
    expect(viewWith([waitingTool()], { tools: [aTool({ id: "saw" })] }).tools).toHaveLength(1);
  });

  test("is counted once when the company's count has it before the mirror does", () => {
    const company = aCompany({ activeToolCount: 2 });

    expect(viewWith([waitingTool()], { company }).company.activeToolCount).toBe(2);
  });

  test("brings its new project, which the next tool asks for by name", () => {
    const view = viewWith([atThePier]);
    const next = aNewTool({ holder: { type: "project", id: view.toolById("saw").holderId } });

    expect(withUnsyncedByName(next, view).holder).toEqual({ type: "newProject", name: "Pier 9" });
  });
});

test("a transfer to a project made offline follows it to its real id", () => {
  const toThePier = waiting(aTransfer({ toId: unsyncedIdOf("Pier 9") }));
  const projects = [aProject({ id: "pier", name: "Pier 9" })];

  expect(drillIn([toThePier], { projects }).holderId).toBe("pier");
});

describe("history", () => {
  const statesWith = (stored) =>
    historyOf(
      { toolId: "drill", kind: "transfer" },
      stored,
      viewWith([toClinic]).queuedEntries,
    ).map(({ state }) => state);

  test("has queued and stored entries together, newest first", () => {
    expect(statesWith([aTransfer({ capturedAt: at("08:00") })])).toEqual(["queued", "applied"]);
  });

  test("takes the server's copy of a record that is also queued", () => {
    expect(statesWith([aTransfer({ id: toClinic.id })])).toEqual(["applied"]);
  });

  test("leaves out what was refused", () => {
    expect(statesWith([aTransfer({ state: "refused" })])).toEqual(["queued"]);
  });
});
