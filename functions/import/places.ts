import type { Transaction } from "firebase-admin/firestore";

import { toHolder } from "@/domain/holders/holder";
import type { ImportedTool } from "@/domain/import/imported-tool";
import { newNames } from "@/domain/import/preview";
import type { Placement } from "@/domain/tools/new-tool";
import type { CompanyData } from "@/functions/collections";
import { readActiveMembers } from "@/functions/shared/company";
import { type FoundOrMade, newCategory, newProject } from "@/functions/shared/find-or-make";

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
    rows.some(({ memberId }) => memberId) ? readActiveMembers(transaction, data) : [],
  ]);
  return {
    categories: categories.docs.map((document) => document.data()),
    projects: projects.docs.map((document) => document.data()),
    memberIds: members.map(({ id }) => id),
  };
}

function idsByLowerName(
  names: (string | null)[],
  known: readonly Named[],
  make: (name: string) => FoundOrMade,
): Map<string | undefined, string> {
  const ids = new Map<string | undefined, string>(
    known.map(({ nameLower, id }) => [nameLower, id]),
  );
  for (const name of newNames(names, known)) {
    const made = make(name);
    made.save();
    ids.set(name.toLowerCase(), made.id);
  }
  return ids;
}

/** Writes the categories and projects that are new, and gives back where each tool goes. */
export function makePlaces(
  transaction: Transaction,
  data: CompanyData,
  { tools, known, createdBy }: { tools: ImportedTool[]; known: KnownPlaces; createdBy: string },
): (tool: ImportedTool) => Pick<Placement, "categoryId" | "holder"> {
  const categories = idsByLowerName(
    tools.map(({ category }) => category),
    known.categories,
    (name) => newCategory(transaction, data, name),
  );
  const projects = idsByLowerName(
    tools.map(({ project }) => project),
    known.projects,
    (name) => newProject(transaction, data, name, createdBy),
  );

  return ({ category, project, memberId }) => ({
    categoryId: categories.get(category?.toLowerCase()) ?? null,
    holder: known.memberIds.includes(memberId)
      ? toHolder("member", memberId)
      : toHolder("project", projects.get(project?.toLowerCase()) ?? null),
  });
}
