import { z } from "zod";

interface Timestamp {
  toMillis(): number;
}

const timestamp = z.custom<Timestamp>(
  (value) => typeof value === "object" && value !== null && "toMillis" in value,
);

function toMillis(stored: number | Date | Timestamp): number {
  if (typeof stored === "number") return stored;
  return "toMillis" in stored ? stored.toMillis() : stored.getTime();
}

/**
 * A moment in time. Code sees milliseconds since 1970: parsing turns a Firestore timestamp into
 * them, and encoding gives the Date that both Firebase SDKs store as a timestamp.
 */
export const instant = z.codec(z.union([z.number(), timestamp, z.date()]), z.number(), {
  decode: toMillis,
  encode: (millis) => new Date(millis),
});

/** When the server last wrote a mirrored document. Phones find what has changed by it. */
export const updatedAtField = instant.default(0);
