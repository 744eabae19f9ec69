import { activityCsv } from "@/domain/activity/activity-csv";
import { groupedByDay } from "@/domain/activity/days";
import { dayRangeSchema, feedFilterSchema, feedQueryOf } from "@/domain/activity/filter";
import { detailOf, sentenceOf } from "@/domain/activity/sentences";
import { NOBODY } from "@/domain/holders/holder";
import { byId } from "@/domain/mirror/mirror";
import { aCompany, aMember, anActivity, aProject, aTool } from "@/tests/support/builders";

/** A time in January by the viewer's own clock, whatever the zone. */
const january = (day, hour = 0) => new Date(2027, 0, day, hour).getTime();

const directory = {
  members: byId([aMember({ id: "ana", name: "Ana" }), aMember({ id: "olga", name: "Olga" })]),
  projects: byId([
    aProject({ id: "yard", name: "Yard" }),
    aProject({ id: "clinic", name: "Clinic" }),
  ]),
};
const ANA = { type: "member", id: "ana" };
const YARD = { type: "project", id: "yard" };
const move = {
  kind: "transfer",
  from: YARD,
  to: { type: "project", id: "clinic" },
  decidedBy: null,
  load: [],
};

describe("dates", () => {
  const now = january(10, 23);

  test("today starts at the viewer's midnight", () => {
    expect(feedQueryOf({ recent: "today" }, now).since).toBe(january(10));
  });

  test("the last 7 days include today", () => {
    expect(feedQueryOf({ recent: "week" }, now).since).toBe(january(4));
  });

  test("with no dates the feed goes by arrival, so late work is on top", () => {
    expect(feedQueryOf({ kind: "notes" }, now).clock).toBe("at");
  });

  test("today begins where yesterday ends, by the same clock, so no row is in both", () => {
    const yesterday = feedQueryOf({ from: "2027-01-09", to: "2027-01-09" }, now);

    expect(feedQueryOf({ recent: "today" }, now)).toMatchObject({
      clock: yesterday.clock,
      since: yesterday.before,
    });
  });

  test("a day holds the same rows when it is picked again a week later", () => {
    const day = { from: "2027-01-10", to: "2027-01-10" };

    expect(feedQueryOf(day, now)).toEqual(feedQueryOf(day, january(17)));
  });

  test("a past range holds what happened up to the end of its last day", () => {
    expect(feedQueryOf({ from: "2027-01-04", to: "2027-01-05" }, now)).toMatchObject({
      clock: "happenedAt",
      since: january(4),
      before: january(6),
    });
  });

  test("a range that ends before it starts is refused", () => {
    expect(dayRangeSchema.safeParse({ from: "2027-01-05", to: "2027-01-04" }).success).toBe(false);
  });

  test("nonsense in the address is dropped", () => {
    expect(feedFilterSchema.parse({ from: "soon", kind: "notes" })).toEqual({ kind: "notes" });
  });

  test("a new day starts a new group", () => {
    const rows = [january(5, 9), january(5, 0), january(4, 23)].map((at) => anActivity({ at }));

    expect(groupedByDay(rows, "at").map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
  });
});

test.each([
  ["Ana moved it from Yard to Clinic", move],
  ["Ana took it from Yard", { ...move, to: ANA }],
  ["Ana returned it", { ...move, from: ANA, to: NOBODY }],
  ["Ana asked to move it from Yard to Clinic", { ...move, kind: "request" }],
  ["Ana moved it from Yard to Clinic, confirmed by Olga", { ...move, decidedBy: "olga" }],
  [
    "Olga declined Ana’s request to take it from Yard",
    { ...move, kind: "declined", to: ANA, decidedBy: "olga" },
  ],
  ["Ana added it, assigned to Yard", { kind: "tool_added", to: YARD }],
  [
    "Ana corrected a service entry to “Repair · $40.00”",
    { kind: "service", type: "repair", costCents: 4000, correctedId: "first" },
  ],
  ["Ana logged a repair for $40.00", { kind: "service", type: "repair", costCents: 4000 }],
  ["Ana used 3 boxes", { kind: "stock", type: "used", change: -3, unit: "boxes" }],
  [
    "Ana recounted it and found it 2 boxes short",
    { kind: "stock", type: "recounted", change: -2, unit: "boxes" },
  ],
  ["Ana retired it as worn out", { kind: "retired", reason: "worn_out" }],
  ["Ana imported 1,200 tools", { kind: "import", toolCount: 1200 }],
])("a row reads: %s", (sentence, fields) => {
  expect(sentenceOf(anActivity(fields), directory, "USD")).toBe(sentence);
});

test("an edit says what changed", () => {
  const changes = [{ field: "tagCode", before: null, after: "QR-1" }];

  expect(detailOf(anActivity({ kind: "edited", changes }))).toBe("Tag code: none → QR-1");
});

describe("an export", () => {
  const csvOf = (fields) =>
    activityCsv([anActivity(fields)], {
      ...directory,
      company: aCompany(),
      toolById: () => aTool(),
    });

  test("gives both when it happened and when it synced", () => {
    expect(csvOf({ happenedAt: january(4, 9), at: january(5, 15) })).toContain(
      "2027-01-04 09:00:00,2027-01-05 15:00:00",
    );
  });

  test("keeps a comment that looks like a formula as text", () => {
    expect(csvOf({ text: "=SUM(A1)" })).toContain(`"'=SUM(A1)"`);
  });
});
