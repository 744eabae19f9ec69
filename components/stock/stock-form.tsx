import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { holderIconOf } from "@/components/holders/holder-looks";
import { Button } from "@/components/ui/button";
import { SelectField } from "@/components/ui/fields/select-field";
import { TextStepper } from "@/components/ui/fields/stepper";
import { InlineError } from "@/components/ui/inline-error";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import type { Holder } from "@/domain/holders/holder";
import { formatForTyping } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import type { StockChangeType } from "@/domain/records/kinds/stock-change";
import { amountAt, balanceAt } from "@/domain/stock/amounts";
import { describeStock, type Quantity, roundAmount } from "@/domain/stock/stock";
import { likelyHolder, stockChangeFor, stockFormSchema } from "@/domain/stock/stock-form";
import type { Tool } from "@/domain/tools/tool";
import { useAction } from "@/hooks/use-action";
import { useAskBeforeClosing } from "@/hooks/use-ask-before-closing";
import { useDirectory, useHolderName, useMe } from "@/hooks/use-company-view";
import { useFieldWork } from "@/hooks/use-outbox";

import { AmountHolderSheet } from "./amount-holder-sheet";

interface StockFormProps {
  tool: Tool;
  unit: string;
  type: StockChangeType;
  onSaved: () => void;
}

export function StockForm({ tool, unit, type, onSaved }: StockFormProps): ReactElement {
  const fieldWork = useFieldWork();
  const toast = useToast();
  const me = useMe();
  const directory = useDirectory();
  const nameOf = useHolderName();
  const [id] = useState(randomUUID);
  const [holder, setHolder] = useState(() => likelyHolder(type, tool, me.id));
  const [isPicking, setPicking] = useState(false);
  const startingText = (at: Holder): string =>
    formatForTyping(type === "recounted" ? Math.max(amountAt(tool, at), 0) : 1);
  const schema = stockFormSchema(type);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: startingText(holder) },
  });
  const { field, fieldState } = useController({ control, name: "amount" });
  useAskBeforeClosing(fieldState.isDirty);

  const onRecord = balanceAt(tool, holder);
  const save = useAction(async (amount: number) => {
    await fieldWork.saveRecords([
      { kind: "stock", id, toolId: tool.id, ...stockChangeFor(type, amount, onRecord) },
    ]);
    onSaved();
    toast(t("Stock updated"));
  });
  const submit = handleSubmit(({ amount }) => save.run(amount));

  function pickHolder(next: Holder): void {
    setHolder(next);
    if (!fieldState.isDirty) reset({ amount: startingText(next) });
  }

  const typed = schema.safeParse({ amount: field.value }).data?.amount;
  const outcome = typed === undefined ? null : stockChangeFor(type, typed, onRecord);
  const left = outcome && (outcome.counted ?? roundAmount(onRecord.amount + outcome.change));

  return (
    <>
      <SelectField
        label={t("Where")}
        value={nameOf(holder)}
        icon={holderIconOf(holder, directory)}
        onPress={() => setPicking(true)}
      />
      <TextStepper
        size="large"
        text={field.value}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onSubmit={() => void submit()}
      />
      <Text tone="muted" align="center" accessibilityLiveRegion="polite">
        {describeOutcome({ amount: onRecord.amount, unit }, left)}
      </Text>
      <InlineError message={fieldState.error?.message ?? save.problem?.message} />
      <Button label={t("Save")} loading={save.isRunning} onPress={() => void submit()} />
      <AmountHolderSheet
        visible={isPicking}
        title={t("Where")}
        tool={tool}
        value={holder}
        onSelect={pickHolder}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function describeOutcome(stock: Quantity, left: number | null): string {
  const recorded = describeStock(stock);
  if (left === null || left === stock.amount) return t("{{recorded}} on record", { recorded });
  if (left < 0) return t("{{recorded}} on record. It will need a recount.", { recorded });
  if (left < stock.amount) return t("Leaves {{left}} of {{recorded}}", { left, recorded });
  return t("Makes {{left}} in all", { left });
}
