import { z } from "zod";

import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { idField } from "@/domain/fields";
import type { Holder } from "@/domain/holders/holder";
import { instant } from "@/domain/instant";
import type { Tool } from "@/domain/tools/tool";

/*
 * A record is something that a member did to a tool. A form gives an entry, the phone captures it
 * as a record, and the server stores it and gives it a verdict. This file has what every kind shares.
 */

export const entryBase = z.object({ id: idField, toolId: idField });

/** What the phone adds to an entry. */
const stampSchema = z.object({
  companyId: z.string(),
  byMemberId: z.string(),
  /** What the phone's clock said, which may be wrong. */
  capturedAt: instant,
  /** The last event on this tool that the author knew of. The record comes after it. */
  followsAt: instant.nullable(),
  /** Shared by the records of one Save. Null when the Save made only this one. */
  batchId: z.string().nullable().default(null),
});
export type Stamp = z.infer<typeof stampSchema>;

export const recordBase = stampSchema.extend({ id: z.string(), toolId: z.string() });

export const recordStateSchema = z.enum(["applied", "pending", "refused", "declined", "withdrawn"]);
export type RecordState = z.infer<typeof recordStateSchema>;

export const verdictSchema = z.object({
  state: recordStateSchema,
  /** When the record arrived, by the server's clock. */
  createdAt: instant,
  /** When it really happened. */
  orderedAt: instant,
  /** A `RefusalCode`, or one that only a newer server knows. */
  refusalCode: z.string().optional(),
  /** Why an admin declined it, in their own words. */
  reason: z.string().nullable(),
  /** Who confirmed, declined or withdrew it. */
  decidedBy: z.string().nullable(),
  /** The tool's revision just after the verdict. */
  toolRevision: z.number(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export type RefusalCode =
  | "tool-retired"
  | "not-counted"
  | "unknown-tool"
  | "unreadable-tool"
  | "undone-tool"
  | "unknown-holder"
  | "unknown-entry"
  | "not-own-entry"
  | "not-own-loan"
  | "not-own-tool"
  | "not-rented"
  | "not-holder"
  | "tag-taken"
  | "has-tag"
  | "has-photos"
  | "not-a-member";

export type Decision =
  { state: "applied" | "pending" } | { state: "refused"; refusalCode: RefusalCode };

export const APPLIED: Decision = { state: "applied" };

export function refusal(refusalCode: RefusalCode): Decision {
  return { state: "refused", refusalCode };
}

export interface JudgingFacts {
  tool: Tool;
  author: Member;
  company: Company;
}

/** With the server's time for it, or the phone's best guess while it is queued. */
export type Ordered<Captured> = Captured & { orderedAt: number };

/** Everything that differs between kinds of record. Nothing is optional, so nothing can be forgotten. */
export interface RecordRules<Entry, Captured, ActivityDetails> {
  collection: string;
  label(): string;
  /** `tool` is as the author sees it, and `timeZone` is the company's. */
  capture(entry: Entry, stamp: Stamp, tool: Tool, timeZone: string | null): Captured;
  photoKeysOf(record: Captured): string[];
  /** The author's own words. */
  textOf(record: Captured): string | null;
  /** Where it takes the tool, if anywhere. The record is refused if there is no such holder. */
  destinationOf(record: Captured): Holder | null;
  /** The holders that its effect depends on. It waits for a new one, and follows one that is merged. */
  holdersNamedBy(record: Captured): Holder[];
  /** The record with each holder that it names put through `change`. */
  withHolders(record: Captured, change: (holder: Holder) => Holder): Captured;
  /**
   * The log is the tool's other applied records of `logKindsOf` this kind. This gives the time from
   * which the server must read it for the functions below, or null if they need none of it.
   */
  needsLogSince(record: Ordered<Captured>): number | null;
  /** `log` is null on a phone, which may not have it. */
  judge(record: Captured, facts: JudgingFacts, log: readonly Ordered<Captured>[] | null): Decision;
  /** The tool after the record, or the same object if nothing changes. */
  apply(tool: Tool, record: Ordered<Captured>, log: readonly Ordered<Captured>[]): Tool;
  /** What the feed's row says of it, or null for no row. */
  activityOf(
    record: Captured & Verdict,
    tool: Tool,
    log: readonly Ordered<Captured>[],
  ): (ActivityDetails & { happenedAt?: number; photoKeys?: string[] }) | null;
}
