import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";

import { type Tool, toolSchema } from "@/domain/tool";

import { companyCollection } from "./company.service";
import { noConnection } from "./connection-errors";
import type { FirebaseClient } from "./firebase";
import { listenToQuery, type Stop } from "./listen";

/** A place among a company's tools, in the order that they last changed. */
export type ToolCursor = Pick<Tool, "updatedAt" | "id">;

export async function fetchToolPage(
  firebase: FirebaseClient,
  companyId: string,
  { after, size }: { after: ToolCursor | null; size: number },
): Promise<Tool[]> {
  const page = query(
    companyCollection(firebase, companyId, "tools"),
    orderBy("updatedAt"),
    orderBy(documentId()),
    ...(after ? [startAfter(Timestamp.fromMillis(after.updatedAt), after.id)] : []),
    limit(size),
  );
  const snapshot = await getDocsFromServer(page).catch(() => Promise.reject(noConnection()));
  return snapshot.docs.map((document) => toolSchema.parse(document.data()));
}

export interface ToolNews {
  changed: Tool[];
  /** True once the server has sent everything up to now. Until then, some changes may be missing. */
  isCurrent: boolean;
  /** How many tools the listener has gathered. */
  size: number;
}

export function watchToolsChangedAfter(
  firebase: FirebaseClient,
  companyId: string,
  time: number,
  onNews: (news: ToolNews) => void,
): Stop {
  const changedTools = query(
    companyCollection(firebase, companyId, "tools"),
    where("updatedAt", ">", Timestamp.fromMillis(time)),
  );
  return listenToQuery(changedTools, (snapshot) =>
    onNews({
      changed: snapshot.docChanges().map((change) => toolSchema.parse(change.doc.data())),
      isCurrent: !snapshot.metadata.fromCache,
      size: snapshot.size,
    }),
  );
}
