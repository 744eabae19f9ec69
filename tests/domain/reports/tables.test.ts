import { byId } from "@/domain/mirror/mirror";
import { inspectionRegister } from "@/domain/reports/inspection-register";
import { lossReport } from "@/domain/reports/loss-report";
import { reportCsvOf, shownCellsOf } from "@/domain/reports/report";
import { daysAt } from "@/domain/reports/request";
import { serviceCostsReport } from "@/domain/reports/service-costs";
import { holderSheet, holdersReport } from "@/domain/reports/who-has-what";
import { workDoneIn } from "@/domain/reports/work-done";
import { applyTransfer } from "@/domain/records/kinds/transfer";
import { NO_COST } from "@/domain/tools/cost";
import {
  aCategory,
  aCorrectionOf,
  aRepair,
  aRetiredTool,
  aServiceEntry,
  aStock,
  aTool,
  aTransfer,
} from "@/tests/support/builders";
import { cellsUnder, figuresOf, inChicago, someReportFacts } from "@/tests/support/reports";

const facts = someReportFacts();
const costing = (costCents) => ({ ...NO_COST, costCents });

describe("Who has what", () => {
  const clinic = { type: "project", id: "clinic" };
  const anasDrill = aTool({ holderType: "member", holderId: "ana", atId: "clinic" });

  test("a person's tool at a place counts for both", () => {
    expect(cellsUnder(holdersReport([anasDrill], facts), "Holder", "Tools")).toEqual([
      ["Ana Reyes", 1],
      ["Harbor Clinic", 1],
    ]);
  });

  test("a place's sheet says who has a tool there", () => {
    expect(cellsUnder(holderSheet(clinic, [anasDrill], facts), "Tool", "Holder")).toEqual([
      ["Hammer drill", "Ana Reyes"],
    ]);
  });

  test("a sheet has only the holder's share of a counted item", () => {
    const screws = applyTransfer(aTool({ stock: aStock() }), aTransfer({ amount: 4 }));

    expect(cellsUnder(holderSheet(clinic, [screws], facts), "Amount")).toEqual([["4 boxes"]]);
  });

  test("a sheet says that a rental is said to have gone back", () => {
    const rental = { vendor: "Sunbelt", returnBy: "2027-01-05" };
    const wentBack = { ...anasDrill, rental, vendorReturn: { at: 1, byMemberId: "ana" } };

    expect(cellsUnder(holderSheet(clinic, [wentBack], facts), "Problem")).toEqual([
      ["Returned to vendor"],
    ]);
  });

  test("a sheet leaves out retired tools", () => {
    const retired = aRetiredTool({ holderType: "project", holderId: "clinic" });

    expect(holderSheet(clinic, [retired], facts).rows).toEqual([]);
  });
});

describe("Loss report", () => {
  const lost = (tool, costCents = null) => ({ tool, cost: costing(costCents), seenWith: null });

  test("the total has all of a counted item, and counts a tool with no cost apart", () => {
    const tools = [lost(aTool(), 32_900), lost(aTool({ stock: aStock() }), 997), lost(aTool())];

    expect(figuresOf(lossReport(tools, facts))).toEqual({
      Tools: "3",
      "Purchase cost": "$428.70",
      "With no cost": "1",
    });
  });

  test("picked from a holder's list, a counted item has only that holder's amount", () => {
    const cords = applyTransfer(aTool({ stock: aStock() }), aTransfer({ amount: 4 }));

    const report = lossReport([lost(cords, 1000)], facts, { type: "project", id: "clinic" });

    expect(cellsUnder(report, "Last holder", "Amount", "Purchase cost")).toEqual([
      ["Harbor Clinic", "4 boxes", 4000],
    ]);
  });

  test("a holder's amount is not said to have been seen when another's was", () => {
    const cords = applyTransfer(aTool({ stock: aStock() }), aTransfer({ amount: 4 }));

    const report = lossReport([lost(cords)], facts, { type: "none", id: null });

    expect(cellsUnder(report, "Amount", "Last seen")).toEqual([["6 boxes", null]]);
  });

  test("with no costs at all, the total is not zero", () => {
    expect(figuresOf(lossReport([lost(aTool())], facts))["Purchase cost"]).toBe("–");
  });

  test("a correction changes the last holder, but is no sighting", () => {
    const tool = [
      aTransfer({ capturedAt: inChicago("02-03 22:15"), lat: 41.5, lng: -87.25 }),
      aTransfer({ capturedAt: inChicago("02-09 08:00"), toId: "mill", isCorrection: true }),
    ].reduce(applyTransfer, aTool());

    expect(cellsUnder(lossReport([lost(tool)], facts), "Last holder", "Last seen", "GPS")).toEqual([
      ["Mill Street", "2027-02-03", "41.50000, -87.25000"],
    ]);
  });

  test("its CSV has money as a number, and keeps users' text as text", () => {
    const tool = aTool({ name: "=1+1", serialNumber: "0042" });

    const [, line] = reportCsvOf(lossReport([lost(tool, 9950)], facts)).split("\r\n");

    expect(line).toMatch(/^"'=1\+1",.*"'0042",.*,99\.5,/);
  });
});

describe("Service costs", () => {
  const tools = [
    aTool({ categoryId: "drills" }),
    aTool({ id: "driver", name: "Driver", categoryId: "taladros" }),
  ];
  const chuck = aRepair({ id: "chuck", date: "2027-01-31", costCents: 6450 });
  const log = [
    chuck,
    aServiceEntry({ id: "check", date: "2027-02-01", costCents: 1000 }),
    aRepair({ id: "cord", toolId: "driver", date: "2027-02-28", costCents: 2000 }),
    aRepair({ id: "switch", toolId: "driver", date: "2027-02-10" }),
    aRepair({ id: "later", date: "2027-03-01", costCents: 99_900 }),
  ];

  function reportBy(by, entries = log) {
    const history = {
      tools,
      work: workDoneIn(entries),
      costs: new Map([["drill", costing(32_900)]]),
    };
    return serviceCostsReport(
      history,
      { by, days: { from: "2027-01-01", to: "2027-02-28" } },
      facts,
    );
  }

  test("by tool, each stands beside what the tool cost", () => {
    expect(cellsUnder(reportBy("tool"), "Tool", "Service cost", "Purchase cost")).toEqual([
      ["Hammer drill", 7450, 32_900],
      ["Driver", 2000, null],
    ]);
  });

  test("by category, merged categories are one", () => {
    expect(
      cellsUnder(reportBy("category"), "Category", "Service cost", "Purchase cost", "With no cost"),
    ).toEqual([["Drills", 9450, 32_900, 1]]);
  });

  test("by month, an entry counts on its own date", () => {
    expect(cellsUnder(reportBy("month"), "Month", "Service cost")).toEqual([
      ["2027-01", 6450],
      ["2027-02", 3000],
    ]);
  });

  test("by month, the word Total is not taken for a month", () => {
    const report = reportBy("month");

    expect(shownCellsOf(report.total, report)[0].text).toBe("Total");
  });

  test("a corrected date moves the cost to its month", () => {
    const entries = [chuck, aCorrectionOf(chuck, { date: "2027-02-02", costCents: 6450 })];

    expect(cellsUnder(reportBy("month", entries), "Month", "Service cost")).toEqual([
      ["2027-02", 6450],
    ]);
  });

  test("a refused correction changes nothing", () => {
    const entries = [chuck, aCorrectionOf(chuck, { costCents: 1, state: "refused" })];

    expect(figuresOf(reportBy("tool", entries))["Service cost"]).toBe("$64.50");
  });

  test("an entry with no cost is counted apart", () => {
    expect(figuresOf(reportBy("tool"))["Entries with no cost"]).toBe("1");
  });
});

describe("Inspection register", () => {
  const quarterly = aCategory({ intervals: { inspection: { count: 3, unit: "months" } } });
  const passed = aServiceEntry({ id: "passed", outcome: "passed" });
  const drill = aTool({
    categoryId: "drills",
    passes: [{ type: "inspection", entryId: passed.id, day: passed.date }],
  });

  function registerOf(tool, log) {
    const report = inspectionRegister(
      [tool],
      workDoneIn(log),
      someReportFacts({ categories: byId([quarterly]) }),
    );
    return cellsUnder(report, "Last result", "Done by", "Next date");
  }

  test("a failure is the last result, and does not move the next date", () => {
    const failed = aServiceEntry({ date: "2027-03-30", outcome: "failed", byMemberId: "olga" });

    expect(registerOf(drill, [failed, passed])).toEqual([["Failed", "Olga Marsh", "2027-04-04"]]);
  });

  test("whoever corrects an entry does not become the inspector", () => {
    const correction = aCorrectionOf(passed, { outcome: "passed", byMemberId: "olga" });

    expect(registerOf(drill, [passed, correction])).toEqual([
      ["Passed", "Ana Reyes", "2027-04-04"],
    ]);
  });

  test("a last date from an import is on record", () => {
    expect(registerOf(drill, [])).toEqual([
      ["No result noted", "From an imported list", "2027-04-04"],
    ]);
  });

  test("a long serial number is given whole", () => {
    const trailer = { ...drill, serialNumber: "4YMBU1214MG012345" };

    expect(cellsUnder(inspectionRegister([trailer], [], facts), "Code")).toEqual([
      ["Serial 4YMBU1214MG012345"],
    ]);
  });

  test("a tool that needs inspections and has had none is listed", () => {
    expect(registerOf(aTool({ categoryId: "drills" }), [])).toEqual([
      ["None on record", null, null],
    ]);
  });

  test("a tool with no schedule and no inspection is not", () => {
    expect(registerOf(aTool(), [aRepair()])).toEqual([]);
  });
});

test("in January, last month is the December before", () => {
  expect(daysAt({ period: "last-month" }, "2027-01-08")).toEqual({
    from: "2026-12-01",
    to: "2026-12-31",
  });
});
