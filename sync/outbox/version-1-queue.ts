import { z } from "zod";

import { memberSchema } from "@/domain/company/member";
import { type Holder, toHolder } from "@/domain/holders/holder";
import { buildProject, projectSchema } from "@/domain/holders/project";
import { byId } from "@/domain/mirror/mirror";
import type { Owner } from "@/domain/photos/photo-keys";
import {
  type NewToolItem,
  type Progress,
  progressSchema,
  type QueueItem,
  type RecordItem,
  type SaveMoment,
  WAITING,
} from "@/domain/queue/queue-item";
import { groupPhotosIn, withGroupPhotoMarked } from "@/domain/records/group-photos";
import { endOfPastDay } from "@/domain/records/kinds/service-entry";
import { capturedRecordSchema, rulesOf, withHolders } from "@/domain/records/records";
import { buildCategory } from "@/domain/tools/category";
import { toolEntrySchema } from "@/domain/tools/tool-form";
import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";
import { mirrorFolder } from "@/sync/folders";

/*
 * In version 1, a new project or category had no item of its own. The new tool that needed it gave
 * its name, and other work referred to it by an id made from that name. That id now becomes its real
 * one, so drafts and recent destinations that hold it stay right.
 */

function idFromName(name: string): string {
  const letters = name.toLowerCase().split("");
  const hash = letters.reduce((sum, letter) => Math.imul(sum, 65599) + letter.charCodeAt(0), 0);
  return `unsynced-${hash >>> 0}`;
}

const oldItem = z.object({
  id: z.string(),
  capturedAt: z.number(),
  toolName: z.string(),
  /** An accepted new tool has the id that the server gave its project. */
  progress: progressSchema.and(z.object({ projectId: z.string().optional() })),
});
const oldItemSchema = z.discriminatedUnion("type", [
  oldItem.extend({ type: z.literal("record"), record: capturedRecordSchema }),
  oldItem.extend({ type: z.literal("newTool"), tool: toolEntrySchema }),
]);
type OldItem = z.infer<typeof oldItemSchema>;

const queueFile = fileFormat(1, z.union([oldItemSchema, z.array(oldItemSchema)]));
const mirrorIndexFile = fileFormat(
  1,
  z.object({ members: z.array(memberSchema), projects: z.array(projectSchema) }),
);

/** A newer server rejects all that a version 1 app writes, and that app took it for invalid work. */
function progressOf({ progress }: OldItem): Progress {
  const wasRejected = progress.stage === "refused" && progress.problem.code === "invalid";
  return wasRejected ? WAITING : progressSchema.parse(progress);
}

/** Version 1 kept the queue in the order of `capturedAt`, and never measured the clock. */
function oldMomentOf({ id, capturedAt }: OldItem): SaveMoment {
  return { sequence: capturedAt, capturedAt, clock: { runId: id, uptimeMs: 0, errorMs: null } };
}

/** Reads the queue files of the first release. */
export class Version1Queue {
  private readonly oldItems = new Map<string, OldItem>();
  /** The real id of each project that the server is known to have, by the id made from its name. */
  private readonly projectIds = new Map<string, string>();
  private readonly holderNames = new Map<string | null, string>();

  constructor(
    private readonly files: FileStore,
    private readonly owner: Owner,
  ) {}

  /** Says whether the file is one of version 1. An item that was read before stays as it was read. */
  async read(path: string): Promise<boolean> {
    const content = await queueFile.read(this.files, path);
    for (const item of [content ?? []].flat()) {
      if (!this.oldItems.has(item.id)) this.oldItems.set(item.id, item);
    }
    return content !== null;
  }

  /** All that was read, as today's items. Written in this order, a crash half-way loses nothing. */
  async upgrade(): Promise<QueueItem[]> {
    if (this.oldItems.size === 0) return [];
    const all = [...this.oldItems.values()];
    const tools = all.filter((item) => item.type === "newTool");
    await this.learnHolders(tools);
    const records = all.filter((item) => item.type === "record");
    const groupPhotos = groupPhotosIn(records.map(({ record }) => record));

    // Of several tools that name the same new project or category, the earliest brings it.
    const latestFirst = [...tools].sort((a, b) => b.capturedAt - a.capturedAt);
    return [
      ...byId(latestFirst.flatMap((item) => this.additionsFor(item))).values(),
      ...records.map((item) =>
        this.recordItem({ ...item, record: withGroupPhotoMarked(item.record, groupPhotos) }),
      ),
      ...tools.map((item) => this.toolItem(item)),
    ];
  }

  private async learnHolders(tools: Extract<OldItem, { type: "newTool" }>[]): Promise<void> {
    const index = await mirrorIndexFile.read(this.files, `${mirrorFolder(this.owner)}/index.json`);
    const { members = [], projects = [] } = index ?? {};
    for (const { id, name } of [...members, ...projects]) this.holderNames.set(id, name);
    for (const { id, name, status } of projects) {
      if (status === "active") this.projectIds.set(idFromName(name), id);
    }
    for (const { tool, progress } of tools) {
      if (tool.holder.type !== "newProject") continue;
      const id = idFromName(tool.holder.name);
      if (progress.projectId) this.projectIds.set(id, progress.projectId);
      this.holderNames.set(this.projectIds.get(id) ?? id, tool.holder.name);
    }
  }

  private withRealId({ type, id }: Holder): Holder {
    return toHolder(type, id && (this.projectIds.get(id) ?? id));
  }

  private additionsFor(item: Extract<OldItem, { type: "newTool" }>): QueueItem[] {
    const { category, holder } = item.tool;
    const common = { ...oldMomentOf(item), progress: WAITING };
    const additions: QueueItem[] = [];
    if (category.type === "new" && item.progress.stage !== "accepted") {
      const id = idFromName(category.name);
      const made = buildCategory({ id, name: category.name }, this.owner.companyId);
      additions.push({ ...common, type: "newCategory", id, category: made });
    }
    if (holder.type === "newProject" && !this.projectIds.has(idFromName(holder.name))) {
      const id = idFromName(holder.name);
      const project = buildProject({ id, name: holder.name, address: null }, this.owner);
      additions.push({ ...common, type: "newProject", id, project });
    }
    return additions;
  }

  private toolItem(item: Extract<OldItem, { type: "newTool" }>): NewToolItem {
    const { category, holder: start, ...details } = item.tool;
    const existingId = category.type === "existing" ? category.id : null;
    const categoryId = category.type === "new" ? idFromName(category.name) : existingId;
    const holder =
      start.type === "newProject" ? toHolder("project", idFromName(start.name)) : start;
    const tool = { ...details, categoryId, holder: this.withRealId(holder) };
    return { ...item, ...oldMomentOf(item), progress: progressOf(item), tool };
  }

  private recordItem(item: Extract<OldItem, { type: "record" }>): RecordItem {
    const record = withHolders(item.record, (holder) => this.withRealId(holder));
    if (record.kind === "service")
      record.dayEndedAt = endOfPastDay(record.date, record.capturedAt, null);
    const destination = rulesOf(record.kind).destinationOf(record);
    const destinationName = this.holderNames.get(destination?.id ?? null) ?? null;
    return { ...item, ...oldMomentOf(item), progress: progressOf(item), record, destinationName };
  }
}
