import { useEffect, useState } from "react";

import { type DeviceFlag, raiseFlag, readFlag } from "@/sync/device-flags";
import { logUnexpected } from "@/sync/log";

import { useWorkspace } from "./use-workspace";

/** The flag is undefined until the disk has answered. */
export function useDeviceFlag(
  flag: DeviceFlag,
): [isRaised: boolean | undefined, raise: () => void] {
  const workspace = useWorkspace();
  const [isRaised, setRaised] = useState<boolean>();
  useEffect(() => {
    readFlag(workspace, flag).then((stored) => setRaised((now) => now ?? stored), logUnexpected);
  }, [workspace, flag]);

  function raise(): void {
    setRaised(true);
    raiseFlag(workspace, flag).catch(logUnexpected);
  }
  return [isRaised, raise];
}
