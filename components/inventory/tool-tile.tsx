import { memo, type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";

import { Photo } from "@/components/photos/photo";
import { ToolStatusPill } from "@/components/tool/tool-status-pill";
import { useBorrowedPhoto } from "@/components/tool/use-borrowed-photo";
import { CheckMark } from "@/components/ui/check-mark";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Holder } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import { amountAt } from "@/domain/stock/amounts";
import { describeStock } from "@/domain/stock/stock";
import { coverKeyOf, type Tool } from "@/domain/tools/tool";
import { toolNumberOf } from "@/domain/tools/tool-number";
import { colors, radius, shadows, spacing, TIGHT_FONT_SCALE } from "@/theme";

import { TILE_GAP, TILE_PHOTO_RATIO } from "./grid-layout";
import { HolderLine } from "./holder-line";
import { ListedHolderContext } from "./listed-holder-context";
import { type PickableTool, useToolPress } from "./use-tool-press";

function figureOf(tool: Tool, listed: Holder | null): string | null {
  const { stock } = tool;
  if (!stock) return toolNumberOf(tool);
  return describeStock(listed ? { ...stock, amount: amountAt(tool, listed) } : stock);
}

// The list asks for every tile again when one tool changes, which the compiler cannot see.
export const ToolTile = memo(function ToolTile(props: PickableTool): ReactElement {
  const { tool, isPicked } = props;
  const press = useToolPress(props);
  const borrowedKey = useBorrowedPhoto(tool);
  const figure = figureOf(tool, tool.stock ? use(ListedHolderContext) : null);

  return (
    <Touchable {...press} pressedScale={0.98} style={[styles.tile, isPicked && styles.picked]}>
      <Photo
        photoKey={borrowedKey ?? coverKeyOf(tool)}
        isFaded={!!borrowedKey}
        style={styles.photo}
      />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {tool.name}
        </Text>
        <HolderLine tool={tool} lines={2} />
        {!!borrowedKey && (
          <Text variant="caption" tone="muted">
            {t("Photo of the same model")}
          </Text>
        )}
      </View>
      <View style={styles.overPhoto}>
        <ToolStatusPill tool={tool} />
        <View style={styles.photoFoot}>
          {figure !== null && (
            <View style={styles.figure}>
              <Text
                variant="caption"
                weight="semibold"
                tone="inverse"
                numberOfLines={2}
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              >
                {figure}
              </Text>
            </View>
          )}
          {isPicked !== undefined && (
            <View style={styles.mark}>
              <CheckMark checked={isPicked} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    marginHorizontal: TILE_GAP / 2,
    marginBottom: TILE_GAP,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  picked: { boxShadow: `0 0 0 3px ${colors.brand}` },
  photo: {
    aspectRatio: TILE_PHOTO_RATIO,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  words: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: 10 },
  overPhoto: {
    position: "absolute",
    width: "100%",
    aspectRatio: TILE_PHOTO_RATIO,
    justifyContent: "space-between",
    padding: spacing.sm,
  },
  photoFoot: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  figure: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.scrim,
  },
  mark: { marginLeft: "auto", borderRadius: radius.pill, backgroundColor: colors.card },
});
