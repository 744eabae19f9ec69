import { randomUUID } from "node:crypto";

import pLimit from "p-limit";

import { lockAcrossTabs } from "@/device/browser/tab-lock";

import { aSite, phoneOf, readFromBucket, waitUntil } from "./support";

/** Stands in for a browser's Web Locks, and its note of who had the lock last. */
function aBrowsersLock() {
  const inTurn = pLimit(1);
  const holders = [];
  return lockAcrossTabs({
    locks: { request: (_name, task) => inTurn(task) },
    swapHolder: async (_folder, holderId) => holders.splice(0, 1, holderId)[0],
    newId: randomUUID,
  });
}

async function twoTabs() {
  const site = await aSite();
  const lockFolder = aBrowsersLock();
  const first = await phoneOf(site.ana, { lockFolder });
  const second = await phoneOf(site.ana, { lockFolder, disk: first.disk });
  return { ...site, first, second };
}

async function twoOfflineTabs() {
  const tabs = await twoTabs();
  tabs.first.goOffline();
  tabs.second.goOffline();
  return tabs;
}

test("both tabs drain one queue, and each transfer arrives once, in order", async () => {
  const { first, second, drill, clinic, yard, olga, stored } = await twoOfflineTabs();
  for (const to of [clinic, yard, olga]) await first.transfer(drill, to);

  await Promise.all([first, second].map((tab) => tab.goOnline().then(() => tab.drained())));

  const transfers = (await stored("transfer")).sort((a, b) => a.orderedAt - b.orderedAt);
  expect(transfers.map(({ toId }) => toId)).toEqual([clinic.id, yard.id, olga.id]);
});

test("a tab sends what a closed tab left queued", async () => {
  const { first, second, drill, clinic } = await twoOfflineTabs();
  const { photoKeys } = await first.transfer(drill, clinic);
  await first.session.stop();

  await second.goOnline();
  await second.drained();

  expect(await readFromBucket(photoKeys[0])).not.toBeNull();
});

test("a tab does not send what the other has discarded", async () => {
  const { first, second, drill, clinic, countStored } = await twoOfflineTabs();
  await first.transfer(drill, clinic);
  await second.workspace.outbox.queue.refresh();

  await second.workspace.outbox.discard(second.queue[0]);
  first.link.restore();
  await first.drained();

  expect(await countStored("transfer")).toBe(0);
});

test("a tab keeps a photo that only the other tab's item names", async () => {
  const { first, second, drill, clinic } = await twoOfflineTabs();
  const { photoKeys } = await first.transfer(drill, clinic);

  await second.workspace.outbox.releasePhotos(photoKeys);

  expect(await first.workspace.outbox.photos.uriOf(photoKeys[0])).not.toBeNull();
});

test("the mirror stays whole when one tab writes it afresh under the other", async () => {
  const { first, second, company } = await twoTabs();
  second.disk.delete(/index.json/);
  await second.restart();
  await second.loaded();
  await second.workspace.saveMirror();
  await second.app.kill();

  await company.addTool();
  await waitUntil("the new tool shows", () => first.view.tools.length === 2);
  await first.workspace.saveMirror();
  first.goOffline();
  await first.restart();

  expect(first.view.isComplete).toBe(true);
});
