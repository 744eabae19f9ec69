import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { fillIn, network, openAppAs, restartApp, screen, waitFor } from "./support";

async function restartOn(spoilTheLink: () => void) {
  const company = await makeCompany(testBackend());
  await company.addTools([{ name: "Hammer drill" }, { name: "Track saw" }]);
  await openAppAs(company.field);
  await screen.findByText("Track saw");
  spoilTheLink();
  await restartApp();
  return company;
}

test("on a link that hangs, the app opens on its tools and can search them", async () => {
  await restartOn(() => network.link.hang());
  await screen.findByText("Track saw");

  await fillIn("Search tools", "hammer");

  await waitFor(() => expect(screen.queryAllByText("Track saw").length).toBe(0));
  expect(screen.getByText("Hammer drill")).toBeOnTheScreen();
});

test.each([
  ["no signal", () => network.goOffline()],
  ["a link that hangs", () => network.link.hang()],
])("after a start with %s, the app catches up when signal returns", async (_link, spoil) => {
  const company = await restartOn(spoil);
  await company.addTool({ name: "Auger" });

  network.goOnline();

  expect(await screen.findByText("Auger")).toBeOnTheScreen();
});

test("the app says that the signal has gone, even while its connections hang", async () => {
  const company = await makeCompany(testBackend());
  await openAppAs(company.field);
  await screen.findByText("No tools yet");

  network.fadeOut();

  expect(await screen.findByText("No signal")).toBeOnTheScreen();
});
