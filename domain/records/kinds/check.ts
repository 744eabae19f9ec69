import { z } from "zod";

import { type CountActivity, countLineOf, type Finding } from "@/domain/counts/count-row";
import { idField, optionalTextField } from "@/domain/fields";
import {
  type Holder,
  holderKey,
  holderSchema,
  holderTypeSchema,
  toHolder,
} from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import { photoKeyField } from "@/domain/photos/photo-keys";
import { coordinatesSchema } from "@/domain/records/location";
import { type Condition, laterOf, reportOf } from "@/domain/tools/condition";
import { missingReportOf } from "@/domain/tools/problems";
import { holderOf, isWith, type Tool, withCondition } from "@/domain/tools/tool";

import {
  APPLIED,
  entryBase,
  type Ordered,
  recordBase,
  type RecordRules,
  refusal,
} from "./record-kind";

// A check says what a member saw. It serves a problem report, a receiver's answer and a line of a count.

export const checkResultSchema = z.enum(["here", "broken", "not_here"]);
export type CheckResult = z.infer<typeof checkResultSchema>;

export const checkEntrySchema = entryBase.extend({
  kind: z.literal("check"),
  result: checkResultSchema,
  /** Where the author looked. Left out, it is the tool's holder. */
  where: holderSchema.optional(),
  transferId: idField.optional(),
  countId: idField.optional(),
  photoKeys: z.array(photoKeyField).max(MAX_TRANSFER_PHOTOS),
  comment: optionalTextField,
  ...coordinatesSchema.shape,
});
export type CheckEntry = z.infer<typeof checkEntrySchema>;

export const capturedCheckSchema = recordBase.extend({
  kind: z.literal("check"),
  result: checkResultSchema,
  whereType: holderTypeSchema,
  whereId: z.string().nullable(),
  /** For a receiver's answer: the transfer that it answers. */
  transferId: z.string().nullable(),
  /** For a line of a count. */
  countId: z.string().nullable(),
  photoKeys: z.array(z.string()),
  comment: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type CapturedCheck = z.infer<typeof capturedCheckSchema>;

const checkDetails = z.object({
  result: checkResultSchema,
  where: holderSchema,
  transferId: z.string().nullable(),
});

export const checkActivitySchema = checkDetails.extend({
  kind: z.literal("check"),
  /** The tools of a Save that had several. The row's own `toolId` is then null. */
  load: z
    .array(
      checkDetails.extend({
        toolId: z.string(),
        photoKeys: z.array(z.string()),
        text: z.string().nullable(),
      }),
    )
    .default([]),
});

export function whereOf({ whereType, whereId }: CapturedCheck): Holder {
  return toHolder(whereType, whereId);
}

function applyCheck(tool: Tool, check: Ordered<CapturedCheck>): Tool {
  const { result, transferId, byMemberId, orderedAt: at, lat, lng } = check;
  const { seen, notFound = {}, reportedBroken, answers = {} } = tool.condition;
  const report = reportOf(check, at, check.comment);
  const answering = (deniedTransferId: string | null): Condition["answers"] => ({
    ...answers,
    [byMemberId]: laterOf(answers[byMemberId], { ...report, deniedTransferId }),
  });

  if (result !== "not_here") {
    // To come across a tool while counting a yard is not to say that you have it.
    const isCountOfAnother = check.countId !== null && check.whereId !== byMemberId;
    return withCondition(tool, {
      seen: laterOf(seen, { at, byMemberId, lat, lng }),
      reportedBroken: result === "broken" ? laterOf(reportedBroken, report) : reportedBroken,
      answers: isCountOfAnother ? answers : answering(null),
    });
  }
  // A receiver's "not here" makes a dispute, not a missing tool.
  if (transferId) return withCondition(tool, { answers: answering(transferId) });
  const searched = holderKey(whereOf(check));
  return withCondition(tool, {
    notFound: { ...notFound, [searched]: laterOf(notFound[searched], report) },
  });
}

/** `tool` is as the server has it just after the check, which may be news to the phone that counted. */
function findingOf(check: Ordered<CapturedCheck>, tool: Tool): Finding {
  const isListedHere = isWith(tool, whereOf(check));
  if (check.result === "not_here") {
    return { type: isListedHere && missingReportOf(tool) ? "missing" : "notSeen" };
  }
  const hasMovedOn = (tool.lastTransfer?.orderedAt ?? 0) > check.orderedAt;
  return { type: isListedHere || hasMovedOn ? "seen" : "extra" };
}

export const checkRules: RecordRules<
  CheckEntry,
  CapturedCheck,
  z.infer<typeof checkActivitySchema> | CountActivity
> = {
  collection: "checks",
  label: () => t("Check", { context: "noun" }),
  capture({ where, transferId = null, countId = null, ...entry }, stamp, tool) {
    const { type: whereType, id: whereId } = where ?? holderOf(tool);
    return { ...entry, ...stamp, whereType, whereId, transferId, countId };
  },
  photoKeysOf: (check) => check.photoKeys,
  textOf: (check) => check.comment,
  destinationOf: () => null,
  holdersNamedBy: (check) => [whereOf(check)],
  withHolders(check, change) {
    const { type: whereType, id: whereId } = change(whereOf(check));
    return { ...check, whereType, whereId };
  },
  needsLogSince: () => null,
  judge: (_check, { tool }) => (tool.status === "retired" ? refusal("tool-retired") : APPLIED),
  apply: applyCheck,
  activityOf(check, tool) {
    const { kind, state, result, transferId, countId } = check;
    if (state !== "applied") return null;
    if (countId) return countLineOf(countId, whereOf(check), findingOf(check, tool));
    return { kind, result, where: whereOf(check), transferId, load: [] };
  },
};
