import { z } from "zod";

import { idField } from "@/domain/fields";
import { labelCountField, labelLayoutSchema } from "@/domain/labels/label-job";
import { MAX_LABELS_A_PDF } from "@/domain/limits";

import type { Operations } from "./operation";
import { pdfReply } from "./pdf-reply";

export const labelOperations = {
  /** A label for each tool, in the order given. Those with no tag are marked as having a label. */
  printToolLabels: {
    access: "admin",
    input: z.object({
      toolIds: z.array(idField).min(1).max(MAX_LABELS_A_PDF),
      layout: labelLayoutSchema,
    }),
    output: pdfReply,
  },
  /** Every call gets new numbers. Those of a reply that was lost are never used. */
  printBlankLabels: {
    access: "admin",
    input: z.object({ count: labelCountField, layout: labelLayoutSchema }),
    output: pdfReply,
  },
} as const satisfies Operations;
