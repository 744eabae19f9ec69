import pLimit from "p-limit";
import { z } from "zod";

import { companySchema } from "@/domain/company/company";
import { memberSchema } from "@/domain/company/member";
import { personSchema } from "@/domain/holders/person";
import { projectSchema } from "@/domain/holders/project";
import { ANSWERED_REQUEST_AGE_MS } from "@/domain/limits";
import { byId, documentsIn, MIRRORED_NAMES, withTools } from "@/domain/mirror/mirror";
import { requestSchema } from "@/domain/records/kinds/transfer";
import { categorySchema } from "@/domain/tools/category";
import { type Tool, toolSchema } from "@/domain/tools/tool";
import type { FileStore } from "@/services/file-store";
import {
  bookmarkSchema,
  type MirrorState,
  type MirrorStore,
  NOTHING_LOADED,
} from "@/stores/mirror-store";
import { fileFormat } from "@/sync/file-format";
import { logUnexpected } from "@/sync/log";
import type { SyncServices } from "@/sync/sync-services";
import { pause } from "@/sync/worker";

const SAVE_DELAY_MS = 500;
const TOOLS_A_PART = 1000;
const SPARE_PARTS = 50;

// An index with no bookmarks is from the first release. It serves until everything has been loaded again.
const indexFile = fileFormat(
  1,
  z.object({
    company: companySchema.nullable(),
    members: z.array(memberSchema),
    people: z.array(personSchema).default([]),
    projects: z.array(projectSchema),
    categories: z.array(categorySchema),
    requests: z.array(requestSchema),
    isComplete: z.boolean(),
    bookmarks: z.record(z.enum(MIRRORED_NAMES), bookmarkSchema).catch(NOTHING_LOADED),
    parts: z.array(z.string()),
  }),
);

// Each tool was parsed when it arrived. Parsing them all again would slow every start-up.
const partFile = fileFormat(
  2,
  z.custom<Tool[]>((part) => Array.isArray(part) && part.every((tool) => tool?.id)),
);

/** Parsing gives the tools of the first release their newer fields. */
const version1PartFile = fileFormat(1, z.array(toolSchema));

async function readPart(files: FileStore, path: string): Promise<Tool[] | null> {
  return (await partFile.read(files, path)) ?? version1PartFile.read(files, path);
}

/**
 * The mirror on disk: an index that lists parts, each holding some tools. A save adds one part with
 * the tools that changed, so it costs the same in a large company as in a small one.
 */
export class MirrorFiles {
  private readonly inTurn = pLimit(1);
  private parts: string[] = [];
  private savedTools: MirrorState["toolsById"] = new Map();
  private hasUnsavedChanges = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<SyncServices, "files" | "newId">,
    private readonly folder: string,
    private readonly store: MirrorStore,
  ) {}

  /** If any file is missing or damaged the mirror stays empty, and the first load rebuilds it. */
  async load(): Promise<void> {
    const { files } = this.services;
    const index = await indexFile.read(files, `${this.folder}/index.json`);
    if (!index) return;
    const { parts, members, people, projects, categories, requests, ...rest } = index;
    const tools = await Promise.all(parts.map((name) => readPart(files, this.pathOf(name))));
    if (!tools.every((part) => part !== null)) return;

    const cutOff = (rest.bookmarks.requests.newest?.updatedAt ?? 0) - ANSWERED_REQUEST_AGE_MS;
    this.store.setState((empty) => ({
      ...withTools(empty, tools.flat()),
      ...rest,
      members: byId(members),
      people: byId(people),
      projects: byId(projects),
      categories: byId(categories),
      requests: byId(
        requests.filter(({ state, updatedAt }) => state === "pending" || updatedAt > cutOff),
      ),
    }));
    this.parts = parts;
    this.savedTools = documentsIn(this.store.getState(), "tools");
  }

  saveSoon(): void {
    this.hasUnsavedChanges = true;
    this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
  }

  /** If a save fails, the last index stands and the next flush tries again. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.inTurn(async () => {
      if (!this.hasUnsavedChanges) return;
      this.hasUnsavedChanges = false;
      await this.save(this.store.getState()).catch((error: unknown) => {
        this.hasUnsavedChanges = true;
        logUnexpected(error);
      });
    });
  }

  private async save(state: MirrorState): Promise<void> {
    const { tools: listed, toolsById: _byId, undoneTools, ...rest } = state;
    const tools = listed.concat([...undoneTools.values()]);
    const toolsById = documentsIn(state, "tools");
    const { files } = this.services;
    // Another browser tab has written the mirror afresh. From then on it is that tab's to keep.
    const onDisk = await files.list(`${this.folder}/tools`);
    if (this.parts.some((name) => !onDisk.includes(name))) return;

    const hasLostTools = [...this.savedTools.keys()].some((id) => !toolsById.has(id));
    const startsAfresh =
      hasLostTools ||
      this.parts.length === 0 ||
      this.parts.length > tools.length / TOOLS_A_PART + SPARE_PARTS;
    const changed = tools.filter((tool) => startsAfresh || this.savedTools.get(tool.id) !== tool);
    const parts = [...(startsAfresh ? [] : this.parts), ...(await this.writeParts(changed))];

    await indexFile.write(files, `${this.folder}/index.json`, {
      ...rest,
      members: [...rest.members.values()],
      people: [...rest.people.values()],
      projects: [...rest.projects.values()],
      categories: [...rest.categories.values()],
      requests: [...rest.requests.values()],
      parts,
    });
    this.parts = parts;
    this.savedTools = toolsById;
    if (startsAfresh) for (const name of onDisk) await files.remove(this.pathOf(name));
  }

  private async writeParts(tools: readonly Tool[]): Promise<string[]> {
    const { files, newId } = this.services;
    const names: string[] = [];
    try {
      for (let start = 0; start < tools.length; start += TOOLS_A_PART) {
        // A phone writes without letting go of the thread, so taps get their turn in between.
        if (start > 0) await pause(0);
        const name = `${newId()}.json`;
        await partFile.write(files, this.pathOf(name), tools.slice(start, start + TOOLS_A_PART));
        names.push(name);
      }
      return names;
    } catch (error) {
      // Half a save is of no use, and would take the last room that the queue has.
      for (const name of names) await files.remove(this.pathOf(name));
      throw error;
    }
  }

  private pathOf(part: string): string {
    return `${this.folder}/tools/${part}`;
  }
}
