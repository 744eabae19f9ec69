import { useIsFocused } from "@react-navigation/native";
import { use, useEffect, useState } from "react";

import { isUnreadable, type QueueItem, type UnreadableItem } from "@/domain/queue/queue-item";
import { useSession, useSessionState, useUser } from "@/hooks/use-session";
import { WorkspaceContext } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";
import { findLeftoverWork, type Outbox } from "@/sync/outbox/outbox";

export interface Leftover {
  item: QueueItem | UnreadableItem;
  outbox: Outbox;
}

interface LeftoverWork {
  /** Null while it is being read. */
  leftovers: readonly Leftover[] | null;
  discard: (unwanted: readonly Leftover[]) => Promise<void>;
}

function itemsIn(outboxes: Iterable<Outbox>): Leftover[] {
  return [...outboxes].flatMap((outbox) => {
    const { items, unreadable } = outbox.store.getState();
    return [...unreadable, ...items].map((item) => ({ item, outbox }));
  });
}

/** The user's unsent work for any company but the open one, such as one that removed them. */
export function useLeftoverWork(): LeftoverWork {
  const { services } = useSession();
  const state = useSessionState();
  const user = useUser();
  const userId = state.status === "connecting" ? state.userId : user?.id;
  const companyId = use(WorkspaceContext)?.owner.companyId;
  const isFocused = useIsFocused();
  const [leftovers, setLeftovers] = useState<readonly Leftover[] | null>(null);

  useEffect(() => {
    if (!userId || !isFocused) return;
    findLeftoverWork(services, userId, companyId).then(itemsIn).then(setLeftovers, logUnexpected);
  }, [services, userId, companyId, isFocused]);

  async function discard(unwanted: readonly Leftover[]): Promise<void> {
    for (const { item, outbox } of unwanted) {
      await (isUnreadable(item) ? outbox.discardUnreadable(item) : outbox.discard(item));
    }
    setLeftovers(itemsIn(new Set(leftovers?.map(({ outbox }) => outbox))));
  }

  return { leftovers, discard };
}

export function useLeftoverCount(): number {
  return useLeftoverWork().leftovers?.length ?? 0;
}
