import {
  documentId,
  endAt,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  startAfter,
  where,
} from "firebase/firestore";

import { type Activity, activitySchema } from "@/domain/activity/activity";
import { type FeedQuery, KIND_GROUPS } from "@/domain/activity/filter";
import { holderTag } from "@/domain/activity/holder-tags";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_ACTIVITY_EXPORT_ROWS } from "@/domain/limits";

import { fromServer } from "./connection-errors";
import { companyCollection, type FirebaseClient } from "./firebase";
import { parseDocument, type Stop, watchQuery } from "./listen";
import { MOST_IDS_A_QUERY } from "./records.service";

const FEED_PAGE_SIZE = 40;
const EXPORT_PAGE_SIZE = 500;
const READ_DEADLINE_MS = 30_000;

export interface Feed extends FeedQuery {
  firebase: FirebaseClient;
  companyId: string;
  /** The ids of the one holder whose rows are wanted. Empty for everyone's. */
  holderIds: readonly string[];
}

function byKindAndHolder({ kind, holderIds }: Feed): QueryConstraint[] {
  if (holderIds.length === 0) return kind ? [where("kind", "in", KIND_GROUPS[kind].kinds)] : [];
  const tags = holderIds.slice(0, MOST_IDS_A_QUERY).map((id) => holderTag(id, kind));
  return [where("holderTags", "array-contains-any", tags)];
}

function newestFirst(feed: Feed): Query {
  const { firebase, companyId, clock, since, before } = feed;
  return query(
    companyCollection(firebase, companyId, "activity"),
    ...byKindAndHolder(feed),
    ...(since === null ? [] : [where(clock, ">=", new Date(since))]),
    ...(before === null ? [] : [where(clock, "<", new Date(before))]),
    orderBy(clock, "desc"),
    orderBy(documentId(), "desc"),
  );
}

function placeOf(row: Activity, { clock }: Feed): [Date, string] {
  return [new Date(row[clock]), row.id];
}

export interface FeedPage {
  rows: Activity[];
  hasOlder: boolean;
}

/** Follows the newest page, or every row down to `oldest` once older pages are shown below it. */
export function watchFeed(
  feed: Feed,
  oldest: Activity | null,
  onChange: (page: FeedPage) => void,
): Stop {
  const end = oldest ? endAt(...placeOf(oldest, feed)) : limit(FEED_PAGE_SIZE);
  return watchQuery(query(newestFirst(feed), end), activitySchema, (rows, storedCount) =>
    onChange({ rows, hasOlder: storedCount >= FEED_PAGE_SIZE }),
  );
}

export async function fetchFeedPage(
  feed: Feed,
  after: Activity | undefined,
  size = FEED_PAGE_SIZE,
): Promise<FeedPage> {
  const start = after ? [startAfter(...placeOf(after, feed))] : [];
  const page = await fromServer(
    getDocsFromServer(query(newestFirst(feed), ...start, limit(size))),
    READ_DEADLINE_MS,
  );
  const rows = page.docs.flatMap((document) => parseDocument(document, activitySchema) ?? []);
  return { rows, hasOlder: page.size === size && rows.length > 0 };
}

export async function fetchWholeFeed(feed: Feed): Promise<Activity[]> {
  const { count } = (
    await fromServer(getCountFromServer(newestFirst(feed)), READ_DEADLINE_MS)
  ).data();
  if (count > MAX_ACTIVITY_EXPORT_ROWS) {
    throw new AppError(
      "too-many",
      t("That is {{rows}} rows, and an export takes at most {{limit}}. Pick fewer days.", {
        rows: count,
        limit: MAX_ACTIVITY_EXPORT_ROWS,
      }),
    );
  }

  const rows: Activity[] = [];
  let page: FeedPage;
  do {
    page = await fetchFeedPage(feed, rows.at(-1), EXPORT_PAGE_SIZE);
    rows.push(...page.rows);
  } while (page.hasOlder);
  return rows;
}
