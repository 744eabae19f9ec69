import { outcomeOf, QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { at } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });
const loss = { day: "2026-03-02", caseNumber: "26-0417" };
const STOLEN = { type: "retire", reason: "stolen", loss };
const MAKITA = { type: "brand", value: "Makita" };
const sold = { retirement: { reason: "sold", at: at("07:00") } };

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const changeAll = (tools, change) =>
  backend.call(company.admin, "changeTools", {
    toolIds: tools.map(({ id }) => id),
    change,
    batchId: "one-job",
  });

test("a theft's day and case number go on every tool", async () => {
  await changeAll(await company.addTools([{}, {}]), STOLEN);

  expect(await company.list("tools")).toMatchObject(times(2, () => ({ retirement: { loss } })));
});

test("the calls of one job share a row of the feed, which keeps each old value", async () => {
  const [saw, drill] = await company.addTools([{ brand: "makita" }, { brand: null }]);

  await changeAll([saw], MAKITA);
  await changeAll([drill], MAKITA);

  const load = [
    { toolId: saw.id, before: "makita" },
    { toolId: drill.id, before: null },
  ];
  expect(await company.list("activity")).toMatchObject([{ after: "Makita", load }]);
});

test.each([STOLEN, MAKITA])("repeating $type changes and leaves out nothing", async (change) => {
  const tools = await company.addTools([{}, {}]);
  await changeAll(tools, change);

  expect(await changeAll(tools, change)).toEqual({ tools: [], leftOut: [] });
});

test("a tool that was sold is left out of a theft", async () => {
  const [saw, drill] = await company.addTools([sold, {}]);

  expect(await changeAll([saw, drill], STOLEN)).toMatchObject({
    tools: [{ id: drill.id }],
    leftOut: [{ toolId: saw.id, reason: "already_retired" }],
  });
});

test("a tool that has not reached the server is left out", async () => {
  const { leftOut } = await changeAll([{ id: "queued" }], MAKITA);

  expect(leftOut).toEqual([{ toolId: "queued", reason: "not_on_server" }]);
});

test("a category that was deleted meanwhile is refused, and clears nothing", async () => {
  const change = changeAll([await company.addTool()], { type: "category", categoryId: "gone" });

  expect(await outcomeOf(change)).toBe("not-found");
});

test("a restore's row keeps the retirement that it ended", async () => {
  await changeAll([await company.addTool(sold)], { type: "restore" });

  expect(await company.list("activity")).toMatchObject([{ load: [{ ended: sold.retirement }] }]);
});

test("restoring more tools than the plan has room for restores none", async () => {
  const tools = await company.addTools([sold, sold]);
  await company.fillWithTools(24);

  expect(await outcomeOf(changeAll(tools, { type: "restore" }))).toBe("tool-limit");
  expect(await company.countActiveTools()).toBe(24);
});

describe("a tool's cost", () => {
  const setCost = (toolId, changes) =>
    backend.call(company.admin, "setToolCost", { toolId, changes });

  test("is not on the tool, which every member reads", async () => {
    const tool = await company.addTool();
    const before = await company.readTool(tool.id);

    await setCost(tool.id, { costCents: 34_900, supplier: "Hartley" });

    expect(await company.readTool(tool.id)).toEqual(before);
  });

  test("keeps what each of two admins changed", async () => {
    const { id } = await company.addTool();

    await Promise.all([setCost(id, { costCents: 34_900 }), setCost(id, { supplier: "Hartley" })]);

    expect(await company.list("toolCosts")).toEqual([
      { costCents: 34_900, purchasedOn: null, supplier: "Hartley" },
    ]);
  });
});
