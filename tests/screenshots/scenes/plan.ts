import { TEST_SEATS } from "@/dev/billing/fake-store";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { renewDueSubscriptions } from "@/functions/plan/renewals";
import { loneAdmin, LONG_COMPANY_NAME } from "@/tests/screenshots/companies";
import type { Scene } from "@/tests/screenshots/scene";
import { inOrder, loseSignal, press, see, type } from "@/tests/screenshots/steps";
import { times } from "@/tests/support/backend";
import { backendWithStore, subscribeUntilNow } from "@/tests/support/billing";
import { makeCompany } from "@/tests/support/company";
import { giveSeats } from "@/tests/support/invites";

async function aCompanyWithTools(count: number) {
  const company = await makeCompany(backendWithStore(), { name: LONG_COMPANY_NAME });
  await company.addTools(times(count, () => ({})));
  return company;
}

const adminAtLimit = async () => (await aCompanyWithTools(FREE_TOOL_LIMIT)).admin.email;
const fieldAtLimit = async () => (await aCompanyWithTools(FREE_TOOL_LIMIT)).field.email;

async function lapsedAdmin() {
  const company = await aCompanyWithTools(31);
  await subscribeUntilNow(company);
  await renewDueSubscriptions(backendWithStore());
  return company.admin.email;
}

async function grantedAdmin() {
  const company = await aCompanyWithTools(31);
  await giveSeats(company, 2);
  return company.admin.email;
}

const payFor = (seats: number) =>
  inOrder(
    press("Subscribe to Pro"),
    type("Number of seats", String(seats)),
    press("Continue to payment"),
  );

const dana = { as: "dana@demo.test", path: "/plan" };
const blocked = { as: adminAtLimit, path: "/plan?blocked=tool" };

export const scenes: Scene[] = [
  { name: "free", as: loneAdmin, path: "/plan", steps: see("Subscribe to Pro") },
  { name: "blocked", ...blocked, steps: see("Subscribe to Pro") },
  { name: "blocked in the field", ...blocked, as: fieldAtLimit, steps: see("Ask an admin") },
  { name: "too few seats", ...blocked, steps: inOrder(payFor(1), see("at least 2 seats")) },
  { name: "declined", ...blocked, steps: inOrder(payFor(TEST_SEATS.fails), see("declined")) },
  { name: "unblocked", ...blocked, as: dana.as, steps: see("Renews") },
  { name: "pro", ...dana, steps: see("Renews") },
  { name: "change seats", ...dana, steps: inOrder(press("Change seats"), press("One seat more")) },
  { name: "offline", ...dana, steps: inOrder(see("Renews"), loseSignal, see("as last seen")) },
  { name: "granted", as: grantedAdmin, path: "/plan", steps: see("Ask about seats") },
  { name: "lapsed", as: lapsedAdmin, path: "/plan", steps: see("Pro ended") },
];
