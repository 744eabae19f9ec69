import { initializeApp } from "firebase/app";
import { collection, getFirestore, orderBy, query, where } from "firebase/firestore";

import { companyData } from "@/functions/collections";
import { readActiveMembers } from "@/functions/shared/company";
import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { takeMissingIndexes } from "@/tests/support/indexes/demand-indexes";

const { db } = testBackend({ projectId: QUIET_PROJECT });

test("a function's query that has no index is noticed", async () => {
  const data = companyData(db, "acme");
  const sortedByName = { ...data, members: data.members.orderBy("name") };

  await db.runTransaction((transaction) => readActiveMembers(transaction, sortedByName));

  expect(takeMissingIndexes()).toEqual([expect.stringMatching(/members.*active.*name/)]);
});

test("the app's query that has no index is noticed", () => {
  const firestore = getFirestore(initializeApp({ projectId: QUIET_PROJECT }));
  const notes = collection(firestore, "companies/acme/notes");

  query(notes, where("byMemberId", "==", "ana"), orderBy("capturedAt"));

  expect(takeMissingIndexes()).toEqual([expect.stringMatching(/notes.*byMemberId.*capturedAt/)]);
});
