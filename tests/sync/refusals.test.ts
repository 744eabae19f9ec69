import { deleteNote } from "@/sync/online-edits";

import { aSite, backend, phoneOf, waitUntil } from "./support";

describe("a transfer of a tool that was retired meanwhile", () => {
  async function aRefusedTransfer() {
    const site = await aSite();
    const phone = await phoneOf(site.ana);
    phone.link.hang();
    const entry = await phone.transfer(site.drill, site.clinic);
    await site.retire(site.drill);
    await phone.goOnline();
    const restore = () =>
      backend.call(site.olga, "changeTools", {
        toolIds: [site.drill.id],
        change: { type: "restore" },
      });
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

    await Promise.all([
      phone.workspace.outbox.retry([item.id]),
      phone.workspace.outbox.retry([item.id]),
    ]);
    await phone.drained();

    expect((await stored("transfer")).map(({ state }) => state).sort()).toEqual([
      "applied",
      "refused",
    ]);
  });

  test("goes out by itself once the tool is restored", async () => {
    const { phone, restore, drill, clinic, holderOf } = await aRefusedTransfer();

    await restore();
    await phone.drained();

    expect(await holderOf(drill)).toBe(clinic.id);
  });

  test("can be corrected", async () => {
    const { phone, item, entry, restore, drill, yard, holderOf } = await aRefusedTransfer();
    phone.goOffline();
    await restore();

    await phone.workspace.fieldWork.correctRecord(item.id, {
      ...entry,
      to: { type: "project", id: yard.id },
    });
    await phone.goOnline();
    await phone.drained();

    expect(await holderOf(drill)).toBe(yard.id);
  });

  test("leaves no file behind when discarded", async () => {
    const { phone, item } = await aRefusedTransfer();

    await phone.workspace.outbox.discard(item);

    expect(phone.disk.find(/outbox/)).toEqual([]);
  });
});

test("correcting a transfer that the phone refused, but the server already has, doubles nothing", async () => {
  const { ana, drill, clinic, countStored } = await aSite();
  const phone = await phoneOf(ana);
  await phone.session.sendAll();
  const entry = await phone.transfer(drill, clinic);
  phone.killAt(({ target }) => target.includes("/queue/"));
  await phone.killed();
  phone.disk.delete(/photos/);
  await phone.restart();
  const item = await phone.itemAt("refused");

  await phone.workspace.fieldWork.correctRecord(item.id, {
    ...entry,
    photoKeys: [await phone.takePhoto()],
  });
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

test("a new tool past the free limit goes out by itself once the company is on Pro", async () => {
  const { company, ana } = await aSite({ toolLimit: 1 });
  const phone = await phoneOf(ana);
  const saw = await phone.addTool();
  await phone.itemAt("refused");

  await company.update({ plan: "pro", toolLimit: null });
  await phone.drained();

  expect(await company.readTool(saw.id)).toBeDefined();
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

    await phone.workspace.fieldWork.correctNewTool(
      item,
      { ...twin, serialNumber: "DW-4472" },
      "form",
    );
    await phone.drained();

    expect(await holderOf(twin)).toBe(clinic.id);
  });

  test("can hand its transfer, as it was logged, to the existing tool", async () => {
    const { phone, item, drill, clinic, stored } = await aDuplicate();

    await phone.workspace.fieldWork.moveWorkToExistingTool(item, drill);
    await phone.drained();

    expect(await stored("transfer")).toMatchObject([
      { toolId: drill.id, fromId: null, toId: clinic.id },
    ]);
  });

  test("takes its transfer with it when discarded", async () => {
    const { phone, item } = await aDuplicate();

    await phone.workspace.outbox.discard(item);

    expect(phone.queue).toEqual([]);
  });
});

describe("a refused new tool that names a new project", () => {
  async function aDuplicateAtPier9() {
    const site = await aSite();
    const phone = await phoneOf(site.ana);
    const holder = { type: "newProject", name: "Pier 9" };
    const twin = await phone.addTool({ serialNumber: site.drill.serialNumber, holder });
    const item = await phone.itemAt("refused");
    return { ...site, phone, twin, item, pier: item.tool.holder };
  }

  test("does not hold up a transfer to that project", async () => {
    const { phone, drill, pier, holderOf } = await aDuplicateAtPier9();

    await phone.transfer(drill, pier);
    await waitUntil("only the refused tool is left", () => phone.queue.length === 1);

    expect(await holderOf(drill)).toBe(pier.id);
  });

  test("puts the existing tool there when it gives way to it", async () => {
    const { phone, item, drill, pier, holderOf } = await aDuplicateAtPier9();

    await phone.workspace.fieldWork.moveWorkToExistingTool(item, drill);
    await phone.drained();

    expect(await holderOf(drill)).toBe(pier.id);
  });
});

test("an existing tool that was added later keeps its starting holder when work moves to it", async () => {
  const { company, ana, clinic, yard, holderOf } = await aSite();
  const phone = await phoneOf(ana);
  phone.goOffline();
  await phone.transfer(await phone.addTool({ serialNumber: "S-1" }), clinic);
  const atTheYard = { holderType: "project", holderId: yard.id, createdAt: Date.now() + 1 };
  const existing = await company.addTool({ serialNumber: "S-1", ...atTheYard });
  await phone.goOnline();

  await phone.workspace.fieldWork.moveWorkToExistingTool(await phone.itemAt("refused"), existing);
  await phone.drained();

  expect(await holderOf(existing)).toBe(yard.id);
});

test("two phones that each add Pier 9 with no signal end with one project, which has both tools", async () => {
  const { company, ana, olga, drill } = await aSite();
  const tools = [drill, await company.addTool()];
  const phones = await Promise.all([phoneOf(ana), phoneOf(olga)]);
  for (const [index, phone] of phones.entries()) {
    phone.goOffline();
    await phone.transfer(tools[index], await phone.addProject("Pier 9"));
  }

  await Promise.all(phones.map((phone) => phone.goOnline().then(() => phone.drained())));

  const piers = [...phones[0].view.projects.values()].filter(({ name }) => name === "Pier 9");
  expect(piers).toHaveLength(1);
  expect((await company.list("tools")).map(({ holderId }) => holderId)).toEqual([
    piers[0].id,
    piers[0].id,
  ]);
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
