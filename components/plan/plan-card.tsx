import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { BrandGradient } from "@/components/ui/layout/brand-gradient";
import { Text } from "@/components/ui/text";
import type { CountedCompany } from "@/domain/company/company";
import { formatDate } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import type { Subscription } from "@/domain/plan/subscription";
import { colors, radius, spacing, touch } from "@/theme";

import { UsageRow } from "./usage-row";

interface PlanCardProps {
  company: CountedCompany;
  /** Null on the free plan, and on Pro until the server has answered. */
  running: Subscription | null;
  crewCount: number;
}

function termsOf(company: CountedCompany, running: Subscription | null): string {
  if (company.plan === "free") return t("For as long as you like");
  if (!running) return t("No limit on tools");
  return `${running.paidBy ? t("Renews") : t("Runs until")} ${formatDate(running.renewsAt)}`;
}

export function PlanCard({ company, running, crewCount }: PlanCardProps): ReactElement {
  const isPro = company.plan === "pro";
  return (
    <Card padding="none">
      <BrandGradient style={styles.top}>
        <View style={styles.words}>
          <Text variant="overline" tone="inverse">
            {t("Your plan")}
          </Text>
          <Text role="heading" aria-level={2} variant="display" tone="inverse">
            {isPro ? t("Pro") : t("Free")}
          </Text>
          <Text variant="control" weight="medium" tone="inverse">
            {termsOf(company, running)}
          </Text>
        </View>
        <View style={styles.emblem}>
          <Icon
            name={isPro ? "workspace-premium" : "handyman"}
            size={30}
            color={colors.textInverse}
          />
        </View>
      </BrandGradient>
      <UsageRow
        icon="handyman"
        label={t("Tools")}
        used={company.activeToolCount}
        limit={company.toolLimit}
      />
      <Divider />
      {isPro ? (
        <UsageRow icon="groups" label={t("Seats")} used={crewCount} limit={running?.seats} />
      ) : (
        <UsageRow icon="groups" label={t("Crew")} used={crewCount} limit={null} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.xl },
  words: { flex: 1, gap: spacing.xxs },
  emblem: {
    width: touch.main,
    height: touch.main,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.glassStrong,
  },
});
