import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { columnName, firstValueIn } from "@/domain/import/sheet";
import { t } from "@/domain/language/words";
import { useLayout } from "@/hooks/use-layout";
import { spacing } from "@/theme";

import { NewNames } from "./new-names";
import { StatusMeanings } from "./status-meanings";
import type { Reviewing } from "./use-reviewing";

const NAMES_SHOWN = 20;

function listOf(names: readonly string[]): string {
  const more = names.length - NAMES_SHOWN;
  const shown = names.slice(0, NAMES_SHOWN).join(", ");
  return more > 0 ? t("{{shown}} and {{more}} more", { shown, more }) : shown;
}

function OtherColumns({ reviewing }: { reviewing: Reviewing }): ReactElement | null {
  const { sheet, review, isLocked, setColumn } = reviewing;
  const others = [...review.columns.entries()].filter(
    ([column, field]) => (field === null || field === "extra") && firstValueIn(sheet, column),
  );
  if (others.length === 0) return null;
  return (
    <Section label={t("Other columns: tap to keep in the description, which the crew can read")}>
      <View style={styles.chips}>
        {others.map(([column, field]) => (
          <Chip
            key={column}
            label={columnName(sheet, column)}
            icon={field ? "check" : "add"}
            selected={field !== null}
            disabled={isLocked}
            onPress={() => setColumn(column, field ? null : "extra")}
          />
        ))}
      </View>
    </Section>
  );
}

/** What the import does besides adding tools, and the admin's say in it. */
export function ImportDetails({ reviewing }: { reviewing: Reviewing }): ReactElement {
  const { isWide } = useLayout();
  const { newNames, statusWords, newCategories } = reviewing.preview;
  return (
    <>
      <OtherColumns reviewing={reviewing} />
      {newNames.length + statusWords.length > 0 && (
        <View style={[styles.panels, isWide && styles.sideBySide]}>
          {newNames.length > 0 && (
            <View style={isWide && styles.half}>
              <NewNames reviewing={reviewing} />
            </View>
          )}
          {statusWords.length > 0 && (
            <View style={isWide && styles.half}>
              <StatusMeanings reviewing={reviewing} />
            </View>
          )}
        </View>
      )}
      {newCategories.length > 0 && (
        <RowGroup>
          <ListRow
            icon="category"
            tone="green"
            title={t("{{count}} new categories", {
              count: newCategories.length,
              defaultValue_one: "{{count}} new category",
            })}
            subtitle={listOf(newCategories)}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  panels: { gap: spacing.lg },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
});
