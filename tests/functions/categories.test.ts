import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  testBackend,
  times,
  uniqueId,
} from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company, drills;
beforeEach(async () => {
  company = await makeCompany(backend);
  drills = await company.addCategory({ name: "Drills" });
});

const save = (name, categoryId = uniqueId("category")) =>
  backend.call(company.admin, "saveCategory", { categoryId, name });
const deleteDrills = () => backend.call(company.admin, "deleteCategory", { categoryId: drills.id });

test("a category's name is taken in any case", async () => {
  expect(await outcomeOf(save("DRILLS"))).toBe("conflict");
});

test("a category can be renamed to another case of its own name", async () => {
  await save("DRILLS", drills.id);

  expect(await company.list("categories")).toEqual([{ ...drills, name: "DRILLS" }]);
});

test("of four categories given one name at once, one is made", async () => {
  expect(await countOutcomes(times(4, () => save("Saws")))).toEqual({ ok: 1, conflict: 3 });
});

test("a deleted category's tool is uncategorised, in a revision that phones will take", async () => {
  const tool = await company.addTool({ categoryId: drills.id });

  await deleteDrills();

  expect(await company.readTool(tool.id)).toMatchObject({
    categoryId: null,
    revision: tool.revision + 1,
  });
});

test("deleting a category leaves other categories' tools alone", async () => {
  const saws = await company.addCategory({ name: "Saws" });
  const saw = await company.addTool({ categoryId: saws.id });

  await deleteDrills();

  expect((await company.readTool(saw.id)).categoryId).toBe(saws.id);
});

test("deleting a category twice succeeds", async () => {
  await deleteDrills();

  expect(await outcomeOf(deleteDrills())).toBe("ok");
});

test("a category of 2,000 tools is deleted whole", async () => {
  await company.addTools(times(2000, () => ({ categoryId: drills.id })));

  await deleteDrills();

  const uncategorised = await company.data.tools.where("categoryId", "==", null).count().get();
  expect(uncategorised.data().count).toBe(2000);
  expect(await company.list("categories")).toEqual([]);
});
