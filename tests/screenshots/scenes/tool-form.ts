import { renderPicture } from "@/dev/demo/pictures/render";
import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { choosePhoto } from "@/tests/browser/support/actions";
import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const ADD = { as: "marco@demo.test", path: "/add-tool" };
const EDIT = { as: "dana@demo.test", path: "/tools/hammer-drill/edit" };

const button = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

async function adminAtTheLimit() {
  const company = await makeCompany(testBackend());
  await company.fillWithTools(FREE_TOOL_LIMIT);
  return company.admin.email;
}

export const scenes: Scene[] = [
  { name: "blank", ...ADD, steps: (page) => field(page, "Name").waitFor() },
  {
    name: "filled in",
    ...ADD,
    async steps(page) {
      const picture = await renderPicture(
        { subject: "circularSaw", brand: "Makita", backdrop: "brick", framing: "leaning" },
        1600,
      );
      await choosePhoto(button(page, "Take photo"), picture);
      await field(page, "Name").fill("Circular saw");
      await button(page, /^Category,/).click();
      await page.getByRole("radio", { name: "Saws" }).click();
      await button(page, /^Who has it,/).click();
      await page.getByRole("radio", { name: "New project" }).click();
      await field(page, "Project name").fill("Dock Road");
    },
  },
  { name: "category", ...ADD, steps: (page) => button(page, /^Category,/).click() },
  { name: "holder", ...ADD, steps: (page) => button(page, /^Who has it,/).click() },
  { name: "errors", ...ADD, steps: (page) => button(page, /^Save tool$/).click() },
  {
    name: "scanned code",
    ...ADD,
    path: "/add-tool?code=MK-77120",
    steps: (page) => page.getByRole("tab", { name: "Serial number" }).click(),
  },
  {
    name: "duplicate code",
    ...ADD,
    async steps(page) {
      await field(page, "Serial number").fill("dw-4471");
      await field(page, "Internal number").evaluate((input) =>
        input.scrollIntoView({ block: "center" }),
      );
    },
  },
  {
    name: "lookalike code",
    ...EDIT,
    async steps(page) {
      await field(page, "Internal number").fill("QR-0012");
      await button(page, "Save changes").click();
      await button(page, "Save anyway").waitFor();
    },
  },
  {
    name: "consumable",
    ...ADD,
    async steps(page) {
      await page.getByRole("switch", { name: "Counted item" }).click();
      await field(page, "Amount").fill("12");
      await page.getByText("shows as low stock").scrollIntoViewIfNeeded();
    },
  },
  {
    name: "plan full",
    ...ADD,
    as: adminAtTheLimit,
    steps: (page) => page.getByText("Your plan is full").waitFor(),
  },
  { name: "edit", ...EDIT, steps: (page) => field(page, "Name").waitFor() },
  {
    name: "edit offline",
    ...EDIT,
    async steps(page) {
      await field(page, "Name").fill("Hammer drill, 20 V");
      await page.context().setOffline(true);
      await button(page, "Save changes").click();
      await page.getByText("Changes can be saved once").waitFor();
    },
  },
  {
    name: "edit not allowed",
    ...EDIT,
    as: "marco@demo.test",
    steps: (page) => page.getByText("Ask an admin").waitFor(),
  },
];
