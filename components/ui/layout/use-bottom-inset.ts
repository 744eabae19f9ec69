import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/use-layout";

/** The room that the home bar needs, unless a tab bar below the screen already gives it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInTabs && !isWide ? 0 : bottom;
}
