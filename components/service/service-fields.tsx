import type { ReactElement } from "react";
import { type Control, Controller, useController } from "react-hook-form";

import { Card } from "@/components/ui/card";
import { DateField } from "@/components/ui/fields/date-field";
import { Dropdown } from "@/components/ui/fields/dropdown";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import type { IconName } from "@/components/ui/icon";
import { formatCents } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import {
  SERVICE_TYPE_LABELS,
  type ServiceType,
  serviceTypeSchema,
} from "@/domain/records/kinds/service-entry";
import type { ServiceFormValues, ServiceWork } from "@/domain/records/service-log";
import { useCurrency } from "@/hooks/use-company-view";

const TYPE_ICONS: Record<ServiceType, IconName> = {
  repair: "build",
  calibration: "straighten",
  inspection: "fact-check",
  maintenance: "oil-barrel",
  other: "handyman",
};

interface ServiceFieldsProps {
  control: Control<ServiceFormValues, unknown, ServiceWork>;
  today: string;
}

export function ServiceFields({ control, today }: ServiceFieldsProps): ReactElement {
  const currency = useCurrency();
  const type = useController({ control, name: "type" }).field;
  const setsInService = useController({ control, name: "setsInService" }).field;

  return (
    <>
      <Dropdown
        label={t("Type")}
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
        label={t("What was done")}
        placeholder={t("e.g. New brushes fitted")}
        multiline
      />
      <FormTextField
        control={control}
        name="cost"
        label={t("Cost (optional)")}
        placeholder={formatCents(0, currency)}
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            ref={field.ref}
            label={t("Date")}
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
            title={t("Out for repair")}
            subtitle={t("Shows as In repair until its next transfer")}
            value={setsInService.value}
            onValueChange={setsInService.onChange}
          />
        </Card>
      )}
    </>
  );
}
