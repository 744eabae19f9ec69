import { PDF_CALL } from "@/domain/operations/pdf-reply";
import type { OfficeReport } from "@/domain/reports/report";
import type { ReportRequest } from "@/domain/reports/request";
import { useCall } from "@/hooks/use-call";

import { type ServerAnswer, useServerAnswer } from "./use-server-answer";

export function useReport(request: ReportRequest): ServerAnswer<OfficeReport> {
  const call = useCall();
  // A year of a large company takes as long to read as a PDF does to make.
  return useServerAnswer(JSON.stringify(request), () => call("readReport", request, PDF_CALL));
}
