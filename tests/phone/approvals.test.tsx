import { at, aTransfer } from "@/tests/support/builders";
import { uploadedPhotoBy } from "@/tests/support/uploaded-photo";
import { readRecord, sendRecord } from "@/tests/support/records";

import { fillIn, fireEvent, network, openAppAs, screen, tap } from "./support";
import { aJobSite } from "./support/hand-over";

/** The admin has Approvals open on Ana's request to move the drill to the clinic. */
async function anOpenRequest() {
  const site = await aJobSite({ fieldTransfersEnabled: false });
  const { backend, company, clinic, drill } = site;
  const fromAna = { toolId: drill.id, fromType: "member", fromId: company.field.id };
  const photoKeys = [await uploadedPhotoBy(company.field)];
  const asked = aTransfer({ ...fromAna, toId: clinic.id, photoKeys, capturedAt: at("08:00") });
  const request = await sendRecord(backend, company.field, asked);
  await openAppAs(company.admin, { at: "approvals" });
  await screen.findByText("Hammer drill");
  return { ...site, request };
}

test("a request is declined with the admin's reason", async () => {
  const { backend, request } = await anOpenRequest();

  await tap("Decline");
  await fillIn("Reason", "Needed at the yard");
  await tap("Decline request");

  await screen.findByText("Request declined");
  expect(await readRecord(backend, request)).toMatchObject({
    state: "declined",
    reason: "Needed at the yard",
  });
});

test("a request for a tool that has moved since is only added to history", async () => {
  const { backend, company, drill } = await anOpenRequest();
  const toAdmin = { toolId: drill.id, toType: "member", toId: company.admin.id };
  await sendRecord(backend, company.admin, aTransfer({ ...toAdmin, capturedAt: at("09:00") }));

  await screen.findByText("This tool has moved since");
  await tap("Add to history");

  await screen.findByText("Nothing to approve");
  expect((await company.readTool(drill.id)).holderId).toBe(company.admin.id);
});

test("the admin is told when an earlier transfer has taken a requested tool elsewhere", async () => {
  const { backend, company, drill } = await anOpenRequest();
  const toAdmin = { toolId: drill.id, toType: "member", toId: company.admin.id };

  await sendRecord(backend, company.admin, aTransfer({ ...toAdmin, capturedAt: at("07:30") }));

  expect(await screen.findByText("With you now. Confirming moves it again.")).toBeOnTheScreen();
});

test("the slower of two admins is told the other's answer", async () => {
  const { backend, company, request } = await anOpenRequest();
  const other = await company.addMember({ name: "Ben Okafor", role: "admin" });
  network.link.cut("firestore");
  await backend.call(other, "declineTransfer", { transferId: request.id, reason: "No" });

  await tap("Confirm");

  expect(
    await screen.findByText("Ben Okafor has already declined this request."),
  ).toBeOnTheScreen();
});

test("Confirm all moves every requested tool", async () => {
  const { backend, company, clinic } = await anOpenRequest();
  const saw = await company.addTool({ name: "Saw" });
  const photoKeys = [await uploadedPhotoBy(company.field)];
  await sendRecord(
    backend,
    company.field,
    aTransfer({ toolId: saw.id, toId: clinic.id, photoKeys }),
  );

  await tap("Confirm all");
  await tap("Confirm them");

  await screen.findByText("2 transfers confirmed");
  expect(await company.list("tools")).toMatchObject([
    { holderId: clinic.id },
    { holderId: clinic.id },
  ]);
});

test("one person's two requests for a tool are steps that are confirmed in order", async () => {
  const { backend, company, drill, request } = await anOpenRequest();
  const onToOlga = { toType: "member", toId: company.admin.id, capturedAt: at("09:00") } as const;
  const { toolId, fromType, fromId, photoKeys } = request;
  await sendRecord(
    backend,
    company.field,
    aTransfer({ toolId, fromType, fromId, photoKeys, ...onToOlga }),
  );
  await screen.findByText("Step 2 of 2");

  fireEvent.press(screen.getAllByRole("button", { name: "Confirm" })[0]!);
  await screen.findByText(/^1 request/);
  expect(await screen.findByText("Harbor Clinic → You")).toBeOnTheScreen();
  expect(screen.queryAllByText("This tool has moved since").length).toBe(0);
  await tap("Confirm");

  await screen.findByText("Nothing to approve");
  expect((await company.readTool(drill.id)).holderId).toBe(company.admin.id);
});

test("a requester withdraws an open request from its tool's page", async () => {
  const { backend, company, drill, request } = await anOpenRequest();
  await openAppAs(company.field, { at: `tools/${drill.id}` });

  await tap(/^You asked to move it to Harbor Clinic/);
  await tap("Withdraw request");

  expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
  expect((await readRecord(backend, request)).state).toBe("withdrawn");
});
