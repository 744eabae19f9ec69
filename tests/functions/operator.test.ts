import { usersIn } from "@/functions/collections";
import { carryOut } from "@/functions/operator/carry-out";
import { parseOrder } from "@/functions/operator/parse-order";
import { QUIET_PROJECT } from "@/tests/support/backend";
import { backendWithStore, readSubscription, redeem } from "@/tests/support/billing";
import { makeCompany, makeUser } from "@/tests/support/company";
import { runOperator } from "@/tests/support/operator";

const backend = backendWithStore({ projectId: QUIET_PROJECT });

const order = async (line) => carryOut(backend, parseOrder(line.split(" ").filter(Boolean)));
const isStaff = async ({ id }) => (await usersIn(backend.db).doc(id).get()).data().isSupportStaff;

let company, email;
beforeEach(async () => {
  company = await makeCompany(backend, { name: "Acme" });
  email = company.admin.email;
});

test("the command puts a company on Pro with no mail or bucket settings", async () => {
  const { stdout } = await runOperator(`grant-pro ${email} --seats 12 --until 2099-12-31`);

  expect(stdout).toBe("Acme is on Pro with 12 seats until the end of 2099-12-31 (UTC).\n");
  expect(await company.read()).toMatchObject({ plan: "pro", toolLimit: null });
  expect(await readSubscription(company)).toMatchObject({ seats: 12, paidBy: null });
});

test("a refused order fails the command, and shows how it is used", async () => {
  await expect(runOperator("help")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Usage:"),
  });
});

test.each([
  ["", "not an order"],
  ["grant-pro", "Enter an email address"],
  ["grant-pro EMAIL --until 2099-12-31", "how many seats"],
  ["grant-pro EMAIL --seats 2.5 --until 2099-12-31", "whole number"],
  ["grant-pro EMAIL --seats 1 --until 2099-12-31", "at least 2 seats"],
  ["grant-pro EMAIL --seats 5", "last day"],
  ["grant-pro EMAIL --seats 5 --until 2099-02-30", "last day"],
  ["grant-pro EMAIL --seats 5 --until 2020-01-01", "already passed"],
  ["grant-pro EMAIL --chairs 5", "Unknown option '--chairs'"],
  ["grant-pro EMAIL 5", '"5" was not expected'],
  ["grant-staff EMAIL --until 2099-12-31", "Only grant-pro takes"],
  ["migrate EMAIL", "takes nothing after it"],
  ["migrate --seats 5", "takes nothing after it"],
  ["grant-staff nobody@example.com", "Nobody has signed in as nobody@example.com"],
])('"%s" is refused with "%s"', async (line, reason) => {
  await expect(order(line.replace("EMAIL", email))).rejects.toThrow(reason);
});

test("Pro is refused to someone with no company", async () => {
  const user = await makeUser(backend);

  await expect(order(`grant-pro ${user.email} --seats 5 --until 2099-12-31`)).rejects.toThrow(
    "is not in a company",
  );
});

test("a grant can be ended early", async () => {
  await order(`grant-pro ${email} --seats 5 --until 2099-12-31`);

  await order(`revoke-pro ${email}`);

  expect((await company.read()).plan).toBe("free");
});

test("Pro that is paid for cannot be taken away", async () => {
  await redeem(backend, company);

  await expect(order(`revoke-pro ${email}`)).rejects.toThrow("pays through an app store");
});

test("Pro that is paid for cannot be replaced by a grant", async () => {
  await redeem(backend, company);

  await expect(order(`grant-pro ${email} --seats 9 --until 2099-12-31`)).rejects.toThrow(
    "pays through an app store",
  );
});

test("a user is made support staff, however their address is capitalised", async () => {
  const user = await makeUser(backend);

  await order(`grant-staff ${user.email.toUpperCase()}`);

  expect(await isStaff(user)).toBe(true);
});

test("the support staff role is taken away", async () => {
  const user = await makeUser(backend, { isSupportStaff: true });

  await order(`revoke-staff ${user.email}`);

  expect(await isStaff(user)).toBe(false);
});
