import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ProjectFormScreen(): ReactElement {
  return <Screen title="Project form">{null}</Screen>;
}
