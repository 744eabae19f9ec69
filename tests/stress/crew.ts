import { randomBytes, randomUUID } from "node:crypto";

import { NO_MENDS } from "@/domain/counts/count-items";
import { NOBODY } from "@/domain/holders/holder";
import { dayOf } from "@/domain/language/dates";
import { MAX_TOOL_PHOTOS } from "@/domain/limits";
import { NO_COORDINATES } from "@/domain/records/location";
import { checkEntries } from "@/domain/records/problem-entries";
import { answerToHandOver } from "@/domain/tools/receipt";
import type { Random } from "@/tests/support/random";
import type { Phone } from "@/tests/sync/support/phone";

import { NOBODYS_NAME } from "./amounts";
import { type Action, DUPLICATE_PLACE, type Log, ROUND_TRIP_MS } from "./log";

/** How often each is done, against the others. */
const JOBS = {
  handOver: 10,
  load: 2,
  correctHolder: 3,
  changeStock: 4,
  moveAmount: 4,
  sendForRepair: 2,
  fix: 2,
  check: 4,
  answerHandOver: 2,
  setReturnDay: 3,
  tag: 1,
  takeFirstPhoto: 1,
  addNote: 1,
  count: 2,
  addTool: 1,
  addProject: 1,
};
const JOB_LOTTERY = Object.entries(JOBS).flatMap(([job, tickets]) => Array(tickets).fill(job));

/** Few enough that two phones often add the same one. */
const NEW_PROJECT_NAMES = 25;

/** High enough that hand-overs to a duplicate place are often still queued when it is merged. */
const CHANCE_OF_A_DUPLICATE = 0.25;

/** Phones add the lots, so one lot can have several ids. */
const STOCKED_PLACES = ["Site 1", "Lot 1", "Lot 2", "Lot 3"];

/** Does a day's field work, one Save after another, and logs it. */
export class Crew {
  saveCount = 0;
  private readonly lastTouchedAt = new Map<string, number>();

  constructor(
    private readonly log: Log,
    private readonly random: Random,
  ) {}

  async doAJob(phone: Phone) {
    const { workspace } = phone.session;
    if (!workspace?.view.getState()?.isComplete) return;
    const job = this[this.random.pick(JOB_LOTTERY)](phone).catch((error) => {
      const wasRemovedMeanwhile = phone.session.workspace !== workspace;
      if (!wasRemovedMeanwhile) throw error;
    });
    await Promise.race([job, phone.killed()]);
  }

  async handOver(phone: Phone, toolCount = 1) {
    const tools = this.pickTools(phone, toolCount, (tool) => !tool.stock);
    const to = this.pickDestination(phone);
    const photos = await takePhotos(phone, tools.length > 0 ? this.random.between(1, 3) : 0);
    const label = randomUUID();
    const returnDay = this.random.pick([this.aReturnDay(), undefined]);
    const form = await phone.fillInTransfer(
      tools,
      to,
      photos.map(({ key }) => key),
    );
    await this.save(
      phone,
      form.map(({ id, toolId }) => ({
        kind: "transfer",
        id,
        toolId,
        label,
        holderName: to.name,
        returnDay,
        photos,
      })),
      () => phone.save(form.map((entry) => ({ ...entry, comment: label, backBy: returnDay }))),
    );
  }

  load(phone: Phone) {
    return this.handOver(phone, this.random.between(2, 8));
  }

  async correctHolder(phone: Phone) {
    if (phone.view.me.role !== "admin") return;
    const label = randomUUID();
    const { id, name } = this.random.pick([...phone.view.projects.values()]);
    const correction = {
      to: { type: "project", id },
      comment: label,
      photoKeys: [],
      lat: null,
      lng: null,
    };
    await this.saveOne(
      phone,
      (tool) => !tool.stock,
      { kind: "correction", label, holderName: name },
      { kind: "transfer", isCorrection: true, ...correction },
    );
  }

  changeStock(phone: Phone) {
    const amount = this.random.between(1, 20);
    const fields = this.random.pick([
      { type: "used", change: -amount },
      { type: "restocked", change: amount },
      { type: "recounted", change: 0, counted: amount },
    ]);
    const { holder, name } = this.pickStockHolder(phone);
    return this.saveOne(
      phone,
      (tool) => tool.stock,
      { kind: "stock", stockAt: name, ...fields },
      { kind: "stock", holder, ...fields },
    );
  }

  async moveAmount(phone: Phone) {
    const [tool] = this.pickTools(phone, 1, ({ stock }) => stock);
    if (!tool) return;
    const [from, to] = [this.pickStockHolder(phone), this.pickStockHolder(phone)];
    const [label, amount] = [randomUUID(), this.random.between(1, 9)];
    const photos = await takePhotos(phone, 1);
    const transfer = { kind: "transfer", id: randomUUID(), toolId: tool.id };
    const move = { from: from.name, to: to.name, amount };
    const route = { portion: { from: from.holder, amount }, to: to.holder };
    const evidence = { photoKeys: [photos[0].key], comment: label, ...NO_COORDINATES };
    await this.save(phone, [{ ...transfer, label, move, photos }], () =>
      phone.save([{ ...transfer, ...route, ...evidence }]),
    );
  }

  async check(phone: Phone) {
    const { members, people, projects } = phone.view;
    const nameOf = (id) => (members.get(id) ?? people.get(id) ?? projects.get(id))?.name;
    const [label, result] = [randomUUID(), this.random.pick(["here", "broken", "not_here"])];
    // A search of a place that is then merged into the tool's real place has no one right outcome.
    const suits = (tool) => !tool.stock && !nameOf(tool.holderId)?.startsWith(DUPLICATE_PLACE);
    const tools = this.pickTools(phone, this.random.between(1, 3), suits);
    const seen = { result, comment: label, photoKeys: [], ...NO_COORDINATES };
    const entries = checkEntries(tools, seen, randomUUID());
    await this.save(
      phone,
      entries.map(({ id, toolId }, index) => ({
        kind: "check",
        id,
        toolId,
        label,
        result,
        searchedName: nameOf(tools[index].holderId),
      })),
      () => phone.save(entries),
    );
  }

  async answerHandOver(phone: Phone) {
    const isHandedToMe = (tool) =>
      tool.holderId === phone.view.me.id && tool.lastTransfer?.asksReceipt;
    for (const tool of this.pickTools(phone, 1, isHandedToMe)) {
      const [id, result] = [randomUUID(), this.random.pick(["here", "broken", "not_here"])];
      await this.save(
        phone,
        [{ kind: "check", id, toolId: tool.id, label: id, result, isAnswer: true }],
        () => phone.save([{ ...answerToHandOver(id, tool, result), comment: id }]),
      );
    }
  }

  sendForRepair(phone: Phone) {
    return this.logRepair(phone, "repair", { setsInService: true });
  }

  fix(phone: Phone) {
    return this.logRepair(phone, "fix", { setsInService: false, outcome: "fixed" });
  }

  private logRepair(phone: Phone, kind: Action["kind"], effect: object) {
    const [label, date] = [randomUUID(), dayOf(Date.now() + phone.clockError)];
    const repair = {
      type: "repair",
      date,
      text: label,
      ...effect,
      costCents: null,
      photoKey: null,
    };
    return this.saveOne(
      phone,
      (tool) => !tool.stock,
      { kind, label },
      { kind: "service", ...repair },
    );
  }

  /** Extends the tool's loan if the phone knows of one, and else marks it as rented. */
  async setReturnDay(phone: Phone) {
    if (phone.view.me.role !== "admin") return;
    for (const { id: toolId, lastTransfer } of this.pickTools(phone, 1, (tool) => !tool.stock)) {
      const [day, loanId] = [this.aReturnDay(), lastTransfer?.loan && lastTransfer.id];
      const update = loanId
        ? { type: "loan_extended", transferId: loanId, day }
        : { type: "rented", vendor: "Valley Rentals", day };
      const ids = { kind: "returnUpdate", id: randomUUID(), toolId };
      await this.save(phone, [{ ...ids, returnDay: day, loanId }], () =>
        phone.save([{ ...ids, update }]),
      );
    }
  }

  async count(phone: Phone) {
    const { countWork, openCounts } = phone.workspace;
    const holder = { type: "member", id: phone.view.me.id } as const;
    const tools = this.pickTools(phone, this.random.between(1, 5), (tool) => !tool.stock);
    // The app may have been killed in the middle of the last one.
    await countWork.drop(holder);
    await countWork.start(holder);
    const [{ id: countId }] = openCounts.store.getState();
    const lines = tools.map(({ id }) => ({
      kind: "countLine",
      id: `${countId}-${id}`,
      toolId: id,
    }));
    await this.save(phone, lines, async () => {
      for (const tool of tools) await countWork.tick(holder, tool);
      await countWork.save(holder, NO_MENDS);
    });
  }

  /** Each tool has one sticker, which several phones may scan. */
  async tag(phone: Phone) {
    for (const { id: toolId } of this.pickTools(phone, 1, (tool) => tool.tagCode === null)) {
      const tagging = { kind: "tagging", id: randomUUID(), toolId, tagCode: `QR-${toolId}` };
      await this.save(phone, [tagging], () => phone.save([{ ...tagging, photoKey: null }]));
    }
  }

  async takeFirstPhoto(phone: Phone) {
    const taken = this.log.actions.filter(({ kind, tagCode }) => kind === "tagging" && !tagCode);
    const hasRoom = ({ id }) =>
      taken.filter(({ toolId }) => toolId === id).length < MAX_TOOL_PHOTOS;
    const [tool] = this.pickTools(phone, 1, (each) => each.photoKeys.length === 0 && hasRoom(each));
    if (!tool) return;
    const photos = await takePhotos(phone, 1);
    const tagging = { kind: "tagging", id: randomUUID(), toolId: tool.id };
    await this.save(phone, [{ ...tagging, photos }], () =>
      phone.save([{ ...tagging, tagCode: null, photoKey: photos[0].key }]),
    );
  }

  addNote(phone: Phone) {
    const label = randomUUID();
    return this.saveOne(phone, () => true, { kind: "note", label }, { kind: "note", text: label });
  }

  async addTool(phone: Phone) {
    const [id, name, photos] = [randomUUID(), this.aProjectName(), await takePhotos(phone, 1)];
    await this.save(phone, [{ kind: "newTool", id, toolId: id, holderName: name, photos }], () =>
      phone.addTool({ id, photoKeys: [photos[0].key], holder: { type: "newProject", name } }),
    );
  }

  async addProject(phone: Phone) {
    const project = { id: randomUUID(), name: this.aProjectName(), address: null };
    if ([...phone.view.projects.values()].some(({ name }) => name === project.name)) return;
    await this.save(phone, [{ kind: "newProject", id: project.id, holderName: project.name }], () =>
      phone.workspace.fieldWork.saveNewProject(project),
    );
  }

  private aReturnDay() {
    return `2040-01-${this.random.between(10, 31)}`;
  }

  private pickDestination({ view }: Phone) {
    const all = [...view.members.values(), ...view.projects.values()];
    const duplicate = all.find(({ name }) => name.startsWith(DUPLICATE_PLACE));
    return duplicate && this.random.chance(CHANCE_OF_A_DUPLICATE)
      ? duplicate
      : this.random.pick(all);
  }

  /** One of a few, so that recounts and transfers often meet at a holder. */
  private pickStockHolder(phone: Phone) {
    const places = [...phone.view.projects.values()]
      .filter(({ name }) => STOCKED_PLACES.includes(name))
      .map(({ id, name }) => ({ holder: { type: "project", id }, name }));
    return this.random.pick([{ holder: NOBODY, name: NOBODYS_NAME }, ...places]);
  }

  private aProjectName() {
    return `Lot ${this.random.between(1, NEW_PROJECT_NAMES)}`;
  }

  /** Work on one tool is kept far enough apart that clocks which were measured can tell its order. */
  private pickTools(phone: Phone, count: number, suits: (tool) => unknown) {
    const isAtRest = ({ id }) => Date.now() - (this.lastTouchedAt.get(id) ?? 0) > 2 * ROUND_TRIP_MS;
    const free = phone.view.tools.filter(suits).filter(isAtRest);
    return free.length === 0
      ? []
      : [...new Set(Array.from({ length: count }, () => this.random.pick(free)))];
  }

  private async saveOne(
    phone: Phone,
    suits: (tool) => unknown,
    action: Partial<Action>,
    entry: object,
  ) {
    for (const { id: toolId } of this.pickTools(phone, 1, suits)) {
      const ids = { id: randomUUID(), toolId };
      await this.save(phone, [{ ...action, ...ids }], () => phone.save([{ ...entry, ...ids }]));
    }
  }

  private async save(phone: Phone, planned: Partial<Action>[], tapSave: () => Promise<unknown>) {
    if (planned.length === 0) return;
    const stamp = { memberId: phone.view.me.id, at: Date.now(), wasReportedSaved: false };
    const actions = planned.map((action) => ({ photos: [], ...action, ...stamp }));
    this.log.actions.push(...actions);
    for (const { toolId } of actions) this.lastTouchedAt.set(toolId, stamp.at);

    await tapSave();
    for (const action of actions) action.wasReportedSaved = true;
    this.saveCount += 1;
  }
}

async function takePhotos(phone: Phone, count: number) {
  const photos = [];
  while (photos.length < count) {
    const photo = { full: randomBytes(4000), thumbnail: randomBytes(500) };
    photos.push({ ...photo, key: await phone.takePhoto(photo) });
  }
  return photos;
}
