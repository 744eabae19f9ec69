import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { type Company, companySchema } from "@/domain/company";
import { destinationOf } from "@/domain/custody";
import { type Member, memberSchema } from "@/domain/member";
import { trueTimeOf } from "@/domain/ordering";
import {
  arrivedRecordSchema,
  type OrderedRecord,
  RECORD_COLLECTIONS,
  type RecordKind,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records";
import { type Tool, toolSchema } from "@/domain/tool";
import { judgeRecord, RETIRED_REASON, type Verdict } from "@/domain/verdict";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData } from "@/functions/collections";
import { activityRow, logActivity } from "@/functions/shared/activity";
import { holderDocument, UNKNOWN_HOLDER } from "@/functions/shared/holders";
import { saveTool, UNKNOWN_TOOL } from "@/functions/shared/tools";

import { activityOf } from "./record-activity";

export interface RecordAddress {
  companyId: string;
  kind: RecordKind;
  id: string;
}

interface Facts {
  tool: Tool | undefined;
  author: Member | undefined;
  company: Company | undefined;
  hasDestination: boolean;
}

/** In one request, because the office is waiting to see the tool move. */
async function readFacts(
  transaction: Transaction,
  data: CompanyData,
  record: OrderedRecord,
): Promise<Facts> {
  const documents: (DocumentReference | null)[] = [
    data.tools.doc(record.toolId),
    data.members.doc(record.byMemberId),
    data.company,
    record.kind === "transfer" ? holderDocument(data, destinationOf(record)) : null,
  ];
  const [tool, author, company, destination] = await transaction.getAll(
    ...documents.flatMap((document) => document?.withConverter(null) ?? []),
  );
  return {
    tool: toolSchema.optional().parse(tool?.data()),
    author: memberSchema.optional().parse(author?.data()),
    company: companySchema.optional().parse(company?.data()),
    hasDestination: destination?.exists ?? true,
  };
}

async function judge(
  transaction: Transaction,
  data: CompanyData,
  record: OrderedRecord,
): Promise<{ verdict: Verdict; before: Tool | undefined }> {
  const { tool, author, company, hasDestination } = await readFacts(transaction, data, record);

  function decide(): Verdict {
    if (!author || !company) return { state: "refused", reason: "You are not in this company." };
    if (!tool) return { state: "refused", reason: UNKNOWN_TOOL };
    if (!hasDestination) return { state: "refused", reason: UNKNOWN_HOLDER };
    return judgeRecord(record, { tool, author, company });
  }
  return { verdict: decide(), before: tool };
}

/**
 * Gives a record its verdict, and brings the tool and the feed in line with it. Triggers come at
 * least once and in any order, so this goes by what is stored now, never by the event.
 */
export function processRecord(backend: Backend, address: RecordAddress): Promise<void> {
  const { companyId, kind, id } = address;
  const data = companyData(backend.db, companyId);
  const document = data.company.collection(RECORD_COLLECTIONS[kind]).doc(id);

  return backend.db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(document)).data();
    if (!stored) {
      transaction.delete(activityRow(data, kind, id));
      return;
    }
    if ("state" in stored) return;

    const arrived = arrivedRecordSchema.parse(stored);
    const record = { ...arrived, orderedAt: trueTimeOf(arrived) };
    const { verdict, before } = await judge(transaction, data, record);

    const changesTool = verdict.state === "applied" && verdict.tool !== before;
    const tool = changesTool ? saveTool(transaction, data, verdict.tool) : before;
    const judged: ToolRecord = {
      ...record,
      state: verdict.state,
      reason: verdict.state === "refused" ? verdict.reason : null,
      ...(verdict.state === "refused" && {
        refusalCode: verdict.reason === RETIRED_REASON ? "tool-retired" : "conflict",
      }),
      decidedBy: null,
      toolRevision: tool?.revision ?? 0,
    };
    transaction.set(document, toolRecordSchema.encode(judged));
    if (tool && verdict.state !== "refused") {
      logActivity(transaction, data, id, activityOf(judged, tool, backend.now()));
    }
  });
}
