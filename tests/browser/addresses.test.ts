import type { Page } from "@playwright/test";

import { testBackend } from "@/tests/support/backend";
import { makeCompany, makeUser } from "@/tests/support/company";

import { button, DESKTOP, expect, heading, place, test } from "./support/office";

async function expectPage(page: Page, title: string, address: string) {
  await expect(heading(page, title)).toBeVisible();
  await expect(page).toHaveURL(address);
}

async function reloadAndDecline(page: Page) {
  const question = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
}

test("Back and Forward retrace each step taken through the sidebar", async ({ visit }) => {
  const page = await visit("/");
  const steps = [
    ["Inventory", "/inventory", place(page, "Inventory")],
    ["Hammer drill", "/tools/drill", button(page, /^Hammer drill/)],
    ["Crew", "/crew", place(page, "Crew")],
    ["Settings", "/settings", place(page, "Settings")],
    ["Import tools", "/import", place(page, "Import")],
    ["Projects", "/projects", place(page, "Projects")],
  ] as const;
  for (const [title, address, control] of steps) {
    await control.click();
    await expectPage(page, title, address);
  }

  for (const [title, address] of steps.toReversed()) {
    await expectPage(page, title, address);
    await page.goBack();
  }
  await expectPage(page, "Activity", "/activity");
  for (const [title, address] of steps) {
    await page.goForward();
    await expectPage(page, title, address);
  }
});

test("Back still leads to the page before after a reload", async ({ visit }) => {
  const page = await visit("/projects");
  await button(page, /^Harbor Clinic/).click();
  await expectPage(page, "Job", "/projects/clinic");
  await page.reload();
  await expectPage(page, "Job", "/projects/clinic");

  await page.goBack();

  await expectPage(page, "Projects", "/projects");
});

test("Activity's filters survive a reload", async ({ visit }) => {
  const page = await visit("/activity");
  await page.getByRole("checkbox", { name: "Last 7 days" }).click();
  await button(page, "Kind").click();
  await page.getByRole("radio", { name: "Service" }).click();
  await expect(page).toHaveURL(/kind=service/);

  await page.reload();

  await expect(page.getByRole("checkbox", { name: "Last 7 days" })).toBeChecked();
  await expect(button(page, "Kind, Service")).toBeVisible();
});

test("Activity's filters survive a visit to another place and Back", async ({ visit }) => {
  const page = await visit("/activity");
  await page.getByRole("checkbox", { name: "Today" }).click();
  await place(page, "Crew").click();
  await expectPage(page, "Crew", "/crew");

  await page.goBack();

  await expectPage(page, "Activity", "/activity?recent=today");
});

test("Inventory's table survives a reload", async ({ visit }) => {
  const page = await visit("/inventory");
  await page.getByRole("tab", { name: "Table" }).click();
  await expect(page).toHaveURL("/inventory?view=table");

  await page.reload();

  await expect(page.getByRole("table")).toBeVisible();
});

test.describe("with Inventory narrowed by a search and a chip", () => {
  let page: Page;

  async function expectNarrowed() {
    await expect(page).toHaveURL("/inventory?search=drill&showRetired=yes");
    await expect(page.getByRole("searchbox", { name: "Search tools" })).toHaveValue("drill");
    await expect(page.getByRole("checkbox", { name: "Show retired" })).toBeChecked();
  }

  test.beforeEach(async ({ visit }) => {
    page = await visit("/inventory");
    await page.getByRole("checkbox", { name: "Show retired" }).click();
    await page.getByRole("searchbox").fill("drill");
    await expectNarrowed();
  });

  test("a reload keeps both", async () => {
    await page.reload();

    await expectNarrowed();
  });

  test("a visit to another place keeps both", async () => {
    await place(page, "Crew").click();
    await place(page, "Inventory").click();

    await expectNarrowed();
  });
});

test("a search is still there after opening a tool at once and going Back", async ({ visit }) => {
  const page = await visit("/inventory");
  await page.getByRole("searchbox").fill("drill");
  await button(page, /^Hammer drill/).click();
  await expectPage(page, "Hammer drill", "/tools/drill");

  await page.goBack();

  await expectPage(page, "Inventory", "/inventory?search=drill");
});

test("an admin's address opened while signed out continues after sign-in", async ({
  openAppAs,
  company,
}) => {
  const path = "/activity?kind=notes";

  const page = await openAppAs(company.admin, { viewport: DESKTOP, path });

  await expect(button(page, "Kind, Notes")).toBeVisible();
  await expect(page).toHaveURL(path);
  await expect(page).toHaveTitle("Activity · Toolhand");
});

test("a link to a support thread opens it after sign-in, for staff in no company", async ({
  openAppAs,
  company,
}) => {
  const staff = await makeUser(testBackend(), { isSupportStaff: true });
  const path = `/support-desk?userId=${company.field.id}`;

  const page = await openAppAs(staff, { viewport: DESKTOP, path });

  await expectPage(page, "Support desk", path);
});

test("a link to Support opens it after sign-in, for someone in a company", async ({
  openAppAs,
  company,
}) => {
  const page = await openAppAs(company.field, { viewport: DESKTOP, path: "/support" });

  await expectPage(page, "Support", "/support");
});

for (const [work, title, address] of [
  ["tool", "Add tool", "/add-tool"],
  ["import", "Import tools", "/import"],
  ["restore", "Inventory", "/inventory?status=retired"],
] as const) {
  test(`after a reload of Plan, Go back and finish leads to ${address}`, async ({ openAppAs }) => {
    const { admin } = await makeCompany(testBackend(), { plan: "pro", toolLimit: null });
    const page = await openAppAs(admin, { viewport: DESKTOP, path: `/plan?blocked=${work}` });

    await button(page, "Go back and finish").click();

    await expectPage(page, title, address);
  });
}

test("a place in the sidebar opens in a new tab, and this one stays", async ({ visit }) => {
  const page = await visit("/activity");
  const opening = page.context().waitForEvent("page");

  await place(page, "Crew").click({ modifiers: ["ControlOrMeta"] });

  const newTab = await opening;
  await expectPage(newTab, "Crew", "/crew");
  await expectPage(page, "Activity", "/activity");
  await newTab.close();
});

test("an unknown address opens the first page", async ({ visit }) => {
  await expectPage(await visit("/no/such/page"), "Activity", "/activity");
});

test("a field employee who opens an admin's address gets a page of their own", async ({
  openAppAs,
  company,
}) => {
  const page = await openAppAs(company.field, { viewport: DESKTOP, path: "/activity" });
  await expectPage(page, "Inventory", "/inventory");

  for (const address of ["/activity", "/reports", "/import"]) {
    await page.goto(address);
    await expectPage(page, "Inventory", "/inventory");
    await expect(place(page, "Inventory")).toHaveAttribute("aria-current", "page");
  }
});

for (const [address, title, parent] of [
  ["/tools/drill", "Inventory", "/inventory"],
  ["/categories", "Settings", "/settings"],
]) {
  test(`the app's own Back leads from ${address} to ${title}`, async ({ visit }) => {
    const page = await visit(address);

    await button(page, "Back").click();

    await expectPage(page, title, parent);
  });
}

test("a page opened by its address marks its place in the sidebar", async ({ visit }) => {
  const page = await visit("/projects/clinic");

  await expect(place(page, "Projects")).toHaveAttribute("aria-current", "page");
});

test("a place in the sidebar has no back arrow", async ({ visit }) => {
  const page = await visit("/settings");

  await expectPage(page, "Settings", "/settings");
  await expect(button(page, "Back")).toBeHidden();
});

test.describe("with a note half typed", () => {
  let page: Page;
  const note = () => page.getByRole("textbox", { name: "Note" });

  test.beforeEach(async ({ visit }) => {
    page = await visit("/tools/drill");
    await button(page, "Add note").click();
    await note().fill("Chuck is loose");
  });

  test("the browser's Back asks first, and the note can be kept", async () => {
    await page.goBack();
    await button(page, "Keep editing").click();

    await expect(note()).toHaveValue("Chuck is loose");
    await expect(page).toHaveURL("/tools/drill/note");
  });

  test("the sidebar asks first, and goes on once the note is discarded", async () => {
    await place(page, "Crew").click();
    await button(page, "Discard").click();

    await expectPage(page, "Crew", "/crew");
  });

  test("a reload asks first, and the note can be kept", async () => {
    await reloadAndDecline(page);

    await expect(note()).toHaveValue("Chuck is loose");
  });
});

test("a reload asks before it drops a message to support", async ({ visit }) => {
  const page = await visit("/support");
  const message = page.getByRole("textbox", { name: "Message" });
  await message.fill("One more thing");

  await reloadAndDecline(page);

  await expect(message).toHaveValue("One more thing");
});
