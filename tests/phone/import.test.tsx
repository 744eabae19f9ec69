import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { aToolList } from "@/tests/support/import";

import {
  documentPicker,
  network,
  openAppAs,
  restartApp,
  screen,
  shareSheet,
  tap,
  waitFor,
} from "./support";

const backend = testBackend();

async function pick(content) {
  documentPicker.willPick({ name: "tools.csv", content });
  await tap("Pick a file");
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

  await tap("Choices", "tab");
  await tap("Plate, Left out");
  await tap("Serial number", "radio");
  await tap("To import (1)", "tab");

  expect(await screen.findByText("Row 2 · DW-1")).toBeOnTheScreen();
});

test("a review is as it was left after a restart", async () => {
  await openImportOf(aToolList(3));
  await tap("Import row 3", "checkbox");
  await screen.findByRole("button", { name: "Import 2 tools" });

  await restartApp({ at: "import" });

  expect(await screen.findByRole("button", { name: "Import 2 tools" })).toBeOnTheScreen();
});

test("closing a review asks before it throws choices away", async () => {
  await openImportOf(aToolList(3));
  await tap("Import row 3", "checkbox");

  await tap("Pick another file");
  await tap("Discard");

  expect(await screen.findByRole("button", { name: "Pick a file" })).toBeOnTheScreen();
});

test("a new name comes in as what the admin says it is", async () => {
  const company = await openImportOf("Name,Location\nDrill,Old Blue");

  await tap("Choices", "tab");
  await tap("Old Blue, Job");
  await tap("Vehicle", "radio");
  await tap("Import 1 tool");

  await screen.findByText("1 tool imported");
  expect(await company.list("projects")).toContainEqual(
    expect.objectContaining({ name: "Old Blue", kind: "vehicle" }),
  );
});

test("a free company can try a long list with 25 tools", async () => {
  const company = await openImportOf(aToolList(30));

  await tap(/The free plan holds 25 tools/);
  await tap("Import 25 tools");

  await screen.findByText("25 tools imported");
  expect(await company.countActiveTools()).toBe(25);
});

test("skipped rows go to the share sheet", async () => {
  await openImportOf("Name,Serial\nDrill,A1\n,A2");

  await tap("Skipped (1)", "tab");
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
  const company = await openImportOf(`Name\n${"Shovel\n".repeat(251)}`, { toolLimit: null });
  await screen.findByText("251 rows");
  void network.link.dropReplies({ only: "functions", after: "importRows" });
  await tap("Import 251 tools");
  await screen.findByText(/server is not answering/);

  network.link.restore();
  await tap("Import 1 tool");

  await screen.findByText("251 tools imported");
  expect(await company.countActiveTools()).toBe(251);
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
