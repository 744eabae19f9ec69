import { useCalendars } from "expo-localization";

export function useDeviceTimeZone(): string | null {
  return useCalendars()[0].timeZone;
}
