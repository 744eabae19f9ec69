import { z } from "zod";

import { instant } from "@/domain/instant";

import { DEFAULT_CURRENCY } from "./currency";

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  plan: z.enum(["free", "pro"]),
  fieldTransfersEnabled: z.boolean(),
  /** The ISO code that every cost is shown and typed in. */
  currency: z.string().default(DEFAULT_CURRENCY),
  /** Whether a member is asked to confirm what someone else hands them. */
  receiptsEnabled: z.boolean().default(true),
  /** When receipts were last switched back on, if they ever were. */
  receiptsSince: instant.optional(),
  /** Whose calendar its due dates follow. Null until an admin's device has supplied it. */
  timeZone: z.string().nullable().default(null),
  toolLimit: z.number().nullable(),
  createdAt: instant,
});
export type Company = z.infer<typeof companySchema>;

export interface CountedCompany extends Company {
  /** Tools that are not retired. It is worked out where it is needed, and never stored. */
  activeToolCount: number;
}

export function hasRoomFor(
  newTools: number,
  company: Pick<CountedCompany, "toolLimit" | "activeToolCount">,
): boolean {
  return company.toolLimit === null || company.activeToolCount + newTools <= company.toolLimit;
}

/** What someone was doing when they met the tool limit. */
export const blockedWorkSchema = z.enum(["tool", "import", "restore"]);
export type BlockedWork = z.infer<typeof blockedWorkSchema>;

/** An import's size isn't known here, so only a plan with no limit is sure to hold it. */
export function isUnblocked(work: BlockedWork, company: CountedCompany): boolean {
  return work === "import" ? company.toolLimit === null : hasRoomFor(1, company);
}
