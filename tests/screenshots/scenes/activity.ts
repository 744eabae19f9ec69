import { millisecondsInDay } from "date-fns/constants";

import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { aTransfer } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const newAdmin = async () => (await makeCompany(testBackend())).admin.email;
const feed = { as: "dana@demo.test", path: "/activity" };
const waitFor = (text) => (page) => page.getByText(text).first().waitFor();

async function adminAwaitingPhotos() {
  const backend = testBackend();
  const company = await makeCompany(backend, { fieldTransfersEnabled: false });
  const { id: toId } = await company.addProject();
  for (const createdAt of [Date.now() - 2 * millisecondsInDay, Date.now()]) {
    const { id: toolId } = await company.addTool({ photoKeys: [photoBy(company.field)] });
    const photoKeys = [photoBy(company.field)];
    const request = aTransfer({ toolId, toId, photoKeys, capturedAt: createdAt, createdAt });
    await sendRecord(backend, company.field, request);
  }
  return company.admin.email;
}

export const scenes: Scene[] = [
  { ...feed, name: "feed", steps: waitFor(/ it from /) },
  { ...feed, name: "open load", steps: (page) => page.getByText("Show the tools").first().click() },
  { ...feed, name: "awaited photos", as: adminAwaitingPhotos, steps: waitFor("Photo on its way") },
  { ...feed, name: "service only", path: "/activity?kind=service", steps: waitFor(/ logged /) },
  {
    ...feed,
    name: "no results",
    path: "/activity?from=2020-01-01&to=2020-01-31",
    steps: waitFor("Nothing to show"),
  },
  {
    ...feed,
    name: "pick dates",
    steps: (page) => page.getByRole("button", { name: "Dates" }).click(),
  },
  { ...feed, name: "empty", as: newAdmin, steps: waitFor("No activity yet") },
  {
    ...feed,
    name: "offline",
    async steps(page) {
      await waitFor(/ it from /)(page);
      await page.context().setOffline(true);
      await page.getByRole("checkbox", { name: "Today" }).click();
      await waitFor("The feed comes back")(page);
    },
  },
];
