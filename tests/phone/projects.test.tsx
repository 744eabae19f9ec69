import { testBackend } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";

import { fillIn, links, network, openAppAs, screen, tap, waitFor } from "./support";

const backend = testBackend();

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

test("a project typed with no signal is kept, and saves once there is some", async () => {
  await openAppAs(company.field, { at: "projects" });
  await tap("New project");
  network.goOffline();
  await fillIn("Name", "Mill Street");
  await tap("Save project");
  await screen.findByRole("button", { name: /^Mill Street/ });

  network.goOnline();

  await waitFor(async () =>
    expect(await company.list("projects")).toMatchObject([{ name: "Mill Street" }]),
  );
});

test("a project's address opens in the maps app", async () => {
  const project = await company.addProject({ address: "5th & Main" });
  await openAppAs(company.field, { at: `projects/${project.id}` });

  await tap("Map");

  expect(links.opened).toEqual([expect.stringMatching(/q=5th%20%26%20Main$/)]);
});

test("archiving a project that holds tools says so, and offers to transfer them", async () => {
  const project = await company.addProject();
  await company.addTool({ holderType: "project", holderId: project.id });
  await openAppAs(company.admin, { at: `projects/${project.id}` });

  await tap("Archive");
  await screen.findByText("It still holds 1 tool");
  await tap("Transfer 1 tool");

  expect(await screen.findByRole("button", { name: "Save transfer" })).toBeOnTheScreen();
});

test("an archived project is found on its own tab and restored", async () => {
  await company.addProject({ name: "Mill Street", status: "archived" });
  await openAppAs(company.admin, { at: "projects" });

  await tap("Archived", "tab");
  await tap(/^Mill Street/);
  await tap("Restore");
  await tap("Restore project");

  await screen.findByText("Project restored");
  expect(await company.list("projects")).toMatchObject([{ status: "active" }]);
});
