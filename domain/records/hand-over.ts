import { z } from "zod";

import { optionalTextField } from "@/domain/fields";
import { type Holder, holderSchema, isSameHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import { holderOf, type Tool } from "@/domain/tools/tool";

import { conditionPhotosField } from "./kinds/transfer";
import type { Coordinates } from "./location";
import type { RecordEntry } from "./records";

/** One place is kept free, for a photo of the single tool. */
export const MAX_GROUP_PHOTOS = MAX_TRANSFER_PHOTOS - 1;

/** One trip through the Transfer form, which gives each of its tools a transfer. */
export const handOverSchema = z.object({
  photoKeys: conditionPhotosField,
  comment: optionalTextField,
  to: holderSchema
    .nullable()
    .refine((to): boolean => to !== null, { error: () => t("Choose who or where it goes to.") })
    .pipe(holderSchema),
  /** By tool id. */
  toolPhotos: z.record(z.string(), z.array(photoKeyField)),
});
export type HandOverValues = z.input<typeof handOverSchema>;
export type HandOver = z.output<typeof handOverSchema>;

export interface Lineup {
  going: Tool[];
  retired: Tool[];
}

/** Only a retired tool stays behind. One that seems to be there already may have moved meanwhile. */
export function lineUp(tools: readonly Tool[]): Lineup {
  return {
    going: tools.filter(({ status }) => status !== "retired"),
    retired: tools.filter(({ status }) => status === "retired"),
  };
}

export function whyLeftOut({ retired }: Lineup): string {
  const [first, second] = retired;
  if (first && !second) return t("{{name}} is retired.", { name: first.name });
  return t("{{count}} tools are retired.", {
    count: retired.length,
    defaultValue_one: "{{count}} tool is retired.",
  });
}

/** Tools that are out for repair have a warning of their own. */
export function alreadyThereNoteOf({ going }: Lineup, to: Holder): string | null {
  const there = going.filter(
    (tool) => tool.status !== "in_service" && isSameHolder(holderOf(tool), to),
  );
  const [first, second] = there;
  if (!first) return null;
  if (!second)
    return t("{{name}} is on record there already. It still gets this transfer.", {
      name: first.name,
    });
  return t("{{count}} tools are on record there already. They still get this transfer.", {
    count: there.length,
    defaultValue_one: "{{count}} tool is on record there already. It still gets this transfer.",
  });
}

/** A transfer ends a repair, which is easy to miss in a load of many tools. */
export function repairWarningOf({ going }: Lineup): string | null {
  const inRepair = going.filter((tool) => tool.status === "in_service");
  const [first, second] = inRepair;
  if (!first) return null;
  if (!second)
    return t("{{name}} is out for repair. A transfer puts it back to work.", { name: first.name });
  return t("{{count}} tools are out for repair. A transfer puts them back to work.", {
    count: inRepair.length,
    defaultValue_one: "{{count}} tool is out for repair. A transfer puts it back to work.",
  });
}

/** The id follows from the form's, so saving the form again makes the same transfer. */
export function transferOf(
  toolId: string,
  { to, photoKeys, toolPhotos, comment }: HandOver,
  { formId, place }: { formId: string; place: Coordinates },
): RecordEntry {
  return {
    kind: "transfer",
    id: `${formId}_${toolId}`,
    toolId,
    to,
    photoKeys: [...(toolPhotos[toolId] ?? []), ...photoKeys],
    comment,
    lat: place.lat,
    lng: place.lng,
  };
}
