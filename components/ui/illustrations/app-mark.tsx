import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { colors } from "@/theme";

/** A fist around a wrench. `assets/mark.svg` holds the same drawing for the app's icons. */
export function AppMark({ size = 80 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.accent} />
        <G fill={colors.text} transform="translate(-1 1) rotate(30 50 50)">
          <Path d="M44 12v12l6 4 6-4V12a16 16 0 0 1 1 29v3H43v-3a16 16 0 0 1 1-29z" />
          <Rect x={40} y={46.5} width={28} height={8} rx={4} />
          <Rect x={40} y={56.5} width={28} height={8} rx={4} />
          <Rect x={40} y={66.5} width={25} height={8} rx={4} />
          <Path d="M37.5 44v30.5a10 10 0 0 1-9-10V44a4.5 4.5 0 0 1 9 0zM43 77h14v5a7 7 0 0 1-14 0z" />
        </G>
      </Svg>
    </View>
  );
}
