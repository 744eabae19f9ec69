import pLimit from "p-limit";

import type { LockFolder } from "@/services/file-store";

interface SharedByTabs {
  locks: Pick<LockManager, "request">;
  /** Notes who has the lock now, and gives back who had it last. */
  swapHolder: (folder: string, holderId: string) => Promise<string | undefined>;
  newId: () => string;
}

/** Tabs share one disk. So they take turns, and a tab reloads if another has had a turn since its own. */
export function lockAcrossTabs({ locks, swapHolder, newId }: SharedByTabs): LockFolder {
  return (folder, reload) => {
    const holderId = newId();
    const inOrder = pLimit(1);
    return (task) =>
      inOrder(() =>
        locks.request(folder, async () => {
          if ((await swapHolder(folder, holderId)) !== holderId) await reload();
          return task();
        }),
      );
  };
}
