import { findLeftoverWork } from "@/sync/outbox/outbox";

import { aSite, backend, phoneOf, waitUntil } from "./support";

/** Ana's phone, with a transfer that a dead connection to the functions keeps from leaving. */
async function withUnsentWork() {
  const site = await aSite();
  const phone = await phoneOf(site.ana);
  phone.link.cut("functions");
  await phone.transfer(site.drill, site.clinic);
  return { ...site, phone };
}

describe("signing out", () => {
  test("removes the mirror", async () => {
    const { phone } = await withUnsentWork();

    await phone.signOut();

    expect(phone.disk.find(/mirror/)).toEqual([]);
  });

  test("removes a list that was being imported, which may hold costs", async () => {
    const { phone } = await withUnsentWork();
    await phone.workspace.keptImport.keepFile({ id: "list", name: "tools.csv", tables: [] });
    const kept = phone.disk.find(/tables\.json/);

    await phone.signOut();

    expect([kept.length, phone.disk.find(/tables\.json/)]).toEqual([1, []]);
  });

  test("keeps unsent work until the same user is back", async () => {
    const { phone, ana, stored } = await withUnsentWork();
    await phone.signOut();
    await phone.goOnline();

    await phone.signIn(ana);
    await phone.loaded();
    await phone.drained();

    expect(await stored("transfer")).toMatchObject([{ byMemberId: ana.id }]);
  });
});

describe("signing out during an upload", () => {
  async function signOutWhileUploading() {
    const { ana, drill, clinic } = await aSite();
    const phone = await phoneOf(ana);
    phone.link.hang("bucket");
    const { photoKeys } = await phone.transfer(drill, clinic);
    const { photos } = phone.workspace.outbox;
    const outcome = photos.upload(photoKeys[0]).then(
      () => "stored",
      () => "stopped",
    );
    const isPut = ({ name, target }) => name === "put" && target.includes(photoKeys[0]);
    await waitUntil("the photo is on its way", () => phone.app.calls.some(isPut));
    await phone.signOut();
    return { link: phone.link, outcome };
  }

  test("stops it", async () => {
    const { link, outcome } = await signOutWhileUploading();

    link.restore();

    expect(await outcome).toBe("stopped");
  });

  test("logs no fault of the bucket", async () => {
    const { link, outcome } = await signOutWhileUploading();
    const warn = jest.spyOn(console, "warn");

    link.cut();
    await outcome;

    expect(warn).not.toHaveBeenCalled();
    warn.mockRestore();
  });
});

describe("the phone's next user", () => {
  test("from another company sees neither the work nor the tools", async () => {
    const [{ phone }, other] = await Promise.all([withUnsentWork(), aSite()]);
    await phone.signOut();

    await phone.signIn(other.olga);
    await phone.loaded();

    expect(phone.queue).toEqual([]);
    expect(phone.view.tools.map(({ id }) => id)).toEqual([other.drill.id]);
  });

  test("sends none of the work, even if an answer that it waited for comes after they sign in", async () => {
    const { ana, olga, drill, clinic, company } = await aSite();
    const phone = await phoneOf(ana);
    phone.link.hang("functions");
    // A changed clock must be measured before the tool can go.
    phone.clockError = 60_000;
    await phone.addTool();
    void phone.session.sendAll();
    await phone.signOut();
    await phone.signIn(olga);
    await phone.loaded();

    await phone.goOnline();
    await phone.transfer(drill, clinic);
    await phone.drained();

    const [anasOutbox] = await findLeftoverWork(phone.session.services, ana.id);
    expect(anasOutbox.queue.items).toMatchObject([{ progress: { stage: "waiting" } }]);
    expect(await company.list("tools")).toHaveLength(1);
  });
});

describe("a removed member", () => {
  test("loses the mirror", async () => {
    const { phone, ana, remove } = await withUnsentWork();

    await remove(ana);
    await phone.reaches("noCompany");

    expect(phone.disk.find(/mirror/)).toEqual([]);
  });

  test("loses it at the next start if the app was killed first", async () => {
    const { phone, ana, remove } = await withUnsentWork();
    phone.killAt(({ name }) => name === "removeFolder");
    await remove(ana);
    await phone.killed();
    phone.goOffline();

    await phone.restart();

    expect(phone.disk.find(/mirror/)).toEqual([]);
  });

  test("keeps unsent work, with its photo", async () => {
    const { phone, ana, remove } = await withUnsentWork();

    await remove(ana);
    await phone.reaches("noCompany");

    const [outbox] = await findLeftoverWork(phone.session.services, ana.id);
    const [key] = outbox.queue.items[0].record.photoKeys;
    expect(await outbox.photos.uriOf(key)).not.toBeNull();
  });
});

test("an account that is deleted on another device leaves no file on this one", async () => {
  const { phone, ana } = await withUnsentWork();

  await backend.db.doc(`users/${ana.id}`).delete();
  await phone.reaches("signedOut");

  expect(phone.disk.find(/./)).toEqual([]);
});
