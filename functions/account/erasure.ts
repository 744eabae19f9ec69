import type { CollectionReference, Firestore, Query } from "firebase-admin/firestore";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { companyPhotoPrefix } from "@/domain/photos/photo-keys";
import type { Backend } from "@/functions/backend";
import { companyData } from "@/functions/collections";

/** Companies that have no members left and are not yet erased. It is how a retry finds them. */
export function closedCompanies(db: Firestore): CollectionReference {
  return db.collection("closedCompanies");
}

async function erase({ db, bucket }: Backend, closed: Query): Promise<void> {
  for (const { id, ref } of (await closed.get()).docs) {
    await db.recursiveDelete(companyData(db, id).company);
    await bucket.deleteAllUnder(companyPhotoPrefix(id));
    await ref.delete();
  }
}

export function eraseCompaniesClosedBy(backend: Backend, userId: string): Promise<void> {
  return erase(backend, closedCompanies(backend.db).where("closedBy", "==", userId));
}

/** Finishes any erasure that failed and whose owner never came back to try again. */
export function createAccountTriggers(getBackend: () => Backend): { erasures: ScheduleFunction } {
  return {
    erasures: onSchedule({ schedule: "every 24 hours", timeoutSeconds: 540 }, () =>
      erase(getBackend(), closedCompanies(getBackend().db)),
    ),
  };
}
