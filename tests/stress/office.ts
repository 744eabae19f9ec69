import { randomUUID } from "node:crypto";

import { GrpcStatus } from "firebase-admin/firestore";

import { updateMirrored, usersIn } from "@/functions/collections";
import { outcomeOf, times } from "@/tests/support/backend";
import { planOf, readInventory, sendPlan, undoImport } from "@/tests/support/importing";
import type { Random } from "@/tests/support/random";

import { DUPLICATE_PLACE, type Log } from "./log";

const EMULATOR_FAULTS = [GrpcStatus.UNKNOWN, GrpcStatus.CANCELLED];
const TOOLS_AN_IMPORT = 10;

/** The emulator can fail a commit while a phone's listener is being cut off. An admin would try again. */
async function insist(work, triesLeft = 3) {
  try {
    return await work();
  } catch (error) {
    if (!EMULATOR_FAULTS.includes(error.code) || triesLeft === 0) throw error;
    return insist(work, triesLeft - 1);
  }
}

/** Switches approvals on and off, answers requests, removes members, merges places and undoes imports. */
export class Office {
  readonly counts = { answers: 0, removals: 0, merges: 0, "undone imports": 0 };
  private removedId: string | null = null;
  private duplicate = null;
  private lastImport = null;

  constructor(
    private readonly site: { backend; company; memberIds: string[]; projects },
    private readonly log: Log,
    private readonly random: Random,
  ) {}

  async doSomething() {
    if (this.random.chance(0.25))
      await (this.removedId ? this.takeBackRemoved() : this.removeSomeone());
    if (this.random.chance(0.3)) await (this.duplicate ? this.merge() : this.addDuplicate());
    if (this.random.chance(0.3)) await (this.lastImport ? this.undoImport() : this.importTools());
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

  private async addDuplicate() {
    const name = `${DUPLICATE_PLACE} ${this.counts.merges}`;
    const id = randomUUID();
    this.duplicate = await insist(() => this.site.company.addProject({ id, name }));
  }

  private async merge() {
    const { id, name } = this.duplicate;
    const survivor = this.random.pick(this.site.projects);
    await this.call("mergeHolders", {
      merged: { type: "project", id },
      survivor: { type: "project", id: survivor.id },
    });
    this.log.merges.set(name, { survivorName: survivor.name, at: Date.now() });
    this.counts.merges += 1;
    this.duplicate = null;
  }

  private async importTools() {
    const { backend, company } = this.site;
    const names = times(TOOLS_AN_IMPORT, (n) => `Rake ${this.log.importedIds.size + n}`);
    const plan = planOf(["Name", ...names].join("\n"), await readInventory(company));
    const run = { id: randomUUID() };
    const outcome = await outcomeOf(insist(() => sendPlan(backend, company.admin, plan, run.id)));
    // A commit that the emulator fails may have landed, and the next try then meets its tools.
    if (!["ok", "conflict"].includes(outcome)) throw new Error(`An import ended in "${outcome}".`);
    this.lastImport = { run };
    for (const { id, name } of await company.list("tools"))
      if (names.includes(name)) this.log.importedIds.add(id);
  }

  private async undoImport() {
    const { backend, company } = this.site;
    await insist(() => undoImport(backend, company.admin, this.lastImport));
    for (const { id, undone } of await company.list("tools"))
      if (undone) this.log.undoneIds.add(id);
    this.counts["undone imports"] += 1;
    this.lastImport = null;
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
