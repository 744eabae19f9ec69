import { NavigationContext } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";

/** Like React Navigation's `useIsFocused`, which throws outside a navigator. There this is true. */
export function useIsScreenInFront(): boolean {
  const navigation = use(NavigationContext);

  function subscribe(onChange: () => void): () => void {
    const stopFocus = navigation?.addListener("focus", onChange);
    const stopBlur = navigation?.addListener("blur", onChange);
    return () => {
      stopFocus?.();
      stopBlur?.();
    };
  }

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
