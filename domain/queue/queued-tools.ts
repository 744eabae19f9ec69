import type { Holder } from "@/domain/holders/holder";
import type { Project } from "@/domain/holders/project";
import type { Mirror } from "@/domain/mirror/mirror";
import type { Owner } from "@/domain/photos/photo-keys";
import type { Category } from "@/domain/tools/category";
import {
  buildTool,
  type CategoryChoice,
  type NewTool,
  type StartingHolder,
} from "@/domain/tools/new-tool";
import type { Tool } from "@/domain/tools/tool";

import type { NewToolItem } from "./queue-item";
import { isUnsynced, syncedId, unsyncedIdOf } from "./unsynced";

type Groups = Pick<Mirror, "projects" | "categories">;

/** Queued tools as the server will make them, with the projects and categories that they name. */
export function previewNewTools(
  items: readonly NewToolItem[],
  mirror: Groups,
  owner: Owner,
): Groups & { tools: Tool[] } {
  let { projects, categories } = mirror;

  function named(id: string, name: string): Category {
    return { id, companyId: owner.companyId, name, nameLower: name.toLowerCase() };
  }

  function categoryIdFor(choice: CategoryChoice): string | null {
    if (choice.type !== "new") return choice.type === "existing" ? choice.id : null;
    const id = syncedId(unsyncedIdOf(choice.name), categories);
    if (!categories.has(id)) categories = new Map(categories).set(id, named(id, choice.name));
    return id;
  }

  function holderFor(choice: StartingHolder): Holder {
    if (choice.type !== "newProject") return choice;
    const id = syncedId(unsyncedIdOf(choice.name), projects);
    const project: Project = {
      ...named(id, choice.name),
      address: null,
      status: "active",
      createdBy: owner.userId,
    };
    if (!projects.has(id)) projects = new Map(projects).set(id, project);
    return { type: "project", id };
  }

  const tools = items.map(({ tool, capturedAt }) =>
    buildTool(tool, {
      id: tool.id,
      owner,
      photoKeys: tool.photoKeys,
      categoryId: categoryIdFor(tool.category),
      holder: holderFor(tool.holder),
      at: capturedAt,
    }),
  );
  return { tools, projects, categories };
}

function unsyncedName(id: string, known: ReadonlyMap<string, Category>): string | undefined {
  return isUnsynced(id) ? known.get(syncedId(id, known))?.name : undefined;
}

/** Asks for an unsynced category or project by name, which the server finds or makes. */
export function withUnsyncedByName(tool: NewTool, { projects, categories }: Groups): NewTool {
  const { category, holder } = tool;
  const categoryName = category.type === "existing" && unsyncedName(category.id, categories);
  const projectName = holder.type === "project" && unsyncedName(holder.id, projects);
  return {
    ...tool,
    category: categoryName ? { type: "new", name: categoryName } : category,
    holder: projectName ? { type: "newProject", name: projectName } : holder,
  };
}
