import { toolRecordSchema } from "@/domain/records/records";
import { migrateCompany } from "@/functions/operator/migrate";
import { placeLateRecounts } from "@/functions/operator/migrations/place-late-recounts";
import { QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { aStock, aStockChange, at, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { recordDocument, sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

const aUse = (capturedAt, fields) => aStockChange({ toolId: "screws", capturedAt, ...fields });
const aRecount = (capturedAt, counted, fields) =>
  aUse(capturedAt, { type: "recounted", counted, ...fields });

let company;

function storeJudged(built) {
  const record = { ...built, companyId: company.id };
  return recordDocument(backend, record).set(toolRecordSchema.encode(record));
}

const run = () => migrateCompany(backend.db, company.id, { steps: [placeLateRecounts] });
const readStock = async () => (await company.readTool("screws")).stock;
const setStock = (stock) =>
  backend.call(company.admin, "editTool", { toolId: "screws", changes: { stock } });

// 100 boxes were on record and 30 were used. A count of 50, made before that, was then ignored.
beforeEach(async () => {
  company = await makeCompany(backend);
  const uses = times(30, (index) => aUse(at("10:00") + index));
  const changes = uses.map(({ orderedAt, change }) => ({ orderedAt, change }));
  await company.addTool({
    id: "screws",
    stock: aStock({ amount: 70, tally: { countedAt: 0, changes } }),
  });
  await Promise.all([...uses, aRecount(at("09:00"), 50)].map(storeJudged));
});

test("an ignored recount sets the amount, less what was used since", async () => {
  await run();

  expect(await readStock()).toMatchObject({ amount: 20, balances: [{ countedAt: at("09:00") }] });
});

test("the corrected tool gets a new revision, so that phones hear of it", async () => {
  await run();

  expect((await company.readTool("screws")).revision).toBe(2);
});

test("an amount that is right is not written again", async () => {
  await run();

  expect(await run()).toEqual({ changed: 0, failed: 0 });
});

describe("once some of the item has moved", () => {
  beforeEach(async () => {
    await company.addProject({ id: "clinic" });
    const transfer = aTransfer({ toolId: "screws", amount: 5, capturedAt: at("12:00") });
    await sendRecord(backend, company.admin, transfer);
  });

  test("the ignored recount is placed where the item was", async () => {
    await run();

    expect((await readStock()).balances).toMatchObject([{ amount: 15 }, { amount: 5 }]);
  });

  test("a second run changes nothing", async () => {
    await run();
    const holder = { type: "project", id: "clinic" };
    await sendRecord(backend, company.field, aRecount(at("13:00"), 2, { holder }));

    expect(await run()).toEqual({ changed: 0, failed: 0 });
  });
});

test("what was used before the recount is not taken off again", async () => {
  await storeJudged(aUse(at("08:00")));

  await run();

  expect((await readStock()).amount).toBe(20);
});

test("a refused recount does not count", async () => {
  await storeJudged(aRecount(at("11:00"), 5, { state: "refused" }));

  await run();

  expect((await readStock()).amount).toBe(20);
});

describe("a consumable that was switched off and on again", () => {
  beforeEach(async () => {
    await setStock(null);
    await setStock({ amount: 8, unit: "boxes", reorderLevel: 2 });
  });

  test("keeps its fresh amount", async () => {
    await run();

    expect((await readStock()).amount).toBe(8);
  });

  test("keeps its fresh amount when the first release stored those edits", async () => {
    const activity = backend.db.collection(`companies/${company.id}/activity`);
    const inEnglish = (before, after) => ({ changes: [{ label: "Amount", before, after }] });
    await activity.doc("edited-screws-2").update(inEnglish("70", null));
    await activity.doc("edited-screws-3").update(inEnglish(null, "8"));

    await run();

    expect((await readStock()).amount).toBe(8);
  });

  test("counts only what was used since", async () => {
    await sendRecord(backend, company.field, aUse(at("12:00")));

    await run();

    expect((await readStock()).amount).toBe(7);
  });
});
