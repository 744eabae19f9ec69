import type { Problem } from "@/domain/app-error";
import type { Holder } from "@/domain/holders/holder";
import { formatCount } from "@/domain/language/numbers";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { rulesOf } from "@/domain/records/records";

import type { FormRoute } from "./form-draft";
import { type AdditionItem, photosOf, type QueueItem } from "./queue-item";
import { dependentsOf, idsNamedBy } from "./queue-rules";

const ADDITION_LABELS: Record<AdditionItem["type"], string> = {
  newTool: "New tool",
  newProject: "New project",
  newCategory: "New category",
};

export function kindLabelOf(item: QueueItem): string {
  return item.type === "record" ? rulesOf(item.record.kind).label() : ADDITION_LABELS[item.type];
}

/** The name of the tool, project or category that an item is about. */
export function subjectNameOf(item: QueueItem): string {
  if (item.type === "newProject") return item.project.name;
  return item.type === "newCategory" ? item.category.name : item.toolName;
}

export function refusalOf({ progress }: QueueItem): Problem | null {
  return progress.stage === "refused" ? progress.problem : null;
}

/** "Hammer drill → Harbor Clinic", "Circular saw · Inspection". With no mirror there is no `nameOf`. */
export function itemTitle(item: QueueItem, nameOf?: (holder: Holder) => string): string {
  if (item.type !== "record") return `${subjectNameOf(item)} · ${kindLabelOf(item)}`;

  const { record, toolName } = item;
  const destination = rulesOf(record.kind).destinationOf(record);
  const destinationName = destination && nameOf ? nameOf(destination) : item.destinationName;
  if (destinationName) return `${toolName} → ${destinationName}`;
  const isNamedService = record.kind === "service" && record.type !== "other";
  return `${toolName} · ${isNamedService ? SERVICE_TYPE_LABELS[record.type]() : kindLabelOf(item)}`;
}

export function typedTextOf(item: QueueItem): string | null {
  if (item.type === "record") return rulesOf(item.record.kind).textOf(item.record);
  return item.type === "newTool" ? item.tool.description : null;
}

/** The refused new tool, project or category that an item is waiting for. */
export function blockerOf(item: QueueItem, refused: readonly QueueItem[]): QueueItem | undefined {
  if (item.progress.stage !== "waiting") return undefined;
  const named = idsNamedBy(item);
  return refused.find(({ type, id }) => type !== "record" && named.includes(id));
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
  if (item.type !== "record") return null;

  const { kind, toolId } = item.record;
  if (kind === "transfer")
    return { name: "Transfer", params: { correctItemId, toolIds: [toolId] } };
  return kind === "service" ? { name: "ServiceEntry", params: { correctItemId, toolId } } : null;
}
