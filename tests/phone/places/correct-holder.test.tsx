import { fillIn, openAppAs, screen, tap } from "@/tests/phone/support";
import { aJobSite, outboxFiles } from "@/tests/phone/support/hand-over";

async function correctTo(holder: string) {
  await tap("Correct holder");
  await tap(holder, "radio");
  await fillIn("Reason", "Left on site.");
  await tap("Save correction");
}

test("an admin corrects a holder with no photo, and history says that it was a correction", async () => {
  const { company, clinic, drill, judgedTransfers } = await aJobSite();
  await openAppAs(company.admin, { at: `tools/${drill.id}` });
  await tap("More");

  await correctTo("Harbor Clinic");

  await judgedTransfers();
  expect((await company.readTool(drill.id)).holderId).toBe(clinic.id);
  expect(await screen.findByText("Corrected by you")).toBeOnTheScreen();
});

test("a selection is corrected at once, as one row of the feed", async () => {
  const { company, judgedTransfers } = await aJobSite();
  await company.addTool({ name: "Ladder" });
  await openAppAs(company.admin, { at: "inventory" });
  await tap("Select");
  await tap("Hammer drill");
  await tap("Ladder");
  await tap("More actions");

  await correctTo("Harbor Clinic");

  await judgedTransfers(2);
  expect(await company.list("activity")).toMatchObject([
    { kind: "correction", text: "Left on site." },
  ]);
});

test("a correction with no reason is not saved", async () => {
  const { company, drill } = await aJobSite();
  await openAppAs(company.admin, { at: `correct-holder/${drill.id}` });
  await tap("Harbor Clinic", "radio");

  await tap("Save correction");

  expect(await screen.findByText("Say why.")).toBeOnTheScreen();
  expect(outboxFiles("queue")).toEqual([]);
});

test("field crew are not offered Correct holder", async () => {
  const { company, drill } = await aJobSite();
  await openAppAs(company.field, { at: `tools/${drill.id}` });

  await tap("More");

  await screen.findByRole("button", { name: "Dismiss" });
  expect(screen.queryByText("Correct holder")).toBeNull();
});
