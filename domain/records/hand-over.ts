import { z } from "zod";

import { dueDayField } from "@/domain/due/return-dates";
import { idField, optionalTextField } from "@/domain/fields";
import { type Holder, holderSchema, isSameHolder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import { stockAmountField } from "@/domain/stock/stock";
import { isMissing } from "@/domain/tools/problems";
import { holderOf, type Tool } from "@/domain/tools/tool";

import { conditionPhotosField, type Portion } from "./kinds/transfer";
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
  /** Where a person is working. Left out until the user chooses a place, or none. */
  atId: idField.nullish(),
  backBy: dueDayField.nullish(),
  /** By tool id. */
  toolPhotos: z.record(z.string(), z.array(photoKeyField)),
  /** By the id of a counted item, as far as the user has chosen them. */
  portions: z
    .record(z.string(), z.object({ from: holderSchema, amount: stockAmountField }).partial())
    .optional(),
});
export type HandOverValues = z.input<typeof handOverSchema>;
export type HandOver = z.output<typeof handOverSchema>;

export interface Lineup {
  going: Tool[];
  retired: Tool[];
  missing: Tool[];
}

/**
 * A load's group photo does not show that a missing tool is in it, so that stays behind, as a retired
 * one does. A tool that seems to be there already still goes, because it may have moved meanwhile.
 */
export function lineUp(tools: readonly Tool[]): Lineup {
  const inUse = tools.filter(({ status }) => status !== "retired");
  const missing = tools.length > 1 ? inUse.filter(isMissing) : [];
  return {
    going: inUse.filter((tool) => !missing.includes(tool)),
    retired: tools.filter(({ status }) => status === "retired"),
    missing,
  };
}

export function whyLeftOut({ retired }: Lineup): string {
  const [first, second] = retired;
  if (!first) return t("These tools are all missing. Mark those that you have as found.");
  if (!second) return t("{{name}} is retired.", { name: first.name });
  return t("{{count}} tools are retired.", {
    count: retired.length,
    defaultValue_one: "{{count}} tool is retired.",
  });
}

/** Tools that are out for repair have a warning of their own. */
export function alreadyThereNoteOf({ going }: Lineup, to: Holder): string | null {
  const there = going.filter(
    (tool) => !tool.stock && tool.status !== "in_service" && isSameHolder(holderOf(tool), to),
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

/** The id follows from the form's, so saving the form again makes the same transfer. */
export function transferOf(
  toolId: string,
  { to, atId, backBy, photoKeys, toolPhotos, comment }: HandOver,
  { formId, place }: { formId: string; place: Coordinates },
  portion?: Portion,
): RecordEntry {
  return {
    kind: "transfer",
    id: `${formId}_${toolId}`,
    toolId,
    to,
    portion,
    atId,
    backBy,
    photoKeys: [...(toolPhotos[toolId] ?? []), ...photoKeys],
    comment,
    lat: place.lat,
    lng: place.lng,
  };
}
