import * as SecureStore from "expo-secure-store";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

// An upload can finish while the phone is locked, and the token may need renewing then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore refuses the colons and brackets in Firebase's keys. */
function escaped(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const securePersistence: Persistence = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(escaped(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(escaped(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(escaped(key), OPTIONS),
});
