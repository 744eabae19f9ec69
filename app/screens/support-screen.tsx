import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function SupportScreen(): ReactElement {
  return <Screen title="Support">{null}</Screen>;
}
