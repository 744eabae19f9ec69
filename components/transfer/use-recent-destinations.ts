import { useEffect, useState } from "react";

import type { Holder } from "@/domain/holders/holder";
import { useWorkspace } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";

export function useRecentDestinations(): readonly Holder[] {
  const { preferences } = useWorkspace();
  const [recent, setRecent] = useState<readonly Holder[]>([]);
  useEffect(() => {
    preferences.readRecentDestinations().then(setRecent, logUnexpected);
  }, [preferences]);
  return recent;
}
