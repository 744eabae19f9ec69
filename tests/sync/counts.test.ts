import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { NO_MENDS } from "@/domain/counts/count-items";
import { MAX_TOOLS_A_TRANSFER } from "@/domain/limits";
import { missingReportOf } from "@/domain/tools/problems";
import { aStock } from "@/tests/support/builders";

import { aSite, phoneOf, track, waitUntil } from "./support";

const DAY = 24 * 3_600_000;

/** Longer than a round trip on a busy machine, which is as exactly as a clock can be measured. */
const aWhile = () => sleep(2000);

/** Ana is about to count the clinic, with no signal. The saw is listed there, and her drill is not. */
async function aCount(sawFields = {}) {
  const site = await aSite();
  const holder = { type: "project", id: site.clinic.id } as const;
  const saw = await site.company.addTool({
    holderType: "project",
    holderId: holder.id,
    ...sawFields,
  });
  const phone = await phoneOf(site.ana);
  await phone.session.sendAll();
  phone.goOffline();

  return {
    ...site,
    holder,
    saw,
    phone,
    tick: (tool) => phone.workspace.countWork.tick(holder, phone.view.toolById(tool.id)),
    async officeMoves(tool, to) {
      const office = await phoneOf(site.olga);
      await office.transfer(tool, to);
      await office.drained();
    },
    async saveAndSend(mends = {}) {
      await phone.workspace.countWork.save(holder, { ...NO_MENDS, ...mends });
      await phone.goOnline();
      await phone.drained(120_000);
    },
    rowsOf: async (kind: string) =>
      (await site.company.list("activity")).filter((row) => row.kind === kind),
  };
}

test("a count is one row of the feed, with what it found of each tool", async () => {
  const { saw, drill, tick, saveAndSend, company } = await aCount();
  await tick(drill);

  await saveAndSend({ missingIds: [saw.id] });

  const [row, ...others] = await company.list("activity");
  const findings = row.load.map(({ toolId, finding }) => [toolId, finding.type]);
  expect(others).toEqual([]);
  expect(Object.fromEntries(findings)).toEqual({ [saw.id]: "missing", [drill.id]: "extra" });
});

test("a count goes out without waiting for the verdicts on its lines", async () => {
  const { ana, clinic, drill } = await aSite();
  const holder = { type: "project", id: clinic.id } as const;
  const phone = await phoneOf(ana);
  await phone.workspace.countWork.tick(holder, phone.view.toolById(drill.id));
  const requests = phone.link.recordRequests("functions");

  await phone.workspace.countWork.save(holder, NO_MENDS);
  await phone.drained();

  const calls = String(Buffer.concat(requests)).match(/saveCount|judgeRecords/g);
  expect([...new Set(calls)]).toEqual(["saveCount", "judgeRecords"]);
});

test("the checks of one Save share a row of the feed", async () => {
  const { saw, drill, phone, rowsOf } = await aCount();
  const report = {
    kind: "check",
    result: "broken",
    photoKeys: [],
    comment: null,
    lat: null,
    lng: null,
  };

  await phone.save([saw, drill].map(({ id }) => ({ ...report, id: randomUUID(), toolId: id })));
  await phone.goOnline();
  await phone.drained();

  expect((await rowsOf("check")).map(({ load }) => load.length)).toEqual([2]);
});

test("a count that found nothing still reaches every member's mirror", async () => {
  const { phone, holder, saveAndSend, company, ana } = await aCount();
  await phone.workspace.countWork.start(holder);

  await saveAndSend();

  const other = await phoneOf(await company.addMember());
  expect(other.view.projects.get(holder.id).lastCount.byMemberId).toBe(ana.id);
});

describe("a tool is not marked missing if, unknown to the phone, it was", () => {
  test("moved away before the count", async () => {
    const { phone, holder, saw, yard, officeMoves, saveAndSend, company } = await aCount();
    await officeMoves(saw, yard);
    await phone.workspace.countWork.start(holder);

    await saveAndSend({ missingIds: [saw.id] });

    expect(missingReportOf(await company.readTool(saw.id))).toBeNull();
  });

  test("moved away and brought back during the count", async () => {
    const { phone, holder, saw, yard, clinic, officeMoves, saveAndSend, company } = await aCount();
    await phone.workspace.countWork.start(holder);
    await officeMoves(saw, yard);
    await officeMoves(saw, clinic);

    await saveAndSend({ missingIds: [saw.id] });

    expect(missingReportOf(await company.readTool(saw.id))).toBeNull();
  });
});

test("an extra that someone moved after its tick is not pulled back", async () => {
  const { phone, drill, yard, tick, officeMoves, saveAndSend, holderOf } = await aCount();
  await tick(drill);
  await officeMoves(drill, yard);

  await saveAndSend({ moveIds: [drill.id], photoKeys: [await phone.takePhoto()] });

  expect(await holderOf(drill)).toBe(yard.id);
});

test("what is used between an amount's tick and Save stays used, on the phone and the server", async () => {
  const {
    phone,
    holder,
    saw: screws,
    saveAndSend,
  } = await aCount({ stock: aStock({ amount: 10 }) });
  await phone.workspace.countWork.tick(holder, screws, 8);
  await aWhile();
  await phone.useStock(screws, 3);
  const amounts = track(phone, (view) => view.toolById(screws.id).stock.amount);

  await saveAndSend();

  expect(amounts).toEqual([7, 5]);
});

describe("a line has the true time of its tick", () => {
  async function reconnectBriefly({ phone }) {
    await phone.goOnline();
    await waitUntil(
      "the clock is measured",
      () => phone.workspace.openCounts.store.getState()[0].started.errorMs !== null,
    );
    await phone.session.sendAll();
    phone.goOffline();
  }

  test.each([
    ["on a clock that is a day ahead", async () => {}],
    ["after a restart", ({ phone }) => phone.restart()],
    ["when the clock is put right before Save", async ({ phone }) => (phone.clockError = 0)],
    ["behind the phone's own later work on the tool", ({ phone, saw }) => phone.addNote(saw)],
    [
      "when the clock is measured, and then put right while the app is closed",
      async (count) => {
        await reconnectBriefly(count);
        count.phone.clockError = 0;
        await count.phone.restart();
      },
    ],
  ])("%s", async (_when, meanwhile) => {
    const count = await aCount();
    count.phone.clockError = DAY;
    await count.tick(count.saw);
    const tickedAt = Date.now();
    await aWhile();
    await meanwhile(count);

    await count.saveAndSend();

    const [{ orderedAt }] = await count.stored("check");
    expect(Math.abs(orderedAt - tickedAt)).toBeLessThan(1500);
  });
});

test("a count takes more tools than a transfer does", async () => {
  const { phone, holder, company, saveAndSend, rowsOf } = await aCount();
  await company.fillWithTools(MAX_TOOLS_A_TRANSFER, { holderType: "project", holderId: holder.id });
  await phone.goOnline();
  await waitUntil(
    "they have loaded",
    () => phone.view.tools.length > MAX_TOOLS_A_TRANSFER + 1,
    60_000,
  );
  for (const tool of phone.view.tools) await phone.workspace.countWork.tick(holder, tool);

  await saveAndSend();

  expect((await rowsOf("count")).map(({ load }) => load.length)).toEqual([
    MAX_TOOLS_A_TRANSFER + 2,
  ]);
}, 180_000);
