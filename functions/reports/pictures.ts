import * as logger from "firebase-functions/logger";
import pLimit from "p-limit";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { PHOTO_LONGEST_SIDE } from "@/domain/limits";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import type { Bucket } from "@/functions/backend";

/** Sharp in print at the size that a report shows, and light enough that hundreds fit in one mail. */
const PICTURE_SIDE = 180;
const JPEG_QUALITY = 70;
const DOWNLOADS_AT_ONCE = 16;

async function readPicture(bucket: Bucket, photoKey: string): Promise<string | null> {
  const bytes = await bucket.read(thumbnailKeyOf(photoKey)).catch((error: unknown) => {
    logger.error(`${photoKey} can't be fetched.`, error);
    throw new AppError("bucket-down", t("The photos can't be reached. Try again in a minute."));
  });
  if (!bytes) return null;

  // Loaded on first use, so that it adds nothing to the cold start of other calls.
  const { default: sharp } = await import("sharp");
  // No photo is read twice, so its cache would only take memory.
  sharp.cache(false);
  try {
    const picture = await sharp(bytes, { limitInputPixels: PHOTO_LONGEST_SIDE ** 2 })
      .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: "inside" })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    return `data:image/jpeg;base64,${picture.toString("base64")}`;
  } catch (error) {
    logger.warn(`${photoKey} is not a picture.`, error);
    return null;
  }
}

/** Data URLs by photo key. A photo that has not been uploaded yet, or is damaged, is left out. */
export async function readPictures(
  bucket: Bucket,
  photoKeys: readonly string[],
): Promise<Record<string, string>> {
  const pictures: Record<string, string> = {};
  await pLimit(DOWNLOADS_AT_ONCE).map(new Set(photoKeys), async (key) => {
    const picture = await readPicture(bucket, key);
    if (picture) pictures[key] = picture;
  });
  return pictures;
}
