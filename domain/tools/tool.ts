import { z } from "zod";

import { type Loan, loanSchema, rentalSchema } from "@/domain/due/return-dates";
import { fixedDatesSchema, intervalsSchema, passSchema } from "@/domain/due/schedule";
import {
  type Directory,
  type Holder,
  holderTypeSchema,
  isGone,
  isPerson,
  toHolder,
} from "@/domain/holders/holder";
import { instant } from "@/domain/instant";
import { formatDate, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { amountAt, amountsOf } from "@/domain/stock/amounts";
import { lastMergeAt, lastStockEventAt, stockSchema } from "@/domain/stock/stock";

import {
  type Condition,
  conditionSchema,
  lastConditionEventAt,
  NOTHING_KNOWN,
  withoutEnded,
} from "./condition";

const toolStatusSchema = z.enum(["available", "assigned", "in_service", "retired"]);
export type ToolStatus = z.infer<typeof toolStatusSchema>;

export const STATUS_LABELS: Record<ToolStatus, () => string> = {
  available: () => t("Available"),
  assigned: () => t("Assigned"),
  in_service: () => t("In repair"),
  retired: () => t("Retired"),
};

export const retireReasonSchema = z.enum(["worn_out", "sold", "lost", "stolen", "returned"]);
export type RetireReason = z.infer<typeof retireReasonSchema>;

export const RETIRE_REASON_LABELS: Record<RetireReason, () => string> = {
  worn_out: () => t("Worn out"),
  sold: () => t("Sold"),
  lost: () => t("Lost"),
  stolen: () => t("Stolen"),
  returned: () => t("Returned to vendor"),
};

/** The day that a tool was lost or stolen, and the number of the police or insurance case. */
export const lossSchema = z.object({ day: z.string(), caseNumber: z.string().nullable() });
type Loss = z.infer<typeof lossSchema>;

export function describeLoss({ day, caseNumber }: Loss): string {
  const date = formatDate(startOf(day));
  return caseNumber ? t("{{date}}, case {{caseNumber}}", { date, caseNumber }) : date;
}

export const retirementSchema = z.object({
  reason: retireReasonSchema,
  at: instant,
  loss: lossSchema.optional(),
});

const pastHandOverSchema = z.object({ at: instant, photoKey: z.string().nullable() });
export type PastHandOver = z.infer<typeof pastHandOverSchema>;

const lastHandOverSchema = pastHandOverSchema.extend({ loan: loanSchema.optional() });
type LastHandOver = z.infer<typeof lastHandOverSchema>;

/** What a sheet's row is matched with a tool by. */
export const identitySchema = z.object({
  name: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  serialNumber: z.string().nullable(),
  internalNumber: z.string().nullable(),
  tagCode: z.string().nullable(),
});
export type ToolIdentity = z.infer<typeof identitySchema>;

export const toolSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  nameLower: z.string(),
  categoryId: z.string().nullable(),
  description: z.string(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  serialNumber: z.string().nullable(),
  internalNumber: z.string().nullable(),
  tagCode: z.string().nullable(),
  /** Set once a label was printed for it while it had no tag code. */
  hasLabel: z.literal(true).optional(),
  photoKeys: z.array(z.string()),
  /** When edits added photos. Absent until one does. */
  addedPhotos: z.array(z.object({ key: z.string(), at: instant })).optional(),
  holderType: holderTypeSchema,
  holderId: z.string().nullable(),
  /** The project where the person who holds it has it. */
  atId: z.string().nullable().default(null),
  status: toolStatusSchema,
  lastTransfer: z
    .object({
      id: z.string(),
      orderedAt: instant,
      capturedAt: instant,
      photoKey: z.string().nullable(),
      /** Null for a transfer of the first release. */
      byMemberId: z.string().nullable().default(null),
      batchId: z.string().nullable().default(null),
      asksReceipt: z.boolean().default(false),
      /** Absent unless it has a Back by day. */
      loan: loanSchema.optional(),
      /** Set if it was the office's correction, which has no photo and is no hand-over. */
      correction: z.object({ lastHandOver: lastHandOverSchema.nullable() }).optional(),
      /** Set if an import made the correction. It gives way to any other transfer, however late. */
      isImported: z.literal(true).optional(),
      /** Where it was made, if the phone knew. */
      location: z.object({ lat: z.number(), lng: z.number() }).optional(),
    })
    .nullable(),
  /**
   * The latest hand-over with a photo of this tool alone. Absent when that is the last hand-over, as it
   * is for most tools, so read it with `lastCloseUpOf`.
   */
  lastCloseUp: pastHandOverSchema.nullish(),
  inServiceSince: instant.nullable(),
  condition: conditionSchema.default(NOTHING_KNOWN),
  /** Its own intervals, which take the place of its category's. */
  intervals: intervalsSchema.optional(),
  fixedDates: fixedDatesSchema.optional(),
  passes: z.array(passSchema).optional(),
  rental: rentalSchema.nullish(),
  /** When `rental` was last set or taken off. */
  rentalSetAt: instant.optional(),
  /** The latest word from a member that it is back with its vendor. */
  vendorReturn: z.object({ at: instant, byMemberId: z.string() }).nullish(),
  retirement: retirementSchema.nullable(),
  /** Set for a counted item. Its holder above is then the one that has the most. */
  stock: stockSchema.nullable(),
  /** When an import last wrote it. */
  importedAt: instant.optional(),
  /** What it was before each edit since an import, oldest first. */
  formerly: z.array(identitySchema).optional(),
  wasRetiredByImport: z.boolean().optional(),
  /** Set when the import that added it was undone. It is then in no list, and holds no code. */
  undone: z.object({ at: instant, wasActive: z.boolean() }).optional(),
  createdBy: z.string(),
  createdAt: instant,
  updatedAt: instant,
  /** Goes up by one with each write, so of two copies of a tool the newer is plain to see. */
  revision: z.number(),
});
export type Tool = z.infer<typeof toolSchema>;

function statusOf(tool: Omit<Tool, "status">): ToolStatus {
  if (tool.retirement) return "retired";
  if (tool.inServiceSince !== null) return "in_service";
  return tool.holderType === "none" ? "available" : "assigned";
}

/** Status always follows from the other fields. Every change to a tool ends here. */
export function withStatus(tool: Omit<Tool, "status">): Tool {
  return { ...tool, status: statusOf(tool) };
}

export function holderOf(tool: Tool): Holder {
  return toHolder(tool.holderType, tool.holderId);
}

/**
 * Everyone and everywhere whose list the tool is on: its holder, and the place where a person has it.
 * A counted item is on the list of each holder whose amount is not zero.
 */
export function holdersOf(tool: Tool): Holder[] {
  if (tool.stock) return amountsOf(tool).map(({ holder }) => holder);
  return tool.atId ? [holderOf(tool), toHolder("project", tool.atId)] : [holderOf(tool)];
}

/** Whether the holder is one of `holdersOf(tool)`. A filter asks this of every tool, so it builds no list. */
export function isWith(tool: Tool, holder: Holder): boolean {
  if (tool.stock) return amountAt(tool, holder) !== 0;
  const { id } = holder;
  return tool.holderId === id || (id !== null && tool.atId === id);
}

/** The tool with these facts, or the same object if none of them is news. */
export function withCondition(tool: Tool, facts: Partial<Condition>): Tool {
  const condition = withoutEnded(
    { ...tool.condition, ...facts },
    tool.lastTransfer?.orderedAt ?? 0,
  );
  return JSON.stringify(condition) === JSON.stringify(tool.condition)
    ? tool
    : { ...tool, condition };
}

/** The tool's latest transfer that was not a correction. */
export function lastHandOverOf({ lastTransfer }: Tool): LastHandOver | null {
  if (!lastTransfer) return null;
  const { correction, orderedAt: at, photoKey, loan } = lastTransfer;
  return correction ? correction.lastHandOver : { at, photoKey, ...(loan && { loan }) };
}

/**
 * The loan that the tool is out on. A correction leaves it open if it confirms the borrower, or names
 * another person as the borrower. Any other correction says that the tool has come back.
 */
export function loanOf(tool: Tool): Loan | null {
  const loan = lastHandOverOf(tool)?.loan;
  if (!loan) return null;
  const holder = holderOf(tool);
  if (!tool.lastTransfer?.correction || holder.id === loan.to.id) return loan;
  const isBack = !isPerson(holder) || holder.id === loan.from.id || holder.id === loan.lentBy;
  return isBack ? null : loan;
}

/** After a correction, the loan is kept with the hand-over that came before it. */
export function withLoan(tool: Tool, loan: Loan): Tool {
  const { lastTransfer } = tool;
  if (!lastTransfer) return tool;
  const handOver = lastTransfer.correction?.lastHandOver;
  const changed = handOver ? { correction: { lastHandOver: { ...handOver, loan } } } : { loan };
  return { ...tool, lastTransfer: { ...lastTransfer, ...changed } };
}

export function lastCloseUpOf(tool: Tool): PastHandOver | null {
  return tool.lastCloseUp === undefined ? lastHandOverOf(tool) : tool.lastCloseUp;
}

export function withLastCloseUp(tool: Tool, closeUp: PastHandOver | null): Tool {
  const { lastCloseUp: _replaced, ...rest } = tool;
  if (!closeUp) return { ...rest, lastCloseUp: null };
  const { at, photoKey } = closeUp;
  const last = lastHandOverOf(tool);
  const isLastHandOver = at === last?.at && photoKey === last.photoKey;
  return isLastHandOver ? rest : { ...rest, lastCloseUp: { at, photoKey } };
}

/** A tool's own first photo, or else its last condition photo that is not a load's group photo. */
export function coverKeyOf(tool: Tool): string | null {
  return tool.photoKeys[0] ?? lastCloseUpOf(tool)?.photoKey ?? null;
}

/** Whether it has neither a sticker nor a printed label. */
export function hasNoTag({ tagCode, hasLabel }: Tool): boolean {
  return tagCode === null && !hasLabel;
}

export function needsHolder(tool: Tool, directory: Directory): boolean {
  if (tool.status === "retired") return false;
  if (tool.stock) return holdersOf(tool).some((holder) => isGone(holder, directory));
  return isGone(holderOf(tool), directory);
}

export function countActive(tools: readonly Tool[]): number {
  return tools.filter((tool) => tool.status !== "retired").length;
}

/** The time of the latest event that the tool shows. */
export function lastEventAt(tool: Tool): number {
  const { createdAt, inServiceSince, lastTransfer, condition, stock } = tool;
  const { rentalSetAt = 0, vendorReturn } = tool;
  return Math.max(
    createdAt,
    inServiceSince ?? 0,
    lastTransfer?.orderedAt ?? 0,
    lastHandOverOf(tool)?.loan?.setAt ?? 0,
    rentalSetAt,
    vendorReturn?.at ?? 0,
    lastConditionEventAt(condition),
    lastStockEventAt(stock),
    lastMergeAt(stock),
  );
}

/** "1 tool", "2,000 tools". */
export function toolCountText(count: number): string {
  return t("{{count}} tools", { count, defaultValue_one: "{{count}} tool" });
}

/** One tool's name, or how many there are. */
export function nameOrCountOf(tools: readonly Tool[]): string {
  const [first] = tools;
  return first && tools.length === 1 ? first.name : toolCountText(tools.length);
}
