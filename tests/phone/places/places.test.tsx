import {
  fillIn,
  network,
  openAppAs,
  restartApp,
  screen,
  tap,
  waitFor,
} from "@/tests/phone/support";
import {
  aJobSite,
  formIsClosed,
  handOverTo,
  queueIsEmpty,
  takePhoto,
} from "@/tests/phone/support/hand-over";
import { aTransfer } from "@/tests/support/builders";
import { sendRecord } from "@/tests/support/records";

async function saveTransfer() {
  await takePhoto();
  await tap("Save transfer");
  await formIsClosed();
}

test("a job that is made a yard keeps its tools, which become available", async () => {
  const { company, clinic } = await aJobSite();
  await company.addTool({ holderType: "project", holderId: clinic.id });
  await openAppAs(company.admin, { at: `projects/${clinic.id}` });

  await tap("Edit");
  await tap("Yard", "radio");
  await tap("Save project");

  expect(await screen.findByText("Available")).toBeOnTheScreen();
});

test("Return goes to the company's yard", async () => {
  const { company, drill } = await aJobSite();
  const yard = await company.addProject({ name: "Main yard", kind: "yard" });
  await openAppAs(company.field, { at: `transfer/${drill.id}` });
  await screen.findByText("To Main yard");

  await handOverTo("Return");

  await queueIsEmpty();
  expect((await company.readTool(drill.id)).holderId).toBe(yard.id);
});

test("with no signal, a place is added from the picker and handed a tool at once", async () => {
  const { company, drill } = await aJobSite();
  await openAppAs(company.field, { at: `transfer/${drill.id}` });
  await tap("Someone or somewhere else");
  await network.goOffline();

  await fillIn("Search people and places", "Truck 4");
  await tap("Add place");
  await tap("Vehicle", "radio");
  await tap("Save place");
  await screen.findByRole("radio", { name: /Truck 4/, checked: true });
  await saveTransfer();
  await network.goOnline();

  await queueIsEmpty();
  const { holderId } = await company.readTool(drill.id);
  expect(await company.list("projects")).toContainEqual(
    expect.objectContaining({ id: holderId, name: "Truck 4", kind: "vehicle" }),
  );
});

test("with no signal, a person is added from the picker and handed a tool at once", async () => {
  const { company, drill } = await aJobSite();
  await openAppAs(company.field, { at: `transfer/${drill.id}` });
  await tap("Someone or somewhere else");
  await network.goOffline();

  await fillIn("Search people and places", "Chuy Hernández");
  await tap("Add person");
  await tap("Save person");
  await screen.findByRole("radio", { name: /Chuy Hernández/, checked: true });
  await saveTransfer();
  await network.goOnline();

  await queueIsEmpty();
  const { holderId } = await company.readTool(drill.id);
  expect(await company.list("people")).toMatchObject([{ id: holderId, name: "Chuy Hernández" }]);
});

test("where a person is working is remembered for the next hand-over to them", async () => {
  const { company, drill } = await aJobSite();
  for (const name of ["Airport", "Bakery"]) await company.addProject({ name });
  const wharf = await company.addProject({ name: "Wharf" });
  const ladder = await company.addTool({ name: "Ladder" });
  await openAppAs(company.field, { at: `transfer/${drill.id}` });
  await tap("Someone or somewhere else");
  await tap("Olga Marsh", "radio");
  await tap(/^Working at/);
  await screen.findByRole("radio", { name: "No place" });
  await tap("Wharf", "radio");
  await saveTransfer();
  await restartApp({ at: `transfer/${ladder.id}` });

  await handOverTo("Olga Marsh");

  await waitFor(async () =>
    expect(await company.readTool(ladder.id)).toMatchObject({
      holderId: company.admin.id,
      atId: wharf.id,
    }),
  );
});

test("Take it notes where you were working at your last transfer to yourself", async () => {
  const { company } = await aJobSite();
  for (const name of ["Airport", "Bakery"]) await company.addProject({ name });
  const wharf = await company.addProject({ name: "Wharf" });
  const saw = await company.addTool({ name: "Saw" });
  const ladder = await company.addTool({ name: "Ladder" });
  await openAppAs(company.field, { at: `transfer/${saw.id}` });
  await tap("Me", "radio");
  await tap(/^Working at/);
  await screen.findByRole("radio", { name: "No place" });
  await tap("Wharf", "radio");
  await saveTransfer();
  await restartApp({ at: `tools/${ladder.id}` });

  await tap("Take it");
  await screen.findByText(/At Wharf/);
  await tap("Shutter");

  await waitFor(async () => expect((await company.readTool(ladder.id)).atId).toBe(wharf.id));
});

test("a tool that a person has at a place is on that place's page, and names it", async () => {
  const { company, clinic } = await aJobSite();
  await company.addTool({
    name: "Ladder",
    holderType: "member",
    holderId: company.admin.id,
    atId: clinic.id,
  });
  await openAppAs(company.field, { at: `projects/${clinic.id}` });

  await tap("Ladder");

  expect(await screen.findByRole("button", { name: "At Harbor Clinic" })).toBeOnTheScreen();
});

test("field crew read an archived place's history, with that of a place merged into it", async () => {
  const { backend, company, clinic, drill } = await aJobSite();
  const school = await company.addProject({ name: "School", status: "archived" });
  await sendRecord(backend, company.admin, aTransfer({ toolId: drill.id, toId: clinic.id }));
  await company.addProject({ ...clinic, sameAs: school.id });
  await openAppAs(company.field, { at: `projects/${school.id}` });

  await tap("History");

  expect(await screen.findByText("Unassigned → School")).toBeOnTheScreen();
});
