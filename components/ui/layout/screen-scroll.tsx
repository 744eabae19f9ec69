import { use, type ReactElement, type Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { GutterContext } from "./gutter-context";
import { ScreenColumnContext } from "./screen-column";

export function ScreenScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const column = use(ScreenColumnContext);
  const { gutter } = useLayout();
  return (
    <GutterContext value={gutter}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, column]}
        {...props}
      />
    </GutterContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
});
