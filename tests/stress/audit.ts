import type { DocumentReference } from "firebase-admin/firestore";

import { readFromBucket } from "@/tests/sync/support/bucket";
import type { Phone } from "@/tests/sync/support/phone";

import type { HandOver } from "./crew";

// Nothing here comes from the app's own rules: raw documents are held against the crew's diary.

async function countMissingPhotos(handOvers: HandOver[]) {
  let missing = 0;
  for (const { key, full, thumbnail } of handOvers.flatMap(({ photos }) => photos)) {
    if (!(await readFromBucket(key))?.equals(full)) missing += 1;
    if (!(await readFromBucket(key.replace(".jpg", ".thumb.jpg")))?.equals(thumbnail)) missing += 1;
  }
  return missing;
}

export async function audit(company: DocumentReference, diary: HandOver[], phones: Phone[]) {
  const [transfers, activity, tools] = await Promise.all(
    ["transfers", "activity", "tools"].map(async (name) =>
      (await company.collection(name).get()).docs.map((document) => document.data()),
    ),
  );
  const transfersOf = ({ label }: HandOver) => transfers.filter(({ comment }) => comment === label);
  const rowsOf = ({ label }: HandOver) => activity.filter(({ text }) => text === label);

  const happened = diary.filter((one) => one.wasReportedSaved || transfersOf(one).length > 0);
  const isApplied = (one: HandOver) =>
    transfersOf(one).some(
      ({ state, toolId, toId, photoKeys }) =>
        state === "applied" &&
        toolId === one.toolId &&
        toId === one.toId &&
        String(photoKeys) === String(one.photos.map(({ key }) => key)),
    );

  // The diary is in the order of events, so whoever was last handed a tool has it.
  const holders = new Map(happened.map(({ toolId, toId }) => [toolId, toId]));
  const isMisplaced = (tool) =>
    [tool, ...phones.map(({ view }) => view.toolById(tool.id))].some(
      (copy) => copy?.holderId !== (holders.get(tool.id) ?? null),
    );

  return {
    lost: happened.filter((one) => !isApplied(one) || rowsOf(one).length === 0).length,
    doubled: happened.filter((one) => transfersOf(one).length > 1 || rowsOf(one).length > 1).length,
    "wrong holders": tools.filter(isMisplaced).length,
    "missing photos": await countMissingPhotos(happened),
  };
}
