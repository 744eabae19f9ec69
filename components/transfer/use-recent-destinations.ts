import { useEffect, useState } from "react";

import type { Holder } from "@/domain/holders/holder";
import { useWorkspace } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";
import { readRecentDestinations } from "@/sync/recent-destinations";

export function useRecentDestinations(): readonly Holder[] {
  const workspace = useWorkspace();
  const [recent, setRecent] = useState<readonly Holder[]>([]);
  useEffect(() => {
    readRecentDestinations(workspace).then(setRecent, logUnexpected);
  }, [workspace]);
  return recent;
}
