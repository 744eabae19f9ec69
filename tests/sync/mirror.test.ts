import { Timestamp } from "firebase-admin/firestore";

import { toolSchema } from "@/domain/tools/tool";
import { fetchToolPage } from "@/services/tools.service";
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

const isOffline = (phone) => phone.workspace.link.getState().connection === "offline";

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

  await phone.workspace.wake();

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
  test("pages past tools that share one instant, at any microsecond", async () => {
    const { company, ana } = await aSite();
    await Promise.all(times(8, (index) => addToolsAtOnce(company, 2, 123_451 + index)));
    const phone = await phoneOf(ana);
    const { firebase } = phone.session.services;

    const paged = [];
    for (let page = 0; page < 18; page++) {
      paged.push(...(await fetchToolPage(firebase, company.id, { after: paged.at(-1), size: 1 })));
    }

    expect(paged.map(({ id }) => id).sort()).toEqual(phone.view.tools.map(({ id }) => id).sort());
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
