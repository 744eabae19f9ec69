import type { Page } from "@playwright/test";

import { enterEmailedCode } from "@/tests/browser/support/actions";
import { installDrawnCamera, refuseCamera, showToCamera } from "@/tests/screenshots/drawn-camera";
import type { Scene } from "@/tests/screenshots/scene";
import { holdBackTools, inOrder } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { frameWithBarcode, type Symbology } from "@/tests/support/barcode";
import { makeCompany } from "@/tests/support/company";

const LONG_NAME =
  "Cordless brushless SDS-Max rotary hammer with dust extractor and two spare packs";

const atScan = { as: "dana@demo.test", path: "/scan", prepare: installDrawnCamera };

async function adminOfNamesakes() {
  const company = await makeCompany(testBackend());
  await company.addTools([
    { name: LONG_NAME, serialNumber: "4217" },
    { name: "Circular saw", internalNumber: "4217" },
  ]);
  return company.admin.email;
}

const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).first().click();

async function scan(page: Page, text: string, until: string, symbology: Symbology = "code128") {
  await showToCamera(page, await frameWithBarcode(symbology, text));
  await page.getByText(until).first().waitFor();
}

async function typeCode(page: Page, text: string) {
  await press(page, "Type a code");
  await page.getByRole("textbox", { name: "Code" }).fill(text);
  await press(page, "Find tool");
}

async function startAttaching(page: Page) {
  await scan(page, "https://tags.example/t?id=18", "No tool has this code", "qrcode");
  await press(page, "Attach to an existing tool");
  await page.getByRole("searchbox", { name: "Search tools" }).last().fill("drill");
}

const pickSeveral = (page: Page) => page.getByRole("tab", { name: "Several" }).click();

export const scenes: Scene[] = [
  {
    ...atScan,
    name: "one tool",
    async steps(page) {
      await scan(page, "ZX-9000", "No tool has this code");
      await page.getByRole("dialog").getByRole("button", { name: "Dismiss" }).click();
    },
  },
  { ...atScan, name: "empty tray", steps: pickSeveral },
  {
    ...atScan,
    name: "tray",
    async steps(page) {
      await pickSeveral(page);
      await scan(page, "ZX-9000", "1 set aside");
      await scan(page, "QR-0012", "1 tool scanned", "qrcode");
      await scan(page, "DW-4471", "2 tools scanned");
    },
  },
  { ...atScan, name: "nothing typed", steps: (page) => typeCode(page, "") },
  { ...atScan, name: "near misses", steps: (page) => typeCode(page, "4471") },
  {
    ...atScan,
    name: "product barcode",
    steps: (page) => scan(page, "042100005264", "This is a product barcode", "upca"),
  },
  {
    ...atScan,
    as: adminOfNamesakes,
    name: "several matches",
    steps: (page) => scan(page, "4217", "2 tools have this code"),
  },
  { ...atScan, name: "attach", steps: startAttaching },
  {
    ...atScan,
    name: "attach offline",
    async steps(page) {
      await startAttaching(page);
      await page.getByRole("dialog").getByRole("button", { name: "Hammer drill" }).first().click();
      await page.getByRole("dialog").getByText("Serial number").click();
      await page.context().setOffline(true);
      await press(page, "Attach");
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "during the first load",
    path: "/scan",
    prepare: inOrder(installDrawnCamera, holdBackTools),
    async steps(page) {
      await enterEmailedCode(page, await adminOfNamesakes());
      await scan(page, "4217", "Still loading your tools");
    },
  },
  {
    name: "camera denied",
    as: "dana@demo.test",
    path: "/scan",
    prepare: refuseCamera,
    steps: (page) => page.getByText("The camera is off").waitFor(),
  },
];
