// What people did and what befell their phones, written down outside the app with the true time.

export interface TakenPhoto {
  key: string;
  full: Buffer;
  thumbnail: Buffer;
}

/** One thing done to one tool, or one project added. */
export interface Action {
  kind:
    | "transfer"
    | "correction"
    | "repair"
    | "fix"
    | "check"
    | "returnUpdate"
    | "tagging"
    | "note"
    | "stock"
    | "countLine"
    | "newTool"
    | "newProject";
  /** Of the document that it should become. */
  id: string;
  memberId: string;
  toolId?: string;
  /** Sent as the record's text, so that its row in the feed can be found. */
  label?: string;
  /** Holders go by name, because two phones may each add a project of one name. */
  holderName?: string;
  result?: "here" | "broken" | "not_here";
  /** For a check: the holder that its phone had on record. */
  searchedName?: string;
  /** For a check that answers a hand-over. Its "not here" makes no tool missing. */
  isAnswer?: boolean;
  tagCode?: string;
  /** For a loan or a return update: the day that it sets. */
  returnDay?: string;
  /** For an extension: the transfer that made the loan. Without it, the update is of a rental. */
  loanId?: string;
  /** For a transfer of a counted item, which has no one holder. */
  move?: { from: string; to: string; amount: number };
  /** The holder that a stock change names. */
  stockAt?: string;
  change?: number;
  counted?: number;
  photos: TakenPhoto[];
  at: number;
  /** False if the app was killed first. It may then arrive or not. */
  wasReportedSaved: boolean;
}

export interface PhoneEvent {
  kind: "clockChange" | "restart" | "removal";
  memberId: string;
  at: number;
}

/** The office keeps making a second name for a site, and merging it into that site. */
export const DUPLICATE_PLACE = "Duplicate";

export class Log {
  readonly actions: Action[] = [];
  readonly events: PhoneEvent[] = [];
  /** What the office decided, by the request's id. */
  readonly answers = new Map<string, "applied" | "declined">();
  /** By the name of the place that was merged into another. */
  readonly merges = new Map<string, { survivorName: string; at: number }>();
  readonly importedIds = new Set<string>();
  /** The imported tools that an undo took away. Work that arrives later should bring them back. */
  readonly undoneIds = new Set<string>();

  note(kind: PhoneEvent["kind"], memberId: string) {
    this.events.push({ kind, memberId, at: Date.now() });
  }
}

/** A wrong clock can be measured only to within a round trip, which on a busy machine takes this long. */
export const ROUND_TRIP_MS = 2000;
