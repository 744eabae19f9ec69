import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Photo } from "@/components/photos/photo";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import {
  isFigure,
  NO_VALUE,
  type OfficeReport,
  type ReportColumn,
  type ReportRow,
  type ShownCell,
  shownCellsOf,
  shownColumnsOf,
} from "@/domain/reports/report";
import { useLayout } from "@/hooks/use-layout";
import { colors, radius, spacing, TIGHTEST_FONT_SCALE, touch } from "@/theme";

const PHOTO_SIZE = 56;
const CHEVRON_SIZE = 20;

function columnStyle(column: ReportColumn, position: number): StyleProp<ViewStyle> {
  if (position === 0) return styles.nameColumn;
  return isFigure(column) ? styles.figureColumn : styles.textColumn;
}

/** The top of the table's card. A phone has no room for columns, so there each row labels its own cells. */
export function ReportHeadings({ report }: { report: OfficeReport }): ReactElement {
  const { isWide } = useLayout();
  if (!isWide) return <View style={styles.top} />;
  const [name, ...others] = shownColumnsOf(report).map((column, position) => (
    <View key={column.heading} style={columnStyle(column, position)}>
      <Text variant="overline" tone="muted" align={isFigure(column) ? "right" : "left"}>
        {column.heading}
      </Text>
    </View>
  ));
  return (
    <View aria-hidden style={[styles.top, styles.row, styles.across]}>
      {report.hasPhotos && <View style={styles.photo} />}
      {name}
      {report.columns.some(({ isCharted }) => isCharted) && <View style={styles.barColumn} />}
      {others}
      <View style={styles.chevron} />
    </View>
  );
}

interface ReportLineProps {
  report: OfficeReport;
  row: ReportRow;
  /** From 0 to 1. Null in a report with no chart. */
  bar: number | null;
  onOpen?: () => void;
}

export function ReportLine({ report, row, bar, onOpen }: ReportLineProps): ReactElement {
  const { isWide } = useLayout();
  const isTotal = row === report.total;
  const hasChart = bar !== null;
  // A phone leaves out empty cells, but for the figures under a bar, which line up from row to row.
  const cells = shownCellsOf(row, report).filter(
    ({ text }) => isWide || hasChart || (text && text !== NO_VALUE),
  );
  const [name, ...others] = cells.map((cell, position) => (
    <CellText
      key={position}
      cell={cell}
      position={position}
      isTotal={isTotal}
      isUnderBar={hasChart}
    />
  ));
  const photo = report.hasPhotos && (isWide || !isTotal) && (
    <View style={styles.photo}>
      {!isTotal && <Photo photoKey={row.photoKey ?? null} size={PHOTO_SIZE} />}
    </View>
  );
  const filled = !!bar && <View style={[styles.bar, { width: `${bar * 100}%` }]} />;
  const chevron = (
    <View style={styles.chevron}>
      {onOpen && <Icon name="chevron-right" size={CHEVRON_SIZE} color={colors.control} />}
    </View>
  );

  const content = isWide ? (
    <View style={styles.across}>
      {photo}
      {name}
      {bar !== null && <View style={styles.barColumn}>{filled}</View>}
      {others}
      {chevron}
    </View>
  ) : (
    <>
      <View style={styles.across}>
        {photo}
        {name}
        {chevron}
      </View>
      {filled}
      <View style={styles.labelledCells}>{others}</View>
    </>
  );

  const spoken = cells
    .filter(({ text }) => text)
    .flatMap(({ column, text, linesBelow }, position) => [
      position === 0 ? text : `${column.heading} ${text}`,
      ...linesBelow,
    ])
    .join(", ");
  const style = [styles.row, (isWide || row !== report.rows[0]) && styles.ruled];
  if (!onOpen)
    return (
      <View accessible aria-label={spoken} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable aria-label={spoken} pressedScale={0.99} onPress={onOpen} style={style}>
      {content}
    </Touchable>
  );
}

interface CellTextProps {
  cell: ShownCell;
  position: number;
  isTotal: boolean;
  isUnderBar: boolean;
}

function CellText({ cell, position, isTotal, isUnderBar }: CellTextProps): ReactElement {
  const { isWide } = useLayout();
  const { column, text, linesBelow, isWarning } = cell;
  const isLabelled = !isWide && position > 0;
  const align = isWide && isFigure(column) ? "right" : "left";
  const labelledStyle = isUnderBar ? styles.labelledFigure : styles.labelledText;
  return (
    <View style={isLabelled ? labelledStyle : columnStyle(column, position)}>
      {isLabelled && (
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={TIGHTEST_FONT_SCALE}>
          {column.heading}
        </Text>
      )}
      <Text
        variant="control"
        weight={position === 0 || isTotal || isWarning ? "semibold" : "regular"}
        tone={isWarning ? "danger" : "default"}
        align={align}
      >
        {text}
      </Text>
      {linesBelow.length > 0 && (
        <Text variant="label" tone="muted" align={align}>
          {linesBelow.join("\n")}
        </Text>
      )}
    </View>
  );
}

/** The total, the bottom of the table's card, and how the report was worked out. */
export function ReportEnd({
  report,
  hasBars,
}: {
  report: OfficeReport;
  hasBars: boolean;
}): ReactElement {
  return (
    <>
      {report.total && <ReportLine report={report} row={report.total} bar={hasBars ? 0 : null} />}
      <View style={styles.bottom} />
      <Text variant="label" tone="muted" style={styles.note}>
        {report.note}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    minHeight: radius.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  bottom: {
    height: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  row: {
    minHeight: touch.target,
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  across: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  photo: { width: PHOTO_SIZE },
  chevron: { width: CHEVRON_SIZE },
  nameColumn: { flex: 1.5 },
  textColumn: { flex: 1 },
  figureColumn: { width: 120 },
  barColumn: { flex: 2.2 },
  bar: { height: 14, minWidth: 4, borderRadius: 4, backgroundColor: colors.brand },
  labelledCells: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  labelledText: { flexBasis: "45%", flexGrow: 1 },
  labelledFigure: { flexBasis: "30%", flexGrow: 1 },
  note: { padding: spacing.md },
});
