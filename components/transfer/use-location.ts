import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  useForegroundPermissions,
} from "expo-location";
import { useEffect, useRef } from "react";

import { type Fix, type Coordinates, coordinatesOf } from "@/domain/records/location";

const LOOK_EVERY_MS = 20_000;

/** Android would offer its settings dialog, and a browser would answer from its cache. */
const QUIET_FRESH_FIX = {
  accuracy: Accuracy.High,
  mayShowUserSettingsDialog: false,
  maximumAge: 0,
};

export interface LocationStamp {
  isAllowed: boolean;
  /** Null when there is nothing to ask: it is allowed, or denied for good. */
  ask: (() => void) | null;
  /** Where the phone is, as far as is known this instant. */
  read: () => Coordinates;
}

/** Looks for a fix while a form is open, so that Save never has to wait for one. */
export function useLocation(): LocationStamp {
  const [permission, requestPermission] = useForegroundPermissions();
  const isAllowed = permission?.granted ?? false;
  const wasNeverAsked = permission?.status === PermissionStatus.UNDETERMINED;
  const latest = useRef<Fix | null>(null);

  useEffect(() => {
    if (wasNeverAsked) void requestPermission();
  }, [wasNeverAsked, requestPermission]);

  useEffect(() => {
    if (!isAllowed) return;
    async function note(search: Promise<Fix | null>): Promise<void> {
      // Indoors, or with location switched off, there simply is no place.
      const fix = await search.catch(() => null);
      if (fix && fix.timestamp >= (latest.current?.timestamp ?? 0)) latest.current = fix;
    }
    const look = (): void => void note(getCurrentPositionAsync(QUIET_FRESH_FIX));

    void note(getLastKnownPositionAsync());
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isAllowed]);

  return {
    isAllowed,
    ask: !isAllowed && permission?.canAskAgain ? () => void requestPermission() : null,
    read: () => coordinatesOf(latest.current, Date.now()),
  };
}
