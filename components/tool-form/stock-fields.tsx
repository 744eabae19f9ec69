import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { RowGroup } from "@/components/ui/row-group";
import { spacing } from "@/theme";

import { FieldRow } from "./field-row";
import type { ToolControl } from "./use-tool-form";

export function StockFields({ control }: { control: ToolControl }): ReactElement {
  const { field } = useController({ control, name: "stock.isCounted" });
  const hasAmount = Boolean(useWatch({ control, name: "original" })?.stock);

  return (
    <RowGroup>
      <SwitchRow
        title="Consumable"
        subtitle="Gets used up, like screws."
        icon="inventory-2"
        value={field.value}
        onValueChange={field.onChange}
      />
      {field.value && (
        <View style={styles.fields}>
          <FieldRow>
            {!hasAmount && (
              <FormTextField
                control={control}
                name="stock.amount"
                label="Amount"
                inputMode="decimal"
              />
            )}
            <FormTextField
              control={control}
              name="stock.unit"
              label="Unit"
              placeholder="e.g. boxes"
              hint={hasAmount ? "Change the amount with Used or Restocked." : undefined}
              autoCapitalize="none"
            />
          </FieldRow>
          <FormTextField
            control={control}
            name="stock.reorderLevel"
            label="Reorder level"
            placeholder="0"
            hint="At this amount or less, it shows as low stock."
            inputMode="decimal"
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.md, paddingVertical: spacing.lg },
});
