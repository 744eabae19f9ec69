import { isListed } from "@/domain/named";
import { outcomeOf, QUIET_PROJECT, testBackend, times, uniqueId } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company, drills;
beforeEach(async () => {
  company = await makeCompany(backend);
  drills = await company.addCategory({ name: "Drills" });
});

const add = (name) =>
  backend.call(company.field, "addCategory", { id: uniqueId("category"), name });
const rename = ({ id }, name) =>
  backend.call(company.admin, "renameCategory", { categoryId: id, name });
const listed = async () => (await company.list("categories")).filter(isListed);
const deleteDrills = () => backend.call(company.admin, "deleteCategory", { categoryId: drills.id });

test("a category's name is taken in any case", async () => {
  const saws = await company.addCategory({ name: "Saws" });

  expect(await outcomeOf(rename(saws, "DRILLS"))).toBe("conflict");
});

test("a category can be renamed to another case of its own name", async () => {
  await rename(drills, "DRILLS");

  expect(await company.list("categories")).toEqual([
    { ...drills, name: "DRILLS", updatedAt: expect.any(Number) },
  ]);
});

test("of four categories given one name at once, one is made", async () => {
  await Promise.all(times(4, () => add("Saws")));

  expect((await listed()).filter(({ name }) => name === "Saws")).toHaveLength(1);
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
  expect(await listed()).toEqual([]);
});

test("renaming a deleted category does not bring it back", async () => {
  await deleteDrills();

  expect(await outcomeOf(rename(drills, "Drivers"))).toBe("not-found");
  expect(await listed()).toEqual([]);
});

test("a deleted category's name is free", async () => {
  await deleteDrills();

  await add("Drills");

  expect(await listed()).toMatchObject([{ name: "Drills" }]);
});
