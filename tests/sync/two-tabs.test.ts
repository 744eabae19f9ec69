import { aSite, phoneOf, readFromBucket, waitUntil } from "./support";

async function twoTabs() {
  const site = await aSite();
  const first = await phoneOf(site.ana);
  const second = await phoneOf(site.ana, { disk: first.disk });
  first.link.cut("bucket");
  second.link.cut("bucket");
  return { ...site, first, second };
}

test("both tabs drain one queue, and each transfer arrives once, in order", async () => {
  const { first, second, drill, clinic, yard, olga, stored } = await twoTabs();
  for (const to of [clinic, yard, olga]) await first.transfer(drill, to);

  await Promise.all([first, second].map((tab) => tab.goOnline().then(() => tab.drained())));

  const transfers = (await stored("transfer")).sort((a, b) => a.orderedAt - b.orderedAt);
  expect(transfers.map(({ toId }) => toId)).toEqual([clinic.id, yard.id, olga.id]);
});

test("a tab sends what a closed tab left queued", async () => {
  const { first, second, drill, clinic } = await twoTabs();
  const { photoKeys } = await first.transfer(drill, clinic);
  await first.app.kill();

  await second.goOnline();
  await second.drained();

  expect(await readFromBucket(photoKeys[0])).not.toBeNull();
});

test("a tab does not send what the other has discarded", async () => {
  const { first, second, drill, clinic, countStored } = await twoTabs();
  await first.transfer(drill, clinic);
  await second.workspace.wake();

  await second.workspace.outbox.discard(second.queue[0]);
  first.link.restore();
  await first.drained();

  expect(await countStored("transfer")).toBe(0);
});

test("a tab keeps a photo that only the other tab's item names", async () => {
  const { first, second, drill, clinic } = await twoTabs();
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
