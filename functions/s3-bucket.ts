import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import { getSignedUrl } from "@aws-sdk/s3-request-presigner";
import pLimit from "p-limit";

import { UPLOAD_HEADERS } from "@/domain/operations/photos";

import type { Bucket } from "./backend";

const LOOK_UP_DEADLINE_MS = 10_000;
const DELETES_AT_ONCE = 50;

export interface BucketSettings {
  endpoint: string;
  region: string;
  name: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Bucket(settings: BucketSettings): Bucket {
  const { endpoint, region, name, accessKeyId, secretAccessKey } = settings;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Otherwise the SDK signs the checksum of an empty body into every upload URL.
    requestChecksumCalculation: "WHEN_REQUIRED",
  });

  return {
    signUpload(key, bytes, lifetimeMs) {
      const upload = new PutObjectCommand({
        Bucket: name,
        Key: key,
        ContentLength: bytes,
        ContentType: UPLOAD_HEADERS["Content-Type"],
        IfNoneMatch: UPLOAD_HEADERS["If-None-Match"],
      });
      return getSignedUrl(client, upload, {
        expiresIn: lifetimeMs / 1000,
        signableHeaders: new Set(["content-type"]),
      });
    },

    async has(key) {
      const abortSignal = AbortSignal.timeout(LOOK_UP_DEADLINE_MS);
      try {
        await client.send(new HeadObjectCommand({ Bucket: name, Key: key }), { abortSignal });
        return true;
      } catch (error) {
        if (error instanceof NotFound) return false;
        throw error;
      }
    },

    async read(key) {
      const abortSignal = AbortSignal.timeout(LOOK_UP_DEADLINE_MS);
      const download = new GetObjectCommand({ Bucket: name, Key: key });
      try {
        const { Body } = await client.send(download, { abortSignal });
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    signDownload(key, lifetimeMs) {
      const download = new GetObjectCommand({ Bucket: name, Key: key });
      return getSignedUrl(client, download, { expiresIn: lifetimeMs / 1000 });
    },

    // One request an object, because buckets disagree on which checksum a bulk delete must carry.
    async deleteAllUnder(prefix) {
      const pages = paginateListObjectsV2({ client }, { Bucket: name, Prefix: prefix });
      for await (const { Contents = [] } of pages) {
        await pLimit(DELETES_AT_ONCE).map(Contents, ({ Key }) =>
          client.send(new DeleteObjectCommand({ Bucket: name, Key })),
        );
      }
    },
  };
}
