import type { Problem } from "@/domain/app-error";
import type { Holder } from "@/domain/holders/holder";
import { destinationOf } from "@/domain/records/custody";
import { SERVICE_TYPE_LABELS } from "@/domain/records/record-entry";
import type { RecordKind } from "@/domain/records/records";
import { formatCount } from "@/domain/wording";

import type { FormRoute } from "./form-draft";
import { type NewToolItem, photosOf, type QueueItem } from "./queue-item";
import { dependentsOf, newProjectIdOf } from "./queue-rules";

const KIND_LABELS: Record<RecordKind, string> = {
  transfer: "Transfer",
  service: "Service entry",
  note: "Note",
  stock: "Stock change",
};

export function kindLabelOf(item: QueueItem): string {
  return item.type === "newTool" ? "New tool" : KIND_LABELS[item.record.kind];
}

export function refusalOf({ progress }: QueueItem): Problem | null {
  return progress.stage === "refused" ? progress.problem : null;
}

/** "Hammer drill → Harbor Clinic", "Circular saw · Inspection". A removed member has no names. */
export function itemTitle(item: QueueItem, nameOf?: (holder: Holder) => string): string {
  const record = item.type === "record" ? item.record : null;
  if (record?.kind === "transfer" && nameOf) {
    return `${item.toolName} → ${nameOf(destinationOf(record))}`;
  }
  const isNamedService = record?.kind === "service" && record.type !== "other";
  const what = isNamedService ? SERVICE_TYPE_LABELS[record.type] : kindLabelOf(item);
  return `${item.toolName} · ${what}`;
}

export function typedTextOf(item: QueueItem): string | null {
  if (item.type === "newTool") return item.tool.description;
  if (item.record.kind === "stock") return null;
  return item.record.kind === "transfer" ? item.record.comment : item.record.text;
}

/** The refused new tool that an item waits for: its own tool, or the one that names its project. */
export function blockerOf(item: QueueItem, refused: readonly QueueItem[]): NewToolItem | undefined {
  if (item.type === "newTool" || item.progress.stage !== "waiting") return undefined;
  const { record } = item;
  const holderIds = record.kind === "transfer" ? [record.fromId, record.toId] : [];
  return refused
    .filter((other) => other.type === "newTool")
    .find(
      ({ tool }) =>
        tool.id === record.toolId || holderIds.some((id) => id && id === newProjectIdOf(tool)),
    );
}

export function discardWarning(item: QueueItem, items: readonly QueueItem[]): string {
  const photos = photosOf(item).length;
  const dependents = dependentsOf(item, items).length;
  const alsoLost = [
    photos > 0 && `its ${photos > 1 ? formatCount(photos, "photo") : "photo"}`,
    dependents > 0 && `the ${formatCount(dependents, "item")} waiting behind it`,
  ].filter(Boolean);
  const withIt = alsoLost.length > 0 ? `, with ${alsoLost.join(" and ")}` : "";
  return `It will be deleted from this device${withIt}. This can't be undone.`;
}

/** The form in which a refused item can be put right, unless no edit could help. */
export function correctionFormOf(item: QueueItem, { code }: Problem): FormRoute | null {
  if (code === "tool-retired" || code === "tool-limit") return null;
  const correctItemId = item.id;
  if (item.type === "newTool") return { name: "AddTool", params: { correctItemId } };

  const { kind, toolId } = item.record;
  if (kind === "transfer")
    return { name: "Transfer", params: { correctItemId, toolIds: [toolId] } };
  return kind === "service" ? { name: "ServiceEntry", params: { correctItemId, toolId } } : null;
}
