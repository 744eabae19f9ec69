import { updateMirrored, usersIn } from "@/functions/collections";
import { outcomeOf } from "@/tests/support/backend";
import type { Random } from "@/tests/support/random";

import type { Log } from "./log";

const GRPC_UNKNOWN = 2;

/** The emulator can fail a commit while a phone's listener is being cut off. An admin would try again. */
async function insist(work, triesLeft = 3) {
  try {
    return await work();
  } catch (error) {
    if (error.code !== GRPC_UNKNOWN || triesLeft === 0) throw error;
    return insist(work, triesLeft - 1);
  }
}

/** Switches approvals on and off, answers requests, and removes members and takes them back. */
export class Office {
  readonly counts = { answers: 0, removals: 0 };
  private removedId: string | null = null;

  constructor(
    private readonly site: { backend; company; memberIds: string[] },
    private readonly log: Log,
    private readonly random: Random,
  ) {}

  async doSomething() {
    if (this.random.chance(0.25))
      await (this.removedId ? this.takeBackRemoved() : this.removeSomeone());
    await this.call("setFieldTransfers", { enabled: this.random.chance(0.75) });
    await this.answerRequests();
  }

  async takeBackRemoved() {
    const { backend, company } = this.site;
    if (!this.removedId) return;
    await insist(() => {
      const batch = backend.db.batch();
      updateMirrored(batch, company.data.members.doc(this.removedId), { active: true });
      return batch
        .update(usersIn(backend.db).doc(this.removedId), { companyId: company.id })
        .commit();
    });
    this.log.note("restart", this.removedId);
    this.removedId = null;
  }

  private async removeSomeone() {
    this.removedId = this.random.pick(this.site.memberIds);
    this.counts.removals += 1;
    this.log.note("removal", this.removedId);
    await this.call("removeMember", { memberId: this.removedId });
  }

  private call(operation: string, input: object) {
    const { backend, company } = this.site;
    return insist(() => backend.call(company.admin, operation, input));
  }

  private async answerRequests() {
    const { company } = this.site;
    const open = await company.data.requests.where("state", "==", "pending").limit(8).get();
    for (const { id: transferId } of open.docs) {
      const [operation, state] = this.random.chance(0.7)
        ? ["confirmTransfer", "applied"]
        : ["declineTransfer", "declined"];
      const outcome = await outcomeOf(this.call(operation, { transferId, reason: "No." }));
      if (outcome !== "ok") throw new Error(`Answering a request ended in "${outcome}".`);
      this.log.answers.set(transferId, state);
      this.counts.answers += 1;
    }
  }
}
