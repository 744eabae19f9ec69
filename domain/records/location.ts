import { z } from "zod";

/** An older fix may be from the last site, and a vaguer one may point at the next. */
const MAX_FIX_AGE_MS = 2 * 60_000;
const MAX_FIX_ERROR_METRES = 500;

export interface Fix {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const NO_COORDINATES: Coordinates = { lat: null, lng: null };

function isUsable({ timestamp, coords: { accuracy } }: Fix, now: number): boolean {
  const isVague = accuracy !== null && accuracy > MAX_FIX_ERROR_METRES;
  return !isVague && Math.abs(now - timestamp) <= MAX_FIX_AGE_MS;
}

/** The time after which a fix is too old to store. */
export function expiryOf({ timestamp }: Fix): number {
  return timestamp + MAX_FIX_AGE_MS;
}

export function latestUsableFix(held: Fix | null, found: Fix, now: number): Fix | null {
  const isNewer = !held || found.timestamp > held.timestamp;
  return isNewer && isUsable(found, now) ? found : held;
}

export function coordinatesOf(fix: Fix | null, now: number): Coordinates {
  if (!fix || !isUsable(fix, now)) return NO_COORDINATES;
  return { lat: fix.coords.latitude, lng: fix.coords.longitude };
}
