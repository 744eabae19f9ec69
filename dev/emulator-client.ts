import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import { createFirebaseClient, type FirebaseClient } from "@/services/firebase";

import { PROJECT_ID, type StackAddresses } from "./stack/addresses";

export function createEmulatorClient(
  stack: StackAddresses,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const options = { projectId: PROJECT_ID, apiKey: "the-emulators-take-any-key" };
  const client = createFirebaseClient(options, persistence, appName);
  connectAuthEmulator(client.auth, stack.url("auth"), { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, stack.host, stack.port("firestore"));
  connectFunctionsEmulator(client.functions, stack.host, stack.port("functions"));
  return client;
}
