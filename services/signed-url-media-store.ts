import DataLoader from "dataloader";

import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";
import { MAX_URLS_A_CALL } from "@/domain/limits";
import type { OutputOf } from "@/domain/operations";
import { UPLOAD_HEADERS } from "@/domain/operations/photos";
import { ownerOfPhoto } from "@/domain/photos/photo-keys";

import { callOperation } from "./api.service";
import { noConnection, tooSlow } from "./connection-errors";
import type { FirebaseClient } from "./firebase";
import type { MediaStore, Uploader } from "./media-store";
import { createPhotoWatcher } from "./photo-watcher";

/** Long enough for a screenful of tiles to ask, so that they share one signing call. */
const GATHER_MS = 40;
const ALREADY_STORED = 412;
const UPLOAD_GRACE_MS = 20_000;
const SLOWEST_BYTES_A_MS = 2;

interface Upload {
  key: string;
  bytes: number;
}

interface SignedUrl {
  url: string;
  goodUntil: number;
}

type Sign<Request> = (companyId: string, requests: Request[]) => Promise<OutputOf<"signUploads">>;

/** A URL is used again while it is good, so retries don't count against the day's uploads. */
function signerOf<Request extends { key: string }>(
  sign: Sign<Request>,
): (request: Request) => Promise<string> {
  async function signAll(requests: readonly Request[]): Promise<(SignedUrl | Error)[]> {
    const { companyId } = ownerOfPhoto(requests[0]?.key ?? "");
    const { urls, lifetimeMs } = await sign(companyId, [...requests]);
    const goodUntil = Date.now() + lifetimeMs / 2;
    return requests.map(({ key }) => {
      const url = urls[key];
      return url ? { url, goodUntil } : new Error(`No URL was signed for ${key}`);
    });
  }

  const loader = new DataLoader(signAll, {
    cache: false,
    maxBatchSize: MAX_URLS_A_CALL,
    batchScheduleFn: (send) => setTimeout(send, GATHER_MS),
  });
  const signedUrls = new Map<string, SignedUrl>();

  return async (request) => {
    const known = signedUrls.get(request.key);
    if (known && known.goodUntil > Date.now()) return known.url;
    const signed = await loader.load(request);
    signedUrls.set(request.key, signed);
    return signed.url;
  };
}

/** The server signed the upload a moment ago, so the phone has a signal. */
function bucketDown(cause: unknown): AppError {
  console.warn("A photo could not be put in the bucket.", cause);
  return new AppError("bucket-down", t("The photo store can't be reached just now."));
}

/** Keeps photos in any S3-compatible bucket, through URLs that the server signs. */
export function createSignedUrlMediaStore(
  firebase: FirebaseClient,
  uploader: Uploader,
): MediaStore {
  const signUpload = signerOf<Upload>((companyId, uploads) =>
    callOperation(firebase, companyId, "signUploads", { uploads }),
  );
  const signDownload = signerOf<{ key: string }>((companyId, requests) =>
    callOperation(firebase, companyId, "signDownloads", { keys: requests.map(({ key }) => key) }),
  );

  async function put(localUri: string, key: string, stop?: AbortSignal): Promise<void> {
    const bytes = await uploader.sizeOf(localUri);
    if (stop?.aborted) throw noConnection();
    const url = await signUpload({ key, bytes });
    if (stop?.aborted) throw noConnection();

    const upload = new AbortController();
    const abort = (): void => upload.abort();
    const deadline = setTimeout(abort, UPLOAD_GRACE_MS + Math.ceil(bytes / SLOWEST_BYTES_A_MS));
    stop?.addEventListener("abort", abort);
    const status = await uploader
      .put(localUri, url, { headers: UPLOAD_HEADERS, signal: upload.signal })
      .catch((error: unknown) => {
        throw upload.signal.aborted ? tooSlow() : bucketDown(error);
      })
      .finally(() => {
        clearTimeout(deadline);
        stop?.removeEventListener("abort", abort);
      });

    const isStored = (status >= 200 && status < 300) || status === ALREADY_STORED;
    if (!isStored) throw bucketDown({ status });
  }

  async function findStored(keys: string[]): Promise<string[]> {
    const { companyId } = ownerOfPhoto(keys[0] ?? "");
    return (await callOperation(firebase, companyId, "findStoredPhotos", { keys })).stored;
  }

  return { put, getUrl: (key) => signDownload({ key }), watch: createPhotoWatcher(findStored) };
}
