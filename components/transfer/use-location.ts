import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  type LocationPermissionResponse,
  PermissionStatus,
  useForegroundPermissions,
} from "expo-location";
import { useEffect, useState } from "react";

import {
  type Coordinates,
  coordinatesOf,
  expiryOf,
  type Fix,
  latestUsableFix,
} from "@/domain/records/location";
import { useOnForeground } from "@/hooks/use-on-foreground";
import { useServices } from "@/hooks/use-services";

const LOOK_EVERY_MS = 20_000;

/** Without these, Android opens a dialog about its settings, and a browser answers from its cache. */
const FIX_OPTIONS = {
  accuracy: Accuracy.High,
  mayShowUserSettingsDialog: false,
  maximumAge: 0,
};

export interface LocationStamp {
  /** Only "found" stores a location. "approximate" is a permission for one good to a mile or so. */
  state: "notAllowed" | "approximate" | "searching" | "found";
  /** Asks for a precise location, or opens the settings for it. Null when neither would help. */
  ask: (() => void) | null;
  /** Where the phone is, as far as is known this instant. */
  read: () => Coordinates;
}

function stateOf(
  permission: LocationPermissionResponse | null,
  fix: Fix | null,
): LocationStamp["state"] {
  if (fix) return "found";
  if (!permission?.granted) return "notAllowed";
  const { android, ios } = permission;
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
    ? "approximate"
    : "searching";
}

/** The latest fix that is good enough to store, until it is too old. */
function useFix(permission: LocationPermissionResponse | null): Fix | null {
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (!permission?.granted) return;
    async function keep(search: Promise<Fix | null>): Promise<void> {
      // Indoors, or with location switched off, there simply is none.
      const found = await search.catch(() => null);
      const now = Date.now();
      if (found) setFix((held) => latestUsableFix(held, found, now));
    }
    const look = (): void => void keep(getCurrentPositionAsync(FIX_OPTIONS));

    void keep(getLastKnownPositionAsync());
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [permission]);

  useEffect(() => {
    if (!fix) return;
    const timer = setTimeout(() => setFix(null), expiryOf(fix) - Date.now());
    return () => clearTimeout(timer);
  }, [fix]);

  return fix;
}

/** Looks for a fix while a form is open, so that Save never has to wait for one. */
export function useLocation(): LocationStamp {
  const { openSettings } = useServices().device;
  const [permission, request, refresh] = useForegroundPermissions();
  const wasNeverAsked = permission?.status === PermissionStatus.UNDETERMINED;
  const fix = useFix(permission);
  const state = stateOf(permission, fix);

  useOnForeground(refresh);
  useEffect(() => {
    if (wasNeverAsked) void request();
  }, [wasNeverAsked, request]);

  function wayToAsk(): LocationStamp["ask"] {
    if (state === "approximate" && openSettings) return () => void openSettings();
    if (state === "notAllowed" && permission?.canAskAgain) return () => void request();
    return null;
  }

  return { state, ask: wayToAsk(), read: () => coordinatesOf(fix, Date.now()) };
}
