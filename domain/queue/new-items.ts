import { AppError } from "@/domain/app-error";
import { type Holder, holderName } from "@/domain/holders/holder";
import { buildPerson, type NewPerson } from "@/domain/holders/person";
import { buildProject, findActiveProject, type NewProject } from "@/domain/holders/project";
import { t } from "@/domain/language/words";
import { MAX_TRANSFER_PHOTOS } from "@/domain/limits";
import type { CompanyView } from "@/domain/mirror/company-view";
import { findNamed } from "@/domain/named";
import { groupPhotosIn, withGroupPhotoMarked } from "@/domain/records/group-photos";
import type { Stamp } from "@/domain/records/kinds/record-kind";
import { NO_COORDINATES } from "@/domain/records/location";
import {
  type CapturedRecord,
  captureRecord,
  type RecordEntry,
  rulesOf,
} from "@/domain/records/records";
import { buildCategory, type NewCategory } from "@/domain/tools/category";
import { lastEventAt, type Tool } from "@/domain/tools/tool";
import type { CategoryChoice, StartingHolder, ToolEntry } from "@/domain/tools/tool-form";

import {
  momentOf,
  type NewToolItem,
  type QueueItem,
  type RecordItem,
  type SaveMoment,
  WAITING,
} from "./queue-item";

// Turns what forms give into queue items.

function requireTool(view: CompanyView, toolId: string): Tool {
  const tool = view.toolById(toolId);
  if (!tool) throw new AppError("not-found", t("This tool is no longer in the inventory."));
  return tool;
}

function namesFor(
  record: CapturedRecord,
  view: CompanyView,
): Pick<RecordItem, "toolName" | "destinationName"> {
  const destination = rulesOf(record.kind).destinationOf(record);
  return {
    toolName: requireTool(view, record.toolId).name,
    destinationName: destination?.id ? holderName(destination, view) : null,
  };
}

function stampFor({ me }: CompanyView, { capturedAt }: SaveMoment): Stamp {
  return { companyId: me.companyId, byMemberId: me.id, capturedAt, followsAt: null, batchId: null };
}

function recordItem(record: CapturedRecord, view: CompanyView, moment: SaveMoment): RecordItem {
  const names = namesFor(record, view);
  return { ...moment, ...names, type: "record", id: record.id, progress: WAITING, record };
}

/** From the mirror, not the view, because only the server's times can be trusted. */
export function lastKnownEventAt({ mirror }: CompanyView, toolId: string): number | null {
  const mirrored = mirror.toolsById.get(toolId);
  return mirrored ? lastEventAt(mirrored) : null;
}

export function recordItemAt(
  entry: RecordEntry,
  view: CompanyView,
  moment: SaveMoment,
  links: Pick<Stamp, "followsAt" | "batchId">,
): RecordItem {
  const stamp = { ...stampFor(view, moment), ...links };
  const tool = requireTool(view, entry.toolId);
  return recordItem(captureRecord(entry, stamp, tool, view.company.timeZone), view, moment);
}

export function withGroupPhotosMarked(items: readonly RecordItem[]): RecordItem[] {
  const groupPhotos = groupPhotosIn(items.map(({ record }) => record));
  return items.map((item) => ({ ...item, record: withGroupPhotoMarked(item.record, groupPhotos) }));
}

/** The records of one Save. If there are several, they share a batch id. */
export function recordItems(
  entries: readonly RecordEntry[],
  view: CompanyView,
  moment: SaveMoment,
): RecordItem[] {
  const [first, second] = entries;
  const batchId = first && second ? first.id : null;
  const items = entries.map((entry) =>
    recordItemAt(entry, view, moment, { followsAt: lastKnownEventAt(view, entry.toolId), batchId }),
  );
  return withGroupPhotosMarked(items);
}

/** A refused record with new content. It keeps its id and its time, and leaves any batch. */
export function correctedRecordItem(
  item: RecordItem,
  entry: RecordEntry,
  view: CompanyView,
): RecordItem {
  const before = item.record;
  const toolNow = requireTool(view, entry.toolId);
  // A transfer still starts where the tool was at the time, wherever it has gone since.
  const tool =
    before.kind === "transfer"
      ? { ...toolNow, holderType: before.fromType, holderId: before.fromId, atId: before.fromAtId }
      : toolNow;
  const stamp = { ...stampFor(view, item), followsAt: before.followsAt };
  const captured = captureRecord({ ...entry, id: before.id }, stamp, tool, view.company.timeZone);
  const groupPhotos = before.kind === "transfer" && before.groupPhotoOnly ? before.photoKeys : [];
  const record = withGroupPhotoMarked(captured, new Set(groupPhotos));
  return { ...item, ...namesFor(record, view), record };
}

/**
 * For a new tool that turns out to be one that the company has. Its starting holder was a statement
 * of where the tool was, so it becomes a transfer at that time. Null if it started with nobody.
 */
export function startingHolderItem(
  item: NewToolItem,
  existing: Tool,
  view: CompanyView,
): RecordItem | null {
  const { tool } = item;
  if (tool.holder.type === "none") return null;
  const moment = momentOf(item);
  const entry: RecordEntry = {
    kind: "transfer",
    id: `${tool.id}_${existing.id}`,
    toolId: existing.id,
    to: tool.holder,
    photoKeys: tool.photoKeys.slice(0, MAX_TRANSFER_PHOTOS),
    comment: null,
    ...NO_COORDINATES,
  };
  const unheld: Tool = { ...existing, holderType: "none", holderId: null };
  return recordItem(captureRecord(entry, stampFor(view, moment), unheld), view, moment);
}

export function personItem(given: NewPerson, { me }: CompanyView, moment: SaveMoment): QueueItem {
  const person = buildPerson(given, { companyId: me.companyId, userId: me.id });
  return { ...moment, type: "newPerson", id: person.id, progress: WAITING, person };
}

export function projectItem(given: NewProject, { me }: CompanyView, moment: SaveMoment): QueueItem {
  const project = buildProject(given, { companyId: me.companyId, userId: me.id });
  return { ...moment, type: "newProject", id: project.id, progress: WAITING, project };
}

export function categoryItem(
  given: NewCategory,
  { me }: CompanyView,
  moment: SaveMoment,
): QueueItem {
  const category = buildCategory(given, me.companyId);
  return { ...moment, type: "newCategory", id: category.id, progress: WAITING, category };
}

/**
 * A new tool, and an item each for a category and a project that its form named and the company
 * lacks. Their ids follow from `formId`, so saving the form again makes the same items.
 */
export function newToolItems(
  { category, holder, ...details }: ToolEntry,
  view: CompanyView,
  moment: SaveMoment,
  formId: string,
): { toolItem: NewToolItem; additions: QueueItem[] } {
  const additions: QueueItem[] = [];

  function categoryIdFor(choice: CategoryChoice): string | null {
    if (choice.type !== "new") return choice.type === "existing" ? choice.id : null;
    const existing = findNamed(view.categories.values(), choice.name);
    const id = existing?.id ?? `${formId}-category`;
    if (!existing) additions.push(categoryItem({ id, name: choice.name }, view, moment));
    return id;
  }

  function holderFor(choice: StartingHolder): Holder {
    if (choice.type !== "newProject") return choice;
    const existing = findActiveProject(view.projects.values(), choice.name);
    const id = existing?.id ?? `${formId}-project`;
    if (!existing)
      additions.push(projectItem({ id, name: choice.name, address: null }, view, moment));
    return { type: "project", id };
  }

  const tool = { ...details, categoryId: categoryIdFor(category), holder: holderFor(holder) };
  return {
    toolItem: {
      ...moment,
      type: "newTool",
      id: tool.id,
      toolName: tool.name,
      progress: WAITING,
      tool,
    },
    additions,
  };
}
