import type { Page } from "@playwright/test";

import { testBackend, times } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { button, downloadFrom, expect, heading, test } from "./support/office";

const TABLE = "/inventory?view=table";
const NAMES_FROM_Z = ["Hammer drill", "Deck screws", "Circular saw"];

const rowsOf = (page: Page) => page.getByRole("row").filter({ has: page.getByRole("cell") });

test("the sort survives a reload", async ({ visit }) => {
  const page = await visit(TABLE);
  await button(page, "Sort by Tool").click();
  await expect(page).toHaveURL(`${TABLE}&sort=name`);
  await button(page, "Sort by Tool").click();
  await expect(page).toHaveURL(`${TABLE}&sort=name&order=descending`);

  await page.reload();

  await expect(rowsOf(page)).toContainText(NAMES_FROM_Z);
});

test("an export is in the table's order", async ({ visit }) => {
  const page = await visit(`${TABLE}&sort=name&order=descending`);

  const { text } = await downloadFrom(button(page, "Export"));

  const [, ...lines] = text.trim().split("\r\n");
  expect(lines).toEqual(NAMES_FROM_Z.map((name) => expect.stringContaining(name)));
});

test("a row is a link to its tool", async ({ visit }) => {
  const page = await visit(TABLE);

  const link = page.getByRole("link", { name: "Hammer drill" });

  await expect(link).toHaveAttribute("href", "/tools/drill");
});

test("a click anywhere in a row opens its tool", async ({ visit }) => {
  const page = await visit(TABLE);

  await rowsOf(page).filter({ hasText: "Hammer drill" }).click();

  await expect(heading(page, "Hammer drill")).toBeVisible();
});

test("while tools are being picked, a click on a row picks it", async ({ visit }) => {
  const page = await visit(TABLE);
  await button(page, "Select").click();

  await rowsOf(page).filter({ hasText: "Hammer drill" }).click();

  await expect(page.getByRole("checkbox", { name: "Hammer drill" })).toBeChecked();
});

test.describe("with 40 tools in the narrowest window that has a table", () => {
  const NAME = "Cordless reciprocating saw, brushless";
  let page: Page;

  test.beforeEach(async ({ openAppAs }) => {
    const company = await makeCompany(testBackend());
    await company.addTools(times(40, () => ({ name: NAME })));
    page = await openAppAs(company.field, { viewport: { width: 1000, height: 800 }, path: TABLE });
  });

  test("a long name is shown whole", async () => {
    const hiddenPixels = await page
      .getByText(NAME)
      .first()
      .evaluate(
        (name) => name.scrollWidth - name.clientWidth + name.scrollHeight - name.clientHeight,
      );

    expect(hiddenPixels).toBe(0);
  });

  test("the headings stay in view at the last row", async () => {
    await rowsOf(page).nth(39).scrollIntoViewIfNeeded();

    await expect(button(page, "Sort by Status")).toBeInViewport();
  });
});
