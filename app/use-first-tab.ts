import { isAdmin } from "@/domain/company/permissions";
import { useCompanyView, useMe } from "@/hooks/use-company-view";
import { useLayout } from "@/hooks/use-layout";

/** An admin at a desk opens on what is happening, once there are tools. Everyone else opens on those. */
export function useFirstTab(): "Activity" | "Inventory" {
  const me = useMe();
  const { isWide } = useLayout();
  const hasTools = useCompanyView((view) => view.company.activeToolCount > 0);
  return isWide && isAdmin(me) && hasTools ? "Activity" : "Inventory";
}
