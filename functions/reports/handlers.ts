import { AppError } from "@/domain/app-error";
import { dayIn } from "@/domain/company/time-zone";
import { findHolder, type Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { type reportOperations } from "@/domain/operations/reports";
import { INSPECTED_TYPES, inspectionRegister } from "@/domain/reports/inspection-register";
import { jobUseOf } from "@/domain/reports/job-use";
import { jobsReport, jobToolsReport } from "@/domain/reports/jobs-report";
import { lossReport } from "@/domain/reports/loss-report";
import type { OfficeReport } from "@/domain/reports/report";
import { daysAt, type ReportRequest } from "@/domain/reports/request";
import { serviceCostsReport } from "@/domain/reports/service-costs";
import { knownTotalOf, type ReportFacts } from "@/domain/reports/table";
import { holderSheet, holdersReport } from "@/domain/reports/who-has-what";
import { costOfWork, repairsWithin } from "@/domain/reports/work-done";
import { wholeCostOf } from "@/domain/tools/cost";
import type { HandlersFor } from "@/functions/api/handler";
import { companyData, type CompanyData, unlessUnreadable } from "@/functions/collections";

import {
  readLostTools,
  readReportFacts,
  readServiceHistory,
  readToolsByIds,
  readToolsInUse,
  readUseHistory,
  readWork,
  readWorkWithin,
} from "./reading";
import { reportPdfOf } from "./report-pdf";

function requireHolder(id: string, facts: ReportFacts): Holder {
  const holder = findHolder(id, facts);
  if (holder) return holder;
  throw new AppError("not-found", t("That person or place isn't on the server. Pick another."));
}

async function workOut(
  data: CompanyData,
  request: ReportRequest,
  facts: ReportFacts,
): Promise<OfficeReport> {
  switch (request.kind) {
    case "holders": {
      const holder = request.holderId && requireHolder(request.holderId, facts);
      const tools = await readToolsInUse(data);
      return holder ? holderSheet(holder, tools, facts) : holdersReport(tools, facts);
    }
    case "jobs": {
      const { days } = request;
      const jobId = request.jobId && requireHolder(request.jobId, facts).id;
      const uses = jobUseOf(await readUseHistory(data, days, facts), days, facts);
      return jobId ? jobToolsReport(jobId, uses, days, facts) : jobsReport(uses, days, facts);
    }
    case "service":
      return serviceCostsReport(await readServiceHistory(data, request.days), request, facts);
    case "inspections": {
      const work = await readWork(data, (all) => all.where("type", "in", INSPECTED_TYPES));
      return inspectionRegister(await readToolsInUse(data), work, facts);
    }
    case "loss": {
      const holder = request.holderId ? requireHolder(request.holderId, facts) : null;
      return lossReport(await readLostTools(data, request), facts, holder);
    }
  }
}

export const reportHandlers: HandlersFor<keyof typeof reportOperations> = {
  async readReport({ db, now }, { companyId }, request) {
    const data = companyData(db, companyId);
    return workOut(data, request, await readReportFacts(data, now()));
  },

  async printReport({ db, bucket, now }, { companyId, member }, request) {
    const data = companyData(db, companyId);
    const facts = await readReportFacts(data, now());
    return reportPdfOf(await workOut(data, request, facts), { ...facts, author: member }, bucket);
  },

  async readCostTotals({ db, now }, { companyId }) {
    const data = companyData(db, companyId);
    const [company, { docs }] = await Promise.all([data.company.get(), data.toolCosts.get()]);
    const thisYear = daysAt(
      { period: "this-year" },
      dayIn(company.data()?.timeZone ?? null, now()),
    );
    const [tools, work] = await Promise.all([
      readToolsByIds(
        data,
        docs.map(({ id }) => id),
      ),
      readWorkWithin(data, thisYear),
    ]);
    const costs = docs.flatMap((stored) => {
      const tool = tools.get(stored.id);
      const cost = unlessUnreadable(stored.ref, () => stored.data());
      return tool && cost && !tool.retirement ? (wholeCostOf(tool, cost) ?? []) : [];
    });
    return {
      toolCents: knownTotalOf(costs),
      costedToolCount: costs.length,
      repairCents: costOfWork(repairsWithin(work, thisYear)),
    };
  },
};
