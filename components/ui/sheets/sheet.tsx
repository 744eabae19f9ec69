import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { GutterContext } from "@/components/ui/layout/gutter-context";
import { Text } from "@/components/ui/text";
import { spacing } from "@/theme";

import { SheetModal } from "./sheet-modal";
import { useSheetPresence } from "./use-sheet-presence";

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** The sheet is gone, so iOS can now present a camera, a file picker or a share sheet. */
  onClosed?: () => void;
  /** It stays open meanwhile. Closing mid-way would look like a cancel, and would hide a failure. */
  loading?: boolean;
  /** Turn it off for content that brings its own list and padding. */
  scroll?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Rises from the bottom of a phone, and is a centred dialog on anything wider. */
export function Sheet({
  visible,
  title,
  onClose,
  onClosed,
  loading = false,
  scroll = true,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const present = useSheetPresence(visible, onClosed);

  // A keyboard that was already open would cover the sheet, which only hears of later ones.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  function close(): void {
    if (!loading) onClose();
  }

  if (!present) return null;
  return (
    <SheetModal label={title} visible={visible} onClose={close}>
      <GutterContext value={spacing.xl}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={4} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Dismiss" onPress={close} />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </GutterContext>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, minWidth: 0, paddingTop: 13, paddingBottom: spacing.xs },
  body: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.xl, paddingTop: 0 },
});
