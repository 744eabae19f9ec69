import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ScanScreen(): ReactElement {
  return <Screen title="Scan">{null}</Screen>;
}
