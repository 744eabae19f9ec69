import { isListed } from "@/domain/named";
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

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const save = (by, fields = {}) =>
  backend.call(by, "addProject", {
    id: uniqueId("project"),
    name: "Harbor Clinic",
    address: "",
    ...fields,
  });
const edit = (by, project, changes) =>
  backend.call(by, "editProject", { projectId: project.id, changes });
const listed = async () => (await company.list("projects")).filter(isListed);
const setStatus = (by, project, status) =>
  backend.call(by, "setProjectStatus", { projectId: project.id, status });

test("a field employee adds a project, and is its creator", async () => {
  await save(company.field, { address: " 12 Quay Road " });

  expect(await company.list("projects")).toMatchObject([
    {
      name: "Harbor Clinic",
      address: "12 Quay Road",
      status: "active",
      createdBy: company.field.id,
    },
  ]);
});

test("one form saved four times at once makes one project", async () => {
  const outcomes = await countOutcomes(times(4, () => save(company.field, { id: "form" })));

  expect(outcomes).toEqual({ ok: 4 });
  expect(await company.list("projects")).toHaveLength(1);
});

test("an active project's name is taken in any case", async () => {
  await company.addProject({ name: "Harbor Clinic" });

  const mill = await company.addProject({ name: "Mill Street" });

  expect(await outcomeOf(edit(company.admin, mill, { name: " HARBOR clinic" }))).toBe("conflict");
});

test("of four projects given one name at once, one is made", async () => {
  await Promise.all(times(4, () => save(company.admin)));

  expect(await listed()).toHaveLength(1);
});

test("an archived project's name is free", async () => {
  await company.addProject({ status: "archived" });

  await save(company.admin);

  expect(await listed()).toHaveLength(2);
});

test("a project is not restored while an active one has its name", async () => {
  const old = await company.addProject({ status: "archived" });
  await company.addProject();

  expect(await outcomeOf(setStatus(company.admin, old, "active"))).toBe("conflict");
});

test("an admin's edit keeps a project's creator and status", async () => {
  const project = await company.addProject({ createdBy: company.field.id, status: "archived" });

  await edit(company.admin, project, { name: "Mill Street" });

  expect(await company.list("projects")).toEqual([
    { ...project, name: "Mill Street", nameLower: "mill street", updatedAt: expect.any(Number) },
  ]);
});

test("a field employee archives their own project", async () => {
  const project = await company.addProject({ createdBy: company.field.id });

  await setStatus(company.field, project, "archived");

  expect(await company.list("projects")).toMatchObject([{ status: "archived" }]);
});

test("a field employee cannot archive another person's project", async () => {
  const project = await company.addProject();

  expect(await outcomeOf(setStatus(company.field, project, "archived"))).toBe("not-allowed");
});

test("a field employee cannot edit another person's project", async () => {
  const project = await company.addProject();

  expect(await outcomeOf(edit(company.field, project, { name: "Mine" }))).toBe("not-allowed");
});

test("a second project of one name is stored as the same as the first", async () => {
  const first = await company.addProject({ name: "Pier 4" });

  await save(company.field, { id: "second", name: " PIER 4" });

  expect((await company.data.projects.doc("second").get()).data().sameAs).toBe(first.id);
});

test("two people who edit different fields of a project both win", async () => {
  const project = await company.addProject({ createdBy: company.field.id });

  await edit(company.field, project, { address: "12 Quay Road" });
  await edit(company.admin, project, { name: "Mill Street" });

  expect(await listed()).toMatchObject([{ name: "Mill Street", address: "12 Quay Road" }]);
});
