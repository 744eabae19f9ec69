import { amountsOf } from "@/domain/stock/amounts";
import { processRecord } from "@/functions/records/judge-records";
import { outcomeOf, QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { aStock, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { recordDocument, sendRecord, storeRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company, pier, wharf, dock;
beforeEach(async () => {
  company = await makeCompany(backend);
  const projects = await Promise.all(times(3, (n) => company.addProject({ name: `Pier ${n}` })));
  [pier, wharf, dock] = projects.map(({ id }) => ({ type: "project", id }));
});

const merge = (merged, survivor) =>
  backend.call(company.admin, "mergeHolders", { merged, survivor });
const heldBy = ({ type, id }) => ({ holderType: type, holderId: id });
const handTo = (tool, { type, id }, fields = {}) =>
  sendRecord(
    backend,
    company.field,
    aTransfer({ toolId: tool.id, toType: type, toId: id, ...fields }),
  );

test("the survivor gets every tool, however many there are", async () => {
  await company.addTools(times(201, () => heldBy(pier)));

  await merge(pier, wharf);

  expect(await company.list("tools")).toMatchObject(times(201, () => heldBy(wharf)));
});

test("a tool that someone has at the merged place is at the survivor", async () => {
  const holder = heldBy({ type: "member", id: company.field.id });
  const tool = await company.addTool({ ...holder, atId: pier.id });

  await merge(pier, wharf);

  expect(await company.readTool(tool.id)).toMatchObject({ ...holder, atId: wharf.id });
});

test("a counted item's smaller amount moves too", async () => {
  const cords = await company.addTool({ ...heldBy(wharf), stock: aStock({ amount: 14 }) });
  await handTo(cords, pier, { fromType: "project", fromId: wharf.id, amount: 4 });

  await merge(pier, wharf);

  expect(amountsOf(await company.readTool(cords.id))).toMatchObject([
    { holder: wharf, amount: 14 },
  ]);
});

test("work queued for a place that was merged twice lands on the last survivor", async () => {
  const tool = await company.addTool();
  await merge(pier, wharf);
  await merge(wharf, dock);

  await handTo(tool, pier);

  expect(await company.readTool(tool.id)).toMatchObject(heldBy(dock));
});

test("work queued for a person who was merged into a member lands on the member", async () => {
  const tool = await company.addTool();
  const person = { type: "person", id: (await company.addPerson()).id };
  const member = { type: "member", id: company.field.id };
  await merge(person, member);

  await handTo(tool, person);

  expect(await company.readTool(tool.id)).toMatchObject(heldBy(member));
});

test("a transfer that is being judged as its destination is merged lands on the survivor", async () => {
  const tool = await company.addTool();
  const transfer = await storeRecord(
    backend,
    company.field,
    aTransfer({ toolId: tool.id, toId: pier.id }),
  );
  const created = (await recordDocument(backend, transfer).get()).data();
  const read = backend.db.getAll.bind(backend.db);
  const mergingAfterRead = jest
    .spyOn(backend.db, "getAll")
    .mockImplementationOnce(async (...documents) => {
      const snapshots = await read(...documents);
      await merge(pier, wharf);
      return snapshots;
    });

  await processRecord(backend, transfer, created);

  mergingAfterRead.mockRestore();
  expect(await company.readTool(tool.id)).toMatchObject(heldBy(wharf));
});

test("merging two places the other way round as well leaves the first survivor", async () => {
  await merge(pier, wharf);

  await merge(wharf, pier);

  const merged = (await company.list("projects")).filter(({ sameAs }) => sameAs);
  expect(merged).toMatchObject([{ id: pier.id }]);
});

test("a person can't be merged into a place", async () => {
  const person = { type: "person", id: (await company.addPerson()).id };

  expect(await outcomeOf(merge(person, pier))).toBe("invalid");
});

describe("merging categories", () => {
  const intervals = { inspection: { count: 6, unit: "months" } };

  async function mergeHarnesses() {
    const { id: categoryId } = await company.addCategory({ name: "Harness", intervals });
    const { id: survivorId } = await company.addCategory({ name: "Harnesses" });
    await company.addTool({ categoryId });
    await backend.call(company.admin, "mergeCategories", { categoryId, survivorId });
    return survivorId;
  }

  test("moves the tools", async () => {
    const categoryId = await mergeHarnesses();

    expect(await company.list("tools")).toMatchObject([{ categoryId }]);
  });

  test("keeps their inspections going", async () => {
    const id = await mergeHarnesses();

    expect(await company.list("categories")).toContainEqual(
      expect.objectContaining({ id, intervals }),
    );
  });
});
