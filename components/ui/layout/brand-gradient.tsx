import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { colors } from "@/theme";

/** Runs left to right, so that one stacked on another shows no seam. */
export function BrandGradient(props: ViewProps): ReactElement {
  return (
    <LinearGradient
      colors={[colors.brandDeep, colors.brand]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      {...props}
    />
  );
}
