import type { Query, Transaction } from "firebase-admin/firestore";

import { type CompanyNames, nameIdsOn, type Names } from "@/domain/import/merge/names";
import { byId } from "@/domain/mirror/mirror";
import type { Tool } from "@/domain/tools/tool";
import { type CompanyData, readableIn, updateMirrored } from "@/functions/collections";
import { recordsOf } from "@/functions/records/records";
import { requireListToFit } from "@/functions/shared/company-limits";
import { readCountedItems } from "@/functions/shared/tools";

import { fingerprintOf, NAME_LISTS, undoLogOf } from "./undo-log";

// The people, projects and categories that an import adds, and that its undo takes away.

const MOST_IDS_A_QUERY = 30;

/** The documents whose `field` is one of the ids. */
export async function readWhereIn<Value>(
  transaction: Transaction,
  query: Query<Value>,
  field: string,
  ids: readonly string[],
): Promise<Value[]> {
  const pages = [];
  for (let first = 0; first < ids.length; first += MOST_IDS_A_QUERY) {
    pages.push(
      transaction.get(query.where(field, "in", ids.slice(first, first + MOST_IDS_A_QUERY))),
    );
  }
  return (await Promise.all(pages)).flatMap((page) => readableIn(page));
}

/** Reads each list whole, in one query, since a sheet can name dozens. */
export async function readCompanyNames(
  transaction: Transaction,
  data: CompanyData,
): Promise<CompanyNames> {
  const [members, people, projects, categories] = await Promise.all([
    transaction.get(data.members).then(readableIn).then(byId),
    transaction.get(data.people).then(readableIn).then(byId),
    transaction.get(data.projects).then(readableIn).then(byId),
    transaction.get(data.categories).then(readableIn).then(byId),
  ]);
  return { members, people, projects, categories };
}

interface NamesToAdd {
  runId: string;
  stored: CompanyNames;
  names: Names;
  tools: readonly Tool[];
}

/** Stores those of the new names that the tools ended up with. */
export function addNames(
  transaction: Transaction,
  data: CompanyData,
  { runId, stored, names, tools }: NamesToAdd,
): void {
  const ids = [...new Set(tools.flatMap(nameIdsOn))].filter((id) => names.newIds.has(id));
  const added = {
    people: ids.flatMap((id) => names.people.get(id) ?? []),
    projects: ids.flatMap((id) => names.projects.get(id) ?? []),
    categories: ids.flatMap((id) => names.categories.get(id) ?? []),
  };
  for (const list of NAME_LISTS) {
    if (added[list].length > 0) requireListToFit(list, stored[list].size + added[list].length);
  }

  for (const each of added.people) transaction.set(data.people.doc(each.id), each);
  for (const each of added.projects) transaction.set(data.projects.doc(each.id), each);
  for (const each of added.categories) transaction.set(data.categories.doc(each.id), each);
  const { addedNames } = undoLogOf(data, runId);
  for (const list of NAME_LISTS) {
    for (const each of added[list]) {
      transaction.set(addedNames.doc(each.id), {
        list,
        id: each.id,
        fingerprint: fingerprintOf(each),
      });
    }
  }
}

/** Those of the ids that are on a tool, or in a transfer's history. */
async function readUsedIds(
  transaction: Transaction,
  data: CompanyData,
  ids: readonly string[],
): Promise<Set<string>> {
  const transfers = recordsOf(data, "transfer");
  const tools = await Promise.all([
    readCountedItems(transaction, data),
    ...["categoryId", "holderId", "atId"].map((field) =>
      readWhereIn(transaction, data.tools, field, ids),
    ),
  ]);
  const inHistory = await Promise.all(
    ["fromId", "fromAtId", "toId", "atId"].map(async (field) => {
      const found = await readWhereIn(transaction, transfers.select(field), field, ids);
      return found.map((transfer) => String(transfer[field]));
    }),
  );
  const onTools = tools
    .flat()
    .filter(({ undone }) => !undone)
    .flatMap(nameIdsOn);
  return new Set([...onTools, ...inHistory.flat()]);
}

/** Marks as deleted each name that the import added and that nobody has used or changed. It reads, then writes. */
export async function removeAddedNames(
  transaction: Transaction,
  data: CompanyData,
  runId: string,
): Promise<void> {
  const { addedNames } = undoLogOf(data, runId);
  const added = readableIn(await transaction.get(addedNames));
  if (added.length === 0) return;
  const [company, usedIds] = await Promise.all([
    readCompanyNames(transaction, data),
    readUsedIds(
      transaction,
      data,
      added.map(({ id }) => id),
    ),
  ]);

  for (const { list, id, fingerprint } of added) {
    const stored = company[list].get(id);
    if (stored && !usedIds.has(id) && fingerprintOf(stored) === fingerprint) {
      updateMirrored(transaction, data.company.collection(list).doc(id), { isDeleted: true });
    }
    transaction.delete(addedNames.doc(id));
  }
}
