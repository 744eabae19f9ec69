import { millisecondsInDay } from "date-fns/constants";

import { MAX_CODE_LENGTH } from "@/domain/limits";
import { isListed } from "@/domain/named";
import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  refusalOf,
  testBackend,
  times,
  uniqueId,
} from "@/tests/support/backend";
import { at } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { aNewTool } from "@/tests/support/queue-builders";

const backend = testBackend({ projectId: QUIET_PROJECT });
backend.setTime(at("15:00"));

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

async function add({ by = company.field, clock = {}, ...fields } = {}) {
  const tool = aNewTool({ id: uniqueId("tool"), photoKeys: [photoBy(by)], ...fields });
  await backend.call(by, "addTool", {
    tool,
    capturedAt: at("15:00"),
    clockErrorMs: 0,
    ...clock,
  });
  return company.readTool(tool.id);
}

describe("a new tool", () => {
  test("is stored as typed, as its maker's, at revision 1", async () => {
    const tool = await add({ name: " Hammer Drill ", serialNumber: "DW-4471" });

    expect(tool).toMatchObject({
      name: "Hammer Drill",
      nameLower: "hammer drill",
      serialNumber: "DW-4471",
      status: "available",
      createdBy: company.field.id,
      revision: 1,
    });
  });

  test("is marked as changed by the database's clock, so that every mirror picks it up", async () => {
    const { readTime } = await company.data.company.get();

    const tool = await add({ clock: { capturedAt: 0 } });

    expect(tool.updatedAt).toBeGreaterThanOrEqual(readTime.toMillis());
  });

  test("leaves a row in the feed", async () => {
    const { id, photoKeys } = await add();

    expect(await company.list("activity")).toMatchObject([
      { kind: "tool_added", toolId: id, byMemberId: company.field.id, photoKeys },
    ]);
  });

  test("queued by a phone whose clock is a day ahead takes its true time", async () => {
    const ahead = (time) => at(time) + millisecondsInDay;

    await add({ clock: { capturedAt: ahead("09:00"), clockErrorMs: -millisecondsInDay } });

    expect(await company.list("activity")).toMatchObject([
      { happenedAt: at("09:00"), at: at("15:00") },
    ]);
  });

  test("needs a photo", async () => {
    expect(await outcomeOf(add({ photoKeys: [] }))).toBe("invalid");
  });

  test("cannot take another member's photo", async () => {
    const photoKeys = [photoBy(company.field), photoBy(company.admin)];

    expect(await outcomeOf(add({ photoKeys }))).toBe("not-allowed");
  });

  test("sent five times at once is added once", async () => {
    await Promise.all(times(5, () => add({ id: "drill", tagCode: "QR-1" })));

    expect(await company.countActiveTools()).toBe(1);
  });

  test("cannot take the id of another member's tool", async () => {
    const { id } = await add({ by: company.admin });

    expect(await outcomeOf(add({ id }))).toBe("conflict");
  });
});

describe("codes", () => {
  test("a taken code names the tool that has it", async () => {
    const saw = await add({ name: "Circular saw", serialNumber: "DW-4471" });

    expect(await refusalOf(add({ serialNumber: "dw-4471" }))).toEqual({
      code: "code-taken",
      message: "Serial number dw-4471 is already on Circular saw.",
      toolId: saw.id,
    });
  });

  test("of two spellings of a code sent at once, one wins", async () => {
    const outcomes = await countOutcomes([add({ tagCode: "ab-1" }), add({ tagCode: " AB-1 " })]);

    expect(outcomes).toEqual({ ok: 1, "code-taken": 1 });
  });

  test("one tool's serial can be another's internal number", async () => {
    await add({ serialNumber: "42" });

    expect(await outcomeOf(add({ internalNumber: "42" }))).toBe("ok");
  });

  test("another company's code is free", async () => {
    await (await makeCompany(backend)).addTool({ tagCode: "QR-1" });

    expect(await outcomeOf(add({ tagCode: "QR-1" }))).toBe("ok");
  });

  test("the longest link can be a code", async () => {
    const tagCode = "https://tags.example/".padEnd(MAX_CODE_LENGTH, "é");

    expect(await add({ tagCode })).toMatchObject({ tagCode });
  });
});

describe("the limit", () => {
  test("of twenty adds at once at 24 tools, one wins", async () => {
    await company.addTools(times(24, () => ({})));

    expect(await countOutcomes(times(20, () => add()))).toEqual({ ok: 1, "tool-limit": 19 });
  });

  test("a repeat of the tool that filled the last place succeeds", async () => {
    await company.addTools(times(24, () => ({})));
    const { id } = await add();

    expect(await outcomeOf(add({ id }))).toBe("ok");
  });

  test("the count that the first release stored plays no part", async () => {
    await company.update({ activeToolCount: 25 });

    expect(await outcomeOf(add())).toBe("ok");
  });

  test("adding a tool does not write the company, which every phone listens to", async () => {
    const before = await company.data.company.get();

    await add();

    expect((await company.data.company.get()).updateTime).toEqual(before.updateTime);
  });

  test("a Pro company has none, even for three adds at once", async () => {
    await company.update({ plan: "pro", toolLimit: null });
    await company.fillWithTools(25);

    await Promise.all(times(3, () => add()));

    expect(await company.countActiveTools()).toBe(28);
  });

  test("the refusal names the limit", async () => {
    await company.addTools(times(25, () => ({})));

    await expect(add()).rejects.toThrow("25 tools");
  });
});

describe("its category", () => {
  test("can be one that exists", async () => {
    const { id } = await company.addCategory();

    expect((await add({ categoryId: id })).categoryId).toBe(id);
  });

  test("is none if it was deleted meanwhile", async () => {
    const { id } = await company.addCategory({ isDeleted: true });

    expect((await add({ categoryId: id })).categoryId).toBeNull();
  });

  test("is made once when two phones name it at once", async () => {
    const tools = await Promise.all(
      ["Pumps", "PUMPS"].map(async (name) => {
        await backend.call(company.field, "addCategory", { id: name, name });
        return add({ categoryId: name });
      }),
    );

    expect(tools[1].categoryId).toBe(tools[0].categoryId);
    expect((await company.list("categories")).filter(isListed)).toMatchObject([
      { id: tools[0].categoryId },
    ]);
  });
});

describe("its starting holder", () => {
  async function addAtNewProject(name) {
    const id = uniqueId("project");
    await backend.call(company.field, "addProject", { id, name, address: null });
    return add({ holder: { type: "project", id } });
  }

  test("is one project when two phones name it at once", async () => {
    const tools = await Promise.all(["Pier 4", " PIER 4"].map(addAtNewProject));

    expect(tools[1].holderId).toBe(tools[0].holderId);
    expect((await company.list("projects")).filter(isListed)).toMatchObject([
      { id: tools[0].holderId },
    ]);
  });

  test("is a new project when only an archived one has the name", async () => {
    const archived = await company.addProject({ name: "Pier 4", status: "archived" });

    const tool = await addAtNewProject("Pier 4");

    expect(tool.holderId).not.toBe(archived.id);
  });

  test("is kept if that member has since been removed", async () => {
    const { id } = await company.addMember({ active: false });

    const tool = await add({ holder: { type: "member", id } });

    expect(tool).toMatchObject({ holderId: id, status: "assigned" });
  });

  test("is kept if that project has since been archived", async () => {
    const { id } = await company.addProject({ status: "archived" });

    expect((await add({ holder: { type: "project", id } })).holderId).toBe(id);
  });

  test.each(["member", "project"])("cannot be an unknown %s", async (type) => {
    expect(await outcomeOf(add({ holder: { type, id: "unknown" } }))).toBe("not-found");
  });
});
