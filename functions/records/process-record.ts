import type { DocumentData, DocumentReference, Transaction } from "firebase-admin/firestore";

import { type Company, companySchema } from "@/domain/company/company";
import { type Member, memberSchema } from "@/domain/company/member";
import { destinationOf } from "@/domain/records/custody";
import { trueTimeOf } from "@/domain/records/ordering";
import {
  type ArrivedRecord,
  arrivedRecordSchema,
  type OrderedRecord,
  type RecordKind,
  type ToolRecord,
} from "@/domain/records/records";
import { judgeRecord, refusal, type Verdict } from "@/domain/records/verdict";
import { type Tool, toolSchema } from "@/domain/tools/tool";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData } from "@/functions/collections";
import { activityRow, logActivity } from "@/functions/shared/activity";
import { holderDocument, UNKNOWN_HOLDER } from "@/functions/shared/holders";
import { saveTool, UNKNOWN_TOOL } from "@/functions/shared/tools";

import { activityOf } from "./record-activity";
import { recordOf, saveVerdict } from "./records";

export interface RecordAddress {
  companyId: string;
  kind: RecordKind;
  id: string;
}

interface Facts {
  /** False if the record has its verdict by now, or has been deleted. */
  isUnjudged: boolean;
  tool: Tool | undefined;
  author: Member | undefined;
  company: Company | undefined;
  hasDestination: boolean;
}

/** In one request, because the office is waiting to see the tool move. */
async function readFacts(
  transaction: Transaction,
  data: CompanyData,
  record: ArrivedRecord,
): Promise<Facts> {
  const documents: (DocumentReference | null)[] = [
    recordOf(data, record),
    data.tools.doc(record.toolId),
    data.members.doc(record.byMemberId),
    data.company,
    record.kind === "transfer" ? holderDocument(data, destinationOf(record)) : null,
  ];
  const [stored, tool, author, company, destination] = await transaction.getAll(
    ...documents.flatMap((document) => document?.withConverter(null) ?? []),
  );
  return {
    isUnjudged: stored?.get("createdAt")?.toMillis() === record.createdAt && !stored?.get("state"),
    tool: toolSchema.optional().parse(tool?.data()),
    author: memberSchema.optional().parse(author?.data()),
    company: companySchema.optional().parse(company?.data()),
    hasDestination: destination?.exists ?? true,
  };
}

function judge(record: OrderedRecord, { tool, author, company, hasDestination }: Facts): Verdict {
  if (!author || !company) return refusal("conflict", "You are not in this company.");
  if (!tool) return refusal("conflict", UNKNOWN_TOOL);
  if (!hasDestination) return refusal("conflict", UNKNOWN_HOLDER);
  return judgeRecord(record, { tool, author, company });
}

/**
 * Gives a record its verdict, and brings the tool and the feed in line with it. A trigger's copy of
 * the record saves a read. Triggers come at least once and in any order, so the transaction still
 * checks that this very record is stored and unjudged.
 */
export async function processRecord(
  backend: Backend,
  address: RecordAddress,
  created?: DocumentData,
): Promise<void> {
  const { companyId, kind, id } = address;
  const data = companyData(backend.db, companyId);
  const content = created ?? (await recordOf(data, address).get()).data();
  if (!content) {
    await activityRow(data, kind, id).delete();
    return;
  }
  const arrived = arrivedRecordSchema.parse(content);
  const record = { ...arrived, orderedAt: trueTimeOf(arrived) };

  await backend.db.runTransaction(async (transaction) => {
    const facts = await readFacts(transaction, data, record);
    if (!facts.isUnjudged) return;

    const before = facts.tool;
    const verdict = judge(record, facts);
    const changesTool = verdict.state === "applied" && verdict.tool !== before;
    const tool = changesTool ? saveTool(transaction, data, verdict.tool) : before;
    const judged: ToolRecord = {
      ...record,
      state: verdict.state,
      reason: verdict.state === "refused" ? verdict.reason : null,
      ...(verdict.state === "refused" && { refusalCode: verdict.refusalCode }),
      decidedBy: null,
      toolRevision: tool?.revision ?? 0,
    };
    saveVerdict(transaction, data, judged);
    if (tool && verdict.state !== "refused") {
      logActivity(transaction, data, id, activityOf(judged, tool, backend.now()));
    }
  });
}
