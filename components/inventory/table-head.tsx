import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { t } from "@/domain/language/words";
import type { SortColumn, ToolSort } from "@/domain/tools/tool-sort";
import { colors, radius, spacing, touch } from "@/theme";

import type { TableColumn } from "./table-columns";

const ARROWS = { ascending: "arrow-upward", descending: "arrow-downward" } as const;

interface TableHeadProps {
  columns: readonly TableColumn[];
  sort: ToolSort | null;
  onSort: (column: SortColumn) => void;
}

export function TableHead({ columns, sort, onSort }: TableHeadProps): ReactElement {
  return (
    <View role="row" style={styles.row}>
      {columns.map(({ name, title, size }) => {
        const direction = sort?.column === name ? sort.direction : undefined;
        return (
          <View key={name} role="columnheader" aria-sort={direction} style={[styles.cell, size]}>
            <Touchable
              aria-label={t("Sort by {{title}}", { title: title() })}
              onPress={() => onSort(name)}
              style={styles.button}
            >
              <Text variant="overline" tone={direction ? "brand" : "muted"} numberOfLines={1}>
                {title()}
              </Text>
              <Icon
                name={direction ? ARROWS[direction] : "unfold-more"}
                size={16}
                color={direction ? colors.brand : colors.control}
              />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser keeps the headings in view, so rows scroll under them.
  row: {
    zIndex: 1,
    flexDirection: "row",
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 0 ${colors.divider}`,
  },
  cell: { paddingHorizontal: spacing.sm },
  button: {
    minHeight: touch.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    outlineOffset: -2,
  },
});
