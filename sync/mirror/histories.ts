import pLimit from "p-limit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Owner } from "@/domain/photos/photo-keys";
import { HISTORY_KINDS } from "@/domain/records/history";
import {
  type CapturedRecord,
  RECORD_KINDS,
  type RecordKind,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records/records";
import type { Stop } from "@/services/listen";
import { HISTORY_PAGE_SIZE, watchHistoryPage } from "@/services/records.service";
import { fileFormat } from "@/sync/file-format";
import { mirrorFolder } from "@/sync/folders";
import { logUnexpected } from "@/sync/log";
import type { SyncServices } from "@/sync/sync-services";

import { HistoryPages, type LoadedRecords } from "./history-pages";

const KEPT_HISTORIES = 100;

export interface KeptRecords extends LoadedRecords {
  /** When the server last gave them. Null in a file of version 1, which has no time. */
  loadedAt: number | null;
  /** True from the server's first answer until nothing watches the tool any more. */
  isFollowed: boolean;
}

/** A kind is absent until the server has answered for it. */
export type History = Partial<Record<RecordKind, KeptRecords>>;

interface Following {
  pages: Map<RecordKind, HistoryPages>;
  watcherCount: number;
}

const kindSchema = z.enum(RECORD_KINDS);
const recordsSchema = z.array(toolRecordSchema);

const keptSchema = z
  .object({
    records: recordsSchema,
    extent: z.enum(["whole", "hasOlder", "loadingOlder"]),
    loadedAt: z.number().nullable(),
  })
  .transform(unfollowed);
const version1Schema = recordsSchema.transform((records) =>
  unfollowed({
    records,
    extent: records.length < HISTORY_PAGE_SIZE ? "whole" : "hasOlder",
    loadedAt: null,
  }),
);

const historyFile = fileFormat<History>(2, z.partialRecord(kindSchema, keptSchema));
const version1File = fileFormat<History>(1, z.partialRecord(kindSchema, version1Schema));
const recentFile = fileFormat(1, z.array(z.string()));

function unfollowed(kept: Omit<KeptRecords, "isFollowed">): KeptRecords {
  return { ...kept, extent: kept.extent === "whole" ? "whole" : "hasOlder", isFollowed: false };
}

function without(records: ToolRecord[], { id }: CapturedRecord): ToolRecord[] {
  return records.filter((record) => record.id !== id);
}

/** The histories of recently opened tools, kept on the phone so that they open with no signal. */
export class Histories {
  /** By tool id. */
  readonly store = createStore<Record<string, History | undefined>>(() => ({}));
  /** By tool id. Two screens that show one tool share its listeners. */
  private readonly following = new Map<string, Following>();
  private readonly inTurn = pLimit(1);
  private readonly folder: string;
  private isClosed = false;

  constructor(
    private readonly services: SyncServices,
    private readonly owner: Owner,
  ) {
    this.folder = `${mirrorFolder(owner)}/histories`;
  }

  /** Shows the kept history at once, then follows the newest page of each kind. */
  watch(toolId: string): Stop {
    const following = this.following.get(toolId) ?? this.follow(toolId);
    following.watcherCount += 1;
    return () => {
      following.watcherCount -= 1;
      if (following.watcherCount === 0) this.stopFollowing(toolId);
    };
  }

  /** Adds a page to a history that is being watched. */
  showOlder(toolId: string, kind: RecordKind): void {
    this.following.get(toolId)?.pages.get(kind)?.showOlder();
  }

  /** Adds this phone's own judged records to the histories that it keeps. */
  async remember(judged: readonly ToolRecord[]): Promise<void> {
    for (const record of judged) {
      await this.change(record, (records) => [record, ...without(records, record)]);
    }
  }

  forget(record: CapturedRecord): Promise<void> {
    return this.change(record, (records) => without(records, record));
  }

  close(): Promise<void> {
    for (const toolId of this.following.keys()) this.stopFollowing(toolId);
    return this.queueUp(async () => {
      this.isClosed = true;
    });
  }

  private follow(toolId: string): Following {
    const { firebase, now } = this.services;
    const { companyId } = this.owner;
    void this.queueUp(() => this.open(toolId));

    const following: Following = { pages: new Map(), watcherCount: 0 };
    for (const kind of HISTORY_KINDS) {
      const address = { companyId, toolId, kind };
      const pages = new HistoryPages(
        (bounds, onChange) => watchHistoryPage(firebase, address, bounds, onChange),
        (loaded) => {
          const kept = { ...loaded, loadedAt: now(), isFollowed: true };
          void this.queueUp(() => this.write(toolId, kind, kept));
        },
      );
      following.pages.set(kind, pages);
    }
    this.following.set(toolId, following);
    return following;
  }

  private stopFollowing(toolId: string): void {
    this.following.get(toolId)?.pages.forEach((pages) => pages.stop());
    this.following.delete(toolId);
    void this.queueUp(async () => {
      const kinds = Object.entries(await this.read(toolId));
      const history = Object.fromEntries(kinds.map(([kind, kept]) => [kind, unfollowed(kept)]));
      this.store.setState({ [toolId]: history });
    });
  }

  /** The server has all of this, so a disk that fails here must not stop anything else. */
  private queueUp(task: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      if (!this.isClosed) await task().catch(logUnexpected);
    });
  }

  private change(
    { toolId, kind }: CapturedRecord,
    edit: (records: ToolRecord[]) => ToolRecord[],
  ): Promise<void> {
    return this.queueUp(async () => {
      const kept = (await this.read(toolId))[kind];
      if (kept) await this.write(toolId, kind, { ...kept, records: edit(kept.records) });
    });
  }

  private async open(toolId: string): Promise<void> {
    const { files } = this.services;
    this.store.setState({ [toolId]: await this.read(toolId) });

    const recentPath = `${this.folder}.json`;
    const others = ((await recentFile.read(files, recentPath)) ?? []).filter((id) => id !== toolId);
    const recent = [toolId, ...others];
    for (const id of recent.slice(KEPT_HISTORIES)) {
      await files.remove(this.pathOf(id));
      this.store.setState({ [id]: undefined });
    }
    await recentFile.write(files, recentPath, recent.slice(0, KEPT_HISTORIES));
  }

  private async read(toolId: string): Promise<History> {
    const { files } = this.services;
    const path = this.pathOf(toolId);
    const inMemory = this.store.getState()[toolId];
    return (
      inMemory ??
      (await historyFile.read(files, path)) ??
      (await version1File.read(files, path)) ??
      {}
    );
  }

  private async write(toolId: string, kind: RecordKind, kept: KeptRecords): Promise<void> {
    const history = { ...(await this.read(toolId)), [kind]: kept };
    this.store.setState({ [toolId]: history });
    await historyFile.write(this.services.files, this.pathOf(toolId), history);
  }

  private pathOf(toolId: string): string {
    return `${this.folder}/${toolId}.json`;
  }
}
