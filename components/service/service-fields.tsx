import type { ReactElement } from "react";
import { type Control, Controller, useController } from "react-hook-form";

import { DateField } from "@/components/ui/fields/date-field";
import { Dropdown } from "@/components/ui/fields/dropdown";
import { Field } from "@/components/ui/fields/field";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import type { IconName } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/row-group";
import { formatCents } from "@/domain/language/numbers";
import { t } from "@/domain/language/words";
import {
  SERVICE_TYPE_LABELS,
  type ServiceType,
  serviceTypeSchema,
} from "@/domain/records/kinds/service-entry";
import {
  canFail,
  type ServiceFormValues,
  type ServiceWork,
  usualOutcomeOf,
} from "@/domain/records/service-log";
import { useCurrency } from "@/hooks/use-company-view";

import { PassFail } from "./pass-fail";

export const SERVICE_TYPE_ICONS: Record<ServiceType, IconName> = {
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
  const outcome = useController({ control, name: "outcome", rules: { deps: "text" } }).field;
  const isFailed = outcome.value === "failed";
  const isFixed = outcome.value === "fixed";

  function changeType(next: ServiceType): void {
    if (next === type.value) return;
    type.onChange(next);
    outcome.onChange(usualOutcomeOf(next));
  }

  function setRepairState(state: "out" | "fixed" | null): void {
    setsInService.onChange(state === "out");
    outcome.onChange(state === "fixed" ? state : null);
  }

  return (
    <>
      <Dropdown
        label={t("Type")}
        options={serviceTypeSchema.options.map((value) => ({
          value,
          label: SERVICE_TYPE_LABELS[value](),
          icon: SERVICE_TYPE_ICONS[value],
        }))}
        value={type.value}
        onChange={changeType}
      />
      {canFail(type.value) && (
        <Field label={t("Result")} hint={isFailed ? t("It will be marked Broken.") : undefined}>
          <PassFail
            label={t("Result")}
            isFailed={isFailed}
            onChange={(fails) => outcome.onChange(fails ? "failed" : "passed")}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="text"
        label={t("What was done")}
        placeholder={outcome.value ? t("Optional") : t("e.g. New brushes fitted")}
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
        <RowGroup>
          <SwitchRow
            title={t("Out for repair")}
            subtitle={t("Shows as In repair until its next transfer")}
            value={setsInService.value}
            onValueChange={(isOut) => setRepairState(isOut ? "out" : null)}
          />
          <SwitchRow
            title={t("Fixed")}
            subtitle={t("Ends Broken and In repair")}
            value={isFixed}
            onValueChange={(fixes) => setRepairState(fixes ? "fixed" : null)}
          />
        </RowGroup>
      )}
    </>
  );
}
