import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ActivityScreen(): ReactElement {
  return <Screen title="Activity">{null}</Screen>;
}
