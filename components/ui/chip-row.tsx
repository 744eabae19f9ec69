import { createContext, use, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { GutterContext } from "./layout/gutter-context";

/** Scrolls the row far enough to show a chip that ends here. */
export const RevealChipContext = createContext<((chipEnd: number) => void) | null>(null);

/** Scrolls sideways on a phone. It wraps when wide, since a mouse can't swipe. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const gutter = use(GutterContext);
  const { width, isTablet } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  function reveal(chipEnd: number): void {
    const x = chipEnd + gutter - width;
    if (x > scrolled.current) scroller.current?.scrollTo({ x });
  }

  if (isTablet) return <View style={[styles.chips, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
      style={[styles.scroller, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      <RevealChipContext value={reveal}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
  wrapped: { flexWrap: "wrap", flexShrink: 1, columnGap: 6 },
});
