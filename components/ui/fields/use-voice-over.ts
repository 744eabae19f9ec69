import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Whether iOS's screen reader is on. Unlike the others, it can't reach a control inside another. */
export function useVoiceOver(): boolean {
  const [isOn, setOn] = useState(false);

  useEffect(() => {
    if (Platform.OS !== "ios") return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const listener = AccessibilityInfo.addEventListener("screenReaderChanged", setOn);
    return () => listener.remove();
  }, []);

  return isOn;
}
