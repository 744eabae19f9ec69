import { labelNumberOf } from "@/domain/labels/label-links";
import { outcomeOf, QUIET_PROJECT, testBackend, times } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { textOf } from "@/tests/support/pdf-pages";

const backend = testBackend({ projectId: QUIET_PROJECT });
const layout = { paperId: "avery5160", startAt: 1 };

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
});

async function printBlanks({ admin }, count: number) {
  const { pdf } = await backend.call(admin, "printBlankLabels", { count, layout });
  return (await textOf(pdf)).match(/TH-\d+/g);
}

const printFor = (member, tools) =>
  backend.call(member, "printToolLabels", { toolIds: tools.map(({ id }) => id), layout });

test("tools are printed in the order that was asked for", async () => {
  const [auger, welder] = await company.addTools([{ name: "Auger" }, { name: "Welder" }]);

  const { pdf } = await printFor(company.admin, [welder, auger]);

  expect(await textOf(pdf)).toMatch(/Welder.*Auger/s);
});

test("a tool with no tag is marked as having a label", async () => {
  const tool = await company.addTool();

  await printFor(company.admin, [tool]);

  expect(await company.readTool(tool.id)).toMatchObject({ hasLabel: true, tagCode: null });
});

test("a field member can't print labels", async () => {
  const tools = await company.addTools([{}]);

  expect(await outcomeOf(printFor(company.field, tools))).toBe("not-allowed");
});

test("another company's tool gets no label", async () => {
  const tools = await (await makeCompany(backend)).addTools([{}]);

  expect(await outcomeOf(printFor(company.admin, tools))).toBe("not-found");
});

test("a tool whose import was undone gets no label", async () => {
  const tools = await company.addTools([{ undone: { at: backend.now(), wasActive: true } }]);

  expect(await outcomeOf(printFor(company.admin, tools))).toBe("not-found");
});

test("two admins who print at once get different numbers", async () => {
  const sheets = await Promise.all(times(2, () => printBlanks(company, 5)));

  expect(new Set(sheets.flat()).size).toBe(10);
});

test("asking again after a lost reply gets new numbers", async () => {
  const [lost] = await printBlanks(company, 1);

  expect(await printBlanks(company, 1)).not.toContain(lost);
});

test("two companies never get the same number", async () => {
  const [ours] = await printBlanks(company, 1);

  expect(await printBlanks(await makeCompany(backend), 1)).not.toContain(ours);
});

test("numbers that tools already have, as any of their codes, are passed over", async () => {
  const [last] = await printBlanks(company, 1);
  const next = times(5, (index) => labelNumberOf(Number(last.replace("TH-", "")) + 1 + index));
  await company.addTools([
    { tagCode: next[0] },
    { internalNumber: next[2].toLowerCase() },
    { serialNumber: next[3] },
  ]);

  expect(await printBlanks(company, 2)).toEqual([next[1], next[4]]);
});
