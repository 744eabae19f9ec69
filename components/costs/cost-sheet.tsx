import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/fields/date-field";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { InlineError } from "@/components/ui/inline-error";
import { Sheet } from "@/components/ui/sheets/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useToast } from "@/components/ui/toast";
import { changedFields } from "@/domain/fields";
import { formatCentsForTyping } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import { workDayField } from "@/domain/records/service-log";
import { enteredCostSchema, type ToolCost } from "@/domain/tools/cost";
import type { Tool } from "@/domain/tools/tool";
import { typedCentsField } from "@/domain/typed-amount";
import { type Action, useAction } from "@/hooks/use-action";
import { useCall } from "@/hooks/use-call";
import { useCurrency, useToday } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";

import { useToolCost } from "./use-tool-cost";

const FORM_HEIGHT = 280;

interface CostSheetProps {
  visible: boolean;
  tool: Tool;
  onClose: () => void;
}

type Save = Action<[Partial<ToolCost>]>;

/** Shows an admin what a tool cost, and when and where it was bought, ready to change. */
export function CostSheet({ visible, tool, onClose }: CostSheetProps): ReactElement {
  const call = useCall();
  const toast = useToast();
  const save: Save = useAction(async (changes: Partial<ToolCost>) => {
    await call("setToolCost", { toolId: tool.id, changes });
    onClose();
    toast(t("Purchase saved"));
  });
  return (
    <Sheet
      visible={visible}
      title={t("Cost and purchase")}
      loading={save.isRunning}
      onClose={onClose}
      onClosed={save.clearProblem}
    >
      <StoredCost tool={tool} save={save} />
    </Sheet>
  );
}

function StoredCost({ tool, save }: { tool: Tool; save: Save }): ReactElement {
  const cost = useToolCost(tool.id);
  const isOffline = useConnection() === "offline";
  if (cost) return <CostForm tool={tool} cost={cost} save={save} />;
  if (isOffline) return <Text tone="soft">{t("Costs need signal. No device keeps them.")}</Text>;
  return <Skeleton height={FORM_HEIGHT} />;
}

function CostForm({ tool, cost, save }: { tool: Tool; cost: ToolCost; save: Save }): ReactElement {
  const currency = useCurrency();
  const today = useToday();
  const [asOpened] = useState(cost);
  const { costCents, supplier } = enteredCostSchema.shape;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        costCents: typedCentsField(currency).pipe(costCents),
        purchasedOn: workDayField(today).nullable(),
        supplier,
      }),
    ),
    defaultValues: {
      costCents: formatCentsForTyping(asOpened.costCents, currency),
      purchasedOn: asOpened.purchasedOn,
      supplier: asOpened.supplier ?? "",
    },
  });
  const submit = handleSubmit((typed) =>
    save.run(changedFields(enteredCostSchema, asOpened, typed)),
  );

  return (
    <>
      <Text tone="soft">{t("Only admins can see this.")}</Text>
      <FormTextField
        control={control}
        name="costCents"
        label={tool.stock ? t("Cost of one") : t("Cost")}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="supplier"
        label={t("Supplier")}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="purchasedOn"
        render={({ field: { value: day, onChange }, fieldState }) => (
          <>
            {day !== null && (
              <DateField
                label={t("Purchase date")}
                value={day}
                latest={today}
                error={fieldState.error?.message}
                onChange={onChange}
              />
            )}
            <Button
              label={day === null ? t("Add a purchase date") : t("Remove the date")}
              variant="link"
              size="medium"
              onPress={() => onChange(day === null ? today : null)}
            />
          </>
        )}
      />
      <InlineError message={save.problem?.message} />
      <Button label={t("Save")} loading={save.isRunning} onPress={() => void submit()} />
    </>
  );
}
