import { type Holder, NOBODY, toHolder } from "@/domain/holders/holder";
import { buildPerson, type Person } from "@/domain/holders/person";
import { buildProject, type Project } from "@/domain/holders/project";
import { holdersNamedBy, type ImportedTool, type NamedHolder } from "@/domain/import/imported-tool";
import type { Mirror } from "@/domain/mirror/mirror";
import type { Owner } from "@/domain/photos/photo-keys";
import { balancesOf } from "@/domain/stock/amounts";
import { buildCategory, type Category } from "@/domain/tools/category";
import type { Tool } from "@/domain/tools/tool";

export type CompanyNames = Pick<Mirror, "members" | "people" | "projects" | "categories">;

/** The company's holders and categories, together with those that some rows would add. */
export interface Names extends CompanyNames {
  newIds: ReadonlySet<string>;
  holderFor: (named: NamedHolder | null) => Holder;
  categoryIdOf: (name: string | null) => string | null;
}

type Named = Person | Project | Category;

/** Of several that share a name, a row means the one with the highest rank. */
function rankOf(named: Named): number {
  if (named.isDeleted) return 0;
  if (named.sameAs) return 1;
  const isGone =
    ("status" in named && named.status === "archived") || ("active" in named && !named.active);
  return isGone ? 2 : 3;
}

class NameList<Thing extends Named> {
  readonly byId: Map<string, Thing>;
  readonly newIds: string[] = [];
  private readonly byName: Map<string, Thing>;

  constructor(
    known: ReadonlyMap<string, Thing>,
    private readonly newId: () => string,
  ) {
    const bestLast = [...known.values()].sort((a, b) => rankOf(a) - rankOf(b));
    this.byId = new Map(known);
    this.byName = new Map(bestLast.map((thing) => [thing.name.toLowerCase(), thing]));
  }

  find(name: string): Thing | undefined {
    return this.byName.get(name.toLowerCase());
  }

  /** A deleted namesake gives its id, so that queued work which names it finds the new one. */
  addIfNew(name: string, build: (id: string) => Thing): void {
    const namesake = this.find(name);
    if (namesake && !namesake.isDeleted) return;
    const thing = build(namesake?.id ?? this.newId());
    this.byId.set(thing.id, thing);
    this.byName.set(name.toLowerCase(), thing);
    this.newIds.push(thing.id);
  }
}

export function namesFor(
  rows: readonly ImportedTool[],
  company: CompanyNames,
  owner: Owner,
  newId: () => string,
): Names {
  const people = new NameList(company.people, newId);
  const projects = new NameList(company.projects, newId);
  const categories = new NameList(company.categories, newId);

  for (const { category: name } of rows) {
    if (name) categories.addIfNew(name, (id) => buildCategory({ id, name }, owner.companyId));
  }
  for (const holder of rows.flatMap(holdersNamedBy)) {
    if (holder.type !== "new") continue;
    const { kind, name } = holder;
    if (kind === "person") {
      people.addIfNew(name, (id) => buildPerson({ id, name, phone: null, firm: null }, owner));
    } else {
      projects.addIfNew(name, (id) => buildProject({ id, name, kind, address: null }, owner));
    }
  }

  function holderFor(named: NamedHolder | null): Holder {
    switch (named?.type) {
      case undefined:
        return NOBODY;
      case "member":
        return company.members.get(named.id)?.active ? toHolder("member", named.id) : NOBODY;
      case "person":
        return personAsHolder(people.byId.get(named.id));
      case "project":
        return projectAsHolder(projects.byId.get(named.id));
      case "new":
        return named.kind === "person"
          ? personAsHolder(people.find(named.name))
          : projectAsHolder(projects.find(named.name));
    }
  }

  function categoryIdOf(name: string | null): string | null {
    const category = name ? categories.find(name) : undefined;
    return category ? (category.sameAs ?? category.id) : null;
  }

  return {
    members: company.members,
    people: people.byId,
    projects: projects.byId,
    categories: categories.byId,
    newIds: new Set([...people.newIds, ...projects.newIds, ...categories.newIds]),
    holderFor,
    categoryIdOf,
  };
}

function personAsHolder(person: Person | undefined): Holder {
  if (!person || person.isDeleted) return NOBODY;
  return toHolder(person.sameAsType ?? "person", person.sameAs ?? person.id);
}

function projectAsHolder(project: Project | undefined): Holder {
  if (!project || project.isDeleted) return NOBODY;
  return toHolder("project", project.sameAs ?? project.id);
}

/** The ids of a tool's category and of each of its holders. */
export function nameIdsOn(tool: Tool): string[] {
  const withAmounts = balancesOf(tool).map(({ holder }) => holder.id);
  return [tool.categoryId, tool.holderId, tool.atId, ...withAmounts].filter((id) => id !== null);
}
