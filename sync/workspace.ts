import type { Owner } from "@/domain/photos/photo-keys";
import { reconnectNow } from "@/services/connection.service";
import { type Stop, stopAll } from "@/services/listen";
import { createLinkStore } from "@/stores/connection-store";
import { createMirrorStore } from "@/stores/mirror-store";
import { createViewStore, type ViewStore } from "@/stores/view-store";

import { mirrorFolder } from "./folders";
import { startLiveSync } from "./live-sync";
import { logUnexpected } from "./log";
import { Histories } from "./mirror/histories";
import { MirrorFiles } from "./mirror/mirror-files";
import { Thumbnails } from "./mirror/thumbnails";
import { Outbox } from "./outbox/outbox";
import type { SyncServices } from "./sync-services";
import type { Worker } from "./worker";

/** A link that hangs reports nothing, so this much silence counts as no signal. */
const SILENCE_MS = 8000;

/** One user's data in one company, on this device. */
export class Workspace {
  readonly mirror = createMirrorStore();
  readonly link = createLinkStore();
  readonly view: ViewStore;
  readonly outbox: Outbox;
  readonly histories: Histories;
  readonly thumbnails: Thumbnails;
  isClosed = false;

  private readonly mirrorFiles: MirrorFiles;
  private readonly stops: Stop[] = [];
  private liveSync: Worker | undefined;

  private constructor(
    readonly services: SyncServices,
    readonly owner: Owner,
  ) {
    this.outbox = new Outbox(services, owner);
    this.view = createViewStore(this.mirror, this.outbox.store, owner);
    this.histories = new Histories(services, owner);
    this.thumbnails = new Thumbnails(services, owner);
    this.mirrorFiles = new MirrorFiles(services, mirrorFolder(owner), this.mirror);
  }

  /** Opens from disk alone, so that a cold start never waits for the network. */
  static async open(services: SyncServices, owner: Owner): Promise<Workspace> {
    const workspace = new Workspace(services, owner);
    const { outbox, mirror, mirrorFiles, link, stops } = workspace;
    await Promise.all([outbox.load(), mirrorFiles.load().catch(logUnexpected)]);
    await outbox.tidy().catch(logUnexpected);

    const silence = setTimeout(() => {
      if (link.getState().connection === "connecting") link.setState({ connection: "offline" });
    }, SILENCE_MS);
    stops.push(
      () => clearTimeout(silence),
      mirror.subscribe(() => mirrorFiles.saveSoon()),
    );
    return workspace;
  }

  /** Starts syncing. Call it only once Firebase says that the workspace's owner is signed in. */
  connect(): void {
    if (!this.isClosed) this.liveSync ??= startLiveSync(this);
  }

  /** Tries everything now, and picks up work that another browser tab has queued. */
  async wake(): Promise<void> {
    await this.outbox.load().catch(logUnexpected);
    this.liveSync?.wake();
  }

  /** A connection dies with its network but says nothing, so its listeners would still count as live. */
  async wakeOnNetworkChange(): Promise<void> {
    if (this.liveSync) reconnectNow(this.services.firebase).catch(logUnexpected);
    await this.wake();
  }

  saveMirror(): Promise<void> {
    return this.mirrorFiles.flush();
  }

  /** Stops all use of the network, at once and for good. */
  disconnect(): void {
    this.isClosed = true;
    this.liveSync?.stop();
    this.liveSync = undefined;
    stopAll(this.stops)();
  }

  /** Once this resolves, nothing more is written to the mirror's folder. */
  async close(): Promise<void> {
    this.disconnect();
    await Promise.all([this.mirrorFiles.flush(), this.histories.close(), this.thumbnails.close()]);
  }
}
