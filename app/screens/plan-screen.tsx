import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function PlanScreen(): ReactElement {
  return <Screen title="Plan">{null}</Screen>;
}
