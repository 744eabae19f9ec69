import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { SelectField } from "@/components/ui/select-field";
import { Sheet } from "@/components/ui/sheet";
import type { DateFieldProps } from "@/device/device";
import { dayOf, formatDay, startOf } from "@/domain/dates";
import { colors } from "@/theme";

export function DateField({ value, onChange, latest, ...field }: DateFieldProps): ReactElement {
  const [openedAt] = useState(Date.now);
  const [isSheetOpen, setSheetOpen] = useState(false);

  const picker = {
    mode: "date" as const,
    value: new Date(startOf(value)),
    maximumDate: latest ? new Date(startOf(latest)) : undefined,
    onValueChange: (_event: unknown, date: Date): void => {
      setSheetOpen(false);
      onChange(dayOf(date));
    },
  };

  /** Android's calendar is a dialog of its own. The one on iOS is a view that needs a sheet. */
  function open(): void {
    if (Platform.OS === "android") DateTimePickerAndroid.open(picker);
    else setSheetOpen(true);
  }

  return (
    <>
      <SelectField
        {...field}
        icon="event"
        value={formatDay(startOf(value), openedAt)}
        onPress={open}
      />
      <Sheet visible={isSheetOpen} title={field.label} onClose={() => setSheetOpen(false)}>
        <DateTimePicker
          {...picker}
          display="inline"
          themeVariant="light"
          accentColor={colors.brand}
          style={styles.calendar}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: "center" },
});
