import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TILE_PHOTO_RATIO } from "@/components/inventory/grid-layout";
import { Photo } from "@/components/photos/photo";
import { CheckMark } from "@/components/ui/check-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { toolTitleOf } from "@/domain/to-do/kinds/row-kind";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { colors, radius, shadows, spacing, TIGHTEST_FONT_SCALE } from "@/theme";

export const COUNT_TILE_GAP = spacing.sm;

interface CountTileProps {
  tool: Tool;
  isTicked: boolean;
  onPress: (tool: Tool) => void;
}

export function CountTile({ tool, isTicked, onPress }: CountTileProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={toolTitleOf(tool)}
      onPress={() => onPress(tool)}
      style={styles.tile}
    >
      <Photo photoKey={coverKeyOf(tool)} style={styles.photo} />
      <View style={styles.words}>
        <Text variant="control" numberOfLines={2} maxFontSizeMultiplier={TIGHTEST_FONT_SCALE}>
          {tool.name}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHTEST_FONT_SCALE}
        >
          {toolNumberOf(tool) ?? t("No tag")}
        </Text>
      </View>
      <View style={styles.mark}>
        <CheckMark checked={isTicked} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    marginHorizontal: COUNT_TILE_GAP / 2,
    marginBottom: COUNT_TILE_GAP,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  photo: {
    aspectRatio: TILE_PHOTO_RATIO,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  words: { gap: spacing.xxs, padding: spacing.sm },
  mark: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
