import { FieldValue, Timestamp } from "firebase-admin/firestore";

import { compareText } from "@/domain/records/ordering";
import { toolSchema } from "@/domain/tools/tool";
import { watchChanges } from "@/services/mirror.service";
import { aTool } from "@/tests/support/builders";

import { aSite, backend, newPhone, phoneOf, times, waitUntil } from "./support";

/** As an import writes them: all in one instant, which is finer than a millisecond. */
async function addToolsAtOnce(company, count: number, microsecond = 123_457) {
  const updatedAt = new Timestamp(1_798_000_000, microsecond * 1000);
  const batch = backend.db.batch();
  for (const id of times(count, (index) => `tool-${microsecond}-${index}`)) {
    const tool = toolSchema.encode(aTool({ id, companyId: company.id }));
    batch.set(company.data.tools.doc(id).withConverter(null), { ...tool, updatedAt });
  }
  await batch.commit();
}

const isOffline = (phone) => phone.workspace.connection.store.getState().status === "offline";

test.each([
  ["with no signal", (link) => link.cut()],
  ["on a link that hangs", (link) => link.hang()],
])("a cold start %s opens on the mirror, with the queue laid over it", async (_link, spoil) => {
  const { ana, drill, clinic } = await aSite();
  const phone = await phoneOf(ana);
  spoil(phone.link);
  await phone.transfer(drill, clinic);

  await phone.restart();

  expect(phone.view.tools).toMatchObject([{ id: drill.id, holderId: clinic.id }]);
});

test("the empty snapshots of an offline start leave the mirror untouched", async () => {
  const phone = await phoneOf((await aSite()).ana);
  const before = phone.workspace.mirror.getState();
  phone.goOffline();

  await phone.restart();
  await waitUntil("the listeners have answered", () => isOffline(phone));

  expect(phone.workspace.mirror.getState()).toEqual(before);
});

test("a history that was opened before opens with no signal", async () => {
  const { ana, drill, clinic } = await aSite();
  const phone = await phoneOf(ana);
  await phone.openHistory(drill);
  const { id } = await phone.transfer(drill, clinic);
  await phone.drained();
  phone.goOffline();

  await phone.restart();

  expect((await phone.openHistory(drill)).transfer).toMatchObject([{ id, state: "applied" }]);
});

test("a phone catches up when signal returns, even if the radio never says so", async () => {
  const { ana, drill, retire } = await aSite();
  const phone = await phoneOf(ana);
  phone.goOffline();
  await waitUntil("the phone notices", () => isOffline(phone));
  await retire(drill);

  phone.link.restore();
  await waitUntil("the tool changes", () => phone.view.toolById(drill.id).revision === 2);

  expect(phone.view.toolById(drill.id).status).toBe("retired");
});

test("a wake with nothing new changes nothing on screen", async () => {
  const { ana, drill, clinic } = await aSite();
  const phone = await phoneOf(ana);
  phone.link.hang();
  await phone.transfer(drill, clinic);
  await phone.restart();
  const { view } = phone;

  void phone.workspace.sendAll();
  await phone.workspace.outbox.queue.refresh();

  expect(phone.view).toBe(view);
});

describe.each([
  ["index", /mirror\/index/, (text) => text.slice(0, 40)],
  ["tools", /mirror\/tools/, () => '{"version":1,"value":[{}]}'],
])("when the mirror's %s file is corrupt", (_file, path, damage) => {
  test("the mirror is rebuilt, and the queue is whole", async () => {
    const { ana, drill, clinic, holderOf } = await aSite();
    const phone = await phoneOf(ana);
    phone.link.hang();
    await phone.transfer(drill, clinic);
    await phone.app.kill();
    phone.disk.rewrite(path, damage);

    await phone.restart();
    await phone.goOnline();
    await Promise.all([phone.loaded(), phone.drained()]);

    expect(phone.view.tools).toMatchObject([{ id: drill.id }]);
    expect(await holderOf(drill)).toBe(clinic.id);
  });
});

describe("the first load", () => {
  test("is followed by listening from the newest tool alone, at any microsecond", async () => {
    const { company, ana } = await aSite();
    await Promise.all(times(8, (index) => addToolsAtOnce(company, 2, 123_451 + index)));
    const phone = await phoneOf(ana);
    const tools = { ...phone.workspace.server, name: "tools" };
    const firstHeardFrom = (tool) =>
      new Promise((resolve) => {
        const all = [];
        const stop = watchChanges(tools, tool, ({ versions, isCurrent }) => {
          all.push(...versions);
          if (!isCurrent) return;
          stop();
          resolve(all.sort((a, b) => a.updatedAt - b.updatedAt || compareText(a.id, b.id))[0].id);
        });
      });

    const heard = [];
    for (const tool of phone.view.tools) heard.push(await firstHeardFrom(tool));

    expect(heard).toEqual(phone.view.tools.map(({ id }) => id));
  });

  async function stoppedAfterOnePage(spoil) {
    const { company, ana } = await aSite();
    await addToolsAtOnce(company, 600);
    const phone = await newPhone(ana);
    phone.start();
    phone.session.store.subscribe(() => {
      phone.session.workspace?.mirror.subscribe((now, before) => {
        if (now.tools.length > 0 && before.tools.length === 0) spoil(phone.link);
      });
    });
    await waitUntil("a page is in", () => phone.session.workspace?.mirror.getState().tools.length);
    return phone;
  }

  test.each([
    ["a cut", (link) => link.cut()],
    ["a hang", (link) => link.hang()],
  ])("finishes after %s in its middle", async (_fault, spoil) => {
    const phone = await stoppedAfterOnePage(spoil);
    expect(phone.workspace.mirror.getState().isComplete).toBe(false);

    await phone.goOnline();
    await phone.loaded();

    expect(phone.view.tools).toHaveLength(601);
  });

  test("goes on from its place after a restart", async () => {
    const phone = await stoppedAfterOnePage((link) => link.hang());
    await phone.workspace.saveMirror();
    phone.goOffline();
    const firstPageBytes = phone.link.bytesReceived.firestore;

    await phone.restart();
    await phone.goOnline();
    await phone.loaded();

    expect(phone.view.tools).toHaveLength(601);
    expect(phone.link.bytesReceived.firestore).toBeLessThan(firstPageBytes * 1.5);
  });
});

describe("a tool document that lacks a field", () => {
  const spoil = (company, tool) =>
    company.data.tools
      .doc(tool.id)
      .update({ name: FieldValue.delete(), updatedAt: FieldValue.serverTimestamp() });

  test("does not keep a new phone from loading the others", async () => {
    const { company, ana, drill } = await aSite();
    await spoil(company, await company.addTool());

    expect((await phoneOf(ana)).view.tools).toMatchObject([{ id: drill.id }]);
  });

  test("does not hide another tool's change that is heard along with it", async () => {
    const { company, ana, drill, retire } = await aSite();
    const saw = await company.addTool();
    const phone = await phoneOf(ana);
    await phone.app.kill();
    await spoil(company, saw);
    await retire(drill);

    await phone.restart();
    await waitUntil("the tool changes", () => phone.view.toolById(drill.id).revision === 2);

    expect(phone.view.tools).toMatchObject([{ id: drill.id, status: "retired" }]);
  });
});

test("a write that commits late, with a time before the newest that the phone has seen, is found", async () => {
  const { company, ana, drill } = await aSite();
  const phone = await phoneOf(ana);
  const updatedAt = phone.view.toolById(drill.id).updatedAt - 10_000;
  await phone.app.kill();
  await company.data.tools.doc("late").set(aTool({ id: "late", companyId: company.id, updatedAt }));

  await phone.restart();

  expect(await waitUntil("it shows", () => phone.view.toolById("late"))).toMatchObject({
    id: "late",
  });
});
