import { createBackend } from "@/functions/create-backend";
import { noStoreChecker } from "@/functions/plan/receipt-checker";
import { testBackend } from "@/tests/support/backend";
import { aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { aCutOut, shadesOf } from "@/tests/support/photo";
import { sendRecord } from "@/tests/support/records";

import { chooseFile, choosePhoto, expect, test } from "./support";
import { button } from "./support/office";

const backend = testBackend();
const { bucket } = createBackend(noStoreChecker);

/** About what a keyboard leaves of a phone's screen. */
const ABOVE_A_KEYBOARD = { width: 390, height: 420 };

const textbox = (page, name: string) => page.getByRole("textbox", { name, exact: true });

async function reload(page) {
  page.once("dialog", (question) => question.accept());
  await page.reload();
}

test.describe("Save scrolls to", () => {
  let company, open;
  test.beforeEach(async ({ openAppAs }) => {
    company = await makeCompany(backend);
    await company.addTool({ id: "drill", serialNumber: "DW-4471" });
    open = (path: string) => openAppAs(company.admin, { path, viewport: ABOVE_A_KEYBOARD });
  });

  test("a serial number that is taken", async () => {
    const page = await open("/add-tool");
    await choosePhoto(button(page, "Take photo"));
    await textbox(page, "Name").fill("Second drill");
    await textbox(page, "Serial number").fill("DW-4471");
    await textbox(page, "Description").fill("The spare");

    await button(page, "Save tool").click();

    await expect(page.getByText("Another tool already has this")).toBeInViewport({ ratio: 1 });
  });

  test("an empty date", async () => {
    const page = await open("/tools/drill/service");
    await page.getByLabel("Date").fill("");
    await textbox(page, "What was done").fill("New brushes");
    await page.getByText("Type", { exact: true }).scrollIntoViewIfNeeded();

    await button(page, "Save entry").click();

    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  });

  test("the first of two errors, also in a form that came back after a reload", async () => {
    const page = await open("/add-tool");
    await textbox(page, "Description").pressSequentially("The spare", { delay: 50 });
    await reload(page);
    await expect(textbox(page, "Description")).toHaveValue(/The/);
    await textbox(page, "Description").click();

    await button(page, "Save tool").click();

    await expect(page.getByText("Add at least one photo")).toBeInViewport({ ratio: 1 });
  });
});

test("a transfer with no photo yet is still there after a reload", async ({ openAppAs }) => {
  const company = await makeCompany(backend);
  await Promise.all([company.addTool({ id: "drill" }), company.addProject({ name: "Clinic" })]);
  const page = await openAppAs(company.field, { path: "/transfer/drill" });
  await textbox(page, "Comment (optional)").fill("Cracked handle");
  await page.getByRole("radio", { name: "Clinic" }).check();

  await reload(page);

  await expect(page.getByRole("radio", { name: "Clinic" })).toBeChecked();
  await expect(textbox(page, "Comment (optional)")).toHaveValue("Cracked handle");
});

test("the browser's Back asks before it drops a transfer", async ({ openAppAs }) => {
  const company = await makeCompany(backend);
  await company.addTool({ id: "drill" });
  const page = await openAppAs(company.field, { path: "/tools/drill" });
  await button(page, "Transfer").click();
  await textbox(page, "Comment (optional)").fill("Cracked handle");

  await page.goBack();

  await expect(page.getByText("Discard this transfer?")).toBeVisible();
});

test("a decline's reason is still there after a reload", async ({ openAppAs }) => {
  const company = await makeCompany(backend, { fieldTransfersEnabled: false });
  await Promise.all([company.addTool({ id: "drill" }), company.addProject({ id: "clinic" })]);
  await sendRecord(backend, company.field, aTransfer());
  const page = await openAppAs(company.admin, { path: "/approvals" });
  await button(page, /^Decline/).click();
  await textbox(page, "Reason").fill("Needed at the yard");
  await button(page, "Cancel").click();

  await reload(page);
  await button(page, /^Decline/).click();

  await expect(textbox(page, "Reason")).toHaveValue("Needed at the yard");
});

test("a transparent picture is stored on white", async ({ openAppAs }) => {
  const company = await makeCompany(backend);
  await company.addTool({ id: "drill", photoKeys: [] });
  const page = await openAppAs(company.admin, { path: "/tools/drill/edit" });
  const picture = { name: "drill.png", mimeType: "image/png", buffer: await aCutOut() };

  await chooseFile(button(page, "From library"), picture);
  await button(page, "Remove photo 1").waitFor();
  await button(page, "Save changes").click();

  await page.getByText("Changes saved").waitFor();
  const [key] = (await company.readTool("drill")).photoKeys;
  const stored = await fetch(await bucket.signDownload(key, 60_000));
  expect(await shadesOf(await stored.arrayBuffer())).toEqual({ corner: 255, middle: 0 });
});
