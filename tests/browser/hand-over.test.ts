import sharp from "sharp";

import { createBackend } from "@/functions/create-backend";
import { noStoreChecker } from "@/functions/plan/receipt-checker";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { aPhoto } from "@/tests/support/photo";

import { choosePhoto, DESKTOP, expect, test } from "./support";

const backend = testBackend();
const { bucket } = createBackend(noStoreChecker);

async function storedImage(key: string) {
  const reply = await fetch(await bucket.signDownload(key, 60_000));
  return reply.ok ? sharp(await reply.arrayBuffer()).metadata() : {};
}

async function takePhoto(page) {
  const photo = await aPhoto({ width: 4032, height: 3024 });
  await choosePhoto(page.getByRole("button", { name: "Take photo" }), photo);
  await page.getByRole("button", { name: "Remove photo 1" }).waitFor();
}

test("a tool added and handed over in one browser shows in another, with photos of 1600 px", async ({
  openAppAs,
}) => {
  const company = await makeCompany(backend);
  await company.addProject({ name: "Harbor Clinic" });
  const office = await openAppAs(company.admin, { viewport: DESKTOP, path: "/inventory" });
  const field = await openAppAs(company.field, { path: "/add-tool" });

  await takePhoto(field);
  await field.getByRole("textbox", { name: "Name" }).fill("Hammer drill");
  await field.getByRole("button", { name: "Save tool" }).click();
  await office.getByRole("button", { name: "Hammer drill" }).click();
  await field.getByRole("button", { name: "Transfer", exact: true }).click();
  await field.getByRole("radio", { name: "Harbor Clinic" }).click();
  await takePhoto(field);
  await field.getByRole("button", { name: "Save transfer" }).click();

  await expect(office.getByRole("button", { name: "Held by Harbor Clinic" })).toBeVisible();
  const shown = office.getByRole("button", { name: "Condition photo 1" }).locator("img");
  await expect(shown).toHaveJSProperty("naturalWidth", 480);
  const [{ photoKeys, lastTransfer }] = await company.list("tools");
  for (const key of [photoKeys[0], lastTransfer.photoKey]) {
    await expect
      .poll(() => storedImage(key))
      .toMatchObject({ format: "jpeg", width: 1600, height: 1200 });
  }
});

test("a tool with no photo shows the one from its first hand-over on a page that is open", async ({
  openAppAs,
}) => {
  const company = await makeCompany(backend);
  await company.addProject({ name: "Harbor Clinic" });
  const path = `/tools/${(await company.addTool({ photoKeys: [] })).id}`;
  const office = await openAppAs(company.admin, { path });
  await office.getByText("No photo yet").waitFor();
  const field = await openAppAs(company.field, { path });

  await field.getByRole("button", { name: "Transfer", exact: true }).click();
  await field.getByRole("radio", { name: "Harbor Clinic" }).click();
  await takePhoto(field);
  await field.getByRole("button", { name: "Save transfer" }).click();

  await expect(office.getByRole("button", { name: "Tool photo 1" })).toBeVisible();
});
