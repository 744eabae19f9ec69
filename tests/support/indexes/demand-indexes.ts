import path from "node:path";

import * as serverSdk from "firebase-admin/firestore";

import { missingIndexFor, type QueryShape } from "./missing-index";
import { watchAppQueries, watchServerQueries } from "./watch-queries";

// Real Firestore refuses a query that has no index, and the emulator does not. So any test fails
// if the app or a function makes such a query while it runs.

const FUNCTIONS_FOLDER = path.resolve("functions") + path.sep;

const missing = new Set<string>();

function check(query: QueryShape): void {
  const index = missingIndexFor(query);
  if (index) missing.add(JSON.stringify(index));
}

/** A test may look into the database in any way that it likes. */
function checkIfShipped(query: QueryShape): void {
  if (missingIndexFor(query) && new Error().stack?.includes(FUNCTIONS_FOLDER)) check(query);
}

/** Gives the indexes found missing so far, and forgets them. */
export function takeMissingIndexes(): string[] {
  const indexes = [...missing];
  missing.clear();
  return indexes;
}

jest.doMock("firebase/firestore", () =>
  watchAppQueries(jest.requireActual("firebase/firestore"), check),
);

afterAll(watchServerQueries(serverSdk, checkIfShipped));

afterEach(() => {
  const indexes = takeMissingIndexes();
  if (indexes.length === 0) return;
  throw new Error(`firestore.indexes.json has nothing that serves:\n${indexes.join("\n")}`);
});
