import { unsyncedIdOf } from "@/domain/queue/unsynced";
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
  backend.call(by, "saveProject", {
    projectId: uniqueId("project"),
    name: "Harbor Clinic",
    address: "",
    ...fields,
  });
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
  const outcomes = await countOutcomes(times(4, () => save(company.field, { projectId: "form" })));

  expect(outcomes).toEqual({ ok: 4 });
  expect(await company.list("projects")).toHaveLength(1);
});

test("an active project's name is taken in any case", async () => {
  await company.addProject({ name: "Harbor Clinic" });

  expect(await outcomeOf(save(company.admin, { name: " HARBOR clinic" }))).toBe("conflict");
});

test("of four projects given one name at once, one is made", async () => {
  expect(await countOutcomes(times(4, () => save(company.admin)))).toEqual({ ok: 1, conflict: 3 });
});

test("an archived project's name is free", async () => {
  await company.addProject({ status: "archived" });

  expect(await outcomeOf(save(company.admin))).toBe("ok");
});

test("a project is not restored while an active one has its name", async () => {
  const old = await company.addProject({ status: "archived" });
  await company.addProject();

  expect(await outcomeOf(setStatus(company.admin, old, "active"))).toBe("conflict");
});

test("an admin's edit keeps a project's creator and status", async () => {
  const project = await company.addProject({ createdBy: company.field.id, status: "archived" });

  await save(company.admin, { projectId: project.id, name: "Mill Street" });

  expect(await company.list("projects")).toEqual([
    { ...project, name: "Mill Street", nameLower: "mill street" },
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

  expect(await outcomeOf(save(company.field, { projectId: project.id }))).toBe("not-allowed");
});

test("the stand-in id of an unsynced project is never stored", async () => {
  const projectId = unsyncedIdOf("Harbor Clinic");

  expect(await outcomeOf(save(company.admin, { projectId }))).toBe("invalid");
});
