import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function AddToolScreen(): ReactElement {
  return <Screen title="Add tool">{null}</Screen>;
}
