import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { button, downloadFrom, expect, heading, test } from "./support/office";

const path = "/tags/TH-90042";

async function aCompanyWithALabelledWelder() {
  const company = await makeCompany(testBackend());
  await company.addTool({ id: "welder", name: "Welder", tagCode: "TH-90042" });
  return company;
}

test("blank labels download as a PDF", async ({ visit }) => {
  const page = await visit("/labels");
  await button(page, /^Blank labels/).click();

  const { name, text } = await downloadFrom(button(page, "Make the PDF"));

  expect(name).toMatch(/^toolhand-labels-.*\.pdf$/);
  expect(text).toMatch(/^%PDF-.*%%EOF\n$/s);
});

test("a blank label's link opens its tool after sign-in", async ({ openAppAs }) => {
  const { field } = await aCompanyWithALabelledWelder();

  const page = await openAppAs(field, { path });

  await expect(page).toHaveURL("/tools/welder");
  await expect(page).toHaveTitle("Welder · Toolhand");
});

test("a label's link shows another company nothing of the tool", async ({ visit }) => {
  await aCompanyWithALabelledWelder();

  const page = await visit(path);

  await expect(heading(page, "No tool has this code")).toBeVisible();
  await expect(page.getByText("Welder")).toBeHidden();
});
