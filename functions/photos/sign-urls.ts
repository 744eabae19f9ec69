import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { companyPhotoPrefix, type Owner, ownPhotoPrefix } from "@/domain/photos/photo-keys";
import type { Handler } from "@/functions/api/handler";
import { companyData } from "@/functions/collections";

import { countUploadBytes } from "./upload-limit";

const UPLOAD_LIFETIME_MS = 15 * millisecondsInMinute;
const DOWNLOAD_LIFETIME_MS = millisecondsInHour;

export function requireOwnPhotos(owner: Owner, keys: readonly string[]): void {
  if (keys.every((key) => key.startsWith(ownPhotoPrefix(owner)))) return;
  throw new AppError("not-allowed", t("You can only add photos that you took."));
}

export function requireCompanyPhotos(companyId: string, keys: readonly string[]): void {
  if (keys.every((key) => key.startsWith(companyPhotoPrefix(companyId)))) return;
  throw new AppError("not-allowed", t("That photo belongs to another company."));
}

export const signUploads: Handler<"signUploads"> = async (backend, caller, { uploads }) => {
  const keys = uploads.map(({ key }) => key);
  requireOwnPhotos(caller, keys);
  const totalBytes = uploads.reduce((sum, { bytes }) => sum + bytes, 0);
  await countUploadBytes(companyData(backend.db, caller.companyId), totalBytes, backend.now());

  const urls: Record<string, string> = {};
  for (const { key, bytes } of uploads) {
    urls[key] = await backend.bucket.signUpload(key, bytes, UPLOAD_LIFETIME_MS);
  }
  return { urls, lifetimeMs: UPLOAD_LIFETIME_MS };
};

export const signDownloads: Handler<"signDownloads"> = async ({ bucket }, caller, { keys }) => {
  requireCompanyPhotos(caller.companyId, keys);

  const urls: Record<string, string> = {};
  for (const key of keys) urls[key] = await bucket.signDownload(key, DOWNLOAD_LIFETIME_MS);
  return { urls, lifetimeMs: DOWNLOAD_LIFETIME_MS };
};
