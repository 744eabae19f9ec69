import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { SERVICE_TYPE_ICONS } from "@/components/service/service-fields";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DateField } from "@/components/ui/fields/date-field";
import { FormTextField } from "@/components/ui/fields/form-text-field";
import { SwitchRow } from "@/components/ui/fields/switch-row";
import { InlineError } from "@/components/ui/inline-error";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { Sheet, type SheetProps } from "@/components/ui/sheets/sheet";
import { describeNextDue } from "@/domain/due/due-words";
import { describeInterval, type Interval } from "@/domain/due/interval";
import { type Intervals, SCHEDULED_TYPES, type ScheduledType } from "@/domain/due/schedule";
import { type Schedule, scheduleFormOf, scheduleFormSchema } from "@/domain/due/schedule-form";
import { t } from "@/domain/language/words";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import { type Action, useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-company-view";

interface ScheduleEditorProps extends Pick<SheetProps, "visible" | "onClose"> {
  /** Of the category or the tool. */
  name: string;
  /** Given for a tool, which falls back on these and can also have a fixed date. */
  categoryIntervals?: Intervals;
  scheduleOf: (type: ScheduledType) => Schedule;
  onSave: (type: ScheduledType, schedule: Schedule) => Promise<unknown>;
}

function describeSchedule({ interval, fixedDate }: Schedule, fallback?: Interval): string {
  const inUse = interval ?? fallback;
  return (
    sideBySide(fixedDate && describeNextDue(fixedDate), inUse && describeInterval(inUse)) ||
    t("Not scheduled")
  );
}

/** Lists the types of service, and opens one at a time to set how often it comes round. */
export function ScheduleEditor({
  name,
  categoryIntervals,
  scheduleOf,
  onSave,
  ...sheet
}: ScheduleEditorProps): ReactElement {
  const [openType, setOpenType] = useState<ScheduledType | null>(null);
  const save = useAction(async (schedule: Schedule) => {
    if (openType) await onSave(openType, schedule);
    setOpenType(null);
  });

  function showList(): void {
    setOpenType(null);
    save.clearProblem();
  }

  return (
    <Sheet
      {...sheet}
      title={
        openType
          ? sideBySide(SERVICE_TYPE_LABELS[openType](), name)
          : t("Schedule for {{name}}", { name })
      }
      loading={save.isRunning}
      onClosed={showList}
    >
      {openType ? (
        <ScheduleForm
          schedule={scheduleOf(openType)}
          hint={
            categoryIntervals?.[openType]
              ? t("Leave it blank to follow its category.")
              : t("Leave it blank for no schedule.")
          }
          offersFixedDate={categoryIntervals !== undefined}
          save={save}
          onCancel={showList}
        />
      ) : (
        <RowGroup>
          {SCHEDULED_TYPES.map((type) => (
            <ListRow
              key={type}
              icon={SERVICE_TYPE_ICONS[type]}
              title={SERVICE_TYPE_LABELS[type]()}
              subtitle={describeSchedule(scheduleOf(type), categoryIntervals?.[type])}
              onPress={() => setOpenType(type)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

interface ScheduleFormProps {
  schedule: Schedule;
  hint: string;
  offersFixedDate: boolean;
  save: Action<[Schedule]>;
  onCancel: () => void;
}

function ScheduleForm({
  schedule,
  hint,
  offersFixedDate,
  save,
  onCancel,
}: ScheduleFormProps): ReactElement {
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: scheduleFormOf(schedule),
  });
  const unit = useController({ control, name: "unit" }).field;
  const { field: fixedDate, fieldState } = useController({ control, name: "fixedDate" });
  const submit = handleSubmit((edited) => save.run(edited));

  return (
    <>
      <FormTextField
        control={control}
        name="count"
        label={t("Every")}
        placeholder={t("Optional")}
        hint={fixedDate.value === null ? hint : undefined}
        inputMode="numeric"
      />
      <SegmentedTabs<Interval["unit"]>
        options={[
          { value: "days", label: t("Days") },
          { value: "weeks", label: t("Weeks") },
          { value: "months", label: t("Months") },
        ]}
        value={unit.value}
        onChange={unit.onChange}
      />
      {offersFixedDate && (
        <Card padding="none">
          <SwitchRow
            title={t("Fixed next date")}
            subtitle={t("From its certificate. It holds until the next one is logged.")}
            value={fixedDate.value !== null}
            onValueChange={(isFixed) => fixedDate.onChange(isFixed ? today : null)}
          />
        </Card>
      )}
      {fixedDate.value !== null && (
        <DateField
          label={t("Next date")}
          value={fixedDate.value}
          error={fieldState.error?.message}
          onChange={fixedDate.onChange}
        />
      )}
      <InlineError message={save.problem?.message} />
      <Button label={t("Save")} loading={save.isRunning} onPress={() => void submit()} />
      <Button
        label={t("Cancel")}
        variant="neutral"
        size="medium"
        disabled={save.isRunning}
        onPress={onCancel}
      />
    </>
  );
}
