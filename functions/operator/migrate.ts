import type {
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from "firebase-admin/firestore";
import { z } from "zod";

import { type CompanyData, companyData } from "@/functions/collections";

import { MIGRATION_STEPS } from "./migrations";
import type { MigrationStep } from "./migrations/step";

export const PAGE_SIZE = 200;

export interface MigrationTotals {
  changed: number;
  failed: number;
}

interface Options {
  steps?: MigrationStep[];
  /** Is given a line for each change and each failure, as it happens. */
  print?: (line: string) => void;
}

/** Something that a step changed, or the reason why it could not. */
interface Outcome {
  path: string;
  failure: string | null;
}

async function* readInPages(query: Query): AsyncGenerator<QueryDocumentSnapshot> {
  let page = await query.limit(PAGE_SIZE).get();
  yield* page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
    yield* page.docs;
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

function migrateDocument(
  step: MigrationStep,
  data: CompanyData,
  reference: DocumentReference,
): Promise<boolean> {
  return reference.firestore.runTransaction(async (transaction) => {
    const document = await transaction.get(reference);
    const stored = document.data();
    if (!stored || !step.mayNeedChange(stored)) return false;
    return step.migrate(transaction, data, document);
  });
}

async function* runStep(step: MigrationStep, data: CompanyData): AsyncGenerator<Outcome> {
  try {
    for await (const document of readInPages(step.documentsOf(data).withConverter(null))) {
      const { path } = document.ref;
      try {
        if (!step.mayNeedChange(document.data())) continue;
        if (await migrateDocument(step, data, document.ref)) yield { path, failure: null };
      } catch (error) {
        yield { path, failure: describeFailure(error) };
      }
    }
  } catch (error) {
    yield { path: data.company.path, failure: describeFailure(error) };
  }
}

/** Runs every step on one company. A failure is printed and counted, and the rest goes on. */
export async function migrateCompany(
  db: Firestore,
  companyId: string,
  { steps = MIGRATION_STEPS, print }: Options = {},
): Promise<MigrationTotals> {
  const totals: MigrationTotals = { changed: 0, failed: 0 };
  for (const step of steps) {
    for await (const { path, failure } of runStep(step, companyData(db, companyId))) {
      if (failure === null) {
        totals.changed += 1;
        print?.(`${step.name}: changed ${path}`);
      } else {
        totals.failed += 1;
        print?.(`${step.name}: FAILED on ${path}: ${failure}`);
      }
    }
  }
  return totals;
}

/** Brings every company's stored data up to date. */
export async function migrate(db: Firestore, options: Options = {}): Promise<MigrationTotals> {
  const totals: MigrationTotals = { changed: 0, failed: 0 };
  for await (const company of readInPages(db.collection("companies"))) {
    const { changed, failed } = await migrateCompany(db, company.id, options);
    totals.changed += changed;
    totals.failed += failed;
  }
  return totals;
}
