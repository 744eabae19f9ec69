import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function PendingSyncScreen(): ReactElement {
  return <Screen title="Pending sync">{null}</Screen>;
}
