import { z } from "zod";

import type { Member } from "@/domain/company/member";
import { isAdmin, mayChange } from "@/domain/company/permissions";
import { isScheduledType } from "@/domain/due/schedule";
import { formatCentsForTyping } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { photoKeyField } from "@/domain/photos/photo-keys";
import type { QueueItem } from "@/domain/queue/queue-item";
import { describeRefusal } from "@/domain/queue/refusal";
import { typedCentsField } from "@/domain/typed-amount";

import type { EntryOf } from "./history";
import {
  type CapturedService,
  effectiveTimeOf,
  saysWhatWasDone,
  type ServiceEntry,
  serviceEntrySchema,
  type ServiceOutcome,
  type ServiceType,
  shownPhotosOf,
} from "./kinds/service-entry";
import { compareText } from "./ordering";
import { originalIdOf, versionsByEntry } from "./service-versions";

export interface ServiceFormValues {
  date: string;
  type: ServiceType;
  cost: string;
  text: string;
  photoKeys: string[];
  setsInService: boolean;
  outcome?: ServiceOutcome | null;
}

export type ServiceWork = Omit<ServiceEntry, "id" | "toolId" | "kind">;

export function workDayField(today: string): typeof serviceEntrySchema.shape.date {
  return serviceEntrySchema.shape.date.refine((day) => day <= today, {
    error: () => t("Pick today or an earlier day."),
  });
}

export function canFail(type: ServiceType): boolean {
  return type === "inspection" || type === "calibration";
}

/** What the form starts from when a type is picked. */
export function usualOutcomeOf(type: ServiceType): ServiceOutcome | null {
  return isScheduledType(type) ? "passed" : null;
}

export function serviceFormSchema(
  today: string,
  currency: string,
): z.ZodType<ServiceWork, ServiceFormValues> {
  const { type, costCents, text, setsInService, outcome } = serviceEntrySchema.shape;
  return z
    .object({
      date: workDayField(today),
      type,
      cost: typedCentsField(currency).pipe(costCents),
      text,
      photoKeys: z.array(photoKeyField).max(1),
      setsInService,
      outcome,
    })
    .check(saysWhatWasDone)
    .transform(({ cost, photoKeys, ...work }) => ({
      ...work,
      costCents: cost,
      photoKey: photoKeys[0] ?? null,
      setsInService: work.type === "repair" && work.setsInService && work.outcome !== "fixed",
    }));
}

export function blankServiceForm(today: string): ServiceFormValues {
  return {
    date: today,
    type: "repair",
    cost: "",
    text: "",
    photoKeys: [],
    setsInService: false,
    outcome: null,
  };
}

export function serviceFormOf(entry: CapturedService, currency: string): ServiceFormValues {
  const { date, type, costCents, text, setsInService } = entry;
  const outcome = entry.outcome ?? usualOutcomeOf(type);
  const cost = formatCentsForTyping(costCents, currency);
  return { date, type, cost, text, photoKeys: shownPhotosOf(entry), setsInService, outcome };
}

/** What ties a correction to its entry. It is empty for a new entry. */
export type CorrectionLink = Pick<ServiceEntry, "corrects" | "followsAt">;

export function correctionLinkTo(entry: EntryOf<"service">): CorrectionLink {
  return {
    corrects: {
      id: originalIdOf(entry),
      date: entry.date,
      effectiveAt: effectiveTimeOf(entry),
      keptPhotoKey: shownPhotosOf(entry)[0] ?? null,
    },
    followsAt: entry.state === "queued" ? undefined : entry.orderedAt,
  };
}

/** A photo that the form was opened with is kept by reference, and not uploaded again. */
export function withCorrectionLink(
  work: ServiceWork,
  { corrects, followsAt }: CorrectionLink,
): ServiceWork {
  if (!corrects) return work;
  if (work.photoKey === corrects.keptPhotoKey)
    return { ...work, photoKey: null, corrects, followsAt };
  return { ...work, corrects: { ...corrects, keptPhotoKey: null }, followsAt };
}

export interface RefusedService {
  itemId: string;
  reason: string;
  record: CapturedService;
}

/** A queued service entry that the server turned down. */
export function refusedServiceOf(item: QueueItem | undefined): RefusedService | null {
  if (item?.type !== "record" || item.record.kind !== "service") return null;
  if (item.progress.stage !== "refused") return null;
  return { itemId: item.id, reason: describeRefusal(item.progress.problem), record: item.record };
}

export interface ServiceLine {
  entry: EntryOf<"service">;
  /** A later correction counts in its place. */
  isReplaced: boolean;
  /** Who logged the original entry. Null while that is on a page of history that isn't loaded. */
  loggedBy: string | null;
}

/**
 * Work is often logged days after it was done, so the log goes by the day of the work. An entry's
 * replaced versions come right after the one that counts.
 */
export function serviceLogOf(entries: readonly EntryOf<"service">[]): ServiceLine[] {
  const works = [...versionsByEntry(entries).values()].flatMap((versions) => {
    const [first, latest] = [versions[0], versions.at(-1)];
    return first && latest ? { first, latest, versions } : [];
  });
  return works
    .sort(
      (a, b) => compareText(b.latest.date, a.latest.date) || b.first.orderedAt - a.first.orderedAt,
    )
    .flatMap(({ first, latest, versions }) => {
      const loggedBy = first.corrects ? null : first.byMemberId;
      return versions.map((entry) => ({ entry, loggedBy, isReplaced: entry !== latest })).reverse();
    });
}

export function mayCorrect(member: Member, { isReplaced, loggedBy }: ServiceLine): boolean {
  if (isReplaced) return false;
  return loggedBy === null ? isAdmin(member) : mayChange(member, { createdBy: loggedBy });
}

export function totalsOf(log: readonly ServiceLine[]): { count: number; costCents: number } {
  const costs = log
    .filter(({ isReplaced }) => !isReplaced)
    .map(({ entry }) => entry.costCents ?? 0);
  return { count: costs.length, costCents: costs.reduce((total, cost) => total + cost, 0) };
}
