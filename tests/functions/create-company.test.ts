import { starterCategories } from "@/domain/tools/category";
import { companyData, usersIn } from "@/functions/collections";
import { outcomeOf, QUIET_PROJECT, testBackend, times, uniqueId } from "@/tests/support/backend";
import { makeCompany, makeUser } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

async function create(user, companyName = "Acme Builders") {
  const input = { companyName, memberName: "Olga Marsh" };
  const { companyId } = await backend.call(user, "createCompany", input);
  return companyData(backend.db, companyId);
}

test("a new company is free and empty, with field transfers on", async () => {
  const { company } = await create(await makeUser(backend));

  expect((await company.get()).data()).toMatchObject({
    name: "Acme Builders",
    plan: "free",
    toolLimit: 25,
    fieldTransfersEnabled: true,
    currency: "USD",
  });
});

test("its founder is its admin", async () => {
  const user = await makeUser(backend);

  const { members } = await create(user);

  expect((await members.doc(user.id).get()).data()).toMatchObject({
    name: "Olga Marsh",
    email: user.email,
    role: "admin",
    active: true,
  });
});

test("its founder's account points to it", async () => {
  const user = await makeUser(backend);

  const { company } = await create(user);

  expect((await usersIn(backend.db).doc(user.id).get()).get("companyId")).toBe(company.id);
});

test("it starts with the usual categories", async () => {
  const { categories } = await create(await makeUser(backend));

  const names = (await categories.get()).docs.map((category) => category.get("name"));
  expect(new Set(names)).toEqual(new Set(starterCategories()));
});

test("three taps at once make one company, and each gets it", async () => {
  const user = await makeUser(backend);
  const name = uniqueId("Acme");

  const replies = await Promise.all(times(3, () => create(user, name)));

  const stored = await backend.db.collection("companies").where("name", "==", name).get();
  expect(stored.size).toBe(1);
  expect(replies.map(({ company }) => company.id)).toEqual(times(3, () => stored.docs[0].id));
});

test("an admin cannot start a second company", async () => {
  const { admin } = await makeCompany(backend);

  expect(await outcomeOf(create(admin, "Side Job Ltd"))).toBe("already-in-company");
});

test("a field employee who types their company's name is not taken for its founder", async () => {
  const { field } = await makeCompany(backend, { name: "Acme Builders" });

  expect(await outcomeOf(create(field, "Acme Builders"))).toBe("already-in-company");
});

test("a session with no account behind it cannot create a company", async () => {
  expect(await outcomeOf(create({ id: uniqueId() }))).toBe("signed-out");
});
