import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function JoinScreen(): ReactElement {
  return <Screen title="Join">{null}</Screen>;
}
