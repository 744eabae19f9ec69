import { use, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { GutterContext } from "./gutter-context";

/** Scrolls sideways on a phone. It wraps when wide, since a mouse can't swipe. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const gutter = use(GutterContext);
  const { isTablet } = useLayout();
  if (isTablet) return <View style={[styles.chips, styles.wrapped]}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  wrapped: { flexWrap: "wrap", flexShrink: 1, columnGap: 6 },
});
