import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { button, downloadFrom, expect, test } from "./support/office";

test("Export downloads the tools as filtered", async ({ visit }) => {
  const page = await visit("/inventory?lowStock=yes");

  const { name, text } = await downloadFrom(button(page, "Export"));

  expect(name).toMatch(/^toolhand-inventory-.*\.csv$/);
  const [, ...rows] = text.trim().split("\r\n");
  expect(rows).toEqual([expect.stringContaining("Deck screws")]);
});

for (const [choice, names] of [
  ["Only the tools shown", ["Auger"]],
  ["Include 1 retired tool", ["Auger", "Welder"]],
] as const) {
  test(`Export asks about retired tools, and “${choice}” gives that`, async ({ openAppAs }) => {
    const backend = testBackend();
    const company = await makeCompany(backend);
    await company.addTools([{ name: "Auger" }, { id: "welder", name: "Welder" }]);
    await backend.call(company.admin, "changeTools", {
      toolIds: ["welder"],
      change: { type: "retire", reason: "sold" },
    });
    const page = await openAppAs(company.admin);
    await button(page, "Export").click();

    const { text } = await downloadFrom(page.getByRole("button", { name: choice }));

    const [, ...rows] = text.trim().split("\r\n");
    expect(rows).toEqual(names.map((name) => expect.stringContaining(name)));
  });
}

test("a field employee has no Export", async ({ openAppAs, company }) => {
  const page = await openAppAs(company.field);

  await button(page, "Select").waitFor();

  await expect(button(page, "Export")).toBeHidden();
});
