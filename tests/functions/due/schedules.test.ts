import { migrateCompany } from "@/functions/operator/migrate";
import { noteLastPasses } from "@/functions/operator/migrations/note-last-passes";
import { toolRecordSchema } from "@/domain/records/records";
import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aCorrectionOf, aServiceEntry, aStock } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { importFile } from "@/tests/support/importing";
import { recordDocument, sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });
const SIX_MONTHS = { count: 6, unit: "months" };

let company;
beforeEach(async () => {
  company = await makeCompany(backend, { timeZone: null });
  await company.addCategory({ id: "drills" });
  await company.addTool({ id: "drill", categoryId: "drills" });
});

const asAdmin = (operation, input) => backend.call(company.admin, operation, input);

describe("a category's interval", () => {
  const setInterval = (type, interval) =>
    asAdmin("setCategoryInterval", { categoryId: "drills", type, interval });
  const readIntervals = async () => (await company.list("categories"))[0].intervals;

  test("writes no tool", async () => {
    await setInterval("inspection", SIX_MONTHS);

    expect((await company.readTool("drill")).revision).toBe(1);
  });

  test("is taken off without touching another type's", async () => {
    await Promise.all([
      setInterval("inspection", SIX_MONTHS),
      setInterval("calibration", SIX_MONTHS),
    ]);

    await setInterval("inspection", null);

    expect(await readIntervals()).toEqual({ calibration: SIX_MONTHS });
  });

  test("outlasts a new name", async () => {
    await setInterval("inspection", SIX_MONTHS);

    await asAdmin("renameCategory", { categoryId: "drills", name: "Drivers" });

    expect(await readIntervals()).toEqual({ inspection: SIX_MONTHS });
  });
});

describe("a fixed date", () => {
  const fix = (toolId, fixedDate) =>
    asAdmin("setToolSchedule", { toolId, type: "inspection", interval: null, fixedDate });

  test("that the tool has already met is refused", async () => {
    await sendRecord(backend, company.field, aServiceEntry({ date: "2027-01-04" }));

    await expect(fix("drill", "2027-01-04")).rejects.toThrow("Pick a day after it was last done.");
  });

  test("is refused for a counted item", async () => {
    await company.addTool({ id: "screws", stock: aStock() });

    await expect(fix("screws", "2027-06-01")).rejects.toThrow("A counted item has no schedule.");
  });
});

describe("the time zone", () => {
  beforeEach(() => asAdmin("setTimeZone", { timeZone: "America/Denver", onlyIfUnset: true }));

  test("stays that of the first admin's device", async () => {
    await asAdmin("setTimeZone", { timeZone: "Europe/Madrid", onlyIfUnset: true });

    expect((await company.read()).timeZone).toBe("America/Denver");
  });

  test("can be changed on purpose", async () => {
    await asAdmin("setTimeZone", { timeZone: "Europe/Madrid", onlyIfUnset: false });

    expect((await company.read()).timeZone).toBe("Europe/Madrid");
  });
});

describe("migrating the first release's service entries", () => {
  const run = () => migrateCompany(backend.db, company.id, { steps: [noteLastPasses] });
  const readPasses = async () => (await company.readTool("drill")).passes;
  const calibration = aServiceEntry({ type: "calibration", date: "2026-05-01" });

  function storeOld(built) {
    const record = { ...built, companyId: company.id };
    const stored = toolRecordSchema.encode(record);
    delete stored.outcome;
    return recordDocument(backend, record).set(stored);
  }

  beforeEach(() => storeOld(calibration));

  test("adds their last dates to those logged since the upgrade", async () => {
    await sendRecord(backend, company.field, aServiceEntry({ date: "2027-01-04" }));

    await run();

    expect(await readPasses()).toMatchObject([
      { type: "inspection", day: "2027-01-04" },
      { type: "calibration", day: "2026-05-01" },
    ]);
  });

  test("takes a corrected entry's day from its correction", async () => {
    await storeOld(aCorrectionOf(calibration, { date: "2026-04-01" }));

    await run();

    expect(await readPasses()).toMatchObject([{ day: "2026-04-01" }]);
  });

  test("keeps a last date that came from an imported list", async () => {
    await importFile(backend, company, "Name,Last inspection\nHarness,2026-07-06");

    await run();

    expect(await company.list("tools")).toContainEqual(
      expect.objectContaining({ passes: [expect.objectContaining({ day: "2026-07-06" })] }),
    );
  });

  test("writes nothing the second time", async () => {
    await run();

    expect(await run()).toEqual({ changed: 0, failed: 0 });
  });
});
