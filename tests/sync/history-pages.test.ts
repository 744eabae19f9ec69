import type { ToolRecord } from "@/domain/records/records";
import { aNote, at } from "@/tests/support/builders";
import { storeNotes } from "@/tests/support/long-history";
import { recordDocument, sendRecord } from "@/tests/support/records";

import { aSite, backend, phoneOf, waitUntil } from "./support";

const idsOf = (records: ToolRecord[]): string[] => records.map(({ id }) => id);

/** Ana's phone shows all three pages of the drill's 120 notes. */
async function aPagedHistory() {
  const site = await aSite();
  const notes = await storeNotes(backend, site.drill, 120);
  const phone = await phoneOf(site.ana);
  const { histories } = phone.workspace;
  const replies = phone.link.recordReplies("firestore");
  const shown = (): ToolRecord[] => histories.store.getState()[site.drill.id]?.note?.records ?? [];

  async function idsOnceThereAre(count: number): Promise<string[]> {
    await waitUntil(`${count} notes show`, () => shown().length === count);
    return idsOf(shown());
  }

  histories.watch(site.drill.id);
  for (const count of [50, 100, 120]) {
    await idsOnceThereAre(count);
    histories.showOlder(site.drill.id, "note");
  }
  return { ...site, notes, replies, idsOnceThereAre };
}

test("paging reads each row once", async () => {
  const { replies } = await aPagedHistory();

  expect(
    Buffer.concat(replies)
      .toString("latin1")
      .match(/\/notes\//g),
  ).toHaveLength(120);
});

test("a new note pushes none out from between two pages", async () => {
  const { olga, drill, notes, idsOnceThereAre } = await aPagedHistory();

  const newest = await sendRecord(
    backend,
    olga,
    aNote({ toolId: drill.id, capturedAt: at("09:00") }),
  );

  expect(await idsOnceThereAre(121)).toEqual(idsOf([newest, ...notes]));
});

test("a deleted note goes from any page, even the one at which a page ends", async () => {
  const { notes, idsOnceThereAre } = await aPagedHistory();
  const deleted = notes.filter((_, index) => [49, 70, 110].includes(index));

  for (const note of deleted) await recordDocument(backend, note).delete();

  expect(await idsOnceThereAre(117)).toEqual(
    idsOf(notes.filter((note) => !deleted.includes(note))),
  );
});
