import { useState } from "react";

import { isAdmin } from "@/domain/company/permissions";
import { useCompanyView, useMe } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";
import { useLayout } from "@/hooks/use-layout";

type FirstTab = "Activity" | "Inventory";

/**
 * An admin at a desk opens on Activity if the company has tools. Everyone else opens on Inventory.
 * It is null while a first load has yet to show whether there are any.
 */
export function useFirstTab(): FirstTab | null {
  const me = useMe();
  const { isWide } = useLayout();
  const hasTools = useCompanyView((view) => view.tools.length > 0);
  const isComplete = useCompanyView((view) => view.isComplete);
  const isOffline = useConnection() === "offline";

  function choose(): FirstTab | null {
    if (!isWide || !isAdmin(me)) return "Inventory";
    if (hasTools) return "Activity";
    return isComplete || isOffline ? "Inventory" : null;
  }

  const [chosen, setChosen] = useState(choose);
  if (chosen === null && choose() !== null) setChosen(choose());
  return chosen;
}
