import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function EditToolScreen(): ReactElement {
  return <Screen title="Edit tool">{null}</Screen>;
}
