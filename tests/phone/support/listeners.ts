import { MIRRORED_NAMES } from "@/domain/mirror/mirror";
import { shapeOf } from "@/tests/support/indexes/watch-queries";

// The emulator can miss a write that lands while a listener is starting, as real Firestore never does.
// So tests follow the app's listeners, to know when it is safe to write.

interface Listener {
  /** The collection that it listens to, or that holds its document. */
  collection: string | undefined;
  isStarting: boolean;
}

const listeners = new Set<Listener>();

const sdk = jest.requireMock("firebase/firestore");
const { onSnapshot } = sdk;

sdk.onSnapshot = (target, options, onChange, onError) => {
  const collection = shapeOf(target.parent ?? target)?.collection;
  const listener = { collection, isStarting: true };
  listeners.add(listener);

  const stop = onSnapshot(target, options, {
    next(snapshot) {
      if (!snapshot.metadata.fromCache) listener.isStarting = false;
      onChange(snapshot);
    },
    error(error) {
      listeners.delete(listener);
      onError(error);
    },
  });
  return () => {
    listeners.delete(listener);
    stop();
  };
};

/** The collections that a signed-in app is about to listen to, or has only begun to. */
export function collectionsNotYetHeard() {
  const starting = [...listeners].filter(({ isStarting }) => isStarting);
  const followed = new Set([...listeners].map(({ collection }) => collection));
  const toFollow = ["users", ...(followed.has("companies") ? MIRRORED_NAMES : [])];
  return [
    ...starting.map(({ collection }) => collection),
    ...toFollow.filter((name) => !followed.has(name)),
  ];
}
