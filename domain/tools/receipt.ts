import type { CheckEntry, CheckResult } from "@/domain/records/kinds/check";
import { NO_COORDINATES } from "@/domain/records/location";

import type { Tool } from "./tool";

export type HandedTool = Tool & { lastTransfer: NonNullable<Tool["lastTransfer"]> };

export function wasHandedOver(tool: Tool): tool is HandedTool {
  return tool.lastTransfer !== null;
}

/** The receiver's answer to a hand-over. It names the transfer, so it can't be taken for a later one's. */
export function answerToHandOver(id: string, tool: HandedTool, result: CheckResult): CheckEntry {
  return {
    id,
    kind: "check",
    toolId: tool.id,
    transferId: tool.lastTransfer.id,
    result,
    photoKeys: [],
    comment: null,
    ...NO_COORDINATES,
  };
}
