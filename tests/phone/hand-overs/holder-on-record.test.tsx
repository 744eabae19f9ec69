import { network, openAppAs, screen, tap } from "@/tests/phone/support";
import {
  aJobSite,
  formIsClosed,
  handOverTo,
  queueIsEmpty,
  startTransferOf,
  takePhoto,
} from "@/tests/phone/support/hand-over";
import { at, aTransfer } from "@/tests/support/builders";
import { sendRecord } from "@/tests/support/records";

test("a phone that missed a move can hand the tool back to the holder that it knows of", async () => {
  const { backend, company, clinic, drill, openTransferForm } = await aJobSite();
  await openTransferForm();
  await network.goOffline();
  await sendRecord(backend, company.admin, aTransfer({ toolId: drill.id, toId: clinic.id }));

  await tap("Someone or somewhere else");
  await tap(/Holder on record/);
  await takePhoto();
  await tap("Save transfer");
  await formIsClosed();
  await network.goOnline();

  await queueIsEmpty();
  expect((await company.readTool(drill.id))?.holderId).toBe(company.field.id);
  expect(await screen.findByText("To you")).toBeOnTheScreen();
});

test("one hand-over brings a tool back from repair to the holder that it had", async () => {
  const { company, clinic } = await aJobSite();
  const saw = await company.addTool({
    name: "Saw",
    holderType: "project",
    holderId: clinic.id,
    inServiceSince: at("07:00"),
  });
  await openAppAs(company.field);
  await startTransferOf("Saw");

  await handOverTo("Harbor Clinic");

  await queueIsEmpty();
  expect(await company.readTool(saw.id)).toMatchObject({ status: "assigned", holderId: clinic.id });
});
