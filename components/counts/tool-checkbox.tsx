import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Photo } from "@/components/photos/photo";
import { Icon } from "@/components/ui/icon";
import { RowContent } from "@/components/ui/row-content";
import { Touchable } from "@/components/ui/touchable";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { colors, radius, spacing, touch } from "@/theme";

interface ToolCheckboxProps {
  tool: Tool;
  subtitle: string;
  checked: boolean;
  onPress: () => void;
}

export function ToolCheckbox({
  tool,
  subtitle,
  checked,
  onPress,
}: ToolCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      pressedScale={0.985}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent
        leading={<Photo photoKey={coverKeyOf(tool)} size={touch.main} />}
        title={tool.name}
        subtitle={subtitle}
      />
      <Icon
        name={checked ? "check-box" : "check-box-outline-blank"}
        size={28}
        color={checked ? colors.brand : colors.control}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
});
