import type { ReactElement } from "react";
import { type Control, Controller, useController } from "react-hook-form";

import { Card } from "@/components/ui/card";
import { DateField } from "@/components/ui/fields/date-field";
import { Dropdown } from "@/components/ui/fields/dropdown";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import type { IconName } from "@/components/ui/icon";
import {
  SERVICE_TYPE_LABELS,
  type ServiceType,
  serviceTypeSchema,
} from "@/domain/records/kinds/service-entry";
import type { ServiceFormValues, ServiceWork } from "@/domain/records/service-log";

const TYPE_ICONS: Record<ServiceType, IconName> = {
  repair: "build",
  calibration: "straighten",
  inspection: "fact-check",
  other: "handyman",
};

interface ServiceFieldsProps {
  control: Control<ServiceFormValues, unknown, ServiceWork>;
  today: string;
}

export function ServiceFields({ control, today }: ServiceFieldsProps): ReactElement {
  const type = useController({ control, name: "type" }).field;
  const setsInService = useController({ control, name: "setsInService" }).field;

  return (
    <>
      <Dropdown
        label="Type"
        options={serviceTypeSchema.options.map((value) => ({
          value,
          label: SERVICE_TYPE_LABELS[value](),
          icon: TYPE_ICONS[value],
        }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        control={control}
        name="text"
        label="What was done"
        placeholder="e.g. New brushes fitted"
        multiline
      />
      <FormTextField
        control={control}
        name="cost"
        label="Cost (optional)"
        placeholder="$0.00"
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            ref={field.ref}
            label="Date"
            value={field.value}
            onChange={field.onChange}
            latest={today}
            error={fieldState.error?.message}
          />
        )}
      />
      {type.value === "repair" && (
        <Card padding="none">
          <SwitchRow
            title="Out for repair"
            subtitle="Shows as In service until its next transfer"
            value={setsInService.value}
            onValueChange={setsInService.onChange}
          />
        </Card>
      )}
    </>
  );
}
