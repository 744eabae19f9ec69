import {
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  limit,
  query,
} from "firebase/firestore";

import { companyCollection } from "./company.service";
import { fromServer } from "./connection-errors";
import type { FirebaseClient } from "./firebase";
import { listenToDocument, type Stop } from "./listen";

const REACH_DEADLINE_MS = 10_000;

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

/** Resolves if the server answers. A count is the smallest request that bypasses the listeners. */
export async function reachServer(firebase: FirebaseClient, companyId: string): Promise<void> {
  const oneMember = query(companyCollection(firebase, companyId, "members"), limit(1));
  await fromServer(getCountFromServer(oneMember), REACH_DEADLINE_MS);
}

/** Gives the listeners a new connection now. Firestore's own wait between tries grows to a minute. */
export async function reconnectNow({ firestore }: FirebaseClient): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
