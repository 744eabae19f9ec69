import { z } from "zod";

import { t } from "@/domain/language/words";
import { MAX_PHOTO_BYTES, MAX_URLS_A_CALL } from "@/domain/limits";
import { photoOrThumbnailKeyField } from "@/domain/photos/photo-keys";

import type { Operations } from "./operation";

const upload = z.object({
  key: photoOrThumbnailKeyField,
  bytes: z
    .int()
    .min(1)
    .max(MAX_PHOTO_BYTES, { error: () => t("A photo can be at most 5 MB.") }),
});

const someKeys = z.object({ keys: z.array(photoOrThumbnailKeyField).min(1).max(MAX_URLS_A_CALL) });

/** Signed URLs by key. Their life is a duration, because the phone's clock may be wrong. */
const signedUrls = z.object({ urls: z.record(z.string(), z.string()), lifetimeMs: z.number() });

/** An upload URL is signed over these headers, so it takes one JPEG, once. */
export const UPLOAD_HEADERS = { "Content-Type": "image/jpeg", "If-None-Match": "*" };

export const photoOperations = {
  signUploads: {
    access: "member",
    input: z.object({ uploads: z.array(upload).min(1).max(MAX_URLS_A_CALL) }),
    output: signedUrls,
  },
  signDownloads: {
    access: "member",
    input: someKeys,
    output: signedUrls,
  },
  findStoredPhotos: {
    access: "member",
    input: someKeys,
    output: z.object({ stored: z.array(z.string()) }),
  },
} as const satisfies Operations;
