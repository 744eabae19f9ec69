import type { Page } from "@playwright/test";

import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { choosePhoto, DESKTOP, expect, test } from "./support";

const clinicIn = (page: Page) => page.getByRole("radio", { name: "Harbor Clinic" });

async function handOverToTheClinic(page: Page) {
  await clinicIn(page).click();
  await choosePhoto(page.getByRole("button", { name: "Take photo" }));
  await page.getByRole("button", { name: "Remove photo 1" }).waitFor();
  await page.getByRole("button", { name: "Save transfer" }).click();
  await page.getByRole("button", { name: "Held by Harbor Clinic" }).waitFor();
}

test("what two tabs queued offline all arrives, though one was closed first", async ({
  openAppAs,
}) => {
  const company = await makeCompany(testBackend());
  await company.addProject();
  await company.addTools([{ id: "drill" }, { id: "saw" }]);
  const staying = await openAppAs(company.admin, { viewport: DESKTOP, path: "/transfer/drill" });
  const closing = await staying.context().newPage();
  await closing.goto("/transfer/saw");
  await Promise.all([clinicIn(staying).waitFor(), clinicIn(closing).waitFor()]);
  await staying.context().setOffline(true);
  await handOverToTheClinic(staying);
  await handOverToTheClinic(closing);
  expect(await company.list("activity")).toEqual([]);

  await closing.close();
  await staying.context().setOffline(false);

  await expect
    .poll(async () => (await company.list("activity")).map(({ toolId }) => toolId).sort())
    .toEqual(["drill", "saw"]);
});
