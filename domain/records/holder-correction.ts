import type { z } from "zod";

import type { Tool } from "@/domain/tools/tool";

import { handOverSchema } from "./hand-over";
import { correctionReasonField } from "./kinds/transfer";
import { NO_COORDINATES } from "./location";
import type { RecordEntry } from "./records";

/** One trip through the Correct holder form, which gives each of its tools a correction. */
export const holderCorrectionSchema = handOverSchema
  .pick({ to: true, atId: true })
  .extend({ reason: correctionReasonField });
export type HolderCorrection = z.output<typeof holderCorrectionSchema>;

/** A counted item has an amount at each holder, and a recount is what corrects that. */
export function hasHolderToCorrect(tool: Tool): boolean {
  return tool.status !== "retired" && !tool.stock;
}

/** The id follows from the form's, so saving the form again makes the same correction. */
export function correctionOf(
  toolId: string,
  { to, atId, reason }: HolderCorrection,
  formId: string,
): RecordEntry {
  return {
    kind: "transfer",
    isCorrection: true,
    id: `${formId}_${toolId}`,
    toolId,
    to,
    atId,
    photoKeys: [],
    comment: reason,
    ...NO_COORDINATES,
  };
}
