import { destinationOf, originOf } from "@/domain/records/custody";
import { photoKeysOf, type ToolRecord, type Transfer } from "@/domain/records/records";
import type { Tool } from "@/domain/tools/tool";
import { doneBy, type NewActivity } from "@/functions/shared/activity";

function kindOf(transfer: Transfer): "transfer" | "request" | "declined" {
  if (transfer.state === "pending") return "request";
  return transfer.state === "declined" ? "declined" : "transfer";
}

/** The feed's row for a record that has a verdict. A refused record gets none. */
export function activityOf(record: ToolRecord, tool: Tool, at: number): NewActivity {
  const row = {
    ...doneBy(record.byMemberId, record.toolId, at),
    happenedAt: record.state === "declined" ? at : record.orderedAt,
    photoKeys: photoKeysOf(record),
  };
  switch (record.kind) {
    case "transfer":
      return {
        ...row,
        kind: kindOf(record),
        from: originOf(record),
        to: destinationOf(record),
        decidedBy: record.decidedBy,
        text: record.reason ?? record.comment,
      };
    case "service": {
      const { type, costCents, text } = record;
      return { ...row, kind: "service", type, costCents, text };
    }
    case "stock": {
      const { type, change } = record;
      return { ...row, kind: "stock", type, change, unit: tool.stock?.unit ?? "" };
    }
    case "note":
      return { ...row, kind: "note", text: record.text };
  }
}
