import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { aToolList } from "@/tests/support/import";

import { documentPicker, network, openAppAs, screen, shareSheet, tap, waitFor } from "./support";

const backend = testBackend();

async function pick(content) {
  documentPicker.willPick({ name: "tools.csv", content });
  await tap("Pick a CSV file");
}

async function openImportOf(content, companyFields = {}) {
  const company = await makeCompany(backend, companyFields);
  await openAppAs(company.admin, { at: "import" });
  await pick(content);
  return company;
}

test("acceptance 11: of 10 rows, 8 become tools and the 2 with no name are reported", async () => {
  const company = await openImportOf(`${aToolList(8)}\n,S-9\n,S-10`);

  await tap("Import 8 tools");

  expect(await screen.findByText("8 tools imported")).toBeOnTheScreen();
  expect(await screen.findAllByText("The name is missing.")).toHaveLength(2);
  expect(await company.list("tools")).toHaveLength(8);
});

test("a column that was left out can be given a field", async () => {
  await openImportOf("Name,Plate\nDrill,DW-1");

  await tap("Columns", "tab");
  await tap("Plate, Left out");
  await tap("Serial number", "radio");
  await tap("1 tool", "tab");

  expect(await screen.findByText("Serial DW-1")).toBeOnTheScreen();
});

test("skipped rows go to the share sheet", async () => {
  await openImportOf("Name,Serial\nDrill,A1\n,A2");

  await tap("1 skipped", "tab");
  await tap("Save skipped rows");

  await waitFor(() => expect(shareSheet.files[0]?.text).toContain("3,The name is missing.,,A2"));
});

test("an import past the free limit leads to Plan, and is still there on coming back", async () => {
  await openImportOf(aToolList(26));

  await tap("Import 26 tools");
  await screen.findByRole("heading", { name: "Plan" });
  await tap("Back");

  expect(await screen.findByRole("button", { name: "Import 26 tools" })).toBeOnTheScreen();
});

test("an import whose reply was lost goes in once when tried again", async () => {
  const company = await openImportOf(`Name\n${"Shovel\n".repeat(201)}`, { toolLimit: null });
  await screen.findByText("201 rows");
  void network.link.dropReplies({ only: "functions", after: "importRows" });
  await tap("Import 201 tools");
  await screen.findByText(/server is not answering/);

  network.link.restore();
  await tap("Import 1 tool");

  await screen.findByText("201 tools imported");
  expect(await company.countActiveTools()).toBe(201);
});

test("a file that was imported before has nothing to import", async () => {
  await openImportOf("Name\nShovel");
  await tap("Import 1 tool");
  await tap("Import another file");

  await pick("Name\nShovel");

  expect(
    await screen.findByText("The inventory already has everything in this file."),
  ).toBeOnTheScreen();
});
