import { createHmac } from "node:crypto";

import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { mailboxOf } from "@/domain/account/sign-in-limits";
import { instant } from "@/domain/instant";
import type { Backend } from "@/functions/backend";
import { typed } from "@/functions/collections";
import { hashOf } from "@/functions/shared/hash";

const issuedCodeSchema = z.object({
  id: z.string(),
  at: z.number(),
  /** Keyed hashes of the code, and of the network and the device that asked for it. */
  hash: z.string(),
  network: z.string(),
  device: z.string(),
  /** Counted apart, so that a stranger's guesses never use up those of the device that asked. */
  wrongTries: z.object({ askingDevice: z.number(), otherDevices: z.number() }),
  usedByDevice: z.string().nullable(),
});
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

const signInStateSchema = z.object({
  /** The last day's codes. */
  codes: z.array(issuedCodeSchema).default([]),
  /** Keyed hashes of the networks that the owner last signed in from. */
  knownNetworks: z.array(z.string()).default([]),
  /** Firestore's time-to-live policy deletes the document after this. */
  forgetAt: instant,
});
export type SignInState = z.infer<typeof signInStateSchema>;

export function signInStateOf(db: Firestore, email: string): DocumentReference<SignInState> {
  return typed(db.collection("signInCodes"), signInStateSchema).doc(hashOf(mailboxOf(email)));
}

const networkStateSchema = z.object({
  /** The last day's codes, for any address. */
  codes: z.array(issuedCodeSchema.pick({ id: true, at: true })),
  usedCodeIds: z.array(z.string()),
  forgetAt: instant,
});
export type NetworkState = z.infer<typeof networkStateSchema>;

export function networkStateOf(db: Firestore, network: string): DocumentReference<NetworkState> {
  return typed(db.collection("signInNetworks"), networkStateSchema).doc(network);
}

/** Keyed, because a plain hash of six digits or of an IP address is undone by trying them all. */
export function keyedHash({ settings }: Backend, ...parts: string[]): string {
  return createHmac("sha256", settings.signInSecret).update(parts.join(" ")).digest("hex");
}
