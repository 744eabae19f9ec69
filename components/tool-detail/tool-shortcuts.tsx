import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ProblemSheet } from "@/components/problems/problem-sheet";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { canBeReported } from "@/domain/records/problem-entries";
import type { Tool } from "@/domain/tools/tool";
import { colors, spacing, touch } from "@/theme";
import { TIGHT_FONT_SCALE } from "@/theme/typography";

/** What can be done to a tool besides handing it over. */
export function ToolShortcuts({ tool }: { tool: Tool }): ReactElement {
  const navigation = useNavigation();
  const [isReporting, setReporting] = useState(false);
  const toolId = tool.id;

  return (
    <View style={styles.row}>
      {canBeReported(tool) && (
        <Shortcut icon="warning" label={t("Report problem")} onPress={() => setReporting(true)} />
      )}
      <Shortcut
        icon="build"
        label={t("Log service")}
        onPress={() => navigation.navigate("ServiceEntry", { toolId })}
      />
      <Shortcut
        icon="edit-note"
        label={t("Add note")}
        onPress={() => navigation.navigate("Note", { toolId })}
      />
      <ProblemSheet visible={isReporting} tools={[tool]} onClose={() => setReporting(false)} />
    </View>
  );
}

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Card padding="tight" aria-label={label} onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} size={24} color={colors.brand} />
      <Text
        variant="label"
        weight="semibold"
        tone="brand"
        align="center"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: touch.main,
    paddingHorizontal: 6,
  },
});
