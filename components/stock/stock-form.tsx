import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";

import { Button } from "@/components/ui/button";
import { inputStyles } from "@/components/ui/fields/field";
import { IconButton } from "@/components/ui/icon-button";
import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import type { Holder } from "@/domain/holders/holder";
import { formatForTyping } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import type { StockChangeType } from "@/domain/records/kinds/stock-change";
import { describeStock, roundAmount, type Stock } from "@/domain/stock/stock";
import { stockChangeFor, stockFormSchema } from "@/domain/stock/stock-form";
import { useAction } from "@/hooks/use-action";
import { useAskBeforeClosing } from "@/hooks/use-ask-before-closing";
import { useFieldWork } from "@/hooks/use-outbox";
import { colors, spacing, touch, typography } from "@/theme";

interface StockFormProps {
  toolId: string;
  stock: Stock;
  holder: Holder;
  type: StockChangeType;
  onSaved: () => void;
}

export function StockForm({ toolId, stock, holder, type, onSaved }: StockFormProps): ReactElement {
  const fieldWork = useFieldWork();
  const toast = useToast();
  const [id] = useState(randomUUID);
  const schema = stockFormSchema(type);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: formatForTyping(type === "recounted" ? Math.max(stock.amount, 0) : 1),
    },
  });
  const { field, fieldState } = useController({ control, name: "amount" });
  useAskBeforeClosing(fieldState.isDirty);

  const save = useAction(async (amount: number) => {
    await fieldWork.saveRecords([
      { kind: "stock", id, toolId, ...stockChangeFor(type, amount, { ...stock, holder }) },
    ]);
    onSaved();
    toast(t("Stock updated"));
  });
  const submit = handleSubmit(({ amount }) => save.run(amount));

  const typed = schema.safeParse({ amount: field.value }).data?.amount;
  const step = (by: number): void =>
    field.onChange(formatForTyping(roundAmount(Math.max(0, (typed ?? 0) + by))));
  const outcome = typed === undefined ? null : stockChangeFor(type, typed, { ...stock, holder });
  const left = outcome && (outcome.counted ?? roundAmount(stock.amount + outcome.change));

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t("One less")}
          variant="tinted"
          size="large"
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={t("Amount")}
          aria-invalid={fieldState.invalid}
          inputMode="decimal"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => void submit()}
          style={[inputStyles.box, styles.amount, fieldState.invalid && inputStyles.invalid]}
        />
        <IconButton
          icon="add"
          label={t("One more")}
          variant="tinted"
          size="large"
          onPress={() => step(1)}
        />
      </View>
      <Text tone="muted" align="center" accessibilityLiveRegion="polite">
        {describeOutcome(stock, left)}
      </Text>
      <InlineError message={fieldState.error?.message ?? save.problem?.message} />
      <Button label={t("Save")} loading={save.isRunning} onPress={() => void submit()} />
    </>
  );
}

function describeOutcome(stock: Stock, left: number | null): string {
  const recorded = describeStock(stock);
  if (left === null || left === stock.amount) return t("{{recorded}} on record", { recorded });
  if (left < 0) return t("{{recorded}} on record. It will need a recount.", { recorded });
  if (left < stock.amount) return t("Leaves {{left}} of {{recorded}}", { left, recorded });
  return t("Makes {{left}} in all", { left });
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", gap: spacing.md, marginTop: spacing.sm },
  amount: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.main,
    textAlign: "center",
    fontFamily: typography.hero.fontFamily,
    fontSize: typography.hero.fontSize,
    color: colors.text,
  },
});
