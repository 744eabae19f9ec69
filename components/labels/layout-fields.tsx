import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/ui/fields/form-text-field";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { labelLayoutSchema, pageCountOf } from "@/domain/labels/label-job";
import { LABEL_PAPERS, PAPER_IDS } from "@/domain/labels/label-paper";
import { t } from "@/domain/language/words";
import { spacing } from "@/theme";

import { PaperPreview } from "./paper-preview";
import type { LabelForm } from "./use-label-form";

interface LayoutFieldsProps extends Pick<LabelForm, "control"> {
  labelCount: number;
}

/** Which sheet of labels is in the printer, and where on it to start. */
export function LayoutFields({ control, labelCount }: LayoutFieldsProps): ReactElement {
  const { field: paperField } = useController({
    control,
    name: "layout.paperId",
    rules: { deps: "layout.startAt" },
  });
  const { value: paperId, onChange: pickPaper } = paperField;
  const startAt = Number(useWatch({ control, name: "layout.startAt" }));
  const layout = labelLayoutSchema.safeParse({ paperId, startAt }).data;

  return (
    <>
      <Section label={t("Label sheet")}>
        <RowGroup>
          {PAPER_IDS.map((id) => (
            <ListRow
              key={id}
              title={LABEL_PAPERS[id].name()}
              subtitle={LABEL_PAPERS[id].describe()}
              checked={id === paperId}
              onPress={() => pickPaper(id)}
            />
          ))}
        </RowGroup>
      </Section>
      <View style={styles.start}>
        <PaperPreview
          paper={LABEL_PAPERS[paperId]}
          startAt={startAt}
          labelCount={layout ? labelCount : 0}
        />
        <View style={styles.startField}>
          <FormTextField
            control={control}
            name="layout.startAt"
            label={t("Start at label")}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
          />
          {layout && labelCount > 0 && (
            <Text variant="label" tone="muted">
              {t("Takes {{count}} sheets. Print at actual size (100%).", {
                count: pageCountOf(layout, labelCount),
                defaultValue_one: "Takes {{count}} sheet. Print at actual size (100%).",
              })}
            </Text>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  start: { flexDirection: "row", gap: spacing.lg },
  startField: { flex: 1, gap: spacing.sm },
});
