import { z } from "zod";

import { problemSchema } from "@/domain/app-error";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { compareText } from "@/domain/records/ordering";
import { capturedRecordSchema, photoKeysOf } from "@/domain/records/records";
import { newToolSchema } from "@/domain/tools/new-tool";

const progressSchema = z.discriminatedUnion("stage", [
  z.object({
    stage: z.literal("waiting"),
    /** Set on a note just before it is written: with no reply, the server may still have it. */
    mayBeStored: z.literal(true).optional(),
  }),
  /** Stored on the server, which has given no verdict yet. */
  z.object({ stage: z.literal("sent") }),
  z.object({
    stage: z.literal("accepted"),
    state: z.enum(["applied", "pending", "declined"]),
    orderedAt: z.number(),
    toolRevision: z.number(),
    /** For a new tool: the id of the project that it started at. */
    projectId: z.string().optional(),
  }),
  z.object({ stage: z.literal("refused"), problem: problemSchema }),
]);
export type Progress = z.infer<typeof progressSchema>;

const item = z.object({
  /** Names the item's file, and stays when a refused record is tried again under a new id. */
  id: z.string(),
  capturedAt: z.number(),
  /** Kept here because the queue outlives the mirror. */
  toolName: z.string(),
  progress: progressSchema,
});

export const queueItemSchema = z.discriminatedUnion("type", [
  item.extend({ type: z.literal("record"), record: capturedRecordSchema }),
  item.extend({ type: z.literal("newTool"), tool: newToolSchema }),
]);
export type QueueItem = z.infer<typeof queueItemSchema>;
export type RecordItem = Extract<QueueItem, { type: "record" }>;
export type NewToolItem = Extract<QueueItem, { type: "newTool" }>;

export const WAITING: Progress = { stage: "waiting" };

/** Known only for a note. */
export function hasNeverLeft({ progress }: QueueItem): boolean {
  return progress.stage === "waiting" && !progress.mayBeStored;
}

export function toolIdOf(item: QueueItem): string {
  return item.type === "newTool" ? item.tool.id : item.record.toolId;
}

export function photosOf(item: QueueItem): string[] {
  return item.type === "newTool" ? item.tool.photoKeys : photoKeysOf(item.record);
}

export function thumbnailsOf(item: QueueItem): string[] {
  return photosOf(item).map(thumbnailKeyOf);
}

export function inQueueOrder(a: QueueItem, b: QueueItem): number {
  return a.capturedAt - b.capturedAt || compareText(a.id, b.id);
}

/** Time never runs backwards within one queue, even when the phone's clock is set back. */
export function nextCaptureTime(items: readonly QueueItem[], now: number): number {
  const last = items.findLast((item) => item.progress.stage !== "refused");
  return last ? Math.max(now, last.capturedAt + 1) : now;
}
