import { QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { aCorrectionOf, aRepair, at } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company, repair;
beforeEach(async () => {
  company = await makeCompany(backend);
  await company.addTools([{ id: "drill" }, { id: "saw" }]);
  repair = await sendRecord(backend, company.field, aRepair({ costCents: 45_000 }));
});

const correct = (by, fields = {}, entry = repair) =>
  sendRecord(backend, by, aCorrectionOf(entry, fields));

test("an entry's author can correct it", async () => {
  expect((await correct(company.field)).state).toBe("applied");
});

test("an admin can correct anyone's entry", async () => {
  expect((await correct(company.admin)).state).toBe("applied");
});

test("other crew can't correct it", async () => {
  const ben = await company.addMember({ name: "Ben Okafor" });

  expect(await correct(ben)).toMatchObject({ state: "refused", refusalCode: "not-own-entry" });
});

test("a refused correction changes neither the feed nor the tool", async () => {
  await correct(await company.addMember({ name: "Ben Okafor" }), {
    costCents: 1,
    setsInService: false,
  });

  expect(await company.list("activity")).toMatchObject([{ costCents: 45_000 }]);
  expect((await company.readTool("drill")).status).toBe("in_service");
});

test("a correction can't move an entry to another tool", async () => {
  expect((await correct(company.field, { toolId: "saw" })).refusalCode).toBe("unknown-entry");
});

test("the feed has one row for a corrected entry, at the time of the work", async () => {
  await correct(company.admin, { costCents: 4500 });

  expect(await company.list("activity")).toMatchObject([
    { costCents: 4500, correctedId: repair.id, happenedAt: repair.orderedAt },
  ]);
});

test("a correction of a correction takes over the same row", async () => {
  const first = await correct(company.admin, { costCents: 4500 });

  await correct(company.field, { costCents: 4600 }, first);

  expect(await company.list("activity")).toMatchObject([{ costCents: 4600 }]);
});

test("an earlier correction that arrives late changes neither the feed nor the tool", async () => {
  await correct(company.admin, { costCents: 4500, setsInService: false, capturedAt: at("11:00") });

  await correct(company.field, { costCents: 4600, capturedAt: at("10:00") });

  expect(await company.list("activity")).toMatchObject([{ costCents: 4500 }]);
  expect((await company.readTool("drill")).status).toBe("available");
});

test("of corrections that arrive at once, the latest counts", async () => {
  const all = times(4, (index) => ({ costCents: 100 + index, capturedAt: at("11:00") - index }));

  await Promise.all(all.map((fields) => correct(company.admin, fields)));

  expect(await company.list("activity")).toMatchObject([{ costCents: 100 }]);
});
