import pLimit from "p-limit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Owner } from "@/domain/photos/photo-keys";
import {
  type CapturedRecord,
  RECORD_KINDS,
  type RecordKind,
  type ToolRecord,
  toolRecordSchema,
} from "@/domain/records/records";
import { type Stop, stopAll } from "@/services/listen";
import { watchNewestRecords } from "@/services/records.service";
import { fileFormat } from "@/sync/file-format";
import { mirrorFolder } from "@/sync/folders";
import { logUnexpected } from "@/sync/log";
import type { SyncServices } from "@/sync/sync-services";

const KEPT_HISTORIES = 100;

/** A kind is absent until the server has answered for it. */
export type History = Partial<Record<RecordKind, ToolRecord[]>>;

const historyFile = fileFormat(1, z.partialRecord(z.enum(RECORD_KINDS), z.array(toolRecordSchema)));
const recentFile = fileFormat(1, z.array(z.string()));

function without(records: ToolRecord[], { id }: CapturedRecord): ToolRecord[] {
  return records.filter((record) => record.id !== id);
}

/** The histories of recently opened tools, kept on the phone so that they open with no signal. */
export class Histories {
  /** By tool id. */
  readonly store = createStore<Record<string, History | undefined>>(() => ({}));
  private readonly inTurn = pLimit(1);
  private readonly folder: string;
  private isClosed = false;

  constructor(
    private readonly services: SyncServices,
    private readonly owner: Owner,
  ) {
    this.folder = `${mirrorFolder(owner)}/histories`;
  }

  /** Shows the kept history at once, then follows the newest `size` records of each kind. */
  watch(toolId: string, size: number): Stop {
    void this.queueUp(() => this.open(toolId));
    const { companyId } = this.owner;
    return stopAll(
      RECORD_KINDS.map((kind) =>
        watchNewestRecords(this.services.firebase, { companyId, toolId, kind, size }, (records) => {
          void this.queueUp(() => this.write(toolId, kind, records));
        }),
      ),
    );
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
    return this.queueUp(async () => {
      this.isClosed = true;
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
      const records = (await this.read(toolId))[kind];
      if (records) await this.write(toolId, kind, edit(records));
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
    const inMemory = this.store.getState()[toolId];
    return inMemory ?? (await historyFile.read(this.services.files, this.pathOf(toolId))) ?? {};
  }

  private async write(toolId: string, kind: RecordKind, records: ToolRecord[]): Promise<void> {
    const history = { ...(await this.read(toolId)), [kind]: records };
    this.store.setState({ [toolId]: history });
    await historyFile.write(this.services.files, this.pathOf(toolId), history);
  }

  private pathOf(toolId: string): string {
    return `${this.folder}/${toolId}.json`;
  }
}
