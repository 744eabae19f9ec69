import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { network, openApp, openAppAs, restartApp, screen } from "./support";

const backend = testBackend();

test("a new phone opens on sign-in", async () => {
  await openApp();

  expect(await screen.findByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
});

test("a field employee gets the tabs without Activity", async () => {
  const company = await makeCompany(backend);

  await openAppAs(company.field);

  const tabs = await screen.findAllByRole("tab");
  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual([
    "Inventory",
    "To do",
    "Crew",
    "Projects",
  ]);
});

test("a restart with no signal opens on the tabs", async () => {
  await openAppAs((await makeCompany(backend)).field);
  network.goOffline();

  await restartApp();

  expect(await screen.findByRole("tab", { name: "Inventory" })).toBeOnTheScreen();
});

test("a restart on a link that hangs opens on the tabs", async () => {
  await openAppAs((await makeCompany(backend)).field);
  network.link.hang();

  await restartApp();

  expect(await screen.findByRole("tab", { name: "Inventory" })).toBeOnTheScreen();
});

test("a link that starts the app opens its screen", async () => {
  const company = await makeCompany(backend);

  await openAppAs(company.field, { at: "projects" });

  expect(await screen.findByRole("tab", { name: "Projects", selected: true })).toBeOnTheScreen();
});
