import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  snapshotEqual,
} from "firebase/firestore";
import type { z } from "zod";

const LISTEN_AGAIN_MS = 5000;

/** Without this, a listener never says that the server has confirmed an empty result. */
const WITH_METADATA = { includeMetadataChanges: true };

export type Stop = () => void;

/** A document that can't be parsed is logged and passed over, so that it affects only itself. */
export function parseDocument<Value>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Value>,
): Value | undefined {
  const { data, error } = schema.safeParse(snapshot.data());
  if (error) console.warn(`${snapshot.ref.path} can't be read.`, error.message);
  return data;
}

/** Firestore ends a listener for good at its first error, such as a token that came late. */
function keepListening(listen: (onError: () => void) => Stop): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop = listen(listenAgainSoon);

  function listenAgainSoon(): void {
    timer = setTimeout(() => {
      stop = listen(listenAgainSoon);
    }, LISTEN_AGAIN_MS);
  }

  return () => {
    clearTimeout(timer);
    stop();
  };
}

export function listenToQuery(query: Query, onChange: (snapshot: QuerySnapshot) => void): Stop {
  return keepListening((onError) => onSnapshot(query, WITH_METADATA, onChange, onError));
}

export function listenToDocument(
  reference: DocumentReference,
  onChange: (snapshot: DocumentSnapshot) => void,
): Stop {
  return keepListening((onError) => onSnapshot(reference, WITH_METADATA, onChange, onError));
}

/**
 * Reports only what the server says, and only when that changes. Offline, Firestore's cache would claim
 * that there is nothing. A document that has not changed stays the same object. `storedCount`
 * includes the documents that can't be read, so that a full page is still known to be one.
 */
export function watchQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  onChange: (values: Value[], storedCount: number) => void,
): Stop {
  return keepListening((onError) => {
    const values: (Value | undefined)[] = [];
    let hasChanged = true;

    function takeIn(snapshot: QuerySnapshot): void {
      for (const { type, doc, oldIndex, newIndex } of snapshot.docChanges()) {
        if (type !== "added") values.splice(oldIndex, 1);
        if (type !== "removed") values.splice(newIndex, 0, parseDocument(doc, schema));
        hasChanged = true;
      }
      if (snapshot.metadata.fromCache || !hasChanged) return;
      hasChanged = false;
      onChange(
        values.filter((value) => value !== undefined),
        values.length,
      );
    }
    return onSnapshot(query, WITH_METADATA, takeIn, onError);
  });
}

/** The same for one document, with null when the server says that there is no such document. */
export function watchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  onChange: (value: Value | null) => void,
): Stop {
  let reported: DocumentSnapshot | undefined;
  return listenToDocument(reference, (snapshot) => {
    if (snapshot.metadata.fromCache || (reported && snapshotEqual(reported, snapshot))) return;
    reported = snapshot;
    const value = snapshot.exists() ? parseDocument(snapshot, schema) : null;
    if (value !== undefined) onChange(value);
  });
}

export function stopAll(stops: readonly Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
