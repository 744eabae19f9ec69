import { type FirebaseOptions, initializeApp } from "firebase/app";
import { type Auth, initializeAuth, type Persistence } from "firebase/auth";
import {
  collection,
  type CollectionReference,
  type Firestore,
  getFirestore,
} from "firebase/firestore";
import { type Functions, getFunctions } from "firebase/functions";
import { createStore, type StoreApi } from "zustand/vanilla";

import { FUNCTIONS_REGION } from "@/domain/operations/region";

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** True from when the server refuses a call as coming from too old an app, until it serves one. */
  isAppTooOld: StoreApi<boolean>;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName = "toolhand",
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    isAppTooOld: createStore<boolean>(() => false),
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** Where one company's data is. */
export interface CompanyServer {
  firebase: FirebaseClient;
  companyId: string;
}

export function companyCollection(
  { firestore }: FirebaseClient,
  companyId: string,
  name: string,
): CollectionReference {
  return collection(firestore, "companies", companyId, name);
}
