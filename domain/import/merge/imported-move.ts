import { isSameHolder } from "@/domain/holders/holder";
import { applyTransfer, type Transfer } from "@/domain/records/kinds/transfer";
import { NO_COORDINATES } from "@/domain/records/location";
import { holderOf, type Tool } from "@/domain/tools/tool";

interface ImportPart {
  id: string;
  fileName: string;
  byMemberId: string;
  at: number;
}

/** The correction that history gets when a sheet moves a tool, or null if it has not moved. */
export function importedMoveOf(before: Tool, after: Tool, part: ImportPart): Transfer | null {
  const hasStayed = isSameHolder(holderOf(before), holderOf(after)) && before.atId === after.atId;
  if (hasStayed || after.stock) return null;
  return {
    kind: "transfer",
    id: `${part.id}_${before.id}`,
    companyId: before.companyId,
    toolId: before.id,
    byMemberId: part.byMemberId,
    fromType: before.holderType,
    fromId: before.holderId,
    fromAtId: before.atId,
    toType: after.holderType,
    toId: after.holderId,
    atId: after.atId,
    isCorrection: true,
    importedFrom: part.fileName,
    comment: null,
    photoKeys: [],
    amount: null,
    asksReceipt: false,
    backBy: null,
    ...NO_COORDINATES,
    batchId: null,
    followsAt: null,
    capturedAt: part.at,
    createdAt: part.at,
    orderedAt: part.at,
    state: "applied",
    reason: null,
    decidedBy: null,
    toolRevision: before.revision + 1,
  };
}

export function withImportedMove(tool: Tool, move: Transfer): Tool {
  const { lastTransfer, ...moved } = applyTransfer(tool, move);
  return { ...moved, lastTransfer: lastTransfer && { ...lastTransfer, isImported: true } };
}
