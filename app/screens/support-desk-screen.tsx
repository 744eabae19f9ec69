import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function SupportDeskScreen(): ReactElement {
  return <Screen title="Support desk">{null}</Screen>;
}
