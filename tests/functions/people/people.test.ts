import { outcomeOf, QUIET_PROJECT, testBackend, uniqueId } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

async function add(by) {
  const id = uniqueId("person");
  await backend.call(by, "addPerson", { id, name: "Chuy", phone: "555 010 0199", firm: null });
  return id;
}
const edit = (by, personId, changes) => backend.call(by, "editPerson", { personId, changes });
const remove = (by, personId) => backend.call(by, "setPersonActive", { personId, active: false });

test("adding a person makes no member, so it uses no seat", async () => {
  const members = await company.list("members");

  await add(company.field);

  expect(await company.list("members")).toEqual(members);
});

test("an edit keeps the details that it does not name", async () => {
  await edit(company.field, await add(company.field), { firm: "Ruiz Drywall" });

  expect(await company.list("people")).toMatchObject([
    { name: "Chuy", phone: "555 010 0199", firm: "Ruiz Drywall" },
  ]);
});

test("field crew can't edit a person whom someone else added", async () => {
  const id = await add(company.admin);

  expect(await outcomeOf(edit(company.field, id, { name: "Jesús" }))).toBe("not-allowed");
});

test("a removed person keeps their name for history", async () => {
  await remove(company.admin, await add(company.field));

  expect(await company.list("people")).toMatchObject([{ name: "Chuy", active: false }]);
});

test("field crew can't remove a person", async () => {
  const id = await add(company.field);

  expect(await outcomeOf(remove(company.field, id))).toBe("not-allowed");
});
