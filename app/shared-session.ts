import { randomUUID } from "expo-crypto";
import { Image } from "expo-image";
import { getLocales } from "expo-localization";
import { useEffect } from "react";
import { AppState } from "react-native";

import { onNetworkChange } from "@/device/network";
import { localeFor, setLocaleSource } from "@/domain/language/locale";
import type { Services } from "@/hooks/use-services";
import { readChosenLanguage } from "@/sync/preferences/chosen-language";
import { Session } from "@/sync/session";

import { keepBackgroundWorkUpdated, updateBackgroundWork } from "./background-work";
import { loadLocale } from "./use-locale";

function createSession({ firebase, media, device }: Services): Session {
  const { files, lockFolder, uploader, thumbnailCapBytes, removeSharedFiles } = device;
  return new Session({
    firebase,
    media,
    files,
    lockFolder,
    sizeOfUri: uploader.sizeOf,
    thumbnailCapBytes,
    removeSharedFiles,
    now: () => Date.now(),
    uptimeMs: () => performance.now(),
    newId: randomUUID,
  });
}

/** Starts the session, and wakes it when signal may be back. The result stops it. */
function run(session: Session, { device }: Services): () => Promise<void> {
  const stopUpdating = keepBackgroundWorkUpdated(session, device.background);
  session.start();
  const network = onNetworkChange(() => {
    session.workspace?.connection.reconnect();
    void session.workspace?.sendAll();
  });
  const appState = AppState.addEventListener("change", (state) => {
    void (state === "active" ? session.workspace?.sendAll() : session.workspace?.saveMirror());
    void updateBackgroundWork(session, device.background);
  });
  // The session deletes its own files. Photos that were looked at are in the image cache too.
  const unsubscribe = session.store.subscribe(({ status }, before) => {
    const hasLeft = status === "signedOut" || status === "noCompany";
    if (before.status === "inCompany" && hasLeft) void Image.clearDiskCache();
  });
  return () => {
    unsubscribe();
    network.remove();
    appState.remove();
    stopUpdating();
    return session.stop();
  };
}

/**
 * Two sessions on one disk would overwrite each other's files. So the app and the background task
 * share one, which runs for as long as either of them holds it.
 */
class SharedSession {
  readonly session: Session;
  private holdCount = 0;
  private stop: (() => Promise<void>) | undefined;

  constructor(private readonly services: Services) {
    this.session = createSession(services);
  }

  get isHeld(): boolean {
    return this.holdCount > 0;
  }

  hold(): void {
    this.holdCount++;
    if (this.holdCount === 1) this.stop = run(this.session, this.services);
  }

  async release(): Promise<void> {
    this.holdCount--;
    if (this.holdCount === 0) await this.stop?.();
  }
}

const sharedSessions = new WeakMap<Services, SharedSession>();

function sharedSessionOf(services: Services): SharedSession {
  const shared = sharedSessions.get(services) ?? new SharedSession(services);
  sharedSessions.set(services, shared);
  return shared;
}

/** Holds the session for as long as the app is mounted. */
export function useRunningSession(services: Services): Session {
  const shared = sharedSessionOf(services);
  useEffect(() => {
    shared.hold();
    return () => void shared.release();
  }, [shared]);
  return shared.session;
}

/** The background task. It resolves with how many items are still unsent. */
export async function sendInBackground(services: Services): Promise<number> {
  const shared = sharedSessionOf(services);
  const chosen = await readChosenLanguage(services.device.files).catch(() => null);
  // With the app closed, nothing else says which language the reminder is in.
  if (!shared.isHeld) setLocaleSource(() => localeFor(getLocales(), chosen));
  shared.hold();
  try {
    await loadLocale(services.device.files);
    return await shared.session.sendAll();
  } finally {
    // The system may end the app as soon as the task is over.
    await updateBackgroundWork(shared.session, services.device.background);
    await shared.release();
  }
}
