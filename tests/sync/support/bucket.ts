import { stack } from "@/tests/support/stack";

const urlOf = (key: string) => `${stack.url("bucket")}/${process.env.S3_BUCKET}/${key}`;

export async function readFromBucket(key: string) {
  const response = await fetch(urlOf(key));
  const content = Buffer.from(await response.arrayBuffer());
  return response.ok ? content : null;
}

export async function putInBucket(key: string, body: Buffer) {
  await fetch(urlOf(key), { method: "PUT", body });
}
