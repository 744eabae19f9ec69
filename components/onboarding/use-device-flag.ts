import { useEffect, useState } from "react";

import { logUnexpected } from "@/sync/log";
import type { DeviceFlag } from "@/sync/preferences/preferences";

import { useWorkspace } from "@/hooks/use-workspace";

/** The flag is undefined until the disk has answered. */
export function useDeviceFlag(
  flag: DeviceFlag,
): [isRaised: boolean | undefined, raise: () => void] {
  const { preferences } = useWorkspace();
  const [isRaised, setRaised] = useState<boolean>();
  useEffect(() => {
    preferences.readFlag(flag).then((stored) => setRaised((now) => now ?? stored), logUnexpected);
  }, [preferences, flag]);

  function raise(): void {
    setRaised(true);
    preferences.raiseFlag(flag).catch(logUnexpected);
  }
  return [isRaised, raise];
}
