import type { DocumentReference } from "firebase-admin/firestore";

import { type Activity, type ActivityKind, activitySchema } from "@/domain/activity/activity";
import { holderTagsOf } from "@/domain/activity/holder-tags";
import type { CompanyData } from "@/functions/collections";

import type { Writer } from "./writer";

type WithoutIds<Row> = Row extends Activity ? Omit<Row, "id" | "companyId"> : never;
export type NewActivity = WithoutIds<Activity>;

type CommonFields = Omit<Activity, "id" | "companyId" | "kind">;

/** The common fields of something done just now, with no photo or words of its own. */
export function doneBy(byMemberId: string, toolId: string | null, at: number): CommonFields {
  return { byMemberId, toolId, at, happenedAt: at, photoKeys: [], text: null };
}

/** Keyed by what caused it, so work that runs twice leaves one row. */
export function activityRow(
  data: CompanyData,
  kind: ActivityKind,
  sourceId: string,
): DocumentReference<Activity> {
  return data.activity.doc(`${kind}-${sourceId}`);
}

export function logActivity(
  writer: Writer,
  data: CompanyData,
  sourceId: string,
  activity: NewActivity,
): void {
  const row = activityRow(data, activity.kind, sourceId);
  const whole = { ...activity, id: row.id, companyId: data.company.id };
  writer.set(row.withConverter(null), {
    ...activitySchema.encode(whole),
    holderTags: holderTagsOf(whole),
  });
}
