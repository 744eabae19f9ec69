import { type Holder, NOBODY } from "@/domain/holders/holder";
import type { CheckResult } from "@/domain/records/kinds/check";
import type { ReturnUpdate } from "@/domain/records/kinds/return-update";
import type { ServiceOutcome, ServiceType } from "@/domain/records/kinds/service-entry";
import type { StockChangeType } from "@/domain/records/kinds/stock-change";
import type { Portion } from "@/domain/records/kinds/transfer";
import type { ReportedResult } from "@/domain/records/problem-entries";
import { usualOutcomeOf } from "@/domain/records/service-log";

import type { Moment } from "./calendar";
import { crew, type PersonId, site, type SiteId } from "./company";
import type { Subject } from "./pictures/picture";

interface HandOverDetails {
  comment?: string;
  photoCount?: number;
  /** Of a counted item. */
  portion?: Portion;
  /** Where the person who gets it is working. */
  atId?: SiteId;
  /** What the photos show, when the tool no longer looks as it did. */
  looks?: Subject;
  /** When it reached the server, if the phone had no signal at the time. */
  synced?: Moment;
  /** Who the phone thought had the tool, if it had missed a transfer. */
  from?: Holder;
  /** Made while field transfers were switched off. */
  isRequest?: boolean;
  /** For a loan: its Back by day, in days from today. */
  backInDays?: number;
  /** Shared by the tools of one load. */
  batchId?: string;
  /** The office had retired the tool, so the hand-over was refused. */
  wasRetired?: boolean;
}

export type HandOver = { kind: "transfer"; to: Holder; place: SiteId } & HandOverDetails;

export type Deed =
  | HandOver
  | { kind: "check"; result: ReportedResult; comment: string }
  | {
      kind: "service";
      type: ServiceType;
      text: string;
      costCents: number | null;
      outcome: ServiceOutcome | null;
    }
  | { kind: "rental"; vendor: string; backInDays: number }
  | { kind: "returnUpdate"; update: ReturnUpdate }
  | { kind: "costCorrection"; costCents: number }
  | { kind: "holderCorrection"; to: Holder; reason: string }
  | { kind: "answer"; result: CheckResult }
  | { kind: "tagging"; tagCode: string; photoKey: null }
  | { kind: "note"; text: string }
  | { kind: "stock"; type: StockChangeType; change: number; counted?: number };

export type Happening = [when: Moment, by: PersonId, deed: Deed];

export function sentTo(place: SiteId, details?: HandOverDetails): Deed {
  return { kind: "transfer", to: site(place), place, ...details };
}

export function handedTo(person: PersonId, place: SiteId, details?: HandOverDetails): Deed {
  return { kind: "transfer", to: crew(person), place, ...details };
}

export function returned(details?: HandOverDetails): Deed {
  return { kind: "transfer", to: NOBODY, place: "main-yard", ...details };
}

export function correctedHolder(to: Holder, reason: string): Deed {
  return { kind: "holderCorrection", to, reason };
}

export function reported(result: ReportedResult, comment: string): Deed {
  return { kind: "check", result, comment };
}

export function serviced(type: ServiceType, text: string, costCents: number | null = null): Deed {
  return { kind: "service", type, outcome: usualOutcomeOf(type), text, costCents };
}

/** Corrects the tool's latest service entry. */
export function correctedCost(costCents: number): Deed {
  return { kind: "costCorrection", costCents };
}

export function failedInspection(text: string): Deed {
  return { kind: "service", type: "inspection", outcome: "failed", text, costCents: null };
}

export function rented(vendor: string, backInDays: number): Deed {
  return { kind: "rental", vendor, backInDays };
}

export function tagged(tagCode: string): Deed {
  return { kind: "tagging", tagCode, photoKey: null };
}

export function returnedToVendor(): Deed {
  return { kind: "returnUpdate", update: { type: "returned_to_vendor" } };
}

/** The receiver's answer to the tool's last hand-over. */
export function answered(result: CheckResult): Deed {
  return { kind: "answer", result };
}

export function noted(text: string): Deed {
  return { kind: "note", text };
}

export function counted(type: StockChangeType, change: number): Deed {
  return { kind: "stock", type, change };
}
