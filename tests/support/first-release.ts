import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { millisecondsInHour } from "date-fns/constants";
import { Timestamp } from "firebase-admin/firestore";

import { hashOf } from "@/functions/shared/hash";
import { putInBucket } from "@/tests/sync/support/bucket";

import { uniqueId } from "./backend";
import { aPhoto } from "./photo";

/** The README in this folder says what it holds. */
const FIXTURE = path.join(__dirname, "../sync/fixtures/first-release");
const CAPTURED_AT = 1799389391553;
const TIME_IN_MS = /\b1[78]\d{11}\b/g;

const dayOf = (time) => new Date(time).toISOString().slice(0, 10);

function reviveTimestamp(_key, value) {
  if (typeof value !== "string" || !value.startsWith("@")) return value;
  const [ms, micros = 0] = value.slice(1).split(".").map(Number);
  return new Timestamp(Math.floor(ms / 1000), (ms % 1000) * 1_000_000 + micros * 1000);
}

/**
 * A copy of what the first release stored for a company and on Ana's phone. Each copy has its own
 * company and user ids, and its times are moved so that the last work was done an hour ago.
 */
export function copyOfFirstRelease() {
  const suffix = uniqueId("");
  const shift = Date.now() - millisecondsInHour - CAPTURED_AT;
  const rewrite = (text) =>
    text
      .replace(TIME_IN_MS, (time) => Number(time) + shift)
      .replaceAll(dayOf(CAPTURED_AT), dayOf(CAPTURED_AT + shift))
      .replaceAll("-fixture", suffix);
  const read = (file) => {
    const bytes = readFileSync(path.join(FIXTURE, file));
    return file.endsWith(".json") ? rewrite(bytes.toString()) : bytes;
  };

  const companyId = `acme${suffix}`;
  const [olga, ana, ben, carl] = ["olga", "ana", "ben", "carl"].map((name) => ({
    id: name + suffix,
    companyId,
  }));

  const phoneFiles = readdirSync(path.join(FIXTURE, "phone"), { recursive: true })
    .filter((file) => statSync(path.join(FIXTURE, "phone", file)).isFile())
    .map((file) => ({ file: rewrite(file), content: read(`phone/${file}`) }));

  async function storeDocuments(db) {
    const documents = JSON.parse(read("documents.json"), reviveTimestamp);
    // An address is stored under its hash, which changes along with the user's id.
    const addressOf = ({ userId }) => `addresses/${hashOf(documents[`users/${userId}`].email)}`;
    const batch = db.batch();
    for (const [storedAt, data] of Object.entries(documents)) {
      batch.set(db.doc(storedAt.startsWith("addresses/") ? addressOf(data) : storedAt), data);
    }
    await batch.commit();
  }

  async function storePhotos() {
    const anyPhoto = await aPhoto({ width: 8, height: 8 });
    const photoAt = (key) =>
      phoneFiles.find(({ file }) => file.endsWith(path.basename(key)))?.content ?? anyPhoto;
    await Promise.all(JSON.parse(read("bucket.json")).map((key) => putInBucket(key, photoAt(key))));
  }

  return {
    companyId,
    olga,
    ana,
    ben,
    carl,
    inviteCode: `invite-dana${suffix}`,
    phoneFiles,
    putOnServer: ({ db }) => Promise.all([storeDocuments(db), storePhotos()]),
  };
}
