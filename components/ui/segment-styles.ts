import { StyleSheet } from "react-native";

import { colors, radius, shadows, spacing, touch } from "@/theme";

/** A few choices side by side in a grey track, with the chosen one raised. */
export const segmentStyles = StyleSheet.create({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  target: {
    flexGrow: 1,
    minHeight: touch.target,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  face: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button - spacing.xs,
  },
  chosen: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
