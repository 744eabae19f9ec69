import { fillIn, openAppAs, restartApp, screen, tap, waitFor } from "@/tests/phone/support";
import { aJobSite, outboxFiles } from "@/tests/phone/support/hand-over";
import { aTransfer } from "@/tests/support/builders";
import { sendRecord } from "@/tests/support/records";

const draftIsKept = () => waitFor(() => expect(outboxFiles("drafts")).toHaveLength(1));

test("a transfer with no photo yet comes back after a restart", async () => {
  await (await aJobSite()).openTransferForm();
  await tap("Harbor Clinic", "radio");
  await draftIsKept();

  await restartApp();

  expect(
    await screen.findByRole("radio", { name: "Harbor Clinic", checked: true }),
  ).toBeOnTheScreen();
});

test("a form whose change is undone leaves no draft", async () => {
  await (await aJobSite()).openTransferForm();
  await fillIn("Comment (optional)", "Cracked");
  await draftIsKept();

  await fillIn("Comment (optional)", "");

  await waitFor(() => expect(outboxFiles("drafts")).toEqual([]));
});

test("a decline's reason is there when its sheet is next opened", async () => {
  const { backend, company, clinic, drill } = await aJobSite({ fieldTransfersEnabled: false });
  await sendRecord(backend, company.field, aTransfer({ toolId: drill.id, toId: clinic.id }));
  await openAppAs(company.admin, { at: "approvals" });
  await tap("Decline");
  await fillIn("Reason", "Needed at the yard");
  await draftIsKept();

  await restartApp({ at: "approvals" });
  await tap("Decline");

  expect(await screen.findByDisplayValue("Needed at the yard")).toBeOnTheScreen();
});

test("an edit that came back after a restart leaves alone what changed meanwhile", async () => {
  const { backend, company, drill } = await aJobSite();
  await openAppAs(company.admin, { at: `tools/${drill.id}/edit` });
  await fillIn("Name", "Rotary hammer");
  await backend.call(company.admin, "editTool", { toolId: drill.id, changes: { brand: "Hilti" } });
  await restartApp();
  await screen.findByDisplayValue("Rotary hammer");

  await tap("Save changes");

  await screen.findByText("Changes saved");
  expect(await company.readTool(drill.id)).toMatchObject({ name: "Rotary hammer", brand: "Hilti" });
});

test("a note comes back after a restart", async () => {
  const { company, drill } = await aJobSite();
  await openAppAs(company.field, { at: `tools/${drill.id}/note` });
  await fillIn("Note", "Chuck sticks");
  await draftIsKept();

  await restartApp();

  expect(await screen.findByDisplayValue("Chuck sticks")).toBeOnTheScreen();
});
