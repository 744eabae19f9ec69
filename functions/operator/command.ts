import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { carryOut } from "./carry-out";
import { parseOrder, USAGE } from "./parse-order";

async function main(): Promise<void> {
  const order = parseOrder(process.argv.slice(2));
  console.log(await carryOut({ db: getFirestore(initializeApp()), now: Date.now }, order));
}

main().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exitCode = 1;
});
