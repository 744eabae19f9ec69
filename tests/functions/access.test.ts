import { operations } from "@/domain/operations";
import { dispatch } from "@/functions/api/dispatch";
import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

const openTo = (...levels) =>
  Object.keys(operations).filter((name) => levels.includes(operations[name].access));

let company, removedAdmin, outsideAdmin;
beforeAll(async () => {
  company = await makeCompany(backend);
  removedAdmin = await company.addMember({ role: "admin", active: false });
  outsideAdmin = { ...(await makeCompany(backend)).admin, companyId: company.id };
});

test.each(openTo("signedIn", "member", "admin"))("%s refuses someone signed out", async (name) => {
  expect(await outcomeOf(backend.call({ companyId: company.id }, name))).toBe("signed-out");
});

test.each(openTo("member", "admin"))("%s refuses a removed member", async (name) => {
  expect(await outcomeOf(backend.call(removedAdmin, name))).toBe("not-a-member");
});

test.each(openTo("member", "admin"))("%s refuses another company's admin", async (name) => {
  expect(await outcomeOf(backend.call(outsideAdmin, name))).toBe("not-a-member");
});

test.each(openTo("member", "admin"))("%s refuses a call that names no company", async (name) => {
  expect(await outcomeOf(backend.call({ id: company.admin.id }, name))).toBe("not-a-member");
});

test.each(openTo("admin"))("%s refuses a field employee", async (name) => {
  expect(await outcomeOf(backend.call(company.field, name))).toBe("not-allowed");
});

test.each(Object.keys(operations))("%s refuses input that is not an object", async (name) => {
  expect(await outcomeOf(backend.call(company.admin, name, "everything"))).toBe("invalid");
});

const fieldsOf = (name) => Object.keys(operations[name].input.shape ?? {});

test.each(Object.keys(operations).filter((name) => fieldsOf(name).length > 0))(
  "%s refuses fields of the wrong type",
  async (name) => {
    const input = Object.fromEntries(fieldsOf(name).map((field) => [field, [[{}]]]));

    expect(await outcomeOf(backend.call(company.admin, name, input))).toBe("invalid");
  },
);

test.each(["launchRocket", "constructor", "__proto__"])("%s is no operation", async (name) => {
  expect(await outcomeOf(backend.call(company.admin, name))).toBe("invalid");
});

test("a call with no envelope is refused", async () => {
  expect(await outcomeOf(dispatch(backend, { userId: company.admin.id }, null))).toBe("invalid");
});

test("a path cannot stand in for a company's id", async () => {
  const caller = { ...company.admin, companyId: `${company.id}/notes/mine` };

  expect(
    await outcomeOf(
      backend.call(caller, "changeTools", { toolIds: ["saw"], change: { type: "restore" } }),
    ),
  ).toBe("invalid");
});
