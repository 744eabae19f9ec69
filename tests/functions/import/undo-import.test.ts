import { isListed } from "@/domain/named";
import { outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aNote, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { aToolList } from "@/tests/support/import";
import { importFile, readInventory, undoImport } from "@/tests/support/importing";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

const DRILL = "Name,Serial,Category,Project\nDrill,S-1,Drills,Pier 9";

async function afterImporting(file) {
  const company = await makeCompany(backend);
  const imported = await importFile(backend, company, file);
  const tools = async () => (await readInventory(company)).tools;
  const [tool] = await tools();
  return {
    company,
    tool,
    tools,
    listed: async (name) => (await company.list(name)).filter(isListed),
    undo: (which = imported) => undoImport(backend, company.admin, which),
    send: (record) => sendRecord(backend, company.field, { ...record, toolId: tool.id }),
  };
}

describe("an undo", () => {
  test("removes the tools that the import added", async () => {
    const { undo, tools } = await afterImporting(DRILL);

    const tally = await undo();

    expect([tally.removedCount, await tools()]).toEqual([1, []]);
  });

  test.each(["projects", "categories"])("removes the %s that it added", async (name) => {
    const { undo, listed } = await afterImporting(DRILL);

    await undo();

    expect(await listed(name)).toEqual([]);
  });

  test("spares a project that another tool has gone to", async () => {
    const { company, tool, undo, listed } = await afterImporting(DRILL);
    await company.addTool({ holderType: "project", holderId: tool.holderId });

    await undo();

    expect(await listed("projects")).toHaveLength(1);
  });

  test("frees the codes", async () => {
    const { company, undo } = await afterImporting(DRILL);
    const saw = await company.addTool({ name: "Saw" });

    await undo();

    const { tool } = await backend.call(company.admin, "editTool", {
      toolId: saw.id,
      changes: { serialNumber: "S-1" },
    });
    expect(tool.serialNumber).toBe("S-1");
  });

  test("frees the places on the plan", async () => {
    const { company, undo, tools } = await afterImporting(aToolList(25));

    await undo();

    await importFile(backend, company, `Name\n${"Shovel\n".repeat(25)}`);
    expect(await tools()).toHaveLength(25);
  });

  test("puts back what the import changed", async () => {
    const { company, tool, tools, undo } = await afterImporting(DRILL);
    const second = await importFile(
      backend,
      company,
      "Name,Serial,Category\nHammer drill,S-1,Power",
    );

    await undo(second);

    expect(await tools()).toMatchObject([{ name: "Drill", categoryId: tool.categoryId }]);
  });

  test("of an earlier import works once the later one is undone", async () => {
    const { company, tools, undo } = await afterImporting(DRILL);
    await undo(await importFile(backend, company, "Name,Serial\nHammer drill,S-1"));

    await undo();

    expect(await tools()).toEqual([]);
  });

  test.each([
    ["handed over", aTransfer({ toType: "none", toId: null })],
    ["given a note", aNote()],
  ])("spares a tool that has been %s", async (_what, record) => {
    const { send, undo } = await afterImporting(DRILL);
    await send(record);

    expect(await undo()).toMatchObject({ removedCount: 0, sparedCount: 1 });
  });

  test("spares a tool that has been given a cost", async () => {
    const { company, tool, undo } = await afterImporting(DRILL);
    await backend.call(company.admin, "setToolCost", {
      toolId: tool.id,
      changes: { costCents: 900 },
    });

    expect(await undo()).toMatchObject({ removedCount: 0, sparedCount: 1 });
  });

  test("spares a tool whose old code has gone to another", async () => {
    const { company, undo } = await afterImporting("Name,Serial,Barcode\nDrill,S-1,T-1");
    const second = await importFile(backend, company, "Name,Serial,Barcode\nDrill,S-2,T-1");
    await importFile(backend, company, "Name,Serial\nSaw,S-1");

    expect(await undo(second)).toMatchObject({ revertedCount: 0, sparedCount: 1 });
  });

  test("spares a tool whose old category has been deleted", async () => {
    const { company, tool, undo } = await afterImporting(DRILL);
    const second = await importFile(backend, company, "Name,Serial,Category\nDrill,S-1,Power");
    await backend.call(company.admin, "deleteCategory", { categoryId: tool.categoryId });

    expect(await undo(second)).toMatchObject({ revertedCount: 0, sparedCount: 1 });
  });

  test("spares a tool that it retired if the plan has filled up since", async () => {
    const { company, undo } = await afterImporting(DRILL);
    const second = await importFile(backend, company, "Name,Serial,Status\nDrill,S-1,Stolen");
    await importFile(backend, company, `Name\n${"Shovel\n".repeat(25)}`);

    expect(await undo(second)).toMatchObject({ revertedCount: 0, sparedCount: 1 });
  });

  test("puts back the cost that the import changed", async () => {
    const { company, tool, undo } = await afterImporting("Name,Cost\nDrill,$229");

    await undo(await importFile(backend, company, "Name,Cost\nDrill,$300"));

    expect((await readInventory(company)).costs.get(tool.id).costCents).toBe(22_900);
  });

  test("can be asked for twice", async () => {
    const { undo } = await afterImporting(DRILL);

    expect(await undo()).toEqual(await undo());
  });

  test("is not for a field employee", async () => {
    const company = await makeCompany(backend);
    const imported = await importFile(backend, company, DRILL);

    expect(await outcomeOf(undoImport(backend, company.field, imported))).toBe("not-allowed");
  });
});

describe("a printed label", () => {
  const print = ({ admin }, { id }) =>
    backend.call(admin, "printToolLabels", {
      toolIds: [id],
      layout: { paperId: "avery5160", startAt: 1 },
    });

  test("does not stop an undo", async () => {
    const { company, tool, undo } = await afterImporting(DRILL);
    await print(company, tool);

    expect(await undo()).toMatchObject({ removedCount: 1 });
  });

  test("is the tool's again when the list is imported again", async () => {
    const { company, tool, tools, undo } = await afterImporting(DRILL);
    await print(company, tool);
    await undo();

    await importFile(backend, company, DRILL);

    expect(await tools()).toMatchObject([{ id: tool.id, hasLabel: true }]);
  });

  test("outlasts the undo of an import that changed its tool", async () => {
    const { company, tool, tools, undo } = await afterImporting(DRILL);
    const second = await importFile(backend, company, "Name,Serial\nHammer drill,S-1");
    await print(company, tool);

    await undo(second);

    expect(await tools()).toMatchObject([{ name: "Drill", hasLabel: true }]);
  });
});

describe("work that arrives after an undo", () => {
  test("brings its tool back, with the tool's project", async () => {
    const { tool, tools, listed, send, undo } = await afterImporting(DRILL);
    await undo();

    await send(aNote());

    expect(await tools()).toMatchObject([{ id: tool.id, serialNumber: "S-1" }]);
    expect(await listed("projects")).toHaveLength(1);
  });

  test("leaves a code with the tool that has taken it", async () => {
    const { company, tool, send, undo } = await afterImporting(DRILL);
    await undo();
    await company.addTool({ serialNumber: "S-1" });

    await send(aNote());

    expect(await company.readTool(tool.id)).toMatchObject({ serialNumber: null });
  });

  test("lands on the same tool when the list has been imported again", async () => {
    const { company, tool, tools, send, undo } = await afterImporting(DRILL);
    await undo();
    await importFile(backend, company, "Name,Serial\nHammer drill,S-1");

    await send(aNote());

    expect(await tools()).toMatchObject([{ id: tool.id, name: "Hammer drill" }]);
  });

  test("cannot take a free company past its limit", async () => {
    const { company, tools, send, undo } = await afterImporting(DRILL);
    await undo();
    await company.fillWithTools(25);

    const { refusalCode } = await send(aNote());

    expect([refusalCode, (await tools()).length]).toEqual(["undone-tool", 25]);
  });
});
