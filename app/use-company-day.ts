import { useEffect } from "react";

import { useDeviceTimeZone } from "@/components/settings/use-device-time-zone";
import { isAdmin } from "@/domain/company/permissions";
import { useCall } from "@/hooks/use-call";
import { useCompanyView } from "@/hooks/use-company-view";
import { useConnection } from "@/hooks/use-connection";
import { useOnForeground } from "@/hooks/use-on-foreground";
import { useWorkspace } from "@/hooks/use-workspace";
import { updateToday } from "@/stores/view-store";
import { logUnexpected } from "@/sync/log";

/** One timer set for midnight would miss it after a sleep or a change of the clock. */
const CHECK_EVERY_MS = 30_000;

/** Turns the view's `today` over at the company's midnight. */
export function useMidnightTurnover(): void {
  const { view } = useWorkspace();
  useOnForeground(() => updateToday(view));
  useEffect(() => {
    const timer = setInterval(() => updateToday(view), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [view]);
}

/** Gives a company that has no time zone that of the first admin's device to connect. */
export function useFirstTimeZone(): void {
  const call = useCall();
  const timeZone = useDeviceTimeZone();
  const isNeeded = useCompanyView(({ company, me }) => company.timeZone === null && isAdmin(me));
  const isOnline = useConnection() === "online";

  useEffect(() => {
    if (!isNeeded || !isOnline || !timeZone) return;
    call("setTimeZone", { timeZone, onlyIfUnset: true }).catch(logUnexpected);
  }, [isNeeded, isOnline, timeZone, call]);
}
