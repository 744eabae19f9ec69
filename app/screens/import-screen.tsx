import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ImportScreen(): ReactElement {
  return <Screen title="Import">{null}</Screen>;
}
