import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function GuideScreen(): ReactElement {
  return <Screen title="Guide">{null}</Screen>;
}
