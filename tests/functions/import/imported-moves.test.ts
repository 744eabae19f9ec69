import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";

import { recordsOf } from "@/functions/records/records";
import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { importFile, readInventory, undoImport } from "@/tests/support/importing";
import { sendRecord } from "@/tests/support/records";

const minutesAgo = (minutes) => Date.now() - minutesToMilliseconds(minutes);

/** A drill that was imported at Pier 9 an hour ago, and that a second sheet moved ten minutes ago. */
async function aMovedDrill(companyFields = {}) {
  const backend = testBackend({ projectId: QUIET_PROJECT });
  const company = await makeCompany(backend, companyFields);
  const importAt = (project) => importFile(backend, company, `Name,Project\nDrill,${project}`);
  const drill = async () => (await readInventory(company)).tools[0];
  backend.setTime(minutesAgo(60));
  await importAt("Pier 9");
  const first = await drill();
  backend.setTime(minutesAgo(10));
  const second = await importAt("Mill Street");
  backend.setTime(null);
  return {
    first,
    drill,
    importAt,
    history: async () =>
      (await recordsOf(company.data, "transfer").get()).docs.map((each) => each.data()),
    undo: () => undoImport(backend, company.admin, second),
    confirm: ({ id }) => backend.call(company.admin, "confirmTransfer", { transferId: id }),
    takeAt: (capturedAt) =>
      sendRecord(
        backend,
        company.field,
        aTransfer({
          toolId: first.id,
          toType: "member",
          toId: company.field.id,
          capturedAt,
          createdAt: Date.now(),
        }),
      ),
  };
}

test("a sheet's move is in history as a correction", async () => {
  const { first, drill, history } = await aMovedDrill();

  expect(await history()).toMatchObject([
    {
      isCorrection: true,
      fromId: first.holderId,
      toId: (await drill()).holderId,
      importedFrom: "tools.csv",
    },
  ]);
});

test("a third sheet can move the tool again", async () => {
  const { importAt, history } = await aMovedDrill();

  await importAt("Oak School");

  expect(await history()).toHaveLength(2);
});

test("an undo takes the move out of history", async () => {
  const { first, drill, undo, history } = await aMovedDrill();

  await undo();

  expect([(await drill()).holderId, await history()]).toEqual([first.holderId, []]);
});

test("a hand-over after the sheet's move follows it in history", async () => {
  const { takeAt, history } = await aMovedDrill();

  await takeAt(minutesAgo(5));

  expect(await history()).toHaveLength(2);
});

describe("what was made before the sheet's move, but counts only after it", () => {
  test("a hand-over takes the tool", async () => {
    const { takeAt, drill } = await aMovedDrill();

    await takeAt(minutesAgo(30));

    expect((await drill()).holderType).toBe("member");
  });

  test("a hand-over takes the move's place in history", async () => {
    const { takeAt, history } = await aMovedDrill();

    await takeAt(minutesAgo(30));

    expect(await history()).toMatchObject([{ isCorrection: false }]);
  });

  test("a request that is confirmed takes the move's place in history", async () => {
    const { takeAt, confirm, history } = await aMovedDrill({ fieldTransfersEnabled: false });

    await confirm(await takeAt(minutesAgo(30)));

    expect(await history()).toMatchObject([{ isCorrection: false }]);
  });
});
