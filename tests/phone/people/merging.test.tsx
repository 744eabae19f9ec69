import { openAppAs, screen, tap } from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";

test("a merged place's page becomes the survivor's, with its tools", async () => {
  const { company } = await aJobSite();
  const twin = await company.addProject({ name: "Harbour clinic" });
  await company.addTool({ name: "Ladder", holderType: "project", holderId: twin.id });
  await openAppAs(company.admin, { at: `projects/${twin.id}` });
  await tap("Merge");
  await tap(/^The one to keep/);
  await tap("Harbor Clinic", "radio");

  await tap("Merge the two");

  expect(await screen.findByRole("heading", { name: "Harbor Clinic" })).toBeOnTheScreen();
  expect(await screen.findByText("Ladder")).toBeOnTheScreen();
});
