import { createFakeStore } from "@/dev/billing/fake-store";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { APP_VERSION } from "@/domain/operations/app-version";
import { api as productionApi } from "@/functions/index";
import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  refusalOf,
  testBackend,
  uniqueId,
} from "@/tests/support/backend";
import { aReceipt, backendWithStore, readSubscription, redeem } from "@/tests/support/billing";
import { makeCompany } from "@/tests/support/company";

const backend = backendWithStore({ projectId: QUIET_PROJECT });
const IN_2100 = Date.UTC(2100, 0);

let company;
beforeEach(async () => {
  company = await makeCompany(backend, { name: "Acme" });
});

test("a purchase lifts the tool limit", async () => {
  await redeem(backend, company);

  expect(await company.read()).toMatchObject({ plan: "pro", toolLimit: null });
});

test("the subscription holds the store's seats and date, not the caller's, and no receipt", async () => {
  const receipt = aReceipt({ seats: 3, paidUntil: IN_2100 });

  await backend.call(company.admin, "redeemReceipt", { receipt, seats: 500, renewsAt: 1 });

  expect(
    (await backend.db.doc(`companies/${company.id}/subscriptions/current`).get()).get("receipt"),
  ).toBeUndefined();
  expect(await readSubscription(company)).toMatchObject({ seats: 3, renewsAt: IN_2100 });
});

test("a new receipt for the same subscription changes the seats", async () => {
  const purchaseId = uniqueId();
  await redeem(backend, company, aReceipt({ purchaseId, seats: 2 }));

  await redeem(backend, company, aReceipt({ purchaseId, seats: 9 }));

  expect((await readSubscription(company)).seats).toBe(9);
});

test.each([
  ["that the store doesn't know", "made up", "invalid"],
  ["that has ended", aReceipt({ paidUntil: 0, afterwards: "lapses" }), "expired"],
  ["with fewer seats than active members", aReceipt({ seats: 1 }), "seat-limit"],
])("a receipt %s leaves the company on the free plan", async (_what, receipt, code) => {
  expect(await outcomeOf(redeem(backend, company, receipt))).toBe(code);
  expect(await company.read()).toMatchObject({ plan: "free", toolLimit: FREE_TOOL_LIMIT });
});

test("the production functions refuse the fake store's receipt", async () => {
  const { id, admin, read } = await makeCompany(testBackend());
  const input = await createFakeStore().purchase(5);

  const call = productionApi.run({
    auth: { uid: admin.id },
    rawRequest: { headers: {}, socket: {} },
    data: { appVersion: APP_VERSION, operation: "redeemReceipt", companyId: id, input },
  });

  await expect(call).rejects.toThrow("The store doesn't know this purchase.");
  expect((await read()).plan).toBe("free");
});

describe("before the store charges", () => {
  const check = (seats) => backend.call(company.admin, "checkSeats", { seats });

  test("too few seats are refused with the number needed", async () => {
    expect((await refusalOf(check(1))).message).toContain("at least 2 seats");
  });

  test("a removed member needs no seat", async () => {
    await company.addMember({ active: false });

    expect(await outcomeOf(check(2))).toBe("ok");
  });
});

describe("one subscription", () => {
  test("is refused to a second company, even under a newer receipt", async () => {
    const purchaseId = uniqueId();
    await redeem(backend, company, aReceipt({ purchaseId, seats: 5 }));

    const second = redeem(backend, await makeCompany(backend), aReceipt({ purchaseId, seats: 6 }));

    expect(await outcomeOf(second)).toBe("conflict");
  });

  test("goes to one of two companies that redeem it at once", async () => {
    const receipt = aReceipt();
    const companies = [company, await makeCompany(backend)];

    const outcomes = await countOutcomes(companies.map((each) => redeem(backend, each, receipt)));

    expect(outcomes).toEqual({ ok: 1, conflict: 1 });
  });

  test("can serve a new company once its first is deleted", async () => {
    const receipt = aReceipt();
    await redeem(backend, company, receipt);
    await backend.call(company.admin, "removeMember", { memberId: company.field.id });
    await backend.call(company.admin, "deleteAccount", { companyName: "Acme" });

    expect(await outcomeOf(redeem(backend, await makeCompany(backend), receipt))).toBe("ok");
  });
});
