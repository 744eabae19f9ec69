import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import { AppError } from "@/domain/app-error";

import { unreadableImage } from "./resize-photo";

function urisOf({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

function noCamera(): never {
  throw new AppError("unexpected", "The camera gave no photo. Try again.");
}

/** Each of these gives an empty list when the user backs out. */
export function openCamera(): Promise<string[]> {
  return launchCameraAsync().then(urisOf, noCamera);
}

export function openLibrary(limit: number): Promise<string[]> {
  return launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit })
    .then(urisOf, unreadableImage)
    .then((uris) => uris.slice(0, limit));
}

/** The photo that the camera took while Android had ended the app behind it. */
export async function collectPendingPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? urisOf(result) : [];
}
