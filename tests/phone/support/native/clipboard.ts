import { phoneState } from "./phone-state";

export const clipboard = phoneState(() => ({ text: "" }));

export const nativeModule = {
  async setStringAsync(text: string) {
    clipboard.text = text;
    return true;
  },
};
