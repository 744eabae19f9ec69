import { Children, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { colors, radius, spacing, touch } from "@/theme";

import { Photo } from "./photo";

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  // A hair under a third, so that rounding never pushes the third tile onto a new line.
  const width = useLayout().isTablet ? "25%" : "33.33%";
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width }]}>{tile}</View>,
      )}
    </View>
  );
}

interface PhotoTileProps {
  photoKey: string;
  /** Counted from 1. */
  position: number;
  isCover: boolean;
  disabled: boolean;
  onView: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photoKey,
  position,
  isCover,
  disabled,
  onView,
  onRemove,
}: PhotoTileProps): ReactElement {
  return (
    <View>
      <Touchable
        aria-label={t("View photo {{position}}", { position })}
        disabled={disabled}
        onPress={onView}
      >
        <Photo photoKey={photoKey} style={styles.tile} />
        {isCover && (
          <View style={styles.cover}>
            <Text variant="caption" weight="semibold" tone="inverse">
              {t("Cover")}
            </Text>
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t("Remove photo {{position}}", { position })}
        disabled={disabled}
        onPress={onRemove}
        pressedScale={0.9}
        style={styles.remove}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={20} color={colors.textInverse} />
        </View>
      </Touchable>
    </View>
  );
}

interface AddTileProps {
  icon: IconName;
  label: string;
  loading?: boolean;
  invalid?: boolean;
  onPress: () => void;
}

export function AddTile({ icon, label, loading, invalid, onPress }: AddTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={onPress}
      style={[styles.tile, styles.add, invalid && styles.invalid]}
    >
      {loading ? (
        <ActivityIndicator color={colors.brand} aria-hidden style={styles.spinner} />
      ) : (
        <Icon name={icon} size={30} color={colors.brand} />
      )}
      <Text variant="control" color={colors.brand} align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const HALF_GAP = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: { width: "100%", aspectRatio: 1, borderRadius: radius.input },
  add: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: HALF_GAP,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.brandSoft,
    backgroundColor: colors.brandTint,
  },
  invalid: { borderColor: colors.danger },
  spinner: { height: 30 },
  remove: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.xs,
    width: touch.target,
    height: touch.target,
    alignItems: "center",
    justifyContent: "center",
  },
  removeDisc: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
  cover: {
    position: "absolute",
    left: HALF_GAP,
    bottom: HALF_GAP,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});
