import {
  collection,
  type CollectionReference,
  disableNetwork,
  doc,
  enableNetwork,
  query,
  where,
} from "firebase/firestore";

import { categorySchema } from "@/domain/category";
import { companySchema } from "@/domain/company";
import { memberSchema } from "@/domain/member";
import { byId, type Mirror } from "@/domain/mirror";
import { oldestFirst } from "@/domain/ordering";
import { projectSchema } from "@/domain/project";
import { transferSchema } from "@/domain/records";

import type { FirebaseClient } from "./firebase";
import { listenToDocument, type Stop, stopAll, watchDocument, watchQuery } from "./listen";

export function companyCollection(
  { firestore }: FirebaseClient,
  companyId: string,
  name: string,
): CollectionReference {
  return collection(firestore, "companies", companyId, name);
}

/** Watches everything that is mirrored but the tools. */
export function watchCompany(
  firebase: FirebaseClient,
  companyId: string,
  onChange: (part: Partial<Mirror>) => void,
): Stop {
  const under = (name: string): CollectionReference => companyCollection(firebase, companyId, name);
  const openRequests = query(under("transfers"), where("state", "==", "pending"));

  return stopAll([
    watchDocument(doc(firebase.firestore, "companies", companyId), companySchema, (company) => {
      if (company) onChange({ company });
    }),
    watchQuery(under("members"), memberSchema, (all) => onChange({ members: byId(all) })),
    watchQuery(under("projects"), projectSchema, (all) => onChange({ projects: byId(all) })),
    watchQuery(under("categories"), categorySchema, (all) => onChange({ categories: byId(all) })),
    watchQuery(openRequests, transferSchema, (all) =>
      onChange({ requests: all.sort(oldestFirst) }),
    ),
  ]);
}

/** Whether listeners are hearing from the server, which is truer than what the radio reports. */
export function watchConnection(
  { firestore }: FirebaseClient,
  companyId: string,
  onChange: (isLive: boolean) => void,
): Stop {
  return listenToDocument(doc(firestore, "companies", companyId), (snapshot) =>
    onChange(!snapshot.metadata.fromCache),
  );
}

/** Cuts short Firestore's own wait between attempts, which grows to a minute. */
export async function reconnectNow({ firestore }: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
