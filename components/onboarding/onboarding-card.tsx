import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { Touchable } from "@/components/ui/touchable";
import { countDone } from "@/domain/company/onboarding";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useCompanyView } from "@/hooks/use-company-view";
import { useDeviceFlag } from "./use-device-flag";
import { useLayout } from "@/hooks/use-layout";
import { colors, radius, spacing, touch } from "@/theme";

import { StepTile } from "./step-tile";
import { useChecklist } from "./use-checklist";

/** On a shorter phone the steps would push the inventory out of sight, so they wait in the Guide. */
const LEAST_HEIGHT_FOR_STEPS = 760;

/** For an admin, until every step is done or they hide it. */
export function OnboardingCard(): ReactElement | null {
  const navigation = useNavigation();
  const toast = useToast();
  const { height, isWide } = useLayout();
  const isOffered = useCompanyView((view) => view.isComplete && isAdmin(view.me));
  const [isHidden, hide] = useDeviceFlag("checklist-hidden");
  const checklist = useChecklist();
  const doneCount = countDone(checklist);
  if (!isOffered || isHidden !== false || doneCount === checklist.length) return null;

  function dismiss(): void {
    hide();
    toast(t("The checklist stays in Settings, under Guide"), "info");
  }

  return (
    <Card padding="none">
      <View style={styles.top}>
        <Touchable
          onPress={() => navigation.navigate("Guide")}
          pressedScale={0.985}
          style={styles.title}
        >
          <Text variant="strong">{t("Get set up")}</Text>
          <View style={styles.top}>
            <Text variant="label" weight="semibold" tone="brand">
              {t("{{done}} of {{total}} done", { done: doneCount, total: checklist.length })}
            </Text>
            <Icon name="chevron-right" size={20} color={colors.brand} />
          </View>
        </Touchable>
        <IconButton icon="close" label={t("Hide checklist")} onPress={dismiss} />
      </View>
      {(isWide || height >= LEAST_HEIGHT_FOR_STEPS) && (
        <View style={styles.steps}>
          {checklist.map((item) => (
            <StepTile key={item.step} {...item} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center" },
  title: {
    flex: 1,
    minHeight: touch.target,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
  steps: { flexDirection: "row", paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
