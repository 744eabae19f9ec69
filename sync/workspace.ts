import type { Owner } from "@/domain/photos/photo-keys";
import { type QueueItem, thumbnailsOf } from "@/domain/queue/queue-item";
import type { CompanyServer } from "@/services/firebase";
import { type Stop, stopAll } from "@/services/listen";
import { createMirrorStore } from "@/stores/mirror-store";
import { createViewStore, type ViewStore } from "@/stores/view-store";

import { Connection } from "./connection";
import { CountWork } from "./counts/count-work";
import { OpenCounts } from "./counts/open-counts";
import { FailureCounts } from "./failure-counts";
import { FieldWork } from "./field-work";
import { KeptImport } from "./drafts/kept-import";
import { mirrorFolder } from "./folders";
import { logUnexpected } from "./log";
import { Histories } from "./mirror/histories";
import { createIntake } from "./mirror/intake";
import { MirrorFiles } from "./mirror/mirror-files";
import { type Mirroring, startMirroring } from "./mirror/mirroring";
import { keepThumbnails } from "./mirror/thumbnail-keeper";
import { Thumbnails } from "./mirror/thumbnails";
import { Outbox } from "./outbox/outbox";
import { Preferences } from "./preferences/preferences";
import { Clock } from "./sending/clock";
import { ItemSender } from "./sending/item-sender";
import { type Sending, startSending } from "./sending/sending";
import type { SyncServices } from "./sync-services";

/** One user's data in one company, on this device. It builds the parts and hands each what it needs. */
export class Workspace {
  readonly mirror = createMirrorStore();
  readonly server: CompanyServer;
  readonly connection: Connection;
  readonly outbox: Outbox;
  readonly view: ViewStore;
  readonly fieldWork: FieldWork;
  readonly openCounts: OpenCounts;
  readonly countWork: CountWork;
  readonly histories: Histories;
  readonly thumbnails: Thumbnails;
  readonly preferences: Preferences;
  readonly keptImport: KeptImport;

  private readonly clock: Clock;
  private readonly mirrorFiles: MirrorFiles;
  private readonly stops: Stop[] = [];
  private live: { mirroring: Mirroring; sending: Sending } | null = null;
  private isClosed = false;

  private constructor(
    readonly services: SyncServices,
    readonly owner: Owner,
  ) {
    this.server = { firebase: services.firebase, companyId: owner.companyId };
    this.connection = new Connection(this.server);
    this.outbox = new Outbox(services, owner);
    this.openCounts = new OpenCounts(services, owner);
    this.clock = new Clock(services, owner, this.outbox.queue, this.openCounts);
    this.view = createViewStore(this.mirror, this.outbox.store, owner);
    this.fieldWork = new FieldWork(this.outbox, this.view, this.clock);
    this.countWork = new CountWork(
      this.openCounts,
      this.outbox.queue,
      this.view,
      this.clock,
      services.newId,
    );
    this.histories = new Histories(services, owner);
    this.thumbnails = new Thumbnails(services, owner);
    this.preferences = new Preferences(services.files, owner);
    this.keptImport = new KeptImport(services.files, owner);
    this.mirrorFiles = new MirrorFiles(services, mirrorFolder(owner), this.mirror);
  }

  /** Opens from disk alone, so that a cold start never waits for the network. */
  static async open(services: SyncServices, owner: Owner): Promise<Workspace> {
    const workspace = new Workspace(services, owner);
    const { outbox, openCounts, countWork, clock, mirror, mirrorFiles, preferences, stops } =
      workspace;
    await Promise.all([
      outbox.load(),
      openCounts.load(),
      clock.load(),
      mirrorFiles.load().catch(logUnexpected),
      preferences.loadDismissed().catch(logUnexpected),
    ]);
    await outbox.tidy().catch(logUnexpected);
    await countWork.closeSaved().catch(logUnexpected);
    stops.push(mirror.subscribe(() => mirrorFiles.saveSoon()));
    return workspace;
  }

  /** Starts syncing. Call it only once Firebase says that the workspace's owner is signed in. */
  connect(): void {
    if (this.isClosed || this.live) return;
    const { server, connection, outbox, mirror, clock, histories, thumbnails, services, owner } =
      this;

    const itemSender = new ItemSender({
      server,
      outbox,
      clock,
      failures: new FailureCounts(connection.store),
      newId: services.newId,
      onJudged: (records) => histories.remember(records),
    });
    const intake = createIntake(mirror, () => outbox.pauseToGatherChanges());
    const mirroring = startMirroring(server, intake, {
      serverTime: () => clock.serverTime(),
      onSlow: () => connection.reconnect(),
      onServerWentBack: () => void itemSender.sendEverythingAgain(),
    });
    const keepResultsOf = (items: readonly QueueItem[]): Promise<void> => this.keepResultsOf(items);
    const sending = startSending({ outbox, mirror, connection, itemSender, keepResultsOf });
    const stopFetchingThumbnails = keepThumbnails(thumbnails, services.media, {
      mirror,
      queue: outbox.store,
      histories: histories.store,
      connection: connection.store,
      userId: owner.userId,
    });

    connection.start();
    this.live = { mirroring, sending };
    this.stops.push(mirroring.stop, sending.stop, stopFetchingThumbnails);
  }

  /** Tries everything now, because signal may be back. It resolves when no more can be sent for now. */
  async sendAll(): Promise<void> {
    this.connection.reconnectIfCutOff();
    this.live?.mirroring.wake();
    await this.live?.sending.sendAll();
  }

  /** Where to load a photo or thumbnail from: this phone if it is here, and else the bucket. */
  async photoUriOf(key: string): Promise<string> {
    const local = (await this.thumbnails.uriOf(key)) ?? (await this.outbox.photos.uriOf(key));
    return local ?? this.services.media.getUrl(key);
  }

  saveMirror(): Promise<void> {
    return this.mirrorFiles.flush();
  }

  /** Stops all use of the network, at once and for good. */
  disconnect(): void {
    this.isClosed = true;
    this.live = null;
    this.connection.stop();
    this.clock.close();
    this.outbox.photos.stopUploads();
    stopAll(this.stops)();
  }

  /** Once this resolves, nothing more is written to the mirror's folder. */
  async close(): Promise<void> {
    this.disconnect();
    await Promise.all([this.mirrorFiles.flush(), this.histories.close(), this.thumbnails.close()]);
  }

  /** Without this, a restart with no signal would find the work in neither the queue nor the mirror. */
  private async keepResultsOf(items: readonly QueueItem[]): Promise<void> {
    await this.saveMirror();
    for (const key of new Set(items.flatMap(thumbnailsOf))) {
      const uri = await this.outbox.photos.uriOf(key);
      if (uri) await this.thumbnails.copyIn(key, uri).catch(logUnexpected);
    }
  }
}
