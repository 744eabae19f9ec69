import { balancesOf } from "@/domain/stock/amounts";
import { migrateCompany } from "@/functions/operator/migrate";
import { tidyNames } from "@/functions/operator/migrations/tidy-names";
import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aStock, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

const run = () => migrateCompany(backend.db, company.id, { steps: tidyNames });
const read = async (collection, id) => (await company.data[collection].doc(id).get()).data();

test("a tool's name and brand are tidied", async () => {
  await company.addTool({ id: "drill", name: "Hammer\ndrill", brand: "De\0Walt" });

  await run();

  expect(await company.readTool("drill")).toMatchObject({
    name: "Hammer drill",
    nameLower: "hammer drill",
    brand: "DeWalt",
  });
});

test("a member's name is tidied, in a write that phones hear of", async () => {
  const { id } = await company.addMember({ name: "Ben  Okafor" });
  const before = await read("members", id);

  await run();

  const after = await read("members", id);
  expect(after.name).toBe("Ben Okafor");
  expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
});

test("the company's name is tidied", async () => {
  await company.data.company.update({ name: "Acme  Builders" });

  await run();

  expect((await company.data.company.get()).data().name).toBe("Acme Builders");
});

describe("a project whose tidied name is another's", () => {
  beforeEach(async () => {
    await company.addProject({ id: "plain", name: "Main Street", address: null });
    await company.addProject({ id: "spaced", name: "Main  Street", address: "4 Main St" });
    await company.addTool({ id: "drill", holderType: "project", holderId: "spaced" });
  });

  test("becomes the same as that one, which gets its tools", async () => {
    await run();

    expect((await read("projects", "spaced")).sameAs).toBe("plain");
    expect((await company.readTool("drill")).holderId).toBe("plain");
  });

  test("adds its amounts to that one's", async () => {
    await company.addTool({
      id: "cords",
      holderType: "project",
      holderId: "plain",
      stock: aStock(),
    });
    const route = { fromType: "project", fromId: "plain", toId: "spaced" };
    await sendRecord(backend, company.admin, aTransfer({ toolId: "cords", amount: 3, ...route }));

    await run();

    const balances = balancesOf(await company.readTool("cords"));
    expect(balances).toMatchObject([{ holder: { id: "plain" }, amount: 10 }]);
  });

  test("passes on its address", async () => {
    await run();

    expect((await read("projects", "plain")).address).toBe("4 Main St");
  });

  test("stays apart from an archived one", async () => {
    await company.data.projects.doc("plain").update({ status: "archived" });

    await run();

    expect(await read("projects", "spaced")).toMatchObject({ name: "Main Street", sameAs: null });
  });

  test("is not changed by a second run", async () => {
    await run();

    expect(await run()).toEqual({ changed: 0, failed: 0 });
  });
});

test("a category whose tidied name is another's gives that one its tools", async () => {
  await company.addCategory({ id: "plain", name: "Hand tools" });
  await company.addCategory({ id: "spaced", name: "Hand  tools" });
  await company.addTool({ id: "drill", categoryId: "spaced" });

  await run();

  expect((await company.readTool("drill")).categoryId).toBe("plain");
});
