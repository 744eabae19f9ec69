import { use, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useLayout } from "@/hooks/use-layout";
import { radius, spacing, TIGHT_FONT_SCALE, touch } from "@/theme";

import { BrandGradient } from "./brand-gradient";
import { GutterContext } from "./gutter-context";
import { HeroCounts, type HeroCount } from "./hero-counts";

interface HeroProps {
  title: string;
  eyebrow?: string;
  actions?: ReactNode;
  counts?: readonly HeroCount[];
}

/** Comes first in the body of a `<Screen hero>`, which carries its blue on under the status bar. */
export function Hero({ title, eyebrow, actions, counts }: HeroProps): ReactElement {
  const { isTablet, height } = useLayout();
  const gutter = use(GutterContext);

  const topRow = (
    <View style={styles.row}>
      <View style={styles.titles}>
        {!!eyebrow && (
          <Text variant="label" weight="medium" tone="inverse" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text
          role="heading"
          variant="hero"
          tone="inverse"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {isTablet && counts && (
        <HeroCounts counts={counts} style={[styles.inlineCounts, { width: counts.length * 130 }]} />
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
  if (isTablet) return <BrandGradient style={styles.card}>{topRow}</BrandGradient>;

  return (
    <View style={{ marginHorizontal: -gutter, marginTop: -gutter }}>
      <BrandGradient style={[styles.overscroll, { top: -height, height }]} />
      <BrandGradient style={styles.banner}>
        {topRow}
        {counts && <HeroCounts counts={counts} />}
      </BrandGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl, borderRadius: radius.hero },
  banner: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  // Fills the gap that opens above the hero when iOS bounces the list.
  overscroll: { position: "absolute", left: 0, right: 0 },
  row: { minHeight: touch.target, flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  inlineCounts: { maxWidth: "56%" },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
