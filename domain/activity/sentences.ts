import { type Directory, type Holder, holderName } from "@/domain/holders/holder";
import { formatCents, formatCount } from "@/domain/language/numbers";
import { serviceTitleOf, type ServiceType } from "@/domain/records/kinds/service-entry";
import { describeStock } from "@/domain/stock/stock";
import { RETIRE_REASON_LABELS } from "@/domain/tools/tool";

import type { Activity, ActivityKind, FieldChange } from "./activity";
import { handOverSentenceOf } from "./hand-over-sentences";
import type { HandOverRow } from "./loads";

export const KIND_LABELS: Record<ActivityKind, string> = {
  tool_added: "Added",
  transfer: "Transfer",
  request: "Request",
  declined: "Declined",
  withdrawn: "Withdrawn",
  refused: "Refused",
  service: "Service",
  stock: "Stock",
  note: "Note",
  edited: "Edit",
  retired: "Retired",
  restored: "Restored",
  import: "Import",
};

const SERVICES: Record<ServiceType, string> = {
  repair: "a repair",
  calibration: "a calibration",
  inspection: "an inspection",
  other: "service",
};

type NameOf = (holder: Holder) => string;

function stockDeed({ type, change, unit }: Extract<Activity, { kind: "stock" }>): string {
  const amount = describeStock({ amount: Math.abs(change), unit });
  if (type !== "recounted") return `${type} ${amount}`;
  if (change === 0) return "recounted it and found it right";
  return `recounted it and found it ${amount} ${change < 0 ? "short" : "over"}`;
}

function deedOf(row: Exclude<Activity, HandOverRow>, nameOf: NameOf): string {
  switch (row.kind) {
    case "tool_added":
      return row.to.type === "none" ? "added it" : `added it, assigned to ${nameOf(row.to)}`;
    case "service":
      return `logged ${SERVICES[row.type]}${row.costCents ? ` for ${formatCents(row.costCents)}` : ""}`;
    case "stock":
      return stockDeed(row);
    case "note":
      return "added a note";
    case "edited":
      return "edited it";
    case "retired":
      return `retired it as ${RETIRE_REASON_LABELS[row.reason]().toLowerCase()}`;
    case "restored":
      return "restored it";
    case "import":
      return `imported ${formatCount(row.toolCount, "tool")}`;
  }
}

/** Who did what, to stand under the tool's name. */
export function sentenceOf(row: Activity, directory: Directory): string {
  const nameOf: NameOf = (holder) => holderName(holder, directory);
  if ("load" in row) return handOverSentenceOf(row, directory);
  const author = nameOf({ type: "member", id: row.byMemberId });
  if (row.kind === "service" && row.correctedId) {
    return `${author} corrected a service entry to “${serviceTitleOf(row)}”`;
  }
  return `${author} ${deedOf(row, nameOf)}`;
}

function describeChange({ label, before, after }: FieldChange): string {
  return `${label}: ${before || "none"} → ${after || "none"}`;
}

/** The user's own words, or what an edit changed. */
export function detailOf(row: Activity): string | null {
  return row.kind === "edited" ? row.changes.map(describeChange).join("; ") : row.text;
}
