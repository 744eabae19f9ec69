import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { startStack } from "@/dev/stack/stack";
import { waitUntil } from "@/dev/stack/wait";
import { testBackend, times } from "@/tests/support/backend";
import { aStock } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { seededRandom } from "@/tests/support/random";
import { type Phone, phoneOf, throwAwayPhones } from "@/tests/sync/support/phone";

import { audit } from "./audit";
import { Crew } from "./crew";
import { Log } from "./log";
import { Mishaps } from "./mishaps";
import { Office } from "./office";

const PHONES = 10;
const ADMINS_PHONES = 2;
const TOOLS = 50;
const CONSUMABLES = 8;
const PROJECTS = 10;
const SAVES = Number(process.env.SAVES ?? 1000);

const CHANCE_OF_A_MISHAP = 0.25;
const CHANCE_OF_OFFICE_WORK = 0.1;

/** The crew waits for the server, so that mishaps strike while work is on its way. */
const BACKLOG = 25;
const LONGEST_WAIT_MS = 500;

const DRAIN_LIMIT_MS = 3 * 60_000;
const CATCH_UP_LIMIT_MS = 60_000;
const RUN_LIMIT_MINUTES = 20;

const describe = (counts: object) =>
  Object.entries(counts)
    .map(([name, count]) => `${name} ${count}`)
    .join(", ");

/** A phone that never gets there is not an error here: the audit counts what that cost. */
async function letPhonesFinish(company, phones: Phone[]) {
  await Promise.all(phones.map((phone) => phone.loaded(CATCH_UP_LIMIT_MS)));
  await Promise.allSettled(phones.map((phone) => phone.drained(DRAIN_LIMIT_MS)));
  const tools = await company.list("tools");
  const isCurrent = ({ view }: Phone) =>
    tools.every(({ id, revision, undone }) =>
      undone ? !view.toolById(id) : view.toolById(id)?.revision === revision,
    );
  await Promise.allSettled([
    waitUntil("every phone is current", () => phones.every(isCurrent), CATCH_UP_LIMIT_MS),
  ]);
}

/** A clock that is changed more than once before it was ever measured leaves nothing to go by. */
function firstClockMeasurement({ disk }: Phone) {
  const isMeasured = () => disk.find(/clock\.json$/).length > 0;
  return waitUntil("the phone has measured its clock", isMeasured, DRAIN_LIMIT_MS);
}

async function waitForTheServer(phones: Phone[], mishaps: Mishaps) {
  const giveUpAt = performance.now() + LONGEST_WAIT_MS;
  const backlog = () =>
    phones
      .filter((phone) => !mishaps.outages.has(phone))
      .flatMap(({ session }) => session.workspace?.outbox.queue.items ?? []).length;
  do {
    await sleep(50);
    await mishaps.restartKilledPhones();
  } while (backlog() > BACKLOG && performance.now() < giveUpAt);
}

async function stress(seed: number) {
  const backend = testBackend();
  const company = await makeCompany(backend, { plan: "pro", toolLimit: null });
  const members = await Promise.all(
    times(PHONES, (n) =>
      company.addMember({ name: `Hand ${n}`, role: n < ADMINS_PHONES ? "admin" : "field" }),
    ),
  );
  const projects = await Promise.all(
    times(PROJECTS, (n) => company.addProject({ name: `Site ${n}` })),
  );
  const tools = await company.addTools([
    ...times(TOOLS, () => ({})),
    ...times(CONSUMABLES, () => ({ stock: aStock() })),
  ]);
  const phones = await Promise.all(members.map((member) => phoneOf(member)));
  await Promise.all(phones.map(firstClockMeasurement));

  const [log, random, memberIds] = [new Log(), seededRandom(seed), members.map(({ id }) => id)];
  const crew = new Crew(log, random);
  const mishaps = new Mishaps(new Map(memberIds.map((id, n) => [id, phones[n]])), log, random);
  const office = new Office({ backend, company, memberIds, projects }, log, random);
  for (let reported = 0; crew.saveCount < SAVES;) {
    if (random.chance(CHANCE_OF_A_MISHAP)) mishaps.strike();
    if (random.chance(CHANCE_OF_OFFICE_WORK)) await office.doSomething();
    mishaps.countDownOutages();
    await waitForTheServer(phones, mishaps);
    await crew.doAJob(random.pick(phones));
    if (crew.saveCount < Math.min(reported + 100, SAVES)) continue;
    reported = crew.saveCount;
    console.log(`${reported} Saves (${describe({ ...mishaps.counts, ...office.counts })})`);
  }
  await office.takeBackRemoved();
  await mishaps.endAll();
  await letPhonesFinish(company, phones);

  const { faults, lateWork, unknowableCount } = await audit(
    company.data.company,
    tools,
    log,
    phones,
  );
  console.log(`\n${log.actions.length} actions: ${describe(faults)}`);
  console.log(`Work that came late: ${describe(lateWork)}`);
  console.log(
    `Counted apart: ${unknowableCount} placed at a wrong time that no phone could know, because ` +
      "its clock was changed and its app was restarted, both with no signal in between.",
  );
  return Object.values(faults).every((count) => count === 0);
}

function timeLimit() {
  const tooLong = new Error(`The run did not end within ${RUN_LIMIT_MINUTES} minutes.`);
  return new Promise<never>((_, reject) => setTimeout(reject, RUN_LIMIT_MINUTES * 60_000, tooLong));
}

async function run() {
  const seed = Number(process.env.SEED ?? randomInt(1_000_000));
  if (![seed, SAVES].every(Number.isInteger))
    throw new Error("Usage: [SEED=whole number] [SAVES=whole number] npm run stress");
  console.log(`Seed ${seed}. Set SEED=${seed} to start the same way again.`);

  // Each phone logs every failed upload, and here they fail on purpose.
  console.warn = () => {};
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
