import type { Page } from "@playwright/test";

import { button, expect, heading, place, test } from "./support/office";
import { EDITS } from "./support/office-company";

const focused = (page: Page) => page.locator(":focus");

/** Presses Tab this many times, and describes each control that it stops on. */
async function tabStops(page: Page, count: number) {
  const stops = [];
  for (let step = 0; step < count; step++) {
    await page.keyboard.press("Tab");
    const stop = await focused(page).evaluateAll((controls) =>
      controls.map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        isHidden: control.closest("[aria-hidden=true]") !== null,
        isInDialog: control.closest("[role=dialog]") !== null,
        isOutlined: getComputedStyle(control).outlineStyle === "auto",
      })),
    );
    stops.push(...stop);
  }
  expect(stops).not.toEqual([]);
  return stops;
}

test("each control that Tab reaches shows the focus", async ({ visit }) => {
  const page = await visit("/activity?kind=notes");
  await page.getByText("Chuck sticks.").waitFor();

  const stops = await tabStops(page, 20);

  expect(stops.filter(({ isOutlined }) => !isOutlined)).toEqual([]);
});

test("Tab never enters a page that was left", async ({ visit }) => {
  const page = await visit("/inventory");
  await place(page, "Projects").press("Enter");
  await heading(page, "Projects").waitFor();

  const stops = await tabStops(page, 20);

  expect(stops.filter(({ isHidden }) => isHidden)).toEqual([]);
});

test("Tab goes down a long list in the order shown", async ({ visit }) => {
  const page = await visit("/activity?kind=edits");
  await page.getByRole("link", { name: EDITS[0] }).focus();

  for (const edit of EDITS.slice(1, 30)) {
    await page.getByText(edit).waitFor();
    await page.keyboard.press("Tab");
    await expect(focused(page)).toContainText(edit);
  }
});

test("the keyboard alone leads from To do to a request's Confirm", async ({ visit }) => {
  const page = await visit("/activity");

  await place(page, "To do").press("Enter");
  await button(page, /transfer request/).press("Enter");

  await expect(button(page, "Confirm").first()).toBeVisible();
});

for (const [action, address] of [
  ["Scan", "/inventory"],
  ["Transfer", "/tools/drill"],
] as const) {
  test(`Tab reaches ${action} before the list at ${address}`, async ({ visit }) => {
    const page = await visit(address);
    await button(page, action).waitFor();
    await place(page, "Settings").focus();

    const stops = await tabStops(page, 5);

    expect(stops.map(({ name }) => name)).toContain(action);
  });
}

for (const [role, name, address, state] of [
  ["checkbox", "Today", "/activity", "aria-checked"],
  ["tab", "Table", "/inventory", "aria-selected"],
  ["radio", "Ana Reyes", "/transfer/drill", "aria-checked"],
] as const) {
  test(`Space presses a ${role}`, async ({ visit }) => {
    const control = (await visit(address)).getByRole(role, { name });

    await control.press("Space");

    await expect(control).toHaveAttribute(state, "true");
  });
}

test("Enter follows a link", async ({ visit }) => {
  const page = await visit("/approvals");

  await page.getByRole("link", { name: "Circular saw" }).press("Enter");

  await expect(page).toHaveURL("/tools/saw");
});

test("a dropdown is opened and answered by keyboard", async ({ visit }) => {
  const page = await visit("/tools/drill/service");

  await button(page, /^Type,/).press("Space");
  await page.getByRole("radio", { name: "Calibration" }).press("Space");

  await expect(button(page, "Type, Calibration")).toBeFocused();
});

test.describe("a sheet", () => {
  let page: Page;

  test.beforeEach(async ({ visit }) => {
    page = await visit("/settings");
    await button(page, "Change your name").press("Enter");
    await page.getByRole("dialog").waitFor();
  });

  test("keeps the focus inside it", async () => {
    const stops = await tabStops(page, 10);

    expect(stops.filter(({ isInDialog, isHidden }) => isHidden || !isInDialog)).toEqual([]);
  });

  test("closes on Escape, and gives the focus back to its opener", async () => {
    await page.keyboard.press("Escape");

    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(button(page, "Change your name")).toBeFocused();
  });
});

test("Save takes the focus to a blank category name", async ({ visit }) => {
  const page = await visit("/tools/drill/edit");
  await button(page, /^Category/).click();
  await page.getByRole("radio", { name: "New category" }).click();

  await button(page, "Save changes").click();

  await expect(page.getByRole("textbox", { name: "Category name" })).toBeFocused();
});
