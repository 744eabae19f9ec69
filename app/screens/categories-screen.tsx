import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function CategoriesScreen(): ReactElement {
  return <Screen title="Categories">{null}</Screen>;
}
