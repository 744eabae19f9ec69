import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheets/sheet";
import type { DayProps } from "@/device/device";
import { formatDay, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { useServices } from "@/hooks/use-services";

import { Field, type FieldProps } from "./field";
import { SelectField } from "./select-field";

type DateFieldProps = DayProps & Pick<FieldProps, "error" | "ref">;

/** Picks a calendar day with the device's own picker. */
export function DateField({ error, ref, ...day }: DateFieldProps): ReactElement {
  const { datePicker } = useServices().device;
  const [openedAt] = useState(Date.now);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const close = (): void => setSheetOpen(false);

  if (datePicker.type === "input") {
    return (
      <Field label={day.label} error={error} ref={ref}>
        <datePicker.Input {...day} />
      </Field>
    );
  }

  return (
    <>
      <SelectField
        label={day.label}
        error={error}
        ref={ref}
        icon="event"
        value={formatDay(startOf(day.value), openedAt)}
        onPress={() => (datePicker.type === "dialog" ? datePicker.open(day) : setSheetOpen(true))}
      />
      {/* The sheet stays open after a change, because turning the month wheel is a change too. */}
      {datePicker.type === "calendar" && (
        <Sheet
          visible={isSheetOpen}
          title={day.label}
          onClose={close}
          footer={<Button label={t("Done")} onPress={close} />}
        >
          <datePicker.Calendar {...day} />
        </Sheet>
      )}
    </>
  );
}
