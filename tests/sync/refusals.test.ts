import { NOBODY } from "@/domain/holders/holder";
import { unsyncedIdOf } from "@/domain/queue/unsynced";
import {
  correctNewTool,
  correctRecord,
  discardItem,
  moveWorkToExistingTool,
  retryItem,
} from "@/sync/corrections";
import { deleteNote } from "@/sync/field-work";

import { aSite, backend, phoneOf, waitUntil } from "./support";

describe("a transfer of a tool that was retired meanwhile", () => {
  async function aRefusedTransfer() {
    const site = await aSite();
    const phone = await phoneOf(site.ana);
    phone.link.hang();
    const entry = await phone.transfer(site.drill, site.clinic);
    await site.retire(site.drill);
    await phone.goOnline();
    const restore = () => backend.call(site.olga, "restoreTool", { toolId: site.drill.id });
    return { ...site, phone, entry, restore, item: await phone.itemAt("refused") };
  }

  test("stays through a restart, with its reason and its photo", async () => {
    const { phone, entry } = await aRefusedTransfer();

    await phone.restart();

    expect(phone.queue).toMatchObject([{ progress: { problem: { code: "tool-retired" } } }]);
    expect(await phone.workspace.outbox.photos.uriOf(entry.photoKeys[0])).not.toBeNull();
  });

  test("is applied once when Try again is tapped twice after a restore", async () => {
    const { phone, item, restore, stored } = await aRefusedTransfer();
    await restore();

    await Promise.all([retryItem(phone.workspace, item.id), retryItem(phone.workspace, item.id)]);
    await phone.drained();

    expect((await stored("transfer")).map(({ state }) => state).sort()).toEqual([
      "applied",
      "refused",
    ]);
  });

  test("can be corrected", async () => {
    const { phone, item, entry, restore, drill, yard, holderOf } = await aRefusedTransfer();
    await restore();

    await correctRecord(phone.workspace, item.id, {
      ...entry,
      to: { type: "project", id: yard.id },
    });
    await phone.drained();

    expect(await holderOf(drill)).toBe(yard.id);
  });

  test("leaves no file behind when discarded", async () => {
    const { phone, item } = await aRefusedTransfer();

    await discardItem(phone.workspace, item);

    expect(phone.disk.find(/outbox/)).toEqual([]);
  });
});

test("correcting a transfer that the phone refused, but the server already has, doubles nothing", async () => {
  const { ana, drill, clinic, countStored } = await aSite();
  const phone = await phoneOf(ana);
  const entry = await phone.transfer(drill, clinic);
  phone.killAt(({ target }) => target.includes("/queue/"));
  await phone.killed();
  phone.disk.delete(/photos/);
  await phone.restart();
  const item = await phone.itemAt("refused");

  await correctRecord(phone.workspace, item.id, { ...entry, photoKeys: [await phone.takePhoto()] });
  await phone.drained();

  expect(await countStored("transfer")).toBe(1);
});

test("a new tool past the free limit stays, with that reason", async () => {
  const phone = await phoneOf((await aSite({ toolLimit: 1 })).ana);

  await phone.addTool();

  expect((await phone.itemAt("refused")).progress).toMatchObject({
    problem: { code: "tool-limit" },
  });
});

describe("a new tool whose code is taken", () => {
  async function aDuplicate() {
    const site = await aSite();
    const phone = await phoneOf(site.ana);
    const twin = await phone.addTool({ serialNumber: site.drill.serialNumber });
    await phone.transfer(twin, site.clinic);
    return { ...site, phone, twin, item: await phone.itemAt("refused") };
  }

  test("holds up its own transfer and nothing else", async () => {
    const { phone, drill, yard } = await aDuplicate();

    await phone.transfer(drill, yard);
    await waitUntil("the other transfer has settled", () => phone.queue.length === 2);

    expect(phone.queue.map(({ progress }) => progress.stage)).toEqual(["refused", "waiting"]);
  });

  test("takes its transfer along once corrected", async () => {
    const { phone, item, twin, clinic, holderOf } = await aDuplicate();

    await correctNewTool(phone.workspace, item.id, { ...twin, serialNumber: "DW-4472" });
    await phone.drained();

    expect(await holderOf(twin)).toBe(clinic.id);
  });

  test("can hand its transfer to the existing tool", async () => {
    const { phone, item, ana, drill, clinic, stored } = await aDuplicate();

    await moveWorkToExistingTool(phone.workspace, item, drill);
    await phone.drained();

    expect(await stored("transfer")).toMatchObject([
      { toolId: drill.id, fromId: ana.id, toId: clinic.id },
    ]);
  });

  test("takes its transfer with it when discarded", async () => {
    const { phone, item } = await aDuplicate();

    await discardItem(phone.workspace, item);

    expect(phone.queue).toEqual([]);
  });
});

describe("a refused new tool that names a new project", () => {
  async function aDuplicateAtPier9() {
    const site = await aSite();
    const phone = await phoneOf(site.ana);
    const holder = { type: "newProject", name: "Pier 9" };
    const twin = await phone.addTool({ serialNumber: site.drill.serialNumber, holder });
    const findPier = async () =>
      (await site.company.list("projects")).find(({ name }) => name === "Pier 9");
    return { ...site, phone, twin, findPier, item: await phone.itemAt("refused") };
  }

  test.each([
    ["is discarded", ({ phone, item }) => discardItem(phone.workspace, item)],
    [
      "gives way to the existing tool",
      ({ phone, item, drill }) => moveWorkToExistingTool(phone.workspace, item, drill),
    ],
    [
      "is given another holder",
      ({ phone, item, twin }) =>
        correctNewTool(phone.workspace, item.id, { ...twin, serialNumber: null, holder: NOBODY }),
    ],
  ])("lets a transfer to that project through when it %s", async (_what, resolve) => {
    const site = await aDuplicateAtPier9();
    const { phone, drill, holderOf, findPier } = site;
    await phone.transfer(drill, { id: unsyncedIdOf("Pier 9") });

    await resolve(site);
    await phone.drained();

    expect(await holderOf(drill)).toBe((await findPier()).id);
  });

  test("leaves no project behind when nothing else needs it", async () => {
    const { phone, item, findPier } = await aDuplicateAtPier9();

    await discardItem(phone.workspace, item);

    expect(await findPier()).toBeUndefined();
  });
});

describe("deleting a queued note", () => {
  test("needs no signal if it never left the phone", async () => {
    const { ana, drill, stored } = await aSite();
    const phone = await phoneOf(ana);
    phone.link.hang();

    await deleteNote(phone.workspace, await phone.addNote(drill));
    await phone.goOnline();
    const later = await phone.addNote(drill);
    await phone.drained();

    expect(await stored("note")).toMatchObject([{ id: later.id }]);
  });

  test("needs signal if it may have arrived unanswered", async () => {
    const { ana, drill, countStored } = await aSite();
    const phone = await phoneOf(ana);
    void phone.link.dropReplies({ only: "firestore", after: "capturedAt" });
    const note = await phone.addNote(drill);
    await waitUntil("the server has it", () => countStored("note"));
    phone.goOffline();

    await expect(deleteNote(phone.workspace, note)).rejects.toMatchObject({
      problem: { code: "offline" },
    });
  });
});
