import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chip-row";
import { DateField } from "@/components/ui/fields/date-field";
import { SectionLabel } from "@/components/ui/layout/section-label";
import { Text } from "@/components/ui/text";
import { describeNextDue } from "@/domain/due/due-words";
import { type Round, sharedNextDue } from "@/domain/due/inspection-round";
import { describeInterval } from "@/domain/due/interval";
import { SCHEDULED_TYPES } from "@/domain/due/schedule";
import { t } from "@/domain/language/words";
import { SERVICE_TYPE_LABELS } from "@/domain/records/kinds/service-entry";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import { type Tool, toolCountText } from "@/domain/tools/tool";
import { useCompanyView, useToday } from "@/hooks/use-company-view";

interface InspectHeaderProps {
  control: Control<Round>;
  tools: readonly Tool[];
}

/** What was done and when, which all the tools share. */
export function InspectHeader({ control, tools }: InspectHeaderProps): ReactElement {
  const today = useToday();
  const categories = useCompanyView((view) => view.categories);
  const type = useController({ control, name: "type" }).field;
  const { field: date, fieldState } = useController({ control, name: "date" });
  const next = sharedNextDue(tools, { type: type.value, date: date.value }, categories);

  return (
    <>
      <ChipRow>
        {SCHEDULED_TYPES.map((option) => (
          <Chip
            key={option}
            label={SERVICE_TYPE_LABELS[option]()}
            selected={option === type.value}
            onPress={() => type.onChange(option)}
          />
        ))}
      </ChipRow>
      <DateField
        label={t("Date")}
        value={date.value}
        latest={today}
        error={fieldState.error?.message}
        onChange={date.onChange}
      />
      {next && (
        <Text variant="label" tone="muted">
          {sideBySide(describeNextDue(next.day), describeInterval(next.interval))}
        </Text>
      )}
      <SectionLabel>{toolCountText(tools.length)}</SectionLabel>
    </>
  );
}
