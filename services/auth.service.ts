import { onAuthStateChanged, signInWithCustomToken, signOut } from "firebase/auth";
import { doc } from "firebase/firestore";

import { type User, userSchema } from "@/domain/account/user";

import { fromServer } from "./connection-errors";
import type { FirebaseClient } from "./firebase";
import { type Stop, watchDocument } from "./listen";

const SIGN_IN_DEADLINE_MS = 15_000;

export async function signInWithToken({ auth }: FirebaseClient, token: string): Promise<void> {
  await fromServer(signInWithCustomToken(auth, token), SIGN_IN_DEADLINE_MS);
}

export function signOutOfFirebase({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

export function watchSignIn(
  { auth }: FirebaseClient,
  onChange: (userId: string | null) => void,
): Stop {
  return onAuthStateChanged(auth, (account) => onChange(account?.uid ?? null));
}

export function watchUser(
  { firestore }: FirebaseClient,
  userId: string,
  onChange: (user: User | null) => void,
): Stop {
  return watchDocument(doc(firestore, "users", userId), userSchema, onChange);
}
