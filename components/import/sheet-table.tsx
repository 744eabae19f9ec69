import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { FIELD_LABELS } from "@/domain/import/columns";
import { changeIn } from "@/domain/import/merge/changes";
import type { ReviewRow } from "@/domain/import/review-rows";
import { columnName } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { colors, spacing, tones, touch } from "@/theme";

import { ColumnChip } from "./column-list";
import { type ReviewRowProps, RowNotes, RowPill, RowTick } from "./row-parts";
import { useFirstFew } from "./use-first-few";
import type { Reviewing } from "./use-reviewing";

/** Few enough that the new names and statuses under the table are in view. */
const ROWS_AT_FIRST = 6;
const ROWS_MEASURED = 50;
const LEAD_WIDTH = 184;
const CHARACTER_WIDTH = 8;
const CHIP_PADDING = 60;
const WIDEST_COLUMN = 220;

function widthsOf({ sheet, review }: Reviewing): number[] {
  const sample = sheet.rows.slice(0, ROWS_MEASURED);
  return review.columns.map((field, column) => {
    const label = field ? FIELD_LABELS[field]() : t("Left out");
    const longest = Math.max(0, ...sample.map(({ cells }) => cells[column]?.length ?? 0));
    const width = Math.max(
      label.length * CHARACTER_WIDTH + CHIP_PADDING,
      longest * CHARACTER_WIDTH + spacing.xl,
    );
    return Math.min(width, WIDEST_COLUMN);
  });
}

function SheetCell({ item, reviewing, column }: ReviewRowProps & { column: number }): ReactElement {
  const field = reviewing.review.columns[column];
  const change =
    field && item.cells[column] ? changeIn(field, item.planned?.changes ?? []) : undefined;
  const isMarked = Boolean(change) || item.warnings.some((warning) => warning.field === field);
  return (
    <>
      {Boolean(change?.before) && (
        <Text variant="label" tone="muted" numberOfLines={1} style={styles.before}>
          {change?.before}
        </Text>
      )}
      <Text
        variant="label"
        tone={item.skip ? "muted" : "default"}
        color={isMarked ? tones.amber.text : undefined}
        weight={isMarked ? "semibold" : undefined}
        numberOfLines={2}
        style={isMarked && styles.marked}
      >
        {item.cells[column]}
      </Text>
    </>
  );
}

/** The sheet as its spreadsheet shows it, with each column's meaning above it. */
export function SheetTable({
  rows,
  reviewing,
}: {
  rows: readonly ReviewRow[];
  reviewing: Reviewing;
}): ReactElement {
  const [shown, showMore] = useFirstFew(rows, ROWS_AT_FIRST);
  const widths = widthsOf(reviewing);

  return (
    <Card padding="none">
      <ScrollView horizontal contentContainerStyle={styles.scrolled}>
        <View role="table" aria-label={reviewing.file.name} style={styles.scrolled}>
          <View role="row" style={[styles.cells, styles.head]}>
            <View role="columnheader" style={[styles.lead, styles.leadHeading]}>
              <Text variant="caption" tone="muted">
                {t("Row")}
              </Text>
            </View>
            {widths.map((width, column) => (
              <View key={column} role="columnheader" style={[styles.cell, { width }]}>
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {columnName(reviewing.sheet, column)}
                </Text>
                <ColumnChip column={column} reviewing={reviewing} />
              </View>
            ))}
          </View>
          {shown.map((item) => (
            <View key={item.row} role="row" style={styles.row}>
              <View style={styles.cells}>
                <View role="rowheader" style={styles.lead}>
                  <RowTick item={item} reviewing={reviewing} />
                  <Text variant="caption" tone="muted" style={styles.number}>
                    {item.row}
                  </Text>
                  <View>
                    <RowPill item={item} />
                  </View>
                </View>
                {widths.map((width, column) => (
                  <View key={column} role="cell" style={[styles.cell, { width }]}>
                    <SheetCell item={item} reviewing={reviewing} column={column} />
                  </View>
                ))}
              </View>
              <View role="cell">
                <RowNotes item={item} style={styles.notes} />
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      {showMore && <View style={styles.row}>{showMore}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  scrolled: { flexGrow: 1 },
  head: { alignItems: "flex-start", paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  cells: { flexDirection: "row", alignItems: "center" },
  lead: { width: LEAD_WIDTH, flexDirection: "row", alignItems: "center" },
  leadHeading: { paddingLeft: touch.target },
  number: { minWidth: spacing.xxxl },
  cell: { alignItems: "flex-start", paddingRight: spacing.sm },
  before: { textDecorationLine: "line-through" },
  marked: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: tones.amber.fill,
  },
  notes: { paddingLeft: LEAD_WIDTH, paddingBottom: spacing.sm },
});
