import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "@/components/ui/card";
import { AppMark } from "@/components/ui/illustrations/app-mark";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { colors, radius, spacing, TIGHT_FONT_SCALE, widths } from "@/theme";

import { BrandGradient } from "./brand-gradient";

const CARD_OVERLAP = 44;

/** With less room, as on a small phone or above a keyboard, the brand shrinks to one line. */
const ROOM_FOR_FULL_HERO = 600;

/** On a tall screen the hero grows, which brings the card down to the middle. */
const HERO_SHARE = 1 / 3;

interface AuthLayoutProps {
  title: string;
  subtitle?: ReactNode;
  /** Shown under the card. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function AuthLayout({ title, subtitle, footer, children }: AuthLayoutProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { height, isCompact } = useLayout();
  const [room, setRoom] = useState(height);
  const isShort = room < ROOM_FOR_FULL_HERO;
  const edge = isCompact ? spacing.lg : spacing.xl;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      <BrandGradient style={{ height: top }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        <BrandGradient
          style={[styles.hero, isShort ? styles.shortHero : { minHeight: room * HERO_SHARE }]}
        >
          <AppMark size={isShort ? 40 : 80} />
          <View style={styles.words}>
            <Text
              variant={isShort ? "hero" : "display"}
              tone="inverse"
              align="center"
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            >
              Toolhand
            </Text>
            {!isShort && (
              <Text weight="medium" tone="inverse" align="center">
                {t("Know who has every tool.")}
              </Text>
            )}
          </View>
        </BrandGradient>
        <View style={[styles.column, { paddingHorizontal: edge, paddingBottom: bottom + edge }]}>
          <Card style={[styles.card, { padding: edge }]}>
            <View style={styles.words}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {!!subtitle && <Text tone="muted">{subtitle}</Text>}
            </View>
            {children}
          </Card>
          {footer}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  hero: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 56,
    paddingBottom: CARD_OVERLAP + spacing.xxl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  shortHero: {
    flexDirection: "row",
    paddingTop: spacing.lg,
    paddingBottom: CARD_OVERLAP + spacing.lg,
  },
  words: { gap: spacing.xs },
  column: {
    width: "100%",
    maxWidth: widths.signIn + 2 * spacing.xl,
    alignSelf: "center",
    gap: spacing.lg,
    marginTop: -CARD_OVERLAP,
  },
  card: { gap: spacing.lg, borderRadius: radius.hero },
});
