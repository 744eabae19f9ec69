import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ReviewRow } from "@/domain/import/review-rows";
import { t } from "@/domain/language/words";
import { colors, tones, touch } from "@/theme";

import { RowMarkPill } from "./row-mark";
import type { Reviewing } from "./use-reviewing";

export interface ReviewRowProps {
  item: ReviewRow;
  reviewing: Reviewing;
}

/** A row with an error can't be ticked, and shows a mark instead. */
export function RowTick({ item: { row, skip }, reviewing }: ReviewRowProps): ReactElement {
  if (skip?.kind === "error") {
    return (
      <View style={styles.tick}>
        <Icon name="error-outline" color={colors.danger} />
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={t("Import row {{row}}", { row })}
      aria-checked={!skip}
      disabled={reviewing.isLocked}
      onPress={() => reviewing.tick([row], skip !== null)}
      style={styles.tick}
    >
      <Icon
        name={skip ? "check-box-outline-blank" : "check-box"}
        color={skip ? colors.control : colors.brand}
      />
    </Touchable>
  );
}

export function RowPill({ item: { planned, skip } }: { item: ReviewRow }): ReactElement | null {
  if (skip)
    return (
      <Pill
        label={t("Skipped", { context: "row" })}
        tone={skip.kind === "error" ? "red" : "grey"}
      />
    );
  return planned && <RowMarkPill mark={planned.mark} />;
}

/** Why a row is skipped, or which of its cells are. */
export function RowNotes({
  item,
  style,
}: {
  item: ReviewRow;
  style: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { row, planned, skip, warnings } = item;
  const firstRow = planned?.tool.row ?? row;
  if (!skip && warnings.length === 0 && firstRow === row) return null;
  return (
    <View style={style}>
      {skip && (
        <Text variant="label" tone={skip.kind === "error" ? "danger" : "muted"}>
          {skip.message}
        </Text>
      )}
      {firstRow !== row && (
        <Text variant="label" tone="muted">
          {t("One item with row {{row}}.", { row: firstRow })}
        </Text>
      )}
      {warnings.map(({ message }) => (
        <Text key={message} variant="label" color={tones.amber.text}>
          {message}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: touch.target,
    height: touch.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
