import { openAppAs, screen, tap } from "@/tests/phone/support";
import { aReceipt, backendWithStore, redeem } from "@/tests/support/billing";
import { makeCompany } from "@/tests/support/company";
import { makeInvitee } from "@/tests/support/invites";

const backend = backendWithStore();

let company, ben;
beforeEach(async () => {
  company = await makeCompany(backend);
  ben = await company.addMember({ role: "admin" });
});

const olgaSubscribes = () =>
  redeem(backend, company, aReceipt({ purchaseId: company.id, seats: 5 }));
const openOlgaAs = (member) => openAppAs(member, { at: `crew/${company.admin.id}` });

test("the admin who pays is told that leaving doesn't stop the charges", async () => {
  await olgaSubscribes();
  await openOlgaAs(company.admin);

  await tap("Leave");

  expect(await screen.findByText(/Leaving doesn't stop the charges/)).toBeOnTheScreen();
});

test("an admin is told before removing the one who pays", async () => {
  await olgaSubscribes();
  await openOlgaAs(ben);

  await tap("Remove");

  expect(await screen.findByText("Olga Marsh pays for Pro")).toBeOnTheScreen();
});

test("Plan says that the one who pays is off the crew", async () => {
  await olgaSubscribes();
  await backend.call(ben, "removeMember", { memberId: company.admin.id });

  await openAppAs(ben, { at: "plan" });

  expect(await screen.findByText(/They are off the crew/)).toBeOnTheScreen();
});

test("an admin is told which invites go with the member", async () => {
  await makeInvitee(backend, company);
  await openOlgaAs(ben);

  await tap("Remove");

  expect(await screen.findByText("1 invite will be revoked")).toBeOnTheScreen();
});

test("someone who left is not told that they were taken off the crew", async () => {
  await openOlgaAs(company.admin);

  await tap("Leave");
  await tap("Leave company");

  await screen.findByText("Set up your company");
  expect(screen.queryByText("You were taken off the crew")).toBeNull();
});
