import { createHash } from "node:crypto";

/** A document id for text that may be long or hold a slash. */
export function hashOf(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}
