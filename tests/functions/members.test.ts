import { usersIn } from "@/functions/collections";
import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  testBackend,
  times,
} from "@/tests/support/backend";
import { aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { makeInvitee } from "@/tests/support/invites";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const setRole = (member, role, by = company.admin) =>
  backend.call(by, "setRole", { memberId: member.id, role });
const remove = (member, by = company.admin) =>
  backend.call(by, "removeMember", { memberId: member.id });
const stored = async (member) => (await company.data.members.doc(member.id).get()).data();
const companyIdOf = async ({ id }) => (await usersIn(backend.db).doc(id).get()).data().companyId;
const admins = async () =>
  (await company.list("members")).filter(({ active, role }) => active && role === "admin");

describe("roles", () => {
  test("an admin promotes a field employee", async () => {
    await setRole(company.field, "admin");

    expect((await stored(company.field)).role).toBe("admin");
  });

  test("an admin can step down while there is another", async () => {
    await company.addMember({ role: "admin" });

    await setRole(company.admin, "field");

    expect((await stored(company.admin)).role).toBe("field");
  });

  test("a removed member cannot be promoted", async () => {
    const ben = await company.addMember({ active: false });

    expect(await outcomeOf(setRole(ben, "admin"))).toBe("not-found");
  });
});

describe("the last admin", () => {
  test("cannot be demoted", async () => {
    expect(await outcomeOf(setRole(company.admin, "field"))).toBe("last-admin");
  });

  test("cannot be removed", async () => {
    expect(await outcomeOf(remove(company.admin))).toBe("last-admin");
  });

  test("stays when two admins remove each other at once", async () => {
    const ben = await company.addMember({ role: "admin" });

    await countOutcomes([remove(ben), remove(company.admin, ben)]);

    expect(await admins()).toHaveLength(1);
  });

  test("stays when four admins step down at once", async () => {
    await Promise.all(times(3, () => company.addMember({ role: "admin" })));

    const calls = (await admins()).map((admin) => setRole(admin, "field", admin));

    expect(await countOutcomes(calls)).toEqual({ ok: 3, "last-admin": 1 });
  });
});

describe("removing", () => {
  test("keeps the member's name for history", async () => {
    await remove(company.field);

    expect(await stored(company.field)).toMatchObject({ name: "Ana Reyes", active: false });
  });

  test("leaves their account with no company", async () => {
    await remove(company.field);

    expect(await companyIdOf(company.field)).toBeNull();
  });

  test("marks their account, so that any of their devices can say why", async () => {
    await remove(company.field);

    const user = await usersIn(backend.db).doc(company.field.id).get();
    expect(user.data().wasRemoved).toBe(true);
  });

  test("oneself is not marked as being removed", async () => {
    await company.addMember({ role: "admin" });

    await remove(company.admin);

    const user = await usersIn(backend.db).doc(company.admin.id).get();
    expect(user.data().wasRemoved).toBe(false);
  });

  test("revokes the invites that the member sent", async () => {
    const { code } = await makeInvitee(backend, company);

    await remove(company.admin, await company.addMember({ role: "admin" }));

    expect(await outcomeOf(backend.call(null, "previewInvite", { code }))).toBe("invite-revoked");
  });

  test("leaves the invites that others sent", async () => {
    const { code } = await makeInvitee(backend, company);

    await remove(await company.addMember({ role: "admin" }));

    expect(await outcomeOf(backend.call(null, "previewInvite", { code }))).toBe("ok");
  });

  test("cannot reach someone in another company", async () => {
    const other = await makeCompany(backend);

    await remove(other.field);

    expect(await companyIdOf(other.field)).toBe(other.id);
  });
});

test.each([
  ["is removed", () => remove(company.field)],
  [
    "deletes their account",
    () => backend.call(company.field, "deleteAccount", { companyName: null }),
  ],
])("the open requests of a member who %s are withdrawn", async (_title, depart) => {
  await company.update({ fieldTransfersEnabled: false });
  const { id: toolId } = await company.addTool();
  await sendRecord(
    backend,
    company.field,
    aTransfer({ toolId, toType: "member", toId: company.admin.id }),
  );

  await depart();

  expect(await company.list("requests")).toMatchObject([{ state: "withdrawn" }]);
});

describe("settings", () => {
  test("renaming oneself changes the name and nothing else", async () => {
    await backend.call(company.field, "renameSelf", { name: " Ana Cole ", role: "admin" });

    expect(await stored(company.field)).toEqual({
      ...company.field,
      name: "Ana Cole",
      updatedAt: expect.any(Number),
    });
  });

  test("renaming the company changes the name and nothing else", async () => {
    const before = await company.read();

    await backend.call(company.admin, "renameCompany", { name: "Birch Roofing", plan: "pro" });

    expect(await company.read()).toEqual({ ...before, name: "Birch Roofing" });
  });

  test("an admin picks the currency", async () => {
    await backend.call(company.admin, "setCurrency", { currency: "MXN" });

    expect((await company.read()).currency).toBe("MXN");
  });

  test("an unknown currency is refused", async () => {
    const call = backend.call(company.admin, "setCurrency", { currency: "pesos" });

    expect(await outcomeOf(call)).toBe("invalid");
  });

  test("an admin turns field transfers off", async () => {
    await backend.call(company.admin, "setFieldTransfers", { enabled: false });

    expect((await company.read()).fieldTransfersEnabled).toBe(false);
  });

  test("switching receipts back on notes when", async () => {
    await backend.call(company.admin, "setReceipts", { enabled: false });
    const before = backend.now();

    await backend.call(company.admin, "setReceipts", { enabled: true });

    expect((await company.read()).receiptsSince).toBeGreaterThanOrEqual(before);
  });

  test("switching on receipts that are already on drops no open receipt", async () => {
    await backend.call(company.admin, "setReceipts", { enabled: true });

    expect((await company.read()).receiptsSince).toBeUndefined();
  });
});

test.each([
  "sendInvite",
  "revokeInvite",
  "setRole",
  "removeMember",
  "renameCategory",
  "deleteCategory",
  "renameCompany",
  "setCurrency",
  "setFieldTransfers",
  "setReceipts",
])("%s is for admins", async (operation) => {
  expect(await outcomeOf(backend.call(company.field, operation))).toBe("not-allowed");
});
