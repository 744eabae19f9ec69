import { useEffect, useState } from "react";

import { returnDestination } from "@/domain/holders/destinations";
import type { Holder } from "@/domain/holders/holder";
import { useDirectory } from "@/hooks/use-company-view";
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

export function useReturnDestination(): Holder {
  return returnDestination(useDirectory(), useRecentDestinations());
}
