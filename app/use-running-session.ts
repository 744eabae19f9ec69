import { randomUUID } from "expo-crypto";
import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { onNetworkChange } from "@/device/network";
import type { Services } from "@/hooks/use-services";
import { Session } from "@/sync/session";

function createSession({ firebase, media, device }: Services): Session {
  const { files, lockFolder, uploader, thumbnailCapBytes } = device;
  return new Session({
    firebase,
    media,
    files,
    lockFolder,
    sizeOfUri: uploader.sizeOf,
    thumbnailCapBytes,
    now: () => Date.now(),
    uptimeMs: () => performance.now(),
    newId: randomUUID,
  });
}

/** Runs the session for as long as the app is mounted, and wakes it when signal may be back. */
export function useRunningSession(services: Services): Session {
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    session.start();
    const network = onNetworkChange(() => {
      session.workspace?.connection.reconnect();
      void session.workspace?.sendAll();
    });
    const appState = AppState.addEventListener("change", (state) => {
      void (state === "active" ? session.workspace?.sendAll() : session.workspace?.saveMirror());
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
      void session.stop();
    };
  }, [session]);

  return session;
}
