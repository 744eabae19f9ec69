import type { Transaction } from "firebase-admin/firestore";

import { toHolder } from "@/domain/holders/holder";
import { buildProject } from "@/domain/holders/project";
import { type ImportedTool, type NamedHolder } from "@/domain/import/imported-tool";
import { newNames, projectsNamedBy } from "@/domain/import/preview";
import { isListed } from "@/domain/named";
import { buildCategory } from "@/domain/tools/category";
import type { Placement } from "@/domain/tools/new-tool";
import { type CompanyData, readableIn } from "@/functions/collections";
import { readActiveMembers } from "@/functions/shared/company";
import { requireRoomIn } from "@/functions/shared/company-limits";

interface Named {
  id: string;
  nameLower: string;
}

interface KnownPlaces {
  categories: Named[];
  projects: Named[];
  memberIds: (string | null)[];
}

/** Reads each kind whole, in one query, since a list can name dozens. */
export async function readKnownPlaces(
  transaction: Transaction,
  data: CompanyData,
  rows: readonly ImportedTool[],
): Promise<KnownPlaces> {
  const [categories, projects, members] = await Promise.all([
    transaction.get(data.categories),
    transaction.get(data.projects.where("status", "==", "active")),
    rows.some(({ holder, stock }) => holder?.type === "member" || stock)
      ? readActiveMembers(transaction, data)
      : [],
  ]);
  return {
    categories: readableIn(categories).filter(isListed),
    projects: readableIn(projects).filter(isListed),
    memberIds: members.map(({ id }) => id),
  };
}

export async function requireRoomForPlaces(
  transaction: Transaction,
  data: CompanyData,
  { tools, known }: { tools: ImportedTool[]; known: KnownPlaces },
): Promise<void> {
  const projects = projectsNamedBy(tools);
  const categories = tools.map(({ category }) => category);
  await Promise.all([
    requireRoomIn(transaction, data, "projects", newNames(projects, known.projects).length),
    requireRoomIn(transaction, data, "categories", newNames(categories, known.categories).length),
  ]);
}

function idsByLowerName(
  names: (string | null)[],
  known: readonly Named[],
  make: (name: string) => string,
): Map<string | undefined, string> {
  const ids = new Map<string | undefined, string>(
    known.map(({ nameLower, id }) => [nameLower, id]),
  );
  for (const name of newNames(names, known)) ids.set(name.toLowerCase(), make(name));
  return ids;
}

interface Places {
  categoryIdOf: (tool: ImportedTool) => Placement["categoryId"];
  holderFor: (named: NamedHolder | null) => Placement["holder"];
}

/** Writes the categories and projects that are new, and gives back where each tool goes. */
export function makePlaces(
  transaction: Transaction,
  data: CompanyData,
  { tools, known, createdBy }: { tools: ImportedTool[]; known: KnownPlaces; createdBy: string },
): Places {
  const owner = { companyId: data.company.id, userId: createdBy };

  function makeCategory(name: string): string {
    const document = data.categories.doc();
    transaction.set(document, buildCategory({ id: document.id, name }, owner.companyId));
    return document.id;
  }

  function makeProject(name: string): string {
    const document = data.projects.doc();
    transaction.set(document, buildProject({ id: document.id, name, address: null }, owner));
    return document.id;
  }

  const categories = idsByLowerName(
    tools.map(({ category }) => category),
    known.categories,
    makeCategory,
  );
  const projects = idsByLowerName(projectsNamedBy(tools), known.projects, makeProject);

  return {
    categoryIdOf: ({ category }) => categories.get(category?.toLowerCase()) ?? null,
    holderFor: (named) =>
      named?.type === "new"
        ? toHolder("project", projects.get(named.name.toLowerCase()) ?? null)
        : toHolder("member", named && known.memberIds.includes(named.id) ? named.id : null),
  };
}
