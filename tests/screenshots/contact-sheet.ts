import path from "node:path";

import sharp from "sharp";

import type { Viewport } from "./scene";

const MAX_SHEET_WIDTH = 2700;
const MAX_COLUMNS = 5;
const GAP = 16;
const CAPTION_HEIGHT = 36;

/** Lays screenshots of one size side by side, each under its file's name. */
export async function writeContactSheet(sheet: string, files: string[], viewport: Viewport) {
  const cell = { width: viewport.width + GAP, height: viewport.height + CAPTION_HEIGHT };
  const columns = Math.min(files.length, MAX_COLUMNS, Math.floor(MAX_SHEET_WIDTH / cell.width));
  const rows = Math.ceil(files.length / columns);

  const layers = await Promise.all(
    files.map(async (file, index) => {
      const left = GAP + (index % columns) * cell.width;
      const top = Math.floor(index / columns) * cell.height;
      const picture = await sharp(file).resize(viewport).toBuffer();
      return [
        { input: caption(path.parse(file).name, viewport.width), left, top },
        { input: picture, left, top: top + CAPTION_HEIGHT },
      ];
    }),
  );

  const size = { width: columns * cell.width + GAP, height: rows * cell.height + GAP };
  await sharp({ create: { ...size, channels: 3, background: "#374151" } })
    .composite(layers.flat())
    .toFile(sheet);
}

function caption(text: string, width: number) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT}">
      <text y="26" font-family="sans-serif" font-size="16" fill="white">${text}</text>
    </svg>`,
  );
}
