import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { fitWithin } from "@/domain/photos/photo-size";

const JPEG_QUALITY = 0.75;

export function unreadableImage(): never {
  throw new AppError("invalid", t("That picture could not be read. Take or choose another."));
}

export function noRoom(): never {
  throw new AppError(
    "disk-full",
    t("There is no room for this photo. Free some space and try again."),
  );
}

/** Writes a copy to the cache. It is drawn afresh, so it is upright and carries no EXIF. */
export async function resizePhoto(
  uri: string,
  longestSide: number,
  format: SaveFormat = SaveFormat.JPEG,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const images: ImageRef[] = [];

  async function render(): Promise<ImageRef> {
    const image = await context.renderAsync().catch(unreadableImage);
    images.push(image);
    return image;
  }

  try {
    // Measured once decoded, because a picker may report the size from before rotation.
    context.resize(fitWithin(await render(), longestSide));
    const resized = await render();
    const options = { format, compress: JPEG_QUALITY };
    return (await resized.saveAsync(options).catch(noRoom)).uri;
  } finally {
    for (const held of [...images, context]) held.release();
  }
}
