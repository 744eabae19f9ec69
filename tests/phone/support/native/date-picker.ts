import { act, fireEvent, screen, waitFor } from "@testing-library/react-native/pure";
import { NativeModules, Platform } from "react-native";

import { phoneState } from "./phone-state";

type Choose = (choice: { timestamp: number; utcOffset: number }) => void;

const state = phoneState(() => ({ androidDialog: null as Choose | null }));

const androidModule = {
  open: () =>
    new Promise((resolve) => {
      state.androidDialog = (choice) => resolve({ action: "dateSetAction", ...choice });
    }),
  dismiss: async () => true,
};

Object.assign(NativeModules, {
  RNCDatePicker: androidModule,
  RNCTimePicker: androidModule,
  RNCMaterialDatePicker: androidModule,
  RNCMaterialTimePicker: androidModule,
});

function openDialog(): Choose {
  const dialog = state.androidDialog;
  if (!dialog) throw new Error("No date picker is open.");
  state.androidDialog = null;
  return dialog;
}

function inlinePicker(): Choose {
  const picker = screen.UNSAFE_root.find(({ type }) => String(type) === "RNDateTimePicker");
  return (nativeEvent) => {
    picker.props.onChange({ nativeEvent });
    fireEvent.press(screen.getByText("Done"));
  };
}

export const datePicker = {
  /** Chooses a date in the picker that is open: a dialog on Android, a view on iOS. */
  async choose(date: Date) {
    const choose = await waitFor(Platform.OS === "android" ? openDialog : inlinePicker);
    const utcOffset = -date.getTimezoneOffset();
    await act(async () => choose({ timestamp: date.getTime(), utcOffset }));
  },
};
