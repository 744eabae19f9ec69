import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ApprovalsScreen(): ReactElement {
  return <Screen title="Approvals">{null}</Screen>;
}
