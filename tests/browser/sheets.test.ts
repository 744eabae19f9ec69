import type { Page } from "@playwright/test";

import { button, expect, heading, place, test } from "./support/office";

test("a dialog does not stay over the page that Back leads to", async ({ visit }) => {
  const page = await visit("/projects");
  await place(page, "Inventory").click();
  await page
    .getByRole("button", { name: /^Category/ })
    .first()
    .click();
  await page.getByRole("dialog").waitFor();

  await page.goBack();

  await expect(heading(page, "Projects")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test.describe("a sheet in a narrow window", () => {
  let page: Page;

  test.beforeEach(async ({ visit }) => {
    page = await visit("/settings");
    await page.setViewportSize({ width: 390, height: 844 });
    await button(page, "Change your name").press("Enter");
    await expect(button(page, /^Save/)).toBeInViewport({ ratio: 1 });
  });

  async function dragTitleDown() {
    const { y } = await page.getByRole("dialog").getByRole("heading").boundingBox();
    await page.mouse.move(195, y + 20);
    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 10 });
    await page.mouse.up();
  }

  test("closes when its title is dragged down", async () => {
    await dragTitleDown();

    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("can't be dragged shut while it saves", async () => {
    await page.route("**/api", () => {});
    await button(page, /^Save/).click();

    await dragTitleDown();

    await expect(page.getByRole("textbox")).toBeInViewport({ ratio: 1 });
  });

  test("closes on a press above it", async () => {
    await page.mouse.click(195, 200);

    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("closes on Escape, and gives the focus back to its opener", async () => {
    await page.keyboard.press("Escape");

    await expect(button(page, "Change your name")).toBeFocused();
  });

  test("shrinks and scrolls when little room is left", async () => {
    await page.setViewportSize({ width: 390, height: 220 });

    await expect(button(page, "Dismiss")).toBeInViewport({ ratio: 1 });
    await button(page, /^Save/).scrollIntoViewIfNeeded();
    await expect(button(page, /^Save/)).toBeInViewport({ ratio: 1 });
  });
});
