import { type Directory, holderName, whereabouts } from "@/domain/holders/holder";
import { formatCents } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { serviceTitleOf } from "@/domain/records/kinds/service-entry";
import { describeStock } from "@/domain/stock/stock";
import { describeLoss } from "@/domain/tools/tool";
import { shortenCode } from "@/domain/tools/tool-number";

import type { Activity, ActivityKind } from "./activity";
import { fieldSetSentenceOf, retirementSentenceOf } from "./change-sentences";
import { countResultOf, countSentenceOf } from "./count-sentences";
import { describeChange } from "./field-change";
import { handOverSentenceOf } from "./hand-over-sentences";
import { isLoad } from "./loads";
import { returnSentenceOf } from "./return-sentences";

export const KIND_LABELS: Record<ActivityKind, () => string> = {
  tool_added: () => t("Added"),
  transfer: () => t("Transfer", { context: "noun" }),
  correction: () => t("Correction"),
  check: () => t("Check", { context: "noun" }),
  count: () => t("Count", { context: "noun" }),
  request: () => t("Request", { context: "noun" }),
  declined: () => t("Declined"),
  withdrawn: () => t("Withdrawn"),
  refused: () => t("Refused"),
  service: () => t("Service"),
  stock: () => t("Stock"),
  note: () => t("Note"),
  returnUpdate: () => t("Loan or rental"),
  tagging: () => t("Tag or photo"),
  edited: () => t("Edit", { context: "noun" }),
  field_set: () => t("Edit", { context: "noun" }),
  retired: () => t("Retired"),
  restored: () => t("Restored"),
  import: () => t("Import", { context: "noun" }),
};

type RowOf<Kind extends ActivityKind> = Extract<Activity, { kind: Kind }>;

/** A report or a receipt that says of any of its tools that it is broken or missing. */
export function reportsProblem(row: Activity): boolean {
  return row.kind === "check" && [row, ...row.load].some(({ result }) => result !== "here");
}

function serviceSentenceOf(row: RowOf<"service">, by: string, currency: string): string {
  if (row.correctedId) {
    return t("{{by}} corrected a service entry to “{{entry}}”", {
      by,
      entry: serviceTitleOf(row, currency),
    });
  }
  if (row.outcome === "failed") {
    return t("{{by}} logged “{{entry}}”, and it failed", {
      by,
      entry: serviceTitleOf(row, currency),
    });
  }
  const cost = row.costCents ? formatCents(row.costCents, currency) : null;
  if (row.outcome === "fixed") {
    return cost
      ? t("{{by}} marked it fixed, at a cost of {{cost}}", { by, cost })
      : t("{{by}} marked it fixed", { by });
  }
  switch (row.type) {
    case "repair":
      return cost
        ? t("{{by}} logged a repair for {{cost}}", { by, cost })
        : t("{{by}} logged a repair", { by });
    case "calibration":
      return cost
        ? t("{{by}} logged a calibration for {{cost}}", { by, cost })
        : t("{{by}} logged a calibration", { by });
    case "inspection":
      return cost
        ? t("{{by}} logged an inspection for {{cost}}", { by, cost })
        : t("{{by}} logged an inspection", { by });
    case "maintenance":
      return cost
        ? t("{{by}} logged maintenance for {{cost}}", { by, cost })
        : t("{{by}} logged maintenance", { by });
    case "other":
      return cost
        ? t("{{by}} logged service for {{cost}}", { by, cost })
        : t("{{by}} logged service", { by });
  }
}

function stockSentenceOf({ type, change, unit }: RowOf<"stock">, by: string): string {
  const amount = describeStock({ amount: Math.abs(change), unit });
  switch (type) {
    case "used":
      return t("{{by}} used {{amount}}", { by, amount });
    case "restocked":
      return t("{{by}} restocked {{amount}}", { by, amount });
    case "recounted":
      if (change === 0) return t("{{by}} recounted it and found it right", { by });
      return change < 0
        ? t("{{by}} recounted it and found it {{amount}} short", { by, amount })
        : t("{{by}} recounted it and found it {{amount}} over", { by, amount });
  }
}

function checkSentenceOf({ result, transferId }: RowOf<"check">, by: string): string {
  switch (result) {
    case "here":
      return transferId ? t("{{by}} received it", { by }) : t("{{by}} found it", { by });
    case "broken":
      return transferId
        ? t("{{by}} received it broken", { by })
        : t("{{by}} reported it broken", { by });
    case "not_here":
      return transferId
        ? t("{{by}} never received it", { by })
        : t("{{by}} reported it missing", { by });
  }
}

function checksSentenceOf({ result, transferId, load }: RowOf<"check">, by: string): string {
  if (load.some((line) => line.result !== result)) {
    return t("{{by}} checked them, and reported a problem", { by });
  }
  switch (result) {
    case "here":
      return transferId ? t("{{by}} received them", { by }) : t("{{by}} found them", { by });
    case "broken":
      return transferId
        ? t("{{by}} received them broken", { by })
        : t("{{by}} reported them broken", { by });
    case "not_here":
      return transferId
        ? t("{{by}} never received them", { by })
        : t("{{by}} reported them missing", { by });
  }
}

/** Who did what, to stand under the tool's name. */
export function sentenceOf(row: Activity, directory: Directory, currency: string): string {
  if ("decidedBy" in row) return handOverSentenceOf(row, directory);

  const by = holderName({ type: "member", id: row.byMemberId }, directory);
  switch (row.kind) {
    case "tool_added":
      return row.to.type === "none"
        ? t("{{by}} added it", { by })
        : t("{{by}} added it, assigned to {{to}}", { by, to: holderName(row.to, directory) });
    case "service":
      return serviceSentenceOf(row, by, currency);
    case "stock":
      return stockSentenceOf(row, by);
    case "check":
      return isLoad(row) ? checksSentenceOf(row, by) : checkSentenceOf(row, by);
    case "count":
      return countSentenceOf(row, by, directory);
    case "returnUpdate":
      return returnSentenceOf(row.update, by);
    case "tagging":
      return row.tagCode === null
        ? t("{{by}} photographed it", { by })
        : t("{{by}} gave it the tag {{code}}", { by, code: shortenCode(row.tagCode) });
    case "note":
      return t("{{by}} added a note", { by });
    case "edited":
      return t("{{by}} edited it", { by });
    case "field_set":
      return fieldSetSentenceOf(row, by);
    case "retired":
      return retirementSentenceOf(row, by);
    case "restored":
      return isLoad(row) ? t("{{by}} restored them", { by }) : t("{{by}} restored it", { by });
    case "import":
      return importSentenceOf(row, by);
  }
}

function importSentenceOf(row: Extract<Activity, { kind: "import" }>, by: string): string {
  if (row.isUndo) return t("{{by}} undid an import", { by });
  if (row.toolCount === 0) {
    return t("{{by}} updated {{count}} tools from a file", {
      by,
      count: row.changedCount,
      defaultValue_one: "{{by}} updated {{count}} tool from a file",
    });
  }
  if (row.changedCount > 0) {
    return t("{{by}} imported {{count}} tools and updated {{changed}}", {
      by,
      count: row.toolCount,
      changed: row.changedCount,
      defaultValue_one: "{{by}} imported {{count}} tool and updated {{changed}}",
    });
  }
  return t("{{by}} imported {{count}} tools", {
    by,
    count: row.toolCount,
    defaultValue_one: "{{by}} imported {{count}} tool",
  });
}

/** For a counted item: how much a transfer moved, or whose amount a stock change was about. */
export function amountLineOf(row: Activity, directory: Directory): string | null {
  if (row.kind === "stock") return row.holder?.id ? whereabouts(row.holder, directory) : null;
  return "quantity" in row && row.quantity ? describeStock(row.quantity) : null;
}

function roundResultOf({ load }: RowOf<"service">): string | null {
  const failed = load.filter(({ outcome }) => outcome === "failed").length;
  if (failed === 0) return null;
  return t("{{passed}} passed, {{failed}} failed", { passed: load.length - failed, failed });
}

/** The user's own words, what an edit changed, what a count or inspection found, or a loss's day and case. */
export function detailOf(row: Activity): string | null {
  switch (row.kind) {
    case "count":
      return countResultOf(row);
    case "service":
      return isLoad(row) ? roundResultOf(row) : row.text;
    case "edited":
      return row.changes.map(describeChange).join("; ");
    case "field_set":
      return isLoad(row) ? null : describeChange(row);
    case "retired":
      return row.loss && describeLoss(row.loss);
    default:
      return row.text;
  }
}
