import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Makes Android's back button undo a step within the screen. With null, it leaves as usual. */
export function useBackButton(stepBack: (() => void) | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || !stepBack) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [isFocused, stepBack]);
}
