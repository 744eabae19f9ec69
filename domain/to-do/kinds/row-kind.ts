import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { clockTimeIn } from "@/domain/company/time-zone";
import type { Directory } from "@/domain/holders/holder";
import type { QueueItem, UnreadableItem } from "@/domain/queue/queue-item";
import type { TransferRequest } from "@/domain/records/kinds/transfer";
import type { SectionName } from "@/domain/to-do/sections";
import type { Category } from "@/domain/tools/category";
import type { Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";

/** Whose To do it is, in which company, and when. */
export interface ToDoContext extends Directory {
  me: Member;
  company: Pick<Company, "name" | "timeZone" | "receiptsEnabled" | "receiptsSince">;
  categories: ReadonlyMap<string, Category>;
  now: number;
  /** The calendar day in the company's time zone. */
  today: string;
}

export interface ToDoFacts extends ToDoContext {
  tools: readonly Tool[];
  /** Open ones, and those that were answered lately. */
  requests: readonly TransferRequest[];
  /** The member's unsent work. The server knows of none. */
  queueItems: readonly (QueueItem | UnreadableItem)[];
  /** The ids of what the member has dismissed on this device. */
  dismissed: ReadonlySet<string>;
}

/** What every kind of row has. */
export interface RowBase<Kind extends string> {
  kind: Kind;
  /** Tells it from the other rows of its kind. */
  id: string;
  section: SectionName;
  /** What it adds to the badge: 3 for three requests, but 1 for a load that one tap confirms. */
  count: number;
}

export interface RowWords {
  title: string;
  detail: string;
}

/** Everything that differs between kinds of row. How each is drawn is in components/to-do/row-views.tsx. */
export interface RowRules<Row> {
  /** Whether the tool belongs in this member's rows of this kind. It is not asked of a retired tool. */
  concerns(tool: Tool, context: ToDoContext): boolean;
  /** `tools` are those that `concerns` picked. */
  rowsOf(tools: readonly Tool[], facts: ToDoFacts): Row[];
  describe(row: Row, context: ToDoContext): RowWords;
}

export type Several<Thing> = [Thing, ...Thing[]];

/** The things that share a key, in the order in which each key first appears. */
export function groupsOf<Thing>(
  things: readonly Thing[],
  keyOf: (thing: Thing) => string,
): Several<Thing>[] {
  const groups = new Map<string, Several<Thing>>();
  for (const thing of things) {
    const key = keyOf(thing);
    const group = groups.get(key);
    if (group) group.push(thing);
    else groups.set(key, [thing]);
  }
  return [...groups.values()];
}

/** Words a moment by the company's clock, because the server, which words the mail, is in no reader's zone. */
export function byCompanyClock(
  format: (time: number, now: number) => string,
  time: number,
  { company: { timeZone }, now }: ToDoContext,
): string {
  return format(clockTimeIn(timeZone, time), clockTimeIn(timeZone, now));
}

/** Facts side by side on one line, without those that are absent. */
export function sideBySide(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

/** "Nail gun · No. 0127". */
export function toolTitleOf(tool: Tool): string {
  return sideBySide(tool.name, toolNumberOf(tool));
}
