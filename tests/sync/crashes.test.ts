import { readFileSync } from "node:fs";

import { thumbnailKeyOf } from "@/domain/photos/photo-keys";

import { aSite, phoneOf, readFromBucket, times, waitUntil } from "./support";

/** The moments just before and just after each write, removal and upload of the outbox. */
const isOnThePath = ({ name, target }) => name === "put" || target.includes("/outbox/");

async function countSteps(phone, work) {
  let steps = 0;
  phone.killAt((call) => {
    if (isOnThePath(call)) steps += 1;
    return false;
  });
  await work();
  await phone.drained();
  return steps;
}

/** Says whether the work was reported saved before the kill. */
async function killAtStep(step, phone, work) {
  let steps = 0;
  let wasReportedSaved = false;
  phone.killAt((call) => isOnThePath(call) && steps++ === step);
  void work().then(() => (wasReportedSaved = true));
  await phone.killed();

  await phone.restart();
  await phone.drained();
  return wasReportedSaved;
}

test("killed at any step of the path, a transfer arrives whole and once, or was never saved", async () => {
  const site = await aSite();
  const phone = await phoneOf(site.ana);
  const steps = await countSteps(phone, () => phone.transfer(site.drill, site.clinic));
  const tools = await site.company.addTools(times(steps, () => ({})));
  await waitUntil("the tools show", () => phone.view.tools.length > steps);
  await phone.workspace.saveMirror();

  const wasSaved = [];
  for (const [step, tool] of tools.entries()) {
    wasSaved.push(await killAtStep(step, phone, () => phone.transfer(tool, site.clinic)));
  }

  const [transfers, rows] = [await site.stored("transfer"), await site.company.list("activity")];
  expect(wasSaved.filter(Boolean).length).toBeGreaterThan(10);
  for (const [step, tool] of tools.entries()) {
    const own = transfers.filter(({ toolId }) => toolId === tool.id);
    if (!wasSaved[step] && own.length === 0) continue;
    const keys = own.flatMap(({ photoKeys: [key] }) => [key, thumbnailKeyOf(key)]);
    expect({
      step,
      transfers: own.length,
      rows: rows.filter(({ toolId }) => toolId === tool.id).length,
      photos: (await Promise.all(keys.map(readFromBucket))).filter(Boolean).length,
      holder: await site.holderOf(tool),
    }).toEqual({ step, transfers: 1, rows: 1, photos: 2, holder: site.clinic.id });
  }
});

test("killed half-way through saving five tools, all five are queued at the next start", async () => {
  const { company, ana, clinic } = await aSite();
  const tools = await company.addTools(times(5, () => ({})));
  const phone = await phoneOf(ana);
  phone.goOffline();
  phone.killAt(({ target }) => target.includes("/queue/") && target.includes(tools[2].id));
  void phone.save(await phone.fillInTransfer(tools, clinic));
  await phone.killed();

  await phone.restart();

  expect(phone.queue).toHaveLength(5);
});

test("killed as a transfer leaves the queue, the phone still shows its holder with no signal", async () => {
  const { ana, drill, clinic } = await aSite();
  const phone = await phoneOf(ana);
  phone.killAt(
    ({ name, target, moment }) =>
      name === "remove" && target.includes("/queue/") && moment === "after",
  );
  await phone.transfer(drill, clinic);
  await phone.killed();
  phone.goOffline();

  await phone.restart();

  expect(phone.queue).toEqual([]);
  expect(phone.view.toolById(drill.id).holderId).toBe(clinic.id);
});

describe("a draft", () => {
  async function aDraftedTransfer() {
    const { ana, drill, clinic } = await aSite();
    const phone = await phoneOf(ana);
    phone.goOffline();
    const form = await phone.fillInTransfer([drill], clinic);
    const draft = { name: form[0].id.split("_")[0], photoKeys: form[0].photoKeys, form: {} };
    await phone.workspace.outbox.drafts.save(draft);
    return { phone, form, draft };
  }

  test("keeps its photo through a restart days later", async () => {
    const { phone, draft } = await aDraftedTransfer();
    phone.clockError = 3 * 24 * 3_600_000;

    await phone.restart();

    expect(await phone.workspace.outbox.photos.uriOf(draft.photoKeys[0])).not.toBeNull();
  });

  test("does not come back if the app was killed just after its save", async () => {
    const { phone, form } = await aDraftedTransfer();
    await phone.save(form);

    await phone.restart();

    expect(await phone.workspace.outbox.drafts.all()).toEqual([]);
  });
});

test("a photo that nothing names is cleared away a day later", async () => {
  const phone = await phoneOf((await aSite()).ana);
  await phone.takePhoto();
  phone.clockError = 25 * 3_600_000;

  await phone.restart();

  expect(phone.disk.find(/outbox/)).toEqual([]);
});

test.each([
  ["the cache is purged", (disk) => disk.purgeCache()],
  ["the documents folder moves", (disk) => disk.moveDocuments()],
])("a queued photo still shows and uploads after %s", async (_event, happen) => {
  const { ana, drill, clinic } = await aSite();
  const phone = await phoneOf(ana);
  phone.link.hang();
  const [key] = (await phone.transfer(drill, clinic)).photoKeys;
  await phone.app.kill();
  happen(phone.disk);

  await phone.restart();
  const shown = readFileSync(await phone.workspace.photoUriOf(key));
  await phone.goOnline();
  await phone.drained();

  expect(await readFromBucket(key)).toEqual(shown);
});

test("a damaged item's file stays with its photo, and holds up nothing", async () => {
  const { ana, drill, clinic, yard } = await aSite();
  const phone = await phoneOf(ana);
  phone.link.hang();
  await phone.transfer(drill, clinic);
  phone.disk.rewrite(/queue/, (text) => text.slice(0, -5));
  const damaged = phone.disk.find(/outbox/);
  await phone.restart();
  await phone.goOnline();

  await phone.transfer(drill, yard);
  await phone.drained();

  expect(phone.disk.find(/outbox/)).toEqual(damaged);
});

test("a damaged item counts as unsent", async () => {
  const { ana, drill, clinic } = await aSite();
  const phone = await phoneOf(ana);
  phone.link.hang();
  await phone.transfer(drill, clinic);
  phone.disk.rewrite(/queue/, (text) => text.slice(0, -5));
  await phone.restart();
  await phone.goOnline();

  expect(await phone.session.sendAll()).toBe(1);
});

describe("on a full disk", () => {
  test("a save of several tools says so and queues none of them", async () => {
    const { company, ana, clinic } = await aSite();
    const tools = await company.addTools([{}, {}, {}]);
    const phone = await phoneOf(ana);
    const form = await phone.fillInTransfer(tools, clinic);
    phone.disk.room = 2;

    await expect(phone.save(form)).rejects.toMatchObject({ problem: { code: "disk-full" } });

    expect(phone.disk.find(/outbox.*json/)).toEqual([]);
  });

  test("work that is already queued still goes out, and frees its room", async () => {
    const { ana, drill, clinic } = await aSite();
    const phone = await phoneOf(ana);
    const [key] = (await phone.transfer(drill, clinic)).photoKeys;

    phone.disk.room = 0;
    await waitUntil("the outbox is empty", () => phone.disk.find(/outbox/).length === 0);

    expect(await readFromBucket(key)).not.toBeNull();
  });

  test("a transfer that has settled still shows after a restart with no signal", async () => {
    const { ana, drill, clinic } = await aSite();
    const phone = await phoneOf(ana);
    await phone.transfer(drill, clinic);
    phone.disk.room = 0;
    await waitUntil("the outbox is empty", () => phone.disk.find(/outbox/).length === 0);

    phone.goOffline();
    await phone.restart();

    expect(phone.view.toolById(drill.id).holderId).toBe(clinic.id);
  });
});
