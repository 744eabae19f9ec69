import { problemOf } from "@/domain/app-error";
import { ANSWERED_REQUEST_AGE_MS } from "@/domain/limits";
import {
  type CollectionChange,
  documentsIn,
  type MirroredDocuments,
  type MirroredName,
  withChange,
} from "@/domain/mirror/mirror";
import { compareText } from "@/domain/records/ordering";
import type { Stop } from "@/services/listen";
import {
  countWrittenBetween,
  fetchNewestVersion,
  fetchPage,
  fetchVersion,
  type ListeningPoint,
  type MirroredCollection,
  type Version,
  watchChanges,
} from "@/services/mirror.service";
import type { Bookmark } from "@/stores/mirror-store";
import { createWorker, type Step, type Worker } from "@/sync/worker";

import type { Intake } from "./intake";

const PAGE_SIZE = 500;
const SLOW_CONNECTION_PAGE_SIZE = 50;

/** A write gets its time before it commits, so for this long an older write may still turn up. */
const LATE_COMMIT_MS = 5 * 60_000;

/** After a long break, Firestore sends all of a listener's documents again. So it is kept small. */
const MOST_DOCUMENTS_A_LISTENER = 200;

const NO_CHANGE = { documents: [], goneIds: [] };

export interface FollowerEvents {
  /** Null when the device does not know it. */
  serverTime: () => number | null;
  /** A read took too long, so the connection may be dead. */
  onSlow: () => void;
  /** The server has lost writes that the mirror has seen, as when it is restored from a backup. */
  onServerWentBack: () => void;
}

function isNewer(a: Version, b: Version | null): boolean {
  return !b || (a.updatedAt - b.updatedAt || compareText(a.id, b.id)) > 0;
}

function newestOf(versions: Iterable<Version>, start: Version | null = null): Version | null {
  let newest = start;
  for (const { id, updatedAt } of versions)
    if (isNewer({ id, updatedAt }, newest)) newest = { id, updatedAt };
  return newest;
}

/** Loads one collection page by page, and from then on reads only what has changed in it. */
export class CollectionFollower<Name extends MirroredName> {
  private readonly worker: Worker = createWorker(() => this.step());
  private pageSize = PAGE_SIZE;
  private stopListening: Stop | null = null;
  /** What the present listener has reported: the time of each document's last write, by its id. */
  private heard = new Map<string, number>();
  private listeningFrom = 0;
  private isCurrent = false;
  private isCheckDue = false;
  private checkTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly collection: MirroredCollection<Name>,
    private readonly intake: Intake,
    private readonly events: FollowerEvents,
  ) {}

  wake(): void {
    this.worker.wake();
  }

  stop(): void {
    this.isStopped = true;
    this.worker.stop();
    this.stopListening?.();
    clearTimeout(this.checkTimer);
  }

  private get bookmark(): Bookmark {
    return this.intake.current().bookmarks[this.collection.name];
  }

  private get mirrored(): Version[] {
    return [...documentsIn(this.intake.current(), this.collection.name).values()];
  }

  private async step(): ReturnType<Step> {
    const { loadedUpToId, newest } = this.bookmark;
    if (loadedUpToId !== null) {
      await this.loadPage(loadedUpToId).catch((error: unknown) => this.slowDownAfter(error));
      return "more";
    }
    if (!this.stopListening) this.listenFrom(newest ?? { updatedAt: 0 });
    else if (this.isCurrent && this.isCheckDue) await this.check();
    return "idle";
  }

  /** The connection is either dead or too slow for this much, and there is no telling which. */
  private slowDownAfter(error: unknown): never {
    if (problemOf(error).code === "slow") {
      this.pageSize = SLOW_CONNECTION_PAGE_SIZE;
      this.events.onSlow();
    }
    throw error;
  }

  /** A page replaces whatever the mirror had in its range of ids. */
  private async loadPage(afterId: string): Promise<void> {
    // Asked for before the first page, so that listening later finds all that changed during the load.
    const newest =
      afterId === "" ? await fetchNewestVersion(this.collection) : this.bookmark.newest;
    const page = await fetchPage(this.collection, { afterId, size: this.pageSize });
    const lastId = page.versions[this.pageSize - 1]?.id ?? null;
    const goneIds = this.mirrored
      .map(({ id }) => id)
      .filter((id) => id > afterId && (lastId === null || id <= lastId));
    // Pages leave out answered requests. The first check finds the recent ones missing, and fetches them.
    const uncheckedMs =
      this.collection.name === "requests" ? ANSWERED_REQUEST_AGE_MS : LATE_COMMIT_MS;
    const checkedUpTo = Math.max((newest?.updatedAt ?? 0) - uncheckedMs, 1);
    this.takeIn({ ...page, goneIds }, { loadedUpToId: lastId, newest, checkedUpTo });
    this.pageSize = Math.min(this.pageSize + SLOW_CONNECTION_PAGE_SIZE, PAGE_SIZE);
  }

  private listenFrom(start: ListeningPoint): void {
    const heard = new Map<string, number>();
    let { newest } = this.bookmark;
    let bookmarked = newest;

    this.stopListening?.();
    this.heard = heard;
    this.listeningFrom = start.updatedAt;
    this.isCurrent = false;
    this.isCheckDue = true;
    this.stopListening = watchChanges(this.collection, start, (changes) => {
      // No mirrored document is ever removed, and none gets older.
      const hasOlder = changes.versions.some(
        ({ id, updatedAt }) => updatedAt < (heard.get(id) ?? 0),
      );
      if (changes.hasRemovals || hasOlder) return this.events.onServerWentBack();

      for (const { id, updatedAt } of changes.versions) heard.set(id, updatedAt);
      newest = newestOf(changes.versions, newest);
      const movesBookmark = changes.isCurrent && newest !== bookmarked;
      if (movesBookmark) bookmarked = newest;
      if (movesBookmark || changes.versions.length > 0)
        this.takeIn(changes, { newest: bookmarked });

      this.isCurrent = changes.isCurrent;
      this.isCheckDue ||= heard.size > MOST_DOCUMENTS_A_LISTENER;
      if (this.isCheckDue) this.worker.wake();
    });
  }

  /** Looks for the two things that a listener can't report, because they lie before its start. */
  private async check(): Promise<void> {
    const { newest, checkedUpTo } = this.bookmark;
    const serverTime = this.events.serverTime() ?? newest?.updatedAt ?? 0;
    if (await this.hasServerGoneBack())
      return this.isStopped ? undefined : this.events.onServerWentBack();
    const isShort =
      newest !== null && (await this.lacksWritesBetween(checkedUpTo, newest.updatedAt));
    if (this.isStopped) return;

    this.isCheckDue = false;
    if (isShort) return this.listenFrom({ updatedAt: checkedUpTo });
    this.takeIn(NO_CHANGE, { checkedUpTo: Math.max(checkedUpTo, serverTime - LATE_COMMIT_MS) });
    if (newest && this.heard.size > MOST_DOCUMENTS_A_LISTENER) return this.listenFrom(newest);

    clearTimeout(this.checkTimer);
    if (this.listeningFrom > serverTime - LATE_COMMIT_MS) {
      this.checkTimer = setTimeout(() => {
        this.isCheckDue = true;
        this.worker.wake();
      }, LATE_COMMIT_MS);
    }
  }

  /**
   * If the server still has the newest write that the mirror held before this listener started, it
   * has all the older ones too. Mostly the listener has just reported that very write.
   */
  private async hasServerGoneBack(): Promise<boolean> {
    if ([...this.heard.values()].includes(this.listeningFrom)) return false;
    const newestUnheard = newestOf(this.mirrored.filter(({ id }) => !this.heard.has(id)));
    if (!newestUnheard) return false;
    const stored = await fetchVersion(this.collection, newestUnheard.id);
    return !stored || stored.updatedAt < newestUnheard.updatedAt;
  }

  /** Counting costs one read for 1,000 documents, where fetching them again would cost 1,000. */
  private async lacksWritesBetween(from: number, to: number): Promise<boolean> {
    if (from > to || this.listeningFrom <= from) return false;
    const stored = await countWrittenBetween(this.collection, from, to);
    return (
      stored > this.mirrored.filter(({ updatedAt }) => updatedAt >= from && updatedAt <= to).length
    );
  }

  private takeIn(
    change: CollectionChange<MirroredDocuments[Name]>,
    moved: Partial<Bookmark>,
  ): void {
    if (this.isStopped) return;
    const { name } = this.collection;
    this.intake.add((state) => {
      const bookmarks = { ...state.bookmarks, [name]: { ...state.bookmarks[name], ...moved } };
      const isLoaded = Object.values(bookmarks).every(({ loadedUpToId }) => loadedUpToId === null);
      return {
        ...withChange(state, name, change),
        bookmarks,
        isComplete: state.isComplete || isLoaded,
      };
    });
  }
}
