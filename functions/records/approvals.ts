import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { AppError } from "@/domain/app-error";
import { applyTransfer } from "@/domain/records/custody";
import { type Transfer, transferSchema } from "@/domain/records/records";
import type { Handler, MemberCaller } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { type CompanyData, companyData } from "@/functions/collections";
import { logActivity } from "@/functions/shared/activity";
import { readTool, saveTool } from "@/functions/shared/tools";

import { activityOf } from "./record-activity";
import { recordOf, saveVerdict } from "./records";

type Answer = { state: "applied"; reason: null } | { state: "declined"; reason: string };

/** A transfer that has no verdict yet is not a request yet. */
async function readRequest(
  transaction: Transaction,
  document: DocumentReference,
): Promise<Transfer> {
  const request = transferSchema.safeParse((await transaction.get(document)).data());
  if (!request.success) throw new AppError("not-found", "That request was not found.");
  return request.data;
}

async function describeOutcome(
  transaction: Transaction,
  data: CompanyData,
  { decidedBy, state }: Transfer,
): Promise<string> {
  if (decidedBy === null) return "That transfer is not waiting for approval.";
  const name = (await transaction.get(data.members.doc(decidedBy))).data()?.name ?? "An admin";
  return `${name} has already ${state === "applied" ? "confirmed" : "declined"} this request.`;
}

function answerRequest(
  backend: Backend,
  admin: MemberCaller,
  transferId: string,
  answer: Answer,
): Promise<void> {
  const data = companyData(backend.db, admin.companyId);
  const document = recordOf(data, { kind: "transfer", id: transferId });

  return backend.db.runTransaction(async (transaction) => {
    const request = await readRequest(transaction, document);
    const isRepeat = request.decidedBy === admin.userId && request.state === answer.state;
    if (isRepeat) return;
    if (request.state !== "pending") {
      throw new AppError("conflict", await describeOutcome(transaction, data, request));
    }

    const before = await readTool(transaction, data, request.toolId);
    if (answer.state === "applied" && before.status === "retired") {
      throw new AppError("tool-retired", "This tool is retired. Restore it first, or decline.");
    }

    const after = answer.state === "applied" ? applyTransfer(before, request) : before;
    const tool = after === before ? before : saveTool(transaction, data, after);
    const decided = { ...request, ...answer, decidedBy: admin.userId, toolRevision: tool.revision };
    saveVerdict(transaction, data, decided);
    logActivity(transaction, data, transferId, activityOf(decided, tool, backend.now()));
  });
}

export const confirmTransfer: Handler<"confirmTransfer"> = async (backend, admin, input) => {
  await answerRequest(backend, admin, input.transferId, { state: "applied", reason: null });
  return { state: "applied" };
};

export const declineTransfer: Handler<"declineTransfer"> = async (backend, admin, input) => {
  const { transferId, reason } = input;
  await answerRequest(backend, admin, transferId, { state: "declined", reason });
  return { state: "declined" };
};
