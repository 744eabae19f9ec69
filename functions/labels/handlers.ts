import type { Firestore } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { blankLabelOf, toolLabelOf } from "@/domain/labels/printed-label";
import { t } from "@/domain/language/words";
import { MAX_TOOLS_A_CALL } from "@/domain/limits";
import { hasNoTag, type Tool } from "@/domain/tools/tool";
import type { Handler } from "@/functions/api/handler";
import { type CompanyData, companyData, readByIds } from "@/functions/collections";
import { readCompany } from "@/functions/shared/company";
import { saveTool } from "@/functions/shared/tools";

import { issueLabelNumbers } from "./label-numbers";
import { labelsPdf } from "./labels-pdf";

async function readCompanyName(db: Firestore, data: CompanyData): Promise<string> {
  const company = await db.runTransaction((reader) => readCompany(reader, data), {
    readOnly: true,
  });
  return company.name;
}

/** Takes the tools off the No tag list, so that the office sees which are still to do. */
async function markLabelled(db: Firestore, data: CompanyData, tools: Tool[]): Promise<void> {
  for (let start = 0; start < tools.length; start += MAX_TOOLS_A_CALL) {
    const ids = tools.slice(start, start + MAX_TOOLS_A_CALL).map(({ id }) => id);
    await db.runTransaction(async (transaction) => {
      const current = await readByIds(transaction, data.tools, ids);
      for (const tool of current.values()) saveTool(transaction, data, { ...tool, hasLabel: true });
    });
  }
}

const printToolLabels: Handler<"printToolLabels"> = async (
  { db, settings },
  { companyId },
  { toolIds, layout },
) => {
  const data = companyData(db, companyId);
  const stored = await db.runTransaction(
    (reader) => reader.getAll(...toolIds.map((id) => data.tools.doc(id))),
    { readOnly: true },
  );
  const tools = stored.flatMap((snapshot) => snapshot.data() ?? []).filter((tool) => !tool.undone);
  if (tools.length < toolIds.length) {
    const message = t(
      "{{count}} of these tools haven't synced yet, or were removed. Check Pending sync, then pick again.",
      {
        count: toolIds.length - tools.length,
        defaultValue_one:
          "One of these tools hasn't synced yet, or was removed. Check Pending sync, then pick again.",
      },
    );
    throw new AppError("not-found", message);
  }
  const labels = tools.map((tool) => toolLabelOf(settings.webUrl, tool));
  const reply = await labelsPdf(await readCompanyName(db, data), labels, layout);
  await markLabelled(db, data, tools.filter(hasNoTag));
  return reply;
};

const printBlankLabels: Handler<"printBlankLabels"> = async (
  { db, settings },
  { companyId },
  { count, layout },
) => {
  const data = companyData(db, companyId);
  const numbers = await issueLabelNumbers(db, data, count);
  const labels = numbers.map((number) => blankLabelOf(settings.webUrl, number));
  return labelsPdf(await readCompanyName(db, data), labels, layout);
};

export const labelHandlers = { printToolLabels, printBlankLabels };
