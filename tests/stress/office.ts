import { updateMirrored, usersIn } from "@/functions/collections";
import { outcomeOf } from "@/tests/support/backend";
import type { Random } from "@/tests/support/random";

import type { Log } from "./log";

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
    const { backend, company } = this.site;
    if (this.random.chance(0.25))
      await (this.removedId ? this.takeBackRemoved() : this.removeSomeone());
    await backend.call(company.admin, "setFieldTransfers", { enabled: this.random.chance(0.75) });
    await this.answerRequests();
  }

  async takeBackRemoved() {
    const { backend, company } = this.site;
    if (!this.removedId) return;
    const batch = backend.db.batch();
    updateMirrored(batch, company.data.members.doc(this.removedId), { active: true });
    await batch.update(usersIn(backend.db).doc(this.removedId), { companyId: company.id }).commit();
    this.log.note("restart", this.removedId);
    this.removedId = null;
  }

  private async removeSomeone() {
    const { backend, company, memberIds } = this.site;
    this.removedId = this.random.pick(memberIds);
    this.counts.removals += 1;
    this.log.note("removal", this.removedId);
    await backend.call(company.admin, "removeMember", { memberId: this.removedId });
  }

  private async answerRequests() {
    const { backend, company } = this.site;
    const open = await company.data.requests.where("state", "==", "pending").limit(8).get();
    for (const { id: transferId } of open.docs) {
      const [operation, state] = this.random.chance(0.7)
        ? ["confirmTransfer", "applied"]
        : ["declineTransfer", "declined"];
      const outcome = await outcomeOf(
        backend.call(company.admin, operation, { transferId, reason: "No." }),
      );
      if (outcome !== "ok") throw new Error(`Answering a request ended in "${outcome}".`);
      this.log.answers.set(transferId, state);
      this.counts.answers += 1;
    }
  }
}
