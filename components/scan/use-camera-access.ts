import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

export interface CameraAccess {
  /** "blocked" means that the system will not ask again. */
  state: "asking" | "granted" | "denied" | "blocked";
  ask: () => void;
}

/** Asks for the camera at once, and notices when the user has allowed it in Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, refresh] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void refresh();
    });
    return () => subscription.remove();
  }, [refresh]);

  const ask = (): void => void request();
  if (!permission) return { state: "asking", ask };
  if (permission.granted) return { state: "granted", ask };
  return { state: permission.canAskAgain ? "denied" : "blocked", ask };
}
