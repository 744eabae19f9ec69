import { fillIn, openAppAs, screen, tap, waitFor } from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";

async function pickTwoAs(role: "admin" | "field") {
  const { company } = await aJobSite();
  await company.addTool({ name: "Ladder" });
  await openAppAs(company[role], { at: "inventory" });
  await tap("Select");
  await tap("Hammer drill");
  await tap("Ladder");
  await tap("More actions");
  return company;
}

test("a selection is retired as stolen under one case number", async () => {
  const company = await pickTwoAs("admin");
  await tap("Retire");
  await tap("Stolen");
  await fillIn("Case number (optional)", "26-0417");

  await tap("Retire tools");

  await screen.findByText("2 tools retired");
  expect(await company.list("activity")).toMatchObject([
    { reason: "stolen", loss: { caseNumber: "26-0417" }, load: [{}, {}] },
  ]);
});

test("a selection gets one brand", async () => {
  const company = await pickTwoAs("admin");
  await tap("Set category, brand or model");
  await tap("Brand", "tab");
  await fillIn("New brand", "Hilti");

  await tap("Set the brand");

  await screen.findByText("2 tools changed");
  expect(await company.list("tools")).toMatchObject([{ brand: "Hilti" }, { brand: "Hilti" }]);
});

test("a selection's category is not cleared by a tap with nothing picked", async () => {
  await pickTwoAs("admin");
  await tap("Set category, brand or model");

  await tap("Set the category");

  expect(await screen.findByText("Pick a category.")).toBeOnTheScreen();
});

test("a field member is offered none of the office's actions", async () => {
  await pickTwoAs("field");

  await screen.findByText("Report problem");
  expect(screen.queryByText("Retire")).toBeNull();
});

test("an admin gives a tool its cost", async () => {
  const { company, drill } = await aJobSite();
  await openAppAs(company.admin, { at: `tools/${drill.id}` });
  await tap("More");
  await tap("Cost and purchase");
  await fillIn("Cost", "1,249.50");

  await tap("Save");

  await waitFor(async () =>
    expect(await company.list("toolCosts")).toMatchObject([{ costCents: 124_950 }]),
  );
});
