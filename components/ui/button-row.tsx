import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

interface ButtonRowProps {
  /**
   * Equal buttons go under each other where their labels don't fit side by side.
   * Shared by label, they stay in one row, and a much longer label gets more of it.
   */
  shares?: "equal" | "byLabel";
  children: ReactNode;
}

/** The part of the row that equal buttons divide. The rest is for the gaps and the longer labels. */
const EQUAL_PERCENT = 90;

export function ButtonRow({ shares = "equal", children }: ButtonRowProps): ReactElement {
  const minWidth = `${EQUAL_PERCENT / Children.toArray(children).length}%` as const;
  const share = shares === "equal" ? [styles.equal, { minWidth }] : styles.byLabel;
  return (
    <View style={[styles.row, shares === "equal" && styles.wrapping]}>
      {Children.map(children, (child) => child && <View style={share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: spacing.md, rowGap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
  equal: { flexGrow: 1, flexShrink: 1 },
  byLabel: { flexGrow: 1, flexShrink: 1, minWidth: "37%" },
});
