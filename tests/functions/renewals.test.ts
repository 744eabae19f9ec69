import { MONTH_MS } from "@/dev/billing/fake-receipt";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { carryOut } from "@/functions/operator/carry-out";
import { createPlanTriggers } from "@/functions/plan/triggers";
import { times, uniqueId } from "@/tests/support/backend";
import { aReceipt, backendWithStore, readSubscription, redeem } from "@/tests/support/billing";
import { aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const LAST_DAY = "2099-12-31";
const RENEWAL = Date.parse(`${LAST_DAY}T23:59:59Z`);

// A run takes in every company of its project, so each test has a project of its own.
let backend, company;
beforeEach(async () => {
  backend = backendWithStore({ projectId: uniqueId("demo") });
  company = await makeCompany(backend);
});

const subscribe = (fields, buyer = company) =>
  redeem(backend, buyer, aReceipt({ paidUntil: RENEWAL, ...fields }));

const grant = () =>
  carryOut(backend, { name: "grant-pro", email: company.admin.email, seats: 20, until: LAST_DAY });

function runScheduleAt(time) {
  backend.setTime(time);
  return createPlanTriggers(() => backend).renewals.run({});
}

test("a subscription that the store has renewed gets its next date", async () => {
  await subscribe({ afterwards: "renews" });

  await runScheduleAt(RENEWAL);

  expect(await readSubscription(company)).toMatchObject({
    status: "active",
    renewsAt: RENEWAL + MONTH_MS,
  });
});

test("a subscription that has ended brings the free plan's limit back", async () => {
  await subscribe({ afterwards: "lapses" });

  await runScheduleAt(RENEWAL);

  expect((await readSubscription(company)).status).toBe("lapsed");
  expect(await company.read()).toMatchObject({ plan: "free", toolLimit: FREE_TOOL_LIMIT });
});

test("after a lapse, a tool past the limit can still be transferred", async () => {
  await subscribe({ afterwards: "lapses" });
  const { id: toolId } = (await company.addTools(times(FREE_TOOL_LIMIT + 1, () => ({})))).at(-1);
  await runScheduleAt(RENEWAL);

  await sendRecord(
    backend,
    company.field,
    aTransfer({ toolId, toType: "member", toId: company.field.id }),
  );

  expect((await company.readTool(toolId)).holderId).toBe(company.field.id);
});

test("seats cut in the store to fewer than the crew lapse at the renewal", async () => {
  await subscribe({ seats: 2 });
  backend.receiptChecker = {
    check: async () => ({ status: "active", seats: 1, renewsAt: RENEWAL + MONTH_MS }),
  };

  await runScheduleAt(RENEWAL);

  expect((await company.read()).plan).toBe("free");
});

test("a store that can't be reached lapses nobody", async () => {
  await subscribe({ afterwards: "unreachable" });

  await expect(runScheduleAt(RENEWAL)).rejects.toThrow("could not be checked");

  expect((await company.read()).plan).toBe("pro");
});

test("one company's failure doesn't stop the rest", async () => {
  await subscribe(
    { afterwards: "unreachable", paidUntil: RENEWAL - 1 },
    await makeCompany(backend),
  );
  await subscribe({ afterwards: "lapses" });

  await expect(runScheduleAt(RENEWAL)).rejects.toThrow();

  expect((await company.read()).plan).toBe("free");
});

test("a purchase made while the old receipt is being checked stands", async () => {
  await subscribe({ afterwards: "lapses" });
  const store = backend.receiptChecker;
  backend.receiptChecker = {
    async check(oldReceipt) {
      backend.receiptChecker = store;
      await subscribe({ paidUntil: RENEWAL + MONTH_MS });
      return store.check(oldReceipt);
    },
  };

  await runScheduleAt(RENEWAL);

  expect((await company.read()).plan).toBe("pro");
});

describe("an operator's grant", () => {
  test("lasts through its last day", async () => {
    await grant();

    await runScheduleAt(RENEWAL - 1);

    expect((await company.read()).plan).toBe("pro");
  });

  test("lapses at its date", async () => {
    await grant();

    await runScheduleAt(RENEWAL);

    expect((await company.read()).plan).toBe("free");
  });
});
