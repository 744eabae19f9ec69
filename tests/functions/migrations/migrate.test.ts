import { migrate, migrateCompany, PAGE_SIZE } from "@/functions/operator/migrate";
import { testBackend, times, uniqueId } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { runOperator } from "@/tests/support/operator";

const giveBrands = {
  name: "give-brands",
  documentsOf: (data) => data.tools,
  mayNeedChange: (tool) => tool.brand === null,
  migrate(transaction, _data, document) {
    if (document.get("name") === "Unreadable") throw new Error("It can't be read.");
    transaction.set(document.ref, { ...document.data(), brand: "Hilti" });
    return true;
  },
};

// A migration reaches every company, so each test has a database of its own.
let projectId, backend, company, printed;
beforeEach(async () => {
  projectId = uniqueId("demo-migrate");
  backend = testBackend({ projectId });
  company = await makeCompany(backend);
  printed = [];
});
afterEach(() => backend.db.terminate());

const run = (step = giveBrands) =>
  migrate(backend.db, { steps: [step], print: (line) => printed.push(line) });

test("a step runs on every company", async () => {
  await company.addTool();
  await (await makeCompany(backend)).addTool();

  expect(await run()).toEqual({ changed: 2, failed: 0 });
});

test("a step reaches documents beyond the first page", async () => {
  await company.addTools(times(PAGE_SIZE, () => ({ brand: "Makita" })));
  await company.addTool({ id: "zz-last" });

  await run();

  expect((await company.readTool("zz-last")).brand).toBe("Hilti");
});

test("each change is printed", async () => {
  await company.addTool({ id: "drill" });

  await run();

  expect(printed).toEqual([`give-brands: changed companies/${company.id}/tools/drill`]);
});

test("a second run changes nothing", async () => {
  await company.addTool();
  await run();

  expect(await run()).toEqual({ changed: 0, failed: 0 });
});

test("a write made after a page was read is kept", async () => {
  await company.addTools([{ id: "drill" }, { id: "saw" }]);
  async function migrateWhileTheSawIsRenamed(transaction, data, document) {
    if (document.id === "drill") await data.tools.doc("saw").update({ name: "Chop saw" });
    return giveBrands.migrate(transaction, data, document);
  }

  await run({ ...giveBrands, migrate: migrateWhileTheSawIsRenamed });

  expect(await company.readTool("saw")).toMatchObject({ name: "Chop saw", brand: "Hilti" });
});

test("a document that fails is reported and holds up no other", async () => {
  await company.addTools([{ id: "drill", name: "Unreadable" }, { id: "saw" }]);

  await run();

  expect(printed).toEqual([
    `give-brands: FAILED on companies/${company.id}/tools/drill: It can't be read.`,
    `give-brands: changed companies/${company.id}/tools/saw`,
  ]);
});

test("a company that fails holds up no other", async () => {
  await backend.db.doc("companies/a-first").set({});
  await company.addTool();
  function documentsOf(data) {
    if (data.company.id === "a-first") throw new Error("It can't be listed.");
    return data.tools;
  }

  expect(await run({ ...giveBrands, documentsOf })).toEqual({ changed: 1, failed: 1 });
});

test("a company that today's code made needs no change", async () => {
  await Promise.all([company.addTool(), company.addProject(), company.addCategory()]);

  expect(await migrateCompany(backend.db, company.id)).toEqual({ changed: 0, failed: 0 });
});

test("the command fails when a document could not be migrated, and names it", async () => {
  const path = `companies/${company.id}/tools/screws`;
  await backend.db.doc(path).set({ stock: { tally: {} } });

  await expect(runOperator("migrate", projectId)).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining(`FAILED on ${path}`),
  });
});
