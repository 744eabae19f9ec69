import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

interface UsageRowProps {
  icon: IconName;
  label: string;
  used: number;
  /** Null when there is none, and undefined while it isn't known. */
  limit: number | null | undefined;
}

function usageText(used: number, limit: UsageRowProps["limit"]): string {
  if (limit === undefined) return t("{{used}} in use", { used });
  if (limit === null) return t("{{used}} · no limit", { used });
  return t("{{used}} of {{limit}}", { used, limit });
}

export function UsageRow({ icon, label, used, limit }: UsageRowProps): ReactElement {
  const hasLimit = typeof limit === "number";
  const tone = hasLimit && used >= limit ? "amber" : "blue";
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.meter}>
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="control" tone="soft">
            {usageText(used, limit)}
          </Text>
        </View>
        {hasLimit && (
          <ProgressBar
            value={used}
            max={limit}
            tone={tone}
            label={t("{{label}} in use", { label })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  meter: { flex: 1, gap: spacing.sm },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
