import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { RowContent } from "@/components/ui/row-content";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { REPORT_TITLES, type ReportKind, reportKindSchema } from "@/domain/reports/request";
import { useLayout } from "@/hooks/use-layout";
import { colors, radius, shadows, spacing } from "@/theme";

const LOOKS: Record<ReportKind, { icon: IconName; summary: () => string }> = {
  holders: { icon: "groups", summary: () => t("A sheet for a person or place") },
  jobs: { icon: "apartment", summary: () => t("Tool-days and repairs") },
  service: { icon: "build", summary: () => t("By tool, category or month") },
  inspections: { icon: "verified", summary: () => t("Last result and next date") },
  loss: { icon: "local-police", summary: () => t("For the police and the insurer") },
};

interface ReportCardsProps {
  current: ReportKind | null;
  onPick: (kind: ReportKind) => void;
}

export function ReportCards({ current, onPick }: ReportCardsProps): ReactElement {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const cardStyle = [styles.card, isWide && styles.third];
  return (
    <View style={[styles.cards, isWide && styles.grid]}>
      {reportKindSchema.options.map((kind) => (
        <Touchable
          key={kind}
          aria-current={kind === current}
          accessibilityState={{ selected: kind === current }}
          pressedScale={0.98}
          onPress={() => onPick(kind)}
          style={[cardStyle, kind === current && styles.current]}
        >
          <RowContent
            icon={LOOKS[kind].icon}
            title={REPORT_TITLES[kind]()}
            subtitle={LOOKS[kind].summary()}
          />
        </Touchable>
      ))}
      <Touchable
        pressedScale={0.98}
        onPress={() => navigation.navigate("Labels")}
        style={cardStyle}
      >
        <RowContent
          icon="qr-code-2"
          title={t("Labels")}
          subtitle={t("QR sheets, also blank ones")}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  third: { flexBasis: "30%", flexGrow: 1 },
  current: { borderColor: colors.brand },
});
