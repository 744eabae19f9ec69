import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { RowContent } from "@/components/ui/row-content";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { isRetailBarcode } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import { CODE_FIELDS, CODE_LABELS, type CodeField } from "@/domain/tools/codes";
import { spacing } from "@/theme";

import { retailBarcodeHint } from "./code-input";
import type { ToolForm } from "./use-tool-form";

interface ScannedCodeCardProps extends Pick<ToolForm, "form"> {
  field: CodeField;
}

/** A scan can't tell which kind of code it read, so the user says. */
export function ScannedCodeCard({ field, form }: ScannedCodeCardProps): ReactElement {
  const code = useWatch({ control: form.control })[field] ?? "";

  /** The two fields trade places, so a code typed into the other one isn't lost. */
  function moveTo(other: CodeField): void {
    form.setValue(field, form.getValues(other), { shouldDirty: true, shouldValidate: true });
    form.setValue(other, code, { shouldDirty: true, shouldValidate: true });
    form.setValue("scannedField", other);
  }

  return (
    <Card padding="tight">
      <View style={styles.row}>
        <RowContent
          icon="qr-code-scanner"
          title={code || t("No code")}
          subtitle={isRetailBarcode(code) ? retailBarcodeHint() : t("Save the scanned code as")}
        />
      </View>
      <SegmentedTabs
        options={CODE_FIELDS.map((value) => ({ value, label: CODE_LABELS[value]() }))}
        value={field}
        onChange={moveTo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
