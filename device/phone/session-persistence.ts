import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

import { clearMarker, hasMarker, setMarker } from "./markers";

// An upload can finish while the phone is locked, and the token may need renewing then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore refuses the colons and brackets in Firebase's keys. */
function escaped(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

/**
 * iOS keeps the keychain when an app is deleted, and removes its files. So a keychain entry counts
 * only with a file to show that this install wrote it: its marker, or the file in which version
 * 1.0.0, which set no markers, kept the signed-in user.
 */
function isFromThisInstall(name: string): boolean {
  return hasMarker(`keychain-${name}`) || new File(Paths.document, "last-user.json").exists;
}

export const securePersistence: Persistence = getReactNativePersistence({
  async getItem(key) {
    const name = escaped(key);
    return isFromThisInstall(name) ? SecureStore.getItemAsync(name, OPTIONS) : null;
  },
  setItem(key, value) {
    const name = escaped(key);
    setMarker(`keychain-${name}`);
    return SecureStore.setItemAsync(name, value, OPTIONS);
  },
  removeItem(key) {
    const name = escaped(key);
    clearMarker(`keychain-${name}`);
    return SecureStore.deleteItemAsync(name, OPTIONS);
  },
});
