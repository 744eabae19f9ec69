// Draws the PNGs beside it from mark.svg. From the project's root: npx tsx assets/render-icons.ts
import { readFileSync } from "node:fs";

import sharp from "sharp";

import { colors } from "@/theme/colors";

const SQUARE = `<rect width="100" height="100" fill="${colors.accent}" />`;
const TILE = `<rect width="100" height="100" rx="26" fill="${colors.accent}" />`;

/** Android's launchers crop an adaptive icon to its middle two thirds. */
const ADAPTIVE_SCALE = 0.62;

function draw(pixels: number, ground: string, scale = 1): ReturnType<typeof sharp> {
  const mark = readFileSync("assets/mark.svg", "utf8");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

void Promise.all([
  // The App Store refuses an icon with an alpha channel.
  draw(1024, SQUARE).removeAlpha().toFile("assets/icon.png"),
  draw(1024, "", ADAPTIVE_SCALE).toFile("assets/adaptive-icon.png"),
  // Android uses only the outline of a notification's icon.
  draw(96, "", 1.2).toFile("assets/notification-icon.png"),
  draw(512, TILE).toFile("assets/splash-icon.png"),
  draw(96, TILE, 1.12).toFile("assets/favicon.png"),
]);
