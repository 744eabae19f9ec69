import { countOutcomes, outcomeOf, QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aStock } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

async function edit(tool, changes, by = company.admin) {
  await backend.call(by, "editTool", { toolId: tool.id, changes });
  return company.readTool(tool.id);
}

describe("who may edit", () => {
  test("a field employee can edit a tool that they added", async () => {
    const tool = await company.addTool({ createdBy: company.field.id });

    expect((await edit(tool, { name: "Saw" }, company.field)).name).toBe("Saw");
  });

  test("a field employee cannot edit another's tool, even while holding it", async () => {
    const tool = await company.addTool({ holderType: "member", holderId: company.field.id });

    expect(await outcomeOf(edit(tool, { name: "Saw" }, company.field))).toBe("not-allowed");
  });

  test("an admin can edit anyone's tool", async () => {
    const tool = await company.addTool({ createdBy: company.field.id });

    expect((await edit(tool, { name: "Saw" })).name).toBe("Saw");
  });

  test("another company's tool is not found", async () => {
    const tool = await (await makeCompany(backend)).addTool();

    expect(await outcomeOf(edit(tool, { name: "Saw" }))).toBe("not-found");
  });
});

describe("an edit", () => {
  test("never changes the holder", async () => {
    const { id } = company.field;
    const changes = {
      name: "Saw",
      holderType: "member",
      holderId: id,
      holder: { type: "member", id },
    };

    const tool = await edit(await company.addTool(), changes);

    expect(tool).toMatchObject({ name: "Saw", holderType: "none", holderId: null });
  });

  test("and another of a different field at the same moment both hold", async () => {
    const tool = await company.addTool();

    await Promise.all([edit(tool, { brand: "Makita" }), edit(tool, { model: "HR2475" })]);

    expect(await company.readTool(tool.id)).toMatchObject({
      brand: "Makita",
      model: "HR2475",
      revision: 3,
    });
  });

  test("leaves a consumable's amount alone", async () => {
    const tool = await company.addTool({ stock: aStock({ amount: 3 }) });

    const { stock } = await edit(tool, { stock: { amount: 10, unit: "bags", reorderLevel: 5 } });

    expect(stock).toMatchObject({ amount: 3, unit: "bags", reorderLevel: 5 });
  });

  test("to a category that is the same as another takes that other", async () => {
    const saws = await company.addCategory({ name: "Saws" });
    const twin = await company.addCategory({ name: "Saws", sameAs: saws.id });

    expect((await edit(await company.addTool(), { categoryId: twin.id })).categoryId).toBe(saws.id);
  });

  test("keeps the category when it names none", async () => {
    const { id } = await company.addCategory();
    const tool = await company.addTool({ categoryId: id });

    expect((await edit(tool, { name: "Saw" })).categoryId).toBe(id);
  });

  test("says in the feed what changed", async () => {
    const drills = await company.addCategory({ name: "Drills" });
    const tool = await company.addTool({ name: "Drill", categoryId: drills.id });
    const saws = await company.addCategory({ name: "Saws" });

    await edit(tool, { name: "Saw", categoryId: saws.id });

    const changes = [
      { field: "name", before: "Drill", after: "Saw" },
      { field: "category", before: "Drills", after: "Saws" },
    ];
    expect(await company.list("activity")).toMatchObject([{ kind: "edited", changes }]);
  });

  test("gets a row of its own each time", async () => {
    const tool = await company.addTool();

    await edit(tool, { name: "Saw" });
    await edit(tool, { name: "Big saw" });

    expect(await company.list("activity")).toHaveLength(2);
  });

  test("that changes nothing writes nothing", async () => {
    const tool = await company.addTool({ name: "Saw" });

    const { revision } = await edit(tool, { name: " Saw ", brand: "" });

    expect(revision).toBe(1);
    expect(await company.list("activity")).toEqual([]);
  });
});

describe("codes", () => {
  test("a code that one tool gives up is free for another", async () => {
    const [saw, drill] = await company.addTools([{ tagCode: "QR-1" }, {}]);
    await edit(saw, { tagCode: "QR-2" });

    expect(await outcomeOf(edit(drill, { tagCode: "QR-1" }))).toBe("ok");
  });

  test("a tool keeps its claim when only the code's case changes", async () => {
    const [saw, drill] = await company.addTools([{ tagCode: "qr-1" }, {}]);
    await edit(saw, { tagCode: "QR-1" });

    expect(await outcomeOf(edit(drill, { tagCode: "qr-1" }))).toBe("code-taken");
  });

  test("of two tools given one code at once, one gets it", async () => {
    const tools = await company.addTools([{}, {}]);

    const outcomes = await countOutcomes(tools.map((tool) => edit(tool, { tagCode: "QR-1" })));

    expect(outcomes).toEqual({ ok: 1, "code-taken": 1 });
  });
});

describe("photos", () => {
  test("an editor can add their own and keep another member's", async () => {
    const tool = await company.addTool({ photoKeys: [photoBy(company.field)] });
    const photoKeys = [photoBy(company.admin), ...tool.photoKeys];

    expect(await edit(tool, { photoKeys })).toMatchObject({ photoKeys });
  });

  test("an editor cannot add another member's", async () => {
    const photoKeys = [photoBy(company.field)];

    expect(await outcomeOf(edit(await company.addTool(), { photoKeys }))).toBe("not-allowed");
  });

  test("the last one cannot be dropped", async () => {
    const tool = await company.addTool({ photoKeys: [photoBy(company.admin)] });

    expect(await outcomeOf(edit(tool, { photoKeys: [] }))).toBe("invalid");
  });

  test("an imported tool can be edited without one", async () => {
    const tool = await company.addTool({ photoKeys: [] });

    expect(await outcomeOf(edit(tool, { name: "Saw", photoKeys: [] }))).toBe("ok");
  });
});
