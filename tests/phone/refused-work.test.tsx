import { makeUser } from "@/tests/support/company";

import { fillIn, network, openAppAs, restartApp, screen, tap } from "./support";
import { aJobSite, handOverTo, outboxFiles, startTransferOf, takePhoto } from "./support/hand-over";

/** Ana has handed the drill to the clinic with no signal, and is back on Inventory. */
async function anUnsentTransfer() {
  const site = await aJobSite();
  await site.openTransferForm();
  await network.goOffline();
  await handOverTo("Harbor Clinic");
  await tap("Back");
  return site;
}

/** Ana has added a generator, serial GEN-7, with no signal, and is back on Inventory. */
async function anUnsentTool() {
  const site = await aJobSite();
  await openAppAs(site.company.field);
  await screen.findByText("Hammer drill");
  await network.goOffline();
  await tap("Add tool");
  await takePhoto();
  await fillIn("Name", "Generator");
  await fillIn("Serial number", "GEN-7");
  await tap("Save tool");
  await tap("Back");
  return site;
}

async function reconnectAndOpenRefusal() {
  await network.goOnline();
  await tap("1 item needs you");
}

const everythingIsSent = () => screen.findByText("Everything is sent");

test("a transfer refused for a retired tool goes through once the tool is restored", async () => {
  const { backend, company, clinic, drill } = await anUnsentTransfer();
  await backend.call(company.admin, "changeTools", {
    toolIds: [drill.id],
    change: { type: "retire", reason: "lost" },
  });
  await reconnectAndOpenRefusal();
  await screen.findByText("The office has retired this tool.");

  await backend.call(company.admin, "changeTools", {
    toolIds: [drill.id],
    change: { type: "restore" },
  });
  await tap("Try again");

  await everythingIsSent();
  expect((await company.readTool(drill.id)).holderId).toBe(clinic.id);
});

test("a corrected transfer keeps its photo and its time", async () => {
  const { company, clinic, judgedTransfers } = await anUnsentTransfer();
  await company.data.projects.doc(clinic.id).delete();
  await reconnectAndOpenRefusal();
  const [{ photoKeys, capturedAt }] = await judgedTransfers();

  await tap("Correct");
  await tap("Olga Marsh", "radio");
  await tap("Save transfer");

  await everythingIsSent();
  expect(await judgedTransfers(2)).toContainEqual(
    expect.objectContaining({ state: "applied", toId: company.admin.id, photoKeys, capturedAt }),
  );
});

test("work on a new tool whose code is taken moves to the existing tool", async () => {
  const { company, clinic } = await anUnsentTool();
  await startTransferOf("Generator");
  await handOverTo("Harbor Clinic");
  await tap("Back");
  const existing = await company.addTool({ name: "Honda 5 kW", serialNumber: "GEN-7" });
  await reconnectAndOpenRefusal();
  await screen.findByText(/^On hold until/);

  await tap("Use the existing tool");
  await tap("Yes, same tool");

  await everythingIsSent();
  expect((await company.readTool(existing.id)).holderId).toBe(clinic.id);
});

test("a new tool refused for the limit leads to Plan, and can be discarded with its photo", async () => {
  const { company } = await anUnsentTool();
  await company.fillWithTools(25);
  await reconnectAndOpenRefusal();

  await tap("See the plan");
  expect(await screen.findByRole("heading", { name: "Plan" })).toBeOnTheScreen();
  await tap("Back");
  await tap("Discard");
  await tap("Discard for good");

  await everythingIsSent();
  expect(outboxFiles("photos")).toEqual([]);
});

async function removedWithAnUnsentTransfer() {
  const { backend, company } = await anUnsentTransfer();
  await company.data.members.doc(company.field.id).update({ active: false });
  await makeUser(backend, { id: company.field.id, email: company.field.email });
  await network.goOnline();
  await screen.findByText("Create company");
}

test("a removed member who signs out is told of their unsent work first", async () => {
  await removedWithAnUnsentTransfer();

  await tap("Sign out");

  expect(await screen.findByText("1 item not sent yet")).toBeOnTheScreen();
});

test("a removed member's unsent work stays, with the reason, until they discard it", async () => {
  await removedWithAnUnsentTransfer();
  await restartApp({ at: "unsent-work" });

  expect(await screen.findByText("You were removed from the company")).toBeOnTheScreen();
  expect(screen.getByText("Hammer drill → Harbor Clinic")).toBeOnTheScreen();
  await tap("Discard");
  await tap("Discard for good");

  await screen.findByText("Nothing left");
  expect(outboxFiles("photos")).toEqual([]);
});
