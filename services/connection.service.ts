import {
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  limit,
  query,
} from "firebase/firestore";

import { fromServer } from "./connection-errors";
import { companyCollection, type CompanyServer, type FirebaseClient } from "./firebase";
import { listenToDocument, type Stop } from "./listen";

const REACH_DEADLINE_MS = 10_000;

/** Whether listeners are hearing from the server, which is truer than what the radio reports. */
export function watchConnection(
  { firebase, companyId }: CompanyServer,
  onChange: (isLive: boolean) => void,
): Stop {
  return listenToDocument(doc(firebase.firestore, "companies", companyId), (snapshot) =>
    onChange(!snapshot.metadata.fromCache),
  );
}

/** Resolves if the server answers. A count is the smallest request that bypasses the listeners. */
export async function reachServer({ firebase, companyId }: CompanyServer): Promise<void> {
  const oneMember = query(companyCollection(firebase, companyId, "members"), limit(1));
  await fromServer(getCountFromServer(oneMember), REACH_DEADLINE_MS);
}

/** Gives the listeners a new connection now. Firestore's own wait between tries grows to a minute. */
export async function reconnectNow({ firestore }: FirebaseClient): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
