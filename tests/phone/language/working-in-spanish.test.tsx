import {
  act,
  backgroundTask,
  launchWithNoWindow,
  network,
  notifications,
  permissions,
  openAppAs,
  scanner,
  screen,
  setPhoneLocale,
  tap,
} from "@/tests/phone/support";
import { aJobSite, handOverTo, queueIsEmpty } from "@/tests/phone/support/hand-over";

test("a tool is scanned, handed over with no signal and sent, all in Spanish", async () => {
  const { company, clinic, judgedTransfers } = await aJobSite();
  const saw = await company.addTool({ name: "Sierra", tagCode: "QR-0012" });
  setPhoneLocale("es", "MX");
  await openAppAs(company.field);
  await screen.findByText("Sierra");
  await network.goOffline();

  await tap("Escanear");
  await scanner.see("QR-0012");
  await tap("Entregar", "button");
  await tap("Harbor Clinic", "radio");
  await tap("Tomar foto");
  await screen.findByRole("button", { name: "Ver foto 1", disabled: false });
  await tap("Guardar entrega");
  await screen.findByText("Entrega guardada");
  await network.goOnline();

  await queueIsEmpty();
  expect(await judgedTransfers()).toMatchObject([
    { toolId: saw.id, toId: clinic.id, state: "applied", photoKeys: [expect.any(String)] },
  ]);
});

test("a refusal that arrived in English is shown in Spanish after a change of language", async () => {
  const { backend, company, drill, openTransferForm } = await aJobSite();
  await openTransferForm();
  await network.goOffline();
  await handOverTo("Harbor Clinic");
  await tap("Back");
  await backend.call(company.admin, "changeTools", {
    toolIds: [drill.id],
    change: { type: "retire", reason: "lost" },
  });
  await network.goOnline();
  await tap("1 item needs you");
  await screen.findByText("The office has retired this tool.");

  await act(async () => setPhoneLocale("es", "MX"));

  expect(await screen.findByText("La oficina dio de baja esta herramienta.")).toBeOnTheScreen();
});

test("a reminder that is set with no window open is in the phone's language", async () => {
  permissions.notifications.grant();
  const { openTransferForm } = await aJobSite();
  await openTransferForm();
  await network.goOffline();
  await handOverTo("Harbor Clinic");
  await launchWithNoWindow();
  setPhoneLocale("es", "MX");

  await backgroundTask.run();

  expect(notifications.scheduled()).toMatchObject([{ title: "Queda trabajo en este teléfono" }]);
});
