import { mergeHolder } from "@/functions/company/merge-holders";
import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { at, aTransfer } from "@/tests/support/builders";
import { makeCompany, makeUser } from "@/tests/support/company";
import { giveSeats, listInvites } from "@/tests/support/invites";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });
backend.setTime(at("15:00"));

let company, user;
beforeEach(async () => {
  [company, user] = await Promise.all([makeCompany(backend), makeUser(backend)]);
});

const invite = (input = {}) =>
  backend.call(company.admin, "sendInvite", { email: user.email, ...input });
const join = ({ code }) => backend.call(user, "joinCompany", { code, memberName: "Jesús Ortega" });
const asMember = () => ({ holderType: "member", holderId: user.id });

describe("an invite's name", () => {
  test("makes a person whom the invite is for", async () => {
    await invite({ name: "Chuy" });

    const [{ personId }] = await listInvites(company);
    expect(await company.list("people")).toMatchObject([{ id: personId, name: "Chuy" }]);
  });

  test("makes nobody when it is blank", async () => {
    await invite({ name: " " });

    expect(await company.list("people")).toEqual([]);
  });

  test.each([{}, { name: "Chuy" }])("keeps its one person when resent with %j", async (again) => {
    await invite({ name: "Chuy" });

    await invite(again);

    const [{ personId }] = await listInvites(company);
    expect(await company.list("people")).toMatchObject([{ id: personId }]);
  });
});

describe("a person who holds a tool", () => {
  beforeEach(async () => {
    await company.addPerson({ id: "chuy", name: "Chuy" });
    await company.addTools([
      { id: "saw", holderType: "person", holderId: "chuy" },
      { id: "drill" },
    ]);
  });

  test("has it as a member once they join", async () => {
    await join(await invite({ personId: "chuy" }));

    expect(await company.readTool("saw")).toMatchObject(asMember());
  });

  test("can repeat their join", async () => {
    const sent = await invite({ personId: "chuy" });
    await join(sent);

    expect(await join(sent)).toEqual({});
  });

  test("gets, as a member, a hand-over that was queued before they joined", async () => {
    const queued = aTransfer({ toType: "person", toId: "chuy" });
    await join(await invite({ personId: "chuy" }));

    await sendRecord(backend, company.field, queued);

    expect(await company.readTool("drill")).toMatchObject(asMember());
  });

  test("has it as a member though they were merged while invited", async () => {
    const sent = await invite({ personId: "chuy" });
    const { id } = await company.addPerson({ name: "Jesús" });
    await mergeHolder(backend, company.id, { type: "person", id: "chuy" }, { type: "person", id });

    await join(sent);

    expect(await company.readTool("saw")).toMatchObject(asMember());
  });

  test("keeps it when no seat is free for their join", async () => {
    await giveSeats(company, 2);

    expect(await outcomeOf(join(await invite({ personId: "chuy" })))).toBe("seat-limit");
    expect((await company.readTool("saw")).holderId).toBe("chuy");
  });

  test("can't be invited at a second address", async () => {
    await invite({ personId: "chuy" });

    expect(await outcomeOf(invite({ personId: "chuy", email: "other@example.com" }))).toBe(
      "conflict",
    );
  });

  test("can't take over another person's invite", async () => {
    await invite({ name: "Sam" });

    expect(await outcomeOf(invite({ personId: "chuy" }))).toBe("conflict");
  });

  test("leaves the last seat free for someone else", async () => {
    await giveSeats(company, 3);

    await join(await invite());

    expect(await company.list("members")).toHaveLength(3);
  });
});

test("a removed person can't be invited", async () => {
  const { id } = await company.addPerson({ active: false });

  expect(await outcomeOf(invite({ personId: id }))).toBe("not-found");
});

test("a person's document under a user's id does not make them a member", async () => {
  const outsider = await makeUser(backend, { companyId: company.id });
  await company.addPerson({ id: outsider.id });

  const call = backend.call(outsider, "addPerson", {
    id: "sam",
    name: "Sam",
    phone: null,
    firm: null,
  });

  expect(await outcomeOf(call)).toBe("not-a-member");
});

test("deleting an account erases the person that it was linked to", async () => {
  const { id } = await company.addPerson({ name: "Chuy", phone: "555 010 0199", firm: "Ruiz" });
  await join(await invite({ personId: id }));

  await backend.call(user, "deleteAccount", { companyName: null });

  expect(await company.list("people")).toMatchObject([{ name: "", phone: null, firm: null }]);
});
