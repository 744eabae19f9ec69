import { useEffect } from "react";

import { useServices } from "./use-services";

/** Has a browser ask before a reload or a closed tab drops typed work. */
export function useAskBeforeClosing(hasUnsavedWork: boolean): void {
  const { askBeforeClosing } = useServices().device;
  useEffect(
    () => (hasUnsavedWork ? askBeforeClosing?.() : undefined),
    [hasUnsavedWork, askBeforeClosing],
  );
}
