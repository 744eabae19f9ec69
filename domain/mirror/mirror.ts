import type { Company } from "@/domain/company/company";
import type { Directory } from "@/domain/holders/holder";
import type { Transfer } from "@/domain/records/records";
import type { Category } from "@/domain/tools/category";
import type { Tool } from "@/domain/tools/tool";
import { withChanges } from "@/domain/tools/tool-list";

/** A phone's copy of what the server holds for its company. */
export interface Mirror extends Directory {
  company: Company | null;
  categories: ReadonlyMap<string, Category>;
  /** Transfers that await approval, oldest first. */
  requests: readonly Transfer[];
  /** Sorted by name, retired tools included. */
  tools: readonly Tool[];
  toolsById: ReadonlyMap<string, Tool>;
  /** False until the first load has brought every tool. */
  isComplete: boolean;
}

export const EMPTY_MIRROR: Mirror = {
  company: null,
  members: new Map(),
  projects: new Map(),
  categories: new Map(),
  requests: [],
  tools: [],
  toolsById: new Map(),
  isComplete: false,
};

export function byId<Thing extends { id: string }>(things: readonly Thing[]): Map<string, Thing> {
  return new Map(things.map((thing) => [thing.id, thing]));
}

/** Takes in the tools that are newer than the mirror's, in whatever order they come. */
export function withTools(mirror: Mirror, incoming: readonly Tool[]): Mirror {
  const newer = new Map<string, Tool>();
  for (const tool of incoming) {
    const known = newer.get(tool.id) ?? mirror.toolsById.get(tool.id);
    if (!known || known.revision < tool.revision) newer.set(tool.id, tool);
  }
  if (newer.size === 0) return mirror;

  const toolsById = new Map(mirror.toolsById);
  const changes = Array.from(newer.values(), (after) => ({
    before: toolsById.get(after.id),
    after,
  }));
  for (const { after } of changes) toolsById.set(after.id, after);
  return { ...mirror, toolsById, tools: withChanges(mirror.tools, changes) };
}
