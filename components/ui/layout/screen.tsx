import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/use-layout";
import { colors, spacing, touch, type ContentWidth } from "@/theme";

import { BrandGradient } from "./brand-gradient";
import { centredColumn, ScreenColumnContext } from "./screen-column";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { ScreenScroll } from "./screen-scroll";
import { useBottomInset } from "./use-bottom-inset";

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** The body starts with a Hero. With neither this nor a title, it starts under the status bar. */
  hero?: boolean;
  /** A "list" body is a ScreenList. A "fixed" one is a bare column that doesn't scroll. */
  body?: "scroll" | "list" | "fixed";
  width?: ContentWidth;
  footer?: ReactNode;
  /** The body would leave most of a large window empty, so there the footer follows it. */
  short?: boolean;
  /** A FloatingButton. The body's end scrolls clear of it. */
  floating?: ReactNode;
  statusBar?: "dark" | "light";
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  hero = false,
  body = "scroll",
  width = "form",
  footer,
  short = false,
  floating,
  statusBar = "dark",
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const { gutter, isTablet } = useLayout();

  const hasBlueTop = hero && !isTablet;
  const isFooterPinned = !(short && isTablet);
  const column = centredColumn(width, gutter);
  const endRoom = gutter + (footer ? 0 : bottom) + (floating ? touch.main + gutter : 0);
  const isList = body === "list";
  const footerBar = footer && (
    <View style={[isFooterPinned && styles.pinnedFooter, { paddingBottom: bottom }]}>
      <View style={[styles.footerContent, column, { paddingHorizontal: gutter }]}>{footer}</View>
    </View>
  );

  return (
    // Android draws edge to edge and doesn't resize for the keyboard, so it pads as iOS does.
    // The offset lets the keyboard cover the room kept for the home bar.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      {isFocused && <StatusBar style={hasBlueTop ? "light" : statusBar} />}
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      {hero && (
        <View style={{ height: top }}>{hasBlueTop && <BrandGradient style={styles.fill} />}</View>
      )}
      <View style={[isFooterPinned ? styles.fill : styles.hug, isList && styles.footerFirst]}>
        {isList && footerBar}
        <View style={isFooterPinned ? styles.fill : styles.hug}>
          {floating}
          <ScreenColumnContext value={{ ...column, padding: gutter, paddingBottom: endRoom }}>
            {body === "scroll" && <ScreenScroll ref={scrollRef}>{children}</ScreenScroll>}
            {body === "list" && children}
            {body === "fixed" && <View style={[styles.fill, column]}>{children}</View>}
          </ScreenColumnContext>
        </View>
        {!isList && footerBar}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  hug: { flexShrink: 1 },
  // A list can be long, so the Tab key reaches its footer first. The footer still shows below it.
  footerFirst: { flexDirection: "column-reverse" },
  pinnedFooter: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
});
