import { activityCsv } from "@/domain/activity/activity-csv";
import { countOwedSince } from "@/domain/counts/count-ask";
import { expectedAt, findCount, tallyOf } from "@/domain/counts/open-count";
import { byId } from "@/domain/mirror/mirror";
import { filterTools, NO_FILTER } from "@/domain/tool-search";
import { NOTHING_KNOWN } from "@/domain/tools/condition";
import {
  aCompany,
  aMember,
  anActivity,
  aProject,
  aRetiredTool,
  aTool,
} from "@/tests/support/builders";

const TRUCK = { type: "project", id: "truck" } as const;
const inChicago = (time: string) => Date.parse(`${time}-06:00`);

describe("a count asked for on Sunday, January 31", () => {
  const isOwed = (repeat: string, countedAt: string, now: string) =>
    countOwedSince(
      {
        countAsk: {
          memberId: "ana",
          askedBy: "olga",
          repeat,
          askedAt: inChicago("2027-01-31T15:00"),
        },
        lastCount: { id: "count", byMemberId: "ana", at: inChicago(countedAt) },
      },
      inChicago(now),
      "America/Chicago",
    ) !== null;

  test("is not answered by an earlier count", () => {
    expect(isOwed("once", "2027-01-31T14:00", "2027-01-31T16:00")).toBe(true);
  });

  test("once is never owed again", () => {
    expect(isOwed("once", "2027-01-31T16:00", "2027-03-01T08:00")).toBe(false);
  });

  test("every week is not owed again before the company's Sunday", () => {
    expect(isOwed("weekly", "2027-02-02T08:00", "2027-02-06T23:59")).toBe(false);
  });

  test("every week is owed again from the start of Sunday", () => {
    expect(isOwed("weekly", "2027-02-02T08:00", "2027-02-07T00:00")).toBe(true);
  });

  test("every month is not owed again after three weeks", () => {
    expect(isOwed("monthly", "2027-02-02T08:00", "2027-02-21T08:00")).toBe(false);
  });

  test("every month is owed again on the last day of February", () => {
    expect(isOwed("monthly", "2027-02-02T08:00", "2027-02-28T06:00")).toBe(true);
  });
});

test("a count does not expect a retired tool", () => {
  expect(expectedAt(TRUCK, [aRetiredTool({ holderType: "project", holderId: "truck" })])).toEqual(
    [],
  );
});

test("an open count follows its place through a merge", () => {
  const count = { holder: { type: "project", id: "van" } };

  expect(findCount([count], TRUCK, { sameAs: new Map([["van", "truck"]]) })).toBe(count);
});

describe("a ticked tool that the phone then hears is at the yard", () => {
  function tallyAfterMoveAt(orderedAt: number) {
    const tool = aTool({
      holderType: "project",
      holderId: "yard",
      lastTransfer: { id: "move", orderedAt },
    });
    const tick = { toolId: tool.id, lastTransferId: null, when: { time: 5000, errorMs: 0 } };
    return tallyOf(TRUCK, [], new Map([[tool.id, tick]]), () => tool);
  }

  test("is an extra if it was moved there before the tick", () => {
    expect(tallyAfterMoveAt(4000).extra).toHaveLength(1);
  });

  test("is no extra if it was moved there after the tick", () => {
    expect(tallyAfterMoveAt(6000).extra).toEqual([]);
  });
});

test.each([
  ["30", ["a month ago", "last year"]],
  ["90", ["last year"]],
])("Inventory can show the tools not seen for %s days", (notSeenFor, names) => {
  const seenOn = (name: string, day: string) =>
    aTool({ name, condition: { ...NOTHING_KNOWN, seen: { at: Date.parse(`${day}T12:00`) } } });
  const tools = [
    seenOn("29 days ago", "2027-03-02"),
    seenOn("a month ago", "2027-03-01"),
    seenOn("last year", "2026-12-01"),
  ];

  const shown = filterTools(tools, { ...NO_FILTER, notSeenFor }, { today: "2027-03-31" });

  expect(shown.map(({ name }) => name)).toEqual(names);
});

test("a count does not look for a rental that has gone back", () => {
  const rented = aTool({
    holderType: "project",
    holderId: "truck",
    rental: { vendor: "Sunbelt", returnBy: "2027-01-20" },
    vendorReturn: { at: inChicago("2027-01-19T15:00"), byMemberId: "ana" },
  });

  expect(expectedAt(TRUCK, [rented])).toEqual([]);
});

describe("the export of a count", () => {
  const names = {
    company: aCompany(),
    members: byId([aMember({ id: "ana", name: "Ana" })]),
    projects: byId([aProject({ id: "truck", name: "Truck 4" })]),
    toolById: (id: string) => aTool({ id, name: id }),
  };
  const load = [
    { toolId: "drill", finding: { type: "seen" } },
    { toolId: "cord", finding: { type: "amount", counted: 3, change: -1, unit: "cords" } },
  ];
  const row = anActivity({ kind: "count", toolId: null, where: TRUCK, finding: null, load });

  const exportedLines = () => activityCsv([row], names).trim().split("\r\n").slice(1);

  test("has a line for each tool, with what was found", () => {
    expect(exportedLines()).toEqual([
      expect.stringMatching(/,drill,.*,Ana counted the tools at Truck 4,Seen,/),
      expect.stringMatching(/,cord,.*Counted 3 cords, 1 short/),
    ]);
  });

  test("does not name someone twice who counts their own tools", () => {
    const own = { ...row, where: { type: "member", id: "ana" } };

    expect(activityCsv([own], names)).toContain("Ana counted their own tools");
  });

  test("has a counted item's gap as a stock change at that place", () => {
    expect(exportedLines()[1]).toMatch(/,-1,,,Truck 4$/);
  });
});
