import { text } from "node:stream/consumers";

import { fromBufferPromise } from "yauzl";

const MEGABYTE = 1024 * 1024;

/** 2,000 rows of 40 full columns are about 4 MB. Parsing takes some twenty times that in memory. */
const MOST_XML_BYTES = 6 * MEGABYTE;
const MOST_PICTURE_BYTES = 20 * MEGABYTE;
const MOST_PARTS = 2500;
const PICTURE = /^xl\/media\/\w+\.(?!xml|rels|vml)\w+$/;
const MERGED_RANGE = /<mergeCell\s+ref=["']([A-Z]+)(\d+):([A-Z]+)(\d+)/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function mergedCellsIn(xml: string): { ranges: number; cells: number } {
  const sizes = Array.from(xml.matchAll(MERGED_RANGE), ([, left = "", top, right = "", bottom]) =>
    (Math.abs(columnNumber(right) - columnNumber(left)) + 1) * (Math.abs(Number(bottom) - Number(top)) + 1),
  );
  return { ranges: sizes.length, cells: sizes.reduce((sum, size) => sum + size, 0) };
}

interface WorkbookSize {
  isTooLarge: boolean;
  mergedRanges: number;
  mergedCells: number;
}

/** A workbook is a zip file, so a small one can unpack to a huge one. This looks before it is parsed. */
export async function measureWorkbook(bytes: Buffer): Promise<WorkbookSize> {
  const zip = await fromBufferPromise(bytes);
  const size = { isTooLarge: zip.entryCount > MOST_PARTS, mergedRanges: 0, mergedCells: 0 };
  const room = { pictures: MOST_PICTURE_BYTES, xml: MOST_XML_BYTES };
  for await (const entry of zip.eachEntry()) {
    const kind = PICTURE.test(entry.fileName) ? "pictures" : "xml";
    room[kind] -= entry.uncompressedSize;
    if (size.isTooLarge || room[kind] < 0) return { ...size, isTooLarge: true };

    // The stream fails as soon as a part turns out larger than it said.
    const merged = mergedCellsIn(await text(await zip.openReadStreamPromise(entry)));
    size.mergedRanges += merged.ranges;
    size.mergedCells += merged.cells;
  }
  return size;
}
