import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { type ChatLine, chatLinesOf, type Side } from "@/domain/support/support";
import { useSession } from "@/hooks/use-session";
import { logUnexpected } from "@/sync/log";
import { SupportChat } from "@/sync/support-chat";

import { useMarkRead } from "./use-mark-read";

const PAGE_SIZE = 50;

/** Who has which thread open, and as which side. */
export interface ChatPlace {
  viewerId: string;
  threadId: string;
  side: Side;
}

export interface OpenChat {
  chat: SupportChat;
  /** Newest first. */
  lines: ChatLine[];
  hasLoaded: boolean;
  draft: string | null;
  showEarlier: () => void;
}

/** It stays with the thread that it was first given, so key its component by the thread. */
export function useSupportChat({ viewerId, threadId, side }: ChatPlace): OpenChat {
  const { services } = useSession();
  const [chat] = useState(() => new SupportChat(services, viewerId, threadId));
  const [count, setCount] = useState(PAGE_SIZE);
  const { stored, outgoing, draft } = useStore(chat.store);

  useEffect(() => void chat.load().catch(logUnexpected), [chat]);
  useEffect(() => chat.watch(count), [chat, count]);
  useMarkRead(threadId, side, stored?.[0]?.id);

  function showEarlier(): void {
    if (stored?.length === count) setCount(count + PAGE_SIZE);
  }
  const lines = chatLinesOf(stored ?? [], outgoing);
  return { chat, lines, hasLoaded: stored !== null, draft, showEarlier };
}
