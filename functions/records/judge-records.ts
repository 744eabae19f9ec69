import type { Handler } from "@/functions/api/handler";

import { processRecord } from "./process-record";

/** Does what each record's trigger should have done. A record that has its verdict keeps it. */
export const judgeRecords: Handler<"judgeRecords"> = async (backend, { companyId }, input) => {
  for (const record of input.records) await processRecord(backend, { companyId, ...record });
  return {};
};
