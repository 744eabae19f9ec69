import { MAX_CATEGORIES, MAX_FREE_TOOLS_WITH_RETIRED, MAX_PROJECTS } from "@/domain/limits";
import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aCategory, aProject } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { aToolList } from "@/tests/support/import";
import { importFile, planOf, readInventory, sendPlan } from "@/tests/support/importing";

const backend = testBackend({ projectId: QUIET_PROJECT });

const SHOVELS = "Name\nShovel\nShovel\nShovel";

/** A plan of one shovel, with fields that the preview would not have given it. */
function shovelPlan(fields) {
  const plan = planOf("Name\nShovel");
  return { ...plan, rows: plan.rows.map((row) => ({ ...row, tool: { ...row.tool, ...fields } })) };
}

test("an imported tool lands on its new project, in its new category", async () => {
  const company = await makeCompany(backend);

  await importFile(backend, company, "Name,Category,Project\nDrill,Drills,Yard");

  const [[tool], [category], [project]] = await Promise.all(
    ["tools", "categories", "projects"].map(company.list),
  );
  expect(tool).toMatchObject({ categoryId: category.id, holderId: project.id, status: "assigned" });
});

test("a project named in two spellings is made once", async () => {
  const company = await makeCompany(backend);

  await importFile(backend, company, "Name,Project\nDrill,Yard\nSaw,YARD");

  expect(await company.list("projects")).toMatchObject([{ name: "Yard" }]);
});

test("a new person holds a tool at a new vehicle", async () => {
  const company = await makeCompany(backend);
  const holder = { type: "new", kind: "person", name: "Luis Ortega" };

  await sendPlan(
    backend,
    company.admin,
    shovelPlan({ holder, at: { type: "new", kind: "vehicle", name: "Truck 5" } }),
  );

  const { tools, people, projects } = await readInventory(company);
  expect(people.get(tools[0].holderId).name).toBe("Luis Ortega");
  expect(projects.get(tools[0].atId)).toMatchObject({ name: "Truck 5", kind: "vehicle" });
});

test("a cost is stored apart from its tool", async () => {
  const company = await makeCompany(backend);
  const cost = { costCents: 22_900, purchasedOn: "2021-07-31", supplier: "Valley Supply" };

  await sendPlan(backend, company.admin, shovelPlan({ cost }));

  const { tools, costs } = await readInventory(company);
  expect(costs.get(tools[0].id)).toEqual(cost);
  expect(JSON.stringify(tools)).not.toContain("Valley Supply");
});

test("imported tools count against the limit", async () => {
  const company = await makeCompany(backend);

  await importFile(backend, company, SHOVELS);

  expect(await company.countActiveTools()).toBe(3);
});

test("two admins who import one list at once add it once", async () => {
  const company = await makeCompany(backend);
  const send = () => outcomeOf(sendPlan(backend, company.admin, planOf(SHOVELS)));

  const outcomes = await Promise.all([send(), send()]);

  expect(outcomes).toContain("conflict");
  expect(await company.countActiveTools()).toBe(3);
});

test("an interrupted import is finished without repeating a row", async () => {
  const company = await makeCompany(backend);
  await importFile(backend, company, "Name\nShovel");

  await importFile(backend, company, SHOVELS);

  expect(await company.countActiveTools()).toBe(3);
});

test("an import in several calls leaves one activity row", async () => {
  const company = await makeCompany(backend, { toolLimit: null });

  await importFile(backend, company, aToolList(251));

  expect(await company.list("activity")).toMatchObject([{ kind: "import", toolCount: 251 }]);
});

test("the server writes no tool for a row that changes nothing", async () => {
  const company = await makeCompany(backend);
  await importFile(backend, company, SHOVELS);
  const before = await readInventory(company);
  const plan = planOf(SHOVELS, before);

  await sendPlan(backend, company.admin, {
    ...plan,
    rows: plan.rows.map((row) => ({ ...row, mark: "changed" })),
  });

  expect((await readInventory(company)).tools).toEqual(before.tools);
});

test("a code that a second import replaces is free again", async () => {
  const company = await makeCompany(backend);
  await importFile(backend, company, "Name,Serial,Barcode\nDrill,S-1,OLD");
  await importFile(backend, company, "Name,Serial,Barcode\nDrill,S-1,NEW");

  await importFile(backend, company, "Name,Barcode\nSaw,OLD");

  expect((await readInventory(company)).tools).toMatchObject([
    { tagCode: "NEW" },
    { tagCode: "OLD" },
  ]);
});

test("an import that would pass the free limit creates nothing", async () => {
  const company = await makeCompany(backend);

  const outcome = await outcomeOf(importFile(backend, company, aToolList(26)));

  expect([outcome, await company.list("tools")]).toEqual(["tool-limit", []]);
});

test("an import that would pass the limit in a later call creates nothing", async () => {
  const company = await makeCompany(backend, { toolLimit: 250 });

  const outcome = await outcomeOf(importFile(backend, company, aToolList(251)));

  expect([outcome, await company.list("tools")]).toEqual(["tool-limit", []]);
});

test("a company that is over its limit can still update its tools", async () => {
  const company = await makeCompany(backend);
  await company.fillWithTools(26);

  const { run } = await importFile(backend, company, "Name,Category\nShovel,Digging");

  expect(run).toMatchObject({ toolCount: 0, changedCount: 1 });
});

test("a row that was copied in our export is a new tool, and leaves the first alone", async () => {
  const company = await makeCompany(backend);
  const { id } = await company.addTool({ name: "Old saw" });

  await sendPlan(backend, company.admin, shovelPlan({ id }));

  expect((await readInventory(company)).tools).toMatchObject([
    { id, name: "Old saw" },
    { name: "Shovel" },
  ]);
});

test("a code taken since the preview skips that row", async () => {
  const company = await makeCompany(backend);
  await company.addTool({ name: "Old saw", serialNumber: "s-2" });

  const { skipped } = await sendPlan(backend, company.admin, planOf(aToolList(2)));

  expect(skipped).toEqual([{ row: 3, message: "Serial number S-2 is already on Old saw." }]);
});

test.each([
  ["editTool", (toolId) => ({ toolId, changes: { name: "Spade" } })],
  [
    "changeTools",
    (toolId) => ({ toolIds: [toolId], batchId: "b", change: { type: "brand", value: "Fiskars" } }),
  ],
])("after %s, the same file has nothing to send", async (operation, inputFor) => {
  const company = await makeCompany(backend);
  await importFile(backend, company, "Name,Brand\nShovel,Ames");
  const [{ id }] = await company.list("tools");

  await backend.call(company.admin, operation, inputFor(id));

  expect(await importFile(backend, company, "Name,Brand\nShovel,Ames")).toBeNull();
});

test("a member removed since the preview leaves the tool unassigned", async () => {
  const company = await makeCompany(backend);
  const gone = await company.addMember({ active: false });

  await sendPlan(backend, company.admin, shovelPlan({ holder: { type: "member", id: gone.id } }));

  expect(await company.list("tools")).toMatchObject([{ holderType: "none" }]);
});

test("the server refuses a row that the preview would have skipped", async () => {
  const company = await makeCompany(backend);

  expect(await outcomeOf(sendPlan(backend, company.admin, shovelPlan({ name: " " })))).toBe(
    "invalid",
  );
});

test.each([
  ["retired tools", "tools", MAX_FREE_TOOLS_WITH_RETIRED, { status: "retired" }],
  ["projects", "projects", MAX_PROJECTS, aProject({ status: "archived" })],
  ["categories", "categories", MAX_CATEGORIES, aCategory({ name: "Old" })],
])("a free company cannot import %s without end", async (_title, name, limit, fields) => {
  const company = await makeCompany(backend);
  const batch = backend.db.batch();
  for (let count = 0; count < limit; count++) {
    const document = company.data.company.collection(name).doc();
    batch.set(document, { ...fields, id: document.id });
  }
  await batch.commit();

  const importing = sendPlan(
    backend,
    company.admin,
    planOf("Name,Status,Category,Project\nDrill,Retired,New,Yard"),
  );

  await expect(importing).rejects.toThrow(`${limit.toLocaleString("en-US")} ${name}`);
});
