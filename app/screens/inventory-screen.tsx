import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function InventoryScreen(): ReactElement {
  return <Screen title="Inventory">{null}</Screen>;
}
