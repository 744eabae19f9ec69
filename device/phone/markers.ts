import { File, Paths } from "expo-file-system";

/** Something that has happened since the app was installed. Deleting the app forgets it. */
export type Marker = "asked-to-notify" | `keychain-${string}`;

function fileOf(marker: Marker): File {
  return new File(Paths.document, "markers", marker);
}

export function hasMarker(marker: Marker): boolean {
  return fileOf(marker).exists;
}

export function setMarker(marker: Marker): void {
  try {
    if (!hasMarker(marker)) fileOf(marker).create({ intermediates: true });
  } catch (error) {
    // A full disk must not stop the step that is being marked.
    console.warn(error);
  }
}

export function clearMarker(marker: Marker): void {
  if (hasMarker(marker)) fileOf(marker).delete();
}
