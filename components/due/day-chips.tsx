import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { DateField } from "@/components/ui/fields/date-field";
import { Field, type FieldProps } from "@/components/ui/fields/field";
import { describeTimeLeft } from "@/domain/due/due-words";
import { daysUntil, plusDays } from "@/domain/due/interval";
import { usualReturnDays } from "@/domain/due/return-dates";
import { formatWeekday, startOf } from "@/domain/language/dates";
import { t } from "@/domain/language/words";
import { useToday } from "@/hooks/use-company-view";
import { spacing } from "@/theme";

interface DayChipsProps extends FieldProps {
  value: string | null;
  /** A second tap on the chosen chip gives null. */
  onChange: (day: string | null) => void;
}

function labelOf(day: string, today: string): string {
  return daysUntil(day, today) <= 1 ? describeTimeLeft(day, today) : formatWeekday(startOf(day));
}

/** A return day: one tap for the usual ones, and the device's calendar for any other. */
export function DayChips({ value, onChange, ...field }: DayChipsProps): ReactElement {
  const today = useToday();
  const [wantsCalendar, setWantsCalendar] = useState(false);
  const usualDays = usualReturnDays(today);
  const showsCalendar = value !== null && (wantsCalendar || !usualDays.includes(value));

  function chooseUsual(day: string): void {
    setWantsCalendar(false);
    onChange(day === value && !showsCalendar ? null : day);
  }

  function toggleCalendar(): void {
    setWantsCalendar(!showsCalendar);
    onChange(showsCalendar ? null : plusDays(today, 7));
  }

  return (
    <Field {...field}>
      <View style={styles.chips}>
        {usualDays.map((day) => (
          <Chip
            key={day}
            label={labelOf(day, today)}
            selected={day === value && !showsCalendar}
            onPress={() => chooseUsual(day)}
          />
        ))}
        <Chip label={t("Date")} icon="event" selected={showsCalendar} onPress={toggleCalendar} />
      </View>
      {showsCalendar && <DateField label={t("Day")} value={value} onChange={onChange} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
});
