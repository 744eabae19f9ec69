import { phoneDevice } from "@/device/phone/phone-device";
import { mirrorFolder } from "@/sync/folders";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { giveSeats } from "@/tests/support/invites";

import {
  act,
  closeApp,
  disk,
  fillIn,
  fireEvent,
  network,
  openApp,
  openAppAs,
  screen,
  tap,
  waitFor,
} from "./support";

const backend = testBackend();

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

async function turnOffFieldTransfers() {
  const control = await screen.findByLabelText("Field transfers");
  await act(async () => fireEvent(control, "valueChange", false));
}

test("a field employee's settings leave out what only admins may use", async () => {
  await openAppAs(company.field, { at: "settings" });
  await screen.findByText("Sign out");

  expect(
    screen.queryAllByText(/Company name|Field transfers|Categories|Import tools|Support desk/),
  ).toHaveLength(0);
});

test("a member changes their own name", async () => {
  await openAppAs(company.field, { at: "settings" });

  await tap("Change your name");
  await fillIn("Your name", "Ana Cole");
  await tap("Save");

  expect(await screen.findByRole("heading", { name: "Ana Cole" })).toBeOnTheScreen();
});

test("an admin turns field transfers off", async () => {
  await openAppAs(company.admin, { at: "settings" });

  await turnOffFieldTransfers();

  await waitFor(async () => expect((await company.read()).fieldTransfersEnabled).toBe(false));
});

test("with no signal the switch says so and goes back", async () => {
  await openAppAs(company.admin, { at: "settings" });
  network.goOffline();

  await turnOffFieldTransfers();

  await screen.findByText(/This needs a connection/);
  expect(screen.getByText("Crew hand tools over freely.")).toBeOnTheScreen();
});

test("deleting a category says what becomes of its tools", async () => {
  const drills = await company.addCategory({ name: "Drills" });
  await company.addTools([{ categoryId: drills.id }, { categoryId: drills.id }]);
  await openAppAs(company.admin, { at: "categories" });

  await tap("Merge or delete Drills");
  await tap("Delete");
  await screen.findByText("Its 2 tools will stay in the inventory, with no category.");
  await tap("Delete category");

  expect(await screen.findByText("No categories")).toBeOnTheScreen();
});

async function saveANoteOffline() {
  const tool = await company.addTool();
  await openAppAs(company.field, { at: `tools/${tool.id}` });
  await tap("Add note");
  network.goOffline();
  await fillIn("Note", "Chuck sticks.");
  await tap("Save note");
  await tap("Back");
}

test("signing out warns of unsent work also while the company is still loading", async () => {
  await saveANoteOffline();
  await closeApp();
  await phoneDevice.files.removeFolder(
    mirrorFolder({ userId: company.field.id, companyId: company.id }),
  );
  await openApp();

  await tap("Sign out");

  expect(await screen.findByText("1 item not sent yet")).toBeOnTheScreen();
});

test("signing out warns of unsent work", async () => {
  await saveANoteOffline();

  await tap("Settings");
  await tap("Sign out");

  expect(await screen.findByText("1 item not sent yet")).toBeOnTheScreen();
});

test("deleting an account leaves none of its files on the phone", async () => {
  await openAppAs(company.field, { at: "settings" });

  await tap("Delete account");
  await tap("Delete my account");
  await tap("Delete for good");

  await screen.findByText("Your account is deleted");
  expect(disk.documents()).toEqual([]);
});

test("the last admin of a crew is sent to name another", async () => {
  await openAppAs(company.admin, { at: "delete-account" });

  await tap("Go to Crew");

  expect(await screen.findByRole("heading", { name: "Crew" })).toBeOnTheScreen();
});

test("an admin who is alone deletes the company by typing its name", async () => {
  await backend.call(company.admin, "removeMember", { memberId: company.field.id });
  await openAppAs(company.admin, { at: "delete-account" });

  await fillIn("Company name", "acme builders");
  await tap("Delete company and account");
  await tap("Delete for good");

  await screen.findByRole("heading", { name: "Sign in" });
  expect(await company.read()).toBeUndefined();
});

test("deleting a company on Pro warns that the subscription runs on", async () => {
  await backend.call(company.admin, "removeMember", { memberId: company.field.id });
  await giveSeats(company, 3);

  await openAppAs(company.admin, { at: "delete-account" });

  expect(await screen.findByText("Pro is still running")).toBeOnTheScreen();
});
