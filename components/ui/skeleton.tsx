import { useEffect, type ReactElement, type ReactNode } from "react";
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { t } from "@/domain/language/words";
import { colors, radius, spacing } from "@/theme";

import { RowGroup } from "./row-group";

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = "100%", height = 14, style }: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height }, style]} />;
}

interface SkeletonGroupProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the skeletons in it together, and reads as one "Loading". */
export function SkeletonGroup({
  label = t("Loading"),
  style,
  children,
}: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      style={[style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({
  count = 4,
  label,
}: {
  count?: number;
  label?: string;
}): ReactElement {
  return (
    <SkeletonGroup label={label}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={42} height={42} style={styles.tile} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? "60%" : "45%"} />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.small, backgroundColor: colors.border },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  tile: { borderRadius: radius.input },
  lines: { flex: 1, gap: spacing.sm },
});
