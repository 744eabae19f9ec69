import { disk, memory } from "./disk";
import { network } from "./network";

interface NativeFile {
  uri: string;
  exists: boolean;
}

class UploadTask extends memory.FileSystemUploadTask {
  private readonly cancellation = new AbortController();

  async start(url: string, file: NativeFile, options: RequestInit & { httpMethod: string }) {
    const response = await fetch(network.link.reroute(url), {
      method: options.httpMethod,
      headers: options.headers,
      body: disk.read(file.uri),
      signal: this.cancellation.signal,
    });
    return { status: response.status, body: await response.text(), headers: {} };
  }

  cancel() {
    this.cancellation.abort();
  }
}

async function downloadFileAsync(
  url: string,
  file: NativeFile,
  { idempotent, signal }: { idempotent?: boolean; signal?: AbortSignal } = {},
) {
  const response = await fetch(network.link.reroute(url), { signal });
  if (!response.ok) throw new Error(`Unable to download a file: status ${response.status}`);
  if (file.exists && !idempotent) throw new Error("Destination already exists");
  disk.write(file.uri, Buffer.from(await response.arrayBuffer()));
  return file.uri;
}

export const nativeModule = { ...memory, FileSystemUploadTask: UploadTask, downloadFileAsync };

Object.defineProperty(nativeModule, "documentDirectory", { get: disk.documentsFolder });
