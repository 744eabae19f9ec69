import type { z } from "zod";

import type { Company } from "@/domain/company/company";
import { type Member, memberSchema } from "@/domain/company/member";
import { type Person, personSchema } from "@/domain/holders/person";
import { type Project, projectSchema } from "@/domain/holders/project";
import { requestSchema, type TransferRequest } from "@/domain/records/kinds/transfer";
import { type Category, categorySchema } from "@/domain/tools/category";
import { type Tool, toolSchema } from "@/domain/tools/tool";
import { type ToolChange, withChanges } from "@/domain/tools/tool-list";

/** The collections that every phone keeps a copy of. Members load first: the app opens with them. */
export const MIRRORED_NAMES = [
  "members",
  "people",
  "projects",
  "categories",
  "requests",
  "tools",
] as const;
export type MirroredName = (typeof MIRRORED_NAMES)[number];

export interface MirroredDocuments {
  tools: Tool;
  members: Member;
  people: Person;
  projects: Project;
  categories: Category;
  requests: TransferRequest;
}

export const MIRRORED_SCHEMAS: {
  [Name in MirroredName]: z.ZodType<MirroredDocuments[Name], object>;
} = {
  tools: toolSchema,
  members: memberSchema,
  people: personSchema,
  projects: projectSchema,
  categories: categorySchema,
  requests: requestSchema,
};

/** A phone's copy of what the server holds for its company. */
export interface Mirror {
  company: Company | null;
  members: ReadonlyMap<string, Member>;
  people: ReadonlyMap<string, Person>;
  projects: ReadonlyMap<string, Project>;
  categories: ReadonlyMap<string, Category>;
  /** Open ones, and those that were answered lately. */
  requests: ReadonlyMap<string, TransferRequest>;
  /** Sorted by name, retired tools included. */
  tools: readonly Tool[];
  toolsById: ReadonlyMap<string, Tool>;
  /** Those of an import that was undone. They are in no list, but an import can bring one back. */
  undoneTools: ReadonlyMap<string, Tool>;
  /** False until the first load has brought everything. */
  isComplete: boolean;
}

export const EMPTY_MIRROR: Mirror = {
  company: null,
  members: new Map(),
  people: new Map(),
  projects: new Map(),
  categories: new Map(),
  requests: new Map(),
  tools: [],
  toolsById: new Map(),
  undoneTools: new Map(),
  isComplete: false,
};

export function byId<Thing extends { id: string }>(things: readonly Thing[]): Map<string, Thing> {
  return new Map(things.map((thing) => [thing.id, thing]));
}

export function documentsIn<Name extends MirroredName>(
  mirror: Mirror,
  name: Name,
): ReadonlyMap<string, MirroredDocuments[Name]> {
  const { toolsById, undoneTools } = mirror;
  const collections: { [Each in MirroredName]: ReadonlyMap<string, MirroredDocuments[Each]> } = {
    ...mirror,
    tools: undoneTools.size === 0 ? toolsById : new Map([...toolsById, ...undoneTools]),
  };
  return collections[name];
}

/**
 * An operation's reply brings a tool's new revision with its old `updatedAt`. The listener's copy
 * from before that write must not undo it. Any other copy from the server replaces the mirror's.
 */
function isAheadOf(known: Tool | undefined, incoming: Tool): boolean {
  return known?.updatedAt === incoming.updatedAt && known.revision >= incoming.revision;
}

export function withTools(mirror: Mirror, incoming: readonly Tool[]): Mirror {
  const changed = new Map<string, Tool>();
  for (const tool of incoming) {
    const known =
      changed.get(tool.id) ?? mirror.toolsById.get(tool.id) ?? mirror.undoneTools.get(tool.id);
    if (!isAheadOf(known, tool)) changed.set(tool.id, tool);
  }
  if (changed.size === 0) return mirror;

  const toolsById = new Map(mirror.toolsById);
  const undoneTools = new Map(mirror.undoneTools);
  const changes: ToolChange[] = [];
  for (const [id, after] of changed) {
    if (after.undone) {
      toolsById.delete(id);
      undoneTools.set(id, after);
    } else {
      changes.push({ before: toolsById.get(id), after });
      toolsById.set(id, after);
      undoneTools.delete(id);
    }
  }
  const isAnyUndone = changes.length < changed.size;
  const staying = isAnyUndone ? mirror.tools.filter(({ id }) => toolsById.has(id)) : mirror.tools;
  return { ...mirror, toolsById, undoneTools, tools: withChanges(staying, changes) };
}

function withoutTools(mirror: Mirror, ids: readonly string[]): Mirror {
  if (ids.length === 0) return mirror;
  const gone = new Set(ids);
  const tools = mirror.tools.filter(({ id }) => !gone.has(id));
  const undone = [...mirror.undoneTools.values()].filter(({ id }) => !gone.has(id));
  return { ...mirror, tools, toolsById: byId(tools), undoneTools: byId(undone) };
}

export interface CollectionChange<Document> {
  documents: readonly Document[];
  /** Documents that the server no longer has, or that can't be read. */
  goneIds: readonly string[];
}

function changedMap<Document extends { id: string }>(
  known: ReadonlyMap<string, Document>,
  { documents, goneIds }: CollectionChange<Document>,
): ReadonlyMap<string, Document> {
  const isAnyChanged = documents.some(
    (document) => JSON.stringify(document) !== JSON.stringify(known.get(document.id)),
  );
  if (!isAnyChanged && goneIds.length === 0) return known;

  const result = new Map(known);
  for (const id of goneIds) result.delete(id);
  for (const document of documents) result.set(document.id, document);
  return result;
}

const APPLY_CHANGE: {
  [Name in MirroredName]: (
    mirror: Mirror,
    change: CollectionChange<MirroredDocuments[Name]>,
  ) => Mirror;
} = {
  tools: (mirror, { documents, goneIds }) => withTools(withoutTools(mirror, goneIds), documents),
  members: (mirror, change) => ({ ...mirror, members: changedMap(mirror.members, change) }),
  people: (mirror, change) => ({ ...mirror, people: changedMap(mirror.people, change) }),
  projects: (mirror, change) => ({ ...mirror, projects: changedMap(mirror.projects, change) }),
  categories: (mirror, change) => ({
    ...mirror,
    categories: changedMap(mirror.categories, change),
  }),
  requests: (mirror, change) => ({ ...mirror, requests: changedMap(mirror.requests, change) }),
};

export function withChange<Name extends MirroredName>(
  mirror: Mirror,
  name: Name,
  change: CollectionChange<MirroredDocuments[Name]>,
): Mirror {
  return APPLY_CHANGE[name](mirror, change);
}
