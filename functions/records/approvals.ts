import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { AppError, problemOf } from "@/domain/app-error";
import { nameOfMember } from "@/domain/company/member";
import { type Holder, holderKey } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { Owner } from "@/domain/photos/photo-keys";
import {
  applyTransfer,
  type Transfer,
  transferRules,
  transferSchema,
} from "@/domain/records/kinds/transfer";
import { withAmountStated, withHolders } from "@/domain/records/records";
import type { Tool } from "@/domain/tools/tool";
import type { Handler } from "@/functions/api/handler";
import type { Backend } from "@/functions/backend";
import { companyData, type CompanyData } from "@/functions/collections";
import { dropOvertakenMoves } from "@/functions/import/overtaken-moves";
import { holderDocument, survivorFor } from "@/functions/shared/holders";
import { readTool, saveTool } from "@/functions/shared/tools";

import { recordOf, saveVerdicts } from "./records";

interface Answer {
  state: "applied" | "declined" | "withdrawn";
  reason: string | null;
}

/** A transfer that has no verdict yet is not a request yet. */
async function readRequest(
  transaction: Transaction,
  document: DocumentReference,
): Promise<Transfer> {
  const request = transferSchema.safeParse((await transaction.get(document)).data());
  if (!request.success) throw new AppError("not-found", t("That request was not found."));
  return request.data;
}

/** A holder that a request names can be merged into another while the request waits. */
async function withSurvivingHolders(
  transaction: Transaction,
  data: CompanyData,
  request: Transfer,
  tool: Tool,
): Promise<Transfer> {
  const survivors = new Map<string, Holder>();
  for (const holder of transferRules.holdersNamedBy(request)) {
    const document = holderDocument(data, holder);
    const stored = document && (await transaction.get(document));
    survivors.set(holderKey(holder), survivorFor(tool, stored?.data(), holder));
  }
  return withHolders(request, (holder) => survivors.get(holderKey(holder)) ?? holder);
}

async function describeOutcome(
  transaction: Transaction,
  data: CompanyData,
  { decidedBy, state }: Transfer,
): Promise<string> {
  if (decidedBy === null) return t("That transfer is not waiting for approval.");
  if (state === "withdrawn") return t("This request has been withdrawn.");
  const decider = (await transaction.get(data.members.doc(decidedBy))).data();
  const name = decider ? nameOfMember(decider) : t("An admin");
  if (state === "applied") return t("{{name}} has already confirmed this request.", { name });
  return t("{{name}} has already declined this request.", { name });
}

function answerRequest(
  backend: Pick<Backend, "db" | "now">,
  { companyId, userId }: Owner,
  transferId: string,
  answer: Answer,
): Promise<Pick<Answer, "state">> {
  const data = companyData(backend.db, companyId);
  const document = recordOf(data, { kind: "transfer", id: transferId });
  const { state } = answer;

  return backend.db.runTransaction(async (transaction) => {
    const request = await readRequest(transaction, document);
    if (state === "withdrawn" && request.byMemberId !== userId) {
      throw new AppError("not-allowed", t("Only the person who made a request can withdraw it."));
    }
    const isRepeat = request.decidedBy === userId && request.state === state;
    if (isRepeat) return { state };
    if (request.state !== "pending") {
      throw new AppError("conflict", await describeOutcome(transaction, data, request));
    }

    const before = await readTool(transaction, data, request.toolId);
    if (state === "applied" && before.status === "retired") {
      throw new AppError("tool-retired", t("This tool is retired. Restore it first, or decline."));
    }

    const transfer = await withSurvivingHolders(transaction, data, request, before);
    const after = state === "applied" ? applyTransfer(before, transfer) : before;
    await dropOvertakenMoves(transaction, data, before, after);
    const tool = after === before ? before : saveTool(transaction, data, after);
    const stated = state === "applied" ? withAmountStated(transfer, before) : transfer;
    const record = { ...stated, ...answer, decidedBy: userId, toolRevision: tool.revision };
    saveVerdicts(transaction, data, [{ record, tool }], backend.now());
    return { state };
  });
}

export const confirmTransfer: Handler<"confirmTransfer"> = (backend, admin, { transferId }) =>
  answerRequest(backend, admin, transferId, { state: "applied", reason: null });

export const declineTransfer: Handler<"declineTransfer"> = (
  backend,
  admin,
  { transferId, reason },
) => answerRequest(backend, admin, transferId, { state: "declined", reason });

export const withdrawRequest: Handler<"withdrawRequest"> = (backend, member, { transferId }) =>
  answerRequest(backend, member, transferId, { state: "withdrawn", reason: null });

/** For a member who has been removed or has left. It can be run again if it stops half-way. */
export async function withdrawRequestsOf(
  backend: Pick<Backend, "db" | "now">,
  member: Owner,
): Promise<void> {
  const open = await companyData(backend.db, member.companyId)
    .requests.where("byMemberId", "==", member.userId)
    .where("state", "==", "pending")
    .get();
  for (const { id } of open.docs) {
    await answerRequest(backend, member, id, { state: "withdrawn", reason: null }).catch(
      (error: unknown) => {
        const wasJustAnswered = problemOf(error).code === "conflict";
        if (!wasJustAnswered) throw error;
      },
    );
  }
}
