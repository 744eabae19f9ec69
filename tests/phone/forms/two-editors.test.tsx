import { fillIn, openAppAs, restartApp, screen, tap } from "@/tests/phone/support";
import { testBackend } from "@/tests/support/backend";
import { aStock } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";

const backend = testBackend();

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const editElsewhere = (changes) =>
  backend.call(company.admin, "editTool", { toolId: "drill", changes });

async function saveTool() {
  await tap("Save changes");
  await screen.findByText("Changes saved");
  return company.readTool("drill");
}

test("a photo that someone else added meanwhile stays", async () => {
  await company.addTool({ id: "drill", photoKeys: [] });
  await openAppAs(company.admin, { at: "tools/drill/edit" });
  await tap("Take photo");
  await screen.findByLabelText("View photo 1");
  await editElsewhere({ photoKeys: [photoBy(company.admin)] });

  expect((await saveTool()).photoKeys).toHaveLength(2);
});

test("a reorder level that someone else set meanwhile stays", async () => {
  await company.addTool({ id: "drill", stock: aStock({ unit: "boxes", reorderLevel: 2 }) });
  await openAppAs(company.admin, { at: "tools/drill/edit" });
  await fillIn("Unit", "tubs");
  await editElsewhere({ stock: { amount: 0, unit: "boxes", reorderLevel: 5 } });

  expect((await saveTool()).stock).toMatchObject({ unit: "tubs", reorderLevel: 5 });
});

test("a project's address that someone else set stays, also after a restart", async () => {
  const { id: projectId } = await company.addProject({ name: "Clinic" });
  await openAppAs(company.admin, { at: `project-form?projectId=${projectId}` });
  await fillIn("Name", "Harbor Clinic");
  const changes = { address: "12 Harbor Road" };
  await backend.call(company.admin, "editProject", { projectId, changes });
  await restartApp();
  await screen.findByDisplayValue("Harbor Clinic");

  await tap("Save project");

  await screen.findByText("Project saved");
  expect(await company.list("projects")).toMatchObject([{ name: "Harbor Clinic", ...changes }]);
});
