import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs each time that the user comes back to the app, such as from the system's settings. */
export function useOnForeground(onForeground: () => unknown): void {
  const notify = useEffectEvent(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") notify();
    });
    return () => subscription.remove();
  }, []);
}
