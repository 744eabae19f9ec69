import type { Page } from "@playwright/test";

import { chooseFile } from "@/tests/browser/support/actions";
import { installDrawnCamera, showToCamera } from "@/tests/screenshots/drawn-camera";
import { button, LONG_NAME, photograph } from "@/tests/screenshots/hand-over";
import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { frameWithBarcode } from "@/tests/support/barcode";
import { makeCompany } from "@/tests/support/company";

const as = "marco@demo.test";
const ONE = "/transfer/circular-saw";
const SEVERAL = "/transfer/circular-saw,compressor,ladder-2,generator,old-grinder,jackhammer";

async function requesterWithLongNames() {
  const company = await makeCompany(testBackend(), { fieldTransfersEnabled: false });
  const site = await company.addProject({ name: LONG_NAME });
  await company.addMember({ name: LONG_NAME });
  await company.addTool({ id: "long", name: LONG_NAME, holderType: "project", holderId: site.id });
  return company.field.email;
}

const toMe = (page: Page) => page.getByRole("radio", { name: /^Me/ }).click();

async function backOutOfCamera(page: Page) {
  const opening = page.waitForEvent("filechooser");
  await button(page, "Take photo").click();
  await (await opening).element().dispatchEvent("cancel");
  await page.getByText("No photo came back").waitFor();
  await page.getByText("stamped when you save").scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: "new", as, path: ONE, steps: (page) => button(page, "Take photo").waitFor() },
  {
    name: "filled",
    as,
    path: ONE,
    prepare: (page) => page.context().grantPermissions(["geolocation"]),
    async steps(page) {
      await page.getByRole("radio", { name: "Harbor Clinic" }).click();
      await photograph(page, "circularSaw", 1);
      await photograph(page, "circularSaw", 2);
      await page.getByLabel("Comment").fill("Side handle is cracked.");
      await page.getByText("stamped when you save").scrollIntoViewIfNeeded();
    },
  },
  { name: "incomplete", as, path: ONE, steps: (page) => button(page, "Save transfer").click() },
  {
    name: "search",
    as,
    path: ONE,
    steps: (page) => button(page, "Someone or somewhere else").click(),
  },
  {
    name: "add place",
    as,
    path: ONE,
    async steps(page) {
      await button(page, "Someone or somewhere else").click();
      await page.getByRole("searchbox", { name: "Search people and places" }).fill("Trailer 2");
      await button(page, "Add place").click();
      await page.getByRole("radio", { name: "Vehicle", exact: true }).click();
    },
  },
  {
    name: "unreadable photo",
    as,
    path: ONE,
    async steps(page) {
      const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer: Buffer.from("no picture") };
      await chooseFile(button(page, "Take photo"), file);
      await page.getByText("could not be read").waitFor();
      await page.getByText("stamped when you save").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "no photo came back",
    as,
    path: ONE,
    prepare: installDrawnCamera,
    steps: backOutOfCamera,
  },
  {
    name: "in-app camera",
    as,
    path: ONE,
    prepare: installDrawnCamera,
    async steps(page) {
      await backOutOfCamera(page);
      await showToCamera(page, await frameWithBarcode("qrcode", "QR-0012"));
      await page.getByText("Use Toolhand's camera").click();
      await page
        .getByRole("dialog")
        .getByRole("button", { name: "Shutter", disabled: false })
        .waitFor();
    },
  },
  { name: "several", as, path: SEVERAL, steps: toMe },
  {
    name: "close-ups",
    as,
    path: SEVERAL,
    async steps(page) {
      await button(page, "See all").click();
      await photograph(page, "circularSaw", "close-up of Circular saw");
    },
  },
  {
    name: "request with long names",
    as: requesterWithLongNames,
    path: "/transfer/long",
    steps: toMe,
  },
  {
    name: "too many",
    as,
    path: `/transfer/${Array.from({ length: 501 }, (_, n) => n)}`,
    steps: (page) => page.getByText("Too many tools at once").waitFor(),
  },
  {
    name: "retired",
    as,
    path: "/transfer/old-grinder",
    steps: (page) => page.getByText("Nothing to hand over").waitFor(),
  },
];
