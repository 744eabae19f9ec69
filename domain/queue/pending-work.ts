import type { Holder } from "@/domain/holders/holder";
import { formatNumber } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import type { CompanyView } from "@/domain/mirror/company-view";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { codeGivenBy, rulesOf } from "@/domain/records/records";
import { codesOf, findByCode, hasCode } from "@/domain/tools/codes";
import { alreadyOn, asCodeOwner } from "@/domain/tools/taken-code";
import { describeCode } from "@/domain/tools/tool-number";

import type { FormRoute } from "./form-draft";
import { type AdditionItem, type RecordItem, photosOf, type QueueItem } from "./queue-item";
import { dependentsOf, idsNamedBy } from "./queue-rules";
import { describeRefusal, type Refusal } from "./refusal";

const ADDITION_LABELS: Record<AdditionItem["type"], () => string> = {
  newTool: () => t("New tool"),
  newPerson: () => t("New person"),
  newProject: () => t("New project"),
  newCategory: () => t("New category"),
  count: () => t("Count", { context: "noun" }),
};

type ItemKind = AdditionItem["type"] | RecordItem["record"]["kind"] | "correction" | "firstPhoto";

const DISCARD_QUESTIONS: Record<ItemKind, () => string> = {
  transfer: () => t("Discard this transfer?"),
  correction: () => t("Discard this correction?"),
  service: () => t("Discard this service entry?"),
  stock: () => t("Discard this stock change?"),
  note: () => t("Discard this note?"),
  check: () => t("Discard this check?"),
  returnUpdate: () => t("Discard this loan or rental change?"),
  tagging: () => t("Discard this tag?"),
  firstPhoto: () => t("Discard this photo?"),
  newTool: () => t("Discard this new tool?"),
  newPerson: () => t("Discard this new person?"),
  newProject: () => t("Discard this new project?"),
  newCategory: () => t("Discard this new category?"),
  count: () => t("Discard this count?"),
};

const SENT_LABELS: Record<ItemKind, () => string> = {
  transfer: () => t("Transfer sent"),
  correction: () => t("Correction sent"),
  service: () => t("Service entry sent"),
  stock: () => t("Stock change sent"),
  note: () => t("Note sent"),
  check: () => t("Check sent"),
  returnUpdate: () => t("Loan or rental change sent"),
  tagging: () => t("Tag sent"),
  firstPhoto: () => t("Photo added"),
  newTool: () => t("New tool sent"),
  newPerson: () => t("New person sent"),
  newProject: () => t("New project sent"),
  newCategory: () => t("New category sent"),
  count: () => t("Count sent"),
};

function isHolderCorrection(item: QueueItem): boolean {
  return item.type === "record" && item.record.kind === "transfer" && item.record.isCorrection;
}

function isFirstPhoto(item: QueueItem): boolean {
  return item.type === "record" && item.record.kind === "tagging" && item.record.photoKey !== null;
}

function kindOf(item: QueueItem): ItemKind {
  if (isFirstPhoto(item)) return "firstPhoto";
  if (isHolderCorrection(item)) return "correction";
  return item.type === "record" ? item.record.kind : item.type;
}

export function discardQuestionOf(item: QueueItem): string {
  return DISCARD_QUESTIONS[kindOf(item)]();
}

export function sentLabelOf(item: QueueItem): string {
  return SENT_LABELS[kindOf(item)]();
}

function kindLabelOf(item: QueueItem): string {
  return item.type === "record" ? rulesOf(item.record.kind).label() : ADDITION_LABELS[item.type]();
}

/** The name of the tool, project or category that an item is about. */
export function subjectNameOf(item: QueueItem): string {
  if (item.type === "count") return item.holderName;
  if (item.type === "newPerson") return item.person.name;
  if (item.type === "newProject") return item.project.name;
  return item.type === "newCategory" ? item.category.name : item.toolName;
}

export function refusalOf({ progress }: QueueItem): Refusal | null {
  return progress.stage === "refused" ? progress.problem : null;
}

/** Names the taken code or the limit, where the mirror knows it. */
export function refusalTextOf(
  item: QueueItem,
  { tools, toolById, company }: Pick<CompanyView, "tools" | "toolById" | "company">,
): string | undefined {
  const refusal = refusalOf(item);
  if (!refusal) return undefined;
  if (refusal.code === "tool-limit" && company.toolLimit !== null) {
    return t("The free plan holds {{count}} tools. Move to Pro, or retire a tool.", {
      count: company.toolLimit,
      defaultValue_one: "The free plan holds {{count}} tool. Move to Pro, or retire a tool.",
    });
  }
  const tag = item.type === "record" && refusal.reason === "tag-taken" && codeGivenBy(item.record);
  const tagged = tag && findByCode(tools, tag);
  if (tagged) return alreadyOn(tag, asCodeOwner(tagged));

  const owner = refusal.toolId ? toolById(refusal.toolId) : undefined;
  const codes = item.type === "newTool" ? codesOf(item.tool) : [];
  const taken = owner && codes.find((code) => hasCode(owner, code));
  return taken ? alreadyOn(taken, asCodeOwner(owner)) : describeRefusal(refusal);
}

/** "Hammer drill → Harbor Clinic", "Circular saw · Inspection". With no mirror there is no `nameOf`. */
export function itemTitle(item: QueueItem, nameOf?: (holder: Holder) => string): string {
  if (item.type !== "record") return `${subjectNameOf(item)} · ${kindLabelOf(item)}`;

  const { record } = item;
  const amount = record.kind === "transfer" ? record.amount : null;
  const toolName = amount ? `${item.toolName} × ${formatNumber(amount)}` : item.toolName;
  if (isHolderCorrection(item)) return `${toolName} · ${t("Correction")}`;
  if (isFirstPhoto(item)) return `${toolName} · ${t("Photo")}`;
  const tag = codeGivenBy(record);
  if (tag) return `${toolName} · ${describeCode(tag)}`;
  const destination = rulesOf(record.kind).destinationOf(record);
  if (destination?.type === "none") return `${toolName} → ${t("Returned")}`;
  const destinationName = destination && nameOf ? nameOf(destination) : item.destinationName;
  if (destinationName) return `${toolName} → ${destinationName}`;
  const isNamedService = record.kind === "service" && record.type !== "other";
  return `${toolName} · ${isNamedService ? SERVICE_TYPE_LABELS[record.type]() : kindLabelOf(item)}`;
}

export function typedTextOf(item: QueueItem): string | null {
  if (item.type === "record") return rulesOf(item.record.kind).textOf(item.record);
  return item.type === "newTool" ? item.tool.description : null;
}

/** The refused new tool, project or category that an item is waiting for. */
export function blockerOf(item: QueueItem, refused: readonly QueueItem[]): QueueItem | undefined {
  if (item.progress.stage !== "waiting") return undefined;
  const named = idsNamedBy(item);
  return refused.find(({ type, id }) => type !== "record" && named.includes(id));
}

export function discardWarning(item: QueueItem, items: readonly QueueItem[]): string {
  const photos = photosOf(item).length;
  const dependents = dependentsOf(item, items).length;
  if (dependents === 0) {
    if (photos === 0) return t("It will be deleted from this device. This can't be undone.");
    return t(
      "It will be deleted from this device, with its {{count}} photos. This can't be undone.",
      {
        count: photos,
        defaultValue_one:
          "It will be deleted from this device, with its photo. This can't be undone.",
      },
    );
  }
  if (photos === 0) {
    return t(
      "It will be deleted from this device, with the {{count}} items waiting behind it. This can't be undone.",
      {
        count: dependents,
        defaultValue_one:
          "It will be deleted from this device, with the {{count}} item waiting behind it. This can't be undone.",
      },
    );
  }
  if (photos === 1) {
    return t(
      "It will be deleted from this device, with its photo and the {{count}} items waiting behind it. This can't be undone.",
      {
        count: dependents,
        defaultValue_one:
          "It will be deleted from this device, with its photo and the {{count}} item waiting behind it. This can't be undone.",
      },
    );
  }
  return t(
    "It will be deleted from this device, with its {{photos}} photos and the {{count}} items waiting behind it. This can't be undone.",
    {
      count: dependents,
      photos,
      defaultValue_one:
        "It will be deleted from this device, with its {{photos}} photos and the {{count}} item waiting behind it. This can't be undone.",
    },
  );
}

/** The form in which a refused item can be put right, unless no edit could help. */
export function correctionFormOf(item: QueueItem, { code }: Refusal): FormRoute | null {
  if (code === "tool-retired" || code === "tool-limit") return null;
  const correctItemId = item.id;
  if (item.type === "newTool") return { name: "AddTool", params: { correctItemId } };
  if (item.type !== "record" || isHolderCorrection(item)) return null;

  const { kind, toolId } = item.record;
  if (kind === "transfer")
    return { name: "Transfer", params: { correctItemId, toolIds: [toolId] } };
  return kind === "service" ? { name: "ServiceEntry", params: { correctItemId, toolId } } : null;
}
