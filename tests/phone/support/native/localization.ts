import { phoneEvents, phoneState } from "./phone-state";

const changes = phoneEvents<void>();
const settings = phoneState(() => ({ languageCode: "en", regionCode: "US" }));

export function setPhoneLocale(languageCode: string, regionCode: string) {
  Object.assign(settings, { languageCode, regionCode });
  changes.emit();
}

export const nativeModule = {
  addListener: changes.addListener,
  getLocales: () => [{ ...settings }],
};
