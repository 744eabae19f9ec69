import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, tones, type Tone } from "@/theme";

interface ProgressBarProps {
  value: number;
  max?: number;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  value,
  max = 1,
  label,
  tone = "blue",
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  bar: { height: "100%", borderRadius: radius.pill },
});
