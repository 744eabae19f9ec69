import { useEffect, useState } from "react";

import { openWorkplaceId } from "@/domain/holders/destinations";
import type { Holder } from "@/domain/holders/holder";
import { useDirectory } from "@/hooks/use-company-view";
import { useWorkspace } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";
import type { Workplaces } from "@/sync/preferences/preferences";

/**
 * The id of the project where a person is working: the one that was chosen, or until a choice is made,
 * the one in this device's last hand-over to them.
 */
export function useWorkplaceId(to: Holder | null, chosenId?: string | null): string | null {
  const { preferences } = useWorkspace();
  const directory = useDirectory();
  const [remembered, setRemembered] = useState<Workplaces>({});
  useEffect(() => {
    preferences.readWorkplaces().then(setRemembered, logUnexpected);
  }, [preferences]);

  const rememberedId = to?.id ? remembered[to.id] : null;
  return openWorkplaceId(to, chosenId === undefined ? rememberedId : chosenId, directory);
}
