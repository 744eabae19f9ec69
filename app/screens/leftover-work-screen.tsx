import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function LeftoverWorkScreen(): ReactElement {
  return <Screen title="Leftover work">{null}</Screen>;
}
