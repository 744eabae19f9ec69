import { signIn } from "@/tests/browser/support/actions";
import type { Scene } from "@/tests/screenshots/scene";
import { holdBackTools } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const MARCO = { as: "marco@demo.test", path: "/inventory" };
const DANA = { as: "dana@demo.test", path: "/inventory" };
const LONG = "Milwaukee M18 FUEL 1-9/16 in SDS Max rotary hammer kit with ONE-KEY and HEPA vac";

const press = (page, name) => page.getByRole("button", { name }).first().click();
const untilTiles = (page) => page.getByText("Angle grinder").waitFor();

async function adminOfEmptyCompany() {
  return (await makeCompany(testBackend())).admin.email;
}

async function memberWithLongNames() {
  const company = await makeCompany(testBackend(), { name: LONG });
  const project = await company.addProject({ name: LONG });
  const held = { holderType: "project", holderId: project.id, photoKeys: [] };
  const stock = {
    amount: 125000,
    unit: LONG,
    reorderLevel: 1,
    comesBack: false,
    recentChangeIds: [],
  };
  await company.addTools([
    { ...held, name: LONG, serialNumber: "WWWW-4471-000123" },
    { ...held, name: "Anchors", stock },
    { name: "Shovel", photoKeys: [] },
  ]);
  return company.field.email;
}

export const scenes: Scene[] = [
  { name: "grid", ...MARCO, steps: untilTiles },
  { name: "admin", ...DANA, steps: untilTiles },
  {
    name: "filtered",
    ...MARCO,
    async steps(page) {
      await press(page, "Category");
      await page.getByRole("radio", { name: "Drills" }).click();
      await page.getByRole("searchbox", { name: "Search tools" }).fill("hammer");
    },
  },
  { name: "crew filter", ...MARCO, widths: [390], steps: (page) => press(page, "Crew") },
  {
    name: "low stock",
    ...DANA,
    path: "/inventory?lowStock=yes",
    widths: [320, 390],
    steps: (page) => page.getByText("2 tools").scrollIntoViewIfNeeded(),
  },
  {
    name: "picking",
    ...MARCO,
    async steps(page) {
      await page.getByRole("checkbox", { name: "With me" }).click();
      await press(page, "Select");
      await page.getByRole("checkbox", { name: "Circular saw" }).first().click();
    },
  },
  {
    name: "table",
    ...DANA,
    widths: [1280],
    async steps(page) {
      await page.getByRole("tab", { name: "Table" }).click();
      await press(page, "Sort by Moved");
    },
  },
  {
    name: "search corrected",
    ...MARCO,
    widths: [320, 390],
    steps: (page) => page.getByRole("searchbox").fill("hamer"),
  },
  {
    name: "search near miss",
    ...MARCO,
    widths: [320, 390],
    steps: (page) => page.getByRole("searchbox").fill("DW-4417"),
  },
  {
    name: "table in a narrow window",
    ...DANA,
    widths: [1280],
    async steps(page) {
      await page.setViewportSize({ width: 1000, height: 800 });
      await page.getByRole("tab", { name: "Table" }).click();
      await page.getByRole("row").nth(24).scrollIntoViewIfNeeded();
    },
  },
  {
    name: "no results",
    ...MARCO,
    widths: [320, 390],
    steps: (page) => page.getByRole("searchbox").fill("excavator"),
  },
  {
    name: "empty",
    as: adminOfEmptyCompany,
    path: "/inventory",
    steps: (page) => page.getByText("No tools yet").waitFor(),
  },
  {
    name: "long names",
    as: memberWithLongNames,
    widths: [320, 390],
    steps: (page) => page.getByText("Shovel").waitFor(),
  },
  {
    name: "offline",
    ...MARCO,
    widths: [320, 390],
    async steps(page) {
      await untilTiles(page);
      await page.locator("img").nth(3).waitFor();
      await page.context().setOffline(true);
      await page.getByText("No signal").waitFor();
    },
  },
  {
    name: "first load",
    widths: [320, 390],
    prepare: holdBackTools,
    async steps(page) {
      await signIn(page, await memberWithLongNames());
      await page.getByRole("progressbar", { name: "Tools loaded" }).waitFor();
    },
  },
];
