import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function InviteScreen(): ReactElement {
  return <Screen title="Invite">{null}</Screen>;
}
