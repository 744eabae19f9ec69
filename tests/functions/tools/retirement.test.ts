import { countOutcomes, QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { at } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });
const retirement = { reason: "lost", at: at("07:00") };

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const retire = ({ id }) =>
  backend.call(company.admin, "changeTools", {
    toolIds: [id],
    change: { type: "retire", reason: "sold" },
  });
const restore = ({ id }) =>
  backend.call(company.admin, "changeTools", { toolIds: [id], change: { type: "restore" } });

describe("retiring", () => {
  test("keeps the tool's last holder", async () => {
    const tool = await company.addTool({ holderType: "member", holderId: company.field.id });

    await retire(tool);

    expect(await company.readTool(tool.id)).toMatchObject({
      status: "retired",
      retirement: { reason: "sold" },
      holderId: company.field.id,
    });
  });

  test("keeps the tool's codes", async () => {
    const [saw, drill] = await company.addTools([{ name: "Saw", tagCode: "QR-1" }, {}]);
    await retire(saw);

    const input = { toolId: drill.id, changes: { tagCode: "QR-1" } };

    await expect(backend.call(company.admin, "editTool", input)).rejects.toThrow(
      "Tag code QR-1 is already on Saw (retired).",
    );
  });

  test("frees one place, however often it is tapped", async () => {
    const [tool] = await company.addTools([{}, {}]);

    await Promise.all(times(3, () => retire(tool)));

    expect(await company.countActiveTools()).toBe(1);
  });

  test("gives the reason in the feed", async () => {
    await retire(await company.addTool());

    expect(await company.list("activity")).toMatchObject([{ kind: "retired", reason: "sold" }]);
  });
});

describe("restoring", () => {
  test("gives the tool back to its last holder", async () => {
    const holderId = company.field.id;
    const tool = await company.addTool({ retirement, holderType: "member", holderId });

    await restore(tool);

    expect(await company.readTool(tool.id)).toMatchObject({ status: "assigned", holderId });
  });

  test("takes one place, however often it is tapped", async () => {
    const tool = await company.addTool({ retirement });

    await Promise.all(times(3, () => restore(tool)));

    expect(await company.countActiveTools()).toBe(1);
  });

  test("two tools at once into the last place lets one in", async () => {
    const tools = await company.addTools([{ retirement }, { retirement }]);
    await company.fillWithTools(24);

    expect(await countOutcomes(tools.map(restore))).toEqual({ ok: 1, "tool-limit": 1 });
  });

  test("shows in the feed", async () => {
    await restore(await company.addTool({ retirement }));

    expect(await company.list("activity")).toMatchObject([{ kind: "restored" }]);
  });
});
