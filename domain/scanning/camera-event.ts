import { tidyCode } from "@/domain/code-lookup";

/** The parts of a camera's barcode event that say what the code is and where. */
export interface CameraEvent {
  /** On Android this is a display value, which can leave out part of the code. */
  data?: string | null;
  /** Android only. */
  raw?: string | null;
  /** In the preview's own points. An iPhone gives none for Code 39, Codabar and PDF417. */
  bounds?: { origin: { x: number; y: number }; size: { width: number; height: number } };
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Android sends a missing value as this text. */
const MISSING = "null";

/** Null when the camera saw a barcode and could not read it. */
export function codeOfEvent({ raw, data }: CameraEvent): string | null {
  return [raw, data].find((value) => value && value !== MISSING && tidyCode(value) !== "") ?? null;
}

/**
 * Whether the middle of a barcode is known to lie outside an area. A camera reads its whole image,
 * including what the preview crops. Missing or empty bounds mean that it can't say where.
 */
export function isOutside({ bounds }: CameraEvent, area: Box): boolean {
  if (!bounds || (bounds.size.width === 0 && bounds.size.height === 0)) return false;
  const x = bounds.origin.x + bounds.size.width / 2;
  const y = bounds.origin.y + bounds.size.height / 2;
  return x < area.x || x > area.x + area.width || y < area.y || y > area.y + area.height;
}
