import {
  type CollectionReference,
  doc,
  documentId,
  type DocumentSnapshot,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  startAt,
  Timestamp,
  where,
} from "firebase/firestore";

import { type Company, companySchema } from "@/domain/company/company";
import { updatedAtField } from "@/domain/instant";
import {
  type CollectionChange,
  MIRRORED_SCHEMAS,
  type MirroredDocuments,
  type MirroredName,
} from "@/domain/mirror/mirror";

import { fromServer } from "./connection-errors";
import { companyCollection, type CompanyServer } from "./firebase";
import { listenToQuery, parseDocument, type Stop, watchDocument } from "./listen";

const READ_DEADLINE_MS = 40_000;

export interface MirroredCollection<
  Name extends MirroredName = MirroredName,
> extends CompanyServer {
  name: Name;
}

/** One write to one document. It is also a place in a collection, in the order of last change. */
export interface Version {
  id: string;
  updatedAt: number;
}

function collectionOf({ firebase, companyId, name }: MirroredCollection): CollectionReference {
  return companyCollection(firebase, companyId, name);
}

function versionOf(snapshot: DocumentSnapshot): Version {
  return { id: snapshot.id, updatedAt: updatedAtField.catch(0).parse(snapshot.get("updatedAt")) };
}

/**
 * The server keeps microseconds, which arrive as a fraction of a millisecond. `fromMillis` would be
 * slightly off, and a query would then repeat or skip every document that was written at that time.
 */
function exactTimestamp(millis: number): Timestamp {
  const micros = Math.round(millis * 1000);
  return new Timestamp(Math.floor(micros / 1_000_000), (micros % 1_000_000) * 1000);
}

export interface Fetched<Name extends MirroredName> extends CollectionChange<
  MirroredDocuments[Name]
> {
  /** Of every document that came, readable or not, in the query's order. */
  versions: Version[];
}

function fetchedFrom<Name extends MirroredName>(
  name: Name,
  snapshots: readonly QueryDocumentSnapshot[],
): Fetched<Name> {
  const parsed = snapshots.map((each) => parseDocument(each, MIRRORED_SCHEMAS[name]));
  return {
    documents: parsed.filter((document) => document !== undefined),
    goneIds: snapshots.filter((_, index) => !parsed[index]).map(({ id }) => id),
    versions: snapshots.map(versionOf),
  };
}

export async function fetchNewestVersion(collection: MirroredCollection): Promise<Version | null> {
  const newest = query(collectionOf(collection), orderBy("updatedAt", "desc"), limit(1));
  const [snapshot] = (await fromServer(getDocsFromServer(newest), READ_DEADLINE_MS)).docs;
  return snapshot ? versionOf(snapshot) : null;
}

export async function fetchVersion(
  collection: MirroredCollection,
  id: string,
): Promise<Version | null> {
  const request = getDocFromServer(doc(collectionOf(collection), id));
  const snapshot = await fromServer(request, READ_DEADLINE_MS);
  return snapshot.exists() ? versionOf(snapshot) : null;
}

/** In the order of ids, so that it finds documents with no `updatedAt` too. "" starts at the first. */
export async function fetchPage<Name extends MirroredName>(
  collection: MirroredCollection<Name>,
  { afterId, size }: { afterId: string; size: number },
): Promise<Fetched<Name>> {
  const page = query(
    collectionOf(collection),
    // Answered requests pile up for years, and a new phone needs only the latest.
    ...(collection.name === "requests" ? [where("state", "==", "pending")] : []),
    orderBy(documentId()),
    ...(afterId ? [startAfter(afterId)] : []),
    limit(size),
  );
  const { docs } = await fromServer(getDocsFromServer(page), READ_DEADLINE_MS);
  return fetchedFrom(collection.name, docs);
}

export async function countDocuments(collection: MirroredCollection): Promise<number> {
  const request = getCountFromServer(collectionOf(collection));
  return (await fromServer(request, READ_DEADLINE_MS)).data().count;
}

/** How many documents were last written from one time to the other, both included. */
export async function countWrittenBetween(
  collection: MirroredCollection,
  from: number,
  to: number,
): Promise<number> {
  const written = query(
    collectionOf(collection),
    where("updatedAt", ">=", exactTimestamp(from)),
    where("updatedAt", "<=", exactTimestamp(to)),
  );
  return (await fromServer(getCountFromServer(written), READ_DEADLINE_MS)).data().count;
}

export interface Changes<Name extends MirroredName> extends Fetched<Name> {
  /** True once the server has sent everything up to now. Until then, some changes may be missing. */
  isCurrent: boolean;
  /** A document that this listener had reported is no longer among its results. */
  hasRemovals: boolean;
}

/** One write, or with no id the first write at that time. */
export interface ListeningPoint {
  updatedAt: number;
  id?: string;
}

/** Reports the document at `from`, and every document that was written after it. */
export function watchChanges<Name extends MirroredName>(
  collection: MirroredCollection<Name>,
  from: ListeningPoint,
  onChanges: (changes: Changes<Name>) => void,
): Stop {
  const changed = query(
    collectionOf(collection),
    orderBy("updatedAt"),
    orderBy(documentId()),
    startAt(exactTimestamp(from.updatedAt), ...(from.id ? [from.id] : [])),
  );
  return listenToQuery(changed, (snapshot) => {
    const changes = snapshot.docChanges();
    const present = changes.filter(({ type }) => type !== "removed").map((change) => change.doc);
    onChanges({
      ...fetchedFrom(collection.name, present),
      isCurrent: !snapshot.metadata.fromCache,
      hasRemovals: present.length < changes.length,
    });
  });
}

export function watchCompany(
  { firebase, companyId }: CompanyServer,
  onChange: (company: Company) => void,
): Stop {
  return watchDocument(
    doc(firebase.firestore, "companies", companyId),
    companySchema,
    (company) => {
      if (company) onChange(company);
    },
  );
}
