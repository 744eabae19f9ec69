import { z } from "zod";

import { isAlreadyAt } from "@/domain/holders/destinations";
import { type Holder, holderSchema } from "@/domain/holders/holder";
import { formatCount } from "@/domain/language/numbers";
import { MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import type { Tool } from "@/domain/tools/tool";

import { transferEntrySchema } from "./kinds/transfer";
import type { Coordinates } from "./location";
import type { RecordEntry } from "./records";

/** One place is kept free, for a photo of the single tool. */
export const MAX_GROUP_PHOTOS = MAX_TRANSFER_PHOTOS - 1;

/** One trip through the Transfer form, which gives each of its tools a transfer. */
export const handOverSchema = transferEntrySchema.pick({ photoKeys: true, comment: true }).extend({
  to: holderSchema
    .nullable()
    .refine((to): boolean => to !== null, "Choose who or where it goes to.")
    .pipe(holderSchema),
  /** By tool id. */
  toolPhotos: z.record(z.string(), z.array(photoKeyField)),
});
export type HandOverValues = z.input<typeof handOverSchema>;
export type HandOver = z.output<typeof handOverSchema>;

export interface Lineup {
  going: Tool[];
  alreadyThere: Tool[];
  retired: Tool[];
}

export function lineUp(tools: readonly Tool[], to: Holder | null): Lineup {
  const lineup: Lineup = { going: [], alreadyThere: [], retired: [] };
  for (const tool of tools) {
    if (tool.status === "retired") lineup.retired.push(tool);
    else if (to && isAlreadyAt(tool, to)) lineup.alreadyThere.push(tool);
    else lineup.going.push(tool);
  }
  return lineup;
}

function sayOf([first, ...others]: readonly Tool[], state: string): string[] {
  if (!first) return [];
  if (others.length === 0) return [`${first.name} is ${state}.`];
  return [`${formatCount(others.length + 1, "tool")} are ${state}.`];
}

export function whyLeftOut({ alreadyThere, retired }: Lineup): string {
  return [...sayOf(alreadyThere, "already there"), ...sayOf(retired, "retired")].join(" ");
}

/** A transfer ends a repair, which is easy to miss in a load of many tools. */
export function repairWarningOf({ going }: Lineup): string | null {
  const inRepair = going.filter((tool) => tool.status === "in_service");
  const [fact] = sayOf(inRepair, "out for repair");
  if (!fact) return null;
  return `${fact} A transfer puts ${inRepair.length === 1 ? "it" : "them"} back to work.`;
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
