import { initializeApp } from "firebase-admin/app";
import { type Firestore, getFirestore } from "firebase-admin/firestore";

import { carryOut } from "./carry-out";
import { migrate } from "./migrate";
import { parseOrder, USAGE } from "./parse-order";

async function runMigration(db: Firestore): Promise<void> {
  const { changed, failed } = await migrate(db, { print: console.log });
  console.log(`Finished: ${changed} changed, ${failed} failed.`);
  if (failed > 0) process.exitCode = 1;
}

async function main(): Promise<void> {
  const order = parseOrder(process.argv.slice(2));
  const db = getFirestore(initializeApp());
  if (order.name === "migrate") await runMigration(db);
  else console.log(await carryOut({ db, now: Date.now }, order));
}

main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 1;
});
