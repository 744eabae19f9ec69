import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function CrewScreen(): ReactElement {
  return <Screen title="Crew">{null}</Screen>;
}
