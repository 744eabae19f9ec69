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

export function ButtonRow({ shares = "equal", children }: ButtonRowProps): ReactElement {
  const isPair = Children.toArray(children).length === 2;
  const share = shares === "equal" ? [styles.equal, isPair && styles.half] : styles.byLabel;
  return (
    <View style={[styles.row, shares === "equal" && styles.wrapping]}>
      {Children.map(children, (child) => child && <View style={share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.md, rowGap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
  equal: { flexGrow: 1, flexShrink: 1 },
  half: { minWidth: "45%" },
  byLabel: { flexGrow: 1, flexShrink: 1, minWidth: "37%" },
});
