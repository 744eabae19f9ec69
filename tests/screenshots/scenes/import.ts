import { readFileSync } from "node:fs";

import type { Scene } from "@/tests/screenshots/scene";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

const TOOL_LIST = readFileSync("dev/demo/tool-list.csv");
const UNCLEAR_LIST = `Tool,Where,Status,Bought,Colour
Band saw,Truck 4,Broken,03/02/2026,Red
Rotary laser,Chuy Hernández,Stolen,,
${"Shovel,2412 Mercy Hospital,OK,,\n".repeat(30)}`;
const newAdmin = async () => (await makeCompany(testBackend(), { toolLimit: null })).admin.email;
const screen = { as: "dana@demo.test", path: "/import" };

async function pick(page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Pick a file" }).click();
  await (await chooser).setFiles({ name: "Tool list 2026.csv", mimeType: "text/csv", buffer });
}

const previewTab = (name) => async (page) => {
  await pick(page, TOOL_LIST);
  await page.getByRole("tab", { name }).click();
};

export const scenes: Scene[] = [
  { ...screen, name: "pick a file" },
  { ...screen, name: "preview", steps: previewTab("To import (6)") },
  { ...screen, name: "skipped rows", steps: previewTab("Skipped (2)") },
  {
    ...screen,
    as: async () => (await makeCompany(testBackend())).admin.email,
    name: "choices",
    async steps(page) {
      await pick(page, Buffer.from(UNCLEAR_LIST));
      await page.getByRole("tab").last().click();
    },
  },
  {
    ...screen,
    name: "a workbook after a reload",
    async steps(page) {
      await pick(page, readFileSync("tests/domain/import/saved-by-libreoffice.xlsx"));
      await page.getByText("Sheet: Tools").waitFor();
      await page.reload();
      await page.getByRole("button", { name: "Import 2 tools" }).waitFor();
    },
  },
  {
    ...screen,
    name: "a damaged workbook",
    async steps(page) {
      await pick(page, Buffer.from("504b0304", "hex"));
      await page.getByText("That file wasn't read").waitFor();
    },
  },
  {
    ...screen,
    as: newAdmin,
    name: "done",
    async steps(page) {
      // Every width uses the same company, where the same list again would add nothing.
      const { width } = page.viewportSize();
      await pick(page, Buffer.from(`Name,Model\nShovel,S${width}\nRake,R${width}\n,R2`));
      await page.getByRole("button", { name: "Import 2 tools" }).click();
      await page.getByRole("heading", { name: "2 tools imported" }).waitFor();
    },
  },
];
