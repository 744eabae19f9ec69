import { type Holder, isSameHolder, toHolder } from "@/domain/holders/holder";
import { type Tool, withStatus } from "@/domain/tools/tool";

import { oldestFirst, type PlaceInTime } from "./ordering";
import type { CapturedRecord, OfKind, OrderedRecord } from "./records";

type OrderedTransfer = OfKind<OrderedRecord, "transfer">;

export function originOf(transfer: OfKind<CapturedRecord, "transfer">): Holder {
  return toHolder(transfer.fromType, transfer.fromId);
}

export function destinationOf(transfer: OfKind<CapturedRecord, "transfer">): Holder {
  return toHolder(transfer.toType, transfer.toId);
}

export function hasMovedSince(tool: Tool, event: PlaceInTime): boolean {
  return tool.lastTransfer !== null && oldestFirst(event, tool.lastTransfer) < 0;
}

/** The holder is the destination of the latest transfer, in whatever order transfers arrive. */
export function applyTransfer(tool: Tool, transfer: OrderedTransfer): Tool {
  if (hasMovedSince(tool, transfer)) return tool;

  const { id, orderedAt, capturedAt, photoKeys } = transfer;
  const endsRepair = tool.inServiceSince !== null && orderedAt > tool.inServiceSince;
  return withStatus({
    ...tool,
    holderType: transfer.toType,
    holderId: transfer.toId,
    lastTransfer: { id, orderedAt, capturedAt, photoKey: photoKeys[0] ?? null },
    inServiceSince: endsRepair ? null : tool.inServiceSince,
  });
}

/** A repair puts a tool in service, unless the tool has been handed on since. */
export function applyServiceEntry(tool: Tool, entry: OfKind<OrderedRecord, "service">): Tool {
  if (entry.type !== "repair" || !entry.setsInService) return tool;
  if (tool.lastTransfer && tool.lastTransfer.orderedAt > entry.orderedAt) return tool;

  const inServiceSince = Math.max(entry.orderedAt, tool.inServiceSince ?? entry.orderedAt);
  return withStatus({ ...tool, inServiceSince });
}

/** Two transfers crossed when the later does not start where the earlier ended. */
export function crossedTransferIds(applied: readonly OrderedTransfer[]): Set<string> {
  const inOrder = [...applied].sort(oldestFirst);
  const crossed = new Set<string>();
  inOrder.forEach((transfer, position) => {
    const before = inOrder[position - 1];
    if (before && !isSameHolder(destinationOf(before), originOf(transfer))) {
      crossed.add(before.id).add(transfer.id);
    }
  });
  return crossed;
}
