import { type ReactElement, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { RowGroup } from "@/components/ui/row-group";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { ConfirmSheet } from "@/components/ui/sheets/confirm-sheet";
import { t } from "@/domain/language/words";
import { describeStock } from "@/domain/stock/stock";
import { useTool } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

import { FieldRow } from "./field-row";
import type { ToolControl } from "./use-tool-form";

interface StockFieldsProps {
  control: ToolControl;
  toolId: string;
}

export function StockFields({ control, toolId }: StockFieldsProps): ReactElement {
  const { field } = useController({ control, name: "stock.isCounted" });
  const comesBack = useController({ control, name: "stock.comesBack" }).field;
  const hasAmount = Boolean(useWatch({ control, name: "original" })?.stock);
  const stock = useTool(toolId)?.stock;
  const [isAsking, setAsking] = useState(false);

  function toggle(isCounted: boolean): void {
    if (!isCounted && hasAmount && stock) setAsking(true);
    else field.onChange(isCounted);
  }

  function stopCounting(): void {
    setAsking(false);
    field.onChange(false);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t("Counted item")}
          subtitle={t("Many of one thing, like screws or cords.")}
          icon="inventory-2"
          value={field.value}
          onValueChange={toggle}
        />
        {field.value && (
          <View style={styles.fields}>
            <SegmentedTabs
              options={[
                { value: "usedUp", label: t("Gets used up") },
                { value: "comesBack", label: t("Comes back") },
              ]}
              value={comesBack.value ? "comesBack" : "usedUp"}
              onChange={(choice) => comesBack.onChange(choice === "comesBack")}
            />
            <FieldRow>
              {!hasAmount && (
                <FormTextField
                  control={control}
                  name="stock.amount"
                  label={t("Amount")}
                  inputMode="decimal"
                />
              )}
              <FormTextField
                control={control}
                name="stock.unit"
                label={t("Unit")}
                placeholder={t("e.g. boxes")}
                hint={hasAmount ? t("Change the amounts on the item's page.") : undefined}
                autoCapitalize="none"
              />
            </FieldRow>
            <FormTextField
              control={control}
              name="stock.reorderLevel"
              label={t("Reorder level")}
              placeholder="0"
              hint={t("At this amount or less, it shows as low stock.")}
              inputMode="decimal"
            />
          </View>
        )}
      </RowGroup>
      {stock && (
        <ConfirmSheet
          visible={isAsking}
          title={t("Stop counting this item?")}
          message={t("Saving will erase its stock of {{amount}} and its reorder level.", {
            amount: describeStock(stock),
          })}
          destructive
          confirmLabel={t("Stop counting")}
          cancelLabel={t("Keep counting")}
          onConfirm={stopCounting}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.md, paddingVertical: spacing.lg },
});
