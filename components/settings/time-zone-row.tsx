import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/ui/list-row";
import { PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { useToast } from "@/components/ui/toast";
import { problemOf } from "@/domain/app-error";
import { cityOf } from "@/domain/company/time-zone";
import { t } from "@/domain/language/words";
import { useCall } from "@/hooks/use-call";
import { useCompany } from "@/hooks/use-company-view";

import { useDeviceTimeZone } from "./use-device-time-zone";

/** A phone can't list the world's zones. Any other is offered on a device that is set to it. */
const COMMON_ZONES = [
  "America/New_York",
  "America/Chicago",
  "America/Denver",
  "America/Phoenix",
  "America/Los_Angeles",
  "America/Anchorage",
  "Pacific/Honolulu",
  "America/Halifax",
  "America/Puerto_Rico",
  "America/Mexico_City",
  "America/Bogota",
  "America/Santiago",
  "Europe/London",
  "Europe/Madrid",
  "Australia/Sydney",
];

export function TimeZoneRow(): ReactElement {
  const call = useCall();
  const toast = useToast();
  const stored = useCompany().timeZone;
  const ofDevice = useDeviceTimeZone();
  const [isPicking, setPicking] = useState(false);
  const zones = [...new Set([ofDevice, stored, ...COMMON_ZONES])].filter((zone) => zone !== null);

  function change(timeZone: string): void {
    if (timeZone === stored) return;
    call("setTimeZone", { timeZone, onlyIfUnset: false }).then(
      () => toast(t("Time zone changed")),
      (error: unknown) => toast(problemOf(error).message, "error"),
    );
  }

  return (
    <>
      <ListRow
        icon="schedule"
        title={t("Time zone")}
        value={stored ? cityOf(stored) : undefined}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={isPicking}
        title={t("Time zone")}
        options={zones.map((zone) => ({
          value: zone,
          label: cityOf(zone),
          subtitle: zone === ofDevice ? t("This device's time zone") : undefined,
        }))}
        value={stored ?? undefined}
        onSelect={change}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
