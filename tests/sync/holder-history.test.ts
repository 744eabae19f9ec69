import { toolRecordSchema } from "@/domain/records/records";
import { watchHolderHistoryPage } from "@/services/records.service";
import { HistoryPages, type LoadedRecords } from "@/sync/mirror/history-pages";
import { times } from "@/tests/support/backend";
import { at, aTransfer } from "@/tests/support/builders";
import { recordDocument } from "@/tests/support/records";

import { aSite, backend, phoneOf, waitUntil } from "./support";

test("a holder's pages hold each of its transfers once and in order, under however many ids", async () => {
  const { ana, drill } = await aSite();
  const { companyId } = drill;
  const holderIds = times(35, (n) => `merged-${n}`);
  const fields = ["toId", "toId", "toId", "fromId", "atId", "fromAtId"];
  // Loads of eight share a moment, so that pages end in the middle of one.
  const oldestFirst = times(120, (n) =>
    aTransfer({
      id: `transfer-${1000 + n}`,
      companyId,
      capturedAt: at("08:00") + Math.floor(n / 8),
      [fields[n % fields.length]]: holderIds[n % holderIds.length],
    }),
  );
  const others = [
    aTransfer({ id: "elsewhere", companyId }),
    aTransfer({ id: "declined", companyId, toId: holderIds[0], state: "declined" }),
  ];
  const batch = backend.db.batch();
  for (const transfer of [...oldestFirst, ...others]) {
    batch.set(recordDocument(backend, transfer), toolRecordSchema.encode(transfer));
  }
  await batch.commit();
  const { firebase } = (await phoneOf(ana)).workspace.services;

  let loaded: LoadedRecords;
  const pages = new HistoryPages(
    (bounds, onChange) =>
      watchHolderHistoryPage(firebase, { companyId, holderIds }, bounds, onChange),
    (next) => (loaded = next),
  );
  for (const count of [50, 100, 120]) {
    await waitUntil(`${count} transfers show`, () => loaded?.records.length === count);
    pages.showOlder();
  }
  pages.stop();

  expect(loaded).toMatchObject({
    extent: "whole",
    records: oldestFirst.map(({ id }) => ({ id })).reverse(),
  });
});
