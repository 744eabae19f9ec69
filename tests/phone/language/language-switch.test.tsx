import {
  act,
  fillIn,
  network,
  openApp,
  openAppAs,
  restartApp,
  screen,
  setPhoneLocale,
  tap,
} from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";
import { heading } from "@/tests/phone/support/scan";
import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { giveSeats, makeInvitee } from "@/tests/support/invites";

test("the app starts in the phone's language", async () => {
  setPhoneLocale("es", "MX");

  await openApp();

  expect(await heading("Iniciar sesión")).toBeOnTheScreen();
});

test("the app follows a change of the phone's language", async () => {
  await openApp();

  await act(async () => setPhoneLocale("es", "MX"));

  expect(await heading("Iniciar sesión")).toBeOnTheScreen();
});

test("a chosen language outlasts a restart", async () => {
  await openApp();
  await tap("Español");
  await heading("Iniciar sesión");

  await restartApp();

  expect(await screen.findByRole("tab", { name: "Español", selected: true })).toBeOnTheScreen();
});

test("a switch keeps the address that was typed", async () => {
  await openApp();
  await fillIn("Email", "ana@exam");

  await tap("Español");

  await heading("Iniciar sesión");
  expect(screen.getByDisplayValue("ana@exam")).toBeOnTheScreen();
});

test("a switch on the join page stays on the invite", async () => {
  const company = await makeCompany(testBackend(), { name: "Reyes Builders" });
  await giveSeats(company, 5);
  const { code } = await makeInvitee(testBackend(), company);
  await openApp({ at: `join/${code}` });
  await screen.findByText(/Reyes Builders/);

  await tap("Español");

  await screen.findByRole("tab", { name: "Español", selected: true });
  expect(await screen.findByText(/Reyes Builders/)).toBeOnTheScreen();
});

test("a switch in Settings works with no signal, and stays in Settings", async () => {
  const { company } = await aJobSite();
  await openAppAs(company.field, { at: "settings" });
  await screen.findByText("Language");
  await network.goOffline();

  await tap("Español");

  expect(await screen.findByText("Idioma")).toBeOnTheScreen();
});
