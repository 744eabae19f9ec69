import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DateField } from "@/components/ui/fields/date-field";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { workDayField } from "@/domain/records/service-log";
import {
  nameOrCountOf,
  RETIRE_REASON_LABELS,
  type RetireReason,
  retireReasonSchema,
} from "@/domain/tools/tool";
import {
  dayReportedMissing,
  isLoss,
  lossFieldsSchema,
  type ToolChange,
} from "@/domain/tools/tool-change";
import { useCompany, useToday } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

import { ChangeSheet, type ChangeSheetProps } from "./change-sheet";

const REASON_ICONS: Record<RetireReason, IconName> = {
  worn_out: "construction",
  sold: "sell",
  lost: "location-off",
  stolen: "report",
  returned: "storefront",
};

export function RetireSheet(props: ChangeSheetProps): ReactElement {
  const { tools } = props;
  const today = useToday();
  const { timeZone } = useCompany();
  const likelyDay = dayReportedMissing(tools, timeZone) ?? today;
  const [reason, setReason] = useState<RetireReason | null>(null);
  // The day is null until one is picked, because a page can stay open past midnight.
  const lossSchema = lossFieldsSchema.extend({
    day: workDayField(today)
      .nullable()
      .transform((day) => day ?? likelyDay),
  });
  const { control, trigger, getValues, reset } = useForm({
    resolver: zodResolver(lossSchema),
    mode: "onChange",
    defaultValues: { day: null, caseNumber: "" },
  });
  const areRented = tools.every((tool) => tool.rental);
  const reasons = retireReasonSchema.options.filter((each) => each !== "returned" || areRented);
  const isMany = tools.length > 1;

  async function readChange(): Promise<ToolChange | null> {
    if (!reason) throw new AppError("invalid", t("Pick a reason first."));
    if (!isLoss(reason)) return { type: "retire", reason };
    if (!(await trigger())) return null;
    return { type: "retire", reason, loss: lossSchema.parse(getValues()) };
  }

  function emptyFields(): void {
    setReason(null);
    reset();
  }

  return (
    <ChangeSheet
      {...props}
      title={t("Retire {{name}}?", { name: nameOrCountOf(tools) })}
      message={
        isMany
          ? t("They leave the inventory and keep their history. You can restore them later.")
          : t("It leaves the inventory and keeps its history. You can restore it later.")
      }
      destructive
      confirmLabel={isMany ? t("Retire tools") : t("Retire tool")}
      readChange={readChange}
      doneMessage={(count) =>
        t("{{count}} tools retired", { count, defaultValue_one: "Tool retired" })
      }
      onReset={emptyFields}
    >
      <View role="radiogroup" aria-label={t("Reason")} style={styles.reasons}>
        {reasons.map((option) => (
          <ListRow
            key={option}
            title={RETIRE_REASON_LABELS[option]()}
            icon={REASON_ICONS[option]}
            tone="grey"
            checked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      {isLoss(reason) && (
        <>
          <Controller
            control={control}
            name="day"
            render={({ field, fieldState }) => (
              <DateField
                label={t("Day of the loss")}
                value={field.value ?? likelyDay}
                latest={today}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="caseNumber"
            label={t("Case number (optional)")}
            autoCapitalize="characters"
          />
        </>
      )}
    </ChangeSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
