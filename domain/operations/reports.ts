import { z } from "zod";

import { officeReportSchema } from "@/domain/reports/report";
import { reportRequestSchema } from "@/domain/reports/request";

import { nothing, type Operations } from "./operation";
import { pdfReply } from "./pdf-reply";

export const reportOperations = {
  readReport: { access: "admin", input: reportRequestSchema, output: officeReportSchema },
  printReport: { access: "admin", input: reportRequestSchema, output: pdfReply },
  /** What the tools that are not retired cost, how many of them have a cost, and this year's repairs. */
  readCostTotals: {
    access: "admin",
    input: nothing,
    output: z.object({
      toolCents: z.number().nullable(),
      costedToolCount: z.number(),
      repairCents: z.number().nullable(),
    }),
  },
} as const satisfies Operations;
