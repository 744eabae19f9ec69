import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ServiceEntryScreen(): ReactElement {
  return <Screen title="Service entry">{null}</Screen>;
}
