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

import { type Tool, toolSchema } from "@/domain/tools/tool";

import { companyCollection } from "./company.service";
import { fromServer } from "./connection-errors";
import type { FirebaseClient } from "./firebase";
import { listenToQuery, type Stop } from "./listen";

const PAGE_DEADLINE_MS = 40_000;

/** A place among a company's tools, in the order that they last changed. */
export type ToolCursor = Pick<Tool, "updatedAt" | "id">;

/**
 * The server keeps microseconds, which arrive as a fraction of a millisecond. `fromMillis` would be
 * a hair off, and a page would then repeat or skip every tool that shares the cursor's time.
 */
function exactTimestamp(millis: number): Timestamp {
  const micros = Math.round(millis * 1000);
  return new Timestamp(Math.floor(micros / 1_000_000), (micros % 1_000_000) * 1000);
}

export async function fetchToolPage(
  firebase: FirebaseClient,
  companyId: string,
  { after, size }: { after: ToolCursor | null; size: number },
): Promise<Tool[]> {
  const page = query(
    companyCollection(firebase, companyId, "tools"),
    orderBy("updatedAt"),
    orderBy(documentId()),
    ...(after ? [startAfter(exactTimestamp(after.updatedAt), after.id)] : []),
    limit(size),
  );
  const snapshot = await fromServer(getDocsFromServer(page), PAGE_DEADLINE_MS);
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
