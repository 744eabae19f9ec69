import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ProjectScreen(): ReactElement {
  return <Screen title="Project">{null}</Screen>;
}
