import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useWorkspace } from "@/hooks/use-workspace";
import { logUnexpected } from "@/sync/log";
import { findOtherUnsent, type OtherUnsent } from "@/sync/outbox/other-unsent";

export type { OtherUnsent };

/** Read from disk whenever the screen comes into view. Null until it first has been. */
export function useOtherUnsent(): readonly OtherUnsent[] | null {
  const { services, owner } = useWorkspace();
  const isFocused = useIsFocused();
  const [found, setFound] = useState<readonly OtherUnsent[] | null>(null);

  useEffect(() => {
    if (isFocused) findOtherUnsent(services, owner).then(setFound, logUnexpected);
  }, [services, owner, isFocused]);

  return found;
}
