import type { ReactElement } from "react";

import { Screen } from "@/components/ui/screen";

export function NoteScreen(): ReactElement {
  return <Screen title="Note">{null}</Screen>;
}
