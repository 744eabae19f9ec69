import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { GutterContext } from "./gutter-context";
import { ScreenColumnContext } from "./screen-column";

/** How far past the screen FlashList draws on a phone. In a browser it would go twice as far, for a mouse wheel. */
const PHONE_DRAW_DISTANCE = 250;

type ScreenListProps<Item> = Omit<FlashListProps<Item>, "contentContainerStyle">;

/** The body of a `<Screen body="list">`. */
export function ScreenList<Item>(props: ScreenListProps<Item>): ReactElement {
  const column = use(ScreenColumnContext);
  const { gutter, isWide } = useLayout();
  return (
    <GutterContext value={gutter}>
      <FlashList
        drawDistance={isWide ? undefined : PHONE_DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Gap}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={column}
        {...props}
      />
    </GutterContext>
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
