import { viewOf, withItems } from "@/domain/mirror/company-view";
import { byId, EMPTY_MIRROR } from "@/domain/mirror/mirror";
import { historyOf } from "@/domain/records/history";
import { applyTransfer } from "@/domain/records/kinds/transfer";
import {
  aCategory,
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
  refused,
  sent,
  waiting,
  waitingProject,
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
  test("takes its place by name", () => {
    const { tools } = viewWith([waitingTool({ name: "Auger" })]);

    expect(tools.map(({ name }) => name)).toEqual(["Auger", "Hammer drill"]);
  });

  test("is listed once when the mirror has it too", () => {
    expect(viewWith([waitingTool()], { tools: [aTool({ id: "saw" })] }).tools).toHaveLength(1);
  });

  test("is counted with the mirror's tools", () => {
    expect(viewWith([waitingTool()]).company.activeToolCount).toBe(2);
  });
});

describe("a project made offline", () => {
  const myPier = waitingProject({ id: "my-pier", name: "Pier 9" });
  const toMyPier = waiting(aTransfer({ toId: "my-pier" }));
  const pier = aProject({ id: "pier", name: "Pier 9" });

  test("is listed at once", () => {
    expect(viewWith([myPier]).projects.get("my-pier").name).toBe("Pier 9");
  });

  test("is not listed beside one of the same name that has arrived since", () => {
    expect([...viewWith([myPier], { projects: [pier] }).projects.keys()]).toEqual(["pier"]);
  });

  test("passes its transfers to one of the same name that has arrived since", () => {
    expect(drillIn([myPier, toMyPier], { projects: [pier] }).holderId).toBe("pier");
  });

  test("passes its transfers to the one that the server found it the same as", () => {
    const projects = [
      aProject({ id: "pier", name: "Renamed" }),
      aProject({ id: "my-pier", sameAs: "pier" }),
    ];

    expect(drillIn([toMyPier], { projects }).holderId).toBe("pier");
  });
});

test("a deleted category is not listed", () => {
  expect(viewWith([], { categories: byId([aCategory({ isDeleted: true })]) }).categories.size).toBe(
    0,
  );
});

test("items laid on one at a time give the same view as all at once", () => {
  const mirror = aMirror({ tools: [aTool(), aTool({ id: "screws", stock: aStock() })] });
  const items = [
    waitingProject({ id: "pier", name: "Pier 9" }),
    waitingTool({ holder: { type: "project", id: "pier" } }),
    waiting(aStockChange({ toolId: "screws", capturedAt: at("08:00") })),
    toClinic,
    waiting(aTransfer({ toolId: "saw", capturedAt: at("10:00") })),
    waiting(aStockChange({ toolId: "screws", capturedAt: at("11:00") })),
  ];

  const stepwise = items.reduce((view, item) => withItems(view, [item]), viewOf(mirror, [], ANA));

  expect(stepwise).toEqual({ ...viewOf(mirror, items, ANA), toolById: expect.any(Function) });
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
