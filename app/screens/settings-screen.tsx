import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
