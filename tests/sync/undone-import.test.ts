import { importFile, undoImport } from "@/tests/support/importing";

import { aSite, backend, phoneOf, waitUntil } from "./support";

/** Ana's phone has an imported rake and shovel, and then loses its signal. */
async function aPhoneWithImportedTools() {
  const site = await aSite();
  const imported = await importFile(backend, site.company, "Name\nRake\nShovel");
  const phone = await phoneOf(site.ana);
  const toolNamed = (wanted) => phone.view.tools.find(({ name }) => name === wanted);
  await waitUntil("the rake is on the phone", () => toolNamed("Rake"));
  phone.link.hang();
  return { ...site, phone, toolNamed, undo: () => undoImport(backend, site.olga, imported) };
}

test("a phone that was offline drops an undone import's tools for good", async () => {
  const { phone, toolNamed, undo, drill } = await aPhoneWithImportedTools();
  await undo();

  await phone.goOnline();
  await waitUntil("the rake is gone", () => !toolNamed("Rake"));
  await phone.workspace.saveMirror();
  phone.link.hang();
  await phone.restart();

  expect(phone.view.tools).toMatchObject([{ id: drill.id }]);
});

test("a transfer that was queued on an undone tool is kept, with its tool", async () => {
  const { phone, toolNamed, undo, clinic } = await aPhoneWithImportedTools();
  await phone.transfer(toolNamed("Shovel"), clinic);
  await undo();

  await phone.goOnline();
  await phone.drained();

  expect(toolNamed("Shovel")).toMatchObject({ holderId: clinic.id });
});
