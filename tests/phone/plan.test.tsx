import { createFakeStore, TEST_SEATS } from "@/dev/billing/fake-store";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { renewDueSubscriptions } from "@/functions/plan/renewals";
import { noStoreBilling } from "@/services/billing-service";
import { times } from "@/tests/support/backend";
import { backendWithStore, subscribeUntilNow } from "@/tests/support/billing";
import { makeCompany } from "@/tests/support/company";

import { fillIn, network, openAppAs, screen, tap, waitFor } from "./support";

const backend = backendWithStore();

async function aCompanyWithTools(count: number) {
  const company = await makeCompany(backend);
  await company.addTools(times(count, () => ({ name: "Shovel" })));
  return company;
}

async function payFor(seats: number) {
  await fillIn("Number of seats", String(seats));
  await tap("Continue to payment");
}

async function trySavingATool(name: string) {
  await tap("Take photo");
  await screen.findByLabelText("View photo 1");
  await fillIn("Name", name);
  await tap("Save tool");
}

test("a purchase lifts the limit, and the blocked tool is still there to save", async () => {
  const company = await aCompanyWithTools(FREE_TOOL_LIMIT);
  await openAppAs(company.admin, { at: "add-tool" });
  await trySavingATool("Plate compactor");

  await tap("Subscribe to Pro");
  await payFor(3);
  await tap("Go back and finish");
  await tap("Save tool");

  await waitFor(async () =>
    expect((await company.list("tools")).map(({ name }) => name)).toContain("Plate compactor"),
  );
});

test("a lapse brings the limit back, with every tool still there", async () => {
  const company = await aCompanyWithTools(30);
  await subscribeUntilNow(company);
  await openAppAs(company.admin, { at: "plan" });
  await screen.findByText("30 · no limit");

  await renewDueSubscriptions(backend);

  expect(await screen.findByText("30 of 25")).toBeOnTheScreen();
  await tap("Back");
  expect(await screen.findByRole("button", { name: "30 Tools" })).toBeOnTheScreen();
  await tap("Add tool");
  expect(await screen.findByText("Your plan is full")).toBeOnTheScreen();
});

test("a field employee who meets the limit is told to ask an admin", async () => {
  const company = await aCompanyWithTools(FREE_TOOL_LIMIT);

  await openAppAs(company.field, { at: "plan?blocked=tool" });

  expect(await screen.findByText(/Ask an admin/)).toBeOnTheScreen();
  expect(screen.queryByText("Subscribe to Pro")).toBeNull();
});

test("too few seats are refused before the store charges", async () => {
  const billing = createFakeStore();
  await openAppAs((await makeCompany(backend)).admin, { at: "plan", services: { billing } });
  await tap("Subscribe to Pro");

  await payFor(1);

  expect(await screen.findByText(/at least 2 seats/)).toBeOnTheScreen();
  expect(await billing.restore()).toBeNull();
});

test("a declined payment says why, and a cancelled one says nothing", async () => {
  await openAppAs((await makeCompany(backend)).admin, { at: "plan" });
  await tap("Subscribe to Pro");

  await payFor(TEST_SEATS.fails);
  expect(await screen.findByRole("alert")).toHaveTextContent(/declined the payment/);

  await payFor(TEST_SEATS.cancels);
  await screen.findByRole("button", { name: "Continue to payment", disabled: false });
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a purchase cut off by lost signal is finished by Restore", async () => {
  const store = createFakeStore();
  const purchase = (seats: number) => store.purchase(seats).finally(network.goOffline);
  const billing = { ...store, purchase };
  const company = await makeCompany(backend);
  await openAppAs(company.admin, { at: "plan", services: { billing } });
  await tap("Subscribe to Pro");
  await payFor(4);
  await screen.findByText(/You won't pay twice/);
  // The new name shows that the listeners are back. The emulator can miss a write made meanwhile.
  await company.update({ name: "Back in range" });
  network.goOnline();
  await screen.findByText("Back in range");

  await tap("Restore purchase");

  expect(await screen.findByText("2 of 4")).toBeOnTheScreen();
});

test("with no store connected, Ask about Pro opens support with the question ready", async () => {
  const { admin } = await makeCompany(backend);
  await openAppAs(admin, { at: "plan", services: { billing: noStoreBilling } });

  await tap("Ask about Pro");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(/move to Pro/);
});
