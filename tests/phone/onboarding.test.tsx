import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { makeInvitee } from "@/tests/support/invites";

import { network, openAppAs, restartApp, screen, tap } from "./support";

const backend = testBackend();

test("the checklist on Inventory ticks itself as the company is set up", async () => {
  const company = await makeCompany(backend);
  await company.data.members.doc(company.field.id).delete();
  await openAppAs(company.admin);
  await screen.findByText("0 of 4 done");

  await company.addProject();
  await makeInvitee(backend, company);

  expect(await screen.findByText("2 of 4 done")).toBeOnTheScreen();
});

test("a hidden checklist stays hidden, and is still in the Guide", async () => {
  await openAppAs((await makeCompany(backend)).admin);
  await tap("Hide checklist");

  await restartApp({ at: "guide" });

  expect(await screen.findByText("First steps")).toBeOnTheScreen();
  await tap("Back");
  await screen.findByText("No tools yet");
  expect(screen.queryByText("Get set up")).toBeNull();
});

test("field crew open their own guide with no signal", async () => {
  await openAppAs((await makeCompany(backend)).field, { at: "settings" });
  network.goOffline();

  await tap("Guide");

  expect(await screen.findByText("Hand it over")).toBeOnTheScreen();
  expect(screen.queryByText("Bring in the crew")).toBeNull();
});
