import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  QueryDocumentSnapshot,
} from "firebase-admin/firestore";
import type { z } from "zod";

import { type User, userSchema } from "@/domain/account/user";
import { type Activity, activitySchema } from "@/domain/activity/activity";
import { type Company, companySchema } from "@/domain/company/company";
import { type Member, memberSchema } from "@/domain/company/member";
import { type Project, projectSchema } from "@/domain/holders/project";
import { type Transfer, transferSchema } from "@/domain/records/records";
import { type Category, categorySchema } from "@/domain/tools/category";
import { type Tool, toolSchema } from "@/domain/tools/tool";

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

export function usersIn(db: Firestore): CollectionReference<User> {
  return typed(db.collection("users"), userSchema);
}

export interface CompanyData {
  company: DocumentReference<Company>;
  members: CollectionReference<Member>;
  projects: CollectionReference<Project>;
  categories: CollectionReference<Category>;
  tools: CollectionReference<Tool>;
  /** A copy of each transfer that awaits approval, so that no phone has to listen to all transfers. */
  requests: CollectionReference<Transfer>;
  activity: CollectionReference<Activity>;
}

export function companyData(db: Firestore, companyId: string): CompanyData {
  const company = typed(db.collection("companies"), companySchema).doc(companyId);
  return {
    company,
    members: typed(company.collection("members"), memberSchema),
    projects: typed(company.collection("projects"), projectSchema),
    categories: typed(company.collection("categories"), categorySchema),
    tools: typed(company.collection("tools"), toolSchema),
    requests: typed(company.collection("requests"), transferSchema),
    activity: typed(company.collection("activity"), activitySchema),
  };
}
