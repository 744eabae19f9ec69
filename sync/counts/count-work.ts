import { AppError, parseInput } from "@/domain/app-error";
import { countItems, type Mends, tickOf } from "@/domain/counts/count-items";
import { findCount, type OpenCount, type TickTime } from "@/domain/counts/open-count";
import type { CountedHolder } from "@/domain/counts/saved-count";
import { t } from "@/domain/language/words";
import type { CompanyView } from "@/domain/mirror/company-view";
import type { ScannedCode } from "@/domain/scanning/scanned-code";
import { amountAt } from "@/domain/stock/amounts";
import { stockAmountField } from "@/domain/stock/stock";
import { normalizeCode } from "@/domain/tools/codes";
import type { Tool } from "@/domain/tools/tool";
import { loaded, type ViewStore } from "@/stores/view-store";
import type { Queue } from "@/sync/outbox/queue";
import type { Clock } from "@/sync/sending/clock";

import type { OpenCounts } from "./open-counts";

function isSameCode(a: ScannedCode, b: ScannedCode): boolean {
  return normalizeCode(a.text) === normalizeCode(b.text);
}

function withoutCode(count: OpenCount, code: ScannedCode): OpenCount {
  return {
    ...count,
    unknownCodes: count.unknownCodes.filter((each) => !isSameCode(each.code, code)),
  };
}

/** What a member does in a count. Each step resolves once it is on disk, and the first starts the count. */
export class CountWork {
  constructor(
    private readonly counts: OpenCounts,
    private readonly queue: Queue,
    private readonly viewStore: ViewStore,
    private readonly clock: Clock,
    private readonly newId: () => string,
  ) {}

  private get view(): CompanyView {
    return loaded(this.viewStore.getState());
  }

  start(holder: CountedHolder): Promise<void> {
    return this.change(holder, async () => {});
  }

  /** `counted` is how many there are of a counted item. */
  tick(holder: CountedHolder, tool: Tool, counted?: number): Promise<void> {
    return this.change(holder, (count, when) => {
      const amount = tool.stock && {
        holder,
        counted: parseInput(stockAmountField, counted),
        expected: amountAt(this.view.toolById(tool.id) ?? tool, holder),
      };
      return this.counts.keepTick(count, {
        ...tickOf(tool, when, this.view, this.queue.items),
        amount,
      });
    });
  }

  untick(holder: CountedHolder, toolId: string): Promise<void> {
    return this.change(holder, (count) => this.counts.removeTick(count, toolId));
  }

  /** Keeps a code that leads to no one tool, to be sorted out at the end. */
  setCodeAside(holder: CountedHolder, code: ScannedCode): Promise<void> {
    return this.change(holder, (count, when) => {
      const { unknownCodes } = withoutCode(count, code);
      return this.counts.keepHead({ ...count, unknownCodes: [...unknownCodes, { code, when }] });
    });
  }

  forgetCode(holder: CountedHolder, code: ScannedCode): Promise<void> {
    return this.change(holder, (count) => this.counts.keepHead(withoutCode(count, code)));
  }

  /** A code that was set aside turns out to be this tool's. It was seen when the code was scanned. */
  matchCode(holder: CountedHolder, code: ScannedCode, tool: Tool): Promise<void> {
    return this.change(holder, async (count) => {
      const scan = count.unknownCodes.find((each) => isSameCode(each.code, code));
      if (!scan) return;
      const tick = tickOf(tool, scan.when, this.view, this.queue.items);
      const asScanned = {
        ...tick,
        followsAt: tick.followsAt && tool.createdAt,
        lastTransferId: null,
      };
      const ticked = count.ticks.has(tool.id)
        ? count
        : await this.counts.keepTick(count, asScanned);
      await this.counts.keepHead(withoutCode(ticked, code));
    });
  }

  save(holder: CountedHolder, mends: Mends): Promise<void> {
    return this.counts.inTurn(async () => {
      const count = this.find(holder);
      if (!count)
        throw new AppError("not-found", t("This count has already been saved or dropped."));
      await this.queue.add(() =>
        countItems(
          { ...count, holder },
          mends,
          this.view,
          this.queue.items,
          this.clock.momentOfSave(),
        ),
      );
      await this.counts.remove(count);
    });
  }

  drop(holder: CountedHolder): Promise<void> {
    return this.counts.inTurn(async () => {
      const count = this.find(holder);
      if (count) await this.counts.remove(count);
    });
  }

  /** A crash just after a Save leaves the count both queued and open. */
  closeSaved(): Promise<void> {
    return this.counts.inTurn(async () => {
      for (const count of this.counts.store.getState()) {
        if (this.queue.items.some(({ id }) => id === count.id)) await this.counts.remove(count);
      }
    });
  }

  private find(holder: CountedHolder): OpenCount | undefined {
    return findCount(this.counts.store.getState(), holder, this.view);
  }

  private change(
    holder: CountedHolder,
    work: (count: OpenCount, now: TickTime) => Promise<unknown>,
  ): Promise<void> {
    return this.counts.inTurn(async () => {
      const count = this.find(holder) ?? (await this.open(holder));
      await work(count, this.now());
    });
  }

  private async open(holder: CountedHolder): Promise<OpenCount> {
    const count = {
      id: this.newId(),
      holder,
      started: this.now(),
      unknownCodes: [],
      ticks: new Map(),
    };
    await this.counts.keepHead(count);
    return count;
  }

  private now(): TickTime {
    const { capturedAt, clock } = this.clock.momentOfSave();
    return { ...clock, time: capturedAt, order: this.counts.nextOrder() };
  }
}
