import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function MemberScreen(): ReactElement {
  return <Screen title="Member">{null}</Screen>;
}
