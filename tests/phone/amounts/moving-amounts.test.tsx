import { amountAt } from "@/domain/stock/amounts";
import {
  fillIn,
  network,
  openAppAs,
  restartApp,
  screen,
  setPhoneLocale,
  tap,
} from "@/tests/phone/support";
import { aJobSite, handOverTo, queueIsEmpty, takePhoto } from "@/tests/phone/support/hand-over";
import { aStock, aTransfer } from "@/tests/support/builders";
import { sendRecord } from "@/tests/support/records";

/** Main yard has 10 cords, and Truck 4 has 4. */
async function aSiteWithCords(companyFields = {}) {
  const site = await aJobSite(companyFields);
  const { backend, company, clinic } = site;
  await company.addProject({ id: "yard", name: "Main yard", kind: "yard" });
  await company.addProject({ id: "truck", name: "Truck 4", kind: "vehicle" });
  const stock = aStock({ amount: 14, unit: "cords" });
  await company.addTool({
    id: "cords",
    name: "Cord",
    holderType: "project",
    holderId: "yard",
    stock,
  });
  const route = { fromType: "project", fromId: "yard", toId: "truck" };
  await sendRecord(backend, company.admin, aTransfer({ toolId: "cords", amount: 4, ...route }));

  return {
    ...site,
    async openWithNoSignal(at: string) {
      await openAppAs(company.field, { at });
      await screen.findAllByText(/Main yard/);
      await network.goOffline();
    },
    async amountsOnceSent() {
      await network.goOnline();
      await queueIsEmpty();
      const cords = await company.readTool("cords");
      const at = (id) => amountAt(cords, { type: "project", id });
      return { yard: at("yard"), truck: at("truck"), clinic: at(clinic.id) };
    },
  };
}

test("with no signal, a transfer moves some of an item and shows it at once", async () => {
  const { openWithNoSignal, amountsOnceSent } = await aSiteWithCords();
  await openWithNoSignal("tools/cords");
  await tap("Transfer", "button");

  await tap("One more of Cord");
  await handOverTo("Harbor Clinic");

  expect(await screen.findByLabelText("Main yard: 8 cords")).toBeOnTheScreen();
  expect(await amountsOnceSent()).toEqual({ yard: 8, truck: 4, clinic: 2 });
});

test("a load asks how many and from where", async () => {
  const { drill, openWithNoSignal, amountsOnceSent } = await aSiteWithCords();
  await openWithNoSignal(`transfer/cords,${drill.id}`);

  await tap(/From Main yard, which has 10/);
  await tap("4 cords", "radio");
  await fillIn("Amount of Cord", "3");
  await tap("Harbor Clinic", "radio");
  await takePhoto();
  await tap("Save 2 transfers");
  await screen.findByText(/2 transfers saved/);

  expect(await amountsOnceSent()).toEqual({ yard: 10, truck: 1, clinic: 3 });
});

test("the amount in a half-filled transfer survives a restart", async () => {
  const { openWithNoSignal } = await aSiteWithCords();
  await openWithNoSignal("transfer/cords");
  await fillIn("Amount of Cord", "7");
  await takePhoto();

  await restartApp();

  expect(await screen.findByDisplayValue("7")).toBeOnTheScreen();
});

test("taking more than is on record asks for a recount of that holder", async () => {
  const { openWithNoSignal, amountsOnceSent } = await aSiteWithCords();
  await openWithNoSignal("transfer/cords");
  await fillIn("Amount of Cord", "12");
  await handOverTo("Harbor Clinic");
  await screen.findByText("More was taken or used than was on record.");

  await tap("Recount");
  await fillIn("Amount", "1");
  await tap("Save");
  await screen.findByText("Stock updated");

  expect(await amountsOnceSent()).toEqual({ yard: 1, truck: 4, clinic: 12 });
});

test("Used comes off the holder that is picked", async () => {
  const { openWithNoSignal, amountsOnceSent } = await aSiteWithCords();
  await openWithNoSignal("tools/cords");

  await tap("Used");
  await tap("Where, Main yard");
  await tap("4 cords", "radio");
  await tap("Save");
  await screen.findByText("Stock updated");

  expect(await amountsOnceSent()).toEqual({ yard: 10, truck: 3, clinic: 0 });
});

test("a holder's page shows its own amount", async () => {
  const { company } = await aSiteWithCords();

  await openAppAs(company.field, { at: "projects/truck" });

  expect(await screen.findByText("4 cords")).toBeOnTheScreen();
});

test("a request moves nothing until it is confirmed", async () => {
  const { openWithNoSignal, amountsOnceSent } = await aSiteWithCords({
    fieldTransfersEnabled: false,
  });
  await openWithNoSignal("transfer/cords");
  await fillIn("Amount of Cord", "3");
  await tap("Harbor Clinic", "radio");
  await takePhoto();

  await tap("Request transfer");
  await screen.findByLabelText("Main yard: 10 cords");

  expect(await amountsOnceSent()).toEqual({ yard: 10, truck: 4, clinic: 0 });
  expect(await screen.findByText(/^3 cords · /)).toBeOnTheScreen();
});

test("an item can be changed to one that comes back", async () => {
  const { company } = await aSiteWithCords();
  await openAppAs(company.admin, { at: "tools/cords/edit" });

  await tap("Comes back");
  await tap("Save changes");

  await screen.findByText("Changes saved");
  expect((await company.readTool("cords")).stock).toMatchObject({ amount: 14, comesBack: true });
});

test("an amount is moved with no signal in Spanish", async () => {
  const { openWithNoSignal, amountsOnceSent } = await aSiteWithCords();
  setPhoneLocale("es", "MX");
  await openWithNoSignal("transfer/cords");
  await screen.findByText("De Main yard, que tiene 10");

  await tap("Uno más de Cord");
  await tap("Harbor Clinic", "radio");
  await tap("Tomar foto");
  await screen.findByRole("button", { name: "Ver foto 1", disabled: false });
  await tap("Guardar entrega");
  await screen.findByText("Entrega guardada");

  expect(await amountsOnceSent()).toEqual({ yard: 8, truck: 4, clinic: 2 });
});
