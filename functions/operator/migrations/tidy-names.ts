import { type DocumentData, FieldPath, type Transaction } from "firebase-admin/firestore";

import { tidyName } from "@/domain/fields";
import { toHolder } from "@/domain/holders/holder";
import { withMergedHolder } from "@/domain/holders/merged-holder";
import { projectSchema } from "@/domain/holders/project";
import { isListed } from "@/domain/named";
import { categorySchema } from "@/domain/tools/category";
import { toolSchema } from "@/domain/tools/tool";
import { type CompanyData, readableIn, updateMirrored } from "@/functions/collections";
import { findCategoryNamesake } from "@/functions/company/categories";
import { findProjectNamesake } from "@/functions/company/projects";
import { readCountedItems, saveTool } from "@/functions/shared/tools";

import type { MigrationStep } from "./step";

/** A name that had nothing visible in it still needs something to show. */
function tidied(name: string): string {
  return tidyName(name) || "?";
}

function tidiedOrNull(text: string | null): string | null {
  return tidyName(text ?? "") || null;
}

function withTidyName<Thing extends { name: string; nameLower: string }>(thing: Thing): Thing {
  const name = tidied(thing.name);
  return { ...thing, name, nameLower: name.toLowerCase() };
}

function hasUntidyName({ name, address, brand, model, stock }: DocumentData): boolean {
  return [name, address, brand, model, stock?.unit].some(
    (text) => typeof text === "string" && text !== tidyName(text),
  );
}

interface Merge {
  fromId: string;
  toId: string;
}

async function moveCategoryTools(
  transaction: Transaction,
  data: CompanyData,
  { fromId, toId }: Merge,
): Promise<void> {
  const tools = readableIn(await transaction.get(data.tools.where("categoryId", "==", fromId)));
  for (const tool of tools) saveTool(transaction, data, { ...tool, categoryId: toId });
}

async function moveProjectTools(
  transaction: Transaction,
  data: CompanyData,
  { fromId, toId }: Merge,
): Promise<void> {
  const held = await transaction.get(data.tools.where("holderId", "==", fromId));
  const withPeople = await transaction.get(data.tools.where("atId", "==", fromId));
  const counted = await readCountedItems(transaction, data);
  const [from, to] = [toHolder("project", fromId), toHolder("project", toId)];

  const single = [...readableIn(held), ...readableIn(withPeople)].filter(({ stock }) => !stock);
  for (const tool of [...single, ...counted]) {
    const merged = withMergedHolder(tool, from, to, held.readTime.toMillis());
    if (merged !== tool) saveTool(transaction, data, merged);
  }
}

const tidyToolNames: MigrationStep = {
  name: "tidy-tool-names",
  documentsOf: (data) => data.tools,
  mayNeedChange: hasUntidyName,
  migrate(transaction, data, document) {
    const tool = withTidyName(toolSchema.parse(document.data()));
    saveTool(transaction, data, {
      ...tool,
      brand: tidiedOrNull(tool.brand),
      model: tidiedOrNull(tool.model),
      stock: tool.stock && { ...tool.stock, unit: tidied(tool.stock.unit) },
    });
    return true;
  },
};

const tidyProjectNames: MigrationStep = {
  name: "tidy-project-names",
  documentsOf: (data) => data.projects,
  mayNeedChange: hasUntidyName,
  async migrate(transaction, data, document) {
    const project = withTidyName(projectSchema.parse(document.data()));
    const { id } = project;
    const isInUse = isListed(project) && project.status === "active";
    const survivor = isInUse ? await findProjectNamesake(transaction, data, project) : undefined;

    const address = tidiedOrNull(project.address);
    if (survivor) await moveProjectTools(transaction, data, { fromId: id, toId: survivor.id });
    if (survivor && !survivor.address) {
      updateMirrored(transaction, data.projects.doc(survivor.id), { address });
    }
    transaction.set(data.projects.doc(id), {
      ...project,
      address,
      sameAs: survivor?.id ?? project.sameAs,
    });
    return true;
  },
};

const tidyCategoryNames: MigrationStep = {
  name: "tidy-category-names",
  documentsOf: (data) => data.categories,
  mayNeedChange: hasUntidyName,
  async migrate(transaction, data, document) {
    const category = withTidyName(categorySchema.parse(document.data()));
    const { id } = category;
    const survivor = isListed(category)
      ? await findCategoryNamesake(transaction, data, category)
      : undefined;

    if (survivor) {
      await moveCategoryTools(transaction, data, { fromId: id, toId: survivor.id });
    }
    transaction.set(data.categories.doc(id), {
      ...category,
      sameAs: survivor?.id ?? category.sameAs,
    });
    return true;
  },
};

const tidyMemberNames: MigrationStep = {
  name: "tidy-member-names",
  documentsOf: (data) => data.members,
  mayNeedChange: hasUntidyName,
  migrate(transaction, data, document) {
    updateMirrored(transaction, data.members.doc(document.id), {
      name: tidied(document.get("name")),
    });
    return true;
  },
};

const tidyCompanyName: MigrationStep = {
  name: "tidy-company-name",
  documentsOf: ({ company }) => company.parent.where(FieldPath.documentId(), "==", company.id),
  mayNeedChange: hasUntidyName,
  migrate(transaction, data, document) {
    transaction.update(data.company, { name: tidied(document.get("name")) });
    return true;
  },
};

/**
 * The first release kept double spaces, line breaks and invisible characters in names. A project or
 * category whose tidied name is another's becomes the same as that one, and its tools move there.
 */
export const tidyNames: MigrationStep[] = [
  tidyToolNames,
  tidyProjectNames,
  tidyCategoryNames,
  tidyMemberNames,
  tidyCompanyName,
];
