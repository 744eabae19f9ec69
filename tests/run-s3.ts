import { spawn } from "node:child_process";
import { once } from "node:events";
import { openSync, writeFileSync } from "node:fs";
import path from "node:path";

import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";

import { stackAt } from "@/dev/stack/addresses";
import { pointEnvironmentAt } from "@/dev/stack/environment";
import { emptyFolder, scratchPath } from "@/dev/stack/paths";
import { firstPortFor, LOOPBACK } from "@/dev/stack/ports";
import { runCommand } from "@/dev/stack/run-command";
import { isListening, waitUntil } from "@/dev/stack/wait";
import { readSettings } from "@/functions/settings";

const INTERNAL_PORTS = [
  "s3.port.grpc",
  "master.port",
  "master.port.grpc",
  "volume.port",
  "volume.port.grpc",
  "filer.port",
  "filer.port.grpc",
];

const stack = stackAt(LOOPBACK, firstPortFor("s3"));
pointEnvironmentAt(stack);
const { endpoint, region, name, accessKeyId, secretAccessKey } = readSettings(process.env).bucket;

/** Starts SeaweedFS, a real S3 server, where the stack's settings expect the bucket. */
async function startSeaweed() {
  const folder = emptyFolder(scratchPath("seaweedfs"));
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identity = { name: "server", credentials, actions: ["Admin"] };
  writeFileSync(path.join(folder, "s3.json"), JSON.stringify({ identities: [identity] }));

  const s3Port = stack.port("bucket");
  const flags = [
    `-dir=${folder}`,
    `-ip=${LOOPBACK}`,
    `-ip.bind=${LOOPBACK}`,
    "-master.telemetry=false",
    "-master.volumeSizeLimitMB=64",
    "-volume.max=30",
    "-volume.minFreeSpace=0",
    "-filer",
    "-s3",
    "-s3.config=s3.json",
    "-s3.port.iceberg=0",
    `-s3.port=${s3Port}`,
    ...INTERNAL_PORTS.map((flag, index) => `-${flag}=${s3Port + 1 + index}`),
  ];
  const log = openSync(path.join(folder, "weed.log"), "a");
  const weed = spawn("weed", ["server", ...flags], { cwd: folder, stdio: ["ignore", log, log] });
  await once(weed, "spawn").catch((cause) => {
    throw new Error("SeaweedFS (`weed`) must be on the PATH.", { cause });
  });
  process.on("exit", () => weed.kill("SIGKILL"));
  await waitUntil(`SeaweedFS is up (see ${folder})`, () => isListening(s3Port));
}

async function createBucket() {
  const credentials = { accessKeyId, secretAccessKey };
  const s3 = new S3Client({ endpoint, region, credentials, forcePathStyle: true });
  await s3.send(new CreateBucketCommand({ Bucket: name }));
}

startSeaweed()
  .then(createBucket)
  .then(() => runCommand("jest", ["--selectProjects", "s3"]))
  .then((passed) => process.exit(passed ? 0 : 1));
