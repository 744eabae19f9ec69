import { DEMO_LOGINS } from "@/dev/demo/logins";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { DESKTOP, expect, test } from "./support";

const backend = testBackend();

test("an admin who signs in with the e-mailed code gets the sidebar", async ({ openAppAs }) => {
  const company = await makeCompany(backend);

  const page = await openAppAs(company.admin, { viewport: DESKTOP });

  await expect(page.getByRole("navigation").getByText("Import")).toBeVisible();
});

test("the admin of a company with no tools opens on the empty Inventory", async ({ openAppAs }) => {
  const company = await makeCompany(backend);

  const page = await openAppAs(company.admin, { viewport: DESKTOP });

  await expect(page.getByText("No tools yet")).toBeVisible();
});

test("a reload keeps the member signed in, on the same page", async ({ openAppAs }) => {
  const page = await openAppAs((await makeCompany(backend)).field);
  await page.getByRole("tab", { name: "Projects" }).click();

  await page.reload();

  await expect(page.getByRole("tab", { name: "Projects", selected: true })).toBeVisible();
});

test("an address opened before sign-in is opened after it", async ({ openAppAs }) => {
  const company = await makeCompany(backend);

  const page = await openAppAs(company.field, { path: "/projects" });

  await expect(page.getByRole("tab", { name: "Projects", selected: true })).toBeVisible();
});

test("a test login signs in with one tap", async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole("button", { name: DEMO_LOGINS[0].name }).click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeHidden();
});
