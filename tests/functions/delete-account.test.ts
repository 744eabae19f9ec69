import { randomUUID } from "node:crypto";

import { createAccountTriggers } from "@/functions/account/erasure";
import { usersIn } from "@/functions/collections";
import { addressDocument, findOrMakeUser } from "@/functions/sign-in/accounts";
import { signInStateOf } from "@/functions/sign-in/sign-in-state";
import { countOutcomes, outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { makeCompany, makeUser } from "@/tests/support/company";
import { makeInvitee } from "@/tests/support/invites";

let backend, company;
beforeEach(async () => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  company = await makeCompany(backend);
});

const deleteAccount = (user, companyName = null) =>
  backend.call(user, "deleteAccount", { companyName });
const join = (user, code) => backend.call(user, "joinCompany", { code, memberName: "Sam Lee" });
const exists = async (document) => (await document.get()).exists;
const hasAccount = (user) => exists(usersIn(backend.db).doc(user.id));

/** The data of a document and of every document below it. */
async function everythingUnder(document) {
  const found = [(await document.get()).data()];
  for (const collection of await document.listCollections()) {
    for (const child of await collection.listDocuments())
      found.push(...(await everythingUnder(child)));
  }
  return found.filter(Boolean);
}

test("the company keeps a nameless, inactive member for its history", async () => {
  await deleteAccount(company.field);

  expect(await company.list("members")).toContainEqual({
    ...company.field,
    name: "",
    email: "",
    active: false,
    updatedAt: expect.any(Number),
  });
});

test("no company that they were in or invited to keeps the person's name or address", async () => {
  const [present, inviting] = [await makeCompany(backend), await makeCompany(backend)];
  const sam = await makeInvitee(backend, company);
  await join(sam, sam.code);
  await backend.call(company.admin, "removeMember", { memberId: sam.id });
  await join(sam, (await backend.call(present.admin, "sendInvite", { email: sam.email })).code);
  await backend.call(inviting.admin, "sendInvite", { email: sam.email });

  await deleteAccount(sam);

  for (const { data } of [company, present, inviting]) {
    const kept = JSON.stringify(await everythingUnder(data.company));
    expect(kept).not.toContain(sam.email);
    expect(kept).not.toContain("Sam Lee");
  }
});

test("the account, its address and its sign-in code are deleted", async () => {
  const sam = await makeUser(backend);
  await backend.call(null, "requestSignInCode", { email: sam.email, deviceKey: randomUUID() });

  await deleteAccount(sam);

  expect(await hasAccount(sam)).toBe(false);
  expect(await exists(addressDocument(backend.db, sam.email))).toBe(false);
  expect(await exists(signInStateOf(backend.db, sam.email))).toBe(false);
});

test("the Firebase sign-in is deleted", async () => {
  await backend.auth.createUser({ uid: company.field.id });

  await deleteAccount(company.field);

  await expect(backend.auth.getUser(company.field.id)).rejects.toMatchObject({
    code: "auth/user-not-found",
  });
});

test("the support thread goes, with its messages", async () => {
  const thread = backend.db.collection("supportThreads").doc(company.field.id);
  await thread.set({ email: company.field.email });
  await thread.collection("messages").add({ text: "How do I scan?" });

  await deleteAccount(company.field);

  expect(await everythingUnder(thread)).toEqual([]);
});

test("signing in again with the address starts a new account", async () => {
  await deleteAccount(company.field);

  expect(await findOrMakeUser(backend.db, company.field.email)).not.toBe(company.field.id);
});

test("deleting twice succeeds", async () => {
  await deleteAccount(company.field);

  expect(await outcomeOf(deleteAccount(company.field))).toBe("ok");
});

test("the last admin of a crew is refused, even with the company's name", async () => {
  expect(await outcomeOf(deleteAccount(company.admin, "Acme Builders"))).toBe("last-admin");
  expect(await hasAccount(company.admin)).toBe(true);
});

test("of two admins who delete their accounts at once, one stays", async () => {
  const ben = await company.addMember({ role: "admin" });

  const outcomes = await countOutcomes([deleteAccount(ben), deleteAccount(company.admin)]);

  expect(outcomes).toEqual({ ok: 1, "last-admin": 1 });
});

describe("an admin who is alone", () => {
  beforeEach(async () => {
    await backend.call(company.admin, "removeMember", { memberId: company.field.id });
    await company.addTool({ serialNumber: "DW-4471" });
  });

  const deleteCompany = () => deleteAccount(company.admin, "Acme Builders");

  test.each([null, "Acme"])("loses nothing by giving the name %p", async (typed) => {
    const before = await everythingUnder(company.data.company);

    expect(await outcomeOf(deleteAccount(company.admin, typed))).toBe("invalid");
    expect(await everythingUnder(company.data.company)).toEqual(before);
  });

  test("deletes all of the company's data", async () => {
    await deleteCompany();

    expect(await everythingUnder(company.data.company)).toEqual([]);
  });

  test("deletes the company's photos", async () => {
    await deleteCompany();

    expect(backend.bucket.deletedPrefixes).toEqual([`companies/${company.id}/`]);
  });

  test("finishes on a second try after the bucket failed", async () => {
    jest.spyOn(backend.bucket, "deleteAllUnder").mockRejectedValueOnce(new Error("Bucket down"));
    await expect(deleteCompany()).rejects.toThrow("Bucket down");

    await deleteAccount(company.admin);

    expect(backend.bucket.deletedPrefixes).toEqual([`companies/${company.id}/`]);
    expect(await hasAccount(company.admin)).toBe(false);
  });

  test("is finished by the daily sweep if nobody tries again", async () => {
    jest.spyOn(backend.bucket, "deleteAllUnder").mockRejectedValueOnce(new Error("Bucket down"));
    await expect(deleteCompany()).rejects.toThrow("Bucket down");

    await createAccountTriggers(() => backend).erasures.run({});

    expect(backend.bucket.deletedPrefixes).toContain(`companies/${company.id}/`);
  });

  test("never deletes the company from under someone who joins at that moment", async () => {
    const sam = await makeInvitee(backend, company);

    const outcomes = await Promise.all([deleteCompany(), join(sam, sam.code)].map(outcomeOf));

    expect([
      ["ok", "not-found"],
      ["last-admin", "ok"],
    ]).toContainEqual(outcomes);
  });
});
