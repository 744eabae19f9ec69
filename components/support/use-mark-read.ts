import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Side } from "@/domain/support/support";
import { useServices } from "@/hooks/use-services";
import { callOperation } from "@/services/api.service";
import { createWorker } from "@/sync/worker";

import { useSupportThread } from "./use-support-threads";

function watchAppState(onChange: () => void): () => void {
  const listener = AppState.addEventListener("change", onChange);
  return () => listener.remove();
}

/** Marks a thread read up to the message shown, but only while someone can be looking at it. */
export function useMarkRead(threadId: string, side: Side, upToMessageId: string | undefined): void {
  const { firebase } = useServices();
  const unreadCount = useSupportThread(threadId)?.[side].unreadCount ?? 0;
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  const isReading = unreadCount > 0 && isFocused && appState === "active";

  useEffect(() => {
    if (!isReading || !upToMessageId) return;
    const marker = createWorker(async () => {
      await callOperation(firebase, null, "markSupportRead", { threadId, side, upToMessageId });
      return "idle";
    });
    marker.wake();
    return marker.stop;
  }, [firebase, isReading, threadId, side, upToMessageId]);
}
