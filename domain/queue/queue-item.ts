import { z } from "zod";

import { savedCountSchema } from "@/domain/counts/saved-count";
import { personSchema } from "@/domain/holders/person";
import { projectSchema } from "@/domain/holders/project";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { recordStateSchema } from "@/domain/records/kinds/record-kind";
import { compareText } from "@/domain/records/ordering";
import { capturedRecordSchema, photoKeysOf } from "@/domain/records/records";
import { categorySchema } from "@/domain/tools/category";
import { newToolSchema } from "@/domain/tools/new-tool";

import { readingSchema } from "./clock-error";
import { refusalSchema } from "./refusal";

export const progressSchema = z.discriminatedUnion("stage", [
  z.object({
    stage: z.literal("waiting"),
    /** Set on a note just before it is sent. If no reply comes, the server may still have it. */
    mayBeStored: z.literal(true).optional(),
  }),
  /** The server has stored it, and this phone has not heard the verdict. */
  z.object({ stage: z.literal("sent") }),
  z.object({
    stage: z.literal("accepted"),
    state: recordStateSchema.exclude(["refused"]),
    orderedAt: z.number(),
    /** The revision of the tool that shows the item's effect. It is 0 for an item about no tool. */
    toolRevision: z.number(),
  }),
  z.object({
    stage: z.literal("refused"),
    problem: refusalSchema,
    /** For a record that the server judged: the revision of the tool that it was judged against. */
    toolRevision: z.number().optional(),
  }),
]);
export type Progress = z.infer<typeof progressSchema>;

/** When a Save was made. Every item of one Save has the same, but for the lines of a count. */
const momentSchema = z.object({
  /** Counts the Saves in a queue, which is in this order whatever the clock does. */
  sequence: z.number(),
  /** What the clock said. */
  capturedAt: z.number(),
  clock: readingSchema.omit({ time: true }).extend({
    /** What to add to `capturedAt`. Null until the clock is next measured. */
    errorMs: z.number().nullable(),
  }),
});
export type SaveMoment = z.infer<typeof momentSchema>;

const item = momentSchema.extend({
  /** Names the item's file. It stays the same when a refused record is sent again under a new id. */
  id: z.string(),
  progress: progressSchema,
});

// Names are kept on an item because the queue outlives the mirror.
export const queueItemSchema = z.discriminatedUnion("type", [
  item.extend({
    type: z.literal("record"),
    record: capturedRecordSchema,
    toolName: z.string(),
    /** Null for a return, and for a record that moves nothing. */
    destinationName: z.string().nullable(),
    /**
     * A line of a count was ticked before it joined the queue. So of the items ahead of it, it follows
     * only those that were queued by then.
     */
    countLine: z.object({ countId: z.string(), followsItemIds: z.array(z.string()) }).optional(),
  }),
  item.extend({ type: z.literal("newTool"), tool: newToolSchema, toolName: z.string() }),
  item.extend({ type: z.literal("newPerson"), person: personSchema }),
  item.extend({ type: z.literal("newProject"), project: projectSchema }),
  item.extend({ type: z.literal("newCategory"), category: categorySchema }),
  item.extend({ type: z.literal("count"), count: savedCountSchema, holderName: z.string() }),
]);
export type QueueItem = z.infer<typeof queueItemSchema>;
export type RecordItem = Extract<QueueItem, { type: "record" }>;
export type NewToolItem = Extract<QueueItem, { type: "newTool" }>;
/** Adds a tool, person, project, category or count, whose id is the item's own. */
export type AdditionItem = Exclude<QueueItem, RecordItem>;

export const WAITING: Progress = { stage: "waiting" };

/** Known only for a note. */
export function hasNeverLeft({ progress }: QueueItem): boolean {
  return progress.stage === "waiting" && !progress.mayBeStored;
}

export function hasReachedServer({ progress }: QueueItem): boolean {
  return progress.stage === "sent" || progress.stage === "accepted";
}

/** Whether the office may still lack the item, or one of its photos. */
export function isUnsent(item: QueueItem, uploaded: ReadonlySet<string>): boolean {
  return item.progress.stage !== "accepted" || photosOf(item).some((key) => !uploaded.has(key));
}

export function momentOf({ sequence, capturedAt, clock }: QueueItem): SaveMoment {
  return { sequence, capturedAt, clock };
}

export function toolIdOf(item: QueueItem): string | null {
  if (item.type === "record") return item.record.toolId;
  return item.type === "newTool" ? item.tool.id : null;
}

export function photosOf(item: QueueItem): string[] {
  switch (item.type) {
    case "record":
      return photoKeysOf(item.record);
    case "newTool":
      return item.tool.photoKeys;
    case "newPerson":
    case "newProject":
    case "newCategory":
    case "count":
      return [];
  }
}

export function thumbnailsOf(item: QueueItem): string[] {
  return photosOf(item).map(thumbnailKeyOf);
}

/** Within one Save, an item comes after those that it may name. */
const ORDER_IN_A_SAVE: Record<QueueItem["type"], number> = {
  newCategory: 0,
  newPerson: 1,
  newProject: 1,
  newTool: 2,
  record: 3,
  count: 4,
};

export function inQueueOrder(a: QueueItem, b: QueueItem): number {
  return (
    a.sequence - b.sequence ||
    ORDER_IN_A_SAVE[a.type] - ORDER_IN_A_SAVE[b.type] ||
    compareText(a.id, b.id)
  );
}

/** A queue file that is damaged, with what can still be told of the work in it. */
export interface UnreadableItem {
  id: string;
  path: string;
  toolId: string | null;
  isTransfer: boolean;
  photoKeys: string[];
}

export function isUnreadable(item: QueueItem | UnreadableItem): item is UnreadableItem {
  return "path" in item;
}
