import { FREE_TOOL_LIMIT } from "@/domain/limits";
import { testBackend, times } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import {
  disk,
  fillIn,
  network,
  openAppAs,
  restartApp,
  scanner,
  screen,
  tap,
  waitFor,
} from "./support";
import { aCompanyWithASaw, openAddTool, photographAndName, storedTool } from "./support/tool-form";

const backend = testBackend();

test("acceptance 2: a tool added with a photo and a serial is in the grid and the feed", async () => {
  const company = await makeCompany(backend);
  await openAppAs(company.admin, { at: "add-tool" });

  await photographAndName("Hammer drill");
  await fillIn("Serial number", "DW-4471");
  await tap("Save tool");
  await tap("Back");

  expect(await screen.findByRole("button", { name: "Hammer drill" })).toHaveTextContent(/DW-4471/);
  await tap("Activity", "tab");
  expect(await screen.findByRole("link", { name: /Olga Marsh added it/ })).toHaveTextContent(
    /Hammer drill/,
  );
});

test("acceptance 5: tool 26 on the free plan opens Plan, and waits unsaved in its form", async () => {
  const company = await makeCompany(backend);
  await company.addTools(times(FREE_TOOL_LIMIT, () => ({ name: "Shovel" })));
  await openAddTool(company.admin);
  await photographAndName("Plate compactor");

  await tap("Save tool");

  expect(await screen.findByRole("heading", { name: "Plan" })).toBeOnTheScreen();
  await tap("Back");
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Plate compactor");
  expect(await company.list("tools")).toHaveLength(FREE_TOOL_LIMIT);
});

test("a code that another tool has shows that tool, with no signal", async () => {
  await openAddTool((await aCompanyWithASaw({ serialNumber: "AB-1" })).field);
  network.goOffline();

  await fillIn("Serial number", " ab-1 ");

  expect(await screen.findByText(/already has this serial number/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Circular saw" })).toBeOnTheScreen();
});

test("a tool is not saved until its taken code is changed", async () => {
  const company = await aCompanyWithASaw({ serialNumber: "AB-1" });
  await openAddTool(company.field);
  await photographAndName("Rotary laser");
  await fillIn("Serial number", "AB-1");

  await tap("Save tool");
  await fillIn("Serial number", "AB-2");
  await tap("Save tool");

  expect((await storedTool(company, "Rotary laser")).serialNumber).toBe("AB-2");
});

test("a code field can be scanned into", async () => {
  await openAppAs((await makeCompany(backend)).field, { at: "add-tool" });

  await tap("Scan tag code");
  await scanner.see("QR-0012", { frames: 3 });

  await waitFor(() => expect(screen.getByLabelText("Tag code")).toHaveDisplayValue("QR-0012"));
});

test("a form is back after the app was ended with its scanner open", async () => {
  await openAddTool((await aCompanyWithASaw()).field);
  await fillIn("Name", "Rotary laser");
  await tap("Scan serial number");

  await restartApp();

  expect(await screen.findByDisplayValue("Rotary laser")).toBeOnTheScreen();
});

test("the scanner closes once a code has been typed into it", async () => {
  await openAppAs((await makeCompany(backend)).field, { at: "add-tool" });
  await tap("Scan tag code");
  await tap("Type a code");
  await fillIn("Code", "QR-0012");

  await tap("Use this code");

  await waitFor(() => expect(screen.queryByText("Scan the tag code")).not.toBeOnTheScreen());
});

test("a scanned code is saved in the field that it was moved to", async () => {
  const company = await makeCompany(backend);
  await openAppAs(company.field, { at: "add-tool?code=0042" });
  await photographAndName("Rotary laser");

  await tap("Internal number", "tab");
  await tap("Save tool");

  const tool = await storedTool(company, "Rotary laser");
  expect(tool).toMatchObject({ internalNumber: "0042", tagCode: null });
});

test("a category and a project named with no signal are made once, for a row of like tools", async () => {
  const company = await aCompanyWithASaw();
  await openAddTool(company.field);
  network.goOffline();
  await photographAndName("Sump pump");
  await tap(/^Category,/);
  await tap("New category");
  await fillIn("Category name", "Pumps");
  await tap(/^Who has it,/);
  await tap("New project");
  await fillIn("Project name", "Dock Road");

  await tap("Save and add another");
  await screen.findByText("Photos · 0 of 5");
  await tap("Take photo");
  await screen.findByLabelText("View photo 1");
  await tap("Save tool");
  await screen.findByRole("heading", { name: "Sump pump" });
  network.goOnline();

  await waitFor(async () => expect(await company.list("tools")).toHaveLength(3));
  const [[pumps], [dockRoad]] = await Promise.all(["categories", "projects"].map(company.list));
  const placed = { categoryId: pumps.id, holderId: dockRoad.id };
  const added = (await company.list("tools")).filter(({ name }) => name === "Sump pump");
  expect([pumps.name, dockRoad.name]).toEqual(["Pumps", "Dock Road"]);
  expect(added).toMatchObject([placed, placed]);
});

test("a full disk says so, and the same form saves once there is room", async () => {
  const company = await makeCompany(backend);
  await openAppAs(company.field, { at: "add-tool" });
  await photographAndName("Rotary laser");
  disk.fillUp();

  await tap("Save tool");
  await screen.findByText(/space|storage/);
  disk.freeUp();
  await tap("Save tool");

  expect((await storedTool(company, "Rotary laser")).photoKeys).toHaveLength(1);
});

test("a tool refused for its code is added once the code is corrected", async () => {
  const company = await aCompanyWithASaw();
  await openAddTool(company.field);
  network.goOffline();
  await company.addTool({ name: "Grinder", internalNumber: "42" });
  await photographAndName("Rotary laser");
  await fillIn("Internal number", "42");
  await tap("Save tool");
  await tap("Back");
  network.goOnline();

  await tap(/needs you/);
  await tap("Change the code");
  await fillIn("Internal number", "43");
  await tap("Save tool");

  expect((await storedTool(company, "Rotary laser")).internalNumber).toBe("43");
});

test("closing a form with typed work asks first", async () => {
  await openAppAs((await makeCompany(backend)).field, { at: "add-tool" });
  await fillIn("Name", "Rotary laser");

  await tap("Close");
  await tap("Keep editing");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Rotary laser");
});
