import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, collectionGroup, doc, getDoc, getDocs } from "firebase/firestore";

import { EVERYONE, everyoneBut, MEMBERS, setUpWorld } from "./world";

const { as, seed } = setUpWorld();

const COLLECTIONS = [
  ["companies/acme/members", MEMBERS],
  ["companies/acme/people", MEMBERS],
  ["companies/acme/projects", MEMBERS],
  ["companies/acme/categories", MEMBERS],
  ["companies/acme/tools", MEMBERS],
  ["companies/acme/requests", MEMBERS],
  ["companies/acme/subscriptions", MEMBERS],
  ["companies/acme/transfers", MEMBERS],
  ["companies/acme/serviceEntries", MEMBERS],
  ["companies/acme/stockChanges", MEMBERS],
  ["companies/acme/returnUpdates", MEMBERS],
  ["companies/acme/taggings", MEMBERS],
  ["companies/acme/checks", MEMBERS],
  ["companies/acme/notes", MEMBERS],
  ["companies/acme/activity", ["an admin"]],
  ["companies/acme/invites", ["an admin"]],
  ["companies/acme/imports", ["an admin"]],
  ["companies/acme/toolCosts", ["an admin"]],
  ["companies/acme/imports/one/writtenTools", []],
  ["companies/acme/imports/one/addedNames", []],
  ["companies/acme/codes", []],
  ["companies/acme/counters", []],
  ["companies/acme/uploadDays", []],
  ["companies/acme/mailSchedules", []],
  ["companies/acme/waitingMails", []],
  ["companies/acme/receipts", []],
  ["supportThreads/ana/messages", ["Ana", "support staff"]],
  ["signInCodes", []],
  ["signInNetworks", []],
  ["addresses", []],
  ["labelNumbers", []],
  ["closedCompanies", []],
];

function isOpenOnlyTo(readers, what, read) {
  for (const person of readers) {
    test(`${person} can ${what}`, () => assertSucceeds(read(as(person))));
  }
  for (const person of everyoneBut(...readers)) {
    test(`${person} cannot ${what}`, () => assertFails(read(as(person))));
  }
}

describe.each(COLLECTIONS)("%s", (path, readers) => {
  beforeAll(() => seed({ [`${path}/one`]: { companyId: "acme", byMemberId: "ana" } }));

  isOpenOnlyTo(readers, "read one", (db) => getDoc(doc(db, path, "one")));
  isOpenOnlyTo(readers, "query them", (db) => getDocs(collection(db, path)));
});

describe("companies", () => {
  isOpenOnlyTo(MEMBERS, "read Acme", (db) => getDoc(doc(db, "companies/acme")));
  isOpenOnlyTo([], "list companies", (db) => getDocs(collection(db, "companies")));

  test.each(EVERYONE)("%s cannot query tools across companies", (person) =>
    assertFails(getDocs(collectionGroup(as(person), "tools"))),
  );
});

describe("users", () => {
  isOpenOnlyTo(["Ana"], "read Ana's account", (db) => getDoc(doc(db, "users/ana")));
  isOpenOnlyTo([], "list accounts", (db) => getDocs(collection(db, "users")));

  test("a removed member can read their own account, which is how they learn of it", () =>
    assertSucceeds(getDoc(doc(as("a removed member"), "users/rex"))));
});

describe("supportThreads", () => {
  beforeAll(() => seed({ "supportThreads/ana": { name: "Ana Reyes" } }));

  isOpenOnlyTo(["Ana", "support staff"], "read Ana's thread", (db) =>
    getDoc(doc(db, "supportThreads/ana")),
  );
  isOpenOnlyTo(["support staff"], "list threads", (db) =>
    getDocs(collection(db, "supportThreads")),
  );

  test("a user can listen to their thread before it exists", () =>
    assertSucceeds(getDoc(doc(as("another member"), "supportThreads/ben"))));
});
