import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { Pill } from "@/components/ui/pill";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { countDone } from "@/domain/company/onboarding";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

import { STEPS } from "./steps";
import { useChecklist, useStartStep } from "./use-checklist";

export function Checklist(): ReactElement {
  const checklist = useChecklist();
  const start = useStartStep();
  const doneCount = countDone(checklist);
  const isAllDone = doneCount === checklist.length;

  return (
    <RowGroup>
      <View style={styles.progress}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {isAllDone ? t("You're all set up") : t("First steps")}
          </Text>
          <Text variant="label" weight="semibold" tone="muted">
            {t("{{done}} of {{total}}", { done: doneCount, total: checklist.length })}
          </Text>
        </View>
        <ProgressBar
          value={doneCount}
          max={checklist.length}
          tone="green"
          label={t("Steps done")}
        />
      </View>
      {checklist.map(({ step, isDone }) => {
        const { icon, title, hint } = STEPS[step];
        return isDone ? (
          <ListRow
            key={step}
            icon={icon}
            tone="green"
            title={title()}
            pill={<Pill label={t("Done")} tone="green" icon="check" />}
          />
        ) : (
          <ListRow
            key={step}
            icon={icon}
            title={title()}
            subtitle={hint()}
            onPress={() => start(step)}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, padding: spacing.lg },
  words: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
