import { toolRecordSchema } from "@/domain/records/records";
import { NO_COST } from "@/domain/tools/cost";
import { outcomeOf, QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { aCheck, aCorrectionOf, aRepair, aServiceEntry, aTransfer } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { recordDocument, sendRecord } from "@/tests/support/records";
import { cellsUnder, inChicago } from "@/tests/support/reports";
import { aSitePhoto } from "@/tests/support/site-photo";

const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" };
const LOST_DRILL = { kind: "loss", toolIds: ["drill"], caseNumber: null };

let backend, company;
beforeEach(async () => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  backend.setTime(inChicago("03-05 12:00"));
  company = await makeCompany(backend, { timeZone: "America/Chicago" });
  await company.addProject({ id: "clinic" });
  await company.addProject({ id: "mill", name: "Mill Street" });
  await company.addTool({ id: "drill", photoKeys: [photoBy(company.admin)] });
});

const ask = (operation, request = {}) => backend.call(company.admin, operation, request);

async function storeJudged(...records) {
  const batch = backend.db.batch();
  for (const built of records) {
    const record = { ...built, companyId: company.id };
    batch.set(recordDocument(backend, record), toolRecordSchema.encode(record));
  }
  await batch.commit();
}

const setCost = (toolId, costCents) =>
  company.data.toolCosts.doc(toolId).set({ ...NO_COST, costCents });

const stolenUnder = (caseNumber) => ({
  retirement: {
    reason: "stolen",
    at: inChicago("02-02 08:00"),
    loss: { day: "2027-02-01", caseNumber },
  },
});

test("a month starts where the last applied transfer left the tool, at a place since merged", async () => {
  await company.addProject({ id: "clinica", sameAs: "clinic" });
  await storeJudged(
    aTransfer({ toId: "mill", capturedAt: inChicago("01-10 08:00") }),
    aTransfer({ toId: "clinica", capturedAt: inChicago("01-20 08:00") }),
    aTransfer({ toId: "mill", capturedAt: inChicago("01-25 08:00"), state: "declined" }),
    aTransfer({ toId: "mill", capturedAt: inChicago("02-20 08:00") }),
  );

  const report = await ask("readReport", { kind: "jobs", days: FEBRUARY, jobId: null });

  expect(cellsUnder(report, "Job", "Tool-days")).toEqual([
    ["Harbor Clinic", 20],
    ["Mill Street", 9],
  ]);
});

test("a transfer behind a whole page of newer ones still counts", async () => {
  const newer = times(2000, (number) =>
    aTransfer({ toId: "mill", capturedAt: inChicago("02-20 08:00") + number }),
  );
  await storeJudged(aTransfer({ capturedAt: inChicago("02-11 08:00") }), ...newer);

  const report = await ask("readReport", { kind: "jobs", days: FEBRUARY, jobId: "clinic" });

  expect(cellsUnder(report, "Tool-days")).toEqual([[10]]);
});

test("a job's days end when it is archived", async () => {
  await company.addTool({ holderType: "project", holderId: "clinic" });
  backend.setTime(inChicago("02-10 16:00"));
  await ask("setProjectStatus", { projectId: "clinic", status: "archived" });
  backend.setTime(inChicago("03-05 12:00"));

  const report = await ask("readReport", { kind: "jobs", days: FEBRUARY, jobId: null });

  expect(cellsUnder(report, "Job", "Tool-days")).toEqual([["Harbor Clinic (archived)", 10]]);
});

test("a tool whose import was undone was never on its job", async () => {
  const undone = { at: inChicago("02-10 08:00"), wasActive: true };
  await company.addTool({ holderType: "project", holderId: "clinic", undone });

  const report = await ask("readReport", { kind: "jobs", days: FEBRUARY, jobId: null });

  expect(report.rows).toEqual([]);
});

test("an entry that was corrected out of the month is not in its costs", async () => {
  const misdated = aRepair({ id: "misdated", date: "2027-02-03", costCents: 5000 });
  await storeJudged(
    misdated,
    aCorrectionOf(misdated, { date: "2027-01-03", costCents: 5000 }),
    aRepair({ id: "cord", date: "2027-02-04", costCents: 1200 }),
  );

  const report = await ask("readReport", { kind: "service", days: FEBRUARY, by: "tool" });

  expect(cellsUnder(report, "Service cost")).toEqual([[1200]]);
});

test("the register has a stored inspection", async () => {
  await storeJudged(aServiceEntry({ outcome: "passed", byMemberId: company.field.id }));

  const report = await ask("readReport", { kind: "inspections" });

  expect(cellsUnder(report, "Last result", "Done by")).toEqual([["Passed", "Ana Reyes"]]);
});

test("a case's report has only that case's tools", async () => {
  await company.addTools([{ id: "saw", name: "Saw", ...stolenUnder("27-1") }, stolenUnder("27-2")]);
  await setCost("saw", 24_900);

  const report = await ask("readReport", { kind: "loss", toolIds: null, caseNumber: "27-1" });

  expect(cellsUnder(report, "Tool", "Purchase cost")).toEqual([["Saw", 24_900]]);
});

test("a tool was last seen where a check found it, whoever holds it", async () => {
  await sendRecord(backend, company.field, aCheck({ whereType: "project", whereId: "mill" }));

  const report = await ask("readReport", LOST_DRILL);

  expect(cellsUnder(report, "Last holder", "Where it was seen")).toEqual([
    ["Unassigned", "At Mill Street"],
  ]);
});

test("a loss report is refused rather than leave out a tool that has not synced", async () => {
  expect(await outcomeOf(ask("readReport", { ...LOST_DRILL, toolIds: ["drill", "unsent"] }))).toBe(
    "not-found",
  );
});

test("days that run backwards are refused", async () => {
  const days = { from: FEBRUARY.to, to: FEBRUARY.from };

  expect(await outcomeOf(ask("readReport", { kind: "jobs", days, jobId: null }))).toBe("invalid");
});

test("the totals leave out what retired tools cost", async () => {
  await company.addTool({ id: "saw", ...stolenUnder(null) });
  await Promise.all([setCost("drill", 32_900), setCost("saw", 24_900)]);

  expect(await ask("readCostTotals")).toEqual({
    toolCents: 32_900,
    costedToolCount: 1,
    repairCents: null,
  });
});

test("a PDF carries the tool's photo", async () => {
  const { thumbnail } = await aSitePhoto();
  backend.bucket.read = async () => thumbnail;

  expect(atob((await ask("printReport", LOST_DRILL)).pdf)).toContain("/DCTDecode");
});

test("a damaged photo does not stop the PDF", async () => {
  backend.bucket.read = async () => Buffer.from("not a picture");

  expect(atob((await ask("printReport", LOST_DRILL)).pdf)).toMatch(/^%PDF-/);
});

test("no PDF is made without its photos while the bucket is down", async () => {
  backend.bucket.read = () => Promise.reject(new Error("Bucket down"));

  expect(await outcomeOf(ask("printReport", LOST_DRILL))).toBe("bucket-down");
});

test.each(["readReport", "printReport", "readCostTotals"])(
  "%s is not for field members",
  async (name) => {
    expect(await outcomeOf(backend.call(company.field, name, LOST_DRILL))).toBe("not-allowed");
  },
);
