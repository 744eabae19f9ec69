import { Linking } from "react-native";

import { phoneEvents, phoneState } from "./phone-state";

const incoming = phoneEvents<{ url: string }>();

export const links = phoneState(() => ({
  /** The link that started the app. */
  initial: null as string | null,
  /** What the app has asked the system to open. The system's settings are "app-settings:". */
  opened: [] as string[],
  /** The user taps a link while the app is running. */
  tap: (url: string) => incoming.emit({ url }),
}));

Object.assign(Linking, {
  addEventListener: incoming.addListener,
  getInitialURL: async () => links.initial,
  openURL: async (url: string) => void links.opened.push(url),
  openSettings: () => Linking.openURL("app-settings:"),
});

export const nativeModule = {
  addListener: incoming.addListener,
  getLinkingURL: () => links.initial,
};
