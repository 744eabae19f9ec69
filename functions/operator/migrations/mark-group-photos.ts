import type { Query } from "firebase-admin/firestore";

import { groupPhotosIn, withGroupPhotoMarked } from "@/domain/records/group-photos";
import { closeUpIn, type Transfer, transferSchema } from "@/domain/records/kinds/transfer";
import { oldestFirst } from "@/domain/records/ordering";
import { coverKeyOf, toolSchema, withLastCloseUp } from "@/domain/tools/tool";
import { readableIn, typed } from "@/functions/collections";
import { recordOf, recordsOf } from "@/functions/records/records";
import { saveTool } from "@/functions/shared/tools";

import type { MigrationStep } from "./step";

/** A transfer's id is its form's id, "_" and its tool's id. Of two, one is another tool's. */
function twoOfSameForm(transfers: Query<Transfer>, { id }: Transfer): Query<Transfer> {
  const [formId] = id.split("_");
  return transfers.where("id", ">", `${formId}_`).where("id", "<", `${formId}_\uf8ff`).limit(2);
}

/** The first release did not mark a load's group photo, so it became the cover of tools with no photo. */
export const markGroupPhotos: MigrationStep = {
  name: "mark-group-photos",
  documentsOf: (data) => data.tools,
  mayNeedChange: (stored) => stored.photoKeys?.length === 0,
  async migrate(transaction, data, document) {
    const tool = toolSchema.parse(document.data());
    const transfers = typed(recordsOf(data, "transfer"), transferSchema);
    const stored = readableIn(await transaction.get(transfers.where("toolId", "==", tool.id)));
    const forms = await Promise.all(
      stored.map((transfer) => transaction.get(twoOfSameForm(transfers, transfer))),
    );
    const groupPhotos = groupPhotosIn([...stored, ...forms.flatMap((form) => readableIn(form))]);
    const marked = stored.map((transfer) => withGroupPhotoMarked(transfer, groupPhotos));

    // A request that is confirmed later must not bring the group photo back.
    const newlyMarked = marked.filter(
      ({ groupPhotoOnly }, position) => groupPhotoOnly && !stored[position]?.groupPhotoOnly,
    );
    if (newlyMarked.length === 0) return false;
    for (const transfer of newlyMarked) {
      transaction.update(recordOf(data, transfer), { groupPhotoOnly: true });
    }

    const applied = marked.filter(({ state }) => state === "applied").sort(oldestFirst);
    const lastCloseUp = applied.flatMap((transfer) => closeUpIn(transfer) ?? []).at(-1) ?? null;
    const mended = withLastCloseUp(tool, lastCloseUp);
    if (coverKeyOf(mended) !== coverKeyOf(tool)) saveTool(transaction, data, mended);
    return true;
  },
};
