import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import type { Random } from "@/tests/support/random";
import type { Phone } from "@/tests/sync/support/phone";

const CHANCE_OF_A_MISHAP = 0.15;
const MISHAPS = ["disconnects", "hangs", "lost replies", "restarts"] as const;
type Mishap = (typeof MISHAPS)[number];

/** The crew waits for the server, so that mishaps strike while work is on its way. */
const BACKLOG = 15;
const LONGEST_WAIT_MS = 1000;

/** What a person did, written down outside the app. */
export interface HandOver {
  /** Unique, and sent as the comment, so that a double shows whatever its id. */
  label: string;
  toolId: string;
  toId: string;
  photos: { key: string; full: Buffer; thumbnail: Buffer }[];
  /** False if the app was killed first. It may then arrive or not. */
  wasReportedSaved: boolean;
}

interface Site {
  phones: Phone[];
  tools: { id: string }[];
  holders: { id: string }[];
}

/** Hands tools over, one after another, on phones that keep losing signal and power. */
export class Crew {
  readonly diary: HandOver[] = [];
  readonly mishaps = Object.fromEntries(MISHAPS.map((name) => [name, 0]));
  /** The hand-over at which each phone's link comes back. */
  private readonly outages = new Map<Phone, number>();

  constructor(
    private readonly site: Site,
    private readonly random: Random,
  ) {}

  async handOverATool() {
    const { random, site } = this;
    if (random.chance(CHANCE_OF_A_MISHAP))
      this.suffer(random.pick(MISHAPS), random.pick(site.phones));
    for (const [phone, end] of this.outages) if (end <= this.diary.length) this.endOutage(phone);
    await this.waitForTheServer();

    const [phone, to] = [random.pick(site.phones), random.pick(site.holders)];
    const handOver: HandOver = {
      label: `Hand-over ${this.diary.length + 1}`,
      toolId: random.pick(site.tools).id,
      toId: to.id,
      photos: [],
      wasReportedSaved: false,
    };
    this.diary.push(handOver);
    await Promise.race([save(phone, handOver, to, random.between(1, 3)), phone.killed()]);
  }

  async endAllMishaps() {
    for (const phone of this.site.phones) {
      phone.killAt(() => false);
      this.endOutage(phone);
    }
    await this.restartKilledPhones();
  }

  private suffer(mishap: Mishap, phone: Phone) {
    const { random } = this;
    this.mishaps[mishap] += 1;
    if (mishap === "restarts") {
      let stepsLeft = random.between(0, 30);
      return phone.killAt(() => stepsLeft-- === 0);
    }
    if (mishap === "disconnects") phone.link.cut();
    if (mishap === "hangs") phone.link.hang();
    if (mishap === "lost replies") {
      const toWrites = { only: "firestore", after: "capturedAt" } as const;
      void phone.link.dropReplies(random.chance(0.7) ? toWrites : { only: "bucket" });
    }
    this.outages.set(phone, this.diary.length + random.between(5, 40));
  }

  private endOutage(phone: Phone) {
    this.outages.delete(phone);
    void phone.goOnline();
  }

  private async restartKilledPhones() {
    for (const phone of this.site.phones.filter(({ app }) => app.death)) {
      // Or else the dead run's Firestore would wait for a lost reply, and never shut down.
      phone.link.dropConnections();
      await phone.restart();
    }
    if (this.site.phones.some((phone) => phone.app.death)) await this.restartKilledPhones();
  }

  private async waitForTheServer() {
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    const connected = this.site.phones.filter((phone) => !this.outages.has(phone));
    do {
      // Also keeps any two hand-overs some milliseconds apart, so that their order is beyond doubt.
      await sleep(10);
      await this.restartKilledPhones();
    } while (
      connected.flatMap(({ queue }) => queue).length > BACKLOG &&
      performance.now() < giveUpAt
    );
  }
}

async function save(phone: Phone, handOver: HandOver, to: { id: string }, photoCount: number) {
  while (handOver.photos.length < photoCount) {
    const photo = { full: randomBytes(4000), thumbnail: randomBytes(500) };
    handOver.photos.push({ ...photo, key: await phone.takePhoto(photo) });
  }
  const keys = handOver.photos.map(({ key }) => key);
  const [entry] = await phone.fillInTransfer([{ id: handOver.toolId }], to, keys);
  await phone.save([{ ...entry, comment: handOver.label }]);
  handOver.wasReportedSaved = true;
}
