import { phoneFiles } from "@/device/phone/files";

import { disk, memory } from "./support/native/disk";

const PATH = "queue/item.json";
const { prototype: nativeFile } = memory.FileSystemFile;

afterEach(() => jest.restoreAllMocks());

type DiskImage = Map<string, Buffer>;

const imageOfDisk = (): DiskImage => new Map(disk.documents().map((uri) => [uri, disk.read(uri)]));

function restore(image: DiskImage) {
  for (const uri of disk.documents()) new memory.FileSystemFile(uri).delete();
  for (const [uri, content] of image) disk.write(uri, content);
}

/** The disk as a crash would leave it before, in the middle of, and after each native step. */
async function crashImagesOf(work: () => Promise<void>) {
  const images: DiskImage[] = [];
  const { write, copy, moveSync } = nativeFile;
  const halfWritten = (uri: string) => imageOfDisk().set(uri, disk.read(uri).subarray(0, 2));

  jest.spyOn(nativeFile, "write").mockImplementation(function (...args) {
    write.apply(this, args);
    images.push(halfWritten(this.uri), imageOfDisk());
  });
  jest.spyOn(nativeFile, "copy").mockImplementation(async function (target, options) {
    await copy.call(this, target, options);
    images.push(halfWritten(target.uri), imageOfDisk());
  });
  jest.spyOn(nativeFile, "moveSync").mockImplementation(function (target, options) {
    const withTargetDeleted = imageOfDisk();
    withTargetDeleted.delete(target.uri);
    moveSync.call(this, target, options);
    images.push(withTargetDeleted, imageOfDisk());
  });

  await work();
  jest.restoreAllMocks();
  return images;
}

/** The different things that `look` finds, over every crash that the work could meet. */
async function afterEveryCrash(work: () => Promise<void>, look: () => Promise<unknown>) {
  const found = new Set();
  for (const image of await crashImagesOf(work)) {
    restore(image);
    found.add(await look());
  }
  return [...found];
}

describe("after a crash at any point of replacing a file", () => {
  const replace = () => phoneFiles.writeText(PATH, "new text");
  beforeEach(() => phoneFiles.writeText(PATH, "old text"));

  test("it holds its old text or its new text", async () => {
    const texts = await afterEveryCrash(replace, () => phoneFiles.readText(PATH));

    expect(texts).toEqual(["old text", "new text"]);
  });

  test("it is listed once", async () => {
    const lists = await afterEveryCrash(replace, async () =>
      String(await phoneFiles.list("queue")),
    );

    expect(lists).toEqual(["item.json"]);
  });

  test("it can be written again", async () => {
    const texts = await afterEveryCrash(replace, async () => {
      await phoneFiles.writeText(PATH, "third text");
      return phoneFiles.readText(PATH);
    });

    expect(texts).toEqual(["third text"]);
  });

  test("it stays gone once removed", async () => {
    const texts = await afterEveryCrash(replace, async () => {
      await phoneFiles.remove(PATH);
      return phoneFiles.readText(PATH);
    });

    expect(texts).toEqual([null]);
  });
});

test("after a crash at any point of copying a photo in, it is absent or whole", async () => {
  const copyIn = () => phoneFiles.copyIn(cached, PATH);
  const cached = disk.addToCache(".jpg", "a photo");

  expect(await afterEveryCrash(copyIn, () => phoneFiles.readText(PATH))).toEqual([null, "a photo"]);
});

test("of two writes at once, the later stands", async () => {
  await Promise.all([phoneFiles.writeText(PATH, "first"), phoneFiles.writeText(PATH, "second")]);

  expect(await phoneFiles.readText(PATH)).toBe("second");
});
