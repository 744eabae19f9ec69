import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, serverTimestamp, setLogLevel, writeBatch } from "firebase/firestore";

import { capturedRecordSchema, rulesOf } from "@/domain/records/records";

/** User ids by the part they play. Ana owns whatever a test's document belongs to. */
const PEOPLE = {
  Ana: "ana",
  "another member": "ben",
  "an admin": "olga",
  "a removed member": "rex",
  "another company's admin": "zed",
  "support staff": "sam",
  "a deleted account": "gone",
  "someone signed out": null,
};

export const EVERYONE = Object.keys(PEOPLE);
export const MEMBERS = ["Ana", "another member", "an admin"];
export const everyoneBut = (...some) => EVERYONE.filter((person) => !some.includes(person));
export const idOf = (person) => PEOPLE[person] ?? "nobody";

const STARTING_DATA = {
  "companies/acme": { plan: "free", toolLimit: 25 },
  "companies/acme/members/ana": { role: "field", active: true },
  "companies/acme/members/ben": { role: "field", active: true },
  "companies/acme/members/olga": { role: "admin", active: true },
  "companies/acme/members/rex": { role: "admin", active: false },
  "companies/zenith": { plan: "free", toolLimit: 25 },
  "companies/zenith/members/zed": { role: "admin", active: true },
  "users/ana": { companyId: "acme", isSupportStaff: false },
  "users/ben": { companyId: "acme", isSupportStaff: false },
  "users/olga": { companyId: "acme", isSupportStaff: false },
  "users/rex": { companyId: null, isSupportStaff: false },
  "users/zed": { companyId: "zenith", isSupportStaff: false },
  "users/sam": { companyId: null, isSupportStaff: true },
};

/** Gives the calling test file a project of its own, with two companies and the real rules. */
export function setUpWorld() {
  const databases = new Map();
  let environment;

  const seed = (documents) =>
    environment.withSecurityRulesDisabled((server) => {
      const db = server.firestore();
      const batch = writeBatch(db);
      for (const [path, data] of Object.entries(documents)) batch.set(doc(db, path), data);
      return batch.commit();
    });

  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync("firestore.rules", "utf8") },
    });
    for (const [person, id] of Object.entries(PEOPLE)) {
      const session = id
        ? environment.authenticatedContext(id)
        : environment.unauthenticatedContext();
      databases.set(person, session.firestore());
    }
    await seed(STARTING_DATA);
  });
  afterAll(() => environment.cleanup());

  return { seed, as: (person) => databases.get(person) };
}

export function without(field, data) {
  const { [field]: _dropped, ...rest } = data;
  return rest;
}

/** A built record as a phone sends it, under a new id. */
export function asSent(built) {
  const id = randomUUID();
  const captured = capturedRecordSchema.encode({ ...built, id });
  return {
    path: `companies/acme/${rulesOf(built.kind).collection}/${id}`,
    data: { ...captured, clockErrorMs: 0, leadsBatch: true, createdAt: serverTimestamp() },
  };
}
