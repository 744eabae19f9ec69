import { Platform } from "react-native";

import { testBackend } from "@/tests/support/backend";
import { at, aTransfer } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

import { fireEvent, links, network, openAppAs, restartApp, screen, tap, within } from "./support";

const backend = testBackend();

/** Ana took the drill at 08:00, and left it at Harbor Clinic at 09:00. */
async function companyWithHistory() {
  const company = await makeCompany(backend);
  const ana = company.field;
  await company.addProject({ id: "clinic" });
  await company.addTools([
    { id: "drill", photoKeys: [photoBy(ana)] },
    { id: "saw", name: "Mitre saw" },
  ]);
  await sendRecord(backend, ana, aTransfer({ toType: "member", toId: ana.id }));
  await sendRecord(
    backend,
    ana,
    aTransfer({
      capturedAt: at("09:00"),
      fromType: "member",
      fromId: ana.id,
      toId: "clinic",
      photoKeys: [photoBy(ana), photoBy(ana)],
      lat: 47.6,
      lng: -122.3,
    }),
  );
  return company;
}

test("the photo viewer pages through a hand-over's photos", async () => {
  const company = await makeCompany(backend);
  await company.addTool({ id: "drill" });
  const photoKeys = [photoBy(company.field), photoBy(company.field)];
  await sendRecord(
    backend,
    company.field,
    aTransfer({ toType: "member", toId: company.field.id, photoKeys }),
  );
  await openAppAs(company.admin, { at: "tools/drill" });

  await tap("Condition photo 1");
  await tap("Next photo");

  expect(await screen.findByRole("img", { name: "photo 2 of 2" })).toBeOnTheScreen();
});

test("comparing steps from the tool's own photos to each later hand-over", async () => {
  const company = await companyWithHistory();
  await openAppAs(company.admin, { at: "tools/drill" });
  const [, ofTheFirst] = await screen.findAllByRole("button", { name: "Compare photos" });
  const pane = async (side) => within(await screen.findByLabelText(side));

  fireEvent.press(ofTheFirst);
  expect((await pane("Before")).getByText("The tool's own photos")).toBeOnTheScreen();
  await tap("Later hand-over");

  expect((await pane("Before")).getByText("Unassigned → Ana Reyes")).toBeOnTheScreen();
  expect((await pane("After")).getByText("Ana Reyes → Harbor Clinic")).toBeOnTheScreen();
});

test("a transfer's place opens in the phone's own maps app", async () => {
  const company = await companyWithHistory();
  await openAppAs(company.admin, { at: "tools/drill" });

  await tap("Map");

  const search = Platform.select({ ios: "https://maps.apple.com/", android: "geo:0,0" });
  expect(links.opened).toEqual([`${search}?q=47.600000%2C-122.300000`]);
});

test("with no signal, a history opened before shows and one never opened says so", async () => {
  const company = await companyWithHistory();
  await openAppAs(company.admin, { at: "tools/drill" });
  await screen.findByText("Ana Reyes → Harbor Clinic");

  network.goOffline();
  await restartApp({ at: "tools/drill" });

  expect(await screen.findByText("Ana Reyes → Harbor Clinic")).toBeOnTheScreen();
  await tap("Back");
  await tap("Mitre saw");
  expect(await screen.findByText("This history isn't on this device")).toBeOnTheScreen();
});

test("with no signal, a kept history says that the tool has moved since", async () => {
  const company = await companyWithHistory();
  await openAppAs(company.admin, { at: "tools/saw" });
  await screen.findByText("No transfers yet");
  await tap("Back");
  const toAna = { toolId: "saw", toType: "member", toId: company.field.id };
  await sendRecord(backend, company.field, aTransfer(toAna));
  await screen.findByText("Ana Reyes");
  network.goOffline();

  await tap("Mitre saw");

  expect(await screen.findByText("Some transfers need a signal")).toBeOnTheScreen();
  expect(screen.queryAllByText("No transfers yet").length).toBe(0);
});

test("a requester sees who declined the request, and why", async () => {
  const company = await makeCompany(backend, { fieldTransfersEnabled: false });
  await company.addTool({ id: "drill" });
  const request = await sendRecord(
    backend,
    company.field,
    aTransfer({ toType: "member", toId: company.field.id }),
  );
  await openAppAs(company.field, { at: "tools/drill" });
  await screen.findByText("Awaiting approval");

  await backend.call(company.admin, "declineTransfer", {
    transferId: request.id,
    reason: "It is booked all week.",
  });

  expect(await screen.findByText("Declined by Olga Marsh")).toBeOnTheScreen();
  expect(screen.getByText("It is booked all week.")).toBeOnTheScreen();
});

test("with no signal, an empty kept history says since when it may be out of date", async () => {
  const company = await companyWithHistory();
  await openAppAs(company.admin, { at: "tools/saw" });
  await tap("Notes");
  await screen.findByText("No notes yet");
  await network.goOffline();

  await restartApp({ at: "tools/saw" });
  await tap("Notes");

  expect(await screen.findByText(/^Last updated: Today/)).toBeOnTheScreen();
  expect(screen.queryAllByText("No notes yet").length).toBe(0);
});
