import { type Scene, withNewUserEachTime } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { importFile } from "@/tests/support/importing";

const FIRST_LIST = `Tool #,Name,Qty,Cost,Location,Status
T-1018,Rotary laser,1,$980,Mill Street,OK
T-1044,Cut-off saw,1,"$1,099",Truck 4,OK
T-1050,Level 48 in,1,$65,Truck 4,OK`;
const SECOND_LIST = `Tool #,Name,Qty,Cost,Location,Status
T-1018,Rotary laser,1,"$1,240",Main yard,OK
T-1044,Cut-off saw,1,"$1,099",Truck 4,Broken
T-1050,Level 48 in,1,$65,Truck 4,OK
,"Cord, 50 ft",14,$42,Main yard,OK`;

async function adminWhoHasImported(lists = [FIRST_LIST]) {
  const backend = testBackend();
  const company = await makeCompany(backend);
  for (const list of lists) await importFile(backend, company, list);
  return company.admin.email;
}

const screen = { as: adminWhoHasImported, path: "/import" };
const button = (page, name) => page.getByRole("button", { name, exact: true });

async function pickSecondList(page) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Pick a file").click();
  const file = {
    name: "Tool list 2027.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(SECOND_LIST),
  };
  await (await chooser).setFiles(file);
  await button(page, "Add 1 and update 2").waitFor();
}

export const scenes: Scene[] = [
  { ...screen, name: "changed rows", steps: pickSecondList },
  {
    name: "history",
    as: () => adminWhoHasImported([FIRST_LIST, SECOND_LIST]),
    async steps(page) {
      await page.getByText("Rotary laser").click();
      await page.getByText("Imported from").scrollIntoViewIfNeeded();
    },
  },
  ...withNewUserEachTime(adminWhoHasImported, {
    ...screen,
    name: "updated",
    async steps(page) {
      await pickSecondList(page);
      await button(page, "Add 1 and update 2").click();
      await button(page, "Undo").waitFor();
    },
  }),
  ...withNewUserEachTime(adminWhoHasImported, {
    ...screen,
    name: "recent imports",
    async steps(page) {
      await pickSecondList(page);
      for (const name of ["Add 1 and update 2", "Undo", "Undo the import"]) {
        await button(page, name).click();
      }
      await page.getByRole("heading", { name: "Import undone" }).waitFor();
      await button(page, "Import another file").click();
      await button(page, "Undo").scrollIntoViewIfNeeded();
    },
  }),
];
