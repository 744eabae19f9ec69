import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { scratchPath } from "@/dev/stack/paths";
import { testBackend } from "@/tests/support/backend";
import { frameWithBarcode, type Symbology, videoOf } from "@/tests/support/barcode";
import { makeCompany } from "@/tests/support/company";
import { stack } from "@/tests/support/stack";

import { expect, launchOptions, test } from "./support";

/** Chromium reads this file each time that a page turns the camera on. */
const VIDEO = scratchPath("fake-camera", `${process.pid}.y4m`);
const AT_SCAN = { path: "/scan", permissions: ["camera"] };

test.use({ launchOptions: launchOptions(`--use-file-for-fake-video-capture=${VIDEO}`) });
test.afterAll(() => rmSync(VIDEO, { force: true }));

async function holdUp(symbology: Symbology, text: string) {
  mkdirSync(path.dirname(VIDEO), { recursive: true });
  writeFileSync(VIDEO, await videoOf(await frameWithBarcode(symbology, text)));
}

async function aCrewMember() {
  const company = await makeCompany(testBackend());
  await company.addTools([
    { id: "saw", tagCode: "QR-0012" },
    { id: "drill", serialNumber: "DW-4471" },
    { id: "laser", internalNumber: "T-0042" },
    { id: "breaker", serialNumber: "AB77" },
    { id: "screws", tagCode: "712345000125" },
  ]);
  return company.field;
}

const LABELS = [
  ["QR code", "qrcode", "QR-0012", "saw"],
  ["Code 128", "code128", "DW-4471", "drill"],
  ["Data Matrix", "datamatrix", "T-0042", "laser"],
  ["GS1 Data Matrix", "gs1datamatrix", "(01)04006381333931(10)LOT4(21)AB77", "breaker"],
  ["UPC-A", "upca", "712345000125", "screws"],
] as const;

for (const [name, symbology, text, toolId] of LABELS) {
  test(`a ${name} in front of the camera opens its tool`, async ({ openAppAs }) => {
    await holdUp(symbology, text);

    const page = await openAppAs(await aCrewMember(), AT_SCAN);

    await expect(page).toHaveURL(`/tools/${toolId}`);
  });
}

test("scanning loads nothing from another site", async ({ openAppAs }) => {
  await holdUp("qrcode", "QR-0012");
  const page = await openAppAs(await aCrewMember(), { permissions: ["camera"] });
  const hosts = new Set<string>();
  page.on("request", (request) => hosts.add(new URL(request.url()).hostname));

  await page.goto("/scan");

  await expect(page).toHaveURL("/tools/saw");
  expect([...hosts].filter(Boolean)).toEqual([stack.host]);
});
