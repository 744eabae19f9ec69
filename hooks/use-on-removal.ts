import { useEffect, useEffectEvent } from "react";

import { useSession } from "./use-session";

/** Runs when the server says that the user is no longer in their company. */
export function useOnRemoval(onRemoval: () => void): void {
  const { store } = useSession();
  const report = useEffectEvent(onRemoval);
  useEffect(
    () =>
      store.subscribe((state, before) => {
        if (before.status === "inCompany" && state.status === "noCompany") report();
      }),
    [store],
  );
}
