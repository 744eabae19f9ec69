import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/ui/button";
import { SelectField } from "@/components/ui/select-field";
import { Sheet } from "@/components/ui/sheet";
import type { DateFieldProps } from "@/device/device";
import { dayOf, formatDay, startOf } from "@/domain/dates";
import { colors } from "@/theme";

export function DateField({ value, onChange, latest, ...field }: DateFieldProps): ReactElement {
  const [openedAt] = useState(Date.now);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const close = (): void => setSheetOpen(false);

  const picker = {
    mode: "date" as const,
    value: new Date(startOf(value)),
    maximumDate: latest ? new Date(startOf(latest)) : undefined,
    onValueChange: (_event: unknown, date: Date): void => onChange(dayOf(date)),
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
      {/* It stays open after a change, since turning the month wheel is one too. */}
      <Sheet
        visible={isSheetOpen}
        title={field.label}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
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
