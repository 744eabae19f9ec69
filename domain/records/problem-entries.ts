import type { z } from "zod";

import type { Tool } from "@/domain/tools/tool";

import { type CapturedCheck, checkEntrySchema, type CheckResult, whereOf } from "./kinds/check";
import type { Coordinates } from "./location";
import type { RecordEntry } from "./records";

/** What can be reported: broken, or missing. */
export type ReportedResult = Exclude<CheckResult, "here">;

export const evidenceSchema = checkEntrySchema.pick({ photoKeys: true, comment: true });
type Evidence = z.output<typeof evidenceSchema>;

/** A counted item is many things, so one mark can't describe it. It is recounted instead. */
export function canBeReported(tool: Tool): boolean {
  return tool.status !== "retired" && tool.stock === null;
}

export interface Observation extends Evidence, Coordinates {
  result: CheckResult;
}

/** The ids follow from `saveId`, so saving again adds nothing. */
export function checkEntries(
  tools: readonly Tool[],
  observation: Observation,
  saveId: string,
): RecordEntry[] {
  return tools.map(({ id }) => ({
    ...observation,
    kind: "check",
    id: `${saveId}_${id}`,
    toolId: id,
  }));
}

export function withoutPhotos(check: CapturedCheck): RecordEntry {
  return {
    ...check,
    where: whereOf(check),
    transferId: check.transferId ?? undefined,
    countId: check.countId ?? undefined,
    photoKeys: [],
  };
}

/** The repair that ends Broken and In repair. Its cost and details can be added later, as a correction. */
export function fixedEntry(tool: Tool, date: string, id: string): RecordEntry {
  return {
    kind: "service",
    id,
    toolId: tool.id,
    date,
    type: "repair",
    outcome: "fixed",
    costCents: null,
    text: "",
    photoKey: null,
    setsInService: false,
  };
}
