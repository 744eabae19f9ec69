import { z } from "zod";

import { t } from "@/domain/language/words";
import { MAX_LABELS_A_PDF } from "@/domain/limits";

import { LABEL_PAPERS, labelsPerPage, paperIdSchema } from "./label-paper";

const COUNT_ERROR = {
  error: () => t("Enter a whole number from 1 to {{limit}}.", { limit: MAX_LABELS_A_PDF }),
};
const START_ERROR = {
  error: () => t("The sheet has no such label. Type a number from the picture."),
};

export const labelCountField = z
  .int(COUNT_ERROR)
  .min(1, COUNT_ERROR)
  .max(MAX_LABELS_A_PDF, COUNT_ERROR);

/** `startAt` counts from 1, and lets a partly used sheet go through the printer again. */
export const labelLayoutSchema = z
  .object({ paperId: paperIdSchema, startAt: z.int(START_ERROR).min(1, START_ERROR) })
  .refine(({ paperId, startAt }) => startAt <= labelsPerPage(LABEL_PAPERS[paperId]), {
    ...START_ERROR,
    path: ["startAt"],
  });
export type LabelLayout = z.infer<typeof labelLayoutSchema>;

const typedNumber = z.string().transform(Number);

export const labelFormSchema = z.object({
  layout: z.object({ paperId: paperIdSchema, startAt: typedNumber }).pipe(labelLayoutSchema),
  blankCount: typedNumber.pipe(labelCountField),
});
export type LabelFormValues = z.input<typeof labelFormSchema>;
export type LabelJob = z.output<typeof labelFormSchema>;

export function pageCountOf({ paperId, startAt }: LabelLayout, labelCount: number): number {
  return Math.ceil((startAt - 1 + labelCount) / labelsPerPage(LABEL_PAPERS[paperId]));
}
