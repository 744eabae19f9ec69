import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ToolDetailScreen(): ReactElement {
  return <Screen title="Tool detail">{null}</Screen>;
}
