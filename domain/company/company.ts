import { z } from "zod";

import { instant } from "@/domain/instant";

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  plan: z.enum(["free", "pro"]),
  fieldTransfersEnabled: z.boolean(),
  toolLimit: z.number().nullable(),
  /** Tools that are not retired. Kept here so that checking the limit reads one document. */
  activeToolCount: z.number(),
  createdAt: instant,
});
export type Company = z.infer<typeof companySchema>;

export function hasRoomFor(
  newTools: number,
  company: Pick<Company, "toolLimit" | "activeToolCount">,
): boolean {
  return company.toolLimit === null || company.activeToolCount + newTools <= company.toolLimit;
}

/** What someone was doing when they met the tool limit. */
export const blockedWorkSchema = z.enum(["tool", "import", "restore"]);
export type BlockedWork = z.infer<typeof blockedWorkSchema>;

/** An import's size isn't known here, so only a plan with no limit is sure to hold it. */
export function isUnblocked(work: BlockedWork, company: Company): boolean {
  return work === "import" ? company.toolLimit === null : hasRoomFor(1, company);
}
