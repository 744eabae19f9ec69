import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type Transaction,
} from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { z } from "zod";

import { type User, userSchema } from "@/domain/account/user";
import { type Activity, activitySchema } from "@/domain/activity/activity";
import { type Company, companySchema } from "@/domain/company/company";
import { type Member, memberSchema } from "@/domain/company/member";
import { type Person, personSchema } from "@/domain/holders/person";
import { type Project, projectSchema } from "@/domain/holders/project";
import { requestSchema, type TransferRequest } from "@/domain/records/kinds/transfer";
import { type Category, categorySchema } from "@/domain/tools/category";
import { type ToolCost, toolCostSchema } from "@/domain/tools/cost";
import { type Tool, toolSchema } from "@/domain/tools/tool";

import type { Writer } from "./shared/writer";

/** Reads are parsed and `set` is encoded. `update` is neither, so give it a Date for a time. */
export function typed<Value>(
  collection: CollectionReference,
  schema: z.ZodType<Value, DocumentData>,
): CollectionReference<Value> {
  return collection.withConverter({
    toFirestore: (value: Value) => schema.encode(value),
    fromFirestore: (snapshot: QueryDocumentSnapshot) => schema.parse(snapshot.data()),
  });
}

/** For a collection that phones mirror. They find changes by `updatedAt`, so every `set` stamps it. */
function mirrored<Value>(
  collection: CollectionReference,
  schema: z.ZodType<Value, DocumentData>,
): CollectionReference<Value> {
  return collection.withConverter({
    toFirestore: (value: Value) => ({
      ...schema.encode(value),
      updatedAt: FieldValue.serverTimestamp(),
    }),
    fromFirestore: (snapshot: QueryDocumentSnapshot) => schema.parse(snapshot.data()),
  });
}

/** Changes some fields of a mirrored document. No phone would hear of a plain `update`. */
export function updateMirrored<Value>(
  writer: Writer,
  document: DocumentReference<Value>,
  fields: Partial<Value>,
): void {
  writer.update(document.withConverter(null), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** A document that can't be parsed is logged and passed over, so that it affects only itself. */
export function unlessUnreadable<Value>(
  document: { path: string },
  parse: () => Value,
): Value | undefined {
  try {
    return parse();
  } catch (error) {
    logger.error(`${document.path} can't be read.`, error);
    return undefined;
  }
}

export function readableIn<Value>({ docs }: QuerySnapshot<Value>): Value[] {
  const values = docs.map((each) => unlessUnreadable(each.ref, () => each.data()));
  return values.filter((value) => value !== undefined);
}

/** Those of the documents that exist, by id, in one round trip. */
export async function readByIds<Value>(
  transaction: Transaction,
  collection: CollectionReference<Value>,
  ids: readonly string[],
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  if (ids.length === 0) return values;
  const documents = [...new Set(ids)].map((id) => collection.doc(id));
  for (const snapshot of await transaction.getAll(...documents)) {
    const value = snapshot.data();
    if (value) values.set(snapshot.id, value);
  }
  return values;
}

export function usersIn(db: Firestore): CollectionReference<User> {
  return typed(db.collection("users"), userSchema);
}

const codeClaimSchema = z.object({ companyId: z.string(), toolId: z.string() });
export type CodeClaim = z.infer<typeof codeClaimSchema>;

export interface CompanyData {
  company: DocumentReference<Company>;
  members: CollectionReference<Member>;
  people: CollectionReference<Person>;
  projects: CollectionReference<Project>;
  categories: CollectionReference<Category>;
  tools: CollectionReference<Tool>;
  /** By tool id. Only an admin may be told what is here. */
  toolCosts: CollectionReference<ToolCost>;
  /** Which tool has each code. Find one with `claimDocument`. */
  codes: CollectionReference<CodeClaim>;
  /** A copy of each transfer that needed approval, so that no phone has to listen to all transfers. */
  requests: CollectionReference<TransferRequest>;
  activity: CollectionReference<Activity>;
}

export function companyData(db: Firestore, companyId: string): CompanyData {
  const company = typed(db.collection("companies"), companySchema).doc(companyId);
  return {
    company,
    members: mirrored(company.collection("members"), memberSchema),
    people: mirrored(company.collection("people"), personSchema),
    projects: mirrored(company.collection("projects"), projectSchema),
    categories: mirrored(company.collection("categories"), categorySchema),
    tools: typed(company.collection("tools"), toolSchema),
    toolCosts: typed(company.collection("toolCosts"), toolCostSchema),
    codes: typed(company.collection("codes"), codeClaimSchema),
    requests: mirrored(company.collection("requests"), requestSchema),
    activity: typed(company.collection("activity"), activitySchema),
  };
}
