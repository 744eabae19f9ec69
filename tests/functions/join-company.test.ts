import { INVITE_LIFETIME_MS } from "@/domain/limits";
import { closedCompanies } from "@/functions/account/erasure";
import { usersIn } from "@/functions/collections";
import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  testBackend,
  times,
} from "@/tests/support/backend";
import { makeCompany, makeUser } from "@/tests/support/company";
import { giveSeats, listInvites, makeInvitee } from "@/tests/support/invites";

let backend, company, sam;
beforeEach(async () => {
  backend = testBackend({ projectId: QUIET_PROJECT });
  company = await makeCompany(backend);
  sam = await makeInvitee(backend, company);
});

const join = (user, code = user.code) =>
  backend.call(user, "joinCompany", { code, memberName: "Sam Lee" });
const asAdmin = (operation, input) => backend.call(company.admin, operation, input);
const memberOf = async (user) => (await company.data.members.doc(user.id).get()).data();

test("the invited person becomes a field employee under the name they give", async () => {
  await join(sam);

  expect(await memberOf(sam)).toMatchObject({
    name: "Sam Lee",
    email: sam.email,
    role: "field",
    active: true,
  });
});

test("joining points the account at the company", async () => {
  await join(sam);

  expect((await usersIn(backend.db).doc(sam.id).get()).data().companyId).toBe(company.id);
});

test("joining four times at once succeeds each time", async () => {
  expect(await countOutcomes(times(4, () => join(sam)))).toEqual({ ok: 4 });
});

test("an unknown code is refused", async () => {
  expect(await outcomeOf(join(sam, "0123456789abcdef"))).toBe("not-found");
});

test("an invite expires after 14 days", async () => {
  backend.advanceTime(INVITE_LIFETIME_MS);

  expect(await outcomeOf(join(sam))).toBe("expired");
});

test("a revoked invite is refused", async () => {
  await asAdmin("revokeInvite", { code: sam.code });

  expect(await outcomeOf(join(sam))).toBe("invite-revoked");
});

test("only the invited address can join", async () => {
  expect(await outcomeOf(join(await makeUser(backend), sam.code))).toBe("wrong-address");
});

test("someone who is in a company cannot join another", async () => {
  await backend.call(sam, "createCompany", { companyName: "Sam's", memberName: "Sam Lee" });

  expect(await outcomeOf(join(sam))).toBe("already-in-company");
});

test("of two companies joined at once, one wins", async () => {
  const other = await makeCompany(backend);
  const { code } = await backend.call(other.admin, "sendInvite", { email: sam.email });

  const outcomes = await countOutcomes([join(sam), join(sam, code)]);

  expect(outcomes).toEqual({ ok: 1, "already-in-company": 1 });
});

test("a removed member cannot come back by their old link", async () => {
  await join(sam);
  await asAdmin("removeMember", { memberId: sam.id });

  expect(await outcomeOf(join(sam))).toBe("invite-used");
});

test("a removed admin who is invited back returns as a field employee", async () => {
  const ben = await company.addMember({ role: "admin", active: false });
  const { code } = await asAdmin("sendInvite", { email: ben.email });

  await join(ben, code);

  expect(await memberOf(ben)).toMatchObject({ role: "field", active: true });
});

describe("on Pro, with two members", () => {
  test("a join past the seats is refused", async () => {
    await giveSeats(company, 2);

    expect(await outcomeOf(join(sam))).toBe("seat-limit");
    expect(await memberOf(sam)).toBeUndefined();
  });

  test("the invite tells admins that it met the seat limit", async () => {
    await giveSeats(company, 2);

    await outcomeOf(join(sam));

    expect(await listInvites(company)).toMatchObject([{ metSeatLimit: true }]);
  });

  test("the same invite works once a seat is added", async () => {
    await giveSeats(company, 2);
    await outcomeOf(join(sam));

    await giveSeats(company, 3);

    expect(await outcomeOf(join(sam))).toBe("ok");
  });

  test("removing a member frees their seat", async () => {
    await giveSeats(company, 2);

    await asAdmin("removeMember", { memberId: company.field.id });

    expect(await outcomeOf(join(sam))).toBe("ok");
  });

  test("of five joins for the last seat, one wins", async () => {
    await giveSeats(company, 3);
    const invitees = [sam];
    while (invitees.length < 5) invitees.push(await makeInvitee(backend, company));

    const outcomes = await countOutcomes(invitees.map((invitee) => join(invitee)));

    expect(outcomes).toEqual({ ok: 1, "seat-limit": 4 });
  });

  test("a lapsed subscription limits nobody", async () => {
    await giveSeats(company, 2, "lapsed");

    expect(await outcomeOf(join(sam))).toBe("ok");
  });
});

describe("someone who is alone in a company", () => {
  let own, olga;
  beforeEach(async () => {
    own = await makeCompany(backend, { name: "Made by mistake" });
    await backend.call(own.admin, "removeMember", { memberId: own.field.id });
    const { code } = await asAdmin("sendInvite", { email: own.admin.email });
    olga = { ...own.admin, code };
  });

  const dropAndJoin = () =>
    backend.call(olga, "joinCompany", { code: olga.code, memberName: "Olga", dropsCompany: true });
  const isClosed = async () => (await closedCompanies(backend.db).doc(own.id).get()).exists;

  test("is told which company joining would delete", async () => {
    const offer = await backend.call(olga, "checkInvite", { code: olga.code });

    expect(offer.companyToDrop).toBe("Made by mistake");
  });

  test("joins by dropping it", async () => {
    await dropAndJoin();

    expect((await memberOf(olga)).active).toBe(true);
    expect(await isClosed()).toBe(true);
  });

  test("must agree to drop it", async () => {
    expect(await outcomeOf(join(olga))).toBe("already-in-company");
  });

  test("keeps it if the other company has no seat", async () => {
    await giveSeats(company, 2);

    expect(await outcomeOf(dropAndJoin())).toBe("seat-limit");
    expect(await isClosed()).toBe(false);
  });

  test.each([
    ["a tool", () => own.addTool()],
    ["a project", () => own.addProject()],
    ["another member", () => own.addMember()],
    ["a paid plan", () => giveSeats(own, 1)],
  ])("cannot drop it once it has %s", async (_title, addToIt) => {
    await addToIt();

    expect(await outcomeOf(dropAndJoin())).toBe("already-in-company");
  });
});
