import { useWindowDimensions } from "react-native";

import { breakpoints, spacing } from "@/theme";

export interface Layout {
  width: number;
  height: number;
  /** The smallest phones. */
  isCompact: boolean;
  /** A tablet or anything wider. */
  isTablet: boolean;
  /** Wide enough for the sidebar. */
  isWide: boolean;
  /** The space between a screen's edge and its content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isTablet = width >= breakpoints.tablet;
  return {
    width,
    height,
    isCompact: width < breakpoints.compact,
    isTablet,
    isWide: width >= breakpoints.sidebar,
    gutter: isTablet ? spacing.xxl : spacing.lg,
  };
}
