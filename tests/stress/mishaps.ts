import type { Random } from "@/tests/support/random";
import type { Phone } from "@/tests/sync/support/phone";

import type { Log } from "./log";

const CLOCK_ERRORS_MS = [0, 0, 8000, 90_000, 3 * 3_600_000, 24 * 3_600_000];

const DROP_AGAIN_MS = 200;

const OUTAGES = {
  disconnects: (phone: Phone) => phone.link.cut(),
  hangs: (phone: Phone) => phone.link.hang(),
  "bucket outages": (phone: Phone) => void phone.link.answerWith(503, "bucket"),
  "lost replies": (phone: Phone, random: Random) =>
    void phone.link.dropReplies(
      random.pick([
        { only: "firestore", after: "capturedAt" },
        { only: "functions" },
        { only: "bucket" },
      ]),
    ),
};
const MISHAPS = [...Object.keys(OUTAGES), "restarts", "clock changes"];

/** Takes phones' signal and power away, and changes their clocks. */
export class Mishaps {
  readonly counts = Object.fromEntries(MISHAPS.map((name) => [name, 0]));
  /** For each phone whose connection is spoilt: how many more Saves that lasts. */
  readonly outages = new Map<Phone, number>();

  constructor(
    /** By member id. */
    private readonly phones: Map<string, Phone>,
    private readonly log: Log,
    private readonly random: Random,
  ) {}

  strike() {
    const { random } = this;
    const [mishap, [memberId, phone]] = [random.pick(MISHAPS), random.pick([...this.phones])];
    this.counts[mishap] += 1;
    if (mishap === "restarts") {
      let stepsLeft = random.between(0, 30);
      phone.killAt(() => stepsLeft-- === 0);
    } else if (mishap === "clock changes") {
      phone.clockError = random.pick(CLOCK_ERRORS_MS) * random.pick([1, -1]);
      this.log.note("clockChange", memberId);
    } else {
      OUTAGES[mishap](phone, random);
      this.outages.set(phone, random.between(5, 60));
    }
  }

  countDownOutages() {
    for (const [phone, savesLeft] of this.outages) {
      if (savesLeft > 0) this.outages.set(phone, savesLeft - 1);
      else this.endOutage(phone);
    }
  }

  async restartKilledPhones() {
    for (const [memberId, phone] of [...this.phones].filter(([, { app }]) => app.death)) {
      // Or else the dead run's Firestore would wait for a reply that never comes, and never shut down.
      const dropping = setInterval(() => phone.link.dropConnections(), DROP_AGAIN_MS);
      phone.link.dropConnections();
      await phone.app.death;
      clearInterval(dropping);
      this.log.note("restart", memberId);
      await phone.restart();
    }
  }

  async endAll() {
    for (const phone of this.phones.values()) phone.killAt(() => false);
    await this.restartKilledPhones();
    for (const phone of this.phones.values()) this.endOutage(phone);
  }

  private endOutage(phone: Phone) {
    this.outages.delete(phone);
    void phone.goOnline();
  }
}
