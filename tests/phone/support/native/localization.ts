import { phoneEvents, phoneState } from "./phone-state";

const changes = phoneEvents<void>();
const settings = phoneState(() => ({ languageCode: "en", regionCode: "US" }));

export function setPhoneLocale(languageCode: string, regionCode: string) {
  Object.assign(settings, { languageCode, regionCode });
  changes.emit();
}

const calendar = phoneState(() => ({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }));

export function setPhoneTimeZone(timeZone: string) {
  calendar.timeZone = timeZone;
  changes.emit();
}

export const nativeModule = {
  addListener: changes.addListener,
  getCalendars: () => [{ ...calendar }],
  getLocales: () => [{ ...settings }],
};
