import { dayOf } from "@/domain/language/dates";
import { historyOf } from "@/domain/records/history";
import { crossedTransferIds } from "@/domain/records/kinds/transfer";
import { amountAt } from "@/domain/stock/amounts";
import { aStock } from "@/tests/support/builders";

import { aSite, backend, phoneOf, track, waitUntil } from "./support";

const HOUR = 3_600_000;

describe("A to B offline at 09:00, A to C online at 10:00, and the first syncs at 15:00", () => {
  let site, history;

  beforeAll(async () => {
    site = await aSite();
    const { ana, olga, drill, clinic, yard } = site;
    const [offline, online] = await Promise.all([phoneOf(ana), phoneOf(olga)]);
    offline.goOffline();
    offline.clockError = -6 * HOUR;
    await offline.transfer(drill, clinic);
    offline.clockError = 0;
    await online.transfer(drill, yard);
    await online.drained();

    await offline.goOnline();
    await offline.drained();
    history = historyOf({ toolId: drill.id, kind: "transfer" }, await site.stored("transfer"), []);
  });

  test("C holds the tool", async () => {
    expect(await site.holderOf(site.drill)).toBe(site.yard.id);
  });

  test("both are in history, in the order that they happened", () => {
    expect(history.map(({ toId }) => toId)).toEqual([site.yard.id, site.clinic.id]);
  });

  test("both are marked as crossed", () => {
    expect(crossedTransferIds(history).size).toBe(2);
  });
});

test("two offline phones that use 3 and 4 of 10 both end on 3", async () => {
  const { company, ana, olga } = await aSite();
  const stock = {
    amount: 10,
    unit: "boxes",
    reorderLevel: 0,
    comesBack: false,
    recentChangeIds: [],
  };
  const screws = await company.addTool({ stock });
  const phones = await Promise.all([phoneOf(ana), phoneOf(olga)]);
  const amounts = phones.map((phone) =>
    track(phone, (view) => view.toolById(screws.id).stock.amount),
  );
  phones.forEach((phone) => phone.goOffline());
  await Promise.all([phones[0].useStock(screws, 3), phones[1].useStock(screws, 4)]);

  await Promise.all(phones.map((phone) => phone.goOnline().then(() => phone.drained())));
  await waitUntil("each has heard of the other", () => amounts.every((shown) => shown.length > 2));

  expect(amounts).toEqual([
    [10, 7, 3],
    [10, 6, 3],
  ]);
});

test("two offline phones that each take 5 of 14 leave 4", async () => {
  const { company, ana, olga, yard } = await aSite();
  const from = { type: "project", id: yard.id };
  const cords = await company.addTool({
    holderType: "project",
    holderId: yard.id,
    stock: aStock({ amount: 14 }),
  });
  const phones = await Promise.all([phoneOf(ana), phoneOf(olga)]);
  const left = phones.map((phone) =>
    track(phone, (view) => amountAt(view.toolById(cords.id), from)),
  );
  for (const phone of phones) {
    phone.goOffline();
    const [entry] = await phone.fillInTransfer([cords], phone.view.me);
    await phone.save([{ ...entry, portion: { from, amount: 5 } }]);
  }

  await Promise.all(phones.map((phone) => phone.goOnline().then(() => phone.drained())));
  await waitUntil("each has heard of the other", () => left.every((shown) => shown.length > 2));

  expect(left).toEqual([
    [14, 9, 4],
    [14, 9, 4],
  ]);
});

describe("nothing flickers back while", () => {
  test("a chain of transfers settles", async () => {
    const { ana, olga, drill, clinic, yard } = await aSite();
    const phone = await phoneOf(ana);
    const holders = track(phone, (view) => view.toolById(drill.id).holderId);
    const badges = track(phone, (view) => view.syncStates.get(drill.id));

    for (const to of [clinic, yard, olga]) await phone.transfer(drill, to);
    await phone.drained();

    expect(holders).toEqual([ana.id, clinic.id, yard.id, olga.id]);
    expect(badges).toEqual([undefined, "pendingSync", undefined]);
  });

  test("a request is sent and then confirmed", async () => {
    const { ana, olga, drill, clinic } = await aSite({ fieldTransfersEnabled: false });
    const phone = await phoneOf(ana);
    const badges = track(phone, (view) => view.syncStates.get(drill.id));

    const { id } = await phone.transfer(drill, clinic);
    await phone.drained();
    await backend.call(olga, "confirmTransfer", { transferId: id });
    await waitUntil("the request is closed", () => phone.view.requests.length === 0);

    expect(badges).toEqual([undefined, "pendingSync", "awaitingApproval", undefined]);
  });

  test("a tool is handed to a project that was made offline", async () => {
    const { ana, drill } = await aSite();
    const phone = await phoneOf(ana);
    const saw = await phone.addTool({ holder: { type: "newProject", name: "Pier 9" } });
    await phone.transfer(drill, { id: phone.view.toolById(saw.id).holderId });
    const names = track(phone, (view) => view.projects.get(view.toolById(drill.id).holderId)?.name);

    await phone.drained();

    expect(names).toEqual(["Pier 9"]);
  });
});

test("a request leaves the holder alone, on the phone and on the server", async () => {
  const { ana, drill, clinic, holderOf } = await aSite({ fieldTransfersEnabled: false });
  const phone = await phoneOf(ana);
  const holders = track(phone, (view) => view.toolById(drill.id).holderId);

  await phone.transfer(drill, clinic);
  await phone.drained();

  expect([...holders, await holderOf(drill)]).toEqual([ana.id, ana.id]);
});

test("a request that is declined while its photo is still uploading shows as declined", async () => {
  const { ana, olga, drill, clinic } = await aSite({ fieldTransfersEnabled: false });
  const phone = await phoneOf(ana);
  phone.beforeUpload = (url) => (url.includes(".thumb.") ? url : new Promise(() => {}));
  const { id } = await phone.transfer(drill, clinic);
  await phone.itemAt("accepted");

  await backend.call(olga, "declineTransfer", { transferId: id, reason: "It is needed here." });
  await waitUntil("the badge has gone", () => !phone.view.syncStates.has(drill.id));

  expect(phone.view.queuedEntries).toMatchObject([{ id, state: "declined" }]);
});

test("a tool added offline can be transferred, serviced and noted before it has synced", async () => {
  const { ana, clinic, company } = await aSite();
  const phone = await phoneOf(ana);
  phone.goOffline();
  const saw = await phone.addTool();
  await phone.transfer(saw, clinic);
  await phone.addNote(saw);
  const repair = {
    type: "repair",
    date: dayOf(Date.now()),
    text: "New brushes.",
    setsInService: true,
  };
  await phone.save([
    { kind: "service", id: "repair", toolId: saw.id, costCents: null, photoKey: null, ...repair },
  ]);

  await phone.goOnline();
  await phone.drained();

  const rows = (await company.list("activity")).sort((a, b) => a.at - b.at);
  expect(rows.map(({ kind }) => kind)).toEqual(["tool_added", "transfer", "note", "service"]);
});
