import {
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QuerySnapshot,
} from "firebase/firestore";
import type { z } from "zod";

const LISTEN_AGAIN_MS = 5000;

/** Without this, a listener never says that the server has confirmed an empty result. */
const WITH_METADATA = { includeMetadataChanges: true };

export type Stop = () => void;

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

/** Reports only the server's word. Offline, Firestore's cache would claim that there is nothing. */
export function watchQuery<Value>(
  query: Query,
  schema: z.ZodType<Value>,
  onChange: (values: Value[]) => void,
): Stop {
  return listenToQuery(query, (snapshot) => {
    if (snapshot.metadata.fromCache) return;
    onChange(snapshot.docs.map((document) => schema.parse(document.data())));
  });
}

/** Reports only the server's word, with null when the server says that there is no such document. */
export function watchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  onChange: (value: Value | null) => void,
): Stop {
  return listenToDocument(reference, (snapshot) => {
    if (snapshot.metadata.fromCache) return;
    onChange(snapshot.exists() ? schema.parse(snapshot.data()) : null);
  });
}

export function stopAll(stops: readonly Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
