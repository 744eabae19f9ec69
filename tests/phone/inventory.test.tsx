import * as toolPress from "@/components/inventory/use-tool-press";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { act, fillIn, fireEvent, openAppAs, screen, shareSheet, tap, waitFor } from "./support";

const backend = testBackend();

async function aCompanyWithDrillsAndSaws() {
  const company = await makeCompany(backend);
  const drills = await company.addCategory({ name: "Drills" });
  const saws = await company.addCategory({ name: "Saws" });
  const withAna = { holderType: "member", holderId: company.field.id };
  const tools = await company.addTools([
    { name: "Hammer drill", categoryId: drills.id, ...withAna },
    { name: "Impact driver", categoryId: drills.id },
    { name: "Hammer band saw", categoryId: saws.id },
    { name: "Circular saw", categoryId: saws.id, tagCode: "QR-0012", ...withAna },
  ]);
  return { ...company, tools };
}

const namesShown = (tools) =>
  tools.map(({ name }) => name).filter((name) => screen.queryByText(name));

test("acceptance 9: a category and a search word show only the tools that match both", async () => {
  const company = await aCompanyWithDrillsAndSaws();
  await openAppAs(company.field);

  await tap("Category");
  await tap("Drills");
  await fillIn("Search tools", "hammer");

  await screen.findByText("1 tool");
  expect(namesShown(company.tools)).toEqual(["Hammer drill"]);
});

test("a chip is still on after a visit to another tab", async () => {
  await openAppAs((await aCompanyWithDrillsAndSaws()).field);
  await tap("Category");
  await tap("Drills");

  await tap("Projects");
  await tap("Inventory");

  expect(await screen.findByLabelText("Category, Drills")).toBeOnTheScreen();
});

test("a keyboard-style scanner's Enter opens the tool with that code", async () => {
  await openAppAs((await aCompanyWithDrillsAndSaws()).field);
  const box = await screen.findByLabelText("Search tools");

  await act(async () => fireEvent(box, "submitEditing", { nativeEvent: { text: "qr-0012" } }));

  expect(await screen.findByRole("heading", { name: "Circular saw" })).toBeOnTheScreen();
});

test("all the tools that a count shows can be picked for one transfer", async () => {
  const company = await aCompanyWithDrillsAndSaws();
  await openAppAs(company.field);
  await tap("2 With me");

  await act(async () => fireEvent(screen.getByText("Hammer drill"), "longPress"));
  await tap("Select all shown");
  await tap("Transfer 2 tools");

  await tap(/See all/);
  await screen.findByText("Circular saw");
  expect(namesShown(company.tools)).toEqual(["Hammer drill", "Circular saw"]);
});

test("an admin's export holds the tools as filtered", async () => {
  const company = await aCompanyWithDrillsAndSaws();
  await openAppAs(company.admin);
  await fillIn("Search tools", "hammer");

  await tap("Export");

  await waitFor(() => expect(shareSheet.files).toHaveLength(1));
  const exported = company.tools.filter(({ name }) => shareSheet.files[0].text.includes(name));
  expect(exported.map(({ name }) => name)).toEqual(["Hammer drill", "Hammer band saw"]);
});

test("when one tool changes, only its tile renders again", async () => {
  const company = await aCompanyWithDrillsAndSaws();
  // A tile calls this hook each time it renders.
  const tileRenders = jest.spyOn(toolPress, "useToolPress");
  await openAppAs(company.field);
  await screen.findByText("Impact driver");
  tileRenders.mockClear();

  await backend.call(company.admin, "editTool", {
    toolId: company.tools[1].id,
    changes: { internalNumber: "42" },
  });

  await screen.findByText("No. 42");
  expect(tileRenders.mock.calls.map(([{ tool }]) => tool.name)).toEqual(["Impact driver"]);
});
