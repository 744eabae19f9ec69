import { guessColumns } from "@/domain/import/headings";
import { MAX_CATEGORIES, MAX_FREE_TOOLS_WITH_RETIRED, MAX_PROJECTS } from "@/domain/limits";
import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aCategory } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { aToolList, previewOf } from "@/tests/support/import";

const backend = testBackend({ projectId: QUIET_PROJECT });

const read = (company, file) =>
  backend.call(company.admin, "readImportFile", { base64: Buffer.from(file).toString("base64") });

async function importFile(company, file, changes = {}) {
  const { fileHash, sheet } = await read(company, file);
  return backend.call(company.admin, "importRows", {
    fileHash,
    attempt: 1,
    fileName: "tools.csv",
    columns: guessColumns(sheet),
    tools: previewOf(file).tools,
    isLast: true,
    placesNeededLater: 0,
    ...changes,
  });
}

const SHOVELS = "Name\nShovel\nShovel\nShovel";
const firstShovel = { tools: previewOf(SHOVELS).tools.slice(0, 1), isLast: false };

test("an imported tool lands on its new project, in its new category", async () => {
  const company = await makeCompany(backend);

  await importFile(company, "Name,Category,Project\nDrill,Drills,Yard");

  const [[tool], [category], [project]] = await Promise.all(
    ["tools", "categories", "projects"].map(company.list),
  );
  expect(tool).toMatchObject({ categoryId: category.id, holderId: project.id, status: "assigned" });
});

test("a project named in two spellings is made once", async () => {
  const company = await makeCompany(backend);

  await importFile(company, "Name,Project\nDrill,Yard\nSaw,YARD");

  expect(await company.list("projects")).toMatchObject([{ name: "Yard" }]);
});

test("imported tools count against the limit", async () => {
  const company = await makeCompany(backend);

  await importFile(company, SHOVELS);

  expect(await company.countActiveTools()).toBe(3);
});

test("a double tap imports once", async () => {
  const company = await makeCompany(backend);

  await Promise.all([importFile(company, SHOVELS), importFile(company, SHOVELS)]);

  expect(await company.countActiveTools()).toBe(3);
});

test("an interrupted import is finished without repeating a row", async () => {
  const company = await makeCompany(backend);
  await importFile(company, SHOVELS, firstShovel);

  await importFile(company, SHOVELS);

  expect(await company.countActiveTools()).toBe(3);
});

test("an import in several calls leaves one activity row", async () => {
  const company = await makeCompany(backend);
  await importFile(company, SHOVELS, firstShovel);

  await importFile(company, SHOVELS);

  expect(await company.list("activity")).toMatchObject([{ kind: "import", toolCount: 3 }]);
});

test("a file that was imported is known again, however it is saved", async () => {
  const company = await makeCompany(backend);
  await importFile(company, SHOVELS);

  const { earlier } = await read(company, SHOVELS.replaceAll("\n", "\r\n"));

  expect(earlier).toMatchObject({ isFinished: true, toolCount: 3 });
});

test("a file can be imported again on purpose", async () => {
  const company = await makeCompany(backend);
  await importFile(company, SHOVELS);

  await importFile(company, SHOVELS, { attempt: 2 });

  expect(await company.list("tools")).toHaveLength(6);
});

test.each([
  ["in one call", aToolList(26), {}],
  ["in a later call", aToolList(5), { isLast: false, placesNeededLater: 21 }],
])("an import that would pass the free limit %s creates nothing", async (_, file, changes) => {
  const company = await makeCompany(backend);

  const outcome = await outcomeOf(importFile(company, file, changes));

  expect([outcome, await company.list("tools")]).toEqual(["tool-limit", []]);
});

test("a code taken since the preview skips that row", async () => {
  const company = await makeCompany(backend);
  await importFile(company, "Name,Serial\nOld saw,s-2");

  const { skipped } = await importFile(company, aToolList(2));

  expect(skipped).toEqual([
    { row: 3, field: "serialNumber", code: "S-2", owner: { name: "Old saw", isRetired: false } },
  ]);
});

test("a member removed since the preview leaves the tool unassigned", async () => {
  const company = await makeCompany(backend);
  const gone = await company.addMember({ active: false });

  await importFile(company, SHOVELS, { tools: [{ ...firstShovel.tools[0], memberId: gone.id }] });

  expect(await company.list("tools")).toMatchObject([{ holderType: "none" }]);
});

test("the server refuses a row that the preview would have skipped", async () => {
  const company = await makeCompany(backend);
  const tools = [{ ...firstShovel.tools[0], name: " " }];

  expect(await outcomeOf(importFile(company, SHOVELS, { tools }))).toBe("invalid");
});

test.each([
  ["retired tools", "tools", MAX_FREE_TOOLS_WITH_RETIRED, { status: "retired" }],
  ["projects", "projects", MAX_PROJECTS, { status: "archived" }],
  ["categories", "categories", MAX_CATEGORIES, aCategory({ name: "Old" })],
])("a free company cannot import %s without end", async (_title, name, limit, fields) => {
  const company = await makeCompany(backend);
  const batch = backend.db.batch();
  for (let count = 0; count < limit; count++) {
    batch.set(company.data.company.collection(name).doc(), fields);
  }
  await batch.commit();

  const importing = importFile(company, "Name,Status,Category,Project\nDrill,Retired,New,Yard");

  await expect(importing).rejects.toThrow(`${limit.toLocaleString("en-US")} ${name}`);
});
