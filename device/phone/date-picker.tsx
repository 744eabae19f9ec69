import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import type { DatePicker, DayProps } from "@/device/device";
import { dayOf, startOf } from "@/domain/language/dates";
import { colors } from "@/theme";

interface PickerOptions {
  mode: "date";
  value: Date;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

function optionsFor({ value, latest, onChange }: DayProps): PickerOptions {
  return {
    mode: "date",
    value: new Date(startOf(value)),
    maximumDate: latest ? new Date(startOf(latest)) : undefined,
    onValueChange: (_event, date) => onChange(dayOf(date)),
  };
}

function Calendar(props: DayProps): ReactElement {
  return (
    <DateTimePicker
      {...optionsFor(props)}
      display="inline"
      themeVariant="light"
      accentColor={colors.brand}
      style={styles.calendar}
    />
  );
}

/** Android's calendar is a dialog of its own. The one on iOS is a view that needs a sheet. */
export const datePicker: DatePicker =
  Platform.OS === "android"
    ? { type: "dialog", open: (props) => DateTimePickerAndroid.open(optionsFor(props)) }
    : { type: "calendar", Calendar };

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
});
