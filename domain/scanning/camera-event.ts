import { tidyCode } from "@/domain/code-lookup";

/** The part of a camera's barcode event that holds the code. */
export interface CameraEvent {
  /** On Android this is a display value, which can leave out part of the code. */
  data?: string | null;
  /** Android only. */
  raw?: string | null;
}

/** Android sends a missing value as this text. */
const MISSING = "null";

/** Null when the camera saw a barcode and could not read it. */
export function codeOfEvent({ raw, data }: CameraEvent): string | null {
  return [raw, data].find((value) => value && value !== MISSING && tidyCode(value) !== "") ?? null;
}
