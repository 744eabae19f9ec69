import { button, downloadFrom, expect, test } from "./support/office";

test("Export downloads the tools as filtered", async ({ visit }) => {
  const page = await visit("/inventory?lowStock=yes");

  const { name, text } = await downloadFrom(button(page, "Export"));

  expect(name).toMatch(/^toolhand-inventory-.*\.csv$/);
  const [, ...rows] = text.trim().split("\r\n");
  expect(rows).toEqual([expect.stringContaining("Deck screws")]);
});

test("a field employee has no Export", async ({ openAppAs, company }) => {
  const page = await openAppAs(company.field);

  await button(page, "Select").waitFor();

  await expect(button(page, "Export")).toBeHidden();
});
