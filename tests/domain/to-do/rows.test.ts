import { ANSWERED_REQUEST_AGE_MS } from "@/domain/limits";
import { applyRecord } from "@/domain/records/records";
import { cachedToolSorter, countToDo, toDoOf } from "@/domain/to-do/to-do";
import {
  aCheck,
  aProject,
  aRetiredTool,
  aStock,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { aDirectory, refused, waiting } from "@/tests/support/queue-builders";
import { ana, ben, olga, rowsFor, toDoFactsFor } from "@/tests/support/to-do";

const anasDrill = aTool({ holderType: "member", holderId: "ana" });
const reported = (result, tool = anasDrill) =>
  applyRecord(tool, aCheck({ result, whereType: "member", whereId: "ana" }));

const aRequest = (fields = {}) =>
  aTransfer({ state: "pending", updatedAt: at("09:00"), ...fields });
const aConfirmed = (fields = {}) => aRequest({ state: "applied", decidedBy: "olga", ...fields });

describe.each([
  ["missing", "not_here"],
  ["broken", "broken"],
])("a %s tool", (kind, result) => {
  const tools = [reported(result)];

  test("is among its holder's problems", () => {
    expect(rowsFor(ana, { tools })).toMatchObject([{ kind, section: "yourProblems" }]);
  });

  test("shows to the office, with where it is", () => {
    expect(rowsFor(olga, { tools })).toMatchObject([
      { kind, detail: expect.stringContaining("With Ana Reyes") },
    ]);
  });

  test("does not show to the rest of the crew", () => {
    expect(rowsFor(ben, { tools })).toEqual([]);
  });

  test("is left out once it is retired", () => {
    expect(
      rowsFor(olga, {
        tools: [
          aRetiredTool({ condition: tools[0].condition, holderType: "member", holderId: "ana" }),
        ],
      }),
    ).toEqual([]);
  });
});

describe("open requests", () => {
  const requests = [
    aRequest({ id: "a" }),
    aRequest({ id: "b" }),
    aConfirmed({ byMemberId: "ben" }),
  ];

  test("are one row for the office", () => {
    expect(rowsFor(olga, { requests })).toMatchObject([{ title: "2 transfer requests" }]);
  });

  test("each add one to the badge", () => {
    expect(countToDo(toDoOf(toDoFactsFor(olga, { requests })))).toBe(2);
  });

  test("ask nothing of the crew", () => {
    expect(rowsFor(ana, { requests })).toEqual([]);
  });
});

describe("the answer to a request", () => {
  test("tells its author who declined it, and why", () => {
    const requests = [aConfirmed({ state: "declined", reason: "Needed at the yard" })];

    expect(rowsFor(ana, { requests })).toMatchObject([
      { detail: "Olga Marsh declined your request · Needed at the yard" },
    ]);
  });

  test("is one row for each answer that a load got", () => {
    const states = ["applied", "applied", "declined"];
    const requests = states.map((state, id) => aConfirmed({ id, state, batchId: "load" }));

    expect(rowsFor(ana, { requests }).map((row) => row.requests.length)).toEqual([2, 1]);
  });

  test("goes when it is dismissed", () => {
    expect(
      rowsFor(ana, { requests: [aConfirmed({ id: "a" })], dismissed: new Set(["a"]) }),
    ).toEqual([]);
  });

  test("goes by itself after 14 days", () => {
    expect(
      rowsFor(ana, { requests: [aConfirmed()], now: at("09:00") + ANSWERED_REQUEST_AGE_MS }),
    ).toEqual([]);
  });

  test("is not shown for a request that its author withdrew", () => {
    expect(
      rowsFor(ana, { requests: [aRequest({ state: "withdrawn", decidedBy: "ana" })] }),
    ).toEqual([]);
  });
});

test("refused work is counted, and work that only waits for signal is not", () => {
  const queueItems = [refused(waiting(aTransfer({ id: "a" }))), waiting(aTransfer({ id: "b" }))];

  expect(rowsFor(ana, { queueItems })).toMatchObject([{ kind: "refusedWork", count: 1 }]);
});

test("tools that need a holder are grouped by the holder that is gone", () => {
  const directory = aDirectory({
    members: [{ ...ana, active: false }],
    projects: [aProject({ status: "archived" })],
  });
  const atClinic = (id) => aTool({ id, holderType: "project", holderId: "clinic" });

  expect(
    rowsFor(olga, { ...directory, tools: [anasDrill, atClinic("a"), atClinic("b")] }),
  ).toMatchObject([
    { title: "1 tool needs a holder", detail: "Ana Reyes is no longer on the crew." },
    { title: "2 tools need a holder", detail: "Harbor Clinic is archived." },
  ]);
});

test.each([
  ["active", 1],
  ["archived", 0],
])("a count that was asked for at an %s project makes %i rows", (status, rowCount) => {
  const countAsk = { memberId: "ana", repeat: "once", askedBy: "olga", askedAt: at("08:00") };
  const directory = aDirectory({ projects: [aProject({ status, countAsk })] });

  expect(rowsFor(ana, directory)).toHaveLength(rowCount);
});

test("low stock is one row for the office, which names the items", () => {
  const tools = ["Screws", "Caulk"].map((name) =>
    aTool({ id: name, name, stock: aStock({ amount: 1 }) }),
  );

  expect(rowsFor(olga, { tools })).toMatchObject([
    { title: "2 items are low on stock", detail: "Screws, Caulk" },
  ]);
});

test("a cached sorter forgets a tool that has left the end of the list", () => {
  const facts = toDoFactsFor(ana, { tools: [anasDrill, reported("broken")] });
  const sorter = cachedToolSorter(facts);
  toDoOf(facts, sorter);

  expect(toDoOf({ ...facts, tools: [anasDrill] }, sorter)).toEqual([]);
});

test("a cached sorter follows a tool that has changed", () => {
  const facts = toDoFactsFor(ana, { tools: [anasDrill] });
  const sorter = cachedToolSorter(facts);
  toDoOf(facts, sorter);

  const sections = toDoOf({ ...facts, tools: [reported("broken")] }, sorter);

  expect(sections).toMatchObject([{ rows: [{ kind: "broken" }] }]);
});
