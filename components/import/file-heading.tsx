import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { Text } from "@/components/ui/text";
import { shortened } from "@/domain/import/cells/text-cell";
import { filledCells } from "@/domain/import/header-row";
import { startReview } from "@/domain/import/review";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { PickerChip } from "./picker-chip";
import type { Reviewing } from "./use-reviewing";

const LONGEST_SAMPLE = 70;

interface FileHeadingProps {
  reviewing: Reviewing;
  onPickAnother: () => void;
}

/** The file's name, and which of its sheets and header rows is read. */
export function FileHeading({ reviewing, onPickAnother }: FileHeadingProps): ReactElement {
  const { isTablet } = useLayout();
  const { file, review, sheet, isLocked, readFrom } = reviewing;
  const table = file.tables[review.table];
  const rowOptions = (table?.rows ?? []).map((each) => ({
    value: String(each.row),
    label: t("Row {{row}}", { row: each.row }),
    subtitle: shortened(filledCells(each).join(" · "), LONGEST_SAMPLE),
  }));

  const [isAsking, setAsking] = useState(false);
  function close(): void {
    const isUntouched = JSON.stringify(review) === JSON.stringify(startReview(file, review.table));
    if (isUntouched) onPickAnother();
    else setAsking(true);
  }

  const chips = (
    <View style={styles.chips}>
      {file.tables.length > 1 && (
        <PickerChip
          subject={file.name}
          label={t("Sheet: {{name}}", { name: table?.name })}
          tone="grey"
          question={t("Which sheet has the tools?")}
          options={file.tables.map(({ name }, position) => ({
            value: String(position),
            label: name,
          }))}
          value={String(review.table)}
          disabled={isLocked}
          onSelect={(position) => Number(position) !== review.table && readFrom(Number(position))}
        />
      )}
      {rowOptions.length > 0 && (
        <PickerChip
          subject={file.name}
          label={t("Header: row {{row}}", { row: review.headerRow })}
          tone="grey"
          question={t("Which row has the headings?")}
          options={rowOptions}
          value={String(review.headerRow)}
          disabled={isLocked}
          onSelect={(row) =>
            Number(row) !== review.headerRow && readFrom(review.table, Number(row))
          }
        />
      )}
    </View>
  );

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.name}>
          <Text variant={isTablet ? "title" : "heading"} numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="label" tone="muted">
            {t("{{count}} rows", { count: sheet.rows.length, defaultValue_one: "{{count}} row" })}
          </Text>
        </View>
        {isTablet && chips}
        <IconButton
          icon="close"
          label={t("Pick another file")}
          disabled={isLocked}
          onPress={close}
        />
      </View>
      {!isTablet && chips}
      <ConfirmSheet
        visible={isAsking}
        title={t("Discard your choices for this file?")}
        confirmLabel={t("Discard")}
        destructive
        onConfirm={onPickAnother}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
