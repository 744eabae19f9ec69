import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const newAdmin = async () => (await makeCompany(testBackend())).admin.email;
const feed = { as: "dana@demo.test", path: "/activity" };
const waitFor = (text) => (page) => page.getByText(text).first().waitFor();

export const scenes: Scene[] = [
  { ...feed, name: "feed", steps: waitFor(/ it from /) },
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
