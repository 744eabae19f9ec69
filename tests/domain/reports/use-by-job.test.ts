import { byId } from "@/domain/mirror/mirror";
import { jobUseOf } from "@/domain/reports/job-use";
import { jobsReport, jobToolsReport } from "@/domain/reports/jobs-report";
import { workDoneIn } from "@/domain/reports/work-done";
import { applyTransfer } from "@/domain/records/kinds/transfer";
import {
  aCorrectionOf,
  anActivity,
  aProject,
  aRepair,
  aServiceEntry,
  aStock,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { seededRandom } from "@/tests/support/random";
import { cellsUnder, inChicago, someReportFacts } from "@/tests/support/reports";

const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" };
const atClinic = { holderType: "project", holderId: "clinic" };

const sent = (toId, time, fields = {}) =>
  aTransfer({ toId, capturedAt: inChicago(time), ...fields });

const repaired = (time, costCents, fields = {}) =>
  aRepair({ date: `2027-${time.slice(0, 5)}`, capturedAt: inChicago(time), costCents, ...fields });

const archivedAt = (time) => byId([aProject({ status: "archived", archivedAt: inChicago(time) })]);

function usesOf({
  tools = [aTool()],
  moves = [],
  retirements = [],
  log = [],
  days = FEBRUARY,
  ...facts
}) {
  return jobUseOf(
    { tools, moves, retirements, work: workDoneIn(log) },
    days,
    someReportFacts(facts),
  );
}

const reportOf = (history) => jobsReport(usesOf(history), FEBRUARY, someReportFacts());
const toolDays = (history) => Object.fromEntries(cellsUnder(reportOf(history), "Job", "Tool-days"));
const repairCosts = (history) =>
  Object.fromEntries(cellsUnder(reportOf(history), "Job", "Repairs"));

describe("tool-days", () => {
  test("a tool that never moved has every day at the job where it started", () => {
    expect(toolDays({ tools: [aTool(atClinic)] })).toEqual({ "Harbor Clinic": 28 });
  });

  test("a tool has no days before it was added", () => {
    const tools = [aTool({ ...atClinic, createdAt: inChicago("02-26 09:00") })];

    expect(toolDays({ tools })).toEqual({ "Harbor Clinic": 3 });
  });

  test("days that are still to come don't count", () => {
    expect(toolDays({ tools: [aTool(atClinic)], now: inChicago("02-05 08:00") })).toEqual({
      "Harbor Clinic": 5,
    });
  });

  test("the day of a move counts for both jobs", () => {
    const moves = [sent("clinic", "01-20 08:00"), sent("mill", "02-10 12:00")];

    expect(toolDays({ moves })).toEqual({ "Harbor Clinic": 10, "Mill Street": 19 });
  });

  test("two visits to a job in one day are one day", () => {
    const moves = [
      sent("clinic", "02-10 07:00"),
      sent("yard", "02-10 09:00"),
      sent("clinic", "02-10 11:00"),
      sent("yard", "02-10 15:00"),
    ];

    expect(toolDays({ moves })).toEqual({ "Harbor Clinic": 1 });
  });

  test("a first move after the last day tells where the tool started", () => {
    const moves = [sent("mill", "03-10 08:00", { fromId: "clinic" })];
    const tools = [aTool({ holderType: "project", holderId: "mill" })];

    expect(toolDays({ tools, moves })).toEqual({ "Harbor Clinic": 28 });
  });

  test("a transfer that arrived late counts from when it was made", () => {
    const moves = [
      sent("yard", "02-10 08:00"),
      sent("clinic", "02-03 08:00", { createdAt: inChicago("02-20 08:00") }),
    ];

    expect(toolDays({ moves })).toEqual({ "Harbor Clinic": 8 });
  });

  test("a crossed transfer's wrong origin gets no days", () => {
    const moves = [
      sent("clinic", "01-30 08:00", { fromId: "mill" }),
      sent("yard", "02-04 08:00", { fromId: "mill" }),
    ];

    expect(toolDays({ moves })).toEqual({ "Harbor Clinic": 4 });
  });

  test.each(["pending", "declined", "withdrawn", "refused"])(
    "a %s transfer moves nothing",
    (state) => {
      const moves = [sent("mill", "02-10 08:00", { state })];

      expect(toolDays({ tools: [aTool(atClinic)], moves })).toEqual({ "Harbor Clinic": 28 });
    },
  );

  test("a corrected holder counts from the correction", () => {
    const moves = [
      sent("clinic", "01-20 08:00"),
      sent("mill", "02-25 08:00", { isCorrection: true }),
    ];

    expect(toolDays({ moves })).toEqual({ "Harbor Clinic": 25, "Mill Street": 4 });
  });

  test("a person's tool counts only while they have it at a job", () => {
    const moves = [
      sent("ana", "02-02 08:00", { toType: "member", atId: "mill" }),
      sent("olga", "02-06 08:00", { toType: "member" }),
    ];

    expect(toolDays({ moves })).toEqual({ "Mill Street": 5 });
  });

  test("a move between two places that were merged counts its day once", () => {
    const moves = [sent("clinica", "02-19 08:00"), sent("clinic", "02-22 08:00")];

    expect(toolDays({ moves })).toEqual({ "Harbor Clinic": 10 });
  });

  test("an evening belongs to the company's day, although it is tomorrow in UTC", () => {
    expect(toolDays({ moves: [sent("clinic", "02-28 23:30")] })).toEqual({ "Harbor Clinic": 1 });
  });

  test("midnight follows the change to summer time", () => {
    const moves = [aTransfer({ capturedAt: Date.parse("2027-03-20T00:30-05:00") })];

    expect(toolDays({ moves, days: { from: "2027-03-01", to: "2027-03-31" } })).toEqual({
      "Harbor Clinic": 12,
    });
  });

  test("retiring a tool ends its days", () => {
    const retirement = { reason: "sold", at: inChicago("02-07 10:00") };

    expect(toolDays({ tools: [aTool({ ...atClinic, retirement })] })).toEqual({
      "Harbor Clinic": 7,
    });
  });

  test("a stolen tool's days end with the theft, not with the paperwork", () => {
    const retirement = {
      reason: "stolen",
      at: inChicago("02-20 10:00"),
      loss: { day: "2027-02-03", caseNumber: null },
    };

    expect(toolDays({ tools: [aTool({ ...atClinic, retirement })] })).toEqual({
      "Harbor Clinic": 3,
    });
  });

  test("a restored tool has no days for the time that it was retired", () => {
    const retirements = [
      anActivity({
        kind: "retired",
        at: inChicago("02-05 10:00"),
        toolId: null,
        load: [{ toolId: "drill" }],
      }),
      anActivity({ kind: "restored", at: inChicago("02-26 10:00") }),
    ];

    expect(toolDays({ tools: [aTool(atClinic)], retirements })).toEqual({ "Harbor Clinic": 8 });
  });

  test("a tool that an import retired has no days until it is restored", () => {
    const ended = { reason: "sold", at: inChicago("01-20 10:00") };
    const retirements = [anActivity({ kind: "restored", at: inChicago("02-26 10:00"), ended })];

    expect(toolDays({ tools: [aTool(atClinic)], retirements })).toEqual({ "Harbor Clinic": 3 });
  });

  describe("of a tool that was restored and retired again, to mend its loss", () => {
    const lostOn = (day, time) =>
      anActivity({ kind: "retired", at: inChicago(time), loss: { day, caseNumber: null } });
    const restored = (time) => anActivity({ kind: "restored", at: inChicago(time) });
    const tools = [aTool(atClinic)];
    const lostOnThe3rd = [lostOn("2027-02-03", "02-05 10:00"), restored("02-15 10:00")];

    test("end on the mended day", () => {
      const retirements = [...lostOnThe3rd, lostOn("2027-02-04", "02-15 10:01")];

      expect(toolDays({ tools, retirements })).toEqual({ "Harbor Clinic": 4 });
    });

    test("start again only when it is found", () => {
      const again = [lostOn("2027-02-03", "02-15 10:01"), restored("02-27 10:00")];

      expect(toolDays({ tools, retirements: [...lostOnThe3rd, ...again] })).toEqual({
        "Harbor Clinic": 5,
      });
    });
  });

  test("archiving a job ends the days of a tool that a person had there", () => {
    const tools = [aTool({ holderType: "member", holderId: "ana", atId: "clinic" })];

    expect(toolDays({ tools, projects: archivedAt("02-10 16:00") })).toEqual({
      "Harbor Clinic": 10,
    });
  });

  test("a counted item has none", () => {
    expect(toolDays({ tools: [aTool({ ...atClinic, stock: aStock() })] })).toEqual({});
  });

  test.each([1, 2, 3])("they match asking who held the tool at every hour (seed %i)", (seed) => {
    const random = seededRandom(seed);
    const hourOfFebruary = (hour) => inChicago("02-01 00:00") + hour * 3_600_000;
    const moves = Array.from({ length: 30 }, (_, number) =>
      aTransfer({
        id: `move-${number}`,
        toId: random.pick(["clinic", "mill", "yard"]),
        capturedAt: hourOfFebruary(random.between(-100, 800)),
      }),
    );
    const daysAt = { clinic: new Set(), mill: new Set() };
    for (let hour = 0; hour < 28 * 24; hour++) {
      const soFar = moves.filter(({ orderedAt }) => orderedAt <= hourOfFebruary(hour));
      daysAt[soFar.reduce(applyTransfer, aTool()).holderId]?.add(Math.floor(hour / 24));
    }

    expect(toolDays({ moves })).toEqual({
      "Harbor Clinic": daysAt.clinic.size,
      "Mill Street": daysAt.mill.size,
    });
  });
});

describe("repairs", () => {
  const moves = [
    sent("clinic", "01-20 08:00"),
    sent("mill", "02-10 12:00"),
    sent("yard", "02-20 12:00"),
  ];

  test("each goes to the job where the tool was at that hour", () => {
    const log = [
      repaired("02-10 09:00", 4000),
      repaired("02-10 15:00", 1500),
      repaired("02-12 15:00", 250),
    ];

    expect(repairCosts({ moves, log })).toEqual({ "Harbor Clinic": 4000, "Mill Street": 1750 });
  });

  test("one made at the yard is listed apart, so that the total is whole", () => {
    expect(repairCosts({ moves, log: [repaired("02-22 09:00", 900)] })).toMatchObject({
      "Not on a job": 900,
    });
  });

  test("a back-dated one goes to the job of its own day", () => {
    const log = [repaired("03-05 09:00", 4000, { date: "2027-02-05" })];

    expect(repairCosts({ moves, log })).toEqual({ "Harbor Clinic": 4000, "Mill Street": null });
  });

  test("a corrected cost counts once, at the job of the repair", () => {
    const repair = repaired("02-10 09:00", 40_000);
    const log = [
      repair,
      aCorrectionOf(repair, { costCents: 4000, capturedAt: inChicago("02-15 09:00") }),
    ];

    expect(repairCosts({ moves, log })).toEqual({ "Harbor Clinic": 4000, "Mill Street": null });
  });

  test("one made after the job was archived is not that job's", () => {
    const history = { tools: [aTool(atClinic)], projects: archivedAt("01-25 16:00") };

    expect(repairCosts({ ...history, log: [repaired("02-10 09:00", 900)] })).toEqual({
      "Not on a job": 900,
    });
  });

  test("a counted item's is listed apart, since nobody said where it was", () => {
    const tools = [aTool({ ...atClinic, stock: aStock() })];

    expect(repairCosts({ tools, log: [repaired("02-10 09:00", 900)] })).toEqual({
      "Counted items": 900,
    });
  });

  test("an inspection's cost is no repair", () => {
    const log = [aServiceEntry({ date: "2027-02-05", costCents: 900 })];

    expect(repairCosts({ moves, log })).toEqual({ "Harbor Clinic": null, "Mill Street": null });
  });
});

test("a job opens to its own tools, the most used first", () => {
  const tools = [aTool(), aTool({ id: "saw", name: "Saw", ...atClinic }), aTool({ id: "level" })];
  const uses = usesOf({ tools, moves: [sent("clinic", "02-27 08:00")] });

  const report = jobToolsReport("clinic", uses, FEBRUARY, someReportFacts());

  expect(cellsUnder(report, "Tool", "Tool-days")).toEqual([
    ["Saw", 28],
    ["Hammer drill", 2],
  ]);
});

test("the total counts a tool that served two jobs once", () => {
  const { total } = reportOf({
    moves: [sent("clinic", "01-20 08:00"), sent("mill", "02-10 12:00")],
  });

  expect(total.cells.slice(0, 3)).toEqual(["Total", 29, 1]);
});
