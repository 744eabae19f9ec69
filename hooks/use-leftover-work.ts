import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { QueueItem } from "@/domain/queue-item";
import { findLeftoverWork, type Outbox } from "@/sync/outbox/outbox";
import { logUnexpected } from "@/sync/log";

import { useSession, useUser } from "./use-session";

export interface Leftover {
  item: QueueItem;
  outbox: Outbox;
}

interface LeftoverWork {
  /** Null while it is being read. */
  leftovers: readonly Leftover[] | null;
  discard: (unwanted: readonly Leftover[]) => Promise<void>;
}

function itemsIn(outboxes: Iterable<Outbox>): Leftover[] {
  return [...outboxes].flatMap((outbox) => outbox.queue.items.map((item) => ({ item, outbox })));
}

/** What the user had not yet sent when they were removed from their company. */
export function useLeftoverWork(): LeftoverWork {
  const { services } = useSession();
  const { id: userId, companyId } = useUser() ?? {};
  const isFocused = useIsFocused();
  const [leftovers, setLeftovers] = useState<readonly Leftover[] | null>(null);

  useEffect(() => {
    if (!userId || !isFocused) return;
    findLeftoverWork(services, userId, companyId).then(itemsIn).then(setLeftovers, logUnexpected);
  }, [services, userId, companyId, isFocused]);

  async function discard(unwanted: readonly Leftover[]): Promise<void> {
    for (const { item, outbox } of unwanted) await outbox.discard(item);
    setLeftovers(itemsIn(new Set(leftovers?.map(({ outbox }) => outbox))));
  }

  return { leftovers, discard };
}

export function useLeftoverCount(): number {
  return useLeftoverWork().leftovers?.length ?? 0;
}
