import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function ProjectsScreen(): ReactElement {
  return <Screen title="Projects">{null}</Screen>;
}
