import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { GutterContext } from "@/components/ui/layout/gutter-context";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

import { Overlay } from "./overlay";
import { SheetPanel } from "./sheet-panel";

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
}: SheetProps): ReactElement {
  function close(): void {
    if (!loading) onClose();
  }

  return (
    <Overlay visible={visible} label={title} onClose={close} onClosed={onClosed}>
      <SheetPanel canClose={!loading} onClose={close}>
        <GutterContext value={spacing.xl}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={4} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("Dismiss")} onPress={close} />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.body, !!footer && styles.bodyAboveFooter]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </GutterContext>
      </SheetPanel>
    </Overlay>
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
  bodyAboveFooter: { paddingBottom: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.sm },
});
