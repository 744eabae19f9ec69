import { useState } from "react";

import { useWorkspace } from "./use-workspace";

/** The id for what a form saves. It is made once, so a second tap on Save adds nothing. */
export function useNewId(): string {
  const { services } = useWorkspace();
  const [id] = useState(() => services.newId());
  return id;
}
