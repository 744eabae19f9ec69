import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { FIELD_LABELS } from "@/domain/import/columns";
import type { RowError } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { spacing, tones, touch } from "@/theme";

import { type ReviewRowProps, RowNotes, RowPill, RowTick } from "./row-parts";

/** A row of the sheet, where there is no room for a table. */
export function ReviewRowCard({ item, reviewing }: ReviewRowProps): ReactElement {
  const { columns } = reviewing.review;
  const rowName = t("Row {{row}}", { row: item.row });
  const name = item.planned?.tool.name ?? item.cells[columns.indexOf("name")];
  const facts = item.cells.filter(
    (_, column) => columns[column] && columns[column] !== "name" && columns[column] !== "id",
  );

  return (
    <Card padding="none">
      <View style={styles.line}>
        <RowTick item={item} reviewing={reviewing} />
        <View style={styles.words}>
          <View style={styles.title}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {name || rowName}
            </Text>
            <RowPill item={item} />
          </View>
          <Text variant="label" tone="muted" numberOfLines={4}>
            {[name && rowName, ...facts].filter(Boolean).join(" · ")}
          </Text>
          {item.planned?.changes.map(({ field, before, after }) => (
            <Text key={field} variant="label" color={tones.amber.text} numberOfLines={2}>
              {`${FIELD_LABELS[field]()}: ${before || "–"} → ${after || "–"}`}
            </Text>
          ))}
        </View>
      </View>
      <RowNotes item={item} style={styles.notes} />
    </Card>
  );
}

export function SkippedRowCard({ error }: { error: RowError }): ReactElement {
  return (
    <Card padding="none">
      <ListRow
        icon="error-outline"
        tone="red"
        title={t("Row {{row}}", { row: error.row })}
        subtitle={error.message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
  words: { flex: 1, paddingVertical: spacing.md },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  notes: { paddingLeft: touch.target, paddingRight: spacing.md, paddingBottom: spacing.md },
});
