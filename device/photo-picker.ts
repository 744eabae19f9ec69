import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { unreadableImage } from "./resize-photo";

function urisOf({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Gives an empty list when the user backs out, and when the system's camera fails. */
export function openCamera(): Promise<string[]> {
  return launchCameraAsync().then(urisOf, (error: unknown) => {
    console.warn(error);
    return [];
  });
}

/** Gives an empty list when the user backs out. */
export function openLibrary(limit: number): Promise<string[]> {
  return launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit })
    .then(urisOf, unreadableImage)
    .then((uris) => uris.slice(0, limit));
}

/** A photo taken while Android had closed the app's window. It is lost if the process was killed. */
export async function collectPendingPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? urisOf(result) : [];
}
