import { randomInt } from "node:crypto";

import { startStack } from "@/dev/stack/stack";
import { waitUntil } from "@/dev/stack/wait";
import { testBackend, times } from "@/tests/support/backend";
import { makeCompany } from "@/tests/support/company";
import { seededRandom } from "@/tests/support/random";
import { type Phone, phoneOf, throwAwayPhones } from "@/tests/sync/support/phone";

import { audit } from "./audit";
import { Crew } from "./crew";

const PHONES = 10;
const TOOLS = 50;
const TRANSFERS = 1000;
const PROJECTS = 10;

const DRAIN_LIMIT_MS = 3 * 60_000;
const CATCH_UP_LIMIT_MS = 60_000;
const RUN_LIMIT_MINUTES = 20;

const describe = (counts: object) =>
  Object.entries(counts)
    .map(([name, count]) => `${name} ${count}`)
    .join(", ");

/** A phone that never gets there is not an error here: the audit counts what that cost. */
async function letPhonesFinish(company, phones: Phone[]) {
  await Promise.allSettled(phones.map((phone) => phone.drained(DRAIN_LIMIT_MS)));
  const tools = await company.list("tools");
  const isCurrent = ({ view }: Phone) =>
    tools.every(({ id, revision }) => view.toolById(id)?.revision === revision);
  await Promise.allSettled([
    waitUntil("every phone is current", () => phones.every(isCurrent), CATCH_UP_LIMIT_MS),
  ]);
}

async function stress(seed: number) {
  const company = await makeCompany(testBackend(), { plan: "pro", toolLimit: null });
  const members = await Promise.all(times(PHONES, () => company.addMember()));
  const projects = await Promise.all(times(PROJECTS, () => company.addProject()));
  const tools = await company.addTools(times(TOOLS, () => ({})));
  const phones = await Promise.all(members.map((member) => phoneOf(member)));

  const crew = new Crew({ phones, tools, holders: [...members, ...projects] }, seededRandom(seed));
  for (let saved = 0; saved < TRANSFERS;) {
    await crew.handOverATool();
    if (!crew.diary.at(-1).wasReportedSaved) continue;
    saved += 1;
    if (saved % 100 === 0) console.log(`${saved} transfers saved (${describe(crew.mishaps)})`);
  }
  await crew.endAllMishaps();
  await letPhonesFinish(company, phones);

  const faults = {
    ...(await audit(company.data.company, crew.diary, phones)),
    "still queued": phones.flatMap(({ queue }) => queue).length,
  };
  console.log(`\n${describe(faults)}`);
  return Object.values(faults).every((count) => count === 0);
}

function timeLimit() {
  const tooLong = new Error(`The run did not end within ${RUN_LIMIT_MINUTES} minutes.`);
  return new Promise<never>((_, reject) => setTimeout(reject, RUN_LIMIT_MINUTES * 60_000, tooLong));
}

async function run() {
  const seed = Number(process.env.SEED ?? randomInt(1_000_000));
  if (!Number.isInteger(seed)) throw new Error("Usage: [SEED=whole number] npm run stress");
  console.log(`Seed ${seed}. Set SEED=${seed} for the same hand-overs and mishaps again.`);

  const stack = await startStack("measure");
  try {
    return await Promise.race([stress(seed), timeLimit()]);
  } finally {
    await throwAwayPhones();
    await stack.stop();
  }
}

run()
  .catch(console.error)
  .then((passed) => process.exit(passed ? 0 : 1));
