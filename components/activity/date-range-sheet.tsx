import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";

import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/fields/date-field";
import { Sheet } from "@/components/ui/sheets/sheet";
import { type DayRange, dayRangeSchema } from "@/domain/activity/filter";
import { t } from "@/domain/language/words";

const ENDS = [
  { name: "from", label: () => t("First day") },
  { name: "to", label: () => t("Last day") },
] as const;

interface DateRangeSheetProps {
  visible: boolean;
  range: DayRange;
  today: string;
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  range,
  today,
  onPick,
  ...sheet
}: DateRangeSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(dayRangeSchema), values: range });
  const submit = form.handleSubmit((picked) => {
    sheet.onClose();
    onPick(picked);
  });

  return (
    <Sheet
      {...sheet}
      title={t("Pick dates")}
      footer={<Button label={t("Show these days")} onPress={() => void submit()} />}
    >
      {ENDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              ref={field.ref}
              label={label()}
              value={field.value}
              latest={today}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
