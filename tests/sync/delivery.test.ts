import { randomBytes } from "node:crypto";

import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { correctionFormOf } from "@/domain/queue/pending-work";
import { processRecord } from "@/functions/records/judge-records";
import { aNote } from "@/tests/support/builders";
import { recordDocument, storeRecord } from "@/tests/support/records";

import { aSite, backend, phoneOf, readFromBucket, times, waitUntil } from "./support";

async function anaOnSite() {
  const site = await aSite();
  return { ...site, phone: await phoneOf(site.ana) };
}

const sendFaultOf = (phone) =>
  waitUntil("a send fails", () => phone.workspace.connection.store.getState().sendFault);

const uploadsOf = (phone) =>
  phone.app.calls
    .filter(({ name }) => name === "put")
    .map(({ target }) => new URL(target).pathname);

describe("a transfer arrives once, with one activity row", () => {
  const countsAt = async ({ countStored, company }) => ({
    transfers: await countStored("transfer"),
    rows: (await company.list("activity")).length,
  });

  test("when Save is tapped five times on a slow link", async () => {
    const site = await anaOnSite();
    const { phone, drill, clinic } = site;
    phone.link.throttle({ kbitPerSecond: 400, roundTripMs: 100 });
    const form = await phone.fillInTransfer([drill], clinic);

    await Promise.all(times(5, () => phone.save(form)));
    await phone.drained();

    expect(await countsAt(site)).toEqual({ transfers: 1, rows: 1 });
  });

  test("when the reply to its write is lost", async () => {
    const site = await anaOnSite();
    const { phone, drill, clinic } = site;
    void phone.link.dropReplies({ only: "firestore", after: "capturedAt" });
    await phone.transfer(drill, clinic);
    await waitUntil("the server has it", () => site.countStored("transfer"));
    expect(phone.queue[0].progress.stage).toBe("waiting");

    await phone.goOnline();
    await phone.drained();

    expect(await countsAt(site)).toEqual({ transfers: 1, rows: 1 });
  });

  test("when its trigger runs twice", async () => {
    const site = await anaOnSite();
    const { id } = await site.phone.transfer(site.drill, site.clinic);
    await site.phone.drained();

    await processRecord(backend, { companyId: site.company.id, kind: "transfer", id });

    expect(await countsAt(site)).toEqual({ transfers: 1, rows: 1 });
  });
});

test("a tap on Save after the transfer has arrived queues nothing", async () => {
  const { phone, drill, clinic } = await anaOnSite();
  const entry = await phone.transfer(drill, clinic);
  await phone.drained();

  await phone.save([entry]);

  expect(phone.queue).toEqual([]);
});

test("a new tool whose reply is lost is counted once", async () => {
  const { phone, company } = await anaOnSite();
  const replyLost = phone.link.dropReplies({ only: "functions", after: "addTool" });
  await phone.addTool();
  await replyLost;

  await phone.goOnline();
  await phone.drained();

  expect(await company.countActiveTools()).toBe(2);
});

describe("photos", () => {
  test("reach the bucket as they were taken", async () => {
    const { phone, drill, clinic } = await anaOnSite();
    const photo = { full: randomBytes(9000), thumbnail: randomBytes(900) };
    const key = await phone.takePhoto(photo);

    await phone.transfer(drill, clinic, [key]);
    await phone.drained();

    expect(await readFromBucket(key)).toEqual(photo.full);
    expect(await readFromBucket(thumbnailKeyOf(key))).toEqual(photo.thumbnail);
  });

  test("go up in full only after every waiting record", async () => {
    const { phone, company, drill, clinic } = await anaOnSite();
    const saw = await company.addTool();
    await waitUntil("the saw shows", () => phone.view.toolById(saw.id));
    phone.link.hang();
    await phone.transfer(drill, clinic);
    await phone.transfer(saw, clinic);

    await phone.goOnline();
    await phone.drained();

    const areThumbnails = uploadsOf(phone).map((path) => path.endsWith(".thumb.jpg"));
    expect(areThumbnails).toEqual([true, true, false, false]);
  });

  test("that several tools share are uploaded once", async () => {
    const { company, ana, clinic } = await aSite();
    const tools = await company.addTools([{}, {}, {}]);
    const phone = await phoneOf(ana);

    await phone.save(await phone.fillInTransfer(tools, clinic));
    await phone.drained();

    expect(uploadsOf(phone)).toHaveLength(2);
  });

  test("leave the phone once they are uploaded", async () => {
    const { phone, drill, clinic } = await anaOnSite();

    await phone.transfer(drill, clinic);
    await phone.drained();

    expect(phone.disk.find(/outbox/)).toEqual([]);
  });

  test.each([
    ["photo", /photos\/[^.]+\.jpg$/],
    ["thumbnail", /thumb\.jpg$/],
  ])("are not sent if the %s was cut short, and can be taken again", async (_which, file) => {
    const { phone, drill, clinic } = await anaOnSite();
    const key = await phone.takePhoto();
    phone.disk.rewrite(file, (content) => content.slice(0, 100));

    await phone.transfer(drill, clinic, [key]);
    const item = await phone.itemAt("refused");

    expect(correctionFormOf(item, item.progress.problem).name).toBe("Transfer");
    expect(uploadsOf(phone)).toEqual([]);
  });

  test("whose full file has gone leave their thumbnail to stand in", async () => {
    const { phone, drill, clinic } = await anaOnSite();
    const key = await phone.takePhoto();
    phone.disk.delete(/photos\/[^.]+\.jpg$/);

    await phone.transfer(drill, clinic, [key]);
    await phone.drained();

    expect(await readFromBucket(thumbnailKeyOf(key))).not.toBeNull();
  });
});

describe.each([
  ["the bucket answers 500", (phone) => void phone.link.answerWith(500, "bucket")],
  [
    "the upload's URL has expired",
    (phone) => (phone.beforeUpload = (url) => url.replace(/X-Amz-Date=\d{4}/, "X-Amz-Date=2020")),
  ],
])("when %s", (_fault, breakUploads) => {
  async function afterAFailedUpload() {
    const site = await anaOnSite();
    breakUploads(site.phone);
    const { photoKeys } = await site.phone.transfer(site.drill, site.clinic);
    await waitUntil(
      "an upload fails",
      () => site.phone.workspace.connection.store.getState().uploadFault,
    );
    return { ...site, key: photoKeys[0] };
  }

  test("the photo is not reported as uploaded, and its record is stored all the same", async () => {
    const { phone, countStored } = await afterAFailedUpload();

    expect(phone.workspace.outbox.store.getState().uploaded.size).toBe(0);
    expect(await countStored("transfer")).toBe(1);
  });

  test("the fault is the bucket's, not the signal's", async () => {
    const { phone } = await afterAFailedUpload();

    expect(phone.workspace.connection.store.getState().uploadFault.code).toBe("bucket-down");
  });

  test("the upload is tried again unprompted", async () => {
    const { phone, key } = await afterAFailedUpload();

    phone.link.restore();
    phone.beforeUpload = (url) => url;
    await phone.drained();

    expect(await readFromBucket(key)).not.toBeNull();
  });
});

describe.each([
  ["thumbnail", thumbnailKeyOf],
  ["full photo", (key) => key],
])("a %s that can never be uploaded", (_size, keyToFail) => {
  test("does not hold up another tool's transfer or its photo", async () => {
    const { company, ana, drill, clinic } = await aSite();
    const saw = await company.addTool();
    const phone = await phoneOf(ana);
    const doomed = await phone.takePhoto();
    phone.beforeUpload = (url) =>
      url.includes(keyToFail(doomed)) ? Promise.reject(new Error("Reset.")) : url;
    const stuck = await phone.transfer(drill, clinic, [doomed]);

    await phone.transfer(saw, clinic);
    await waitUntil("the saw's transfer has settled", () => phone.queue.length === 1);

    expect(phone.queue[0].id).toBe(stuck.id);
  });
});

test("the queue drains when signal returns, even if the radio never says so", async () => {
  const { phone, drill, clinic, holderOf } = await anaOnSite();
  phone.goOffline();
  await phone.transfer(drill, clinic);
  await sendFaultOf(phone);

  phone.link.restore();
  await phone.drained();

  expect(await holderOf(drill)).toBe(clinic.id);
});

test("a transfer whose trigger never runs is applied when the phone asks after it", async () => {
  const { phone, ana, drill, clinic, holderOf } = await anaOnSite();
  phone.goOffline();
  const { id } = await phone.transfer(drill, clinic);
  const stored = recordDocument(backend, { companyId: ana.companyId, kind: "transfer", id });
  // The trigger leaves a record that has a state alone, and an update does not fire it again.
  await stored.set({ state: "applied" });
  const later = await storeRecord(backend, ana, aNote({ toolId: drill.id }));
  await waitUntil("triggers have run", async () =>
    (await recordDocument(backend, later).get()).get("state"),
  );
  await stored.set({ ...phone.queue[0].record, createdAt: new Date() });

  await phone.goOnline();
  await phone.drained();

  expect(await holderOf(drill)).toBe(clinic.id);
});

test("a record that the rules reject holds up none of those that were sent with it", async () => {
  const { company, ana, clinic, countStored } = await aSite();
  const tools = await company.addTools(times(5, () => ({})));
  const phone = await phoneOf(ana);
  phone.goOffline();
  const [spoilt] = await phone.save(await phone.fillInTransfer(tools, clinic));
  await phone.workspace.outbox.queue.update([spoilt.id], (item) => ({
    ...item,
    record: { ...item.record, lat: 999 },
  }));

  await phone.goOnline();
  await phone.itemAt("refused");
  await waitUntil("the others have settled", () => phone.queue.length === 1);

  expect(await countStored("transfer")).toBe(4);
});

test("one call sends a closed app's work, photos included", async () => {
  const { phone, drill, clinic, holderOf } = await anaOnSite();
  phone.goOffline();
  const { photoKeys } = await phone.transfer(drill, clinic);
  await phone.app.kill();
  phone.link.restore();
  phone.start();

  const unsentCount = await phone.session.sendAll();

  expect([unsentCount, await holderOf(drill)]).toEqual([0, clinic.id]);
  expect(await readFromBucket(photoKeys[0])).not.toBeNull();
});
