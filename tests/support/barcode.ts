import { toBuffer } from "bwip-js/node";
import sharp from "sharp";

export const FRAME = { width: 960, height: 720 };

export type Symbology = "qrcode" | "code128" | "datamatrix" | "gs1datamatrix" | "upca";

/** A camera frame, as a PNG, that shows a real barcode on a white label. */
export async function frameWithBarcode(bcid: Symbology, text: string) {
  const bars = bcid === "code128" || bcid === "upca" ? { height: 14 } : {};
  const label = await toBuffer({
    bcid,
    text,
    ...bars,
    scale: 2,
    padding: 10,
    backgroundcolor: "FFFFFF",
  });
  return sharp({ create: { ...FRAME, channels: 3, background: "#4A463A" } })
    .composite([{ input: label }])
    .png()
    .toBuffer();
}

/** A one-frame Y4M video in grey, which Chromium can play as its camera. */
export async function videoOf(frame: Buffer) {
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const brightness = await sharp(frame).extractChannel("green").raw().toBuffer();
  const noColour = Buffer.alloc(brightness.length / 2, 128);
  return Buffer.concat([Buffer.from(header), brightness, noColour]);
}
