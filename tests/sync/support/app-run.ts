import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import fs from "node:fs";

import { getFirestore, connectFirestoreEmulator, terminate } from "firebase/firestore";

import type { FileStore } from "@/services/file-store";
import type { FirebaseClient } from "@/services/firebase";
import type { Uploader } from "@/services/media-store";
import { createSignedUrlMediaStore } from "@/services/signed-url-media-store";
import { Session } from "@/sync/session";

import type { Phone } from "./phone";

/** The calls that leave a mark on the disk or in the bucket. */
const LASTING = ["writeText", "remove", "removeFolder", "copyIn", "download", "put"];

export interface Call {
  name: string;
  /** The path or URL that it acts on. */
  target: string;
}

export type KillPoint = (call: Call & { moment: "before" | "after" }) => boolean;

const forever = () => new Promise<never>(() => {});

/** One run of the app's own sync code. Once killed, none of its calls to the phone ever returns. */
export class AppRun {
  readonly session: Session;
  readonly calls: Call[] = [];
  killPoint: KillPoint = () => false;
  /** Set by `kill`, and resolves when the run's connections have closed. */
  death: Promise<void> | null = null;

  private readonly firebase: FirebaseClient;
  private readonly events = new EventEmitter();
  readonly whenKilled = once(this.events, "killed");

  constructor(private readonly phone: Phone) {
    const { link, disk, account } = phone;
    // Sign-in outlives a run, as it does in the keychain. Firestore's memory does not.
    const firestore = getFirestore(account.auth.app);
    connectFirestoreEmulator(firestore, link.addresses.host, link.addresses.port("firestore"));
    this.firebase = { ...account, firestore };

    this.session = new Session({
      firebase: this.firebase,
      files: this.mortal(disk.fileStore((url) => link.reroute(url))),
      media: createSignedUrlMediaStore(this.firebase, this.mortal(this.uploader())),
      thumbnailCapBytes: phone.thumbnailCapBytes,
      now: () => Date.now() + phone.clockError,
      uptimeMs: () => performance.now(),
      lockFolder: phone.lockFolder,
      sizeOfUri: this.uploader().sizeOf,
      newId: randomUUID,
    });
    this.session.start();
  }

  kill() {
    if (!this.death) {
      this.death = Promise.resolve().then(() => terminate(this.firebase.firestore));
      void this.session.stop();
      this.events.emit("killed");
    }
    return this.death;
  }

  private uploader(): Uploader {
    return {
      sizeOf: async (uri) => (fs.existsSync(uri) ? fs.statSync(uri).size : 0),
      put: async (uri, signedUrl, options) => {
        const body = fs.readFileSync(uri);
        const url = this.phone.link.reroute(await this.phone.beforeUpload(signedUrl));
        const response = await fetch(url, { method: "PUT", body, ...options });
        await response.arrayBuffer();
        return response.status;
      },
    };
  }

  private mortal<Part extends FileStore | Uploader>(part: Part): Part {
    const methods = Object.entries(part).map(([name, method]) => [
      name,
      async (...args: string[]) => {
        const call = { name, target: args[["copyIn", "download", "put"].includes(name) ? 1 : 0] };
        if (this.diesAt(call, "before")) return forever();
        this.calls.push(call);
        // A dead app hears of neither success nor failure.
        const result = method(...args);
        await Promise.allSettled([result]);
        return this.diesAt(call, "after") ? forever() : result;
      },
    ]);
    return Object.fromEntries(methods);
  }

  private diesAt(call: Call, moment: "before" | "after") {
    const isLasting = LASTING.includes(call.name);
    if (!this.death && isLasting && this.killPoint({ ...call, moment })) void this.kill();
    return this.death !== null;
  }
}
