import { applyRecord, captureRecord } from "@/domain/records/records";
import {
  aCheck,
  aCompany,
  aMember,
  aPhotoKey,
  aStock,
  at,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { aDirectory } from "@/tests/support/queue-builders";
import { ana, ben, olga, rowsFor } from "@/tests/support/to-do";

const TWO_DAYS_LATER = at("08:00") + 48 * 60 * 60_000;
const TO_ANA = { type: "member", id: "ana" };

/** Ben hands the tool over at 08:00. */
function handed(tool = aTool(), { to = TO_ANA, batchId = null, ...fields } = {}) {
  const entry = {
    kind: "transfer",
    id: `to-${tool.id}`,
    toolId: tool.id,
    to,
    photoKeys: [aPhotoKey()],
    comment: null,
    lat: null,
    lng: null,
    ...fields,
  };
  const stamp = {
    companyId: "acme",
    byMemberId: "ben",
    capturedAt: at("08:00"),
    followsAt: null,
    batchId,
  };
  return applyRecord(tool, { ...captureRecord(entry, stamp, tool), orderedAt: at("08:00") });
}

const answered = (result, tool = handed(), time = "09:00") =>
  applyRecord(tool, aCheck({ result, transferId: tool.lastTransfer.id, capturedAt: at(time) }));

const kindsFor = (me, tool, facts = {}) =>
  rowsFor(me, { tools: [tool], ...facts }).map(({ kind }) => kind);

describe("a receipt", () => {
  test("is one row for a whole load", () => {
    const tools = ["drill", "saw"].map((id) => handed(aTool({ id }), { batchId: "load" }));

    expect(rowsFor(ana, { tools })).toMatchObject([{ title: "2 tools from Ben Okafor", count: 1 }]);
  });

  test("is a row of its own for each separate hand-over", () => {
    const tools = [handed(), handed(aTool({ id: "saw", name: "Saw" }))];

    expect(
      rowsFor(ana, { tools })
        .map(({ title }) => title)
        .sort(),
    ).toEqual(["Hammer drill from Ben Okafor", "Saw from Ben Okafor"]);
  });

  test("ends when the receiver has the tool", () => {
    expect(kindsFor(ana, answered("here"))).toEqual([]);
  });

  test("gives way to a broken tool when the receiver says that it is broken", () => {
    expect(kindsFor(ana, answered("broken"))).toEqual(["broken"]);
  });

  test("does not end when someone else sees the tool", () => {
    const tool = applyRecord(handed(), aCheck({ byMemberId: "ben", capturedAt: at("09:00") }));

    expect(kindsFor(ana, tool)).toEqual(["receipt"]);
  });

  test("leaves out a tool that was reported missing", () => {
    const search = aCheck({
      result: "not_here",
      whereType: "member",
      whereId: "ana",
      capturedAt: at("09:00"),
    });

    expect(kindsFor(ana, applyRecord(handed(), search))).toEqual(["missing"]);
  });
});

describe("nobody is asked", () => {
  const everyonesKinds = (tool, facts = {}) =>
    [ana, ben, olga].flatMap((me) => kindsFor(me, tool, { now: TWO_DAYS_LATER, ...facts }));

  test.each([
    ["oneself", { type: "member", id: "ben" }],
    ["a place", { type: "project", id: "clinic" }],
    ["a person with no login", { type: "person", id: "chuy" }],
  ])("about a hand-over to %s", (_name, to) => {
    expect(everyonesKinds(handed(aTool(), { to }))).toEqual([]);
  });

  test("about a counted item", () => {
    expect(everyonesKinds(handed(aTool({ stock: aStock() })))).toEqual([]);
  });

  test("about a tool that has moved on", () => {
    expect(everyonesKinds(applyRecord(handed(), aTransfer({ capturedAt: at("09:00") })))).toEqual(
      [],
    );
  });

  test("about a transfer of the first release", () => {
    const transfer = aTransfer({ byMemberId: "ben", toType: "member", toId: "ana" });

    expect(everyonesKinds(applyRecord(aTool(), transfer))).toEqual([]);
  });

  test("while receipts are off", () => {
    expect(everyonesKinds(handed(), { company: aCompany({ receiptsEnabled: false }) })).toEqual([]);
  });

  test("about a hand-over from before receipts were switched on", () => {
    expect(everyonesKinds(handed(), { company: aCompany({ receiptsSince: at("08:01") }) })).toEqual(
      [],
    );
  });
});

describe("the office", () => {
  test("is not told of an unconfirmed load before two days have passed", () => {
    expect(kindsFor(olga, handed(), { now: TWO_DAYS_LATER - 1 })).toEqual([]);
  });

  test("is told of a load that is unconfirmed after two days", () => {
    expect(rowsFor(olga, { tools: [handed()], now: TWO_DAYS_LATER })).toMatchObject([
      { kind: "unconfirmed", title: "Hammer drill to Ana Reyes" },
    ]);
  });

  test("does not wait for an answer from someone who was removed", () => {
    const directory = aDirectory({ members: [{ ...ana, active: false }, ben, olga] });

    expect(kindsFor(olga, handed(), { ...directory, now: TWO_DAYS_LATER })).toEqual([
      "needsHolder",
    ]);
  });
});

describe("a dispute", () => {
  const disputed = answered("not_here");

  test.each([
    ["the receiver", ana, "You said you never got it"],
    ["the giver", ben, "Ana Reyes says they never got it"],
    ["the office", olga, "Ana Reyes says they never got it"],
  ])("shows to %s", (_name, me, detail) => {
    expect(rowsFor(me, { tools: [disputed] })).toMatchObject([{ kind: "disputed", detail }]);
  });

  test("does not show to the rest of the crew", () => {
    expect(kindsFor(aMember({ id: "cara" }), disputed)).toEqual([]);
  });

  test("stays when receipts are switched off", () => {
    expect(kindsFor(olga, disputed, { company: aCompany({ receiptsEnabled: false }) })).toEqual([
      "disputed",
    ]);
  });

  test("ends when the receiver has the tool after all", () => {
    expect(kindsFor(olga, answered("here", disputed, "10:00"))).toEqual([]);
  });

  test("ends when the giver takes the tool back", () => {
    const takingBack = aTransfer({
      byMemberId: "ben",
      toType: "member",
      toId: "ben",
      capturedAt: at("10:00"),
    });

    expect(kindsFor(olga, applyRecord(disputed, takingBack))).toEqual([]);
  });

  test("keeps the hand-over's place after the tool is seen elsewhere", () => {
    const sighting = aCheck({ byMemberId: "olga", lat: 1, lng: 2, capturedAt: at("10:00") });

    const tool = applyRecord(handed(aTool(), { lat: 47, lng: -122 }), sighting);

    expect(tool.lastTransfer.location).toEqual({ lat: 47, lng: -122 });
  });
});
