import { testBackend } from "@/tests/support/backend";

import { fillIn, network, openAppAs, screen, tap } from "./support";
import { aCompanyWithASaw, openAddTool, photographAndName, storedTool } from "./support/tool-form";

const TIME_FOR_A_SHEET_MS = 1500;

const backend = testBackend();

test("an edit leaves alone what someone else changed meanwhile", async () => {
  const { saw, ...company } = await aCompanyWithASaw();
  await openAppAs(company.admin, { at: `tools/${saw.id}/edit` });
  await fillIn("Name", "Track saw");
  await backend.call(company.admin, "editTool", { toolId: saw.id, changes: { brand: "Makita" } });

  await tap("Save changes");

  await screen.findByText("Changes saved");
  expect(await company.readTool(saw.id)).toMatchObject({ name: "Track saw", brand: "Makita" });
});

test("an edit that is being saved is not offered for discarding", async () => {
  const { saw, admin } = await aCompanyWithASaw();
  await openAppAs(admin, { at: `tools/${saw.id}/edit` });
  await fillIn("Name", "Track saw");
  network.link.hang("functions");
  await tap("Save changes");
  await screen.findByRole("button", { name: "Save changes", busy: true });

  await tap("Close");

  const question = screen.findByText("Discard your changes?", {}, { timeout: TIME_FOR_A_SHEET_MS });
  await expect(question.then(() => "asked")).rejects.toThrow("Unable to find");
});

test("an edit of a tool that hasn't synced says so", async () => {
  await openAddTool((await aCompanyWithASaw()).field);
  network.goOffline();
  await photographAndName("Rotary lazer");
  await tap("Save tool");
  await tap("More");
  await tap("Edit");
  await fillIn("Name", "Rotary laser");

  await tap("Save changes");

  expect(await screen.findByText(/hasn't synced yet/)).toBeOnTheScreen();
});

test("an edit with no signal says so, and is saved with its photo once there is signal", async () => {
  const company = await aCompanyWithASaw();
  await openAppAs(company.admin, { at: `tools/${company.saw.id}/edit` });
  await photographAndName("Track saw");
  network.goOffline();

  await tap("Save changes");
  await screen.findByText(/needs a connection/);
  network.goOnline();
  await tap("Save changes");

  expect((await storedTool(company, "Track saw")).photoKeys).toHaveLength(1);
});
