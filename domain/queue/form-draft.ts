import { z } from "zod";

import { isAdmin, mayChange } from "@/domain/company/permissions";
import { scheduledTypeSchema } from "@/domain/due/schedule";
import type { CompanyView } from "@/domain/mirror/company-view";
import { CODE_FIELDS } from "@/domain/tools/codes";

import type { QueueItem, UnreadableItem } from "./queue-item";

const correction = z.object({ correctItemId: z.string().optional() });

/** The forms that are kept as drafts, each with the parameters that say which one it is. */
export const formRouteSchema = z.discriminatedUnion("name", [
  z.object({
    name: z.literal("Transfer"),
    params: correction.extend({ toolIds: z.array(z.string()), fromId: z.string().optional() }),
  }),
  z.object({
    name: z.literal("AddTool"),
    params: correction
      .extend({
        code: z.string().optional(),
        codeField: z.enum(CODE_FIELDS).optional().catch(undefined),
      })
      .default({}),
  }),
  z.object({
    name: z.literal("CorrectHolder"),
    params: z.object({ toolIds: z.array(z.string()) }),
  }),
  z.object({ name: z.literal("EditTool"), params: z.object({ toolId: z.string() }) }),
  z.object({
    name: z.literal("ServiceEntry"),
    params: correction.extend({ toolId: z.string(), entryId: z.string().optional() }),
  }),
  z.object({
    name: z.literal("Inspect"),
    params: z.object({
      toolIds: z.array(z.string()),
      type: scheduledTypeSchema.optional().catch(undefined),
    }),
  }),
  z.object({ name: z.literal("Count"), params: z.object({ holderId: z.string() }) }),
  z.object({ name: z.literal("Note"), params: z.object({ toolId: z.string() }) }),
  z.object({
    name: z.literal("ProjectForm"),
    params: z.object({ projectId: z.string().optional() }).default({}),
  }),
  z.object({ name: z.literal("ProblemSheet"), params: z.object({ toolIds: z.array(z.string()) }) }),
  z.object({ name: z.literal("DeclineSheet"), params: z.object({ transferId: z.string() }) }),
]);
export type FormRoute = z.infer<typeof formRouteSchema>;

const photoSlotSchema = z.object({
  /** The form field that holds the list of photo keys. */
  field: z.string(),
  /** The photo being retaken. */
  replaces: z.string().nullable(),
});
export type PhotoSlot = z.infer<typeof photoSlotSchema>;

export const formDraftSchema = z.object({
  name: z.string(),
  /** Every photo taken in the form. */
  photoKeys: z.array(z.string()),
  form: z.object({
    route: formRouteSchema,
    values: z.record(z.string(), z.unknown()),
    /** Set while the camera is open: where its photo belongs. */
    awaiting: photoSlotSchema.nullable(),
  }),
});
export type StoredDraft = z.infer<typeof formDraftSchema>;
export type FormValues = StoredDraft["form"]["values"];

export function isSameForm(a: FormRoute, b: FormRoute): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** A screen's draft is reopened at start-up. A sheet's waits until the sheet is next opened. */
export function isScreen({ name }: FormRoute): boolean {
  return name !== "DeclineSheet" && name !== "ProblemSheet";
}

/** A retaken photo keeps its place in the list, and stays if the camera was cancelled. */
export function withNewPhotos(
  keys: readonly string[],
  added: readonly string[],
  replaces: string | null,
): string[] {
  if (replaces === null || added.length === 0) return [...keys, ...added];
  return keys.flatMap((key) => (key === replaces ? added : key));
}

/** True when the form's work is done, or the form could no longer be opened. */
export function isSpent(
  { photoKeys, form: { route } }: StoredDraft,
  items: readonly QueueItem[],
  { toolById, me, projects, requests, isComplete }: CompanyView,
  unreadable: readonly UnreadableItem[] = [],
): boolean {
  if (route.name === "Count") return false;
  if (route.name === "Note") return isComplete && !toolById(route.params.toolId);
  if (route.name === "ProjectForm") {
    if (route.params.projectId === undefined) return false;
    const project = projects.get(route.params.projectId);
    return project ? !mayChange(me, project) : isComplete;
  }
  if (route.name === "DeclineSheet") {
    return !requests.some(({ id, state }) => id === route.params.transferId && state === "pending");
  }
  const isRetired = (toolId: string): boolean => toolById(toolId)?.status === "retired";
  if (route.name === "CorrectHolder") return !isAdmin(me) || route.params.toolIds.every(isRetired);
  if (route.name === "EditTool") {
    const tool = toolById(route.params.toolId);
    if (!tool) return false;
    return !mayChange(me, tool) || photoKeys.some((key) => tool.photoKeys.includes(key));
  }
  if (route.name === "ProblemSheet" || route.name === "Inspect")
    return route.params.toolIds.every(isRetired);
  if (route.name === "Transfer" && route.params.toolIds.every(isRetired)) return true;

  const { correctItemId } = route.params;
  if (correctItemId === undefined || unreadable.some(({ id }) => id === correctItemId))
    return false;
  return !items.some(({ id, progress }) => id === correctItemId && progress.stage === "refused");
}
