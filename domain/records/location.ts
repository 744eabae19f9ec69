/** An older fix may be from the last site, and a vaguer one may point at the next. */
const MAX_FIX_AGE_MS = 2 * 60_000;
const MAX_FIX_ERROR_METRES = 500;

export interface Fix {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export interface Coordinates {
  lat: number | null;
  lng: number | null;
}

export const NO_COORDINATES: Coordinates = { lat: null, lng: null };

export function coordinatesOf(fix: Fix | null, now: number): Coordinates {
  if (!fix || Math.abs(now - fix.timestamp) > MAX_FIX_AGE_MS) return NO_COORDINATES;
  const { latitude, longitude, accuracy } = fix.coords;
  if (accuracy !== null && accuracy > MAX_FIX_ERROR_METRES) return NO_COORDINATES;
  return { lat: latitude, lng: longitude };
}
