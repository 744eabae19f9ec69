import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks a message as it appears. Phones don't do that for `role="alert"`, as browsers do. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
