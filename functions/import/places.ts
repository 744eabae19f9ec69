import type { Transaction } from "firebase-admin/firestore";

import { toHolder } from "@/domain/holder";
import type { ImportedTool } from "@/domain/import/imported-tool";
import { newNames } from "@/domain/import/preview";
import type { Placement } from "@/domain/new-tool";
import type { CompanyData } from "@/functions/collections";
import {
  findOrMakeCategory,
  findOrMakeProject,
  type FoundOrMade,
} from "@/functions/shared/find-or-make";
import { readActiveMembers } from "@/functions/shared/company";

export interface Places {
  of(tool: ImportedTool): Pick<Placement, "categoryId" | "holder">;
  /** Writes the categories and projects that are new. */
  save(): void;
}

type ByLowerName = Map<string | undefined, FoundOrMade>;

async function findEach(
  names: (string | null)[],
  find: (name: string) => Promise<FoundOrMade>,
): Promise<ByLowerName> {
  const entries = newNames(names).map(
    async (name) => [name.toLowerCase(), await find(name)] as const,
  );
  return new Map(await Promise.all(entries));
}

/** Finds or makes the categories and holders that the rows name. */
export async function findPlaces(
  transaction: Transaction,
  data: CompanyData,
  tools: readonly ImportedTool[],
  createdBy: string,
): Promise<Places> {
  const [categories, projects, members] = await Promise.all([
    findEach(
      tools.map(({ category }) => category),
      (name) => findOrMakeCategory(transaction, data, name),
    ),
    findEach(
      tools.map(({ project }) => project),
      (name) => findOrMakeProject(transaction, data, name, createdBy),
    ),
    readActiveMembers(transaction, data),
  ]);

  return {
    of: ({ category, project, memberId }) => ({
      categoryId: categories.get(category?.toLowerCase())?.id ?? null,
      holder: members.some(({ id }) => id === memberId)
        ? toHolder("member", memberId)
        : toHolder("project", projects.get(project?.toLowerCase())?.id ?? null),
    }),
    save: () => [...categories.values(), ...projects.values()].forEach((place) => place.save()),
  };
}
