import { useEffect, useState } from "react";

import type { Holder } from "@/domain/holder";
import { readRecentDestinations } from "@/sync/recent-destinations";
import { logUnexpected } from "@/sync/log";

import { useWorkspace } from "./use-workspace";

export function useRecentDestinations(): readonly Holder[] {
  const workspace = useWorkspace();
  const [recent, setRecent] = useState<readonly Holder[]>([]);
  useEffect(() => {
    readRecentDestinations(workspace).then(setRecent, logUnexpected);
  }, [workspace]);
  return recent;
}
