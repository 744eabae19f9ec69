import { assertFails } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, setDoc, updateDoc } from "firebase/firestore";

import { EVERYONE, setUpWorld } from "./world";

const { as, seed } = setUpWorld();

const COLLECTIONS = [
  "companies",
  "companies/acme/members",
  "companies/acme/people",
  "companies/acme/projects",
  "companies/acme/categories",
  "companies/acme/tools",
  "companies/acme/requests",
  "companies/acme/subscriptions",
  "companies/acme/activity",
  "companies/acme/invites",
  "companies/acme/imports",
  "companies/acme/imports/one/writtenTools",
  "companies/acme/imports/one/addedNames",
  "companies/acme/toolCosts",
  "companies/acme/codes",
  "companies/acme/counters",
  "companies/acme/uploadDays",
  "companies/acme/mailSchedules",
  "companies/acme/waitingMails",
  "companies/acme/receipts",
  "users",
  "supportThreads",
  "signInCodes",
  "signInNetworks",
  "addresses",
  "labelNumbers",
  "closedCompanies",
];

const anas = { companyId: "acme", createdBy: "ana" };

beforeAll(() => seed(Object.fromEntries(COLLECTIONS.map((path) => [`${path}/one`, anas]))));

const isDeniedToEveryone = (write) =>
  Promise.all(EVERYONE.map((person) => assertFails(write(as(person)))));

describe.each(COLLECTIONS)("%s", (path) => {
  test("nobody can create one", () =>
    isDeniedToEveryone((db) => setDoc(doc(db, path, "new"), anas)));

  test("nobody can change one", () =>
    isDeniedToEveryone((db) => updateDoc(doc(db, path, "one"), { name: "Mine" })));

  test("nobody can delete one", () => isDeniedToEveryone((db) => deleteDoc(doc(db, path, "one"))));
});

test.each([
  ["a plan", "companies/acme", { plan: "pro" }],
  ["a tool limit", "companies/acme", { toolLimit: null }],
  ["a higher limit of tools", "companies/acme", { toolLimit: 500 }],
  ["a subscription", "companies/acme/subscriptions/one", { seats: 100 }],
  ["a role", "companies/acme/members/ana", { role: "admin" }],
  ["a removed member's return", "companies/acme/members/rex", { active: true }],
  ["an outsider's membership", "companies/acme/members/zed", { role: "admin", active: true }],
  ["a user's company", "users/zed", { companyId: "acme" }],
  ["the support staff role", "users/ana", { isSupportStaff: true }],
  ["a tool's holder", "companies/acme/tools/one", { holderId: "ana" }],
  ["a support thread, not even their own", "supportThreads/ana", { name: "Ana" }],
])("nobody can write %s", (_what, path, fields) =>
  isDeniedToEveryone((db) => setDoc(doc(db, path), fields, { merge: true })),
);
