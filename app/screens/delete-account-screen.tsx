import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function DeleteAccountScreen(): ReactElement {
  return <Screen title="Delete account">{null}</Screen>;
}
