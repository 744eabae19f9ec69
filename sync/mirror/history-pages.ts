import type { ToolRecord } from "@/domain/records/records";
import type { Stop } from "@/services/listen";
import { HISTORY_PAGE_SIZE, type OnPage, type PageBounds } from "@/services/records.service";

interface Page extends PageBounds {
  /** Null until the server has answered. */
  records: ToolRecord[] | null;
  isFull: boolean;
  stop?: Stop;
}

export interface LoadedRecords {
  /** Newest first. */
  records: ToolRecord[];
  extent: "whole" | "hasOlder" | "loadingOlder";
}

/**
 * Follows a tool's or a holder's records. Each page has a listener of its own, so an older page costs
 * only its own reads, and a note that is deleted or a request that is answered shows on any page.
 */
export class HistoryPages {
  private readonly pages: Page[] = [];

  constructor(
    private readonly watchPage: (bounds: PageBounds, onChange: OnPage) => Stop,
    private readonly onChange: (loaded: LoadedRecords) => void,
  ) {
    this.addPage(null);
  }

  showOlder(): void {
    const oldest = this.pages.at(-1);
    const lastRecord = oldest?.records?.at(-1);
    if (!oldest?.isFull || !lastRecord) return;
    oldest.through = lastRecord;
    this.addPage(lastRecord);
    this.report();
  }

  stop(): void {
    for (const page of this.pages) page.stop?.();
  }

  private addPage(after: ToolRecord | null): void {
    const page: Page = { after, through: null, records: null, isFull: false };
    this.pages.push(page);
    this.listenTo(page);
  }

  private listenTo(page: Page): void {
    const bounds = { after: page.after, through: page.through };
    page.stop?.();
    page.stop = this.watchPage(bounds, (records, storedCount) => {
      // A page of a fixed size stops meeting the next one when it gains or loses a record.
      // So at its first change it is read again, down to the record where the next one starts.
      if (page.through !== bounds.through) return this.listenTo(page);
      page.records = records;
      page.isFull = storedCount >= HISTORY_PAGE_SIZE;
      this.report();
    });
  }

  private report(): void {
    const records = this.pages.flatMap((page) => page.records ?? []);
    const oldest = this.pages.at(-1);
    if (!oldest?.records) return this.onChange({ records, extent: "loadingOlder" });
    this.onChange({ records, extent: oldest.isFull ? "hasOlder" : "whole" });
  }
}
