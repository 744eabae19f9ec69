import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { uploadedPhotoBy } from "@/tests/support/uploaded-photo";

import { button, DESKTOP, downloadFrom, expect, test } from "./support/office";

async function anAdminWithAWelderOnSite() {
  const company = await makeCompany(testBackend());
  await company.addProject({ id: "clinic" });
  await company.addTool({
    name: "Welder",
    holderType: "project",
    holderId: "clinic",
    photoKeys: [await uploadedPhotoBy(company.admin)],
  });
  return company.admin;
}

test("a job opens to its tools, for the same days", async ({ openAppAs }) => {
  const path = "/reports?report=jobs&from=2027-01-05&to=2027-01-06";
  const page = await openAppAs(await anAdminWithAWelderOnSite(), { viewport: DESKTOP, path });

  await button(page, /^Harbor Clinic, Tool-days 2/).click();

  await expect(button(page, /^Welder, Tool-days 2/)).toBeVisible();
});

test("a place's sheet downloads as a PDF with its photos", async ({ openAppAs }) => {
  const path = "/reports?report=holders&holder=clinic";
  const page = await openAppAs(await anAdminWithAWelderOnSite(), { viewport: DESKTOP, path });

  const { name, text } = await downloadFrom(button(page, "Save PDF"));

  expect(name).toMatch(/^toolhand-who-has-what-harbor-clinic-.*\.pdf$/);
  expect(text).toContain("/DCTDecode");
});
