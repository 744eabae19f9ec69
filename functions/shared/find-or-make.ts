import type { Transaction } from "firebase-admin/firestore";

import type { CompanyData } from "@/functions/collections";

/** A transaction reads before it writes, so the id comes first and `save` is called later. */
export interface FoundOrMade<Id = string> {
  id: Id;
  isNew: boolean;
  save(): void;
}

export function found<Id>(id: Id): FoundOrMade<Id> {
  return { id, isNew: false, save: () => {} };
}

export async function findOrMakeCategory(
  transaction: Transaction,
  data: CompanyData,
  name: string,
): Promise<FoundOrMade> {
  const nameLower = name.toLowerCase();
  const sameName = data.categories.where("nameLower", "==", nameLower);
  const [existing] = (await transaction.get(sameName.limit(1))).docs;
  return existing ? found(existing.id) : newCategory(transaction, data, name);
}

export function newCategory(
  transaction: Transaction,
  data: CompanyData,
  name: string,
): FoundOrMade {
  const nameLower = name.toLowerCase();
  const document = data.categories.doc();
  const category = { id: document.id, companyId: data.company.id, name, nameLower };
  return { id: document.id, isNew: true, save: () => transaction.set(document, category) };
}

/** An archived project is not found: whoever names a project means one that is running. */
export async function findOrMakeProject(
  transaction: Transaction,
  data: CompanyData,
  name: string,
  createdBy: string,
): Promise<FoundOrMade> {
  const nameLower = name.toLowerCase();
  const sameName = data.projects.where("nameLower", "==", nameLower);
  const [existing] = (await transaction.get(sameName.where("status", "==", "active").limit(1)))
    .docs;
  return existing ? found(existing.id) : newProject(transaction, data, name, createdBy);
}

export function newProject(
  transaction: Transaction,
  data: CompanyData,
  name: string,
  createdBy: string,
): FoundOrMade {
  const nameLower = name.toLowerCase();
  const document = data.projects.doc();
  const project = {
    id: document.id,
    companyId: data.company.id,
    name,
    nameLower,
    address: null,
    status: "active",
    createdBy,
  } as const;
  return { id: document.id, isNew: true, save: () => transaction.set(document, project) };
}
