import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { hasAll, type Selection, type SelectionChange } from "@/domain/tools/tool-selection";
import { spacing } from "@/theme";

import type { ToolSelection } from "./use-tool-selection";

interface GridToolbarProps {
  /** Says what the grid shows. */
  summary: string;
  tools: readonly Tool[];
  selection: ToolSelection;
  /** More controls, which make way while tools are being picked. */
  children?: ReactNode;
}

function nextStep(picked: Selection, tools: readonly Tool[]): [string, SelectionChange] {
  if (!picked) return [t("Select"), { type: "start" }];
  if (hasAll(picked, tools)) return [t("Select none"), { type: "start" }];
  return [t("Select all shown"), { type: "addAll", tools }];
}

export function GridToolbar({
  summary,
  tools,
  selection: { picked, change },
  children,
}: GridToolbarProps): ReactElement {
  const [label, step] = nextStep(picked, tools);
  return (
    <View style={styles.toolbar}>
      <Text variant="control" tone="soft" accessibilityLiveRegion="polite" style={styles.summary}>
        {picked
          ? t("{{count}} selected", { count: picked.size, defaultValue_one: "{{count}} selected" })
          : summary}
      </Text>
      <View style={styles.links}>
        {!picked && children}
        <Button label={label} variant="link" onPress={() => change(step)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Its links are tall enough for a glove, and need no more room above and below.
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.xs,
    marginVertical: -spacing.md,
  },
  links: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
});
