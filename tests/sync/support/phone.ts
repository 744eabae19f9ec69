import { randomBytes, randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import pLimit from "p-limit";

import { createEmulatorClient } from "@/dev/emulator-client";
import type { Holder } from "@/domain/holders/holder";
import { signInWithToken } from "@/services/auth.service";
import type { LockFolder } from "@/services/file-store";
import type { FirebaseClient } from "@/services/firebase";
import { loaded } from "@/stores/view-store";
import { testBackend } from "@/tests/support/backend";
import { type Link, openLink } from "@/tests/support/link";
import { aToolEntry } from "@/tests/support/queue-builders";
import { waitUntil } from "@/tests/support/stack";

import { AppRun, type KillPoint } from "./app-run";
import { Disk } from "./disk";

// Firestore logs every connection that is cut.
setLogLevel("silent");

interface Thing {
  id: string;
}

const phones = new Set<Phone>();

/** A member or project, as the holder of a tool. */
const asHolder = (holder: Thing): Holder => ({
  type: "role" in holder ? "member" : "project",
  id: holder.id,
});

/** A phone with its own disk, clock and network, running the app's real session and services. */
export class Phone {
  readonly account: FirebaseClient;
  app!: AppRun;
  clockError = 0;
  lockFolder: LockFolder = () => pLimit(1);
  /** Can change an upload's URL, delay it, or fail it. */
  beforeUpload = (url: string): string | Promise<string> => url;

  constructor(
    readonly link: Link,
    readonly disk = new Disk(),
    readonly thumbnailCapBytes = 0,
  ) {
    this.account = createEmulatorClient(link.addresses, inMemoryPersistence, randomUUID());
    phones.add(this);
  }

  get session() {
    return this.app.session;
  }

  get workspace() {
    const { workspace } = this.session;
    if (!workspace) throw new Error("This phone is not in a company.");
    return workspace;
  }

  get view() {
    return loaded(this.workspace.view.getState());
  }

  get queue() {
    return this.workspace.outbox.queue.items;
  }

  async signIn(user: Thing) {
    await signInWithToken(this.account, await testBackend().auth.createCustomToken(user.id));
  }

  async signOut() {
    await this.session.signOut();
    await this.reaches("signedOut");
  }

  start() {
    this.app = new AppRun(this);
  }

  killAt(point: KillPoint) {
    this.app.killPoint = point;
  }

  /** Kills the app, with no chance to save anything, and starts it again. */
  async restart() {
    await this.app.kill();
    this.start();
    await waitUntil("the app starts", () => this.session.store.getState().status !== "starting");
  }

  goOffline() {
    this.link.cut();
  }

  /** Restores the link and tells the app, as the radio would. */
  async goOnline() {
    this.link.restore();
    await this.session.workspace?.outbox.queue.refresh();
    void this.session.workspace?.sendAll();
  }

  takePhoto({ full = randomBytes(4000), thumbnail = randomBytes(500) } = {}) {
    const [fullUri, thumbnailUri] = [full, thumbnail].map((bytes) => this.disk.addToCache(bytes));
    return this.workspace.outbox.photos.keep({ fullUri, thumbnailUri });
  }

  /** What the Transfer form gives for these tools: one entry each, with a photo of them all. */
  async fillInTransfer(tools: Thing[], to: Thing, photoKeys?: string[]) {
    const formId = randomUUID();
    const shared = { to: asHolder(to), photoKeys: photoKeys ?? [await this.takePhoto()] };
    return tools.map((tool) => ({
      kind: "transfer" as const,
      id: `${formId}_${tool.id}`,
      toolId: tool.id,
      comment: null,
      lat: null,
      lng: null,
      ...shared,
    }));
  }

  async save(entries) {
    await this.workspace.fieldWork.saveRecords(entries);
    return entries;
  }

  async transfer(tool: Thing, to: Thing, photoKeys?: string[]) {
    const [entry] = await this.save(await this.fillInTransfer([tool], to, photoKeys));
    return entry;
  }

  async addNote(tool: Thing) {
    const id = randomUUID();
    await this.save([{ kind: "note", id, toolId: tool.id, text: "Chuck sticks." }]);
    return this.view.queuedEntries.find((entry) => entry.id === id);
  }

  useStock(tool: Thing, amount: number) {
    const change = { kind: "stock", type: "used", change: -amount };
    return this.save([{ ...change, id: randomUUID(), toolId: tool.id }]);
  }

  async addTool(fields = {}) {
    const tool = aToolEntry({ id: randomUUID(), photoKeys: [await this.takePhoto()], ...fields });
    await this.workspace.fieldWork.saveNewTool(tool);
    return tool;
  }

  async addProject(name: string) {
    const project = { id: randomUUID(), name, address: null };
    await this.workspace.fieldWork.saveNewProject(project);
    return project;
  }

  async openHistory(tool: Thing) {
    const { histories } = this.workspace;
    const stop = histories.watch(tool.id);
    await waitUntil("its transfers show", () => histories.store.getState()[tool.id]?.transfer);
    stop();
    const kinds = Object.entries(histories.store.getState()[tool.id] ?? {});
    return Object.fromEntries(kinds.map(([kind, { records }]) => [kind, records]));
  }

  async reaches(status: string) {
    await waitUntil(`the app is ${status}`, () => this.session.store.getState().status === status);
    // The screen changes first, and the disk just after.
    await setImmediate();
  }

  loaded(timeoutMs?: number) {
    const isLoaded = () => this.session.workspace?.view.getState()?.isComplete;
    return waitUntil("every tool has loaded", isLoaded, timeoutMs);
  }

  drained(timeoutMs?: number) {
    return waitUntil("the queue is empty", () => this.queue.length === 0, timeoutMs);
  }

  itemAt(stage: string) {
    const find = () => this.queue.find(({ progress }) => progress.stage === stage);
    return waitUntil(`an item is ${stage}`, find);
  }

  killed() {
    return this.app.whenKilled;
  }

  async throwAway() {
    phones.delete(this);
    const death = this.app?.kill();
    // On a link that hangs, Firestore would never shut down.
    if (this.link.hangs) this.link.cut();
    await death;
    await deleteApp(this.account.auth.app);
    this.link.close();
    this.disk.erase();
  }
}

interface PhoneOptions {
  /** Phones that are given the same disk and lock are two tabs of one browser. */
  disk?: Disk;
  lockFolder?: LockFolder;
  thumbnailCapBytes?: number;
}

/** A phone that is signed in, with the app not yet started. */
export async function newPhone(
  member: Thing,
  { disk, lockFolder, thumbnailCapBytes }: PhoneOptions = {},
) {
  const phone = new Phone(await openLink(), disk, thumbnailCapBytes);
  if (lockFolder) phone.lockFolder = lockFolder;
  await phone.signIn(member);
  return phone;
}

/** A phone with the app running, and the company loaded and on disk. */
export async function phoneOf(member: Thing, options?: PhoneOptions) {
  const phone = await newPhone(member, options);
  phone.start();
  await phone.loaded(300_000);
  await phone.workspace.saveMirror();
  return phone;
}

export async function throwAwayPhones() {
  await Promise.all([...phones].map((phone) => phone.throwAway()));
}
