import { aSite, backend, phoneOf, waitUntil } from "./support";

async function documentsOf(company) {
  const collections = await company.data.company.listCollections();
  return (await Promise.all(collections.map((each) => each.get()))).flatMap(({ docs }) => docs);
}

/** Ana's phone, and a way to put the company back as it is now. */
async function afterABackup() {
  const site = await aSite();
  const backup = await documentsOf(site.company);

  async function restoreBackup() {
    const batch = backend.db.batch();
    for (const { ref } of await documentsOf(site.company)) {
      if (!backup.some((kept) => kept.ref.path === ref.path)) batch.delete(ref);
    }
    for (const document of backup) batch.set(document.ref, document.data());
    await batch.commit();
  }
  return { ...site, restoreBackup, phone: await phoneOf(site.ana) };
}

describe.each([
  ["open", (_phone, restoreBackup) => restoreBackup()],
  [
    "closed",
    async (phone, restoreBackup) => {
      await phone.app.kill();
      await restoreBackup();
      await phone.restart();
    },
  ],
])("when the server is restored from a backup while the app is %s", (_state, restoreWith) => {
  test("the phone drops what the server has lost", async () => {
    const { phone, ana, drill, clinic, restoreBackup } = await afterABackup();
    await phone.transfer(drill, clinic);
    await phone.addTool();
    await phone.drained();

    await restoreWith(phone, restoreBackup);
    await waitUntil("the new tool has gone", () => phone.view.tools.length === 1);

    expect(phone.view.tools).toMatchObject([{ id: drill.id, holderId: ana.id }]);
  });

  test("the phone goes on hearing of changes", async () => {
    const { phone, company, restoreBackup } = await afterABackup();
    await phone.addTool();
    await phone.drained();
    await restoreWith(phone, restoreBackup);
    await waitUntil("the new tool has gone", () => phone.view.tools.length === 1);

    const pier = await company.addProject({ name: "Pier 9" });
    await waitUntil("the project shows", () => phone.view.projects.has(pier.id));

    expect(phone.view.projects.size).toBe(3);
  });

  test("the phone's next transfer stays", async () => {
    const { phone, olga, drill, clinic, yard, restoreBackup } = await afterABackup();
    for (const to of [clinic, olga]) await phone.transfer(drill, to);
    await phone.drained();
    await restoreWith(phone, restoreBackup);

    await phone.transfer(drill, yard);
    await phone.drained();

    expect(phone.view.toolById(drill.id).holderId).toBe(yard.id);
  });

  test("the phone sends again what it still holds", async () => {
    const { phone, drill, clinic, holderOf, restoreBackup } = await afterABackup();
    phone.link.cut("bucket");
    await phone.transfer(drill, clinic);
    await phone.itemAt("accepted");

    await restoreWith(phone, restoreBackup);
    await waitUntil("the tool has moved again", async () => (await holderOf(drill)) === clinic.id);
    await phone.goOnline();
    await phone.drained();

    expect(phone.view.toolById(drill.id).holderId).toBe(clinic.id);
  });
});
