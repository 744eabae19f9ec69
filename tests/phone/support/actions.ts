import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

const PRESSABLE_ROLES = /^(button|link|tab|radio|checkbox|menuitem)$/;

/** Waits for the one control with this name to be enabled, and presses it. */
export async function tap(name: string | RegExp, role: string | RegExp = PRESSABLE_ROLES) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Waits for the field with this label, and replaces its text. */
export async function fillIn(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Does nothing on iOS, which has no such button. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}
