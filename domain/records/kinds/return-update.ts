import { z } from "zod";

import type { Member } from "@/domain/company/member";
import { isAdmin, mayChange } from "@/domain/company/permissions";
import { idField } from "@/domain/fields";
import { t } from "@/domain/language/words";
import { laterOf } from "@/domain/tools/condition";
import { lastHandOverOf, type Tool, withLoan } from "@/domain/tools/tool";

import {
  APPLIED,
  type Decision,
  entryBase,
  type JudgingFacts,
  type Ordered,
  recordBase,
  type RecordRules,
  refusal,
} from "./record-kind";

// A return update says when a lent or rented tool must go back, or that it has. It never moves the tool.

const returnUpdateSchema = z.discriminatedUnion("type", [
  /** It names the transfer that made the loan, so it can't outlive that transfer. */
  z.object({ type: z.literal("loan_extended"), transferId: idField, day: z.iso.date() }),
  /** Also extends a rental, and tells a member who said that it had gone back that it has not. */
  z.object({ type: z.literal("rented"), vendor: z.string().min(1), day: z.iso.date() }),
  z.object({ type: z.literal("not_rented") }),
  /** Asks the office to retire it. */
  z.object({ type: z.literal("returned_to_vendor") }),
]);
export type ReturnUpdate = z.infer<typeof returnUpdateSchema>;

export const returnActivitySchema = z.object({
  kind: z.literal("returnUpdate"),
  update: returnUpdateSchema,
});
export const returnEntrySchema = entryBase.extend(returnActivitySchema.shape);
export const capturedReturnSchema = recordBase.extend(returnActivitySchema.shape);
type CapturedReturn = z.infer<typeof capturedReturnSchema>;

/** Whoever lent the tool, or an admin. */
export function mayExtendLoan(member: Member, tool: Tool): boolean {
  return isAdmin(member) || lastHandOverOf(tool)?.loan?.lentBy === member.id;
}

/** Its holder, or an admin. For a place or a person with no login, whoever took the tool there speaks. */
export function mayReportVendorReturn(member: Member, tool: Tool): boolean {
  const answersId = tool.holderType === "member" ? tool.holderId : tool.lastTransfer?.byMemberId;
  return isAdmin(member) || answersId === member.id;
}

function isOfEndedLoan(update: ReturnUpdate, tool: Tool): boolean {
  if (update.type !== "loan_extended") return false;
  return lastHandOverOf(tool)?.loan?.transferId !== update.transferId;
}

function judgeUpdate({ update }: CapturedReturn, { tool, author }: JudgingFacts): Decision {
  // Neither of these can change anything any more, so a refusal would only give its author work.
  if (isOfEndedLoan(update, tool) || tool.retirement?.reason === "returned") return APPLIED;
  if (tool.status === "retired") return refusal("tool-retired");
  switch (update.type) {
    case "loan_extended":
      return mayExtendLoan(author, tool) ? APPLIED : refusal("not-own-loan");
    case "rented":
    case "not_rented":
      return mayChange(author, tool) ? APPLIED : refusal("not-own-tool");
    case "returned_to_vendor":
      if (!tool.rental) return refusal("not-rented");
      return mayReportVendorReturn(author, tool) ? APPLIED : refusal("not-holder");
  }
}

/** The latest update of each sort counts, in whatever order they arrive. */
function applyUpdate(tool: Tool, record: Ordered<CapturedReturn>): Tool {
  const { update, orderedAt: at, byMemberId } = record;
  const { rentalSetAt = 0 } = tool;
  if (tool.status === "retired" || isOfEndedLoan(update, tool)) return tool;

  if (update.type === "returned_to_vendor") {
    return { ...tool, vendorReturn: laterOf(tool.vendorReturn, { at, byMemberId }) };
  }
  if (update.type === "loan_extended") {
    const loan = lastHandOverOf(tool)?.loan;
    if (!loan || at < loan.setAt) return tool;
    return withLoan(tool, { ...loan, backBy: update.day, setAt: at });
  }
  if (at < rentalSetAt) return tool;
  const rental = update.type === "rented" ? { vendor: update.vendor, returnBy: update.day } : null;
  return { ...tool, rental, rentalSetAt: at };
}

export const returnRules: RecordRules<
  z.infer<typeof returnEntrySchema>,
  CapturedReturn,
  z.infer<typeof returnActivitySchema>
> = {
  collection: "returnUpdates",
  label: () => t("Loan or rental"),
  capture: (entry, stamp) => ({ ...entry, ...stamp }),
  photoKeysOf: () => [],
  textOf: () => null,
  destinationOf: () => null,
  holdersNamedBy: () => [],
  withHolders: (record) => record,
  needsLogSince: () => null,
  judge: judgeUpdate,
  apply: applyUpdate,
  activityOf({ kind, state, update }, tool) {
    const cameTooLate = tool.status === "retired" || isOfEndedLoan(update, tool);
    return state === "applied" && !cameTooLate ? { kind, update } : null;
  },
};
