import { Firestore, GrpcStatus } from "firebase-admin/firestore";

/** The emulator locks a queried collection for every company at once, so clashes are commoner. */
const MAX_ATTEMPTS = 10;

function asAborted(error: unknown): never {
  const isClosed = String(error).includes("Transaction is invalid or closed");
  throw isClosed ? Object.assign(new Error(String(error)), { code: GrpcStatus.ABORTED }) : error;
}

/**
 * The Admin SDK runs a transaction again when Firestore says that it has expired. The emulator says
 * the same in words that the SDK does not know, which would fail a call that only lost a race.
 */
export function retryingClosedTransactions(db: Firestore): Firestore {
  db.runTransaction = (work, options = { maxAttempts: MAX_ATTEMPTS }) => {
    const run = Firestore.prototype.runTransaction.bind(db);
    return run((transaction) => work(transaction).catch(asAborted), options);
  };
  return db;
}
