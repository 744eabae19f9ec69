import { isAdmin } from "@/domain/permissions";

import { useMe } from "./use-company-view";
import { useLayout } from "./use-layout";

/** An admin at a desk opens on what is happening. Everyone else opens on the tools. */
export function useFirstTab(): "Activity" | "Inventory" {
  const me = useMe();
  const { isWide } = useLayout();
  return isWide && isAdmin(me) ? "Activity" : "Inventory";
}
