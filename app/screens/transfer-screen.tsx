import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function TransferScreen(): ReactElement {
  return <Screen title="Transfer">{null}</Screen>;
}
