import { setTimeout as sleep } from "node:timers/promises";

import { aSite, phoneOf } from "./support";

const HOUR = 3_600_000;

/** Longer than a round trip on a busy machine, which is as exactly as a clock can be measured. */
const aWhile = () => sleep(2000);

describe.each([
  ["ahead", 24 * HOUR],
  ["behind", -24 * HOUR],
])("from a phone whose clock is a day %s", (_direction, clockError) => {
  test.each([
    ["made online", () => {}],
    ["queued with no signal", (link) => link.cut()],
    ["held up on its way to the server", (link) => link.hang("firestore")],
  ])("a transfer %s takes its true time", async (_how, spoil) => {
    const { ana, drill, clinic, stored } = await aSite();
    const phone = await phoneOf(ana);
    phone.clockError = clockError;
    spoil(phone.link);
    await phone.transfer(drill, clinic);
    const madeAt = Date.now();
    await aWhile();

    await phone.goOnline();
    await phone.drained();

    const [{ orderedAt }] = await stored("transfer");
    expect(Math.abs(orderedAt - madeAt)).toBeLessThan(1500);
  });
});

describe("of two phones' hand-overs, the later wins", () => {
  async function twoOfflinePhones() {
    const site = await aSite();
    const [mine, theirs] = await Promise.all([phoneOf(site.ana), phoneOf(site.olga)]);
    await mine.session.sendAll();
    [mine, theirs].forEach((phone) => phone.goOffline());

    async function holderAfterSync() {
      for (const phone of [theirs, mine]) await phone.goOnline().then(() => phone.drained());
      return site.holderOf(site.drill);
    }
    return { ...site, mine, theirs, holderAfterSync };
  }

  test("when the earlier follows a note that was saved on a fast clock", async () => {
    const { mine, theirs, drill, clinic, yard, holderAfterSync } = await twoOfflinePhones();
    mine.clockError = 3 * HOUR;
    await mine.addNote(drill);
    mine.clockError = 0;
    await mine.transfer(drill, clinic);
    await aWhile();

    await theirs.transfer(drill, yard);

    expect(await holderAfterSync()).toBe(yard.id);
  });

  test("when its clock is 90 seconds slow", async () => {
    const { mine, theirs, drill, clinic, yard, holderAfterSync } = await twoOfflinePhones();
    mine.clockError = -90_000;
    await theirs.transfer(drill, yard);
    await aWhile();

    await mine.transfer(drill, clinic);

    expect(await holderAfterSync()).toBe(clinic.id);
  });

  test("when its clock was right at Save, and is a day fast after a restart", async () => {
    const { mine, theirs, drill, clinic, yard, holderAfterSync } = await twoOfflinePhones();
    await theirs.transfer(drill, yard);
    await aWhile();
    await mine.transfer(drill, clinic);

    mine.clockError = 24 * HOUR;
    await mine.restart();

    expect(await holderAfterSync()).toBe(clinic.id);
  });
});

test("two transfers keep their order when the clock is set back between them", async () => {
  const { ana, drill, clinic, yard, holderOf } = await aSite();
  const phone = await phoneOf(ana);
  phone.link.hang();
  await phone.transfer(drill, clinic);
  phone.clockError = -5 * HOUR;
  await phone.transfer(drill, yard);

  await phone.goOnline();
  await phone.drained();

  expect(await holderOf(drill)).toBe(yard.id);
});
