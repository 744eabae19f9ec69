import { createHmac } from "node:crypto";

import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { instant } from "@/domain/instant";
import { typed } from "@/functions/collections";
import { hashOf } from "@/functions/shared/hash";

const signInStateSchema = z.object({
  liveCode: z.object({ hash: z.string(), expiresAt: instant, tries: z.number() }).nullable(),
  /** The last day's requests for a code. */
  requests: z.array(z.object({ id: z.string(), at: z.number() })),
  /** Firestore's time-to-live policy deletes the document after this. */
  forgetAt: instant,
});
export type SignInState = z.infer<typeof signInStateSchema>;

export function signInStateOf(db: Firestore, email: string): DocumentReference<SignInState> {
  return typed(db.collection("signInCodes"), signInStateSchema).doc(hashOf(email));
}

/** Keyed, because a plain hash of six digits is undone by trying them all. */
export function hashCode(secret: string, email: string, code: string): string {
  return createHmac("sha256", secret).update(`${email} ${code}`).digest("hex");
}
