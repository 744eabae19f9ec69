import { text } from "node:stream/consumers";

import { fromBufferPromise } from "yauzl";

const MEGABYTE = 1024 * 1024;

/** 2,000 rows of 40 full columns are about 4 MB. Parsing takes some twenty times that in memory. */
const MOST_XML_BYTES = 6 * MEGABYTE;
const MOST_PICTURE_BYTES = 20 * MEGABYTE;
const MOST_PARTS = 2500;
const PICTURE = /^xl\/media\/\w+\.(?!xml|rels|vml)\w+$/;
const MERGE_TAG = /<mergeCell\s[^<>]*/g;
const RANGE = /\sref="([A-Z]{1,3})(\d+):([A-Z]{1,3})(\d+)"/;

/** What costs the parser far more than its few bytes, and how many a workbook may have. */
const COSTLY = {
  rows: { pattern: /<row\b/g, most: 20_000 },
  cells: { pattern: /<c\b/g, most: 130_000 },
  cellsFarToTheRight: { pattern: /\sr\s*=\s*["']([J-Z][A-Z]|[A-Z]{3})/g, most: 2000 },
  impossiblePositions: { pattern: /\s(r|sheetId)\s*=\s*["']\d{8}/g, most: 0 },
};

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function cellCountOf(mergeTag: string): number {
  const [, left, top, right, bottom] = RANGE.exec(mergeTag) ?? [];
  if (!left || !right) return Infinity;
  const width = Math.abs(columnNumber(right) - columnNumber(left)) + 1;
  return width * (Math.abs(Number(bottom) - Number(top)) + 1);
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
  const allowances = Object.values(COSTLY).map(({ pattern, most }) => ({ pattern, left: most }));
  for await (const entry of zip.eachEntry()) {
    const kind = PICTURE.test(entry.fileName) ? "pictures" : "xml";
    room[kind] -= entry.uncompressedSize;
    if (size.isTooLarge || room[kind] < 0) return { ...size, isTooLarge: true };

    // The stream fails as soon as a part turns out larger than it said.
    const xml = await text(await zip.openReadStreamPromise(entry));
    for (const each of allowances) each.left -= xml.match(each.pattern)?.length ?? 0;
    if (allowances.some(({ left }) => left < 0)) return { ...size, isTooLarge: true };
    for (const [tag] of xml.matchAll(MERGE_TAG)) {
      size.mergedRanges += 1;
      size.mergedCells += cellCountOf(tag);
    }
  }
  return size;
}
