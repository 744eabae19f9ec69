import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

interface ButtonRowProps {
  /** Sharing the width by label keeps a much longer one on a single line. */
  shares?: "equal" | "byLabel";
  children: ReactNode;
}

export function ButtonRow({ shares = "equal", children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles[shares]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  equal: { flex: 1 },
  byLabel: { flexGrow: 1, flexShrink: 1, minWidth: "37%" },
});
