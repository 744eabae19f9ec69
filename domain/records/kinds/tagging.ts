import { z } from "zod";

import { optionalCodeField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { MAX_TOOL_PHOTOS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import { hasCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { photosBefore, withPhotoTimes } from "@/domain/tools/tool-photos";

import {
  APPLIED,
  type Decision,
  entryBase,
  type Ordered,
  recordBase,
  type RecordRules,
  refusal,
} from "./record-kind";

/*
 * A tagging gives a tool its first tag or its first photo, and never replaces one. It holds only one
 * of the two, so that a tag that is refused takes no photo with it.
 */

export const taggingEntrySchema = entryBase
  .extend({
    kind: z.literal("tagging"),
    tagCode: optionalCodeField,
    photoKey: photoKeyField.nullable(),
  })
  .refine(({ tagCode, photoKey }) => (tagCode === null) !== (photoKey === null), {
    error: () => t("Scan a sticker or take a photo."),
  });

export const taggingActivitySchema = z.object({
  kind: z.literal("tagging"),
  tagCode: z.string().nullable(),
});

export const capturedTaggingSchema = recordBase.extend({
  ...taggingActivitySchema.shape,
  photoKey: z.string().nullable(),
});
type CapturedTagging = z.infer<typeof capturedTaggingSchema>;

/** Whether another tool has the code is checked by the server, which holds the claims. */
function judgeTag(code: string, tool: Tool): Decision {
  const hasAnotherTag = tool.tagCode !== null && !hasCode(tool, { field: "tagCode", code });
  return hasAnotherTag ? refusal("has-tag") : APPLIED;
}

/**
 * Two phones can each take a tool's first photo, and the later to arrive is kept behind the cover.
 * Only the photos that the tool was added with are sure to have been on every phone.
 */
function judgePhoto(tool: Tool): Decision {
  const wasAddedWithPhotos = photosBefore(tool, tool.createdAt).length > 0;
  const isFull = tool.photoKeys.length >= MAX_TOOL_PHOTOS;
  return wasAddedWithPhotos || isFull ? refusal("has-photos") : APPLIED;
}

function applyTagging(
  tool: Tool,
  { tagCode, photoKey, orderedAt }: Ordered<CapturedTagging>,
): Tool {
  if (photoKey === null) return tool.tagCode === null ? { ...tool, tagCode } : tool;
  if (tool.photoKeys.includes(photoKey)) return tool;
  return withPhotoTimes(tool, { ...tool, photoKeys: [...tool.photoKeys, photoKey] }, orderedAt);
}

export const taggingRules: RecordRules<
  z.infer<typeof taggingEntrySchema>,
  CapturedTagging,
  z.infer<typeof taggingActivitySchema>
> = {
  collection: "taggings",
  label: () => t("Tag or photo"),
  capture: (entry, stamp) => ({ ...entry, ...stamp }),
  photoKeysOf: ({ photoKey }) => (photoKey ? [photoKey] : []),
  textOf: () => null,
  destinationOf: () => null,
  holdersNamedBy: () => [],
  withHolders: (tagging) => tagging,
  needsLogSince: () => null,
  judge(tagging, { tool }) {
    if (tool.status === "retired") return refusal("tool-retired");
    return tagging.tagCode === null ? judgePhoto(tool) : judgeTag(tagging.tagCode, tool);
  },
  apply: applyTagging,
  activityOf: ({ kind, state, tagCode }) => (state === "applied" ? { kind, tagCode } : null),
};
