import { useEffect, useState } from "react";

import type { SupportThread } from "@/domain/support/support";
import { useServices } from "@/hooks/use-services";
import { useUser } from "@/hooks/use-session";
import { watchLatestThreads, watchThread } from "@/services/support.service";

const PAGE_SIZE = 50;

/** Undefined until the server has answered, and null if nothing has been written in it. */
export function useSupportThread(threadId: string | undefined): SupportThread | null | undefined {
  const { firebase } = useServices();
  const [heard, setHeard] = useState<{ threadId: string; thread: SupportThread | null }>();
  useEffect(() => {
    if (!threadId) return;
    return watchThread(firebase, threadId, (thread) => setHeard({ threadId, thread }));
  }, [firebase, threadId]);
  return heard?.threadId === threadId ? heard?.thread : undefined;
}

export function useUnreadReplies(): number {
  return useSupportThread(useUser()?.id)?.user.unreadCount ?? 0;
}

export interface DeskThreads {
  /** By latest message. Null until the server has answered. */
  threads: readonly SupportThread[] | null;
  showMore: () => void;
}

/** For support staff only. */
export function useDeskThreads(): DeskThreads {
  const { firebase } = useServices();
  const [count, setCount] = useState(PAGE_SIZE);
  const [threads, setThreads] = useState<readonly SupportThread[] | null>(null);
  useEffect(() => watchLatestThreads(firebase, count, setThreads), [firebase, count]);

  function showMore(): void {
    if (threads?.length === count) setCount(count + PAGE_SIZE);
  }
  return { threads, showMore };
}
