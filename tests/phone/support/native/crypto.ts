import { createHash, randomFillSync, randomUUID, type BinaryToTextEncoding } from "node:crypto";

const hashFor = (algorithm: string) => createHash(algorithm.replace("-", ""));

export const nativeModule = {
  randomUUID: () => randomUUID(),
  getRandomValues: (array: Uint8Array) => randomFillSync(array),
  digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
    output.set(hashFor(algorithm).update(data).digest());
  },
  async digestStringAsync(
    algorithm: string,
    text: string,
    options: { encoding: BinaryToTextEncoding },
  ) {
    return hashFor(algorithm).update(text).digest(options.encoding);
  },
};
