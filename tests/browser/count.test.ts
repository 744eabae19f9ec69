import type { Page } from "@playwright/test";

import { amountAt } from "@/domain/stock/amounts";
import { installDrawnCamera, showToCamera } from "@/tests/screenshots/drawn-camera";
import { testBackend } from "@/tests/support/backend";
import { frameWithBarcode, type Symbology } from "@/tests/support/barcode";
import { aStock } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";

import { expect, test } from "./support";

async function aTruck() {
  const company = await makeCompany(testBackend());
  await company.addProject({ id: "truck", name: "Truck 4", kind: "vehicle" });
  const tools = [
    { name: "Saw", tagCode: "QR-0012" },
    { name: "Drill", serialNumber: "DW-4471" },
    { name: "Laser", internalNumber: "T-0042" },
    { name: "Level" },
  ];
  await company.addTools(
    tools.map((tool) => ({ ...tool, holderType: "project", holderId: "truck" })),
  );
  return company;
}

async function holdUp(page: Page, symbology: Symbology, text: string) {
  await showToCamera(page, await frameWithBarcode(symbology, text));
}

test("barcodes held up one after another with no signal reach the office as one count", async ({
  openAppAs,
}) => {
  const company = await aTruck();
  const page = await openAppAs(company.field);
  await installDrawnCamera(page);
  await page.goto("/count/truck");
  // A browser fetches its barcode reader when it first scans.
  await holdUp(page, "qrcode", "QR-0012");
  await expect(page.getByText("1 of 4")).toBeVisible();
  await page.context().setOffline(true);

  await holdUp(page, "code128", "DW-4471");
  await expect(page.getByText("2 of 4")).toBeVisible();
  await holdUp(page, "datamatrix", "T-0042");
  await expect(page.getByText("3 of 4")).toBeVisible();
  await page.getByRole("button", { name: "Finish" }).click();
  await page.getByRole("button", { name: "Save count" }).click();
  await expect(page.getByText("Count saved")).toBeVisible();
  await page.context().setOffline(false);

  const findingsByRow = async () =>
    (await company.list("activity")).map(({ load }) =>
      load.map(({ finding }) => finding.type).sort(),
    );
  await expect.poll(findingsByRow).toEqual([["notSeen", "seen", "seen", "seen"]]);
});

test("a counted item's barcode asks how many there are, and the answer needs no signal", async ({
  openAppAs,
}) => {
  const company = await aTruck();
  const onTruck = { holderType: "project", holderId: "truck", stock: aStock({ amount: 14 }) };
  await company.addTool({ id: "cords", name: "Cord", tagCode: "CORD-50", ...onTruck });
  const page = await openAppAs(company.field);
  await installDrawnCamera(page);
  await page.goto("/count/truck");
  await holdUp(page, "code128", "CORD-50");
  const question = page.getByRole("dialog").filter({ hasText: "How many are there?" }).last();
  await question.waitFor();
  await page.context().setOffline(true);

  await question.getByRole("button", { name: "One less of Cord" }).click();
  await question.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Finish" }).click();
  await page.getByRole("button", { name: "Save count" }).click();
  await expect(page.getByText("Count saved")).toBeVisible();
  await page.context().setOffline(false);

  const truck = { type: "project", id: "truck" } as const;
  await expect.poll(async () => amountAt(await company.readTool("cords"), truck)).toBe(13);
});

test("a USB scanner's field keeps the focus between two codes", async ({ openAppAs }) => {
  const page = await openAppAs((await aTruck()).field, { path: "/count/truck" });
  await page.getByText("0 of 4").waitFor();

  await page.keyboard.type("QR-0012\n");
  await page.getByText("1 of 4").waitFor();

  await expect(page.getByRole("textbox", { name: "Code from a USB scanner" })).toBeFocused();
});

test("a USB scanner goes on working after a photo was clicked", async ({ openAppAs }) => {
  const page = await openAppAs((await aTruck()).field, { path: "/count/truck" });
  await page.getByRole("checkbox", { name: "Level" }).click();

  await page.keyboard.type("QR-0012\nDW-4471\n");

  await expect(page.getByText("3 of 4")).toBeVisible();
});
